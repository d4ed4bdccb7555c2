package service

import (
	"context"

	"daylift/server/internal/domain"
)

// DeleteExpiredCredentials removes expired sessions, and codes that no limit counts any more.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	if err := s.db(ctx).Delete(&domain.SignInCode{}, "created_at <= ?", s.now().Add(-codeRetention)).Error; err != nil {
		return err
	}
	return s.db(ctx).Delete(&domain.Session{}, "expires_at <= ?", s.now()).Error
}
