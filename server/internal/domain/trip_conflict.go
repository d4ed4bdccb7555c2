package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// ConflictKind is who a trip would book twice.
type ConflictKind string

// Values of ConflictKind.
const (
	ConflictDriver    ConflictKind = "driver"
	ConflictPassenger ConflictKind = "passenger"
)

// TripConflict is a person who is already booked on Trip.
type TripConflict struct {
	Kind       ConflictKind
	PersonName string
	Trip       Trip
}

// ListConflicts returns the double bookings between candidate and the other trips of its date: its driver
// on an overlapping trip, and each of passengerByID on another trip in the same direction.
func ListConflicts(candidate Trip, passengerByID map[uuid.UUID]Passenger, others []TripSummary) []TripConflict {
	var conflicts []TripConflict
	for _, other := range others {
		if other.ID == candidate.ID || other.State == TripCancelled {
			continue
		}
		if other.DriverID == candidate.DriverID && other.State != TripCompleted && candidate.overlaps(other.Trip) {
			conflicts = append(conflicts, TripConflict{Kind: ConflictDriver, PersonName: other.Driver.DisplayName, Trip: other.Trip})
		}
		for _, passengerID := range ListPassengerIDs(candidate.StopSnapshot) {
			isBooked := func(status PassengerTripStatus) bool {
				return status.PassengerID == passengerID && status.Status != StatusAbsent
			}
			if other.Type == candidate.Type && slices.ContainsFunc(other.Statuses, isBooked) {
				conflicts = append(conflicts, TripConflict{Kind: ConflictPassenger, PersonName: passengerByID[passengerID].Name, Trip: other.Trip})
			}
		}
	}
	return conflicts
}

// overlaps compares wall-clock times, from each trip's planned start to its last stop.
func (t Trip) overlaps(other Trip) bool {
	endsBefore := func(first, second Trip) bool {
		lastStop := first.StopSnapshot[len(first.StopSnapshot)-1]
		return first.PlannedTime(lastStop, time.UTC).Before(second.Date.At(second.PlannedStart, time.UTC))
	}
	return !endsBefore(t, other) && !endsBefore(other, t)
}
