package service

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"daylift/server/internal/domain"
	"daylift/server/internal/i18n"
)

const (
	codeLifetime       = 10 * time.Minute
	maxFailuresPerCode = 5
	maxCodesPerHour    = 5
	maxFailuresPerDay  = 20
	// codeRetention is the window of maxFailuresPerDay.
	codeRetention = 24 * time.Hour
)

// codeHistory is the codes of one address within codeRetention, newest first.
type codeHistory []domain.SignInCode

// RequestCode mails a sign-in code to email and invalidates its earlier codes.
// It does the same for every address, so that it reveals no account.
func (s *Service) RequestCode(ctx context.Context, email, language string) error {
	email, err := domain.NormalizeEmail(email)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	record := domain.SignInCode{Email: email, CodeHash: s.hashCode(email, code), CreatedAt: s.now()}

	err = s.db(ctx).Transaction(func(tx *gorm.DB) error {
		history, err := s.lockCodeHistory(tx, email)
		if err != nil {
			return err
		}
		if len(history) >= maxCodesPerHour && s.now().Sub(history[maxCodesPerHour-1].CreatedAt) < time.Hour {
			return domain.Errorf(domain.CodeRateLimited, "email received %d codes within an hour", maxCodesPerHour).
				WithField("email").WithLimit(maxCodesPerHour)
		}
		return tx.Create(&record).Error
	})
	if err != nil {
		return err
	}

	// The outbox would store the code in clear text and could deliver it after it expires.
	if err := s.deps.Mailer.SendMail(ctx, buildCodeMail(email, language, code)); err != nil {
		s.deps.Log.ErrorContext(ctx, "sign-in code not sent", "error", err)
		// An unsent code does not use up the hourly limit. One that was guessed at stays, with its failures.
		if err := s.db(ctx).Delete(&record, "failure_count = 0 AND NOT used").Error; err != nil {
			return err
		}
		return domain.Errorf(domain.CodeServiceUnavailable, "the mail server did not accept the sign-in code")
	}
	return nil
}

// lockCodeHistory serialises all sign-in requests of email until tx ends.
// It refuses an address that has reached maxFailuresPerDay.
func (s *Service) lockCodeHistory(tx *gorm.DB, email string) (codeHistory, error) {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "sign-in "+email).Error; err != nil {
		return nil, err
	}
	var history codeHistory
	err := tx.Order("id DESC").Find(&history, "email = ? AND created_at > ?", email, s.now().Add(-codeRetention)).Error
	if err != nil {
		return nil, err
	}
	failureCount := 0
	for _, record := range history {
		failureCount += record.FailureCount
	}
	if failureCount >= maxFailuresPerDay {
		return nil, domain.Errorf(domain.CodeRateLimited, "email had %d wrong codes within a day", maxFailuresPerDay).
			WithField("email").WithLimit(maxFailuresPerDay)
	}
	return history, nil
}

// lockCurrentCode returns the newest code of email, if it can still be tried.
func (s *Service) lockCurrentCode(tx *gorm.DB, email string) (domain.SignInCode, error) {
	history, err := s.lockCodeHistory(tx, email)
	switch {
	case err != nil:
		return domain.SignInCode{}, err
	case len(history) == 0 || history[0].Used || s.now().Sub(history[0].CreatedAt) >= codeLifetime:
		return domain.SignInCode{}, newInvalidCodeError()
	case history[0].FailureCount >= maxFailuresPerCode:
		return domain.SignInCode{}, domain.Errorf(domain.CodeRateLimited, "code had %d wrong attempts; request a new code", maxFailuresPerCode).
			WithField("code").WithLimit(maxFailuresPerCode)
	}
	return history[0], nil
}

// hashCode is keyed because an unkeyed hash of six digits is reversed by trying them all.
func (s *Service) hashCode(email, code string) []byte {
	hash := hmac.New(sha256.New, s.deps.JWTSecret)
	hash.Write([]byte("sign-in code\n" + email + "\n" + code))
	return hash.Sum(nil)
}

func newInvalidCodeError() error {
	return domain.Errorf(domain.CodeInvalidCode, "code is wrong, used or expired").WithField("code")
}

func buildCodeMail(email, language, code string) domain.Mail {
	return domain.Mail{
		To:         email,
		Language:   language,
		Subject:    i18n.Translate(language, "signIn.subject", i18n.Values{"Code": code}),
		Heading:    i18n.Translate(language, "signIn.heading", nil),
		Highlight:  code,
		Paragraphs: []string{i18n.Translate(language, "signIn.body", nil)},
		Footer:     i18n.Translate(language, "signIn.footer", nil),
	}
}
