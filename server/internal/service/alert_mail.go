package service

import (
	"context"
	"database/sql"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

// maxNotStartedMailAge keeps trips that were entered after the fact, or abandoned long ago, out of the mail.
const maxNotStartedMailAge = 12 * time.Hour

var mailedAlertKinds = []domain.AlertKind{domain.AlertNotStarted, domain.AlertNobodyHome, domain.AlertRideLimit}

// MailAlerts queues one e-mail to the coordinators for each new alert of mailedAlertKinds.
func (s *Service) MailAlerts(ctx context.Context) error {
	trips, err := listTripsWithMailedAlerts(s.db(ctx), s.now())
	if err != nil {
		return err
	}
	tripsByOrgID := map[uuid.UUID][]domain.Trip{}
	for _, trip := range trips {
		tripsByOrgID[trip.OrgID] = append(tripsByOrgID[trip.OrgID], trip)
	}
	for orgID, orgTrips := range tripsByOrgID {
		// A failure in one organisation must not hold back the alerts of the others.
		err = errors.Join(err, s.mailOrganisationAlerts(s.db(ctx), orgID, orgTrips))
	}
	return err
}

// listTripsWithMailedAlerts narrows down the trips of all organisations; TripRecords.ListAlerts decides.
func listTripsWithMailedAlerts(db *gorm.DB, now time.Time) ([]domain.Trip, error) {
	var trips []domain.Trip
	today := domain.NewDate(now)
	err := db.Raw(`
		SELECT trips.* FROM trips JOIN organisations ON organisations.id = trips.org_id
		WHERE state = 'Scheduled' AND date BETWEEN @firstDate AND @lastDate
			AND (date + CAST(planned_start AS time)) AT TIME ZONE timezone BETWEEN @earliestStart AND @latestStart
		UNION ALL
		SELECT trips.* FROM trips JOIN organisations ON organisations.id = trips.org_id
		WHERE is_open AND EXISTS (
			SELECT FROM passenger_trip_statuses AS statuses
			WHERE statuses.org_id = trips.org_id AND trip_id = trips.id AND status = 'PickedUp'
				AND (handover_failed_at IS NOT NULL OR @now > pickup_at + make_interval(mins => max_ride_minutes)))`,
		sql.Named("firstDate", today.AddDays(-1)), sql.Named("lastDate", today.AddDays(1)), sql.Named("now", now),
		sql.Named("earliestStart", now.Add(-maxNotStartedMailAge)), sql.Named("latestStart", now.Add(-domain.NotStartedThreshold)),
	).Find(&trips).Error
	return trips, err
}

func (s *Service) mailOrganisationAlerts(db *gorm.DB, orgID uuid.UUID, trips []domain.Trip) error {
	organisation, err := findOrganisation(db, orgID)
	if err != nil {
		return err
	}
	location, err := domain.LoadLocation(organisation.Timezone)
	if err != nil {
		return err
	}
	records, err := s.loadTripRecords(db, domain.Principal{OrgID: orgID, Location: location}, trips)
	if err != nil {
		return err
	}
	alerts, err := s.listOpenAlerts(db, organisation, location, records)
	for _, alert := range alerts {
		if err == nil && slices.Contains(mailedAlertKinds, alert.Kind) {
			err = db.Transaction(func(tx *gorm.DB) error { return s.mailAlertOnce(tx, organisation, location, alert) })
		}
	}
	return err
}

// mailAlertOnce relies on the primary key of mailed_alerts: of several instances, one inserts the row.
func (s *Service) mailAlertOnce(tx *gorm.DB, organisation domain.Organisation, location *time.Location, alert AlertView) error {
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&domain.MailedAlert{OrgID: organisation.ID, TripID: alert.Trip.ID, Key: alert.Key})
	if insert.Error != nil || insert.RowsAffected == 0 {
		return insert.Error
	}
	var coordinators []domain.User
	err := scopeToOrganisation(tx, organisation.ID).Find(&coordinators, "role = ? AND active AND email_enabled", domain.RoleCoordinator).Error
	if err != nil {
		return err
	}
	for _, coordinator := range coordinators {
		if err := s.enqueueMail(tx, coordinator, composeAlertMail(coordinator, organisation, location, alert)); err != nil {
			return err
		}
	}
	return nil
}

func composeAlertMail(recipient domain.User, organisation domain.Organisation, location *time.Location, alert AlertView) domain.Mail {
	values := i18n.Values{
		"Organisation": organisation.Name,
		"Trip":         alert.Trip.Name,
		"Driver":       alert.Trip.Driver.DisplayName,
		"Passenger":    alert.PassengerName,
		"Time":         i18n.FormatClockTime(recipient.Language, alert.At.In(location)),
		"Minutes":      alert.Minutes,
		"Name":         alert.Contact.Name,
		"Phone":        alert.Contact.Phone,
	}
	translate := func(messageID string) string { return i18n.Translate(recipient.Language, "alert."+messageID, values) }
	subject := translate(string(alert.Kind) + ".subject")
	paragraphs := []string{translate(string(alert.Kind) + ".body")}
	if alert.Contact.Phone != "" {
		paragraphs = append(paragraphs, translate("call"))
	}
	return domain.Mail{
		To:         recipient.Email,
		Language:   recipient.Language,
		Subject:    subject,
		Heading:    subject,
		Paragraphs: paragraphs,
		Footer:     translate("footer"),
	}
}
