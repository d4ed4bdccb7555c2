package service

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// AlertView is an alert with the names that it refers to and the person to call.
type AlertView struct {
	domain.Alert
	Trip          domain.TripSummary
	PassengerName string
	Contact       domain.Contact
}

// AcknowledgeAlert hides the trip's alert with key from every coordinator's board.
func (s *Service) AcknowledgeAlert(ctx context.Context, caller domain.Principal, tripID uuid.UUID, key string) error {
	trip, err := findByID[domain.Trip](s.db(ctx), caller.OrgID, tripID)
	if err != nil {
		return err
	}
	acknowledgement := domain.AlertAcknowledgement{OrgID: caller.OrgID, TripID: tripID, Key: key, UserID: caller.UserID, CreatedAt: s.now()}
	if err := s.db(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&acknowledgement).Error; err != nil {
		return err
	}
	s.publishTripChange(trip, nil)
	return nil
}

// listOpenAlerts returns the unacknowledged alerts of trips, most urgent first.
func (s *Service) listOpenAlerts(db *gorm.DB, organisation domain.Organisation, location *time.Location, trips []domain.TripRecords) ([]AlertView, error) {
	var alerts []AlertView
	var tripIDs []uuid.UUID
	for _, records := range trips {
		tripIDs = append(tripIDs, records.ID)
		for _, alert := range records.ListAlerts(organisation.MaxRideMinutes, location, s.now()) {
			alerts = append(alerts, AlertView{Alert: alert, Trip: records.TripSummary})
		}
	}
	var acknowledgedKeys []string
	err := scopeToOrganisation(db, organisation.ID).Model(&domain.AlertAcknowledgement{}).
		Where(matchAnyID("trip_id", tripIDs)).Pluck("key", &acknowledgedKeys).Error
	if err != nil {
		return nil, err
	}
	alerts = slices.DeleteFunc(alerts, func(alert AlertView) bool { return slices.Contains(acknowledgedKeys, alert.Key) })
	slices.SortStableFunc(alerts, func(a, b AlertView) int { return domain.CompareAlerts(a.Alert, b.Alert) })
	return alerts, addAlertNames(db, organisation.ID, alerts)
}

func addAlertNames(db *gorm.DB, orgID uuid.UUID, alerts []AlertView) error {
	var passengerIDs []uuid.UUID
	for _, alert := range alerts {
		if alert.PassengerID != nil {
			passengerIDs = append(passengerIDs, *alert.PassengerID)
		}
	}
	passengerByID, err := loadPassengersByID(db, orgID, passengerIDs)
	for index, alert := range alerts {
		var passenger domain.Passenger
		if alert.PassengerID != nil {
			passenger = passengerByID[*alert.PassengerID]
		}
		alerts[index].PassengerName, alerts[index].Contact = passenger.Name, alert.SelectContact(alert.Trip.Driver, passenger)
	}
	return err
}
