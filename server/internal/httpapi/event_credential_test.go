package httpapi_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
)

func TestScannedCredentialIsNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })
	fixture := apitest.StartServer(t, func(options *application.Options) {
		options.Log = slog.New(slog.NewTextHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}).CreateStartedTrip("morning")

	refusal := fixture.ScanCard("pickup", fixture.Ben, apitest.JSON{"credential": fixture.Ana.QrToken})
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	var storedRows string
	require.NoError(t, fixture.Server.OpenDatabase().Raw("SELECT json_agg(events)::text FROM verification_events events").Scan(&storedRows).Error)
	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, storedRows, "wrong_passenger")
	require.NotContains(t, storedRows+string(log)+string(refusal.Body), fixture.Ana.QrToken)
}
