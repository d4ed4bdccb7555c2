package service

import (
	"context"

	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// CreateTrip creates a Scheduled trip from the ID, RouteID, DriverID, Date and PlannedStart of trip.
// A repeated ID returns the stored trip.
func (s *Service) CreateTrip(ctx context.Context, caller domain.Principal, trip domain.Trip) (domain.TripDetail, error) {
	trip.OrgID, trip.State = caller.OrgID, domain.TripScheduled
	var detail domain.TripDetail
	err := s.changePlan(ctx, caller.OrgID, func(tx *gorm.DB) error {
		lookup := scopeToOrganisation(tx, caller.OrgID).Clauses(forUpdate).Find(&trip, "id = ?", trip.ID)
		if lookup.Error != nil {
			return lookup.Error
		}
		if lookup.RowsAffected == 0 {
			if err := checkDriver(tx, caller.OrgID, trip.DriverID, "driverId"); err != nil {
				return err
			}
			if err := s.replanTrip(tx, &trip); err != nil {
				return err
			}
		}
		var err error
		detail, err = s.loadTripDetail(tx, caller, trip)
		return err
	})
	return detail, err
}
