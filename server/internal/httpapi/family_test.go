package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestFamilyStatusShowsOnlyLinkedPassengers(t *testing.T) {
	t.Parallel()
	f := planFollowedTrip(t, openapi.RouteTypeMorning)

	passengers := f.getFamilyStatus().Passengers

	require.Len(t, passengers, 1)
	assert.Equal(t, "Ben Okafor", passengers[0].Name)
}

func TestFamilyStatusIsEmptyWithoutLinks(t *testing.T) {
	t.Parallel()
	f := planFollowedTrip(t, openapi.RouteTypeMorning)

	f.updateFamilyMember(apitest.JSON{"linkedPassengerIds": []uuid.UUID{}})

	assert.Empty(t, f.getFamilyStatus().Passengers)
}

func TestFamilyStatusKeepsSeveralPassengersApart(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.updateFamilyMember(apitest.JSON{"linkedPassengerIds": []uuid.UUID{f.Ben.ID, f.Ana.ID}})

	f.ScanCard("pickup", f.Ana, nil).RequireSuccess()

	passengers := f.getFamilyStatus().Passengers
	require.Len(t, passengers, 2)
	assert.Equal(t, openapi.PassengerStatusPickedUp, passengers[0].Rides[0].Status)
	assert.Equal(t, openapi.PassengerStatusPending, passengers[1].Rides[0].Status)
}

func TestFamilyRideHasPlannedTimesOfOwnStops(t *testing.T) {
	t.Parallel()
	cases := map[openapi.RouteType][2]time.Duration{
		openapi.RouteTypeMorning:   {10 * time.Minute, 20 * time.Minute},
		openapi.RouteTypeAfternoon: {0, 20 * time.Minute},
	}
	for routeType, expectedOffsets := range cases {
		ride := planFollowedTrip(t, routeType).getRide()

		actualOffsets := [2]time.Duration{ride.PlannedPickupAt.Sub(apitest.StartTime), ride.PlannedDropoffAt.Sub(apitest.StartTime)}
		assert.Equal(t, expectedOffsets, actualOffsets, routeType)
	}
}

func TestFamilyEtaIsAtHomeBeforeMorningPickup(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)

	f.reportProgress(0, 2*time.Minute)

	assert.Equal(t, new(apitest.StartTime.Add(12*time.Minute)), f.getRide().Eta)
}

func TestFamilyEtaIsAtCentreAfterMorningPickup(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.reportProgress(0, 2*time.Minute)

	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	assert.Equal(t, new(apitest.StartTime.Add(22*time.Minute)), f.getRide().Eta)
}

func TestFamilyEtaExpiresAfterTwoMinutes(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.reportProgress(0, 0)
	sentAt := f.Clock.Now()

	f.Clock.Advance(2*time.Minute + time.Second)

	ride := f.getRide()
	assert.Nil(t, ride.Eta)
	require.NotNil(t, ride.PositionUpdatedAt)
	assert.WithinDuration(t, sentAt, *ride.PositionUpdatedAt, 0)
}

func TestFamilyStatusListsNextSevenDays(t *testing.T) {
	t.Parallel()
	f := planFollowedTrip(t, openapi.RouteTypeMorning)
	for _, date := range []string{"2027-01-18", "2027-01-19"} {
		body := apitest.JSON{"routeId": f.Route.ID, "driverId": f.Driver.User.ID, "date": date, "plannedStart": "07:30"}
		f.Coordinator.Post("/trips", body).RequireSuccess()
	}

	upcomingRides := f.getFamilyStatus().Passengers[0].UpcomingRides

	require.Len(t, upcomingRides, 1)
	assert.Equal(t, "2027-01-18", upcomingRides[0].Date.String())
}

func TestFamilyStatusShowsYesterdaysRideWhileOnBoard(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeAfternoon)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	f.Clock.Advance(24 * time.Hour)

	assert.Equal(t, openapi.PassengerStatusPickedUp, f.getRide().Status)
}

func TestFamilyStatusOmitsYesterdaysFinishedRideOnOpenTrip(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	f.ScanCard("dropoff", f.Ben, nil).RequireSuccess()

	f.Clock.Advance(24 * time.Hour)

	assert.Empty(t, f.getFamilyStatus().Passengers[0].Rides)
}

func TestFamilyStatusUsesOrganisationDate(t *testing.T) {
	t.Parallel()
	f := planFollowedTrip(t, openapi.RouteTypeMorning)

	f.Clock.Set(time.Date(2027, time.January, 12, 3, 0, 0, 0, time.UTC))

	assert.Equal(t, apitest.Today, f.getFamilyStatus().Date.String())
}
