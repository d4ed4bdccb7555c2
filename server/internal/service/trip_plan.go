package service

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// planBatchSize keeps one INSERT under PostgreSQL's limit of 65,535 parameters.
const planBatchSize = 1000

// loadAttendance returns the attendance of the passengers on routes, with the absences that end on or after startDate.
func loadAttendance(tx *gorm.DB, orgID uuid.UUID, startDate domain.Date, routes ...domain.Route) (domain.Attendance, error) {
	attendance := domain.Attendance{
		WeekdaysByPassengerID: map[uuid.UUID][]domain.Weekday{},
		AbsencesByPassengerID: map[uuid.UUID][]domain.PlannedAbsence{},
	}
	var passengerIDs []uuid.UUID
	for _, route := range routes {
		passengerIDs = append(passengerIDs, domain.ListPassengerIDs(route.Stops)...)
	}
	var passengers []domain.Passenger
	if err := scopeToOrganisation(tx, orgID).Select("id", "attendance_days").Find(&passengers, matchAnyID("id", passengerIDs)).Error; err != nil {
		return attendance, err
	}
	for _, passenger := range passengers {
		attendance.WeekdaysByPassengerID[passenger.ID] = passenger.AttendanceDays
	}

	var absences []domain.PlannedAbsence
	err := scopeToOrganisation(tx, orgID).Find(&absences, "end_date >= ?", startDate).Error
	for _, absence := range absences {
		attendance.AbsencesByPassengerID[absence.PassengerID] = append(attendance.AbsencesByPassengerID[absence.PassengerID], absence)
	}
	return attendance, err
}

// loadTripPlan returns what decides the stops and statuses of one Scheduled trip.
func loadTripPlan(db *gorm.DB, trip domain.Trip) (domain.Route, domain.Attendance, error) {
	if trip.RouteID == nil {
		return domain.Route{}, domain.Attendance{}, domain.Errorf(domain.CodeInvalidTripState, "the route of trip %s is deleted", trip.ID)
	}
	route, err := findByID[domain.Route](db, trip.OrgID, *trip.RouteID)
	if err != nil {
		return route, domain.Attendance{}, err
	}
	attendance, err := loadAttendance(db, trip.OrgID, trip.Date, route)
	return route, attendance, err
}

// replanTrip rebuilds one Scheduled trip from its route, and stores it with its statuses.
func (s *Service) replanTrip(tx *gorm.DB, trip *domain.Trip) error {
	route, attendance, err := loadTripPlan(tx, *trip)
	if err != nil {
		return err
	}
	return s.applyTripPlan(tx, trip, route, attendance)
}

func (s *Service) applyTripPlan(tx *gorm.DB, trip *domain.Trip, route domain.Route, attendance domain.Attendance) error {
	trip.FollowRoute(route, attendance, s.now())
	if err := storePlannedTrips(tx, []domain.Trip{*trip}); err != nil {
		return err
	}
	return syncPlannedStatuses(tx, trip.OrgID, []domain.Trip{*trip}, attendance)
}

// storePlannedTrips inserts Scheduled trips, or updates the planning columns of those that exist.
func storePlannedTrips(tx *gorm.DB, trips []domain.Trip) error {
	if len(trips) == 0 {
		return nil
	}
	return tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "org_id"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"name", "type", "driver_id", "former_drivers", "date", "planned_start",
			"stop_snapshot", "is_driver_changed", "is_start_changed", "passenger_changes", "passenger_removals",
		}),
	}).CreateInBatches(trips, planBatchSize).Error
}

// syncPlannedStatuses rewrites the statuses of those Scheduled trips whose stored statuses differ from the plan.
func syncPlannedStatuses(tx *gorm.DB, orgID uuid.UUID, trips []domain.Trip, attendance domain.Attendance) error {
	var stored []struct {
		TripID, PassengerID uuid.UUID
		Status              domain.Status
	}
	err := scopeToOrganisation(tx, orgID).Model(&domain.PassengerTripStatus{}).Find(&stored, matchAnyID("trip_id", listTripIDs(trips))).Error
	if err != nil {
		return err
	}
	storedByTripID := map[uuid.UUID]map[uuid.UUID]domain.Status{}
	for _, row := range stored {
		if storedByTripID[row.TripID] == nil {
			storedByTripID[row.TripID] = map[uuid.UUID]domain.Status{}
		}
		storedByTripID[row.TripID][row.PassengerID] = row.Status
	}

	var staleTripIDs []uuid.UUID
	var replacements []domain.PassengerTripStatus
	for _, trip := range trips {
		planned, statusByPassengerID := domain.BuildPlannedStatuses(trip, attendance), storedByTripID[trip.ID]
		isStale := len(planned) != len(statusByPassengerID)
		for _, status := range planned {
			isStale = isStale || statusByPassengerID[status.PassengerID] != status.Status
		}
		if isStale {
			staleTripIDs, replacements = append(staleTripIDs, trip.ID), append(replacements, planned...)
		}
	}
	if len(staleTripIDs) == 0 {
		return nil
	}
	if err := scopeToOrganisation(tx, orgID).Delete(&domain.PassengerTripStatus{}, matchAnyID("trip_id", staleTripIDs)).Error; err != nil {
		return err
	}
	return tx.CreateInBatches(replacements, planBatchSize).Error
}

func listTripIDs(trips []domain.Trip) []uuid.UUID {
	tripIDs := make([]uuid.UUID, len(trips))
	for index, trip := range trips {
		tripIDs[index] = trip.ID
	}
	return tripIDs
}
