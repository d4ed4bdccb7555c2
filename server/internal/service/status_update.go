package service

import (
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// updateStatus stores status. tx must hold the row lock of its trip.
func updateStatus(tx *gorm.DB, status domain.PassengerTripStatus) error {
	return tx.Select("*").Omit("org_id", "trip_id", "passenger_id").Updates(&status).Error
}

// restorePassenger puts back a passenger who boarded although a coordinator had taken them off the trip.
func restorePassenger(tx *gorm.DB, status domain.PassengerTripStatus) error {
	trip, err := findByID[domain.Trip](tx, status.OrgID, status.TripID)
	if err != nil {
		return err
	}
	trip.RestorePassenger(status.PassengerID)
	if err := tx.Select("stop_snapshot", "passenger_removals").Updates(&trip).Error; err != nil {
		return err
	}
	return tx.Create(&status).Error
}

// refreshCancelledTrip keeps a cancelled trip open exactly while someone is on board.
func refreshCancelledTrip(tx *gorm.DB, trip *domain.Trip) error {
	if trip.State != domain.TripCancelled {
		return nil
	}
	names, err := listOnBoardNames(tx, *trip)
	if err != nil {
		return err
	}
	trip.IsOpen = len(names) > 0
	if err := tx.Select("is_open").Updates(trip).Error; err != nil || trip.IsOpen {
		return err
	}
	return deleteTripPosition(tx, *trip)
}

// listOnBoardNames returns the names of the trip's PickedUp passengers in alphabetical order.
func listOnBoardNames(db *gorm.DB, trip domain.Trip) ([]string, error) {
	var names []string
	onBoardIDs := scopeToOrganisation(db, trip.OrgID).Model(&domain.PassengerTripStatus{}).
		Select("passenger_id").Where("trip_id = ? AND status = ?", trip.ID, domain.StatusPickedUp)
	err := scopeToOrganisation(db, trip.OrgID).Model(&domain.Passenger{}).
		Where("id IN (?)", onBoardIDs).Order("name").Pluck("name", &names).Error
	return names, err
}
