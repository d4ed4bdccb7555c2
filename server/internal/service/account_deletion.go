package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

// DeleteCurrentUser erases the caller's personal data. Trip records keep a row without it.
//
// The last coordinator is refused while other people are active. When nobody else is,
// the organisation is deleted too, since its records could never be read or erased again.
func (s *Service) DeleteCurrentUser(ctx context.Context, caller domain.Principal) error {
	var otherUserCount int64
	err := s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, organisation domain.Organisation) error {
		user, err := lockUser(tx, caller.OrgID, caller.UserID)
		if err != nil {
			return err
		}
		if err := selectOtherActiveUsers(tx, user).Count(&otherUserCount).Error; err != nil {
			return err
		}
		if otherUserCount == 0 {
			return deleteOrganisation(tx, organisation)
		}
		return eraseUser(tx, user)
	})
	if err != nil {
		return err
	}
	if otherUserCount == 0 {
		s.logPhotoDeletionError(ctx, s.deps.Photos.DeleteOrganisationPhotos(caller.OrgID))
	}
	s.publishAccessChange(caller.OrgID, caller.UserID)
	return nil
}

func eraseUser(tx *gorm.DB, user domain.User) error {
	erased := domain.User{
		OrgID:       user.OrgID,
		ID:          user.ID,
		Email:       user.ID.String() + "@deleted.invalid",
		DisplayName: i18n.Translate(user.Language, "account.deletedName", nil),
		Role:        user.Role,
		Language:    domain.DefaultLanguage,
		Deleted:     true,
	}
	if err := saveUserChange(tx, user, erased, &[]uuid.UUID{}); err != nil {
		return err
	}
	if err := scopeToOrganisation(tx, user.OrgID).Delete(&domain.Notice{}, "user_id = ?", user.ID).Error; err != nil {
		return err
	}
	return tx.Exec("DELETE FROM outbox_entries WHERE org_id = ? AND user_id = ?", user.OrgID, user.ID).Error
}

// deleteOrganisation deletes trips first, because their records block the cascade to users and passengers.
func deleteOrganisation(tx *gorm.DB, organisation domain.Organisation) error {
	if err := scopeToOrganisation(tx, organisation.ID).Delete(&domain.Trip{}).Error; err != nil {
		return err
	}
	return tx.Delete(&organisation).Error
}
