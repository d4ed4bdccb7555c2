package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// UserView is a user with the passengers that they follow.
type UserView struct {
	domain.User
	LinkedPassengerIDs []uuid.UUID
}

// UserCreation describes a person to add.
type UserCreation struct {
	ID                 uuid.UUID
	Email              string
	DisplayName        string
	Role               domain.Role
	Phone              string
	LinkedPassengerIDs []uuid.UUID
}

// ListUsers returns the organisation's people by name, deactivated ones included.
func (s *Service) ListUsers(ctx context.Context, caller domain.Principal) ([]UserView, error) {
	var users []domain.User
	if err := scopeToOrganisation(s.db(ctx), caller.OrgID).Order("id").Find(&users, "NOT deleted").Error; err != nil {
		return nil, err
	}
	var links []domain.FamilyLink
	if err := scopeToOrganisation(s.db(ctx), caller.OrgID).Order("passenger_id").Find(&links).Error; err != nil {
		return nil, err
	}
	passengerIDsByUser := map[uuid.UUID][]uuid.UUID{}
	for _, link := range links {
		passengerIDsByUser[link.UserID] = append(passengerIDsByUser[link.UserID], link.PassengerID)
	}
	sortByName(caller, users, func(user domain.User) string { return user.DisplayName })
	views := make([]UserView, len(users))
	for index, user := range users {
		views[index] = UserView{User: user, LinkedPassengerIDs: passengerIDsByUser[user.ID]}
	}
	return views, nil
}

// CreateUser adds and invites a person. A repeated ID returns the stored user.
func (s *Service) CreateUser(ctx context.Context, caller domain.Principal, creation UserCreation) (view UserView, err error) {
	err = s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, organisation domain.Organisation) error {
		var user domain.User
		stored := scopeToOrganisation(tx, caller.OrgID).Find(&user, "id = ?", creation.ID)
		if stored.Error != nil {
			return stored.Error
		}
		if stored.RowsAffected == 0 {
			if user, err = s.insertUser(tx, caller, organisation, creation); err != nil {
				return err
			}
		}
		view, err = loadUserView(tx, user)
		return err
	})
	return view, err
}

// insertUser stores a person with their links and queues their invitation, in the caller's language.
func (s *Service) insertUser(tx *gorm.DB, caller domain.Principal, organisation domain.Organisation, creation UserCreation) (domain.User, error) {
	user := domain.User{
		OrgID:        caller.OrgID,
		ID:           creation.ID,
		Email:        creation.Email,
		DisplayName:  creation.DisplayName,
		Role:         creation.Role,
		Phone:        creation.Phone,
		Language:     caller.Language,
		EmailEnabled: true,
		Active:       true,
	}
	if err := user.Normalize(); err != nil {
		return user, err
	}
	if err := tx.Create(&user).Error; err != nil {
		return user, describeEmailConflict(err)
	}
	if err := replaceFamilyLinks(tx, user, creation.LinkedPassengerIDs); err != nil {
		return user, err
	}
	return user, s.enqueueInvitation(tx, caller, organisation, user)
}

// lockUser returns a user whose account is not deleted, locked until tx ends.
func lockUser(tx *gorm.DB, orgID, userID uuid.UUID) (domain.User, error) {
	return findByID[domain.User](tx.Clauses(forUpdate).Where("NOT deleted"), orgID, userID)
}

func loadUserView(db *gorm.DB, user domain.User) (UserView, error) {
	view := UserView{User: user}
	err := scopeToOrganisation(db, user.OrgID).Model(&domain.FamilyLink{}).Where("user_id = ?", user.ID).
		Order("passenger_id").Pluck("passenger_id", &view.LinkedPassengerIDs).Error
	return view, err
}

// replaceFamilyLinks makes passengerIDs the passengers that user follows.
func replaceFamilyLinks(tx *gorm.DB, user domain.User, passengerIDs []uuid.UUID) error {
	err := scopeToOrganisation(tx, user.OrgID).Delete(&domain.FamilyLink{}, "user_id = ?", user.ID).Error
	if err != nil || len(passengerIDs) == 0 {
		return err
	}
	if user.Role != domain.RoleFamily {
		return domain.Errorf(domain.CodeInvalidRequest, "linkedPassengerIds must be empty for role %s", user.Role).WithField("linkedPassengerIds")
	}
	distinctIDs := map[uuid.UUID]bool{}
	for _, passengerID := range passengerIDs {
		distinctIDs[passengerID] = true
	}
	inserted := tx.Exec(`
		INSERT INTO family_links (org_id, user_id, passenger_id)
		SELECT org_id, ?, id FROM passengers WHERE org_id = ? AND id IN ? AND active`, user.ID, user.OrgID, passengerIDs)
	if inserted.Error == nil && int(inserted.RowsAffected) != len(distinctIDs) {
		return domain.Errorf(domain.CodeNotFound, "linkedPassengerIds holds an id of no active passenger").WithField("linkedPassengerIds")
	}
	return inserted.Error
}

func describeEmailConflict(err error) error {
	if violatesConstraint(err, "users_email_unique") {
		return domain.Errorf(domain.CodeEmailInUse, "email belongs to another user of the organisation").WithField("email")
	}
	return err
}
