package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestBoardOfANewOrganisationIsEmpty(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	board := apitest.Decode[openapi.Board](coordinator.Get("/board"))

	require.Equal(t, apitest.Today, board.Date.String())
	require.Empty(t, board.Trips)
	require.Zero(t, board.Setup)
}

func TestBoardReportsSetupProgress(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	fixture.Coordinator.Patch("/organisations/"+fixture.Coordinator.User.OrgID.String(), apitest.JSON{"centre": apitest.JSON{"address": "1 Oak Street", "lat": 42.36, "lng": -71.1}}).RequireSuccess()

	expected := openapi.SetupProgress{HasCentre: true, HasDriver: true, HasPassenger: true, HasRoute: true, HasTrip: true}
	require.Equal(t, expected, fixture.GetBoard().Setup)
}

func TestBoardCountsEachPassengerOnceAcrossBothTrips(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	returnRoute := fixture.Coordinator.CreateRoute("afternoon", fixture.Ana, fixture.Ben)
	fixture.Coordinator.Post("/trips", apitest.JSON{"routeId": returnRoute.ID, "driverId": fixture.Driver.User.ID, "date": apitest.Today, "plannedStart": "15:30"}).RequireSuccess()
	require.Equal(t, openapi.BoardCounts{AtHome: 2}, fixture.GetBoard().Counts)

	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.SendManualEvent("absent", fixture.Ben, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()
	require.Equal(t, openapi.BoardCounts{OnBoard: 1, Absent: 1}, fixture.GetBoard().Counts)

	fixture.ScanCard("dropoff", fixture.Ana, nil).RequireSuccess()
	require.Equal(t, openapi.BoardCounts{AtCentre: 1, Absent: 1}, fixture.GetBoard().Counts)
}

func TestBoardShowsAnOpenTripOfAnEarlierDate(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.Server.Clock.Advance(24 * time.Hour)

	board := fixture.GetBoard()

	require.Len(t, board.Trips, 1)
	require.Equal(t, openapi.BoardCounts{OnBoard: 1}, board.Counts)
}

func TestBoardShowsTheRequestedDate(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	fixture.Server.Clock.Advance(24 * time.Hour)

	require.Empty(t, fixture.GetBoard().Trips)
	require.Len(t, apitest.Decode[openapi.Board](fixture.Coordinator.Get("/board?date="+apitest.Today)).Trips, 1)
}
