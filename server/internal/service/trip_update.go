package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// TripUpdate holds the one-day changes to a trip. A nil field changes nothing.
type TripUpdate struct {
	DriverID     *uuid.UUID
	Date         *domain.Date
	PlannedStart *domain.TimeOfDay
}

// UpdateTrip changes the driver of a Scheduled or open trip, or the date or time of a Scheduled one.
func (s *Service) UpdateTrip(ctx context.Context, caller domain.Principal, tripID uuid.UUID, update TripUpdate) (domain.TripDetail, error) {
	return s.changeTripPlan(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) error {
		if update.DriverID != nil && *update.DriverID != trip.DriverID {
			if err := s.reassignTrip(tx, trip, *update.DriverID); err != nil {
				return err
			}
		}
		isDateChanged := update.Date != nil && *update.Date != trip.Date
		isStartChanged := update.PlannedStart != nil && *update.PlannedStart != trip.PlannedStart
		if !isDateChanged && !isStartChanged {
			return nil
		}
		if err := checkTripIsScheduled(*trip); err != nil {
			return err
		}
		if isDateChanged {
			trip.Date = *update.Date
		}
		if isStartChanged {
			trip.PlannedStart, trip.IsStartChanged = *update.PlannedStart, true
		}
		return s.replanTrip(tx, trip)
	})
}

func (s *Service) reassignTrip(tx *gorm.DB, trip *domain.Trip, driverID uuid.UUID) error {
	if err := checkDriver(tx, trip.OrgID, driverID, "driverId"); err != nil {
		return err
	}
	if !trip.IsScheduledOrOpen() {
		return domain.Errorf(domain.CodeInvalidTripState, "trip %s is %s, expected Scheduled or open", trip.ID, trip.State)
	}
	trip.ReplaceDriver(driverID, s.now())
	trip.IsDriverChanged = true
	err := tx.Select("driver_id", "former_drivers", "is_driver_changed").Updates(trip).Error
	if violatesConstraint(err, "trips_one_in_progress") {
		return domain.Errorf(domain.CodeTripAlreadyInProgress, "driverId %s has another InProgress trip", driverID).WithField("driverId")
	}
	if err != nil {
		return err
	}
	// The stored position is that of the former driver's phone.
	return deleteTripPosition(tx, *trip)
}

func checkTripIsScheduled(trip domain.Trip) error {
	if trip.State != domain.TripScheduled {
		return domain.Errorf(domain.CodeInvalidTripState, "trip %s is %s, expected Scheduled", trip.ID, trip.State)
	}
	return nil
}
