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
	return s.changeTripRecord(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) ([]domain.Notice, error) {
		notices, err := s.closeStatus(tx, trip, passengerID)
		if err != nil {
			return nil, err
		}
		note := domain.TripNote{ID: uuid.New(), TripID: tripID, PassengerID: &passengerID, Text: noteText}
		return notices, s.insertTripNote(tx, caller, note)
	})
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
