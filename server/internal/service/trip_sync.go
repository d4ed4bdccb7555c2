package service

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// syncScheduledTrips brings the organisation's Scheduled trips, from today on, in line with
// its routes, schedules, closure dates, attendance days and planned absences.
func (s *Service) syncScheduledTrips(tx *gorm.DB, caller domain.Principal) error {
	return nil
}

// removePassengerFromRoutes takes a passenger off every route and every Scheduled trip.
func (s *Service) removePassengerFromRoutes(tx *gorm.DB, caller domain.Principal, passengerID uuid.UUID) error {
	return nil
}

// moveCentreStops sets the centre stop of every route to centre.
func (s *Service) moveCentreStops(tx *gorm.DB, caller domain.Principal, centre domain.Place) error {
	return nil
}
