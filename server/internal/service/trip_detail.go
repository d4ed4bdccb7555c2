package service

import (
	"context"
	"database/sql"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// readSnapshot makes every query of a transaction see the same committed state.
var readSnapshot = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// GetTrip returns a trip to a coordinator or to its driver.
func (s *Service) GetTrip(ctx context.Context, caller domain.Principal, tripID uuid.UUID) (domain.TripDetail, error) {
	// Taken before the snapshot, so that every change missing from the copy is later than FetchedAt.
	fetchedAt := s.now()
	var detail domain.TripDetail
	err := s.db(ctx).Transaction(func(tx *gorm.DB) error {
		trip, err := findByID[domain.Trip](tx, caller.OrgID, tripID)
		if err != nil {
			return err
		}
		if caller.Role == domain.RoleDriver && trip.DriverID != caller.UserID {
			return domain.Errorf(domain.CodeForbidden, "trip %s is assigned to another driver", tripID)
		}
		detail, err = s.loadTripDetail(tx, caller, trip)
		return err
	}, readSnapshot)
	detail.FetchedAt = fetchedAt
	if err == nil && caller.Role == domain.RoleDriver && detail.State == domain.TripScheduled && !detail.IsDownloaded {
		err = scopeToOrganisation(s.db(ctx), caller.OrgID).Model(&domain.Trip{}).Where("id = ?", tripID).Update("is_downloaded", true).Error
	}
	return detail, err
}

// loadTripDetail checks no access. tx must hold the trip's row lock or be a readSnapshot: the app
// drops a queued event whose clientId is recorded, so the statuses must include that event.
func (s *Service) loadTripDetail(tx *gorm.DB, caller domain.Principal, trip domain.Trip) (domain.TripDetail, error) {
	detail := domain.TripDetail{FetchedAt: s.now()}
	summaries, err := s.loadTripSummaries(tx, caller, []domain.Trip{trip}, allStatusColumns)
	if err != nil {
		return detail, err
	}
	detail.TripSummary = summaries[0]
	if detail.Passengers, err = loadTripPassengers(tx, detail.TripSummary); err != nil {
		return detail, err
	}

	err = scopeToOrganisation(tx, trip.OrgID).Model(&domain.VerificationEvent{}).
		Where("trip_id = ?", trip.ID).Pluck("client_id", &detail.RecordedClientIDs).Error
	for _, clientID := range []*uuid.UUID{trip.StartClientID, trip.EndClientID} {
		if clientID != nil {
			detail.RecordedClientIDs = append(detail.RecordedClientIDs, *clientID)
		}
	}
	return detail, err
}

// loadTripPassengers returns everyone with a status on the trip, in stop order.
func loadTripPassengers(tx *gorm.DB, trip domain.TripSummary) ([]domain.TripPassenger, error) {
	passengerIDs := domain.ListPassengerIDs(trip.StopSnapshot)
	for _, status := range trip.Statuses {
		// A passenger who was picked up after their removal from the trip has a status but no stop.
		if !slices.Contains(passengerIDs, status.PassengerID) {
			passengerIDs = append(passengerIDs, status.PassengerID)
		}
	}
	passengerByID, err := loadPassengersByID(tx, trip.OrgID, passengerIDs)
	if err != nil {
		return nil, err
	}
	missedPassengerIDs, err := listMissedMorningPassengerIDs(tx, trip.Trip)
	if err != nil {
		return nil, err
	}

	passengers := make([]domain.TripPassenger, len(passengerIDs))
	for index, passengerID := range passengerIDs {
		passenger := passengerByID[passengerID]
		if !trip.IsScheduledOrOpen() {
			passenger.QRToken, passenger.NFCUID = nil, nil
		}
		change, _ := trip.FindPassengerChange(passengerID)
		passengers[index] = domain.TripPassenger{
			Passenger:         passenger,
			MissedMorningTrip: slices.Contains(missedPassengerIDs, passengerID),
			AddedForDay:       change.Stop != nil,
		}
	}
	return passengers, nil
}

// listMissedMorningPassengerIDs returns, for an afternoon trip, who had morning trips that date and can board none of them any more.
func listMissedMorningPassengerIDs(tx *gorm.DB, trip domain.Trip) ([]uuid.UUID, error) {
	if trip.Type != domain.RouteAfternoon {
		return nil, nil
	}
	var passengerIDs []uuid.UUID
	err := tx.Raw(`
		SELECT statuses.passenger_id
		FROM trips
		JOIN passenger_trip_statuses statuses ON statuses.org_id = trips.org_id AND statuses.trip_id = trips.id
		WHERE trips.org_id = ? AND trips.date = ? AND trips.type = 'morning'
		GROUP BY statuses.passenger_id
		HAVING bool_and(statuses.status = 'Absent' OR (statuses.status = 'Pending' AND trips.state IN ('Completed', 'Cancelled')))`,
		trip.OrgID, trip.Date).Find(&passengerIDs).Error
	return passengerIDs, err
}
