package apitest

import (
	"io"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/config"
)

// SMTPServer is a real SMTP server on loopback that records what it accepts.
type SMTPServer struct {
	Settings config.SMTP
	// IsDown makes the server refuse every session.
	IsDown atomic.Bool
	// RejectedAddress, when set, is refused as a recipient.
	RejectedAddress atomic.Value

	mutex             sync.Mutex
	messagesByAddress map[string][]string
}

// StartSMTPServer listens on a free port until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	recorder := &SMTPServer{
		Settings:          config.SMTP{Host: "127.0.0.1", Port: uint16(listener.Addr().(*net.TCPAddr).Port), From: "daylift@example.com", TLS: "none"},
		messagesByAddress: map[string][]string{},
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if recorder.IsDown.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
		}
		return &smtpSession{server: recorder}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return recorder
}

// ListMessages returns the raw messages accepted for address, oldest first.
func (s *SMTPServer) ListMessages(address string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messagesByAddress[address])
}

type smtpSession struct {
	server    *SMTPServer
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if s.server.RejectedAddress.Load() == address {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + address}
	}
	s.recipient = address
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messagesByAddress[s.recipient] = append(s.server.messagesByAddress[s.recipient], string(content))
	return err
}
