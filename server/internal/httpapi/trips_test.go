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

func TestDriverListsAssignedTripWithItsStopCount(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip(apitest.Today)

	trips := plan.Driver.ListTrips("date=" + apitest.Today)

	require.Len(t, trips, 1)
	assert.Equal(t, 3, trips[0].StopCount)
	assert.Equal(t, openapi.StatusCounts{Pending: 2}, trips[0].StatusCounts)
}

func TestRepeatedTripIDCreatesOneTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	body := apitest.JSON{"id": uuid.New(), "routeId": plan.Route.ID, "driverId": plan.Driver.User.ID, "date": apitest.Today, "plannedStart": "08:00"}

	first := apitest.Decode[openapi.Trip](plan.Coordinator.Post("/trips", body))
	body["plannedStart"] = "09:00"

	assert.Equal(t, first, apitest.Decode[openapi.Trip](plan.Coordinator.Post("/trips", body)))
}

func TestNilTripIDIsReplaced(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	body := apitest.JSON{"id": uuid.Nil, "routeId": plan.Route.ID, "driverId": plan.Driver.User.ID, "date": apitest.Today, "plannedStart": "08:00"}

	assert.NotEqual(t, uuid.Nil, apitest.Decode[openapi.Trip](plan.Coordinator.Post("/trips", body)).ID)
}

func TestImpossibleDatesAreRefusedInQueryAndBody(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	for _, date := range []string{"0000-01-01", "2027-02-30"} {
		plan.Coordinator.Get("/trips?date="+date).RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
		plan.Coordinator.PlanAbsence(plan.Ana, date, apitest.Today, "both").RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	}
}

func TestTripRefusesUserWhoIsNoDriver(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	response := plan.Coordinator.Post("/trips", apitest.JSON{"routeId": plan.Route.ID, "driverId": plan.Coordinator.User.ID, "date": apitest.Today, "plannedStart": "08:00"})

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidDriver)
}

func TestUnassignedDriverSeesNothingOfTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	other := fixture.Coordinator.CreateDriver()

	other.Get(fixture.BuildPath("")).RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	other.Get(fixture.BuildPath("/statuses")).RequireError(http.StatusForbidden, openapi.ErrorCodeForbidden)
	assert.Empty(t, other.ListTrips("includeOpen=true&date="+apitest.Today))
	assert.Empty(t, other.ListTrips("driverId="+fixture.Driver.User.ID.String()))
}

func TestAnotherOrganisationSeesNothingOfTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	other := fixture.Server.CreateOrganisation()

	other.Get(fixture.BuildPath("")).RequireError(http.StatusNotFound, openapi.ErrorCodeNotFound)
	assert.Empty(t, other.ListTrips("includeOpen=true&date="+apitest.Today))
}

func TestIncludeOpenAddsOpenTripOfAnotherDate(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip("2027-01-12")
	plan.CreateTrip("2027-01-13")
	plan.CreateTrip(apitest.Today)
	plan.StartTrip(nil).RequireSuccess()

	assert.Equal(t, []string{apitest.Today, "2027-01-13"}, plan.Driver.ListTripDates("includeOpen=true&date=2027-01-13"))
}

func TestTripFiltersCombine(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	for _, date := range []string{"2027-01-12", "2027-01-13", "2027-01-15", "2027-01-14"} {
		plan.CreateTrip(date)
	}
	plan.Coordinator.Delete(plan.BuildPath("/passengers/" + plan.Ana.ID.String())).RequireSuccess()

	dates := plan.Coordinator.ListTripDates("startDate=2027-01-13&endDate=2027-01-14&passengerId=" + plan.Ana.ID.String())

	assert.Equal(t, []string{"2027-01-13"}, dates)
}

func TestTripPagesHoldEachTripOnceInOrder(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	for _, date := range []string{"2027-01-12", "2027-01-12", "2027-01-12", "2027-01-13", "2027-01-11", "2027-01-11"} {
		plan.CreateTrip(date)
	}

	page := apitest.Decode[openapi.TripSummaryList](plan.Coordinator.Get("/trips?limit=2"))
	actual := page.Items
	for page.NextCursor != nil {
		page = apitest.Decode[openapi.TripSummaryList](plan.Coordinator.Get("/trips?limit=2&cursor=" + *page.NextCursor))
		actual = append(actual, page.Items...)
	}

	assert.Equal(t, plan.Coordinator.ListTrips(""), actual)
}

func TestMalformedTripCursorIsRefused(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	coordinator.Get("/trips?cursor=abc").RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

func TestTripSummaryCountsProgressAndFlags(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)

	fixture.SendManualEvent(openapi.EventActionPickup, fixture.Ana, apitest.JSON{"reason": "No card"}).RequireSuccess()

	summary := fixture.Coordinator.ListTrips("")[0]
	assert.Equal(t, openapi.StatusCounts{Pending: 1, PickedUp: 1}, summary.StatusCounts)
	assert.Equal(t, 1, summary.FinalStopCount)
	assert.Equal(t, 1, summary.FlaggedEventCount)
}

func TestTripHoldsCredentialsOnlyUntilItEnds(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	assert.Equal(t, &fixture.Ana.QrToken, fixture.Driver.GetTrip(fixture.Trip.ID).Passengers[0].QrToken)

	fixture.EndTrip(nil).RequireSuccess()

	assert.Nil(t, fixture.Driver.GetTrip(fixture.Trip.ID).Passengers[0].QrToken)
}

func TestTripListsClientIDsOfStartEventsAndEnd(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	expected := []uuid.UUID{uuid.New(), uuid.New(), uuid.New()}

	fixture.StartTrip(apitest.JSON{"clientId": expected[0]}).RequireSuccess()
	fixture.SendManualEvent(openapi.EventActionAbsent, fixture.Ana, apitest.JSON{"clientId": expected[1], "absentReason": "unwell"}).RequireSuccess()
	fixture.EndTrip(apitest.JSON{"clientId": expected[2]}).RequireSuccess()

	assert.ElementsMatch(t, expected, fixture.GetTrip().RecordedClientIds)
}

func TestAfternoonTripShowsWhoMissedTheMorning(t *testing.T) {
	t.Parallel()
	morning := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	morning.SendManualEvent(openapi.EventActionAbsent, morning.Ana, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()
	morning.ScanCard(openapi.EventActionPickup, morning.Ben, nil).RequireSuccess()

	afternoon := morning.Coordinator.CreateTrip(morning.Coordinator.CreateRoute(openapi.RouteTypeAfternoon, morning.Ana, morning.Ben), morning.Driver)

	assert.True(t, afternoon.Passengers[0].MissedMorningTrip)
	assert.False(t, afternoon.Passengers[1].MissedMorningTrip)
}
