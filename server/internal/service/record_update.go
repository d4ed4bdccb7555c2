package service

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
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
