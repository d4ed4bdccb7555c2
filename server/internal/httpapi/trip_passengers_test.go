package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func createPassengerWithHome(plan *apitest.Plan) openapi.Passenger {
	// Between the stops of Ana and Ben.
	return plan.Coordinator.CreatePassenger("Cora Webb", apitest.JSON{"homeAddress": "5 Birch Road", "homeCoordinates": apitest.JSON{"lat": 42.375, "lng": -71.099}})
}

func buildTripPassengerPath(trip openapi.Trip, passenger openapi.Passenger) string {
	return "/trips/" + trip.ID.String() + "/passengers/" + passenger.ID.String()
}

func TestAddedPassengerGetsHomeStopOnTheWay(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	// With the farthest stop first, the route passes Cora's home only once.
	plan.EditRoute(apitest.JSON{"stops": []openapi.Stop{plan.Route.Stops[1], plan.Route.Stops[0], plan.Route.Stops[2]}})
	path := buildTripPassengerPath(plan.CreateTrip(apitest.Today), createPassengerWithHome(plan))

	trip := apitest.Decode[openapi.Trip](plan.Coordinator.Put(path, apitest.JSON{}))

	assert.Equal(t, []string{"Ben Clark", "Cora Webb", "Ana Ortiz"}, apitest.ListPassengerNames(trip))
	assert.True(t, trip.Passengers[1].AddedForDay)
	assert.Equal(t, "5 Birch Road", trip.StopSnapshot[1].Address)
}

func TestRepeatedAdditionChangesNothing(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	path := buildTripPassengerPath(plan.CreateTrip(apitest.Today), createPassengerWithHome(plan))

	first := apitest.Decode[openapi.Trip](plan.Coordinator.Put(path, apitest.JSON{}))

	assert.Equal(t, first, apitest.Decode[openapi.Trip](plan.Coordinator.Put(path, apitest.JSON{})))
}

func TestPassengerWithoutHomeNeedsStop(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	path := buildTripPassengerPath(plan.CreateTrip(apitest.Today), plan.Coordinator.CreatePassenger("Cora Webb", nil))

	plan.Coordinator.Put(path, apitest.JSON{}).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeHomeLocationRequired)
}

func TestUsualPassengerCannotBeAddedAgain(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	response := plan.Coordinator.Put(buildTripPassengerPath(plan.CreateTrip(apitest.Today), plan.Ana), apitest.JSON{})

	response.RequireError(http.StatusConflict, openapi.ErrorCodePassengerAlreadyOnTrip)
}

func TestAddedPassengerKeepsStopThatRouteLoses(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	cora, anaStop := plan.Coordinator.CreatePassenger("Cora Webb", nil), plan.Route.Stops[0]
	plan.Coordinator.Put(buildTripPassengerPath(plan.CreateTrip(apitest.Today), cora), apitest.JSON{"stopId": anaStop.ID}).RequireSuccess()

	plan.EditRoute(apitest.JSON{"stops": plan.Route.Stops[1:]})

	assert.ElementsMatch(t, []string{"Ben Clark", "Cora Webb"}, apitest.ListPassengerNames(plan.GetTrip()))
	assert.Len(t, plan.GetTrip().StopSnapshot, 3)
}

func TestRemovedPassengerStaysOffAfterRouteEdit(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.Coordinator.Delete(buildTripPassengerPath(plan.CreateTrip(apitest.Today), plan.Ana)).RequireSuccess()

	plan.EditRoute(apitest.JSON{"name": "Renamed"})

	assert.Equal(t, []string{"Ben Clark"}, apitest.ListPassengerNames(plan.GetTrip()))
}

func TestAddingRemovedPassengerRestoresTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	expected := plan.CreateTrip(apitest.Today)
	plan.Coordinator.Delete(buildTripPassengerPath(expected, plan.Ana)).RequireSuccess()

	plan.Coordinator.Put(buildTripPassengerPath(expected, plan.Ana), apitest.JSON{}).RequireSuccess()

	assert.Equal(t, expected, plan.GetTrip())
}

func TestMovedPassengerLeavesFirstTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	source := plan.CreateTrip(apitest.Today)
	target := plan.Coordinator.CreateTrip(plan.Coordinator.CreateRoute(openapi.RouteTypeMorning), plan.Driver)

	plan.Coordinator.Put(buildTripPassengerPath(target, plan.Ana), apitest.JSON{"fromTripId": source.ID}).RequireSuccess()

	assert.Equal(t, []string{"Ben Clark"}, apitest.ListPassengerNames(plan.Driver.GetTrip(source.ID)))
	assert.Equal(t, source.StopSnapshot[0].Address, plan.Driver.GetTrip(target.ID).StopSnapshot[0].Address)
}

func TestRefusedMoveLeavesPassengerOnFirstTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	source := plan.CreateTrip(apitest.Today)
	target := plan.Coordinator.CreateTrip(plan.Coordinator.CreateRoute(openapi.RouteTypeMorning), plan.Driver)

	response := plan.Coordinator.Put(buildTripPassengerPath(target, plan.Ana), apitest.JSON{"fromTripId": source.ID, "stopId": uuid.New()})

	response.RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	assert.Equal(t, source, plan.GetTrip())
}

func TestStartedTripRefusesPassengerChanges(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	path := buildTripPassengerPath(fixture.Trip, fixture.Ana)

	fixture.Coordinator.Delete(path).RequireError(http.StatusConflict, openapi.ErrorCodeInvalidTripState)
	fixture.Coordinator.Put(path, apitest.JSON{}).RequireError(http.StatusConflict, openapi.ErrorCodeInvalidTripState)
}

func TestDeletedPassengerLeavesTripTheyWereAddedTo(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	cora := createPassengerWithHome(plan)
	plan.Coordinator.Put(buildTripPassengerPath(plan.CreateTrip(apitest.Today), cora), apitest.JSON{}).RequireSuccess()

	plan.Coordinator.Delete("/passengers/" + cora.ID.String()).RequireSuccess()

	require.Equal(t, []string{"Ana Ortiz", "Ben Clark"}, apitest.ListPassengerNames(plan.GetTrip()))
}
