package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// ClosePassengerRecord records that a passenger has left the vehicle of a cancelled trip, with noteText as the explanation.
func (s *Service) ClosePassengerRecord(ctx context.Context, caller domain.Principal, tripID, passengerID uuid.UUID, noteText string) (domain.TripDetail, error) {
	if err := requireNoteText(noteText, "note"); err != nil {
		return domain.TripDetail{}, err
	}
	var detail domain.TripDetail
	var notices []domain.Notice
	err := s.db(ctx).Transaction(func(tx *gorm.DB) error {
		trip, err := findByID[domain.Trip](tx.Clauses(forUpdate), caller.OrgID, tripID)
		if err != nil {
			return err
		}
		if notices, err = s.closeStatus(tx, &trip, passengerID); err != nil {
			return err
		}
		note := domain.TripNote{ID: uuid.New(), TripID: tripID, PassengerID: &passengerID, Text: noteText}
		if err := s.insertTripNote(tx, caller, note); err != nil {
			return err
		}
		detail, err = s.loadTripDetail(tx, caller, trip)
		return err
	})
	if err == nil {
		s.publishTripChange(detail.Trip, notices)
	}
	return detail, err
}

func (s *Service) closeStatus(tx *gorm.DB, trip *domain.Trip, passengerID uuid.UUID) ([]domain.Notice, error) {
	passengerContext, err := loadPassengerContext(tx, *trip, passengerID)
	if err != nil {
		return nil, err
	}
	status, err := trip.CloseRecord(passengerContext.Status, s.now())
	if err != nil {
		return nil, err
	}
	if err := updateStatus(tx, status); err != nil {
		return nil, err
	}
	if err := refreshCancelledTrip(tx, trip); err != nil {
		return nil, err
	}
	return s.createNotices(tx, *trip, domain.NoticeContent{
		PassengerID: passengerID, Kind: domain.NoticeDroppedOff, At: *status.DropoffAt, DropoffPlace: status.DropoffPlace,
	})
}
