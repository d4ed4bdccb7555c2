package service

import (
	"context"
	"iter"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

const (
	maxExportDayCount = 366
	exportBatchSize   = 100
)

// GetTripHistory returns the whole record of one trip.
func (s *Service) GetTripHistory(ctx context.Context, caller domain.Principal, tripID uuid.UUID) (domain.TripHistory, error) {
	var histories []domain.TripHistory
	err := s.db(ctx).Transaction(func(tx *gorm.DB) error {
		trip, err := findByID[domain.Trip](tx, caller.OrgID, tripID)
		if err == nil {
			histories, err = loadTripHistories(tx, caller.OrgID, []domain.Trip{trip})
		}
		return err
	}, readSnapshot)
	if err != nil {
		return domain.TripHistory{}, err
	}
	return histories[0], nil
}

// StreamTripHistories returns the trips from startDate to endDate in order of time, less those still planned
// for after today. It reads one batch at a time, so a slow download holds neither memory nor a connection.
func (s *Service) StreamTripHistories(ctx context.Context, caller domain.Principal, startDate, endDate domain.Date) (iter.Seq2[domain.TripHistory, error], error) {
	if endDate < startDate {
		return nil, domain.Errorf(domain.CodeInvalidDateRange, "endDate %s is before startDate %s", endDate, startDate).WithField("endDate")
	}
	if !endDate.Time().Before(startDate.Time().AddDate(0, 0, maxExportDayCount)) {
		return nil, domain.Errorf(domain.CodeLimitExceeded, "startDate to endDate exceeds %d days", maxExportDayCount).WithField("endDate").WithLimit(maxExportDayCount)
	}
	return func(yield func(domain.TripHistory, error) bool) {
		lastTrip := domain.Trip{Date: startDate}
		for {
			histories, err := s.loadHistoryBatch(ctx, caller, lastTrip, endDate)
			if err != nil {
				yield(domain.TripHistory{}, err)
				return
			}
			for _, history := range histories {
				if !yield(history, nil) {
					return
				}
				lastTrip = history.Trip
			}
			if len(histories) < exportBatchSize {
				return
			}
		}
	}, nil
}

func (s *Service) loadHistoryBatch(ctx context.Context, caller domain.Principal, lastTrip domain.Trip, endDate domain.Date) (histories []domain.TripHistory, err error) {
	err = s.db(ctx).Transaction(func(tx *gorm.DB) error {
		var trips []domain.Trip
		err := scopeToOrganisation(tx, caller.OrgID).
			Where("date BETWEEN ? AND ?", lastTrip.Date, endDate).
			Where("(date, planned_start, id) > (?, ?, ?)", lastTrip.Date, lastTrip.PlannedStart, lastTrip.ID).
			Where("date <= ? OR state <> ?", s.today(caller), domain.TripScheduled).
			Order("date, planned_start, id").Limit(exportBatchSize).Find(&trips).Error
		if err == nil {
			histories, err = loadTripHistories(tx, caller.OrgID, trips)
		}
		return err
	}, readSnapshot)
	return histories, err
}

// loadTripHistories runs five queries, whatever the number of trips.
func loadTripHistories(tx *gorm.DB, orgID uuid.UUID, trips []domain.Trip) ([]domain.TripHistory, error) {
	var statuses []domain.PassengerTripStatus
	var events []domain.VerificationEvent
	var notes []domain.TripNote
	belongsToTrips := matchAnyID("trip_id", listTripIDs(trips))
	if err := scopeToOrganisation(tx, orgID).Find(&statuses, belongsToTrips).Error; err != nil {
		return nil, err
	}
	if err := scopeToOrganisation(tx, orgID).Order("at, received_at, id").Find(&events, belongsToTrips).Error; err != nil {
		return nil, err
	}
	if err := scopeToOrganisation(tx, orgID).Order("created_at, id").Find(&notes, belongsToTrips).Error; err != nil {
		return nil, err
	}

	histories := make([]domain.TripHistory, len(trips))
	historyByTripID := make(map[uuid.UUID]*domain.TripHistory, len(trips))
	var passengerIDs, userIDs []uuid.UUID
	for index, trip := range trips {
		histories[index].Trip, historyByTripID[trip.ID] = trip, &histories[index]
		userIDs = append(userIDs, trip.DriverID)
	}
	for _, status := range statuses {
		history := historyByTripID[status.TripID]
		history.Statuses = append(history.Statuses, status)
		passengerIDs = append(passengerIDs, status.PassengerID)
	}
	for _, event := range events {
		history := historyByTripID[event.TripID]
		history.Events = append(history.Events, event)
		passengerIDs, userIDs = append(passengerIDs, event.PassengerID), append(userIDs, event.DriverID)
	}
	for _, note := range notes {
		history := historyByTripID[note.TripID]
		history.Notes = append(history.Notes, note)
		userIDs = append(userIDs, note.AuthorID)
		if note.PassengerID != nil {
			passengerIDs = append(passengerIDs, *note.PassengerID)
		}
	}

	passengerByID, err := loadPassengersByID(tx, orgID, passengerIDs)
	if err != nil {
		return nil, err
	}
	userByID, err := loadUsersByID(tx, orgID, userIDs)
	for index := range histories {
		histories[index].PassengerByID, histories[index].UserByID = passengerByID, userByID
	}
	return histories, err
}
