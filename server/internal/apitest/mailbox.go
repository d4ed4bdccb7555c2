package apitest

import (
	"context"
	"slices"
	"sync"

	"daylift/server/internal/domain"
)

// Mailbox records mail instead of sending it.
type Mailbox struct {
	mutex     sync.Mutex
	mails     []domain.Mail
	sendError error
}

// SendMail implements service.Mailer.
func (m *Mailbox) SendMail(_ context.Context, mail domain.Mail) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError == nil {
		m.mails = append(m.mails, mail)
	}
	return m.sendError
}

// SetSendError makes SendMail fail with err, or succeed again when err is nil.
func (m *Mailbox) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// ListMails returns the mail sent to address, oldest first.
func (m *Mailbox) ListMails(address string) []domain.Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.mails), func(mail domain.Mail) bool { return mail.To != address })
}
