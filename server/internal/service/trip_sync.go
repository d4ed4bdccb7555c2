package service

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// organisationPlan is everything that decides an organisation's Scheduled trips at one instant.
type organisationPlan struct {
	orgID        uuid.UUID
	now          time.Time
	location     *time.Location
	today        domain.Date
	closureDates []domain.Date
	routes       []domain.Route
	attendance   domain.Attendance
}

// ExtendSchedules creates the missing repeating trips of every organisation. One organisation's failure does not stop the others.
func (s *Service) ExtendSchedules(ctx context.Context) error {
	var orgIDs []uuid.UUID
	if err := s.db(ctx).Model(&domain.Route{}).Where("schedule IS NOT NULL").Distinct().Pluck("org_id", &orgIDs).Error; err != nil {
		return err
	}
	var failures []error
	for _, orgID := range orgIDs {
		// Nothing is published: the new trips are two weeks ahead, where no live screen shows them.
		err := s.db(ctx).Transaction(func(tx *gorm.DB) error { return s.syncScheduledTrips(tx, orgID) })
		if err != nil {
			failures = append(failures, fmt.Errorf("extend the schedules of organisation %s: %w", orgID, err))
		}
	}
	return errors.Join(failures...)
}

// syncScheduledTrips is syncPlan for a change that cancels no trip: one that leaves schedules and closure dates alone.
func (s *Service) syncScheduledTrips(tx *gorm.DB, orgID uuid.UUID) error {
	_, err := s.syncPlan(tx, orgID)
	return err
}

// syncPlan brings the organisation's Scheduled trips, from today on, in line with
// its routes, schedules, closure dates, attendance days and planned absences. It writes only what differs.
// It returns the notices of the trips that it cancelled, for publishNotices.
func (s *Service) syncPlan(tx *gorm.DB, orgID uuid.UUID) ([]domain.Notice, error) {
	plan, err := s.loadOrganisationPlan(tx, orgID)
	if err != nil || len(plan.routes) == 0 {
		return nil, err
	}
	var stored []domain.Trip
	err = scopeToOrganisation(tx, plan.orgID).Clauses(forUpdate).
		Find(&stored, "date >= ? AND state = ? AND route_id IS NOT NULL", plan.today, domain.TripScheduled).Error
	if err != nil {
		return nil, err
	}
	created, err := buildMissingTrips(tx, plan)
	if err != nil {
		return nil, err
	}

	routeByID := indexByID(plan.routes, func(route domain.Route) uuid.UUID { return route.ID })
	var kept, changed, withdrawn []domain.Trip
	for _, trip := range stored {
		route := routeByID[*trip.RouteID]
		if trip.IsUnchangedRepeat() && !route.RunsOn(trip.Date, plan.closureDates) {
			withdrawn = append(withdrawn, trip)
			continue
		}
		planned := plan.applyToTrip(trip, route)
		kept = append(kept, planned)
		if !reflect.DeepEqual(planned, trip) {
			changed = append(changed, planned)
		}
	}
	notices, err := s.withdrawTrips(tx, plan.orgID, withdrawn, plan.today)
	if err != nil {
		return nil, err
	}
	if err := storePlannedTrips(tx, slices.Concat(changed, created)); err != nil {
		return nil, err
	}
	return notices, syncPlannedStatuses(tx, plan.orgID, slices.Concat(kept, created), plan.attendance)
}

// loadOrganisationPlan reads the time zone again, because the caller's transaction may have changed it.
func (s *Service) loadOrganisationPlan(tx *gorm.DB, orgID uuid.UUID) (organisationPlan, error) {
	organisation, err := lockOrganisation(tx, orgID)
	if err != nil {
		return organisationPlan{}, err
	}
	plan := organisationPlan{orgID: orgID, now: s.now(), closureDates: organisation.ClosureDates}
	if plan.location, err = domain.LoadLocation(organisation.Timezone); err != nil {
		return plan, err
	}
	plan.today = domain.NewDate(plan.now.In(plan.location))
	if plan.routes, err = listRoutes(tx, orgID); err != nil || len(plan.routes) == 0 {
		return plan, err
	}
	plan.attendance, err = loadAttendance(tx, orgID, plan.today, plan.routes...)
	return plan, err
}

func (plan organisationPlan) applyToTrip(trip domain.Trip, route domain.Route) domain.Trip {
	// An overdue trip keeps its driver, who may be running it offline.
	if trip.ScheduleDate != nil && route.RunsOn(*trip.ScheduleDate, plan.closureDates) && !trip.IsOverdue(plan.location, plan.now) {
		trip.FollowSchedule(*route.Schedule, plan.now)
	}
	trip.FollowRoute(route, plan.attendance, plan.now)
	return trip
}
