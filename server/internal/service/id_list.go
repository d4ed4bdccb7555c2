package service

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"
)

// idArray is one uuid[] parameter. GORM expands a slice into one parameter an element,
// which makes a new prepared statement for every length and fails past 65,535.
type idArray []uuid.UUID

// Value implements driver.Valuer.
func (ids idArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// matchAnyID is the condition that column holds one of ids.
func matchAnyID(column string, ids []uuid.UUID) clause.Expr {
	return clause.Expr{SQL: "? = ANY(?::uuid[])", Vars: []any{clause.Column{Name: column}, idArray(ids)}}
}

func indexByID[T any](records []T, getID func(T) uuid.UUID) map[uuid.UUID]T {
	recordByID := make(map[uuid.UUID]T, len(records))
	for _, record := range records {
		recordByID[getID(record)] = record
	}
	return recordByID
}
