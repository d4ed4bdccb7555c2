package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// changePlan runs change in a transaction under lockOrganisation, and tells the organisation to refetch after the commit.
func (s *Service) changePlan(ctx context.Context, orgID uuid.UUID, change func(tx *gorm.DB) error) error {
	err := s.withOrganisationLock(ctx, orgID, func(tx *gorm.DB, _ domain.Organisation) error { return change(tx) })
	if err == nil {
		s.publishPlanChange(orgID)
	}
	return err
}

// changeSchedules is changePlan for a change that can cancel trips. It publishes the notices that change returns.
func (s *Service) changeSchedules(ctx context.Context, orgID uuid.UUID, change func(tx *gorm.DB) ([]domain.Notice, error)) error {
	var notices []domain.Notice
	err := s.changePlan(ctx, orgID, func(tx *gorm.DB) (err error) {
		notices, err = change(tx)
		return err
	})
	if err == nil {
		s.publishNotices(orgID, notices)
	}
	return err
}

// checkDriver returns an error unless driverID is an active driver of orgID. field names driverID in the request.
func checkDriver(tx *gorm.DB, orgID, driverID uuid.UUID, field string) error {
	user, err := findByID[domain.User](tx, orgID, driverID)
	if err != nil {
		return err
	}
	if user.Role != domain.RoleDriver || !user.Active {
		return domain.Errorf(domain.CodeInvalidDriver, "%s %s is not an active driver", field, driverID).WithField(field)
	}
	return nil
}
