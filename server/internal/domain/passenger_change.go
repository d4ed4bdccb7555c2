package domain

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
)

// PassengerChange puts a passenger on one trip, or takes them off it, whatever the route says.
type PassengerChange struct {
	PassengerID uuid.UUID `json:"passengerId"`
	// Stop is nil for a removal. It is a full copy, so that it outlasts the route's stop with the same ID.
	Stop *Stop `json:"stop"`
}

// HasPassenger reports whether passengerID is on one of the trip's stops.
func (t Trip) HasPassenger(passengerID uuid.UUID) bool {
	return findPassengerStop(t.StopSnapshot, passengerID) != nil
}

// FindPassengerChange returns the trip's one-day change for passengerID.
func (t Trip) FindPassengerChange(passengerID uuid.UUID) (change PassengerChange, isFound bool) {
	for _, change := range t.PassengerChanges {
		if change.PassengerID == passengerID {
			return change, true
		}
	}
	return PassengerChange{}, false
}

// ClearPassengerChange removes the trip's one-day change for passengerID.
func (t *Trip) ClearPassengerChange(passengerID uuid.UUID) {
	t.PassengerChanges = slices.DeleteFunc(slices.Clone(t.PassengerChanges), func(change PassengerChange) bool {
		return change.PassengerID == passengerID
	})
}

// AddPassenger records that passenger rides this trip from stopID. With a nil stopID they use the first there is of
// their stop on the trip, their stop on route, formerStop and their home. FollowRoute applies the change.
func (t *Trip) AddPassenger(passenger Passenger, stopID *uuid.UUID, route Route, formerStop *Stop) error {
	routeStop := findPassengerStop(route.Stops, passenger.ID)
	stop := cmp.Or(findPassengerStop(t.StopSnapshot, passenger.ID), routeStop, formerStop, buildHomeStop(passenger))
	if stopID != nil {
		if stop = t.FindStop(stopID); stop == nil || stop.Kind == StopCentre {
			return Errorf(CodeNotFound, "stopId %s is not a home stop of trip %s", stopID, t.ID).WithField("stopId")
		}
	}
	if stop == nil {
		return Errorf(CodeHomeLocationRequired, "passenger %s has no homeCoordinates, so stopId is required", passenger.ID).WithNames([]string{passenger.Name})
	}

	t.ClearPassengerChange(passenger.ID)
	isUsualRide := routeStop != nil && routeStop.ID == stop.ID && slices.Contains(passenger.AttendanceDays, t.Date.Weekday())
	if !isUsualRide {
		t.PassengerChanges = append(t.PassengerChanges, PassengerChange{PassengerID: passenger.ID, Stop: stop})
	}
	return nil
}

// RemovePassenger records that passengerID does not ride this trip. FollowRoute applies the change.
func (t *Trip) RemovePassenger(passengerID uuid.UUID) error {
	if _, isChanged := t.FindPassengerChange(passengerID); !isChanged && !t.HasPassenger(passengerID) {
		return Errorf(CodePassengerNotOnTrip, "passenger %s is not on trip %s", passengerID, t.ID)
	}
	t.ClearPassengerChange(passengerID)
	t.PassengerChanges = append(t.PassengerChanges, PassengerChange{PassengerID: passengerID})
	return nil
}

func findPassengerStop(stops []Stop, passengerID uuid.UUID) *Stop {
	for _, stop := range stops {
		if slices.Contains(stop.PassengerIDs, passengerID) {
			return &stop
		}
	}
	return nil
}

// buildHomeStop returns nil for a passenger without home coordinates.
func buildHomeStop(passenger Passenger) *Stop {
	home := passenger.HomeCoordinates
	if home == nil {
		return nil
	}
	return &Stop{
		ID:    uuid.New(),
		Label: cmp.Or(passenger.HomeAddress, passenger.Name),
		Place: Place{Address: passenger.HomeAddress, Lat: home.Lat, Lng: home.Lng},
	}
}
