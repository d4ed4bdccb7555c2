package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// StartTrip starts the caller's trip. A repeated ClientID changes nothing.
func (s *Service) StartTrip(ctx context.Context, caller domain.Principal, tripID uuid.UUID, action domain.TripAction) (domain.TripDetail, error) {
	action.DriverID, action.At = caller.UserID, domain.CorrectFutureTime(action.At, s.now())
	return s.changeDriverTrip(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) error {
		if err := trip.Start(action); err != nil {
			return err
		}
		err := tx.Select("state", "is_open", "start_client_id", "started_at").Updates(trip).Error
		if violatesConstraint(err, "trips_one_in_progress") {
			return domain.Errorf(domain.CodeTripAlreadyInProgress, "the driver of trip %s has another trip InProgress", tripID)
		}
		return err
	})
}

// EndTrip ends the caller's trip, unless someone is on board. A repeated ClientID changes nothing.
func (s *Service) EndTrip(ctx context.Context, caller domain.Principal, tripID uuid.UUID, action domain.TripAction, isVehicleEmptyConfirmed bool) (domain.TripDetail, error) {
	action.DriverID, action.At = caller.UserID, domain.CorrectFutureTime(action.At, s.now())
	return s.changeDriverTrip(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) error {
		onBoardNames, err := listOnBoardNames(tx, *trip)
		if err != nil {
			return err
		}
		if err := trip.End(action, isVehicleEmptyConfirmed, onBoardNames); err != nil {
			return err
		}
		err = tx.Select("state", "is_open", "end_client_id", "ended_at", "vehicle_checked_at").Updates(trip).Error
		if err != nil || trip.IsOpen {
			return err
		}
		return deleteTripPosition(tx, *trip)
	})
}

// changeDriverTrip runs change for the trip's present or a former driver, and returns the trip as the caller may see it.
func (s *Service) changeDriverTrip(ctx context.Context, caller domain.Principal, tripID uuid.UUID, change tripChange) (domain.TripDetail, error) {
	detail, err := s.changeTripRecord(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) ([]domain.Notice, error) {
		if !trip.HasDriver(caller.UserID) {
			return nil, newUnassignedDriverError(tripID)
		}
		return nil, change(tx, trip)
	})
	if err != nil {
		return domain.TripDetail{}, err
	}
	if detail.DriverID != caller.UserID {
		return redactForFormerDriver(detail), nil
	}
	return detail, nil
}

// redactForFormerDriver removes what only the present driver may read: the position, credentials and care details.
func redactForFormerDriver(detail domain.TripDetail) domain.TripDetail {
	detail.Position = nil
	for index, passenger := range detail.Passengers {
		detail.Passengers[index] = domain.TripPassenger{Passenger: domain.Passenger{ID: passenger.ID, Name: passenger.Name}}
	}
	return detail
}
