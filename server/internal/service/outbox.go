package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

const (
	outboxBatchSize     = 20
	smtpConnectionCount = 4
	outboxBatchTimeout  = time.Minute
	// outboxLease hides claimed entries from other instances. When it ends, the entries of a crashed instance are due again.
	outboxLease = 2 * outboxBatchTimeout
)

// errMailObsolete discards an entry without sending it.
var errMailObsolete = errors.New("the recipient should no longer get this mail")

// enqueueMail stores mail to recipient in the outbox, as part of tx.
func (s *Service) enqueueMail(tx *gorm.DB, recipient domain.User, mail domain.Mail) error {
	now := s.now()
	return tx.Create(&domain.OutboxEntry{OrgID: recipient.OrgID, UserID: recipient.ID, Mail: &mail, DueAt: now, CreatedAt: now}).Error
}

// DeliverMail sends the outbox's due mail, at least once. A failed send is logged and retried with backoff.
func (s *Service) DeliverMail(ctx context.Context) error {
	for {
		entries, err := s.claimDueEntries(ctx)
		if err != nil || len(entries) == 0 {
			return err
		}
		if err := s.deliverBatch(ctx, entries); err != nil {
			return err
		}
	}
}

// claimDueEntries leases entries instead of keeping them locked, so that no transaction waits for SMTP.
func (s *Service) claimDueEntries(ctx context.Context) ([]domain.OutboxEntry, error) {
	var entries []domain.OutboxEntry
	now := s.now()
	err := s.db(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM outbox_entries WHERE due_at <= ? ORDER BY due_at, id LIMIT ? FOR UPDATE SKIP LOCKED
		), claimed AS (
			UPDATE outbox_entries SET due_at = ?, attempt_count = attempt_count + 1
			WHERE id = ANY (ARRAY(SELECT id FROM due)) RETURNING *
		)
		SELECT * FROM claimed ORDER BY id`, now, outboxBatchSize, now.Add(outboxLease)).Find(&entries).Error
	return entries, err
}

// deliverBatch serves recipients in parallel, and each recipient's mail in order.
func (s *Service) deliverBatch(ctx context.Context, entries []domain.OutboxEntry) error {
	ctx, cancel := context.WithTimeout(ctx, outboxBatchTimeout)
	defer cancel()

	entriesByUserID := map[uuid.UUID][]domain.OutboxEntry{}
	for _, entry := range entries {
		entriesByUserID[entry.UserID] = append(entriesByUserID[entry.UserID], entry)
	}
	var senders errgroup.Group
	senders.SetLimit(smtpConnectionCount)
	for _, userEntries := range entriesByUserID {
		senders.Go(func() (err error) {
			for _, entry := range userEntries {
				err = errors.Join(err, s.deliverEntry(ctx, entry))
			}
			return err
		})
	}
	return senders.Wait()
}

func (s *Service) deliverEntry(ctx context.Context, entry domain.OutboxEntry) error {
	err := s.sendEntry(ctx, entry)
	// The outcome is stored during a shutdown too, or a delivered mail would be sent again.
	db := s.db(context.WithoutCancel(ctx))
	if err == nil || errors.Is(err, errMailObsolete) {
		return db.Delete(&entry).Error
	}
	s.deps.Log.Warn("mail delivery failed", "outboxEntryId", entry.ID, "attemptCount", entry.AttemptCount, "error", err)
	return db.Model(&entry).Update("due_at", s.now().Add(entry.RetryDelay())).Error
}

func (s *Service) sendEntry(ctx context.Context, entry domain.OutboxEntry) error {
	var recipient domain.User
	err := scopeToOrganisation(s.db(ctx), entry.OrgID).Take(&recipient, "id = ? AND active", entry.UserID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errMailObsolete
	}
	if err != nil {
		return err
	}
	mail := entry.Mail
	if entry.NoticeID != nil {
		if mail, err = s.loadNoticeMail(s.db(ctx), recipient, *entry.NoticeID); err != nil {
			return err
		}
	}
	mail.To = recipient.Email
	return s.deps.Mailer.SendMail(ctx, *mail)
}
