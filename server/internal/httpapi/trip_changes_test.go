package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestNewDriverTakesOverOpenTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.SendPosition(nil).RequireSuccess()
	substitute := fixture.Coordinator.CreateDriver()

	fixture.Coordinator.Patch(fixture.BuildPath(""), apitest.JSON{"driverId": substitute.User.ID}).RequireSuccess()

	assert.Nil(t, substitute.GetTrip(fixture.Trip.ID).Position)
	fixture.Driver.Get(fixture.BuildPath("")).RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestBusyDriverCannotTakeOverTripInProgress(t *testing.T) {
	t.Parallel()
	first := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	second := first
	second.Driver = first.Coordinator.CreateDriver()
	second.Trip = first.Coordinator.CreateTrip(first.Route, second.Driver)
	second.StartTrip(nil).RequireSuccess()

	response := first.Coordinator.Patch(first.BuildPath(""), apitest.JSON{"driverId": second.Driver.User.ID})

	response.RequireError(http.StatusConflict, openapi.ErrorCodeTripAlreadyInProgress)
}

func TestStartedTripKeepsItsPlannedStart(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)

	response := fixture.Coordinator.Patch(fixture.BuildPath(""), apitest.JSON{"plannedStart": "09:00"})

	response.RequireError(http.StatusConflict, openapi.ErrorCodeInvalidTripState)
}

func TestCompletedTripRefusesDriverChangeAndCancellation(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.EndTrip(nil).RequireSuccess()
	update := apitest.JSON{"driverId": fixture.Coordinator.CreateDriver().User.ID}

	fixture.Coordinator.Patch(fixture.BuildPath(""), update).RequireError(http.StatusConflict, openapi.ErrorCodeInvalidTripState)
	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireError(http.StatusConflict, openapi.ErrorCodeInvalidTripState)
}

func TestCancelledTripStaysOpenWithPassengerOnBoard(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.ScanCard(openapi.EventActionPickup, fixture.Ana, nil).RequireSuccess()

	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireSuccess()

	assert.Equal(t, openapi.TripStateCancelled, fixture.GetTrip().State)
	assert.True(t, fixture.GetTrip().IsOpen)
}

func TestCancelledTripClosesWithEmptyVehicle(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)

	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireSuccess()

	assert.False(t, fixture.GetTrip().IsOpen)
}

func TestCancellationTellsFamiliesOfExpectedPassengersOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	family := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID, fixture.Ben.ID)
	fixture.Coordinator.PlanAbsence(fixture.Ben, apitest.Today, apitest.Today, "both").RequireSuccess()

	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireSuccess()
	fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil).RequireSuccess()

	notices := apitest.Decode[openapi.NoticeList](family.Get("/notices")).Items
	require.Len(t, notices, 1)
	assert.Equal(t, openapi.NoticeKindTripCancelled, notices[0].Kind)
	assert.Equal(t, fixture.Ana.ID, notices[0].PassengerID)
}

func listConflictingNames(plan *apitest.Plan, route openapi.Route, query string) []string {
	path := "/trip-conflicts?date=" + apitest.Today + "&routeId=" + route.ID.String() + "&driverId=" + plan.Driver.User.ID.String() + "&" + query
	var names []string
	for _, conflict := range apitest.Decode[openapi.TripConflictList](plan.Coordinator.Get(path)).Items {
		names = append(names, conflict.PersonName)
	}
	return names
}

func TestDriverConflictsOnlyWhileTripsOverlap(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip(apitest.Today)
	afternoon := plan.Coordinator.CreateRoute(openapi.RouteTypeAfternoon, plan.Ana)

	assert.Equal(t, []string{"Daniel Reyes"}, listConflictingNames(plan, afternoon, "plannedStart=07:45"))
	assert.Empty(t, listConflictingNames(plan, afternoon, "plannedStart=07:51"))
}

func TestPassengerConflictsWithAnyTripInSameDirection(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip(apitest.Today)

	names := listConflictingNames(plan, plan.Coordinator.CreateRoute(openapi.RouteTypeMorning, plan.Ben), "plannedStart=10:00")

	assert.Equal(t, []string{"Ben Clark"}, names)
}

func TestTripDoesNotConflictWithItself(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	trip := plan.CreateTrip(apitest.Today)

	assert.Empty(t, listConflictingNames(plan, plan.Route, "plannedStart=07:30&excludedTripId="+trip.ID.String()))
}
