package service

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionRenewalInterval limits the write that extends a session in use.
	sessionRenewalInterval = time.Hour
)

// sessionClaims has no expiry: the session row decides, so that use can extend it.
type sessionClaims struct {
	jwt.RegisteredClaims
	OrgID     uuid.UUID `json:"orgId"`
	SessionID uuid.UUID `json:"sessionId"`
}

// Authenticate returns the caller that token names, as the database has it now.
func (s *Service) Authenticate(ctx context.Context, token string) (domain.Principal, error) {
	var claims sessionClaims
	getKey := func(*jwt.Token) (any, error) { return s.deps.JWTSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return domain.Principal{}, domain.Errorf(domain.CodeUnauthenticated, "the bearer token is missing or invalid")
	}

	var session struct {
		UserID    uuid.UUID
		Role      domain.Role
		Language  string
		Timezone  string
		ExpiresAt time.Time
	}
	now := s.now()
	result := s.db(ctx).Raw(`
		SELECT sessions.user_id, users.role, users.language, organisations.timezone, sessions.expires_at
		FROM sessions
		JOIN users ON users.org_id = sessions.org_id AND users.id = sessions.user_id
		JOIN organisations ON organisations.id = sessions.org_id
		WHERE sessions.org_id = ? AND sessions.id = ? AND sessions.expires_at > ? AND users.active`,
		claims.OrgID, claims.SessionID, now).Find(&session)
	if result.Error != nil {
		return domain.Principal{}, result.Error
	}
	if result.RowsAffected == 0 {
		return domain.Principal{}, domain.Errorf(domain.CodeUnauthenticated, "the session is expired or revoked")
	}

	if session.ExpiresAt.Sub(now) < sessionLifetime-sessionRenewalInterval {
		err := scopeToOrganisation(s.db(ctx), claims.OrgID).Model(&domain.Session{}).
			Where("id = ?", claims.SessionID).Update("expires_at", now.Add(sessionLifetime)).Error
		if err != nil {
			return domain.Principal{}, err
		}
	}
	location, err := domain.LoadLocation(session.Timezone)
	return domain.Principal{
		OrgID:     claims.OrgID,
		UserID:    session.UserID,
		SessionID: claims.SessionID,
		Role:      session.Role,
		Language:  session.Language,
		Location:  location,
	}, err
}

// RevokeSession ends the caller's session.
func (s *Service) RevokeSession(ctx context.Context, caller domain.Principal) error {
	if err := scopeToOrganisation(s.db(ctx), caller.OrgID).Delete(&domain.Session{}, "id = ?", caller.SessionID).Error; err != nil {
		return err
	}
	s.publishAccessChange(caller.OrgID, caller.UserID)
	return nil
}

// createSession stores a session for user and returns its token.
func (s *Service) createSession(tx *gorm.DB, user domain.User) (string, error) {
	session := domain.Session{OrgID: user.OrgID, ID: uuid.New(), UserID: user.ID, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", err
	}
	claims := sessionClaims{OrgID: user.OrgID, SessionID: session.ID}
	claims.Subject = user.ID.String()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.deps.JWTSecret)
}
