package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func cancelWithAnaOnBoard(fixture apitest.TripFixture) {
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireSuccess()
}

func closeRecord(fixture apitest.TripFixture, passenger openapi.Passenger, note string) apitest.Response {
	return fixture.Coordinator.Post(fixture.BuildPath("/passengers/"+passenger.ID.String()+"/close"), apitest.JSON{"note": note})
}

func listTripNotes(fixture apitest.TripFixture) []openapi.TripNote {
	return apitest.Decode[openapi.TripNoteList](fixture.Coordinator.Get(fixture.BuildPath("/notes"))).Items
}

func TestOfflinePickupReopensATripCancelledBeforeItsStart(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireSuccess()
	fixture.StartTrip(nil).RequireSuccess()

	flags := scanCardFlags(fixture, "pickup", fixture.Ana, nil)

	trip := fixture.GetTrip()
	require.Equal(t, []openapi.EventFlag{"tripCancelled"}, flags)
	require.EqualValues(t, "Cancelled", trip.State)
	require.True(t, trip.IsOpen)
}

func TestLastDropoffClosesACancelledTripAndDeletesItsPosition(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	cancelWithAnaOnBoard(fixture)
	fixture.SendPosition(nil).RequireSuccess()

	fixture.ScanCard("dropoff", fixture.Ana, nil).RequireSuccess()

	require.False(t, fixture.GetTrip().IsOpen)
	require.Zero(t, countPositions(t, fixture))
}

func TestEndOfACancelledTripRecordsTheVehicleCheck(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireSuccess()

	trip := apitest.Decode[openapi.Trip](fixture.EndTrip(nil))

	require.EqualValues(t, "Cancelled", trip.State)
	require.NotNil(t, trip.VehicleCheckedAt)
}

func TestClosingTheLastRecordClosesTheTripAndStoresTheNote(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	cancelWithAnaOnBoard(fixture)

	trip := apitest.Decode[openapi.Trip](closeRecord(fixture, fixture.Ana, "Her son collected her"))

	require.False(t, trip.IsOpen)
	require.EqualValues(t, "DroppedOff", fixture.GetStatus(fixture.Ana).Status)
	require.Equal(t, "Her son collected her", listTripNotes(fixture)[0].Text)
}

func TestClosingARecordRequiresANote(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	cancelWithAnaOnBoard(fixture)

	closeRecord(fixture, fixture.Ana, " ").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestClosingARecordRequiresACancelledTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	closeRecord(fixture, fixture.Ana, "Collected").RequireError(http.StatusConflict, "invalid_trip_state")
}

func TestClosingARecordRequiresThePassengerToBeOnBoard(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	cancelWithAnaOnBoard(fixture)

	closeRecord(fixture, fixture.Ben, "Collected").RequireError(http.StatusConflict, "invalid_transition")
}
