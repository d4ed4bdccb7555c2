package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// CancelTrip cancels a Scheduled or InProgress trip. Cancelling it again changes nothing.
func (s *Service) CancelTrip(ctx context.Context, caller domain.Principal, tripID uuid.UUID) (domain.TripDetail, error) {
	return s.changeTripRecord(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) ([]domain.Notice, error) {
		switch trip.State {
		case domain.TripCompleted:
			return nil, domain.Errorf(domain.CodeInvalidTripState, "trip %s is Completed and cannot be cancelled", tripID)
		case domain.TripCancelled:
			return nil, nil
		default:
			return s.cancelLockedTrip(tx, trip, s.today(caller))
		}
	})
}

// cancelLockedTrip leaves the trip open while a passenger is on board, and tells the families of those who still had a ride.
func (s *Service) cancelLockedTrip(tx *gorm.DB, trip *domain.Trip, today domain.Date) ([]domain.Notice, error) {
	var unfinished []domain.PassengerTripStatus
	err := scopeToOrganisation(tx, trip.OrgID).
		Find(&unfinished, "trip_id = ? AND status IN (?, ?)", trip.ID, domain.StatusPending, domain.StatusPickedUp).Error
	if err != nil {
		return nil, err
	}
	isPastAndUnstarted := trip.State == domain.TripScheduled && trip.Date < today

	trip.State, trip.CancelledAt, trip.IsOpen = domain.TripCancelled, new(s.now()), false
	for _, status := range unfinished {
		trip.IsOpen = trip.IsOpen || status.Status == domain.StatusPickedUp
	}
	if err := tx.Select("state", "cancelled_at", "is_open").Updates(trip).Error; err != nil {
		return nil, err
	}
	if !trip.IsOpen {
		if err := deleteTripPosition(tx, *trip); err != nil {
			return nil, err
		}
	}
	if isPastAndUnstarted {
		return nil, nil
	}

	var notices []domain.Notice
	for _, status := range unfinished {
		content := domain.NoticeContent{PassengerID: status.PassengerID, Kind: domain.NoticeTripCancelled, At: *trip.CancelledAt}
		created, err := s.createNotices(tx, *trip, content)
		if err != nil {
			return nil, err
		}
		notices = append(notices, created...)
	}
	return notices, nil
}

func deleteTripPosition(tx *gorm.DB, trip domain.Trip) error {
	return scopeToOrganisation(tx, trip.OrgID).Delete(&domain.DriverPosition{}, "trip_id = ?", trip.ID).Error
}
