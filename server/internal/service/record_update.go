package service

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// setIfPresent copies *value to *field, unless value is nil.
func setIfPresent[T any](field, value *T) {
	if value != nil {
		*field = *value
	}
}

// updateAllColumns writes a record that tx has locked, including its false and empty values.
func updateAllColumns[T any](tx *gorm.DB, orgID uuid.UUID, record *T) error {
	return scopeToOrganisation(tx, orgID).Select("*").Omit("org_id", "id").Updates(record).Error
}

// sortByName uses the alphabet of the caller's language, whatever the database's collation.
func sortByName[T any](caller domain.Principal, records []T, getName func(T) string) {
	collator := collate.New(language.Make(caller.Language))
	slices.SortStableFunc(records, func(left, right T) int { return collator.CompareString(getName(left), getName(right)) })
}

// withOrganisationLock runs change in a transaction that holds the lock on the organisation's row,
// which serialises checks that span rows, such as that a coordinator remains.
func (s *Service) withOrganisationLock(ctx context.Context, caller domain.Principal, change func(tx *gorm.DB, organisation domain.Organisation) error) error {
	return s.db(ctx).Transaction(func(tx *gorm.DB) error {
		organisation, err := lockPlan(tx, caller.OrgID)
		if err != nil {
			return err
		}
		return change(tx, organisation)
	})
}
