package service

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// forUpdate locks the selected rows until the transaction ends, without blocking foreign key checks.
var forUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// scopeToOrganisation starts a query that sees only the rows of orgID.
func scopeToOrganisation(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	return db.Where(clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "org_id"}, Value: orgID})
}

// findByID returns the record of orgID with the given id, or a not_found error.
func findByID[T any](db *gorm.DB, orgID, id uuid.UUID) (T, error) {
	var record T
	err := scopeToOrganisation(db, orgID).Take(&record, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record, domain.Errorf(domain.CodeNotFound, "no record has id %s", id)
	}
	return record, err
}

// findOrganisation returns the organisation with id orgID.
func findOrganisation(db *gorm.DB, orgID uuid.UUID) (domain.Organisation, error) {
	var organisation domain.Organisation
	if err := db.Take(&organisation, "id = ?", orgID).Error; err != nil {
		return organisation, fmt.Errorf("find organisation %s: %w", orgID, err)
	}
	return organisation, nil
}

// violatesConstraint reports whether err is PostgreSQL's violation of constraintName.
func violatesConstraint(err error, constraintName string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.ConstraintName == constraintName
}
