package service

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

// GetCardPrintout returns the active passengers passengerIDs by name, with what their cards show.
func (s *Service) GetCardPrintout(ctx context.Context, caller domain.Principal, passengerIDs []uuid.UUID) (domain.Printout, []domain.Passenger, error) {
	if len(passengerIDs) == 0 {
		return domain.Printout{}, nil, domain.Errorf(domain.CodeInvalidRequest, "passengerIds is empty").WithField("passengerIds")
	}
	passengerByID, err := loadPassengersByID(s.db(ctx), caller.OrgID, passengerIDs)
	if err != nil {
		return domain.Printout{}, nil, err
	}
	for _, passengerID := range passengerIDs {
		if !passengerByID[passengerID].Active {
			return domain.Printout{}, nil, domain.Errorf(domain.CodeNotFound, "no active passenger has id %s", passengerID).WithField("passengerIds")
		}
	}
	passengers := slices.Collect(maps.Values(passengerByID))
	sortByName(caller, passengers, func(passenger domain.Passenger) string { return passenger.Name })
	printout, err := s.loadPrintout(ctx, caller, passengers)
	return printout, passengers, err
}

// GetManifestPrintout returns a trip with what its manifest shows.
func (s *Service) GetManifestPrintout(ctx context.Context, caller domain.Principal, tripID uuid.UUID) (domain.Printout, domain.TripDetail, error) {
	trip, err := s.GetTrip(ctx, caller, tripID)
	if err != nil {
		return domain.Printout{}, trip, err
	}
	passengers := make([]domain.Passenger, len(trip.Passengers))
	for index, passenger := range trip.Passengers {
		passengers[index] = passenger.Passenger
	}
	printout, err := s.loadPrintout(ctx, caller, passengers)
	return printout, trip, err
}

func (s *Service) loadPrintout(ctx context.Context, caller domain.Principal, passengers []domain.Passenger) (domain.Printout, error) {
	organisation, err := findOrganisation(s.db(ctx), caller.OrgID)
	if err != nil {
		return domain.Printout{}, err
	}
	printout := domain.Printout{Organisation: organisation, PhotoByPassengerID: map[uuid.UUID][]byte{}}
	for _, passenger := range passengers {
		if passenger.PhotoVersion == nil {
			continue
		}
		if printout.PhotoByPassengerID[passenger.ID], err = s.deps.Photos.ReadPhoto(passenger, domain.PhotoThumbnail); err != nil {
			return domain.Printout{}, err
		}
	}
	return printout, nil
}
