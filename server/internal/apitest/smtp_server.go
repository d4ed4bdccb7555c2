package apitest

import (
	"crypto/tls"
	"io"
	"log"
	"net"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/config"
)

// SMTPServer is a real SMTP server on loopback that records what it accepts.
type SMTPServer struct {
	Settings config.SMTP
	// RejectedAddress, when set, is refused as a recipient.
	RejectedAddress atomic.Value

	t         testing.TB
	tlsConfig *tls.Config
	server    *smtp.Server
	listener  net.Listener

	mutex             sync.Mutex
	messagesByAddress map[string][]string
}

// StartSMTPServer listens on a free port until the test ends, without TLS or authentication.
func StartSMTPServer(t testing.TB) *SMTPServer {
	return startSMTPServer(t, config.SMTP{TLS: "none"}, nil)
}

// StartSecureSMTPServer requires the credentials in its Settings, over TLS. tlsMode is a value of SMTP_TLS.
func StartSecureSMTPServer(t testing.TB, tlsMode string, tlsConfig *tls.Config) *SMTPServer {
	return startSMTPServer(t, config.SMTP{TLS: tlsMode, Username: "daylift", Password: "a test password"}, tlsConfig)
}

func startSMTPServer(t testing.TB, settings config.SMTP, tlsConfig *tls.Config) *SMTPServer {
	settings.Host, settings.From = "127.0.0.1", "Daylift <daylift@example.com>"
	recorder := &SMTPServer{Settings: settings, t: t, tlsConfig: tlsConfig, messagesByAddress: map[string][]string{}}
	recorder.Start()
	recorder.Settings.Port = uint16(recorder.listener.Addr().(*net.TCPAddr).Port)
	t.Cleanup(recorder.Stop)
	return recorder
}

// Start listens on the port of Settings, after Stop.
func (s *SMTPServer) Start() {
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", net.JoinHostPort(s.Settings.Host, strconv.Itoa(int(s.Settings.Port))))
	require.NoError(s.t, err)
	if s.Settings.TLS == "tls" {
		listener = tls.NewListener(listener, s.tlsConfig)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{server: s}, nil }))
	server.TLSConfig = s.tlsConfig
	// A killed client resets its connections, which is no failure of a test.
	server.ErrorLog = log.New(io.Discard, "", 0)
	s.server, s.listener = server, listener
	go func() { _ = server.Serve(listener) }()
}

// Stop closes the port and every connection.
func (s *SMTPServer) Stop() {
	// Close misses the listener when the goroutine of Start has not registered it yet.
	_, _ = s.server.Close(), s.listener.Close()
}

// ListMessages returns the raw messages accepted for address, oldest first.
func (s *SMTPServer) ListMessages(address string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messagesByAddress[address])
}

type smtpSession struct {
	server                        *SMTPServer
	username, password, recipient string
}

func (*smtpSession) Reset()                   {}
func (*smtpSession) Logout() error            { return nil }
func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.username, s.password = username, password
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.username != s.server.Settings.Username || s.password != s.server.Settings.Password {
		return smtp.ErrAuthRequired
	}
	return nil
}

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
