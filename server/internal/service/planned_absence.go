package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// CreatePlannedAbsence stores absence and applies it to the Scheduled trips. A repeated ID creates nothing.
func (s *Service) CreatePlannedAbsence(ctx context.Context, caller domain.Principal, absence domain.PlannedAbsence) (PassengerView, error) {
	if absence.EndDate < absence.StartDate {
		return PassengerView{}, domain.Errorf(domain.CodeInvalidDateRange, "endDate %s is before startDate %s", absence.EndDate, absence.StartDate).WithField("endDate")
	}
	absence.OrgID = caller.OrgID
	return s.changeAbsences(ctx, caller, absence.PassengerID, func(tx *gorm.DB) error {
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&absence).Error
	})
}

// DeletePlannedAbsence removes an absence, and makes the passenger Pending again on its Scheduled trips.
func (s *Service) DeletePlannedAbsence(ctx context.Context, caller domain.Principal, passengerID, absenceID uuid.UUID) (PassengerView, error) {
	return s.changeAbsences(ctx, caller, passengerID, func(tx *gorm.DB) error {
		absence, err := findByID[domain.PlannedAbsence](tx.Where("passenger_id = ?", passengerID), caller.OrgID, absenceID)
		if err != nil {
			return err
		}
		return tx.Delete(&absence).Error
	})
}

func (s *Service) changeAbsences(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, change func(tx *gorm.DB) error) (PassengerView, error) {
	err := s.changePlan(ctx, caller.OrgID, func(tx *gorm.DB) error {
		if _, err := lockActivePassenger(tx, caller.OrgID, passengerID); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		return s.syncScheduledTrips(tx, caller.OrgID)
	})
	if err != nil {
		return PassengerView{}, err
	}
	return s.GetPassenger(ctx, caller, passengerID)
}
