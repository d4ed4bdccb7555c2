package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// maxDelayWithoutNotice is the lateness above which a family is told.
const maxDelayWithoutNotice = 15 * time.Minute

// Ride is one passenger's part in one trip.
type Ride struct {
	Trip   Trip
	Status PassengerTripStatus
	// Position is nil while the trip has sent none.
	Position *DriverPosition
}

// FindStops returns where the passenger boards and leaves. A stop that the trip lacks is the zero Stop.
func (r Ride) FindStops() (pickup, dropoff Stop) {
	var home, centre Stop
	for _, stop := range r.Trip.StopSnapshot {
		if stop.Kind == StopCentre {
			centre = stop
		} else if slices.Contains(stop.PassengerIDs, r.Status.PassengerID) {
			home = stop
		}
	}
	if r.Trip.Type == RouteMorning {
		return home, centre
	}
	return centre, home
}

// FindEta returns the passenger's next stop and the ETA there, or nil without a valid ETA at now.
func (r Ride) FindEta(now time.Time) (Stop, *time.Time) {
	stop, hasNextStop := r.findNextStop()
	if !hasNextStop || r.Position == nil || !r.Position.IsFresh(now) {
		return stop, nil
	}
	for _, stopEta := range r.Position.StopEtas {
		if stopEta.StopID == stop.ID {
			return stop, &stopEta.Eta
		}
	}
	return stop, nil
}

// ListProgressNotices returns the notices that the vehicle's position justifies at now.
func (r Ride) ListProgressNotices(location *time.Location, now time.Time) []NoticeContent {
	stop, eta := r.FindEta(now)
	if eta == nil {
		return nil
	}
	var notices []NoticeContent
	passengerID := r.Status.PassengerID
	if stop.Kind != StopCentre && stop.ID == r.Position.StopEtas[0].StopID {
		notices = append(notices, NoticeContent{PassengerID: passengerID, Kind: NoticeStopNext, At: now})
	}
	if delay := eta.Sub(r.Trip.PlannedTime(stop, location)).Truncate(time.Minute); delay > maxDelayWithoutNotice {
		notices = append(notices, NoticeContent{
			PassengerID: passengerID, Kind: NoticeRunningLate, At: now, DelayMinutes: new(int(delay.Minutes())),
		})
	}
	return notices
}

// findNextStop finds none after a failed handover, because the driver may return home or go to the centre.
func (r Ride) findNextStop() (Stop, bool) {
	pickup, dropoff := r.FindStops()
	switch r.Status.Status {
	case StatusPending:
		return pickup, r.Trip.State == TripInProgress && pickup.ID != uuid.Nil
	case StatusPickedUp:
		return dropoff, r.Status.HandoverFailedAt == nil && dropoff.ID != uuid.Nil
	default:
		return Stop{}, false
	}
}
