package service

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// DeleteRoute deletes a route and withdraws its Scheduled trips from today on. Its other trips stay, without a route.
func (s *Service) DeleteRoute(ctx context.Context, caller domain.Principal, routeID uuid.UUID) error {
	return s.changeSchedules(ctx, caller.OrgID, func(tx *gorm.DB) ([]domain.Notice, error) {
		route, err := findByID[domain.Route](tx, caller.OrgID, routeID)
		if err != nil {
			return nil, err
		}
		var trips []domain.Trip
		today := s.today(caller)
		err = scopeToOrganisation(tx, caller.OrgID).Clauses(forUpdate).
			Find(&trips, "route_id = ? AND (is_open OR (state = ? AND date >= ?))", routeID, domain.TripScheduled, today).Error
		if err != nil {
			return nil, err
		}
		if slices.ContainsFunc(trips, func(trip domain.Trip) bool { return trip.IsOpen }) {
			return nil, domain.Errorf(domain.CodeRouteInUse, "route %s has an open trip", routeID).WithNames([]string{route.Name})
		}
		notices, err := s.withdrawTrips(tx, caller.OrgID, trips, today)
		if err != nil {
			return nil, err
		}
		err = scopeToOrganisation(tx, caller.OrgID).Model(&domain.Trip{}).Where("route_id = ?", routeID).Update("route_id", nil).Error
		if err != nil {
			return nil, err
		}
		return notices, tx.Delete(&route).Error
	})
}

// removePassengerFromRoutes takes a passenger off every route, and off every Scheduled trip from today on.
func (s *Service) removePassengerFromRoutes(tx *gorm.DB, caller domain.Principal, passengerID uuid.UUID) error {
	if _, err := lockOrganisation(tx, caller.OrgID); err != nil {
		return err
	}
	var trips []domain.Trip
	err := scopeToOrganisation(tx, caller.OrgID).Clauses(forUpdate).
		Find(&trips, "date >= ? AND state = ? AND passenger_changes <> '[]'", s.today(caller), domain.TripScheduled).Error
	if err != nil {
		return err
	}
	for index := range trips {
		trips[index].ClearPassengerChange(passengerID)
	}
	if err := storePlannedTrips(tx, trips); err != nil {
		return err
	}
	return s.editRoutes(tx, caller, func(route *domain.Route) bool {
		isOnRoute := slices.Contains(domain.ListPassengerIDs(route.Stops), passengerID)
		route.Stops = domain.FilterStopPassengers(route.Stops, func(id uuid.UUID) bool { return id != passengerID })
		return isOnRoute
	})
}

// moveCentreStops sets the centre stop of every route to centre.
func (s *Service) moveCentreStops(tx *gorm.DB, caller domain.Principal, centre domain.Place) error {
	return s.editRoutes(tx, caller, func(route *domain.Route) bool {
		stop := &route.Stops[route.Type.GetCentreIndex(len(route.Stops))]
		isMoved := stop.Place != centre
		if stop.Label == stop.Address {
			stop.Label = centre.Address
		}
		stop.Place = centre
		return isMoved
	})
}

// editRoutes stores each route for which edit reports a change, and then syncs the trips.
func (s *Service) editRoutes(tx *gorm.DB, caller domain.Principal, edit func(route *domain.Route) (isChanged bool)) error {
	if _, err := lockOrganisation(tx, caller.OrgID); err != nil {
		return err
	}
	routes, err := listRoutes(tx, caller.OrgID)
	if err != nil {
		return err
	}
	for _, route := range routes {
		if !edit(&route) {
			continue
		}
		if err := s.storeRoute(tx, &route); err != nil {
			return err
		}
	}
	return s.syncScheduledTrips(tx, caller.OrgID)
}
