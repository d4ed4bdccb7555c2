package httpapi_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/logging"
	"daylift/server/internal/openapi"
)

func startLoggedServer(t *testing.T) (*apitest.Server, *apitest.LogBuffer) {
	log := &apitest.LogBuffer{}
	return startTenantServer(t, func(options *application.Options) { options.Log = logging.NewLogger(log, slog.LevelDebug) }), log
}

// waitForLogLine is needed because the line is written after the reply.
func waitForLogLine(t *testing.T, log *apitest.LogBuffer, response apitest.Response) {
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Contains(t, log.String(), `"requestId":"`+response.Header.Get("X-Request-Id")+`"`)
	}, 30*time.Second, 10*time.Millisecond)
}

func TestLogHoldsNoCredentialOrPersonalData(t *testing.T) {
	t.Parallel()
	server, log := startLoggedServer(t)
	owner := createTenant(t, *server, "Alpha")
	code := server.RequestCode(owner.Driver.User.Email)

	for _, operation := range owner.listOperations() {
		sample := owner.prepareSample(operation)
		if len(sample.listFields()) > 0 {
			waitForLogLine(t, log, sample.sendAsOwner(operation, owner))
		}
	}

	for _, secret := range []string{owner.marker, "@example.com", "555 0142", "-71.", "04A224B2C35E80", owner.Ana.QrToken, owner.Driver.Token, owner.Coordinator.Token} {
		assert.NotContains(t, log.String(), secret)
	}
	assert.NotRegexp(t, `[" ]`+code+`[" ]`, log.String())
}

func TestFailedQueryIsLoggedWithoutItsValues(t *testing.T) {
	t.Parallel()
	server, log := startLoggedServer(t)
	coordinator := server.CreateOrganisation()
	require.NoError(t, server.OpenDatabase().Exec("ALTER TABLE passengers ADD CHECK (name::integer > 0)").Error)

	response := coordinator.Post("/passengers", apitest.JSON{"name": "Ana Ruiz"})

	response.RequireError(http.StatusInternalServerError, openapi.ErrorCodeInternalError)
	waitForLogLine(t, log, response)
	assert.Contains(t, log.String(), "SQLSTATE 22P02")
	assert.NotContains(t, log.String()+string(response.Body), "Ana Ruiz")
}

func TestClientDisconnectionIsNotLoggedAsError(t *testing.T) {
	t.Parallel()
	server, log := startLoggedServer(t)
	ctx, disconnect := context.WithCancel(t.Context())
	request := httptest.NewRequestWithContext(ctx, http.MethodGet, "/passengers", nil)
	request.Header.Set("Authorization", "Bearer "+server.CreateOrganisation().Token)
	disconnect()

	server.Handler.ServeHTTP(httptest.NewRecorder(), request)

	assert.Contains(t, log.String(), `"status":499`)
	assert.NotContains(t, log.String(), `"level":"ERROR"`)
}
