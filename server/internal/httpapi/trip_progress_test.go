package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestStartMovesTheTripToInProgressAtThePhonesTime(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	fixture.Server.Clock.Advance(26 * time.Hour)

	trip := apitest.Decode[openapi.Trip](fixture.StartTrip(apitest.JSON{"at": apitest.StartTime}))

	require.EqualValues(t, "InProgress", trip.State)
	require.True(t, trip.IsOpen)
	require.WithinDuration(t, apitest.StartTime, *trip.StartedAt, 0)
}

func TestStartIsRefusedWhileTheDriverHasAnotherTripInProgress(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Trip = fixture.Coordinator.CreateTrip(fixture.Coordinator.CreateRoute("afternoon", fixture.Ana), fixture.Driver)

	fixture.StartTrip(nil).RequireError(http.StatusConflict, "trip_already_in_progress")
}

func TestSecondStartKeepsTheFirstStartTime(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Server.Clock.Advance(time.Minute)

	trip := apitest.Decode[openapi.Trip](fixture.StartTrip(nil))

	require.WithinDuration(t, apitest.StartTime, *trip.StartedAt, 0)
}

func TestStartOfACompletedTripIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.EndTrip(nil).RequireSuccess()

	fixture.StartTrip(nil).RequireError(http.StatusConflict, "invalid_trip_state")
}

func TestReplayedStartAndEndSucceedAfterTheEnd(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	start, end := apitest.JSON{"clientId": uuid.New()}, apitest.JSON{"clientId": uuid.New()}
	fixture.StartTrip(start).RequireSuccess()
	fixture.EndTrip(end).RequireSuccess()

	require.EqualValues(t, "Completed", apitest.Decode[openapi.Trip](fixture.StartTrip(start)).State)
	require.EqualValues(t, "Completed", apitest.Decode[openapi.Trip](fixture.EndTrip(end)).State)
}

func TestUnassignedDriverCannotWriteToTheTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Driver = fixture.Coordinator.CreateDriver()

	fixture.StartTrip(nil).RequireError(http.StatusForbidden, "forbidden")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireError(http.StatusForbidden, "forbidden")
	fixture.SendPosition(nil).RequireError(http.StatusForbidden, "forbidden")
	fixture.EndTrip(nil).RequireError(http.StatusForbidden, "forbidden")
	require.Empty(t, fixture.ListEvents())
}

func TestDriverOfAnotherOrganisationDoesNotFindTheTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Driver = fixture.Server.CreateOrganisation().CreateDriver()

	fixture.StartTrip(nil).RequireError(http.StatusNotFound, "not_found")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireError(http.StatusNotFound, "not_found")
	fixture.SendPosition(nil).RequireError(http.StatusNotFound, "not_found")
}

func TestEndIsRefusedWithTheNamesOfThoseOnBoard(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.ScanCard("pickup", fixture.Ben, nil).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	refusal := fixture.EndTrip(nil).RequireError(http.StatusConflict, "passengers_on_board")

	require.Equal(t, []string{"Ana Ruiz", "Ben Okafor"}, *refusal.Names)
}

func TestEndRequiresTheVehicleCheck(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.EndTrip(apitest.JSON{"vehicleEmptyConfirmed": false}).RequireError(http.StatusUnprocessableEntity, "vehicle_check_required")
}

func TestEndBeforeStartIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")

	fixture.EndTrip(nil).RequireError(http.StatusConflict, "invalid_trip_state")
}

func TestEndCompletesTheTripAndRecordsTheVehicleCheck(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Server.Clock.Advance(time.Hour)

	trip := apitest.Decode[openapi.Trip](fixture.EndTrip(nil))

	require.EqualValues(t, "Completed", trip.State)
	require.False(t, trip.IsOpen)
	require.WithinDuration(t, fixture.Server.Clock.Now(), *trip.VehicleCheckedAt, 0)
}

func TestConcurrentEndAndPickupNeverCompleteATripWithSomeoneOnBoard(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	var requests sync.WaitGroup

	requests.Go(func() { fixture.EndTrip(nil) })
	requests.Go(func() { fixture.ScanCard("pickup", fixture.Ana, nil) })
	requests.Wait()

	require.NotEqual(t, fixture.GetTrip().State == "Completed", fixture.GetStatus(fixture.Ana).Status == "PickedUp")
}
