package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// PassengerRemoval records that a passenger was taken off a trip that an offline driver may still hold.
type PassengerRemoval struct {
	PassengerID uuid.UUID `json:"passengerId"`
	RemovedAt   time.Time `json:"removedAt"`
	// Stop is the passenger's home stop before the removal.
	Stop Stop `json:"stop"`
}

// ReplaceStops sets the trip's stops, and records the removal of each passenger who is not on the new ones.
func (t *Trip) ReplaceStops(stops []Stop, now time.Time) {
	isServed := map[uuid.UUID]bool{}
	for _, stop := range stops {
		for _, passengerID := range stop.PassengerIDs {
			isServed[passengerID] = true
		}
	}
	removals := slices.DeleteFunc(slices.Clone(t.PassengerRemovals), func(removal PassengerRemoval) bool {
		return isServed[removal.PassengerID]
	})
	for _, stop := range t.StopSnapshot {
		for _, passengerID := range stop.PassengerIDs {
			if !isServed[passengerID] {
				removals = append(removals, PassengerRemoval{PassengerID: passengerID, RemovedAt: now, Stop: stop})
			}
		}
	}
	t.StopSnapshot, t.PassengerRemovals = stops, removals
}

// RestorePassenger puts a removed passenger back on their former stop, which it adds if the trip no longer has it.
func (t *Trip) RestorePassenger(passengerID uuid.UUID) {
	removal, _ := t.findRemoval(passengerID)
	t.ReplaceStops(addPassengerToStop(t.StopSnapshot, t.Type, passengerID, removal.Stop), removal.RemovedAt)
}

func (t Trip) findRemoval(passengerID uuid.UUID) (PassengerRemoval, bool) {
	for _, removal := range t.PassengerRemovals {
		if removal.PassengerID == passengerID {
			return removal, true
		}
	}
	return PassengerRemoval{}, false
}

// FindStop returns the stop with stopID, or nil when stopID is nil or the trip has no such stop.
func (t Trip) FindStop(stopID *uuid.UUID) *Stop {
	for _, stop := range t.StopSnapshot {
		if stopID != nil && stop.ID == *stopID {
			return &stop
		}
	}
	return nil
}

func (t Trip) getStopKind(stopID *uuid.UUID) StopKind {
	if stop := t.FindStop(stopID); stop != nil {
		return stop.Kind
	}
	return ""
}
