package domain

import (
	"time"

	"github.com/google/uuid"
)

// TripAction is a driver's Start or End.
type TripAction struct {
	ClientID uuid.UUID
	DriverID uuid.UUID
	At       time.Time
}

// Start applies action to the trip. A refused Start holds back every later event on the driver's phone,
// so a Start succeeds whenever it can have happened: on a trip that was cancelled while the driver was
// offline, and without effect on a trip that another driver or another phone has started.
func (t *Trip) Start(action TripAction) error {
	switch {
	case t.StartClientID != nil && *t.StartClientID == action.ClientID:
		return nil
	case !t.WasDrivenBy(action.DriverID, action.At):
		return Errorf(CodeForbidden, "the driver was replaced on trip %s before the start", t.ID)
	case t.State == TripCompleted && !action.At.Before(*t.EndedAt):
		return Errorf(CodeInvalidTripState, "a trip in state %s cannot start", t.State)
	case t.StartedAt != nil:
		return nil
	}
	t.StartClientID, t.StartedAt = &action.ClientID, &action.At
	if t.State == TripScheduled {
		t.State, t.IsOpen = TripInProgress, true
	}
	return nil
}

// End applies action to the trip. A cancelled trip stays Cancelled and records the vehicle check.
func (t *Trip) End(action TripAction, isVehicleEmptyConfirmed bool, onBoardNames []string) error {
	switch {
	case t.EndClientID != nil && *t.EndClientID == action.ClientID:
		return nil
	case !t.WasDrivenBy(action.DriverID, action.At):
		return Errorf(CodeForbidden, "the driver was replaced on trip %s before the end", t.ID)
	case t.StartedAt == nil || t.EndedAt != nil:
		return Errorf(CodeInvalidTripState, "trip %s has not started or has already ended", t.ID)
	case len(onBoardNames) > 0:
		return Errorf(CodePassengersOnBoard, "%d passengers have status PickedUp", len(onBoardNames)).WithNames(onBoardNames)
	case !isVehicleEmptyConfirmed:
		return Errorf(CodeVehicleCheckRequired, "vehicleEmptyConfirmed must be true").WithField("vehicleEmptyConfirmed")
	}
	t.EndClientID, t.EndedAt, t.VehicleCheckedAt, t.IsOpen = &action.ClientID, &action.At, &action.At, false
	if t.State == TripInProgress {
		t.State = TripCompleted
	}
	return nil
}

// CloseRecord returns the status of a passenger whom a coordinator has accounted for on a cancelled trip.
func (t Trip) CloseRecord(status *PassengerTripStatus, now time.Time) (PassengerTripStatus, error) {
	switch {
	case t.State != TripCancelled:
		return PassengerTripStatus{}, Errorf(CodeInvalidTripState, "a record can be closed only on a Cancelled trip, not in state %s", t.State)
	case status == nil:
		return PassengerTripStatus{}, Errorf(CodePassengerNotOnTrip, "the passenger is not on trip %s", t.ID)
	case status.Status != StatusPickedUp:
		return PassengerTripStatus{}, Errorf(CodeInvalidTransition, "a record with status %s cannot be closed", status.Status)
	}
	closed := *status
	closed.Status, closed.DropoffAt, closed.DropoffMethod, closed.DropoffPlace = StatusDroppedOff, &now, new(MethodManual), new(DropoffOther)
	return closed, nil
}
