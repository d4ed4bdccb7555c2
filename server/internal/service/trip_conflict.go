package service

import (
	"context"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

// ListTripConflicts returns the double bookings that a trip with the RouteID, DriverID, Date and
// PlannedStart of candidate would cause. Its ID, if set, names the stored trip that it would replace.
func (s *Service) ListTripConflicts(ctx context.Context, caller domain.Principal, candidate domain.Trip) ([]domain.TripConflict, error) {
	db := s.db(ctx)
	if _, err := findByID[domain.User](db, caller.OrgID, candidate.DriverID); err != nil {
		return nil, err
	}
	if candidate.ID != uuid.Nil {
		stored, err := findByID[domain.Trip](db, caller.OrgID, candidate.ID)
		if err != nil {
			return nil, err
		}
		candidate.PassengerChanges = stored.PassengerChanges
	}
	candidate.OrgID = caller.OrgID
	route, attendance, err := loadTripPlan(db, candidate)
	if err != nil {
		return nil, err
	}
	candidate.FollowRoute(route, attendance, s.now())
	passengerByID, err := loadPassengersByID(db, caller.OrgID, domain.ListPassengerIDs(candidate.StopSnapshot))
	if err != nil {
		return nil, err
	}

	var trips []domain.Trip
	if err := scopeToOrganisation(db, caller.OrgID).Order("planned_start, id").Find(&trips, "date = ?", candidate.Date).Error; err != nil {
		return nil, err
	}
	others, err := s.loadTripSummaries(db, caller, trips, allStatusColumns)
	return domain.ListConflicts(candidate, passengerByID, others), err
}
