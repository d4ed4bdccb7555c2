package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
)

const sessionLifetime = 30 * 24 * time.Hour

func TestLogoutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	first := server.CreateOrganisation()
	second := server.SignIn(first.User.Email, nil)

	first.Post("/auth/logout", nil).RequireSuccess()

	first.Get("/users/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	second.Get("/users/me").RequireSuccess()
}

func TestSessionLastsThirtyDaysFromLastUse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	account := server.CreateOrganisation()

	for range 2 {
		server.Clock.Advance(sessionLifetime - time.Minute)
		account.Get("/users/me").RequireSuccess()
	}
	server.Clock.Advance(sessionLifetime)

	account.Get("/users/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestCleanupDeletesOnlyExpiredCodesAndSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateOrganisation()
	server.Clock.Advance(sessionLifetime)
	current := server.CreateOrganisation()

	require.NoError(t, server.Service.DeleteExpiredCredentials(t.Context()))

	var owners []string
	require.NoError(t, server.OpenDatabase().Raw("SELECT email FROM sign_in_codes UNION ALL SELECT user_id::text FROM sessions").Scan(&owners).Error)
	assert.ElementsMatch(t, []string{current.User.Email, current.User.ID.String()}, owners)
}
