package service

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// summaryTripColumns is what a list or the board shows of a trip, or derives an alert from.
const summaryTripColumns = "org_id, id, route_id, name, type, driver_id, date, planned_start, state, is_open, stop_snapshot, started_at, ended_at, cancelled_at"

// The columns of passenger_trip_statuses that each view needs. A list reads hundreds of rows, and pays for each column.
const (
	countedStatusColumns = "trip_id, passenger_id, status, handover_failed_at"
	boardStatusColumns   = countedStatusColumns + ", pickup_at, dropoff_place, absent_at, absent_reason"
	allStatusColumns     = "*"
)

// ListTrips returns one page of trips, latest date first and then by planned start. A driver gets only their own.
func (s *Service) ListTrips(ctx context.Context, caller domain.Principal, filter domain.TripFilter, request domain.PageRequest) (domain.Page[domain.TripSummary], error) {
	query := filterTrips(s.db(ctx), caller, filter).Select(summaryTripColumns).Order("date DESC, planned_start, id")
	page, err := findPage(query, request, getTripPageKey, filterTripsAfterKey)
	if err != nil {
		return domain.Page[domain.TripSummary]{}, err
	}
	summaries, err := s.loadTripSummaries(s.db(ctx), caller, page.Items, countedStatusColumns)
	return domain.Page[domain.TripSummary]{Items: summaries, NextCursor: page.NextCursor}, err
}

func filterTrips(db *gorm.DB, caller domain.Principal, filter domain.TripFilter) *gorm.DB {
	query := filterTripsByPerson(db, caller, filter)
	if filter.Date != nil {
		query = query.Where("date = ?", *filter.Date)
	}
	if filter.StartDate != nil {
		query = query.Where("date >= ?", *filter.StartDate)
	}
	if filter.EndDate != nil {
		query = query.Where("date <= ?", *filter.EndDate)
	}
	if filter.State != nil {
		query = query.Where("state = ?", *filter.State)
	}
	if !filter.IncludeOpen {
		return query
	}
	// With UNION each part uses its index. With OR, PostgreSQL reads the driver's whole history.
	openTrips := filterTripsByPerson(db, caller, filter).Where("is_open")
	return scopeToOrganisation(db, caller.OrgID).Where("id = ANY(ARRAY(? UNION ?))", query.Select("id"), openTrips.Select("id"))
}

func filterTripsByPerson(db *gorm.DB, caller domain.Principal, filter domain.TripFilter) *gorm.DB {
	query := scopeToOrganisation(db, caller.OrgID).Model(&domain.Trip{})
	if caller.Role == domain.RoleDriver {
		query = query.Where("driver_id = ?", caller.UserID)
	}
	if filter.DriverID != nil {
		query = query.Where("driver_id = ?", *filter.DriverID)
	}
	if filter.PassengerID != nil {
		query = query.Where("id IN (SELECT trip_id FROM passenger_trip_statuses WHERE org_id = ? AND passenger_id = ?)", caller.OrgID, *filter.PassengerID)
	}
	return query
}

// getTripPageKey holds the wall-clock date and time as if they were UTC, which has no gaps.
func getTripPageKey(trip domain.Trip) pageKey {
	return pageKey{At: trip.Date.At(trip.PlannedStart, time.UTC), ID: trip.ID}
}

func filterTripsAfterKey(query *gorm.DB, key pageKey) *gorm.DB {
	date := domain.NewDate(key.At)
	return query.Where("date <= ? AND (date < ? OR (planned_start, id) > (?, ?))", date, date, key.At.Format("15:04"), key.ID)
}

// loadTripSummaries returns the summaries of trips, in their order, with at most four queries.
// Their statuses hold only statusColumns, and their drivers only what a trip shows of them.
func (s *Service) loadTripSummaries(db *gorm.DB, caller domain.Principal, trips []domain.Trip, statusColumns string) ([]domain.TripSummary, error) {
	summaries := make([]domain.TripSummary, len(trips))
	if len(trips) == 0 {
		return summaries, nil
	}
	summaryByTripID := make(map[uuid.UUID]*domain.TripSummary, len(trips))
	var tripIDs, driverIDs, openTripIDs []uuid.UUID
	for index, trip := range trips {
		summaries[index].Trip = trip
		summaryByTripID[trip.ID] = &summaries[index]
		tripIDs, driverIDs = append(tripIDs, trip.ID), append(driverIDs, trip.DriverID)
		if trip.IsOpen {
			openTripIDs = append(openTripIDs, trip.ID)
		}
	}

	driverByID, err := loadUsersByID(db.Select("id, display_name, phone, role, active"), caller.OrgID, driverIDs)
	if err != nil {
		return nil, err
	}
	for index := range summaries {
		summaries[index].Driver = driverByID[summaries[index].DriverID]
	}

	var statuses []domain.PassengerTripStatus
	err = scopeToOrganisation(db, caller.OrgID).Select(statusColumns).Order("trip_id, passenger_id").
		Find(&statuses, matchAnyID("trip_id", tripIDs)).Error
	if err != nil {
		return nil, err
	}
	for _, status := range statuses {
		summary := summaryByTripID[status.TripID]
		summary.Statuses = append(summary.Statuses, status)
	}

	var flaggedTripIDs []uuid.UUID
	err = scopeToOrganisation(db, caller.OrgID).Model(&domain.VerificationEvent{}).Where(matchAnyID("trip_id", tripIDs)).
		Where("flags <> '[]' OR refusal_code IS NOT NULL").Pluck("trip_id", &flaggedTripIDs).Error
	if err != nil {
		return nil, err
	}
	for _, tripID := range flaggedTripIDs {
		summaryByTripID[tripID].FlaggedEventCount++
	}

	if len(openTripIDs) == 0 {
		return summaries, nil
	}
	var positions []domain.DriverPosition
	if err := scopeToOrganisation(db, caller.OrgID).Find(&positions, matchAnyID("trip_id", openTripIDs)).Error; err != nil {
		return nil, err
	}
	for _, position := range positions {
		summary := summaryByTripID[position.TripID]
		summary.Position = &position
		summary.DelayMinutes = position.DelayMinutes(summary.Trip, caller.Location, s.now())
	}
	return summaries, nil
}
