package service

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// PhotoStore keeps passengers' photos.
type PhotoStore interface {
	SavePhoto(orgID, passengerID uuid.UUID, content []byte) (version string, err error)
	ReadPhoto(passenger domain.Passenger, size domain.PhotoSize) ([]byte, error)
	DeletePhoto(orgID, passengerID uuid.UUID, version string) error
	DeletePassengerPhotos(orgID, passengerID uuid.UUID) error
	DeleteOrganisationPhotos(orgID uuid.UUID) error
}

// Photo is a JPEG file with its cache validator.
type Photo struct {
	ETag string
	// Content is nil when the caller's copy is current.
	Content []byte
}

// ReplacePassengerPhoto stores content as the passenger's photo. After an error the former photo remains.
func (s *Service) ReplacePassengerPhoto(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, content []byte) (PassengerView, error) {
	if _, err := findByID[domain.Passenger](s.db(ctx).Where("active"), caller.OrgID, passengerID); err != nil {
		return PassengerView{}, err
	}
	version, err := s.deps.Photos.SavePhoto(caller.OrgID, passengerID, content)
	if err != nil {
		return PassengerView{}, err
	}
	unusedVersion := &version
	view, err := s.changePassenger(ctx, caller, passengerID, func(_ *gorm.DB, passenger *domain.Passenger) error {
		unusedVersion, passenger.PhotoVersion = passenger.PhotoVersion, &version
		return nil
	})
	// After an error that follows the swap, the commit's outcome is unknown and both versions stay.
	if unusedVersion != nil && (err == nil || *unusedVersion == version) {
		s.logPhotoDeletionError(ctx, s.deps.Photos.DeletePhoto(caller.OrgID, passengerID, *unusedVersion))
	}
	return view, err
}

// GetPassengerPhoto returns the photo, without its content if ifNoneMatch lists its ETag.
func (s *Service) GetPassengerPhoto(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, size domain.PhotoSize, ifNoneMatch string) (photo Photo, err error) {
	passenger, err := findByID[domain.Passenger](s.db(ctx), caller.OrgID, passengerID)
	if err != nil {
		return photo, err
	}
	if err := s.checkPhotoAccess(s.db(ctx), caller, passengerID); err != nil {
		return photo, err
	}
	if passenger.PhotoVersion != nil {
		photo.ETag = fmt.Sprintf(`"%s-%s"`, *passenger.PhotoVersion, size)
		if strings.Contains(ifNoneMatch, photo.ETag) {
			return photo, nil
		}
	}
	photo.Content, err = s.deps.Photos.ReadPhoto(passenger, size)
	return photo, err
}

// checkPhotoAccess admits coordinators, linked family members, and the driver of
// a trip with the passenger that is open, or is today or later and not cancelled.
func (s *Service) checkPhotoAccess(db *gorm.DB, caller domain.Principal, passengerID uuid.UUID) error {
	query := scopeToOrganisation(db, caller.OrgID).Where("passenger_id = ?", passengerID)
	switch caller.Role {
	case domain.RoleCoordinator:
		return nil
	case domain.RoleFamily:
		query = query.Model(&domain.FamilyLink{}).Where("user_id = ?", caller.UserID)
	default:
		query = query.Model(&domain.Trip{}).
			Joins("JOIN passenger_trip_statuses statuses ON statuses.org_id = trips.org_id AND statuses.trip_id = trips.id").
			Where("driver_id = ? AND (is_open OR (date >= ? AND state <> ?))", caller.UserID, s.today(caller), domain.TripCancelled)
	}
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil || rowCount > 0 {
		return err
	}
	return domain.Errorf(domain.CodeForbidden, "the caller has no link to, or current trip with, passenger %s", passengerID)
}

// logPhotoDeletionError does not fail the request: the database no longer names the files, so they are not served.
func (s *Service) logPhotoDeletionError(ctx context.Context, err error) {
	if err != nil {
		s.deps.Log.ErrorContext(ctx, "unused photo files not deleted", "error", err)
	}
}
