package service

import (
	"fmt"

	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// insertNoticesSQL is one statement because it runs in every event's transaction.
const insertNoticesSQL = `
	WITH readers AS (
		SELECT users.org_id, users.id, users.email_enabled, users.push_id, family_links.passenger_id
		FROM family_links
		JOIN users ON users.org_id = family_links.org_id AND users.id = family_links.user_id
		WHERE family_links.org_id = @orgID AND family_links.passenger_id = @passengerID
			AND users.active AND users.role = 'family' AND NOT jsonb_exists(users.disabled_notice_kinds, @kind)
	), created AS (
		INSERT INTO notices (org_id, user_id, passenger_id, kind, trip_id, trip_type, trip_date, at,
			dropoff_place, dropoff_location, received_by, delay_minutes, created_at)
		SELECT org_id, id, passenger_id, @kind, @tripID, @tripType, @tripDate, @at,
			@dropoffPlace, @dropoffLocation, @receivedBy, @delayMinutes, @now FROM readers
		ON CONFLICT DO NOTHING
		RETURNING id, user_id
	), queued AS (
		INSERT INTO outbox_entries (org_id, user_id, notice_id, due_at, created_at)
		SELECT readers.org_id, readers.id, created.id, @now, @now
		FROM created JOIN readers ON readers.id = created.user_id
		WHERE readers.email_enabled
	)
	SELECT created.id, created.user_id, readers.push_id
	FROM created JOIN readers ON readers.id = created.user_id`

// createNotices stores one notice, and queues its e-mail, for each family member linked to the
// passenger. It skips a reader who has the notice already or has turned its kind off.
// The result holds only ID, UserID and PushID: pass it to publishTripChange after the commit.
func (s *Service) createNotices(tx *gorm.DB, trip domain.Trip, content domain.NoticeContent) ([]domain.Notice, error) {
	var notices []domain.Notice
	err := tx.Raw(insertNoticesSQL, map[string]any{
		"orgID": trip.OrgID, "tripID": trip.ID, "tripType": trip.Type, "tripDate": trip.Date, "now": s.now(),
		"passengerID": content.PassengerID, "kind": content.Kind, "at": content.At,
		"dropoffPlace": content.DropoffPlace, "dropoffLocation": content.DropoffLocation,
		"receivedBy": content.ReceivedBy, "delayMinutes": content.DelayMinutes,
	}).Find(&notices).Error
	if err != nil {
		return nil, fmt.Errorf("create %s notices for trip %s: %w", content.Kind, trip.ID, err)
	}
	return notices, nil
}
