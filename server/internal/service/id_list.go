package service

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// idArray is one uuid[] parameter. GORM expands a slice into one parameter an element,
// which makes a new prepared statement for every length and fails past 65,535.
type idArray []uuid.UUID

// Value implements driver.Valuer. It lists each id once.
func (ids idArray) Value() (driver.Value, error) {
	isListed := make(map[uuid.UUID]bool, len(ids))
	elements := make([]string, 0, len(ids))
	for _, id := range ids {
		if !isListed[id] {
			isListed[id], elements = true, append(elements, id.String())
		}
	}
	return "{" + strings.Join(elements, ",") + "}", nil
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

func loadPassengersByID(db *gorm.DB, orgID uuid.UUID, passengerIDs []uuid.UUID) (map[uuid.UUID]domain.Passenger, error) {
	var passengers []domain.Passenger
	err := scopeToOrganisation(db, orgID).Find(&passengers, matchAnyID("id", passengerIDs)).Error
	return indexByID(passengers, func(passenger domain.Passenger) uuid.UUID { return passenger.ID }), err
}

func loadUsersByID(db *gorm.DB, orgID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]domain.User, error) {
	var users []domain.User
	err := scopeToOrganisation(db, orgID).Find(&users, matchAnyID("id", userIDs)).Error
	return indexByID(users, func(user domain.User) uuid.UUID { return user.ID }), err
}
