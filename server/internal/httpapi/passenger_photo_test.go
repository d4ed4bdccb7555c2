package httpapi_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func encodeBlankPNG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

func uploadPhoto(coordinator apitest.Account, passenger openapi.Passenger, content []byte) apitest.Response {
	return coordinator.UploadFile(http.MethodPut, buildPassengerPath(passenger, "/photo"), "photo", content, nil)
}

func listPhotoFiles(server *apitest.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.Options.Config.PhotoDirectory, "*", "*", "*", "*"))
	require.NoError(server.T, err)
	return paths
}

func createTripWithPhoto(t *testing.T) (fixture apitest.TripFixture, photoURL string) {
	fixture = apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	return fixture, *apitest.Decode[openapi.Passenger](uploadPhoto(fixture.Coordinator, fixture.Ana, encodeBlankPNG(t, 400, 400))).PhotoURL
}

func TestPhotoIsServedInRequestedSize(t *testing.T) {
	t.Parallel()
	fixture, photoURL := createTripWithPhoto(t)

	for query, expectedWidth := range map[string]int{"": 400, "&size=thumbnail": 192} {
		header, err := jpeg.DecodeConfig(bytes.NewReader(fixture.Coordinator.Get(photoURL + query).RequireSuccess().Body))
		require.NoError(t, err)
		assert.Equal(t, expectedWidth, header.Width)
	}
}

func TestPhotoETagIsValidUntilReplacement(t *testing.T) {
	t.Parallel()
	fixture, photoURL := createTripWithPhoto(t)
	header := http.Header{"If-None-Match": {fixture.Coordinator.Get(photoURL).Header.Get("ETag")}}

	assert.Equal(t, http.StatusNotModified, fixture.Coordinator.SendRequest(http.MethodGet, photoURL, header, nil).Status)
	uploadPhoto(fixture.Coordinator, fixture.Ana, encodeBlankPNG(t, 8, 8)).RequireSuccess()
	assert.Equal(t, http.StatusOK, fixture.Coordinator.SendRequest(http.MethodGet, photoURL, header, nil).Status)
}

func TestPhotoReplacementDeletesFormerFiles(t *testing.T) {
	t.Parallel()
	fixture, _ := createTripWithPhoto(t)
	formerFiles := listPhotoFiles(fixture.Server)
	require.Len(t, formerFiles, 2)

	uploadPhoto(fixture.Coordinator, fixture.Ana, encodeBlankPNG(t, 8, 8)).RequireSuccess()

	assert.Len(t, listPhotoFiles(fixture.Server), 2)
	assert.NoFileExists(t, formerFiles[0])
}

func TestRefusedUploadKeepsFormerPhoto(t *testing.T) {
	t.Parallel()
	fixture, photoURL := createTripWithPhoto(t)
	expected := fixture.Coordinator.Get(photoURL).Body

	uploadPhoto(fixture.Coordinator, fixture.Ana, []byte("<svg/>")).RequireError(http.StatusUnprocessableEntity, "invalid_image")
	uploadPhoto(fixture.Coordinator, fixture.Ana, make([]byte, 15<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "image_too_large")

	assert.Equal(t, expected, fixture.Coordinator.Get(photoURL).Body)
}

func TestUploadWithoutFileIsInvalid(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	path := buildPassengerPath(coordinator.CreatePassenger("Alma Ruiz", nil), "/photo")

	coordinator.UploadFile(http.MethodPut, path, "other", []byte("text"), nil).RequireError(http.StatusBadRequest, "invalid_request")
	coordinator.Put(path, apitest.JSON{}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestFamilyMemberSeesPhotoOnlyWhileLinked(t *testing.T) {
	t.Parallel()
	fixture, photoURL := createTripWithPhoto(t)
	relative := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID)
	relative.Get(photoURL).RequireSuccess()

	patchUser(fixture.Coordinator, relative, apitest.JSON{"linkedPassengerIds": []uuid.UUID{fixture.Ben.ID}}).RequireSuccess()

	relative.Get(photoURL).RequireError(http.StatusForbidden, "forbidden")
}

func TestOnlyDriverOfCurrentTripSeesPhoto(t *testing.T) {
	t.Parallel()
	fixture, photoURL := createTripWithPhoto(t)

	fixture.Driver.Get(photoURL).RequireSuccess()
	fixture.Coordinator.CreateDriver().Get(photoURL).RequireError(http.StatusForbidden, "forbidden")
	fixture.Server.Clock.Advance(24 * time.Hour)
	fixture.Driver.Get(photoURL).RequireError(http.StatusForbidden, "forbidden")
}

func TestDriverOfOpenTripSeesPhotoAfterMidnight(t *testing.T) {
	t.Parallel()
	fixture, photoURL := createTripWithPhoto(t)
	fixture.StartTrip(nil).RequireSuccess()

	fixture.Server.Clock.Advance(24 * time.Hour)

	fixture.Driver.Get(photoURL).RequireSuccess()
}
