package service

import (
	"cmp"
	"context"
	"crypto/hmac"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

const defaultMaxRideMinutes = 60

// CodeVerification is a request to exchange a code for a session.
type CodeVerification struct {
	Email string
	Code  string
	// Language replaces the account's language, unless it is empty.
	Language        string
	OrgID           *uuid.UUID
	NewOrganisation *NewOrganisation
}

// NewOrganisation describes an organisation to create and, in DisplayName, its first coordinator.
type NewOrganisation struct {
	DisplayName string
	Name        string
	Timezone    string
}

// SignInResult is a new session.
type SignInResult struct {
	Token string
	Role  domain.Role
}

// VerifyCode exchanges a code for a session. A correct code stays usable after any error.
func (s *Service) VerifyCode(ctx context.Context, request CodeVerification) (result SignInResult, err error) {
	if request.Email, err = domain.NormalizeEmail(request.Email); err != nil {
		return result, err
	}
	isCorrect := false
	err = s.db(ctx).Transaction(func(tx *gorm.DB) error {
		record, err := s.lockCurrentCode(tx, request.Email)
		if err != nil {
			return err
		}
		isCorrect = hmac.Equal(record.CodeHash, s.hashCode(request.Email, strings.TrimSpace(request.Code)))
		if !isCorrect {
			// Returning the refusal here would roll the count back.
			return tx.Model(&record).Update("failure_count", record.FailureCount+1).Error
		}
		user, err := s.resolveAccount(tx, request)
		if err != nil {
			return err
		}
		if request.Language != "" {
			if err := tx.Model(&user).Update("language", request.Language).Error; err != nil {
				return err
			}
		}
		result.Role = user.Role
		if result.Token, err = s.createSession(tx, user); err != nil {
			return err
		}
		return tx.Model(&record).Update("used", true).Error
	})
	if err == nil && !isCorrect {
		return result, newInvalidCodeError()
	}
	return result, err
}

// resolveAccount returns the account that request selects or creates.
func (s *Service) resolveAccount(tx *gorm.DB, request CodeVerification) (domain.User, error) {
	if request.NewOrganisation != nil {
		return s.createOrganisation(tx, request)
	}
	var accounts []struct {
		domain.User
		OrganisationName string
	}
	err := tx.Table("users").Select("users.*, organisations.name AS organisation_name").
		Joins("JOIN organisations ON organisations.id = users.org_id").
		Where("users.email = ? AND users.active", request.Email).
		Order("organisations.name, organisations.id").Scan(&accounts).Error
	if err != nil {
		return domain.User{}, err
	}

	refusal := domain.Errorf(domain.CodeOrganisationSelectionRequired, "orgId must be the id of one of organisations")
	for _, account := range accounts {
		isOnlyAccount := request.OrgID == nil && len(accounts) == 1
		if isOnlyAccount || (request.OrgID != nil && *request.OrgID == account.OrgID) {
			return account.User, nil
		}
		refusal.Organisations = append(refusal.Organisations,
			domain.OrganisationChoice{ID: account.OrgID, Name: account.OrganisationName, Role: account.Role})
	}
	if len(accounts) > 0 {
		return domain.User{}, refusal
	}
	return domain.User{}, cmp.Or[error](s.checkSignUpEnabled(),
		domain.Errorf(domain.CodeOrganisationRequired, "email is in no organisation; send newOrganisation to create one"))
}

// createOrganisation stores request.NewOrganisation and returns its first coordinator.
func (s *Service) createOrganisation(tx *gorm.DB, request CodeVerification) (domain.User, error) {
	if err := s.checkSignUpEnabled(); err != nil {
		return domain.User{}, err
	}
	organisation := domain.Organisation{
		ID:             uuid.New(),
		Name:           request.NewOrganisation.Name,
		Timezone:       request.NewOrganisation.Timezone,
		MaxRideMinutes: defaultMaxRideMinutes,
		CreatedAt:      s.now(),
	}
	coordinator := domain.User{
		OrgID:        organisation.ID,
		ID:           uuid.New(),
		Email:        request.Email,
		DisplayName:  request.NewOrganisation.DisplayName,
		Role:         domain.RoleCoordinator,
		Language:     domain.DefaultLanguage,
		EmailEnabled: true,
		Active:       true,
	}
	if err := cmp.Or(organisation.Normalize(), coordinator.Normalize()); err != nil {
		return coordinator, err
	}
	if err := tx.Create(&organisation).Error; err != nil {
		return coordinator, err
	}
	return coordinator, tx.Create(&coordinator).Error
}

func (s *Service) checkSignUpEnabled() error {
	if !s.deps.SignUpEnabled {
		return domain.Errorf(domain.CodeSignUpDisabled, "SIGN_UP_ENABLED is false, so only invited addresses can sign in")
	}
	return nil
}
