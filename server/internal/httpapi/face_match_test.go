package httpapi_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/face"
	"daylift/server/internal/face/facetest"
	"daylift/server/internal/openapi"
)

func TestRealModelPicksUpAPassengerFromAnotherPhotoAndWritesNoFile(t *testing.T) {
	t.Parallel()
	fixture := createFaceFixture(t, face.NewAnalyser(facetest.LoadModel(t)))
	fixture.enrolFace(fixture.Ana, facetest.Passenger.LoadJPEG(t), "Rosa Ruiz").RequireSuccess()
	fixture.StartTrip(nil).RequireSuccess()

	fixture.pickUpByFace(fixture.Ana, facetest.PassengerOnAnotherDay.LoadJPEG(t))

	assert.EqualValues(t, "PickedUp", fixture.GetStatus(fixture.Ana).Status)
	files, err := os.ReadDir(fixture.Server.Options.Config.PhotoDirectory)
	require.NoError(t, err)
	assert.Empty(t, files)
}

func TestFaceEventTakesItsResultFromTheServersScore(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		frame          []byte
		expectedScore  float64
		expectedResult openapi.VerificationResult
		expectedStatus string
	}{
		"score 0.80": {barelyPassingFace, 0.80, "success", "PickedUp"},
		"score 0.79": {barelyFailingFace, 0.79, "fail", "Pending"},
		"score 0.60": {otherFace, 0.60, "fail", "Pending"},
		"no face":    {imageWithoutFace, 0, "fail", "Pending"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			fixture := createEnrolledFaceFixture(t)
			fixture.StartTrip(nil).RequireSuccess()

			event := fixture.pickUpByFace(fixture.Ana, testCase.frame)

			assert.Equal(t, &testCase.expectedScore, event.Score)
			assert.Equal(t, testCase.expectedResult, event.Result)
			assert.EqualValues(t, testCase.expectedStatus, fixture.GetStatus(fixture.Ana).Status)
		})
	}
}

func TestMatchFaceScoresZeroForAFrameWithoutAFace(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)

	assert.JSONEq(t, `{"score": 0, "faceFound": false}`, string(fixture.matchFace(fixture.Ana, uuid.New(), imageWithoutFace).Body))
}

func TestMatchFaceKeepsTheFirstScoreOfAClientID(t *testing.T) {
	t.Parallel()
	fixture, clientID := createEnrolledFaceFixture(t), uuid.New()
	fixture.matchFace(fixture.Ana, clientID, otherFace).RequireSuccess()

	assert.JSONEq(t, `{"score": 0.6, "faceFound": true}`, string(fixture.matchFace(fixture.Ana, clientID, referenceFace).Body))
}

func TestMatchFaceRefusesTheClientIDOfAnotherPassenger(t *testing.T) {
	t.Parallel()
	fixture, clientID := createEnrolledFaceFixture(t), uuid.New()
	fixture.enrolFace(fixture.Ben, otherFace, "Ben Okafor").RequireSuccess()
	fixture.matchFace(fixture.Ana, clientID, referenceFace).RequireSuccess()

	fixture.matchFace(fixture.Ben, clientID, referenceFace).RequireError(http.StatusConflict, "client_id_in_use")
}

func TestMatchFaceNamesAMissingID(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)

	response := fixture.Driver.UploadFile(http.MethodPost, "/faces/match", "frame", referenceFace, map[string]string{"passengerId": fixture.Ana.ID.String()})

	assert.Equal(t, new("clientId"), response.RequireError(http.StatusBadRequest, "invalid_request").Field)
}

func TestMatchFaceRefusesAnotherDriver(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	fixture.Driver = fixture.Coordinator.CreateDriver()

	fixture.matchFace(fixture.Ana, uuid.New(), referenceFace).RequireError(http.StatusForbidden, "forbidden")
}

func TestMatchFaceRefusesAPassengerWhoIsNotOnTheTrip(t *testing.T) {
	t.Parallel()
	fixture := createFaceFixture(t, stubFaceAnalyser{})
	passenger := fixture.Coordinator.CreatePassenger("Cora Lind", nil)
	fixture.enrolFace(passenger, referenceFace, "Cora Lind").RequireSuccess()

	fixture.matchFace(passenger, uuid.New(), referenceFace).RequireError(http.StatusForbidden, "forbidden")
}

func TestMatchFaceRefusesAScheduledTripOfAnotherDate(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	fixture.Server.Clock.Advance(24 * time.Hour)

	fixture.matchFace(fixture.Ana, uuid.New(), referenceFace).RequireError(http.StatusForbidden, "forbidden")
}

func TestMatchFaceAcceptsAnOpenTripOfAnEarlierDate(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	fixture.StartTrip(nil).RequireSuccess()
	fixture.Server.Clock.Advance(24 * time.Hour)

	fixture.matchFace(fixture.Ana, uuid.New(), referenceFace).RequireSuccess()
}

func TestMatchFaceRefusesACompletedTrip(t *testing.T) {
	t.Parallel()
	fixture := createEnrolledFaceFixture(t)
	fixture.StartTrip(nil).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()

	fixture.matchFace(fixture.Ana, uuid.New(), referenceFace).RequireError(http.StatusForbidden, "forbidden")
}
