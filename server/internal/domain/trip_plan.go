package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Attendance says on which dates an organisation's active passengers travel.
type Attendance struct {
	WeekdaysByPassengerID map[uuid.UUID][]Weekday
	AbsencesByPassengerID map[uuid.UUID][]PlannedAbsence
}

// FollowRoute sets the trip's name, type and stops from route, with the passengers who attend
// on the trip's date and the trip's one-day changes.
func (t *Trip) FollowRoute(route Route, attendance Attendance, now time.Time) {
	t.Name, t.Type = route.Name, route.Type
	weekday := t.Date.Weekday()
	stops := slices.Clone(route.Stops)
	for _, change := range t.PassengerChanges {
		if change.Stop != nil {
			stops = addPassengerToStop(stops, route.Type, change.PassengerID, *change.Stop)
		}
	}
	stops = FilterStopPassengers(stops, func(passengerID uuid.UUID) bool {
		if change, isChanged := t.FindPassengerChange(passengerID); isChanged {
			return change.Stop != nil
		}
		return slices.Contains(attendance.WeekdaysByPassengerID[passengerID], weekday)
	})
	t.ReplaceStops(stops, now)
}

// BuildPlannedStatuses returns the statuses that trip has before it starts.
func BuildPlannedStatuses(trip Trip, attendance Attendance) []PassengerTripStatus {
	var statuses []PassengerTripStatus
	for _, passengerID := range ListPassengerIDs(trip.StopSnapshot) {
		status := PassengerTripStatus{OrgID: trip.OrgID, TripID: trip.ID, PassengerID: passengerID, Status: StatusPending}
		coversTrip := func(absence PlannedAbsence) bool {
			coversPeriod := absence.Period == PeriodBoth || string(absence.Period) == string(trip.Type)
			return coversPeriod && absence.StartDate <= trip.Date && trip.Date <= absence.EndDate
		}
		if slices.ContainsFunc(attendance.AbsencesByPassengerID[passengerID], coversTrip) {
			status.Status, status.AbsentReason = StatusAbsent, new(AbsencePlanned)
		}
		statuses = append(statuses, status)
	}
	return statuses
}
