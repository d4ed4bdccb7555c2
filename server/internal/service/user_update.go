package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// UserUpdate holds the fields to change. A nil field is kept.
type UserUpdate struct {
	Email              *string
	DisplayName        *string
	Role               *domain.Role
	Phone              *string
	LinkedPassengerIDs *[]uuid.UUID
	Active             *bool
}

// UpdateUser changes or deactivates a person. A new address is invited, and the former one is signed out.
func (s *Service) UpdateUser(ctx context.Context, caller domain.Principal, userID uuid.UUID, update UserUpdate) (view UserView, err error) {
	err = s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, organisation domain.Organisation) error {
		previous, err := lockUser(tx, caller.OrgID, userID)
		if err != nil {
			return err
		}
		user := previous
		setIfPresent(&user.Email, update.Email)
		setIfPresent(&user.DisplayName, update.DisplayName)
		setIfPresent(&user.Role, update.Role)
		setIfPresent(&user.Phone, update.Phone)
		setIfPresent(&user.Active, update.Active)
		if err := user.Normalize(); err != nil {
			return err
		}
		if err := saveUserChange(tx, previous, user, update.LinkedPassengerIDs); err != nil {
			return err
		}
		if user.Active && user.Email != previous.Email {
			if err := s.enqueueInvitation(tx, caller, organisation, user); err != nil {
				return err
			}
		}
		view, err = loadUserView(tx, user)
		return err
	})
	if err != nil {
		return view, err
	}
	s.publishAccessChange(caller.OrgID, userID)
	s.publishPlanChange(caller.OrgID)
	return view, nil
}

// saveUserChange replaces previous with user, and the links unless linkedPassengerIDs is nil.
// The organisation must be locked.
func saveUserChange(tx *gorm.DB, previous, user domain.User, linkedPassengerIDs *[]uuid.UUID) error {
	if previous.Active && (!user.Active || user.Role != previous.Role) {
		if err := checkRoleRemovable(tx, previous); err != nil {
			return err
		}
	}
	// Sessions are deleted, so that reactivation does not revive the token on a lost phone.
	if !user.Active || user.Email != previous.Email {
		user.PushID = nil
		if err := scopeToOrganisation(tx, user.OrgID).Delete(&domain.Session{}, "user_id = ?", user.ID).Error; err != nil {
			return err
		}
	}
	if err := updateAllColumns(tx, user.OrgID, &user); err != nil {
		return describeEmailConflict(err)
	}
	switch {
	case linkedPassengerIDs != nil:
		return replaceFamilyLinks(tx, user, *linkedPassengerIDs)
	case user.Role != domain.RoleFamily:
		return replaceFamilyLinks(tx, user, nil)
	default:
		return nil
	}
}

// checkRoleRemovable refuses the last active coordinator, and the driver of an open trip, whose
// passengers nobody could drop off. Scheduled trips and schedules do not prevent locking a driver out:
// they keep that driver until reassigned, so that no ride disappears.
func checkRoleRemovable(tx *gorm.DB, user domain.User) error {
	switch user.Role {
	case domain.RoleCoordinator:
		var otherCount int64
		err := selectOtherActiveUsers(tx, user).Where("role = ?", domain.RoleCoordinator).Count(&otherCount).Error
		if err != nil || otherCount > 0 {
			return err
		}
		return domain.Errorf(domain.CodeLastCoordinator, "user %s is the last active coordinator", user.ID)
	case domain.RoleDriver:
		var tripNames []string
		err := scopeToOrganisation(tx, user.OrgID).Model(&domain.Trip{}).Where("driver_id = ? AND is_open", user.ID).Pluck("name", &tripNames).Error
		if err != nil || len(tripNames) == 0 {
			return err
		}
		return domain.Errorf(domain.CodeDriverHasTrips, "user %s drives an open trip; change its driver first", user.ID).WithNames(tripNames)
	default:
		return nil
	}
}

func selectOtherActiveUsers(db *gorm.DB, user domain.User) *gorm.DB {
	return scopeToOrganisation(db, user.OrgID).Model(&domain.User{}).Where("active AND id <> ?", user.ID)
}
