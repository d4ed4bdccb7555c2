// Package service implements Daylift's use cases with their queries.
//
// A public method takes the caller, opens at most one transaction, and
// publishes live updates only after the commit.
//
// Frequent queries end in Find, also after Raw: Scan formats the statement
// with its parameters for GORM's logger even when that discards it.
package service

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// Mailer delivers e-mail.
type Mailer interface {
	SendMail(ctx context.Context, mail domain.Mail) error
}

// Dependencies is everything that a Service needs from outside.
type Dependencies struct {
	DB  *gorm.DB
	Log *slog.Logger
	// Clock returns the current time.
	Clock func() time.Time

	JWTSecret     []byte
	SignUpEnabled bool

	Mailer    Mailer
	Photos    PhotoStore
	Publisher Publisher
	// FaceAnalyser is nil when face matching is not configured.
	FaceAnalyser FaceAnalyser
}

// Service holds every use case.
type Service struct {
	deps Dependencies
}

// New returns a Service that uses deps.
func New(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// CheckDatabase returns an error when the database does not answer.
func (s *Service) CheckDatabase(ctx context.Context) error {
	return s.db(ctx).Exec("SELECT 1").Error
}

func (s *Service) db(ctx context.Context) *gorm.DB {
	return s.deps.DB.WithContext(ctx)
}

// now returns the current instant at PostgreSQL's precision, so that a stored value reads back equal.
func (s *Service) now() time.Time {
	return s.deps.Clock().UTC().Truncate(time.Microsecond)
}

// today returns the current date in the caller's organisation.
func (s *Service) today(caller domain.Principal) domain.Date {
	return domain.NewDate(s.now().In(caller.Location))
}
