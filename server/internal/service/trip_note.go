package service

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// TripNoteView is a note with the names that it refers to.
type TripNoteView struct {
	domain.TripNote
	AuthorName    string
	PassengerName *string
}

// ListTripNotes returns the trip's notes, oldest first.
func (s *Service) ListTripNotes(ctx context.Context, caller domain.Principal, tripID uuid.UUID) ([]TripNoteView, error) {
	if _, err := findByID[domain.Trip](s.db(ctx), caller.OrgID, tripID); err != nil {
		return nil, err
	}
	var notes []TripNoteView
	err := selectTripNotes(s.db(ctx), caller.OrgID, tripID).Order("created_at, trip_notes.id").Scan(&notes).Error
	return notes, err
}

// CreateTripNote stores note, or returns the stored note with the same ID.
func (s *Service) CreateTripNote(ctx context.Context, caller domain.Principal, note domain.TripNote) (TripNoteView, error) {
	var view TripNoteView
	db := s.db(ctx)
	if err := requireNoteText(note.Text, "text"); err != nil {
		return view, err
	}
	if _, err := findByID[domain.Trip](db, caller.OrgID, note.TripID); err != nil {
		return view, err
	}
	if note.PassengerID != nil {
		if _, err := findByID[domain.Passenger](db, caller.OrgID, *note.PassengerID); err != nil {
			return view, err
		}
	}
	if err := s.insertTripNote(db, caller, note); err != nil {
		return view, err
	}
	result := selectTripNotes(db, caller.OrgID, note.TripID).Where("trip_notes.id = ?", note.ID).Scan(&view)
	if result.Error == nil && result.RowsAffected == 0 {
		return view, domain.Errorf(domain.CodeClientIDInUse, "id %s belongs to a note of another trip", note.ID).WithField("id")
	}
	return view, result.Error
}

func (s *Service) insertTripNote(db *gorm.DB, caller domain.Principal, note domain.TripNote) error {
	note.OrgID, note.AuthorID, note.CreatedAt, note.Text = caller.OrgID, caller.UserID, s.now(), strings.TrimSpace(note.Text)
	return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&note).Error
}

func requireNoteText(text, field string) error {
	if strings.TrimSpace(text) == "" {
		return domain.Errorf(domain.CodeInvalidRequest, "%s must not be blank", field).WithField(field)
	}
	return nil
}

func selectTripNotes(db *gorm.DB, orgID, tripID uuid.UUID) *gorm.DB {
	return scopeToOrganisation(db, orgID).Model(&domain.TripNote{}).
		Select("trip_notes.*, users.display_name AS author_name, passengers.name AS passenger_name").
		Joins("JOIN users ON users.org_id = trip_notes.org_id AND users.id = author_id").
		Joins("LEFT JOIN passengers ON passengers.org_id = trip_notes.org_id AND passengers.id = passenger_id").
		Where("trip_id = ?", tripID)
}
