package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
)

const signInBurst = 1000

func requestCode(server *apitest.Server) apitest.Response {
	return server.NewClient("").Post("/auth/request", apitest.JSON{"email": signInEmail})
}

func failVerification(server *apitest.Server, failureCount int) {
	for range failureCount {
		verifyCode(server, "wrong").RequireError(http.StatusUnauthorized, "invalid_code")
	}
}

// sendEmptyCodeRequest gets 400 unless the IP limit refuses it first.
func sendEmptyCodeRequest(server *apitest.Server, forwardedFor string) int {
	return server.NewClient("").SendRequest(http.MethodPost, "/auth/request", http.Header{"X-Forwarded-For": {forwardedFor}}, nil).Status
}

func exhaustIPLimit(server *apitest.Server, forwardedFor string) {
	for range signInBurst {
		require.Equal(server.T, http.StatusBadRequest, sendEmptyCodeRequest(server, forwardedFor))
	}
}

func TestCorrectCodeIsRefusedAfterFiveFailures(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	code := server.RequestCode(signInEmail)

	failVerification(server, 5)

	assert.Equal(t, new("code"), verifyCode(server, code).RequireError(http.StatusTooManyRequests, "rate_limited").Field)
}

func TestConcurrentGuessesShareAttemptLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.RequestCode(signInEmail)

	statuses := collectStatuses(7, func(int) apitest.Response { return verifyCode(server, "wrong") })

	assert.Equal(t, []int{401, 401, 401, 401, 401, 429, 429}, statuses)
}

func TestAddressGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	statuses := collectStatuses(6, func(int) apitest.Response { return requestCode(server) })
	server.Clock.Advance(time.Hour)

	assert.Equal(t, []int{202, 202, 202, 202, 202, 429}, statuses)
	requestCode(server).RequireSuccess()
}

func TestTwentyFailuresBlockAddressForOneDay(t *testing.T) {
	t.Parallel()
	server := startServerWithInvitedUser(t)
	for range 4 {
		server.RequestCode(signInEmail)
		failVerification(server, 5)
	}

	server.Clock.Advance(23 * time.Hour)
	require.NoError(t, server.Service.DeleteExpiredCredentials(t.Context()))
	assert.Equal(t, new(20), requestCode(server).RequireError(http.StatusTooManyRequests, "rate_limited").Limit)

	server.Clock.Advance(time.Hour)
	verifyCode(server, server.RequestCode(signInEmail)).RequireSuccess()
}

func TestIPLimitIgnoresHeaderOfUntrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	exhaustIPLimit(server, "192.0.2.1")

	assert.Equal(t, http.StatusTooManyRequests, sendEmptyCodeRequest(server, "192.0.2.2"))
	server.Clock.Advance(time.Second)
	assert.Equal(t, http.StatusBadRequest, sendEmptyCodeRequest(server, "192.0.2.2"))
}

func TestIPLimitAppliesToEachNetworkBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(options *application.Options) { options.Config.TrustedProxies = []string{"127.0.0.1"} })

	exhaustIPLimit(server, "2001:db8:0:1::1")

	assert.Equal(t, http.StatusTooManyRequests, sendEmptyCodeRequest(server, "2001:db8:0:1::2"))
	assert.Equal(t, http.StatusBadRequest, sendEmptyCodeRequest(server, "2001:db8:0:2::1"))
}
