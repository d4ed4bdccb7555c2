package domain

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	// NotStartedThreshold is how long after its planned start a Scheduled trip raises an alert.
	NotStartedThreshold = 10 * time.Minute
	noContactThreshold  = 5 * time.Minute
)

// Alert is a condition of a trip that needs the attention of a coordinator.
type Alert struct {
	// Key identifies this occurrence, so that acknowledging it does not hide a later one.
	Key         string
	Kind        AlertKind
	PassengerID *uuid.UUID
	At          time.Time
	Minutes     *int
}

// alertKindsByUrgency starts with the kinds that leave a passenger in the vehicle or out of contact.
var alertKindsByUrgency = []AlertKind{
	AlertNobodyHome, AlertCancelledOnBoard, AlertRideLimit, AlertNoContact, AlertNoAnswer,
	AlertNotPickedUp, AlertNotStarted, AlertRefusedEvent, AlertRunningLate,
}

// CompareAlerts orders alerts by urgency, then oldest first.
func CompareAlerts(a, b Alert) int {
	return cmp.Or(slices.Index(alertKindsByUrgency, a.Kind)-slices.Index(alertKindsByUrgency, b.Kind), a.At.Compare(b.At))
}

// AlertAcknowledgement hides the alert with Key from the board.
type AlertAcknowledgement struct {
	OrgID     uuid.UUID `gorm:"primaryKey"`
	TripID    uuid.UUID `gorm:"primaryKey"`
	Key       string    `gorm:"primaryKey"`
	UserID    uuid.UUID
	CreatedAt time.Time
}

// MailedAlert records that the alert with Key was e-mailed.
type MailedAlert struct {
	OrgID  uuid.UUID `gorm:"primaryKey"`
	TripID uuid.UUID `gorm:"primaryKey"`
	Key    string    `gorm:"primaryKey"`
}

// TripRecords is what the server knows about the progress of a trip.
type TripRecords struct {
	TripSummary
	RefusedEvents       []VerificationEvent
	LastEventReceivedAt time.Time
}

// ListAlerts returns every alert that holds for the trip at now.
func (r TripRecords) ListAlerts(maxRideMinutes int, location *time.Location, now time.Time) []Alert {
	alerts := r.listVehicleAlerts(location, now)
	for _, status := range r.Statuses {
		alerts = append(alerts, listPassengerAlerts(r.Trip, status, maxRideMinutes, now)...)
	}
	for _, event := range r.RefusedEvents {
		alerts = append(alerts, Alert{
			Key: fmt.Sprintf("%s:%s", AlertRefusedEvent, event.ID), Kind: AlertRefusedEvent, PassengerID: &event.PassengerID, At: event.At,
		})
	}
	return alerts
}

func (r TripRecords) listVehicleAlerts(location *time.Location, now time.Time) (alerts []Alert) {
	trip := r.Trip
	plannedStart := trip.Date.At(trip.PlannedStart, location)
	if trip.State == TripScheduled && now.Sub(plannedStart) >= NotStartedThreshold {
		return []Alert{newAlert(AlertNotStarted, trip.ID.String(), plannedStart).withMinutesUntil(now)}
	}
	if !trip.IsOpen || r.Position == nil {
		return nil
	}
	lastContactAt := r.Position.ReceivedAt
	if r.LastEventReceivedAt.After(lastContactAt) {
		lastContactAt = r.LastEventReceivedAt
	}
	if now.Sub(lastContactAt) >= noContactThreshold {
		alerts = append(alerts, newAlert(AlertNoContact, trip.ID.String(), lastContactAt).withMinutesUntil(now))
	}
	if delay := r.DelayMinutes; delay != nil && time.Duration(*delay)*time.Minute > maxDelayWithoutNotice {
		// The key holds the planned start, so that an acknowledgement outlasts the next position.
		alert := newAlert(AlertRunningLate, trip.ID.String(), plannedStart)
		alert.At, alert.Minutes = r.Position.At, delay
		alerts = append(alerts, alert)
	}
	return alerts
}

func listPassengerAlerts(trip Trip, status PassengerTripStatus, maxRideMinutes int, now time.Time) (alerts []Alert) {
	newPassengerAlert := func(kind AlertKind, at *time.Time) Alert {
		alert := newAlert(kind, trip.ID.String()+":"+status.PassengerID.String(), *at)
		alert.PassengerID = &status.PassengerID
		return alert
	}
	isOnBoard := status.Status == StatusPickedUp
	if status.IsAbsentFor(AbsenceNoAnswer) {
		alerts = append(alerts, newPassengerAlert(AlertNoAnswer, status.AbsentAt))
	}
	if isOnBoard && status.HandoverFailedAt != nil {
		alerts = append(alerts, newPassengerAlert(AlertNobodyHome, status.HandoverFailedAt))
	}
	if isOnBoard && now.Sub(*status.PickupAt) > time.Duration(maxRideMinutes)*time.Minute {
		alerts = append(alerts, newPassengerAlert(AlertRideLimit, status.PickupAt).withMinutesUntil(now))
	}
	if isOnBoard && trip.State == TripCancelled {
		alerts = append(alerts, newPassengerAlert(AlertCancelledOnBoard, trip.CancelledAt))
	}
	if status.Status == StatusPending && trip.State == TripCompleted {
		alerts = append(alerts, newPassengerAlert(AlertNotPickedUp, trip.EndedAt))
	}
	return alerts
}

func newAlert(kind AlertKind, subject string, at time.Time) Alert {
	return Alert{Key: fmt.Sprintf("%s:%s:%d", kind, subject, at.Unix()), Kind: kind, At: at}
}

func (a Alert) withMinutesUntil(now time.Time) Alert {
	a.Minutes = new(int(now.Sub(a.At).Minutes()))
	return a
}

// SelectContact returns whom to call about the alert: a contact of the passenger when the
// problem is at their door and one has a phone number, otherwise the driver.
func (a Alert) SelectContact(driver User, passenger Passenger) Contact {
	if a.Kind == AlertNoAnswer || a.Kind == AlertNobodyHome || a.Kind == AlertNotPickedUp {
		for _, contact := range passenger.Contacts {
			if contact.Phone != "" {
				return contact
			}
		}
	}
	return Contact{Name: driver.DisplayName, Phone: driver.Phone}
}
