package service

import (
	"context"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

// EventView is an event with the names that it refers to.
type EventView struct {
	domain.VerificationEvent
	PassengerName string
	DriverName    string
	// StopLabel is nil when the event names no stop of the trip.
	StopLabel *string
}

// ListEvents returns the trip's events by time, refused ones included.
func (s *Service) ListEvents(ctx context.Context, caller domain.Principal, tripID uuid.UUID) ([]EventView, error) {
	trip, err := findByID[domain.Trip](s.db(ctx), caller.OrgID, tripID)
	if err != nil {
		return nil, err
	}
	var events []EventView
	err = scopeToOrganisation(s.db(ctx), caller.OrgID).Model(&domain.VerificationEvent{}).
		Select("verification_events.*, passengers.name AS passenger_name, users.display_name AS driver_name").
		Joins("JOIN passengers ON passengers.org_id = verification_events.org_id AND passengers.id = passenger_id").
		Joins("JOIN users ON users.org_id = verification_events.org_id AND users.id = driver_id").
		Where("trip_id = ?", tripID).Order("at, received_at, verification_events.id").Scan(&events).Error
	for index, event := range events {
		if stop := trip.FindStop(event.StopID); stop != nil {
			events[index].StopLabel = &stop.Label
		}
	}
	return events, err
}
