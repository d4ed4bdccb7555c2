package service

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// lockDriverTrip locks the trip, which serialises its writes, for its present or a former driver.
func lockDriverTrip(tx *gorm.DB, caller domain.Principal, tripID uuid.UUID) (domain.Trip, error) {
	trip, err := findByID[domain.Trip](tx.Clauses(forUpdate), caller.OrgID, tripID)
	if err == nil && !trip.HasDriver(caller.UserID) {
		return trip, newUnassignedDriverError(tripID)
	}
	return trip, err
}

func newUnassignedDriverError(tripID uuid.UUID) error {
	return domain.Errorf(domain.CodeForbidden, "the caller is not the driver of trip %s", tripID)
}

// lockEventContext locks the event's trip and reads the records that decide its outcome.
func lockEventContext(tx *gorm.DB, caller domain.Principal, event domain.VerificationEvent) (domain.EventContext, error) {
	trip, err := lockDriverTrip(selectEventTripColumns(tx, event), caller, event.TripID)
	if err != nil {
		return domain.EventContext{}, err
	}
	eventContext, err := loadPassengerContext(tx, trip, event.PassengerID)
	if err != nil || event.Method != domain.MethodFace {
		return eventContext, err
	}

	var matches []domain.FaceMatch
	err = scopeToOrganisation(tx, caller.OrgID).
		Find(&matches, "client_id = ? AND passenger_id = ? AND driver_id = ?", event.ClientID, event.PassengerID, caller.UserID).Error
	if len(matches) > 0 {
		eventContext.FaceScore = &matches[0].Score
	}
	return eventContext, err
}

// selectEventTripColumns reads only what event depends on. The stops are most of a trip's row,
// so StopSnapshot holds at most one: the stop of a drop-off.
func selectEventTripColumns(tx *gorm.DB, event domain.VerificationEvent) *gorm.DB {
	const columns = "org_id, id, type, date, state, driver_id, former_drivers, passenger_removals"
	if event.Action != domain.ActionDropoff || event.StopID == nil {
		return tx.Select(columns)
	}
	return tx.Select(columns+`, (
		SELECT coalesce(jsonb_agg(stop), '[]') FROM jsonb_array_elements(stop_snapshot) AS stop WHERE stop->>'id' = ?
	) AS stop_snapshot`, event.StopID.String())
}

// loadPassengerContext reads the passenger's credentials and status in one query.
func loadPassengerContext(tx *gorm.DB, trip domain.Trip, passengerID uuid.UUID) (domain.EventContext, error) {
	var row struct {
		domain.PassengerTripStatus
		Active                    bool
		HandoverRequired          bool
		HandoverRequiredChangedAt *time.Time
		QRToken                   *string    `gorm:"column:qr_token"`
		QRTokenChangedAt          *time.Time `gorm:"column:qr_token_changed_at"`
		NFCUID                    *string    `gorm:"column:nfc_uid"`
		NFCUIDChangedAt           *time.Time `gorm:"column:nfc_uid_changed_at"`
	}
	result := tx.Raw(`
		SELECT statuses.*, active, handover_required, handover_required_changed_at,
			qr_token, qr_token_changed_at, nfc_uid, nfc_uid_changed_at
		FROM passengers
		LEFT JOIN passenger_trip_statuses AS statuses
			ON statuses.org_id = passengers.org_id AND statuses.trip_id = ? AND statuses.passenger_id = passengers.id
		WHERE passengers.org_id = ? AND passengers.id = ?`,
		trip.ID, trip.OrgID, passengerID).Find(&row)
	if result.Error != nil {
		return domain.EventContext{}, result.Error
	}
	if result.RowsAffected == 0 {
		return domain.EventContext{}, domain.Errorf(domain.CodeNotFound, "no passenger has id %s", passengerID)
	}

	eventContext := domain.EventContext{Trip: trip, Passenger: domain.Passenger{
		ID:                        passengerID,
		Active:                    row.Active,
		HandoverRequired:          row.HandoverRequired,
		HandoverRequiredChangedAt: row.HandoverRequiredChangedAt,
		QRToken:                   row.QRToken,
		QRTokenChangedAt:          row.QRTokenChangedAt,
		NFCUID:                    row.NFCUID,
		NFCUIDChangedAt:           row.NFCUIDChangedAt,
	}}
	if row.Status != "" {
		eventContext.Status = &row.PassengerTripStatus
	}
	return eventContext, nil
}
