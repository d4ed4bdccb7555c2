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

func TestCreatedRouteReadsBackWithOrderedStops(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	routes := apitest.Decode[openapi.RouteList](plan.Coordinator.Get("/routes")).Items
	stops := apitest.Decode[openapi.StopList](plan.Coordinator.Get("/routes/" + plan.Route.ID.String() + "/stops")).Items

	assert.Equal(t, []openapi.Route{plan.Route}, routes)
	require.Len(t, stops, 3)
	assert.Equal(t, []uuid.UUID{plan.Ben.ID}, stops[1].PassengerIds)
	assert.Equal(t, plan.Route.CentreStopID, stops[2].ID)
}

func TestRepeatedRouteIDCreatesOneRoute(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()
	body := apitest.BuildRouteBody(openapi.RouteTypeMorning)
	body["id"] = uuid.New()

	first := apitest.Decode[openapi.Route](coordinator.Post("/routes", body))
	second := apitest.Decode[openapi.Route](coordinator.Post("/routes", body))

	assert.Equal(t, first, second)
}

func TestInvalidStopsAreRefused(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	ana, ben, centre := plan.Route.Stops[0], plan.Route.Stops[1], plan.Route.Stops[2]
	dropoff, anaAgain, repeatedID := ben, ben, ben
	dropoff.Kind, anaAgain.PassengerIds, repeatedID.ID = openapi.StopKindDropoff, ana.PassengerIds, ana.ID

	for name, stops := range map[string][]openapi.Stop{
		"no stops":               {},
		"no centre":              {ana, ben},
		"centre first":           {centre, ana},
		"two centres":            {centre, centre},
		"drop-off stop":          {dropoff, centre},
		"passenger on two stops": {ana, anaAgain, centre},
		"repeated stop id":       {ana, repeatedID, centre},
	} {
		t.Log(name)
		plan.SaveRoute(apitest.JSON{"stops": stops}).RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidRoute)
	}
}

func TestRouteRefusesPassengerOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	response := plan.Server.CreateOrganisation().Post("/routes", apitest.BuildRouteBody(openapi.RouteTypeMorning, plan.Ana))

	response.RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestRouteRefusesArchivedPassenger(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip("2027-01-08")
	plan.Coordinator.Delete("/passengers/" + plan.Ana.ID.String()).RequireSuccess()

	response := plan.Coordinator.Post("/routes", apitest.BuildRouteBody(openapi.RouteTypeMorning, plan.Ana))

	assert.Equal(t, &[]string{"Ana Ortiz"}, response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidRoute).Names)
}

func TestScheduleRefusesUserWhoIsNoDriver(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	response := plan.SaveRoute(apitest.JSON{"schedule": apitest.JSON{"weekdays": []string{"mon"}, "plannedStart": "08:00", "driverId": plan.Coordinator.User.ID}})

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidDriver)
}

func TestStaleRouteSaveIsRefused(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.SaveRoute(apitest.JSON{"name": "First"}).RequireSuccess()

	plan.SaveRoute(apitest.JSON{"name": "Second"}).RequireError(http.StatusConflict, openapi.ErrorCodeStaleRoute)

	assert.Equal(t, "First", apitest.Decode[openapi.Route](plan.Coordinator.Get("/routes/"+plan.Route.ID.String())).Name)
}

func TestRouteEditReachesScheduledTripWithSameStopIDs(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	trip := plan.CreateTrip(apitest.Today)
	stops := plan.Route.Stops

	plan.EditRoute(apitest.JSON{"stops": []openapi.Stop{stops[1], stops[0], stops[2]}})

	actual := plan.Driver.GetTrip(trip.ID)
	assert.Equal(t, []string{"Ben Clark", "Ana Ortiz"}, apitest.ListPassengerNames(actual))
	assert.Equal(t, stops[1].ID, actual.StopSnapshot[0].ID)
}

func TestRouteEditLeavesStartedTripAlone(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	trip := plan.CreateTrip(apitest.Today)
	plan.StartTrip(nil).RequireSuccess()

	plan.EditRoute(apitest.JSON{"stops": plan.Route.Stops[1:]})

	assert.Equal(t, trip.StopSnapshot, plan.Driver.GetTrip(trip.ID).StopSnapshot)
}

func TestSavedStopsAreSearchableAddresses(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	places := apitest.Decode[openapi.PlaceList](plan.Coordinator.Get("/addresses?query=1+Alder")).Items

	assert.Contains(t, places, openapi.Place{Address: "1 Alder Street", Lat: 42.37, Lng: -71.1})
}

func TestMovedCentreReachesScheduledTrips(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	trip := plan.CreateTrip(apitest.Today)

	plan.Coordinator.UpdateOrganisation(apitest.JSON{"centre": apitest.JSON{"address": "9 Elm Street", "lat": 42.3, "lng": -71.2}})

	assert.Equal(t, "9 Elm Street", plan.Driver.GetTrip(trip.ID).StopSnapshot[2].Address)
}

func TestDeletedPassengerLeavesRouteWithTheirStop(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	trip := plan.CreateTrip(apitest.Today)

	plan.Coordinator.Delete("/passengers/" + plan.Ana.ID.String()).RequireSuccess()

	assert.Len(t, apitest.Decode[openapi.Route](plan.Coordinator.Get("/routes/"+plan.Route.ID.String())).Stops, 2)
	assert.Equal(t, []string{"Ben Clark"}, apitest.ListPassengerNames(plan.Driver.GetTrip(trip.ID)))
}

func TestDeletedRouteKeepsPastTripsAndCancelsToday(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	for _, date := range []string{"2027-01-08", apitest.Today, "2027-01-12"} {
		plan.CreateTrip(date)
	}

	plan.Coordinator.Delete("/routes/" + plan.Route.ID.String()).RequireSuccess()

	assert.Equal(t, []string{"2027-01-08", apitest.Today}, plan.Coordinator.ListTripDates(""))
	assert.Equal(t, openapi.TripStateCancelled, plan.Coordinator.GetTripOn(apitest.Today).State)
}

func TestRouteWithOpenTripCannotBeDeleted(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip(apitest.Today)
	plan.StartTrip(nil).RequireSuccess()

	plan.Coordinator.Delete("/routes/"+plan.Route.ID.String()).RequireError(http.StatusConflict, openapi.ErrorCodeRouteInUse)
}
