package domain

import (
	"slices"

	"github.com/google/uuid"
)

// HomeStopKind returns the kind of every stop but the centre on a route of this type.
func (t RouteType) HomeStopKind() StopKind {
	if t == RouteMorning {
		return StopPickup
	}
	return StopDropoff
}

// GetCentreIndex returns the index of the centre among stopCount stops on a route of this type.
func (t RouteType) GetCentreIndex(stopCount int) int {
	if t == RouteMorning {
		return stopCount - 1
	}
	return 0
}

// Validate returns an invalid_route error for the first rule that the route breaks.
func (r Route) Validate() error {
	if r.Name == "" {
		return Errorf(CodeInvalidRoute, "name is blank").WithField("name")
	}
	if r.Schedule != nil && len(r.Schedule.Weekdays) == 0 {
		return Errorf(CodeInvalidRoute, "schedule.weekdays is empty").WithField("schedule.weekdays")
	}
	if len(r.Stops) == 0 {
		return newStopsError("stops has no centre stop")
	}
	seenStopIDs, seenPassengerIDs := map[uuid.UUID]bool{}, map[uuid.UUID]bool{}
	for index, stop := range r.Stops {
		expectedKind := r.Type.HomeStopKind()
		if index == r.Type.GetCentreIndex(len(r.Stops)) {
			expectedKind = StopCentre
		}
		if stop.Kind != expectedKind {
			return newStopsError("stops.%d.kind is %s, expected %s for type %s", index, stop.Kind, expectedKind, r.Type)
		}
		if seenStopIDs[stop.ID] {
			return newStopsError("stops.%d.id repeats %s", index, stop.ID)
		}
		seenStopIDs[stop.ID] = true
		for _, passengerID := range stop.PassengerIDs {
			if seenPassengerIDs[passengerID] {
				return newStopsError("stops.%d.passengerIds repeats %s: a passenger has one stop a route", index, passengerID)
			}
			seenPassengerIDs[passengerID] = true
		}
	}
	return nil
}

func newStopsError(format string, arguments ...any) error {
	return Errorf(CodeInvalidRoute, format, arguments...).WithField("stops")
}

// ListPassengerIDs returns the passengers of stops, in stop order.
func ListPassengerIDs(stops []Stop) []uuid.UUID {
	var passengerIDs []uuid.UUID
	for _, stop := range stops {
		passengerIDs = append(passengerIDs, stop.PassengerIDs...)
	}
	return passengerIDs
}

// FilterStopPassengers returns a copy of stops with only the passengers that isKept accepts.
// A stop that loses its last passenger is left out.
func FilterStopPassengers(stops []Stop, isKept func(passengerID uuid.UUID) bool) []Stop {
	filtered := make([]Stop, 0, len(stops))
	for _, stop := range stops {
		hadPassengers := len(stop.PassengerIDs) > 0
		stop.PassengerIDs = slices.DeleteFunc(append([]uuid.UUID{}, stop.PassengerIDs...), func(id uuid.UUID) bool { return !isKept(id) })
		if !hadPassengers || len(stop.PassengerIDs) > 0 {
			filtered = append(filtered, stop)
		}
	}
	return filtered
}
