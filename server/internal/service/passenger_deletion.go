package service

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

const foreignKeyViolation = "23503"

// DeletePassenger archives a passenger who is on any trip and deletes any other.
// Repeating it for an archived passenger changes nothing.
func (s *Service) DeletePassenger(ctx context.Context, caller domain.Principal, passengerID uuid.UUID) error {
	err := s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, _ domain.Organisation) error {
		passenger, err := findByID[domain.Passenger](tx.Clauses(forUpdate), caller.OrgID, passengerID)
		if err != nil || !passenger.Active {
			return err
		}
		var tripCount int64
		if err := selectPassengerStatuses(tx, passenger).Count(&tripCount).Error; err != nil {
			return err
		}
		if err := s.archivePassenger(tx, caller, passenger); err != nil || tripCount > 0 {
			return err
		}
		return deleteUnreferencedPassenger(tx, passenger)
	})
	if err != nil {
		return err
	}
	s.logPhotoDeletionError(ctx, s.deps.Photos.DeletePassengerPhotos(caller.OrgID, passengerID))
	s.publishPlanChange(caller.OrgID)
	return nil
}

// archivePassenger erases what identifies or follows a locked passenger, except
// the photo files, and takes them off routes. It refuses a passenger on board.
func (s *Service) archivePassenger(tx *gorm.DB, caller domain.Principal, passenger domain.Passenger) error {
	var onBoardCount int64
	if err := selectPassengerStatuses(tx, passenger).Where("status = ?", domain.StatusPickedUp).Count(&onBoardCount).Error; err != nil {
		return err
	}
	if onBoardCount > 0 {
		return domain.Errorf(domain.CodePassengerOnBoard, "passenger %s is on board", passenger.ID).WithNames([]string{passenger.Name})
	}

	if err := eraseFace(tx, &passenger); err != nil {
		return err
	}
	passenger.Active, passenger.PhotoVersion, passenger.Notes = false, nil, ""
	passenger.SetQRToken(nil, s.now())
	passenger.SetNFCUID(nil, s.now())
	if err := updateAllColumns(tx, caller.OrgID, &passenger); err != nil {
		return err
	}
	if err := scopeToOrganisation(tx, caller.OrgID).Delete(&domain.FamilyLink{}, "passenger_id = ?", passenger.ID).Error; err != nil {
		return err
	}
	return s.removePassengerFromRoutes(tx, caller, passenger.ID)
}

// deleteUnreferencedPassenger keeps the row if a record, such as a refused event, still refers to it.
func deleteUnreferencedPassenger(tx *gorm.DB, passenger domain.Passenger) error {
	// An offline driver may still hold a trip from before the passenger's removal, and pick them up.
	var removalCount int64
	err := scopeToOrganisation(tx, passenger.OrgID).Model(&domain.Trip{}).Where("state <> ?", domain.TripCompleted).
		Where("passenger_removals @> jsonb_build_array(jsonb_build_object('passengerId', ?::text))", passenger.ID.String()).
		Count(&removalCount).Error
	if err != nil || removalCount > 0 {
		return err
	}
	err = tx.Transaction(func(savepoint *gorm.DB) error {
		return scopeToOrganisation(savepoint, passenger.OrgID).Delete(&passenger).Error
	})
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == foreignKeyViolation {
		return nil
	}
	return err
}

func selectPassengerStatuses(db *gorm.DB, passenger domain.Passenger) *gorm.DB {
	return scopeToOrganisation(db, passenger.OrgID).Model(&domain.PassengerTripStatus{}).Where("passenger_id = ?", passenger.ID)
}
