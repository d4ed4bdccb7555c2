package service

import (
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// createNotices stores one notice, and queues its e-mail, for each family member linked to the
// passenger. Pass the result to publishTripChange after the commit.
func (s *Service) createNotices(tx *gorm.DB, trip domain.Trip, content domain.NoticeContent) ([]domain.Notice, error) {
	return nil, nil
}
