package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// tripChange alters a locked trip.
type tripChange func(tx *gorm.DB, trip *domain.Trip) error

// changeTripPlan runs change as a plan change, which every member of the organisation hears of.
func (s *Service) changeTripPlan(ctx context.Context, caller domain.Principal, tripID uuid.UUID, change tripChange) (detail domain.TripDetail, err error) {
	err = s.changePlan(ctx, caller.OrgID, func(tx *gorm.DB) error {
		detail, err = s.applyTripChange(tx, caller, tripID, change)
		return err
	})
	return detail, err
}

// changeTripRecord runs change without the organisation's lock, and publishes the trip and the notices that change returns.
func (s *Service) changeTripRecord(
	ctx context.Context, caller domain.Principal, tripID uuid.UUID, change func(tx *gorm.DB, trip *domain.Trip) ([]domain.Notice, error),
) (detail domain.TripDetail, err error) {
	var notices []domain.Notice
	err = s.db(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err = s.applyTripChange(tx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) (err error) {
			notices, err = change(tx, trip)
			return err
		})
		return err
	})
	if err == nil {
		s.publishTripChange(detail.Trip, notices)
	}
	return detail, err
}

// applyTripChange locks the trip, runs change and returns the trip afterwards. It checks no driver's assignment.
func (s *Service) applyTripChange(tx *gorm.DB, caller domain.Principal, tripID uuid.UUID, change tripChange) (domain.TripDetail, error) {
	trip, err := findByID[domain.Trip](tx.Clauses(forUpdate), caller.OrgID, tripID)
	if err != nil {
		return domain.TripDetail{}, err
	}
	if err := change(tx, &trip); err != nil {
		return domain.TripDetail{}, err
	}
	return s.loadTripDetail(tx, caller, trip)
}
