package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestSavedScheduleCreatesFourteenDaysOfTrips(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	plan.RepeatRoute("08:00", "mon", "sun")

	assert.Equal(t, []string{"2027-01-11", "2027-01-17", "2027-01-18", "2027-01-24"}, plan.Driver.ListTripDates(""))
}

func TestScheduleSkipsTodayAfterItsStartTime(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	plan.RepeatRoute("07:00", "mon")

	assert.Equal(t, []string{"2027-01-18"}, plan.Driver.ListTripDates(""))
}

func TestScheduleUsesDateOfOrganisationTimezone(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.Coordinator.UpdateOrganisation(apitest.JSON{"timezone": "Australia/Sydney"})
	// 07:00 on Tuesday 12 January in Sydney.
	plan.Server.Clock.Set(time.Date(2027, time.January, 11, 20, 0, 0, 0, time.UTC))

	plan.RepeatRoute("08:00", "mon", "tue")

	assert.Equal(t, []string{"2027-01-12", "2027-01-18", "2027-01-19", "2027-01-25"}, plan.Driver.ListTripDates(""))
}

func TestJobOnTwoInstancesAddsEachTripOnce(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "mon")
	servers := []*apitest.Server{plan.Server, plan.Server.StartInstance()}
	plan.Server.Clock.Advance(24 * time.Hour)

	var runs errgroup.Group
	for index := range 4 {
		runs.Go(func() error { return servers[index%2].Service.ExtendSchedules(t.Context()) })
	}

	require.NoError(t, runs.Wait())
	assert.Equal(t, []string{"2027-01-11", "2027-01-18", "2027-01-25"}, plan.Driver.ListTripDates(""))
}

func TestJobDoesNotRestoreCancelledTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue")
	plan.Coordinator.Post("/trips/"+plan.Coordinator.GetTripOn("2027-01-12").ID.String()+"/cancel", nil).RequireSuccess()

	require.NoError(t, plan.Server.Service.ExtendSchedules(t.Context()))

	assert.Equal(t, []string{"2027-01-19"}, plan.Driver.ListTripDates("state=Scheduled"))
}

func TestJobDoesNotRefillDateOfMovedTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue")
	plan.Coordinator.UpdateTripOn("2027-01-12", apitest.JSON{"date": "2027-01-13"})

	require.NoError(t, plan.Server.Service.ExtendSchedules(t.Context()))

	assert.Equal(t, []string{"2027-01-13", "2027-01-19"}, plan.Driver.ListTripDates(""))
}

func TestScheduleDoesNotDoubleManualTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip("2027-01-12")

	plan.RepeatRoute("08:00", "tue")

	assert.Equal(t, "07:30", plan.Coordinator.GetTripOn("2027-01-12").PlannedStart)
}

func TestScheduleEditKeepsOneDayDriverAndChangesTime(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue")
	substitute := plan.Coordinator.CreateDriver()
	plan.Coordinator.UpdateTripOn("2027-01-12", apitest.JSON{"driverId": substitute.User.ID})

	plan.RepeatRoute("09:00", "tue")

	assert.Equal(t, "09:00", substitute.GetTripOn("2027-01-12").PlannedStart)
}

func TestScheduleEditKeepsOneDayTimeAndChangesDriver(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue")
	plan.Coordinator.UpdateTripOn("2027-01-12", apitest.JSON{"plannedStart": "10:15"})

	plan.Driver = plan.Coordinator.CreateDriver()
	plan.RepeatRoute("08:00", "tue")

	assert.Equal(t, "10:15", plan.Driver.GetTripOn("2027-01-12").PlannedStart)
}

func TestScheduleEditLeavesOverdueTripWithItsDriver(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "mon")
	formerDriver := plan.Driver
	plan.Server.Clock.Advance(time.Hour)

	plan.Driver = plan.Coordinator.CreateDriver()
	plan.RepeatRoute("08:00", "mon")

	assert.Equal(t, []string{apitest.Today}, formerDriver.ListTripDates(""))
}

func TestRemovedWeekdayDeletesOnlyUnchangedTrips(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue")
	plan.Coordinator.UpdateTripOn("2027-01-19", apitest.JSON{"plannedStart": "10:15"})

	plan.RepeatRoute("08:00", "wed")

	assert.Equal(t, []string{"2027-01-13", "2027-01-19", "2027-01-20"}, plan.Driver.ListTripDates(""))
}

func TestClosureRemovesTripUntilItIsLifted(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue")

	plan.Coordinator.UpdateOrganisation(apitest.JSON{"closureDates": []string{"2027-01-12"}})
	datesWhileClosed := plan.Driver.ListTripDates("")
	plan.Coordinator.UpdateOrganisation(apitest.JSON{"closureDates": []string{}})

	assert.Equal(t, []string{"2027-01-19"}, datesWhileClosed)
	assert.Equal(t, []string{"2027-01-12", "2027-01-19"}, plan.Driver.ListTripDates(""))
}

func TestClosureOfTodayCancelsTripAndTellsFamily(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	family := plan.Coordinator.CreateFamilyMember(plan.Ana.ID)
	plan.RepeatRoute("08:00", "mon")
	socket := family.OpenSocket("")

	plan.Coordinator.UpdateOrganisation(apitest.JSON{"closureDates": []string{apitest.Today}})

	assert.Equal(t, openapi.TripStateCancelled, plan.Driver.GetTripOn(apitest.Today).State)
	socket.WaitForTopic(openapi.SocketTopicNotices)
	assert.Len(t, apitest.Decode[openapi.NoticeList](family.Get("/notices")).Items, 1)
}

func TestClosureOfTomorrowCancelsTripThatDriverHasDownloaded(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue")
	trip := plan.Driver.GetTripOn("2027-01-12")

	plan.Coordinator.UpdateOrganisation(apitest.JSON{"closureDates": []string{"2027-01-12"}})

	assert.Equal(t, openapi.TripStateCancelled, plan.Driver.GetTrip(trip.ID).State)
}

func TestAttendanceDaysDecideWhoIsOnTrip(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.RepeatRoute("08:00", "tue", "wed")

	plan.Coordinator.Patch("/passengers/"+plan.Ana.ID.String(), apitest.JSON{"attendanceDays": []string{"wed"}}).RequireSuccess()

	assert.Equal(t, []string{"Ben Clark"}, apitest.ListPassengerNames(plan.Driver.GetTripOn("2027-01-12")))
	assert.Equal(t, []string{"Ana Ortiz", "Ben Clark"}, apitest.ListPassengerNames(plan.Driver.GetTripOn("2027-01-13")))
}

func TestRepeatingTripKeepsLocalTimeAcrossDaylightSaving(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Clock.Set(time.Date(2027, time.March, 11, 12, 0, 0, 0, time.UTC))
	fixture := server.CreateScheduledTrip(openapi.RouteTypeMorning)
	family := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID)

	(&apitest.Plan{TripFixture: fixture}).RepeatRoute("08:00", "fri", "mon")

	rides := apitest.Decode[openapi.FamilyStatus](family.Get("/family/status")).Passengers[0].UpcomingRides
	require.Len(t, rides, 2)
	assert.Equal(t, time.Date(2027, time.March, 12, 13, 0, 0, 0, time.UTC), rides[0].PlannedPickupAt)
	assert.Equal(t, time.Date(2027, time.March, 15, 12, 0, 0, 0, time.UTC), rides[1].PlannedPickupAt)
}
