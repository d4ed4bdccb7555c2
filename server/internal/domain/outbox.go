package domain

import (
	"time"

	"github.com/google/uuid"
)

const (
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 15 * time.Minute
)

// OutboxEntry is an e-mail that waits for delivery. It has either NoticeID or Mail.
type OutboxEntry struct {
	ID           int64
	OrgID        uuid.UUID
	UserID       uuid.UUID
	NoticeID     *uuid.UUID
	Mail         *Mail `gorm:"serializer:json"`
	AttemptCount int
	DueAt        time.Time
	CreatedAt    time.Time
}

// RetryDelay returns the backoff after AttemptCount failed attempts. It doubles up to maxRetryDelay.
func (e OutboxEntry) RetryDelay() time.Duration {
	delay := firstRetryDelay
	for attempt := 1; attempt < e.AttemptCount && delay < maxRetryDelay; attempt++ {
		delay *= 2
	}
	return min(delay, maxRetryDelay)
}
