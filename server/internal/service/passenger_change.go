package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// changePassenger applies change to a locked, active passenger, stores the passenger and tells drivers to refetch.
func (s *Service) changePassenger(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, change func(*gorm.DB, *domain.Passenger) error) (PassengerView, error) {
	err := s.db(ctx).Transaction(func(tx *gorm.DB) error {
		passenger, err := lockActivePassenger(tx, caller.OrgID, passengerID)
		if err != nil {
			return err
		}
		if err := change(tx, &passenger); err != nil {
			return err
		}
		return updateAllColumns(tx, caller.OrgID, &passenger)
	})
	if err != nil {
		return PassengerView{}, err
	}
	s.publishPlanChange(caller.OrgID)
	return s.GetPassenger(ctx, caller, passengerID)
}

// lockActivePassenger returns a passenger who is not archived, locked until tx ends.
func lockActivePassenger(tx *gorm.DB, orgID, passengerID uuid.UUID) (domain.Passenger, error) {
	return findByID[domain.Passenger](tx.Clauses(forUpdate).Where("active"), orgID, passengerID)
}
