package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// OrganisationUpdate holds the fields to change. A nil field is kept.
type OrganisationUpdate struct {
	Name           *string
	Timezone       *string
	Phone          *string
	Centre         *domain.Place
	MaxRideMinutes *int
	ClosureDates   *domain.List[domain.Date]
}

// GetOrganisation returns the caller's organisation, if orgID is its id.
func (s *Service) GetOrganisation(ctx context.Context, caller domain.Principal, orgID uuid.UUID) (domain.Organisation, error) {
	if err := checkOwnOrganisation(caller, orgID); err != nil {
		return domain.Organisation{}, err
	}
	return findOrganisation(s.db(ctx), orgID)
}

// UpdateOrganisation changes the caller's organisation, and the routes and Scheduled trips that depend on it.
func (s *Service) UpdateOrganisation(ctx context.Context, caller domain.Principal, orgID uuid.UUID, update OrganisationUpdate) (domain.Organisation, error) {
	if err := checkOwnOrganisation(caller, orgID); err != nil {
		return domain.Organisation{}, err
	}
	var notices []domain.Notice
	err := s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, organisation domain.Organisation) (err error) {
		isCentreMoved := update.Centre != nil && (organisation.Centre == nil || *organisation.Centre != *update.Centre)
		if isCentreMoved {
			organisation.Centre = update.Centre
		}
		setIfPresent(&organisation.Name, update.Name)
		setIfPresent(&organisation.Timezone, update.Timezone)
		setIfPresent(&organisation.Phone, update.Phone)
		setIfPresent(&organisation.MaxRideMinutes, update.MaxRideMinutes)
		setIfPresent(&organisation.ClosureDates, update.ClosureDates)
		if err := organisation.Normalize(); err != nil {
			return err
		}
		if err := tx.Select("*").Omit("id").Updates(&organisation).Error; err != nil {
			return err
		}
		// The new time zone decides which trips are today's.
		if caller.Location, err = domain.LoadLocation(organisation.Timezone); err != nil {
			return err
		}
		if notices, err = s.syncPlan(tx, orgID); err != nil || !isCentreMoved {
			return err
		}
		if err := saveAddresses(tx, orgID, []domain.Place{*update.Centre}); err != nil {
			return err
		}
		return s.moveCentreStops(tx, caller, *update.Centre)
	})
	if err != nil {
		return domain.Organisation{}, err
	}
	s.publishPlanChange(orgID)
	s.publishNotices(orgID, notices)
	return findOrganisation(s.db(ctx), orgID)
}

func checkOwnOrganisation(caller domain.Principal, orgID uuid.UUID) error {
	if orgID != caller.OrgID {
		return domain.Errorf(domain.CodeNotFound, "no record has id %s", orgID)
	}
	return nil
}
