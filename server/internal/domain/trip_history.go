package domain

import "github.com/google/uuid"

// TripHistory is the whole record of one trip. Its maps may also hold the people of other trips.
type TripHistory struct {
	Trip
	Statuses []PassengerTripStatus
	// Events and Notes are in order of time.
	Events        []VerificationEvent
	Notes         []TripNote
	PassengerByID map[uuid.UUID]Passenger
	UserByID      map[uuid.UUID]User
}

// GetCentreStop returns the trip's centre.
func (t Trip) GetCentreStop() Stop {
	return t.StopSnapshot[t.Type.GetCentreIndex(len(t.StopSnapshot))]
}

// FindHomeStop returns the stop of passengerID, or nil if they are not on the trip.
func (t Trip) FindHomeStop(passengerID uuid.UUID) *Stop {
	return findPassengerStop(t.StopSnapshot, passengerID)
}
