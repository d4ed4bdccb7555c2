package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func listNoticeKinds(family apitest.Account) (kinds []string) {
	for _, notice := range apitest.Decode[openapi.NoticeList](family.Get("/notices")).Items {
		kinds = append(kinds, string(notice.Kind))
	}
	return kinds
}

func TestOwnCardPicksUpThePassengerAndNotifiesTheFamily(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	family := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID)

	receipt := apitest.Decode[openapi.EventReceipt](fixture.ScanCard("pickup", fixture.Ana, nil))

	require.Empty(t, receipt.Flags)
	require.EqualValues(t, "PickedUp", fixture.GetStatus(fixture.Ana).Status)
	require.EqualValues(t, "Pending", fixture.GetStatus(fixture.Ben).Status)
	require.Equal(t, []string{"pickedUp"}, listNoticeKinds(family))
}

func TestAnotherPassengersCardIsRefusedAndStored(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.ScanCard("pickup", fixture.Ana, apitest.JSON{"credential": fixture.Ben.QrToken}).RequireError(http.StatusConflict, "wrong_passenger")

	require.EqualValues(t, "Pending", fixture.GetStatus(fixture.Ana).Status)
	require.EqualValues(t, "wrong_passenger", *fixture.ListEvents()[0].RefusalCode)
}

func TestBoundNFCCardDropsOffThePassengerAtTheCentre(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Coordinator.Put("/passengers/"+fixture.Ana.ID.String()+"/nfc-uid", apitest.JSON{"nfcUid": "04A1B2C3D4E5F6"}).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	fixture.ScanCard("dropoff", fixture.Ana, apitest.JSON{"method": "nfc", "credential": "04A1B2C3D4E5F6", "stopId": fixture.Trip.StopSnapshot[2].ID}).RequireSuccess()

	status := fixture.GetStatus(fixture.Ana)
	require.EqualValues(t, "DroppedOff", status.Status)
	require.EqualValues(t, "centre", *status.DropoffPlace)
	require.WithinDuration(t, apitest.StartTime, *status.DropoffAt, 0)
}

func TestFailedScansCountAndNotifyNobody(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	family := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID)

	for range 3 {
		fixture.ScanCard("pickup", fixture.Ana, apitest.JSON{"result": "fail", "credential": fixture.Ben.QrToken}).RequireSuccess()
	}

	require.Equal(t, 3, fixture.GetStatus(fixture.Ana).PickupFailureCount)
	require.Empty(t, listNoticeKinds(family))
}

func TestManualPickupIsFlaggedAsAnOverride(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.SendManualEvent("pickup", fixture.Ana, apitest.JSON{"reason": "Card lost"}).RequireSuccess()

	require.Equal(t, []openapi.EventFlag{"override"}, fixture.ListEvents()[0].Flags)
}

func TestPickupClearsAStoredAbsence(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.SendManualEvent("absent", fixture.Ana, apitest.JSON{"absentReason": "noAnswer"}).RequireSuccess()

	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	require.Nil(t, fixture.GetStatus(fixture.Ana).AbsentReason)
}

func TestNobodyHomeThenDropoffAtTheCentreNotifiesEachStepOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("afternoon")
	family := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID)
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	fixture.SendManualEvent("handoverFailed", fixture.Ana, nil).RequireSuccess()
	fixture.SendManualEvent("handoverFailed", fixture.Ana, nil).RequireSuccess()
	fixture.ScanCard("dropoff", fixture.Ana, apitest.JSON{"stopId": fixture.Trip.StopSnapshot[0].ID}).RequireSuccess()

	require.EqualValues(t, "centre", *fixture.GetStatus(fixture.Ana).DropoffPlace)
	require.ElementsMatch(t, []string{"pickedUp", "nobodyHome", "droppedOff"}, listNoticeKinds(family))
}

func TestHomeDropoffRequiresTheReceiverOfAPassengerWhoMustBeMet(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("afternoon")
	fixture.Coordinator.Patch("/passengers/"+fixture.Ana.ID.String(), apitest.JSON{"handoverRequired": true}).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	fixture.ScanCard("dropoff", fixture.Ana, apitest.JSON{"receivedBy": " "}).RequireError(http.StatusUnprocessableEntity, "receiver_required")
}

func TestDropoffAtAnotherLocationIsFlagged(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	response := fixture.ScanCard("dropoff", fixture.Ana, apitest.JSON{"dropoffLocation": "City Hospital", "reason": "Felt unwell"})

	require.Equal(t, []openapi.EventFlag{"otherLocation"}, apitest.Decode[openapi.EventReceipt](response).Flags)
	require.Equal(t, "City Hospital", *fixture.GetStatus(fixture.Ana).DropoffLocation)
}

func TestEventOutsideTheRunningTripIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")

	fixture.ScanCard("pickup", fixture.Ana, nil).RequireError(http.StatusConflict, "invalid_trip_state")
	fixture.StartTrip(nil).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireError(http.StatusConflict, "invalid_trip_state")
}

func TestEventForAPassengerWhoWasNeverOnTheTripIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	passenger := fixture.Coordinator.CreatePassenger("Cora Lind", nil)

	fixture.ScanCard("pickup", passenger, nil).RequireError(http.StatusConflict, "passenger_not_on_trip")
}

func TestEventTimeInTheFutureIsReplacedByTheTimeOfArrival(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.ScanCard("pickup", fixture.Ana, apitest.JSON{"at": apitest.StartTime.Add(3 * time.Minute)}).RequireSuccess()

	require.WithinDuration(t, apitest.StartTime, *fixture.GetStatus(fixture.Ana).PickupAt, 0)
}

func TestEventListHasNamesCoordinatesAndBothTimes(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Server.Clock.Advance(time.Hour)
	fixture.ScanCard("pickup", fixture.Ana, apitest.JSON{"at": apitest.StartTime, "stopId": fixture.Trip.StopSnapshot[0].ID, "lat": 51.48, "lng": 0}).RequireSuccess()

	event := fixture.ListEvents()[0]

	require.Equal(t, []string{"Ana Ruiz", "Daniel Reyes", "1 Alder Street"}, []string{event.PassengerName, event.DriverName, *event.StopLabel})
	require.Equal(t, []float64{51.48, 0}, []float64{event.Lat.MustGet(), event.Lng.MustGet()})
	require.Equal(t, time.Hour, event.ReceivedAt.Sub(event.At))
}

func TestEventWithoutAPositionHasNullCoordinates(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.ScanCard("pickup", fixture.Ana, apitest.JSON{"lat": nil, "lng": nil}).RequireSuccess()

	require.True(t, fixture.ListEvents()[0].Lat.IsNull())
}
