package domain

import (
	"math"
	"slices"

	"github.com/google/uuid"
)

// addPassengerToStop returns stops with passengerID at target only. It inserts target if stops lacks it.
func addPassengerToStop(stops []Stop, routeType RouteType, passengerID uuid.UUID, target Stop) []Stop {
	isTarget := func(stop Stop) bool { return stop.ID == target.ID && stop.Kind != StopCentre }
	if index := slices.IndexFunc(stops, isTarget); index >= 0 && slices.Contains(stops[index].PassengerIDs, passengerID) {
		return stops
	}
	stops = FilterStopPassengers(stops, func(id uuid.UUID) bool { return id != passengerID })
	if index := slices.IndexFunc(stops, isTarget); index >= 0 {
		stops[index].PassengerIDs = append(stops[index].PassengerIDs, passengerID)
		return stops
	}

	index := findInsertionIndex(stops, routeType, target)
	previous, next := stops[max(index-1, 0)], stops[min(index, len(stops)-1)]
	target.Kind = routeType.HomeStopKind()
	target.PassengerIDs = []uuid.UUID{passengerID}
	// The other stops keep their planned times, which families already know.
	target.PlannedOffsetMinutes = (previous.PlannedOffsetMinutes + next.PlannedOffsetMinutes) / 2
	return slices.Insert(stops, index, target)
}

// findInsertionIndex returns the index at which stop adds the least distance and the centre stays at its end.
func findInsertionIndex(stops []Stop, routeType RouteType, stop Stop) int {
	firstIndex, lastIndex := 0, len(stops)-1
	if routeType == RouteAfternoon {
		firstIndex, lastIndex = 1, len(stops)
	}
	bestIndex, bestDetour := firstIndex, math.Inf(1)
	for index := firstIndex; index <= lastIndex; index++ {
		var detour float64
		switch index {
		case 0:
			detour = measureAngle(stop, stops[0])
		case len(stops):
			detour = measureAngle(stops[index-1], stop)
		default:
			detour = measureAngle(stops[index-1], stop) + measureAngle(stop, stops[index]) - measureAngle(stops[index-1], stops[index])
		}
		if detour < bestDetour {
			bestIndex, bestDetour = index, detour
		}
	}
	return bestIndex
}

// measureAngle returns the distance between two stops in degrees of latitude, on a flat approximation that suits one town.
func measureAngle(from, to Stop) float64 {
	return math.Hypot(to.Lat-from.Lat, (to.Lng-from.Lng)*math.Cos(from.Lat*math.Pi/180))
}
