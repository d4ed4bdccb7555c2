package service

import (
	"context"

	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// enqueueMail stores mail to recipient in the outbox, as part of tx.
func (s *Service) enqueueMail(tx *gorm.DB, recipient domain.User, mail domain.Mail) error {
	return nil
}

// DeliverMail sends the outbox's due mail.
func (s *Service) DeliverMail(ctx context.Context) error {
	return nil
}
