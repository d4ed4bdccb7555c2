package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/openapi"
)

// startSecondInstance returns a function that sends one write to each instance at once, and returns both statuses.
func (f *fleet) startSecondInstance() func(firstWrite, secondWrite driverWrite) []int {
	secondProcess, _ := startTestProcess(f.t, f.settings)
	return func(firstWrite, secondWrite driverWrite) []int {
		secondStatus := make(chan int)
		go func() { secondStatus <- secondWrite.send(secondProcess) }()
		return []int{firstWrite.send(f.process), <-secondStatus}
	}
}

func TestSameWriteToTwoInstancesIsStoredOnce(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 1, 10)
	sendToBoth := f.startSecondInstance()

	for _, write := range f.trips[0].buildQueue() {
		assert.Equal(t, []int{http.StatusOK, http.StatusOK}, sendToBoth(write, write))
	}

	f.assertTripsRanOnce()
}

func TestTwoPickupsOfOnePassengerGiveOneNotice(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 1, 10)
	sendToBoth, trip := f.startSecondInstance(), f.trips[0]
	f.requireAccepted(trip.buildStart())

	for index := range trip.Passengers {
		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, sendToBoth(trip.buildScan("pickup", index), trip.buildScan("pickup", index)))
	}

	assert.Equal(t, len(trip.Passengers), trip.countNotices(openapi.NoticeKindPickedUp))
}

func TestEndThatRacesAPickupLeavesNobodyOnBoard(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 8, 1)
	sendToBoth := f.startSecondInstance()

	for _, trip := range f.trips {
		f.requireAccepted(trip.buildStart())

		statuses := sendToBoth(trip.buildScan("pickup", 0), trip.buildEnd())

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
		actual := f.coordinator.GetTrip(trip.ID)
		assert.Equal(t, actual.State == openapi.TripStateInProgress, actual.Statuses[0].Status == "PickedUp", actual.State)
	}
}

func TestDriverCannotStartATripOnEachInstance(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 4, 1)
	sendToBoth := f.startSecondInstance()

	for _, trip := range f.trips {
		passengers := []openapi.Passenger{f.coordinator.CreatePassenger("Ben Okafor", nil)}
		otherTrip := fleetTrip{Trip: createCurrentTrip(f.coordinator, trip.driver, passengers), driver: trip.driver}

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, sendToBoth(trip.buildStart(), otherTrip.buildStart()))
	}
}
