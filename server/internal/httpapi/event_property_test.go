package httpapi_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
	"daylift/server/internal/propertytest"
)

// sendRandomWrite sends a driver's event or End, sometimes twice, or cancels the trip.
func sendRandomWrite(t *rapid.T, fixture apitest.TripFixture) (eventCount int) {
	write := rapid.SampledFrom([]string{"pickup", "pickup", "dropoff", "dropoff", "absent", "handoverFailed", "cancel", "end"}).Draw(t, "write")
	switch write {
	case "cancel":
		fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil)
		return 0
	case "end":
		fixture.EndTrip(nil)
		return 0
	}
	passenger := rapid.SampledFrom([]openapi.Passenger{fixture.Ana, fixture.Ben}).Draw(t, "passenger")
	fields := apitest.JSON{"clientId": uuid.New(), "reason": "Card lost"}
	first := fixture.SendManualEvent(openapi.EventAction(write), passenger, fields)
	if rapid.Bool().Draw(t, "isReplyLost") {
		require.Equal(t, first.Status, fixture.SendManualEvent(openapi.EventAction(write), passenger, fields).Status)
	}
	return 1
}

func TestAnySequenceOfWritesStoresEachEventOnceAndKeepsPassengersOnAnOpenTrip(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("afternoon")

	propertytest.Check(t, func(t *rapid.T) {
		fixture.Trip = fixture.Coordinator.CreateTrip(fixture.Route, fixture.Driver)
		fixture.StartTrip(nil).RequireSuccess()
		expectedEventCount := 0
		for range rapid.IntRange(1, 6).Draw(t, "writeCount") {
			expectedEventCount += sendRandomWrite(t, fixture)
		}

		trip := fixture.GetTrip()
		hasPassengerOnBoard := slices.ContainsFunc(trip.Statuses, func(status openapi.PassengerTripStatus) bool { return status.Status == "PickedUp" })
		require.Equal(t, trip.State == "InProgress" || hasPassengerOnBoard, trip.IsOpen)
		require.Len(t, fixture.ListEvents(), expectedEventCount)
		// The driver can start the next trip only when this one is no longer InProgress.
		fixture.Coordinator.Post(fixture.BuildPath("/cancel"), nil)
	})
}
