package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func requireOnlyAlert(t *testing.T, fixture apitest.TripFixture, expectedKind openapi.AlertKind) openapi.Alert {
	t.Helper()
	alerts := fixture.GetBoard().Alerts
	require.Len(t, alerts, 1)
	require.Equal(t, expectedKind, alerts[0].Kind)
	return alerts[0]
}

func acknowledgeAlert(fixture apitest.TripFixture, alert openapi.Alert) {
	fixture.Coordinator.Post(fixture.BuildPath("/alert-acknowledgements"), apitest.JSON{"key": alert.Key}).RequireSuccess()
}

func sendDelayedPosition(fixture apitest.TripFixture, delay time.Duration) {
	fixture.SendPosition(apitest.JSON{"stopEtas": []apitest.JSON{{"stopId": fixture.Trip.StopSnapshot[0].ID, "eta": apitest.StartTime.Add(delay)}}}).RequireSuccess()
}

func TestNotStartedAlertsAfterTenMinutesWithTheDriversPhone(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	fixture.Server.Clock.Advance(9 * time.Minute)
	require.Empty(t, fixture.GetBoard().Alerts)

	fixture.Server.Clock.Advance(time.Minute)

	require.Equal(t, "555 0100", *requireOnlyAlert(t, fixture, "notStarted").ContactPhone)
}

func TestNoContactAlertsOnlyOnATripThatWasSendingPositions(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Server.Clock.Advance(time.Hour)
	require.Empty(t, fixture.GetBoard().Alerts)

	fixture.SendPosition(nil).RequireSuccess()
	fixture.Server.Clock.Advance(5 * time.Minute)

	require.Equal(t, 5, *requireOnlyAlert(t, fixture, "noContact").Minutes)
}

func TestEventCountsAsContact(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.SendPosition(nil).RequireSuccess()
	fixture.Server.Clock.Advance(6 * time.Minute)

	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	require.Empty(t, fixture.GetBoard().Alerts)
}

func TestRunningLateAlertsOverFifteenMinutes(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	sendDelayedPosition(fixture, 15*time.Minute)
	require.Empty(t, fixture.GetBoard().Alerts)

	sendDelayedPosition(fixture, 16*time.Minute)

	require.Equal(t, 16, *requireOnlyAlert(t, fixture, "runningLate").Minutes)
}

func TestNoAnswerAlertsWithThePassengersContact(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.SendManualEvent("absent", fixture.Ana, apitest.JSON{"absentReason": "noAnswer"}).RequireSuccess()

	alert := requireOnlyAlert(t, fixture, "noAnswer")
	require.Equal(t, []string{"Ana Ruiz", "Rosa Ruiz", "555 0199"}, []string{*alert.PassengerName, *alert.ContactName, *alert.ContactPhone})
}

func TestNobodyHomeAlertsUntilTheDropoff(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("afternoon")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	fixture.SendManualEvent("handoverFailed", fixture.Ana, nil).RequireSuccess()
	requireOnlyAlert(t, fixture, "nobodyHome")

	fixture.ScanCard("dropoff", fixture.Ana, nil).RequireSuccess()
	require.Empty(t, fixture.GetBoard().Alerts)
}

func TestRideLimitAlertsOverTheOrganisationsLimit(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Coordinator.Patch("/organisations/"+fixture.Coordinator.User.OrgID.String(), apitest.JSON{"maxRideMinutes": 45}).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.Server.Clock.Advance(45 * time.Minute)
	require.Empty(t, fixture.GetBoard().Alerts)

	fixture.Server.Clock.Advance(time.Minute)

	require.Equal(t, 46, *requireOnlyAlert(t, fixture, "rideLimit").Minutes)
}

func TestCancelledTripAlertsForThePassengerOnBoard(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	cancelWithAnaOnBoard(fixture)

	require.Equal(t, "Ana Ruiz", *requireOnlyAlert(t, fixture, "cancelledOnBoard").PassengerName)
}

func TestEndAlertsForAPendingPassenger(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.SendManualEvent("absent", fixture.Ana, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()

	fixture.EndTrip(nil).RequireSuccess()

	require.Equal(t, "Ben Okafor", *requireOnlyAlert(t, fixture, "notPickedUp").PassengerName)
}

func TestRefusedEventAlertsOnTheDayOfALateSync(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.SendManualEvent("absent", fixture.Ana, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()
	fixture.SendManualEvent("absent", fixture.Ben, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()
	fixture.Server.Clock.Advance(48 * time.Hour)

	fixture.ScanCard("pickup", fixture.Ana, apitest.JSON{"at": apitest.StartTime}).RequireError(http.StatusConflict, "invalid_trip_state")

	requireOnlyAlert(t, fixture, "refusedEvent")
}

func TestAcknowledgedDelayStaysHiddenAfterTheNextPosition(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	sendDelayedPosition(fixture, 20*time.Minute)
	acknowledgeAlert(fixture, requireOnlyAlert(t, fixture, "runningLate"))
	fixture.Server.Clock.Advance(15 * time.Second)

	sendDelayedPosition(fixture, 21*time.Minute)

	require.Empty(t, fixture.GetBoard().Alerts)
}

func TestAcknowledgementDoesNotHideALaterLossOfContact(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.SendPosition(nil).RequireSuccess()
	fixture.Server.Clock.Advance(5 * time.Minute)
	acknowledgeAlert(fixture, requireOnlyAlert(t, fixture, "noContact"))

	fixture.SendPosition(nil).RequireSuccess()
	fixture.Server.Clock.Advance(5 * time.Minute)

	requireOnlyAlert(t, fixture, "noContact")
}
