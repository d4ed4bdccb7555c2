package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// PassengerView is a passenger with the records that a coordinator sees beside them.
type PassengerView struct {
	domain.Passenger
	FamilyMembers []domain.User
	// PlannedAbsences holds those that end today or later.
	PlannedAbsences []domain.PlannedAbsence
	Routes          []domain.Route
}

// ListPassengers returns the active passengers by name.
func (s *Service) ListPassengers(ctx context.Context, caller domain.Principal) ([]PassengerView, error) {
	passengers, err := listActivePassengers(s.db(ctx), caller.OrgID)
	if err != nil {
		return nil, err
	}
	sortByName(caller, passengers, func(passenger domain.Passenger) string { return passenger.Name })
	return s.loadPassengerViews(s.db(ctx), caller, passengers)
}

// GetPassenger returns a passenger, who may be archived.
func (s *Service) GetPassenger(ctx context.Context, caller domain.Principal, passengerID uuid.UUID) (PassengerView, error) {
	passenger, err := findByID[domain.Passenger](s.db(ctx), caller.OrgID, passengerID)
	if err != nil {
		return PassengerView{}, err
	}
	views, err := s.loadPassengerViews(s.db(ctx), caller, []domain.Passenger{passenger})
	if err != nil {
		return PassengerView{}, err
	}
	return views[0], nil
}

func listActivePassengers(db *gorm.DB, orgID uuid.UUID) (passengers []domain.Passenger, err error) {
	err = scopeToOrganisation(db, orgID).Order("id").Find(&passengers, "active").Error
	return passengers, err
}

// loadPassengerViews runs three queries, whatever the number of passengers.
func (s *Service) loadPassengerViews(db *gorm.DB, caller domain.Principal, passengers []domain.Passenger) ([]PassengerView, error) {
	selectRelated := func() *gorm.DB {
		query := scopeToOrganisation(db, caller.OrgID)
		if len(passengers) == 1 {
			return query.Where("passenger_id = ?", passengers[0].ID)
		}
		return query
	}
	var members []struct {
		domain.User
		PassengerID uuid.UUID
	}
	err := selectRelated().Table("users").Select("users.*, passenger_id").
		Joins("JOIN family_links ON family_links.org_id = users.org_id AND user_id = users.id").
		Where("active").Order("display_name, id").Scan(&members).Error
	if err != nil {
		return nil, err
	}
	var absences []domain.PlannedAbsence
	if err := selectRelated().Order("start_date, id").Find(&absences, "end_date >= ?", s.today(caller)).Error; err != nil {
		return nil, err
	}
	var routes []domain.Route
	if err := scopeToOrganisation(db, caller.OrgID).Order("type DESC, name, id").Find(&routes).Error; err != nil {
		return nil, err
	}

	membersByPassenger := map[uuid.UUID][]domain.User{}
	for _, member := range members {
		membersByPassenger[member.PassengerID] = append(membersByPassenger[member.PassengerID], member.User)
	}
	absencesByPassenger := map[uuid.UUID][]domain.PlannedAbsence{}
	for _, absence := range absences {
		absencesByPassenger[absence.PassengerID] = append(absencesByPassenger[absence.PassengerID], absence)
	}
	routesByPassenger := groupRoutesByPassenger(routes)

	views := make([]PassengerView, len(passengers))
	for index, passenger := range passengers {
		views[index] = PassengerView{
			Passenger:       passenger,
			FamilyMembers:   membersByPassenger[passenger.ID],
			PlannedAbsences: absencesByPassenger[passenger.ID],
			Routes:          routesByPassenger[passenger.ID],
		}
	}
	return views, nil
}

func groupRoutesByPassenger(routes []domain.Route) map[uuid.UUID][]domain.Route {
	routesByPassenger := map[uuid.UUID][]domain.Route{}
	for _, route := range routes {
		for _, stop := range route.Stops {
			for _, passengerID := range stop.PassengerIDs {
				routesByPassenger[passengerID] = append(routesByPassenger[passengerID], route)
			}
		}
	}
	return routesByPassenger
}
