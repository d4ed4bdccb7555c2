package service

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// PassengerFields holds the fields to set. A nil field keeps its stored or default value.
type PassengerFields struct {
	Name             *string
	Reference        *string
	Notes            *string
	DriverNote       *string
	Assistance       *domain.List[domain.Assistance]
	HandoverRequired *bool
	HomeAddress      *string
	// HomeCoordinates points to nil to clear them.
	HomeCoordinates **domain.Coordinates
	Contacts        *domain.List[domain.Contact]
	AttendanceDays  *domain.List[domain.Weekday]
	// Active set to false archives the passenger.
	Active *bool
}

func (f PassengerFields) applyTo(passenger *domain.Passenger, now time.Time) error {
	setIfPresent(&passenger.Name, f.Name)
	setIfPresent(&passenger.Reference, f.Reference)
	setIfPresent(&passenger.Notes, f.Notes)
	setIfPresent(&passenger.DriverNote, f.DriverNote)
	setIfPresent(&passenger.Assistance, f.Assistance)
	setIfPresent(&passenger.HomeAddress, f.HomeAddress)
	setIfPresent(&passenger.HomeCoordinates, f.HomeCoordinates)
	setIfPresent(&passenger.Contacts, f.Contacts)
	setIfPresent(&passenger.AttendanceDays, f.AttendanceDays)
	setIfPresent(&passenger.Active, f.Active)
	if f.HandoverRequired != nil && *f.HandoverRequired != passenger.HandoverRequired {
		passenger.HandoverRequired, passenger.HandoverRequiredChangedAt = *f.HandoverRequired, &now
	}
	return passenger.Normalize()
}

// CreatePassenger stores a passenger with a QR token. A repeated passengerID returns the stored passenger.
func (s *Service) CreatePassenger(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, fields PassengerFields) (PassengerView, error) {
	passenger := domain.NewPassenger(caller.OrgID, passengerID)
	if err := fields.applyTo(&passenger, s.now()); err != nil {
		return PassengerView{}, err
	}
	err := s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, _ domain.Organisation) error {
		ignoreRepeatedID := clause.OnConflict{Columns: []clause.Column{{Name: "org_id"}, {Name: "id"}}, DoNothing: true}
		if err := tx.Clauses(ignoreRepeatedID).Create(&passenger).Error; err != nil {
			return describeReferenceConflict(err)
		}
		return saveAddresses(tx, caller.OrgID, listHomes(passenger))
	})
	if err != nil {
		return PassengerView{}, err
	}
	return s.GetPassenger(ctx, caller, passenger.ID)
}

// UpdatePassenger changes an active passenger.
func (s *Service) UpdatePassenger(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, fields PassengerFields) (PassengerView, error) {
	isArchived := false
	err := s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, _ domain.Organisation) error {
		passenger, err := lockActivePassenger(tx, caller.OrgID, passengerID)
		if err != nil {
			return err
		}
		if err := fields.applyTo(&passenger, s.now()); err != nil {
			return err
		}
		if isArchived = !passenger.Active; isArchived {
			return s.archivePassenger(tx, caller, passenger)
		}
		if err := updateAllColumns(tx, caller.OrgID, &passenger); err != nil {
			return describeReferenceConflict(err)
		}
		if err := saveAddresses(tx, caller.OrgID, listHomes(passenger)); err != nil || fields.AttendanceDays == nil {
			return err
		}
		return s.syncScheduledTrips(tx, caller.OrgID)
	})
	if err != nil {
		return PassengerView{}, err
	}
	if isArchived {
		s.logPhotoDeletionError(ctx, s.deps.Photos.DeletePassengerPhotos(caller.OrgID, passengerID))
	}
	s.publishPlanChange(caller.OrgID)
	return s.GetPassenger(ctx, caller, passengerID)
}

// listHomes returns the homes of those passengers who have coordinates.
func listHomes(passengers ...domain.Passenger) (homes []domain.Place) {
	for _, passenger := range passengers {
		if point := passenger.HomeCoordinates; point != nil {
			homes = append(homes, domain.Place{Address: passenger.HomeAddress, Lat: point.Lat, Lng: point.Lng})
		}
	}
	return homes
}

func describeReferenceConflict(err error) error {
	if violatesConstraint(err, "passengers_reference_unique") {
		return domain.Errorf(domain.CodeReferenceInUse, "reference belongs to another passenger").WithField("reference")
	}
	return err
}
