package service

import (
	"context"

	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// CurrentUser is the caller's account with what the app needs to start.
type CurrentUser struct {
	domain.User
	Organisation          domain.Organisation
	FaceMatchingAvailable bool
}

// CurrentUserUpdate holds the fields to change. A nil field is kept.
type CurrentUserUpdate struct {
	DisplayName         *string
	Phone               *string
	Language            *string
	EmailEnabled        *bool
	DisabledNoticeKinds *domain.List[domain.NoticeKind]
	// PushID points to nil to unregister the device.
	PushID **string
}

// GetCurrentUser returns the caller's account.
func (s *Service) GetCurrentUser(ctx context.Context, caller domain.Principal) (CurrentUser, error) {
	user, err := findByID[domain.User](s.db(ctx), caller.OrgID, caller.UserID)
	if err != nil {
		return CurrentUser{}, err
	}
	organisation, err := findOrganisation(s.db(ctx), caller.OrgID)
	return CurrentUser{User: user, Organisation: organisation, FaceMatchingAvailable: s.deps.FaceAnalyser != nil}, err
}

// UpdateCurrentUser changes the caller's own profile and preferences.
func (s *Service) UpdateCurrentUser(ctx context.Context, caller domain.Principal, update CurrentUserUpdate) (CurrentUser, error) {
	err := s.db(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUser(tx, caller.OrgID, caller.UserID)
		if err != nil {
			return err
		}
		setIfPresent(&user.DisplayName, update.DisplayName)
		setIfPresent(&user.Phone, update.Phone)
		setIfPresent(&user.Language, update.Language)
		setIfPresent(&user.EmailEnabled, update.EmailEnabled)
		setIfPresent(&user.DisabledNoticeKinds, update.DisabledNoticeKinds)
		setIfPresent(&user.PushID, update.PushID)
		if err := user.Normalize(); err != nil {
			return err
		}
		return updateAllColumns(tx, caller.OrgID, &user)
	})
	if err != nil {
		return CurrentUser{}, err
	}
	return s.GetCurrentUser(ctx, caller)
}
