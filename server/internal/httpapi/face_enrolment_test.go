package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestEnrolFaceRecordsWhoConsentedAndWhen(t *testing.T) {
	t.Parallel()
	fixture := createFaceFixture(t, stubFaceAnalyser{})

	actual := apitest.Decode[openapi.Passenger](fixture.enrolFace(fixture.Ana, referenceFace, " Rosa Ruiz "))

	assert.True(t, actual.FaceEnrolled)
	assert.Equal(t, &openapi.FaceConsent{GivenBy: "Rosa Ruiz", At: apitest.StartTime}, actual.FaceConsent)
}

func TestEnrolFaceRefusesInvalidConsent(t *testing.T) {
	t.Parallel()
	fixture := createFaceFixture(t, stubFaceAnalyser{})

	for _, consentGivenBy := range []string{"", "  ", "Rosa\x00", "Jos\xe9"} {
		fixture.enrolFace(fixture.Ana, referenceFace, consentGivenBy).RequireError(http.StatusBadRequest, "invalid_request")
	}
	fixture.enrolFace(fixture.Ana, referenceFace, strings.Repeat("é", 201)).RequireError(http.StatusUnprocessableEntity, "limit_exceeded")
	assert.Zero(t, fixture.countFaceReferences())
}

func TestEnrolFaceRefusesAnUnsuitablePhotoAndKeepsTheReference(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	photoByExpectedCode := map[openapi.ErrorCode][]byte{
		"no_face":        imageWithoutFace,
		"multiple_faces": buildFaceImage(2, 200, 1),
		"face_too_small": buildFaceImage(1, 79, 1),
	}

	for expectedCode, photo := range photoByExpectedCode {
		fixture.enrolFace(fixture.Ana, photo, "Rosa Ruiz").RequireError(http.StatusUnprocessableEntity, expectedCode)
	}

	assert.JSONEq(t, `{"score": 0.99, "faceFound": true}`, string(fixture.matchFace(fixture.Ana, uuid.New(), referenceFace).Body))
}

func TestEnrolFaceReplacesTheReference(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)

	fixture.enrolFace(fixture.Ana, otherFace, "Rosa Ruiz").RequireSuccess()

	assert.JSONEq(t, `{"score": 0.99, "faceFound": true}`, string(fixture.matchFace(fixture.Ana, uuid.New(), otherFace).Body))
}

func TestFaceRoutesDoNotFindAPassengerOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	owner := createEnrolledFaceFixture(t)
	outsider := faceFixture{owner.Server.CreateScheduledTrip(openapi.RouteTypeMorning)}

	outsider.enrolFace(owner.Ana, otherFace, "Rosa Ruiz").RequireError(http.StatusNotFound, "not_found")
	outsider.matchFace(owner.Ana, uuid.New(), referenceFace).RequireError(http.StatusNotFound, "not_found")
	outsider.Coordinator.Delete(buildFacePath(owner.Ana)).RequireError(http.StatusNotFound, "not_found")
}

func TestRemoveFaceErasesOnlyThatPassengersReferenceAndConsent(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	fixture.enrolFace(fixture.Ben, otherFace, "Ben Okafor").RequireSuccess()

	actual := apitest.Decode[openapi.Passenger](fixture.Coordinator.Delete(buildFacePath(fixture.Ana)))

	assert.False(t, actual.FaceEnrolled)
	assert.Nil(t, actual.FaceConsent)
	assert.EqualValues(t, 1, fixture.countFaceReferences())
	fixture.matchFace(fixture.Ana, uuid.New(), referenceFace).RequireError(http.StatusConflict, "face_not_enrolled")
}

func TestArchivingOrDeletingAPassengerErasesTheReference(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	passengerWithoutTrips := fixture.Coordinator.CreatePassenger("Cora Lind", nil)
	fixture.enrolFace(passengerWithoutTrips, otherFace, "Cora Lind").RequireSuccess()

	fixture.Coordinator.Delete("/passengers/" + fixture.Ana.ID.String()).RequireSuccess()
	fixture.Coordinator.Delete("/passengers/" + passengerWithoutTrips.ID.String()).RequireSuccess()

	assert.Zero(t, fixture.countFaceReferences())
}

func TestEnrolFaceRefusesAnArchivedPassenger(t *testing.T) {
	t.Parallel()
	fixture := createFaceFixture(t, stubFaceAnalyser{})
	fixture.Coordinator.Delete("/passengers/" + fixture.Ana.ID.String()).RequireSuccess()

	fixture.enrolFace(fixture.Ana, referenceFace, "Rosa Ruiz").RequireError(http.StatusNotFound, "not_found")
}

func TestCurrentUserSaysWhetherFaceMatchingIsAvailable(t *testing.T) {
	t.Parallel()
	assert.True(t, createFaceFixture(t, stubFaceAnalyser{}).Driver.User.FaceMatchingAvailable)
	assert.False(t, createFaceFixture(t, nil).Driver.User.FaceMatchingAvailable)
}

func TestEnrolmentAndMatchingAreUnavailableWithoutAModel(t *testing.T) {
	t.Parallel()
	fixture := createFaceFixture(t, nil)

	fixture.enrolFace(fixture.Ana, referenceFace, "Rosa Ruiz").RequireError(http.StatusServiceUnavailable, "face_unavailable")
	fixture.matchFace(fixture.Ana, uuid.New(), referenceFace).RequireError(http.StatusServiceUnavailable, "face_unavailable")
}

func TestRemoveFaceWorksWithoutAModel(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	fixture.Server.Options.FaceAnalyser = nil

	fixture.Server.StartInstance().NewClient(fixture.Coordinator.Token).Delete(buildFacePath(fixture.Ana)).RequireSuccess()

	assert.Zero(t, fixture.countFaceReferences())
}
