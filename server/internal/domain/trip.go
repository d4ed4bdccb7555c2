package domain

import (
	"time"

	"github.com/google/uuid"
)

// Trip is one run of a route on one date.
type Trip struct {
	OrgID         uuid.UUID `gorm:"primaryKey"`
	ID            uuid.UUID `gorm:"primaryKey"`
	RouteID       *uuid.UUID
	Name          string
	Type          RouteType
	DriverID      uuid.UUID
	FormerDrivers List[FormerDriver]
	Date          Date
	PlannedStart  TimeOfDay
	State         TripState
	// IsOpen is true while the trip is InProgress, or Cancelled with a passenger on board.
	IsOpen           bool
	StopSnapshot     List[Stop]
	StartClientID    *uuid.UUID
	StartedAt        *time.Time
	EndClientID      *uuid.UUID
	EndedAt          *time.Time
	VehicleCheckedAt *time.Time
	CancelledAt      *time.Time
	// ScheduleDate is the date for which the route's schedule created the trip. It stays when the trip is moved.
	ScheduleDate *Date
	// IsDriverChanged and IsStartChanged mark one-day changes, which the schedule does not overwrite.
	IsDriverChanged  bool
	IsStartChanged   bool
	PassengerChanges List[PassengerChange]
	// IsDownloaded is set once a driver has read the trip while it was Scheduled.
	IsDownloaded bool
	// PassengerRemovals is maintained by ReplaceStops.
	PassengerRemovals List[PassengerRemoval]
}

// FormerDriver is a driver who was replaced on a trip.
type FormerDriver struct {
	DriverID   uuid.UUID `json:"driverId"`
	ReplacedAt time.Time `json:"replacedAt"`
}

// PlannedTime returns the instant at which the vehicle should reach stop.
func (t Trip) PlannedTime(stop Stop, location *time.Location) time.Time {
	return t.Date.At(t.PlannedStart, location).Add(time.Duration(stop.PlannedOffsetMinutes) * time.Minute)
}

// ReplaceDriver assigns driverID and remembers the present driver, whose queued events still apply.
func (t *Trip) ReplaceDriver(driverID uuid.UUID, now time.Time) {
	if driverID != t.DriverID {
		t.FormerDrivers = append(t.FormerDrivers, FormerDriver{DriverID: t.DriverID, ReplacedAt: now})
		t.DriverID = driverID
	}
}

// IsScheduledOrOpen reports whether a driver can still have work to do on the trip.
func (t Trip) IsScheduledOrOpen() bool {
	return t.State == TripScheduled || t.IsOpen
}

// PassengerTripStatus is the state of one passenger on one trip.
type PassengerTripStatus struct {
	OrgID               uuid.UUID `gorm:"primaryKey"`
	TripID              uuid.UUID `gorm:"primaryKey"`
	PassengerID         uuid.UUID `gorm:"primaryKey"`
	Status              Status
	PickupAt            *time.Time
	PickupMethod        *Method
	DropoffAt           *time.Time
	DropoffMethod       *Method
	DropoffPlace        *DropoffPlace
	DropoffLocation     *string
	ReceivedBy          *string
	AbsentAt            *time.Time
	AbsentReason        *AbsenceReason
	AbsentNote          *string
	HandoverFailedAt    *time.Time
	PickupFailureCount  int
	DropoffFailureCount int
}
