package httpapi_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/domain"
)

// deliverAlertMails runs the alert and outbox jobs, and returns the alert mail that recipient has received.
func deliverAlertMails(t *testing.T, recipient apitest.Account) []domain.Mail {
	server := recipient.Server
	require.NoError(t, server.Service.MailAlerts(t.Context()))
	require.NoError(t, server.Service.DeliverMail(t.Context()))
	return slices.DeleteFunc(server.Mailbox.ListMails(recipient.User.Email), func(mail domain.Mail) bool {
		return !strings.Contains(strings.Join(mail.Paragraphs, " "), "Northside")
	})
}

func TestNotStartedIsMailedOnceByTwoInstances(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	require.Empty(t, deliverAlertMails(t, fixture.Coordinator))
	fixture.Server.Clock.Advance(10 * time.Minute)
	errs := make(chan error)

	for _, server := range []*apitest.Server{fixture.Server, fixture.Server.StartInstance()} {
		go func() { errs <- server.Service.MailAlerts(t.Context()) }()
	}
	require.NoError(t, <-errs)
	require.NoError(t, <-errs)

	mails := deliverAlertMails(t, fixture.Coordinator)
	require.Len(t, mails, 1)
	require.Equal(t, "Northside has not started", mails[0].Subject)
	require.Contains(t, mails[0].Paragraphs[0], "7:30")
}

func TestNobodyHomeIsMailedInTheCoordinatorsLanguage(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("afternoon")
	fixture.Coordinator.Patch("/users/me", apitest.JSON{"language": "es"}).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.SendManualEvent("handoverFailed", fixture.Ana, nil).RequireSuccess()

	mails := deliverAlertMails(t, fixture.Coordinator)

	require.Len(t, mails, 1)
	require.Equal(t, "Nadie en casa para recibir a Ana Ruiz", mails[0].Subject)
	require.Contains(t, mails[0].Paragraphs, "Llame a Rosa Ruiz al 555 0199.")
}

func TestRideLimitIsMailedOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()
	fixture.Server.Clock.Advance(61 * time.Minute)
	deliverAlertMails(t, fixture.Coordinator)
	fixture.Server.Clock.Advance(time.Minute)

	mails := deliverAlertMails(t, fixture.Coordinator)

	require.Len(t, mails, 1)
	require.Equal(t, "Ana Ruiz has been on board for 61 min", mails[0].Subject)
}

func TestAlertIsMailedOnlyToCoordinatorsWithEmailEnabled(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")
	colleague := fixture.Coordinator.CreateUser(apitest.JSON{"role": "coordinator", "displayName": "Omar Haddad"})
	fixture.Coordinator.Patch("/users/me", apitest.JSON{"noticeSettings": apitest.JSON{"emailEnabled": false, "disabledKinds": []string{}}}).RequireSuccess()
	fixture.Server.Clock.Advance(10 * time.Minute)

	require.Len(t, deliverAlertMails(t, colleague), 1)
	require.Empty(t, deliverAlertMails(t, fixture.Coordinator))
	require.Empty(t, deliverAlertMails(t, fixture.Driver))
}
