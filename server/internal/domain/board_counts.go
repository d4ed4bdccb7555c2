package domain

import "github.com/google/uuid"

// Whereabouts is where a passenger is, as far as the trips' records tell.
type Whereabouts string

// Values of Whereabouts.
const (
	WhereaboutsHome    Whereabouts = "home"
	WhereaboutsOnBoard Whereabouts = "onBoard"
	WhereaboutsCentre  Whereabouts = "centre"
	WhereaboutsAbsent  Whereabouts = "absent"
)

// CountWhereabouts counts once each passenger who travels on date or is still on board.
// trips must be in the order of their planned start.
func CountWhereabouts(trips []TripRecords, date Date) map[Whereabouts]int {
	byPassenger := map[uuid.UUID]Whereabouts{}
	for _, records := range trips {
		trip := records.Trip
		for _, status := range records.Statuses {
			isTravelling := trip.Date == date && (trip.State != TripCancelled || status.Status != StatusPending)
			if isTravelling || status.Status == StatusPickedUp {
				byPassenger[status.PassengerID] = advanceWhereabouts(byPassenger[status.PassengerID], trip.Type, status)
			}
		}
	}
	counts := map[Whereabouts]int{}
	for _, whereabouts := range byPassenger {
		counts[whereabouts]++
	}
	return counts
}

// advanceWhereabouts applies the status on one trip to previous, which is empty for a passenger's first trip.
func advanceWhereabouts(previous Whereabouts, routeType RouteType, status PassengerTripStatus) Whereabouts {
	hasNotHappened := status.Status == StatusPending || status.IsAbsentFor(AbsencePlanned)
	switch {
	case previous == WhereaboutsOnBoard, status.Status == StatusPickedUp:
		return WhereaboutsOnBoard
	case hasNotHappened && previous != "":
		return previous
	case status.Status == StatusAbsent:
		return WhereaboutsAbsent
	case status.Status == StatusPending && routeType == RouteMorning:
		return WhereaboutsHome
	case status.Status == StatusPending, *status.DropoffPlace == DropoffCentre:
		return WhereaboutsCentre
	case *status.DropoffPlace == DropoffOther && routeType == RouteMorning:
		return WhereaboutsAbsent
	default:
		return WhereaboutsHome
	}
}
