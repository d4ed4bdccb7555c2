package service

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// loadTripRecords reads the progress of trips, in their order, with a constant number of queries.
func (s *Service) loadTripRecords(db *gorm.DB, caller domain.Principal, trips []domain.Trip) ([]domain.TripRecords, error) {
	summaries, err := s.loadTripSummaries(db, caller, trips, boardStatusColumns)
	if err != nil {
		return nil, err
	}
	records := make([]domain.TripRecords, len(trips))
	recordsByTripID := make(map[uuid.UUID]*domain.TripRecords, len(trips))
	for index, summary := range summaries {
		records[index].TripSummary, recordsByTripID[summary.ID] = summary, &records[index]
	}
	events := scopeToOrganisation(db, caller.OrgID).Model(&domain.VerificationEvent{}).
		Where(matchAnyID("trip_id", listTripIDs(trips))).Session(&gorm.Session{})

	var lastEvents []struct {
		TripID     uuid.UUID
		ReceivedAt time.Time
	}
	if err := events.Select("trip_id, max(received_at) AS received_at").Group("trip_id").Find(&lastEvents).Error; err != nil {
		return nil, err
	}
	for _, event := range lastEvents {
		recordsByTripID[event.TripID].LastEventReceivedAt = event.ReceivedAt
	}

	var refusedEvents []domain.VerificationEvent
	if err := events.Order("id").Find(&refusedEvents, "refusal_code IS NOT NULL").Error; err != nil {
		return nil, err
	}
	for _, event := range refusedEvents {
		tripRecords := recordsByTripID[event.TripID]
		tripRecords.RefusedEvents = append(tripRecords.RefusedEvents, event)
	}
	return records, nil
}
