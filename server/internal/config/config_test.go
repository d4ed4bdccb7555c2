package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://localhost/daylift",
		"HTTP_ADDRESS":    "127.0.0.1:8080",
		"JWT_SECRET":      strings.Repeat("s", 32),
		"SMTP_HOST":       "mail.example.com",
		"SMTP_PORT":       "587",
		"SMTP_FROM":       "Daylift <daylift@example.com>",
		"PHOTO_DIRECTORY": "photos",
	}
}

func TestDefaultsRequireTLSAndTrustNoProxy(t *testing.T) {
	actual, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "starttls", actual.SMTP.TLS)
	assert.Empty(t, actual.TrustedProxies)
	assert.True(t, actual.SignUpEnabled)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, variable := range []string{"DATABASE_POOL_SIZE=many", "DATABASE_POOL_SIZE=0", "JWT_SECRET=short", "HTTP_ADDRESS=8080", "SMTP_PORT=smtp", "SMTP_PORT=0", "SMTP_FROM=daylift", "SMTP_TLS=yes", "SIGN_UP_ENABLED=maybe"} {
		name, value, _ := strings.Cut(variable, "=")
		environment := buildEnvironment()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}
