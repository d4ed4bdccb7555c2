package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// TripFilter selects trips. A nil field matches every trip.
type TripFilter struct {
	Date        *Date
	StartDate   *Date
	EndDate     *Date
	State       *TripState
	DriverID    *uuid.UUID
	PassengerID *uuid.UUID
	// IncludeOpen adds the open trips that the date and state fields exclude.
	IncludeOpen bool
}

// TripSummary is a trip with what a list shows of it.
type TripSummary struct {
	Trip
	Driver   User
	Statuses []PassengerTripStatus
	// Position is nil unless the trip is open and has sent one.
	Position          *DriverPosition
	DelayMinutes      *int
	FlaggedEventCount int
}

// TripDetail is all that a driver needs to run a trip offline.
type TripDetail struct {
	TripSummary
	Passengers        []TripPassenger
	RecordedClientIDs []uuid.UUID
	FetchedAt         time.Time
}

// TripPassenger is a passenger as one trip shows them.
type TripPassenger struct {
	Passenger
	MissedMorningTrip bool
	AddedForDay       bool
}

// CountStatus returns how many passengers of the trip have status.
func (s TripSummary) CountStatus(status Status) int {
	count := 0
	for _, passengerStatus := range s.Statuses {
		if passengerStatus.Status == status {
			count++
		}
	}
	return count
}

// NeedsDriver reports whether the trip is Scheduled for someone who has been deactivated or given another role.
func (s TripSummary) NeedsDriver() bool {
	return s.State == TripScheduled && (!s.Driver.Active || s.Driver.Role != RoleDriver)
}

// CountFinalStops returns how many stops have nobody left to pick up or drop off.
func (s TripSummary) CountFinalStops() int {
	count := 0
	for _, stop := range s.StopSnapshot {
		if !slices.ContainsFunc(s.Statuses, func(status PassengerTripStatus) bool { return s.isAwaitedAtStop(status, stop) }) {
			count++
		}
	}
	return count
}

func (s TripSummary) isAwaitedAtStop(status PassengerTripStatus, stop Stop) bool {
	isCentre := stop.Kind == StopCentre
	if !isCentre && !slices.Contains(stop.PassengerIDs, status.PassengerID) {
		return false
	}
	isDropoffStop := stop.Kind == StopDropoff || (isCentre && s.Type == RouteMorning)
	isDeferred := !isCentre && status.HandoverFailedAt != nil
	return status.Status == StatusPending || (status.Status == StatusPickedUp && isDropoffStop && !isDeferred)
}
