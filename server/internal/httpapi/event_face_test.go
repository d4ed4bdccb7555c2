package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// storeFaceMatch returns the fields of an event that refers to a new match of Ana with score.
func storeFaceMatch(t *testing.T, fixture apitest.TripFixture, score float64) apitest.JSON {
	match := domain.FaceMatch{
		OrgID: fixture.Driver.User.OrgID, ClientID: uuid.New(), PassengerID: fixture.Ana.ID,
		DriverID: fixture.Driver.User.ID, Score: score, CreatedAt: fixture.Server.Clock.Now(),
	}
	require.NoError(t, fixture.Server.OpenDatabase().Create(&match).Error)
	return apitest.JSON{"clientId": match.ClientID, "method": "face"}
}

func TestFaceEventPassesAtTheThreshold(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.SendManualEvent("pickup", fixture.Ana, storeFaceMatch(t, fixture, 0.8)).RequireSuccess()

	require.EqualValues(t, "PickedUp", fixture.GetStatus(fixture.Ana).Status)
}

func TestFaceEventWithALowScoreFailsWhateverResultItClaims(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	receipt := apitest.Decode[openapi.EventReceipt](fixture.SendManualEvent("pickup", fixture.Ana, storeFaceMatch(t, fixture, 0.6)))

	require.EqualValues(t, "fail", receipt.Result)
	require.InDelta(t, 0.6, *receipt.Score, 0)
	require.Equal(t, 1, fixture.GetStatus(fixture.Ana).PickupFailureCount)
}

func TestFaceMatchOfAnotherPassengerIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.SendManualEvent("pickup", fixture.Ben, storeFaceMatch(t, fixture, 0.9)).RequireError(http.StatusConflict, "face_match_missing")
}

func TestCleanupDeletesOnlyFaceMatchesOlderThanNinetyDays(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Server.Clock.Set(apitest.StartTime.AddDate(0, 0, -91))
	expired := storeFaceMatch(t, fixture, 0.9)
	fixture.Server.Clock.Set(apitest.StartTime.AddDate(0, 0, -89))
	retained := storeFaceMatch(t, fixture, 0.9)
	fixture.Server.Clock.Set(apitest.StartTime)

	require.NoError(t, fixture.Server.Service.DeleteExpiredFaceMatches(t.Context()))

	fixture.SendManualEvent("pickup", fixture.Ana, expired).RequireError(http.StatusConflict, "face_match_missing")
	fixture.SendManualEvent("pickup", fixture.Ana, retained).RequireSuccess()
}
