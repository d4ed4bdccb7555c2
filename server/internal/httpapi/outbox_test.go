package httpapi_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/domain"
	"daylift/server/internal/mail"
	"daylift/server/internal/openapi"
)

// startSMTPInstance starts a second instance whose outbox job sends to a real SMTP server.
func startSMTPInstance(f *followedTrip) (*apitest.SMTPServer, func()) {
	smtpServer := apitest.StartSMTPServer(f.T)
	sender, err := mail.NewSender(smtpServer.Settings)
	require.NoError(f.T, err)
	server := *f.Server
	server.Options.Mailer = sender
	instance := server.StartInstance()
	return smtpServer, func() { require.NoError(f.T, instance.Service.DeliverMail(f.T.Context())) }
}

type mailerFunc func(mail domain.Mail) error

func (send mailerFunc) SendMail(_ context.Context, mail domain.Mail) error { return send(mail) }

func TestMailQueuedDuringSMTPOutageArrivesAfterwards(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	smtpServer, deliverMail := startSMTPInstance(f)
	smtpServer.Stop()
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	deliverMail()
	require.Empty(t, smtpServer.ListMessages(f.family.User.Email))

	smtpServer.Start()
	f.Clock.Advance(time.Minute)
	deliverMail()

	messages := smtpServer.ListMessages(f.family.User.Email)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0], "Subject: Ben Okafor was picked up")
}

func TestNoticeMailHasPlainAndHTMLParts(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	smtpServer, deliverMail := startSMTPInstance(f)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	deliverMail()

	assert.Regexp(t, `(?s)text/plain.*text/html`, smtpServer.ListMessages(f.family.User.Email)[0])
}

func TestRejectedAddressBlocksNoOtherMail(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	smtpServer, deliverMail := startSMTPInstance(f)
	smtpServer.RejectedAddress.Store(f.Coordinator.CreateFamilyMember(f.Ben.ID).User.Email)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	deliverMail()

	assert.Len(t, smtpServer.ListMessages(f.family.User.Email), 1)
}

func TestFailedMailWaitsTwiceAsLongEachTime(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	var attemptOffsets []time.Duration
	f.Options.Mailer = mailerFunc(func(domain.Mail) error {
		attemptOffsets = append(attemptOffsets, f.Clock.Now().Sub(apitest.StartTime))
		return errors.New("connection refused")
	})
	instance := f.StartInstance()
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	for range 10 {
		require.NoError(t, instance.Service.DeliverMail(t.Context()))
		f.Clock.Advance(5 * time.Second)
	}

	assert.Equal(t, []time.Duration{0, 5 * time.Second, 15 * time.Second, 35 * time.Second}, attemptOffsets)
}

func TestMailInFlightIsNotSentByAnotherInstance(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	sending, released := make(chan struct{}), make(chan struct{})
	f.Options.Mailer = mailerFunc(func(domain.Mail) error {
		close(sending)
		<-released
		return nil
	})
	slowInstance := f.StartInstance()
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	var delivery sync.WaitGroup
	delivery.Go(func() { assert.NoError(t, slowInstance.Service.DeliverMail(t.Context())) })
	<-sending

	assert.Empty(t, f.deliverFamilyMails())

	close(released)
	delivery.Wait()
}

func TestDeliveredMailIsNotSentAgain(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	f.deliverFamilyMails()

	f.Clock.Advance(time.Hour)

	assert.Len(t, f.deliverFamilyMails(), 1)
}

func TestDeliveryFailureLogsNoAddress(t *testing.T) {
	t.Parallel()
	var log apitest.LogBuffer
	f := startFollowedTrip(t, openapi.RouteTypeMorning, func(options *application.Options) {
		options.Log = slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelWarn}))
	})
	smtpServer, deliverMail := startSMTPInstance(f)
	smtpServer.RejectedAddress.Store(f.family.User.Email)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	deliverMail()

	assert.Contains(t, log.String(), "SMTP status 550")
	assert.NotContains(t, log.String(), f.family.User.Email)
}

func TestQueuedMailIsCheckedAgainAtDelivery(t *testing.T) {
	t.Parallel()
	changes := map[string]func(f *followedTrip){
		"passenger unlinked": func(f *followedTrip) { f.updateFamilyMember(apitest.JSON{"linkedPassengerIds": []uuid.UUID{}}) },
		"user deactivated":   func(f *followedTrip) { f.updateFamilyMember(apitest.JSON{"active": false}) },
		"e-mail turned off":  func(f *followedTrip) { f.saveNoticeSettings(false) },
		"kind turned off":    func(f *followedTrip) { f.saveNoticeSettings(true, "pickedUp") },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFollowedTrip(t, openapi.RouteTypeMorning)
			f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

			applyChange(f)

			assert.Empty(t, f.deliverFamilyMails())
		})
	}
}

func TestObsoleteStopNextMailIsDiscarded(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.reportProgress(1, 0)
	require.Equal(t, []openapi.NoticeKind{"stopNext"}, f.listNoticeKinds())

	f.Clock.Advance(time.Hour)

	assert.Empty(t, f.deliverFamilyMails())
}

func TestNoticeMailUsesLanguageAtDelivery(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	f.family.Patch("/users/me", apitest.JSON{"language": "es"}).RequireSuccess()

	actual := f.deliverFamilyMails()[0]
	assert.Equal(t, "Han recogido a Ben Okafor", actual.Subject)
	assert.Contains(t, actual.Paragraphs, "Registrado el 11 de enero, 07:30 h.")
}
