package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// TripPassengerAddition puts a passenger on a trip for one day.
type TripPassengerAddition struct {
	PassengerID uuid.UUID
	// StopID is nil for the passenger's stop on the route or on the trip that they leave, or else a new stop at their home.
	StopID *uuid.UUID
	// FromTripID is the trip that the passenger leaves, if any.
	FromTripID *uuid.UUID
}

// AddTripPassenger adds or moves a passenger to a Scheduled trip. Repeating it changes nothing.
func (s *Service) AddTripPassenger(ctx context.Context, caller domain.Principal, tripID uuid.UUID, addition TripPassengerAddition) (domain.TripDetail, error) {
	return s.changeTripPlan(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) error {
		passenger, err := lockActivePassenger(tx, caller.OrgID, addition.PassengerID)
		if err != nil {
			return err
		}
		if err := checkTripIsScheduled(*trip); err != nil {
			return err
		}
		var formerStop *domain.Stop
		if addition.FromTripID != nil {
			if formerStop, err = s.leaveTrip(tx, *addition.FromTripID, *trip, passenger.ID); err != nil {
				return err
			}
		} else if _, isChanged := trip.FindPassengerChange(passenger.ID); trip.HasPassenger(passenger.ID) && !isChanged {
			return domain.Errorf(domain.CodePassengerAlreadyOnTrip, "passenger %s is on trip %s", passenger.ID, tripID).WithNames([]string{passenger.Name})
		}
		route, attendance, err := loadTripPlan(tx, *trip)
		if err != nil {
			return err
		}
		if err := trip.AddPassenger(passenger, addition.StopID, route, formerStop); err != nil {
			return err
		}
		return s.applyTripPlan(tx, trip, route, attendance)
	})
}

// RemoveTripPassenger takes a passenger off a Scheduled trip. Repeating it changes nothing.
func (s *Service) RemoveTripPassenger(ctx context.Context, caller domain.Principal, tripID, passengerID uuid.UUID) (domain.TripDetail, error) {
	return s.changeTripPlan(ctx, caller, tripID, func(tx *gorm.DB, trip *domain.Trip) error {
		if _, err := findByID[domain.Passenger](tx, caller.OrgID, passengerID); err != nil {
			return err
		}
		return s.removePassengerFromTrip(tx, trip, passengerID)
	})
}

// leaveTrip takes the passenger off the trip sourceTripID, which target replaces, and returns the stop that they had.
func (s *Service) leaveTrip(tx *gorm.DB, sourceTripID uuid.UUID, target domain.Trip, passengerID uuid.UUID) (*domain.Stop, error) {
	source, err := findByID[domain.Trip](tx.Clauses(forUpdate), target.OrgID, sourceTripID)
	if err != nil {
		return nil, err
	}
	if source.ID == target.ID || source.Date != target.Date || source.Type != target.Type {
		return nil, domain.Errorf(domain.CodeInvalidRequest, "fromTripId must be another %s trip on %s", target.Type, target.Date).WithField("fromTripId")
	}
	formerStop := source.FindHomeStop(passengerID)
	return formerStop, s.removePassengerFromTrip(tx, &source, passengerID)
}

func (s *Service) removePassengerFromTrip(tx *gorm.DB, trip *domain.Trip, passengerID uuid.UUID) error {
	if err := checkTripIsScheduled(*trip); err != nil {
		return err
	}
	if err := trip.RemovePassenger(passengerID); err != nil {
		return err
	}
	return s.replanTrip(tx, trip)
}
