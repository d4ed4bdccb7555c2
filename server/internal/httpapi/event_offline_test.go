package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

// scanCardFlags returns the flags of a scan that must be applied.
func scanCardFlags(fixture apitest.TripFixture, action openapi.EventAction, passenger openapi.Passenger, fields apitest.JSON) []openapi.EventFlag {
	return apitest.Decode[openapi.EventReceipt](fixture.ScanCard(action, passenger, fields)).Flags
}

func replaceDriver(fixture apitest.TripFixture) apitest.Account {
	driver := fixture.Coordinator.CreateDriver()
	fixture.Server.Clock.Advance(time.Minute)
	fixture.Coordinator.Patch(fixture.BuildPath(""), apitest.JSON{"driverId": driver.User.ID}).RequireSuccess()
	fixture.Server.Clock.Advance(time.Minute)
	return driver
}

// removeAnaFromRoute replaces every stop, so that no stop id of the driver's copy remains.
func removeAnaFromRoute(fixture apitest.TripFixture) {
	fixture.Server.Clock.Advance(time.Minute)
	body := apitest.BuildRouteBody(fixture.Route.Type, fixture.Ben)
	body["updatedAt"] = fixture.Route.UpdatedAt
	fixture.Coordinator.Put("/routes/"+fixture.Route.ID.String(), body).RequireSuccess()
}

func TestCardReplacedAfterTheFetchIsAppliedAndFlagged(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Server.Clock.Advance(time.Minute)
	fixture.Coordinator.Post("/passengers/"+fixture.Ana.ID.String()+"/qr-token", nil).RequireSuccess()

	require.Equal(t, []openapi.EventFlag{"cardReplaced"}, scanCardFlags(fixture, "pickup", fixture.Ana, nil))
}

func TestCardReplacedBeforeTheFetchIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Coordinator.Post("/passengers/"+fixture.Ana.ID.String()+"/qr-token", nil).RequireSuccess()
	fixture.Server.Clock.Advance(time.Minute)
	fixture.Trip = fixture.GetTrip()

	fixture.ScanCard("pickup", fixture.Ana, nil).RequireError(http.StatusConflict, "wrong_passenger")
}

func TestHandoverRequiredAfterTheFetchDoesNotRefuseTheDropoff(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("afternoon")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.Server.Clock.Advance(time.Minute)
	fixture.Coordinator.Patch("/passengers/"+fixture.Ana.ID.String(), apitest.JSON{"handoverRequired": true}).RequireSuccess()

	fixture.ScanCard("dropoff", fixture.Ana, nil).RequireSuccess()
}

func TestPickupOfAPassengerRemovedAfterTheFetchPutsThemBackOnTheTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	removeAnaFromRoute(fixture)
	fixture.StartTrip(nil).RequireSuccess()

	flags := scanCardFlags(fixture, "pickup", fixture.Ana, apitest.JSON{"stopId": fixture.Trip.StopSnapshot[0].ID})

	require.Equal(t, []openapi.EventFlag{"passengerRemoved"}, flags)
	require.Len(t, fixture.GetTrip().StopSnapshot, 3)
	fixture.EndTrip(nil).RequireError(http.StatusConflict, "passengers_on_board")
}

func TestAbsenceOfARemovedPassengerIsStoredAndLeavesThemOffTheTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	removeAnaFromRoute(fixture)
	fixture.StartTrip(nil).RequireSuccess()

	fixture.SendManualEvent("absent", fixture.Ana, apitest.JSON{"absentReason": "noAnswer"}).RequireSuccess()

	require.Len(t, fixture.ListEvents(), 1)
	require.Len(t, fixture.GetTrip().Statuses, 1)
}

func TestPickupOfAPassengerRemovedBeforeTheFetchIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	removeAnaFromRoute(fixture)
	fixture.Trip = apitest.Decode[openapi.Trip](fixture.StartTrip(nil))

	fixture.ScanCard("pickup", fixture.Ana, nil).RequireError(http.StatusConflict, "passenger_not_on_trip")
}

func TestDropoffAtAStopThatNoLongerExistsIsApplied(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("afternoon")
	removeAnaFromRoute(fixture)
	fixture.StartTrip(nil).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ben, nil).RequireSuccess()

	fixture.ScanCard("dropoff", fixture.Ben, apitest.JSON{"stopId": fixture.Trip.StopSnapshot[2].ID}).RequireSuccess()

	require.EqualValues(t, "home", *fixture.GetStatus(fixture.Ben).DropoffPlace)
}

func TestPassengerDeletedAfterTheFetchIsPickedUpAndDroppedOff(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	fixture.Server.Clock.Advance(time.Minute)
	fixture.Coordinator.Delete("/passengers/" + fixture.Ana.ID.String()).RequireSuccess()
	fixture.StartTrip(nil).RequireSuccess()

	require.Equal(t, []openapi.EventFlag{"passengerRemoved"}, scanCardFlags(fixture, "pickup", fixture.Ana, nil))
	require.Equal(t, []openapi.EventFlag{"passengerRemoved"}, scanCardFlags(fixture, "dropoff", fixture.Ana, nil))
}

func TestPassengerRemovedAndThenDeletedAfterTheFetchIsPickedUp(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	removeAnaFromRoute(fixture)
	fixture.Coordinator.Delete("/passengers/" + fixture.Ana.ID.String()).RequireSuccess()
	fixture.StartTrip(nil).RequireSuccess()

	require.Equal(t, []openapi.EventFlag{"passengerRemoved"}, scanCardFlags(fixture, "pickup", fixture.Ana, nil))
}

func TestFormerDriversWritesFromBeforeTheChangeAreAppliedAndFlagged(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	replaceDriver(fixture)
	beforeChange := apitest.JSON{"at": apitest.StartTime}

	fixture.StartTrip(beforeChange).RequireSuccess()

	require.Equal(t, []openapi.EventFlag{"formerDriver"}, scanCardFlags(fixture, "pickup", fixture.Ana, beforeChange))
	require.EqualValues(t, "PickedUp", fixture.GetStatus(fixture.Ana).Status)
}

func TestFormerDriversEventFromAfterTheChangeIsRefusedAndStored(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	replaceDriver(fixture)

	fixture.ScanCard("pickup", fixture.Ana, nil).RequireError(http.StatusForbidden, "forbidden")

	require.EqualValues(t, "forbidden", *fixture.ListEvents()[0].RefusalCode)
}

func TestFormerDriversStartReturnsNoCredentials(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	replaceDriver(fixture)

	trip := apitest.Decode[openapi.Trip](fixture.StartTrip(apitest.JSON{"at": apitest.StartTime}))

	require.Nil(t, trip.Passengers[0].QrToken)
	require.Empty(t, trip.Passengers[0].Contacts)
}

func TestNewDriverDropsOffTheFormerDriversPassengers(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.Driver = replaceDriver(fixture)

	require.Empty(t, scanCardFlags(fixture, "dropoff", fixture.Ana, nil))
	fixture.EndTrip(nil).RequireSuccess()
}
