package service

import (
	"context"
	"time"

	"daylift/server/internal/domain"
)

// faceMatchLifetime is how long after a match its event may still arrive from a phone's queue.
const faceMatchLifetime = 90 * 24 * time.Hour

// DeleteExpiredFaceMatches deletes the matches older than faceMatchLifetime.
func (s *Service) DeleteExpiredFaceMatches(ctx context.Context) error {
	return s.db(ctx).Delete(&domain.FaceMatch{}, "created_at < ?", s.now().Add(-faceMatchLifetime)).Error
}
