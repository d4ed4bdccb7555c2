//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/domain"
)

// loadTrustedTLSConfig makes httptest's loopback certificate the only root of this test process.
var loadTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

func TestMailIsSentWithTLSAndAuthentication(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "tls"} {
		server := apitest.StartSecureSMTPServer(t, tlsMode, loadTrustedTLSConfig())

		require.NoError(t, sendMail(t, server.Settings, domain.Mail{To: recipient}), tlsMode)
		assert.Len(t, server.ListMessages(recipient), 1, tlsMode)
	}
}

func TestCertificateOfAnotherHostIsRefused(t *testing.T) {
	settings := apitest.StartSecureSMTPServer(t, "starttls", loadTrustedTLSConfig()).Settings
	settings.Host = "localhost"

	assert.ErrorContains(t, sendMail(t, settings, domain.Mail{To: recipient}), "certificate")
}

func TestStartTLSNeverFallsBackToClearText(t *testing.T) {
	server := apitest.StartSMTPServer(t)
	settings := server.Settings
	settings.TLS = "starttls"

	require.ErrorContains(t, sendMail(t, settings, domain.Mail{To: recipient}), "STARTTLS")
	assert.Empty(t, server.ListMessages(recipient))
}
