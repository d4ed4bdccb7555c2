package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// lockOrganisation serialises the changes to an organisation's people, routes, passengers and Scheduled trips,
// whose checks span rows. Take it before any other row lock, so that two such changes cannot deadlock.
func lockOrganisation(tx *gorm.DB, orgID uuid.UUID) (domain.Organisation, error) {
	return findOrganisation(tx.Clauses(forUpdate), orgID)
}

// withOrganisationLock runs change in a transaction that starts with lockOrganisation.
func (s *Service) withOrganisationLock(ctx context.Context, orgID uuid.UUID, change func(tx *gorm.DB, organisation domain.Organisation) error) error {
	return s.db(ctx).Transaction(func(tx *gorm.DB) error {
		organisation, err := lockOrganisation(tx, orgID)
		if err != nil {
			return err
		}
		return change(tx, organisation)
	})
}
