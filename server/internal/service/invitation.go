package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

// FamilyInvitation names a person who should follow a passenger.
type FamilyInvitation struct {
	Email       string
	DisplayName string
	Phone       string
}

// InviteFamilyMember links the family account of invitation.Email to a passenger, creating it if needed.
// It refuses a deactivated account, because reactivation would also restore its other links.
func (s *Service) InviteFamilyMember(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, invitation FamilyInvitation) (PassengerView, error) {
	email, err := domain.NormalizeEmail(invitation.Email)
	if err != nil {
		return PassengerView{}, err
	}
	var user domain.User
	err = s.withOrganisationLock(ctx, caller.OrgID, func(tx *gorm.DB, organisation domain.Organisation) error {
		if _, err := lockActivePassenger(tx, caller.OrgID, passengerID); err != nil {
			return err
		}
		stored := scopeToOrganisation(tx, caller.OrgID).Find(&user, "email = ? AND role = ? AND active", email, domain.RoleFamily)
		if stored.Error != nil {
			return stored.Error
		}
		if stored.RowsAffected == 0 {
			creation := UserCreation{ID: uuid.New(), Email: email, DisplayName: invitation.DisplayName, Phone: invitation.Phone, Role: domain.RoleFamily}
			if user, err = s.insertUser(tx, caller, organisation, creation); err != nil {
				return err
			}
		}
		link := domain.FamilyLink{OrgID: caller.OrgID, UserID: user.ID, PassengerID: passengerID}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&link).Error
	})
	if err != nil {
		return PassengerView{}, err
	}
	s.publishAccessChange(caller.OrgID, user.ID)
	s.publishPlanChange(caller.OrgID)
	return s.GetPassenger(ctx, caller, passengerID)
}

// enqueueInvitation names no passenger, because the address is not verified yet and may be mistyped.
func (s *Service) enqueueInvitation(tx *gorm.DB, caller domain.Principal, organisation domain.Organisation, user domain.User) error {
	inviter, err := findByID[domain.User](tx, caller.OrgID, caller.UserID)
	if err != nil {
		return err
	}
	values := i18n.Values{"Organisation": organisation.Name, "Inviter": inviter.DisplayName, "Name": user.DisplayName, "Email": user.Email}
	translate := func(key string) string { return i18n.Translate(user.Language, "invitation."+key, values) }
	return s.enqueueMail(tx, user, domain.Mail{
		To:         user.Email,
		Language:   user.Language,
		Subject:    translate("subject"),
		Heading:    translate("heading"),
		Paragraphs: []string{translate(string(user.Role)), translate("instructions")},
		Footer:     translate("footer"),
	})
}
