package service

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

type routeDate struct {
	RouteID uuid.UUID
	Date    domain.Date
}

// buildMissingTrips returns the repeating trips of the next domain.ScheduleDayCount days that do not exist yet.
// Any trip of the route on a date counts as existing: a cancelled one, one moved away, or one created by hand.
func buildMissingTrips(tx *gorm.DB, plan organisationPlan) ([]domain.Trip, error) {
	var existing []routeDate
	err := tx.Raw(`
		SELECT route_id, date FROM trips WHERE org_id = @orgID AND date >= @today AND route_id IS NOT NULL
		UNION
		SELECT route_id, schedule_date FROM trips WHERE org_id = @orgID AND schedule_date >= @today AND route_id IS NOT NULL`,
		map[string]any{"orgID": plan.orgID, "today": plan.today}).Scan(&existing).Error
	if err != nil {
		return nil, err
	}
	isExisting := make(map[routeDate]bool, len(existing))
	for _, key := range existing {
		isExisting[key] = true
	}

	var trips []domain.Trip
	for _, route := range plan.routes {
		for dayOffset := range domain.ScheduleDayCount {
			date := plan.today.AddDays(dayOffset)
			if !route.RunsOn(date, plan.closureDates) || isExisting[routeDate{route.ID, date}] {
				continue
			}
			if trip := route.BuildRepeatingTrip(date); !trip.IsOverdue(plan.location, plan.now) {
				trips = append(trips, plan.applyToTrip(trip, route))
			}
		}
	}
	return trips, nil
}

// withdrawTrips deletes or cancels Scheduled trips that the plan no longer has, and returns the notices of the cancelled ones.
func (s *Service) withdrawTrips(tx *gorm.DB, orgID uuid.UUID, trips []domain.Trip, today domain.Date) ([]domain.Notice, error) {
	var deletedTripIDs []uuid.UUID
	var notices []domain.Notice
	for _, trip := range trips {
		if trip.IsDeletable(today) {
			deletedTripIDs = append(deletedTripIDs, trip.ID)
			continue
		}
		created, err := s.cancelLockedTrip(tx, &trip, today)
		if err != nil {
			return nil, err
		}
		notices = append(notices, created...)
	}
	if len(deletedTripIDs) == 0 {
		return notices, nil
	}
	return notices, scopeToOrganisation(tx, orgID).Delete(&domain.Trip{}, matchAnyID("id", deletedTripIDs)).Error
}
