package service

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// ListRoutes returns the organisation's routes by name.
func (s *Service) ListRoutes(ctx context.Context, caller domain.Principal) ([]domain.Route, error) {
	return listRoutes(s.db(ctx), caller.OrgID)
}

// GetRoute returns one route.
func (s *Service) GetRoute(ctx context.Context, caller domain.Principal, routeID uuid.UUID) (domain.Route, error) {
	return findByID[domain.Route](s.db(ctx), caller.OrgID, routeID)
}

// CreateRoute stores route and creates the trips of its schedule. A repeated ID returns the stored route.
func (s *Service) CreateRoute(ctx context.Context, caller domain.Principal, route domain.Route) (domain.Route, error) {
	route.OrgID = caller.OrgID
	err := s.changeSchedules(ctx, caller.OrgID, func(tx *gorm.DB) ([]domain.Notice, error) {
		var stored domain.Route
		if lookup := scopeToOrganisation(tx, caller.OrgID).Find(&stored, "id = ?", route.ID); lookup.Error != nil || lookup.RowsAffected > 0 {
			route = stored
			return nil, lookup.Error
		}
		return s.saveRoute(tx, caller, &route)
	})
	return route, err
}

// ReplaceRoute stores route, unless its UpdatedAt is not that of the stored route.
func (s *Service) ReplaceRoute(ctx context.Context, caller domain.Principal, route domain.Route) (domain.Route, error) {
	route.OrgID = caller.OrgID
	err := s.changeSchedules(ctx, caller.OrgID, func(tx *gorm.DB) ([]domain.Notice, error) {
		stored, err := findByID[domain.Route](tx, caller.OrgID, route.ID)
		if err != nil {
			return nil, err
		}
		if !stored.UpdatedAt.Equal(route.UpdatedAt) {
			return nil, domain.Errorf(domain.CodeStaleRoute, "updatedAt is not that of the stored route %s", route.ID).WithField("updatedAt")
		}
		return s.saveRoute(tx, caller, &route)
	})
	return route, err
}

// saveRoute validates and stores a coordinator's route, and applies it to its trips.
func (s *Service) saveRoute(tx *gorm.DB, caller domain.Principal, route *domain.Route) ([]domain.Notice, error) {
	route.Name = strings.TrimSpace(route.Name)
	places := make([]domain.Place, len(route.Stops))
	for index, stop := range route.Stops {
		places[index] = stop.Place
		if stop.Kind == domain.StopCentre {
			route.Stops[index].PassengerIDs = []uuid.UUID{}
		}
	}
	if err := route.Validate(); err != nil {
		return nil, err
	}
	if err := checkRoutePassengers(tx, *route); err != nil {
		return nil, err
	}
	if route.Schedule != nil {
		if err := checkDriver(tx, caller.OrgID, route.Schedule.DriverID, "schedule.driverId"); err != nil {
			return nil, err
		}
	}
	if err := s.storeRoute(tx, route); err != nil {
		return nil, err
	}
	if err := saveAddresses(tx, caller.OrgID, places); err != nil {
		return nil, err
	}
	return s.syncPlan(tx, caller.OrgID)
}

// storeRoute inserts or replaces route. UpdatedAt always advances, even if the clock has not, and
// holds whole milliseconds, so that it survives a JavaScript Date.
func (s *Service) storeRoute(tx *gorm.DB, route *domain.Route) error {
	now := s.now().Truncate(time.Millisecond)
	if now.After(route.UpdatedAt) {
		route.UpdatedAt = now
	} else {
		route.UpdatedAt = route.UpdatedAt.UTC().Add(time.Millisecond)
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "org_id"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "type", "stops", "schedule", "updated_at"}),
	}).Create(route).Error
}

func checkRoutePassengers(tx *gorm.DB, route domain.Route) error {
	passengerIDs := domain.ListPassengerIDs(route.Stops)
	passengerByID, err := loadPassengersByID(tx, route.OrgID, passengerIDs)
	if err != nil {
		return err
	}
	for _, passengerID := range passengerIDs {
		passenger, isFound := passengerByID[passengerID]
		if !isFound {
			return domain.Errorf(domain.CodeNotFound, "no passenger has id %s", passengerID).WithField("stops")
		}
		if !passenger.Active {
			return domain.Errorf(domain.CodeInvalidRoute, "passenger %s is archived", passengerID).WithField("stops").WithNames([]string{passenger.Name})
		}
	}
	return nil
}

func listRoutes(db *gorm.DB, orgID uuid.UUID) ([]domain.Route, error) {
	var routes []domain.Route
	err := scopeToOrganisation(db, orgID).Order("lower(name), type DESC, id").Find(&routes).Error
	return routes, err
}
