// Package apitest runs the real router on PostgreSQL for tests, and checks
// every reply against the OpenAPI file.
package apitest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/application"
	"daylift/server/internal/config"
	"daylift/server/internal/logging"
	"daylift/server/internal/service"
)

// StartTime is the initial time of every test clock: Monday 07:30 in New York.
var StartTime = time.Date(2027, time.January, 11, 12, 30, 0, 0, time.UTC)

// PoolSize keeps parallel tests, some with two instances, within PostgreSQL's default of 100 connections.
const PoolSize = 4

// Server is one application instance with a database, a clock and a mailbox of its own.
type Server struct {
	T       testing.TB
	URL     string
	Options application.Options
	// Handler serves URL.
	Handler http.Handler
	// Service runs the background jobs, which tests call directly.
	Service *service.Service
	Clock   *Clock
	Mailbox *Mailbox
}

// StartServer starts an instance after applying each of configure to its options.
func StartServer(t testing.TB, configure ...func(*application.Options)) *Server {
	t.Helper()
	server := &Server{T: t, Clock: &Clock{now: StartTime}, Mailbox: &Mailbox{}}
	server.Options = application.Options{
		Config: config.Config{
			DatabaseURL:      CreateDatabase(t),
			DatabasePoolSize: PoolSize,
			JWTSecret:        "a test secret of at least 32 bytes",
			PhotoDirectory:   t.TempDir(),
			SignUpEnabled:    true,
		},
		Log:    logging.NewLogger(t.Output(), slog.LevelWarn),
		Clock:  server.Clock.Now,
		Mailer: server.Mailbox,
	}
	for _, apply := range configure {
		apply(&server.Options)
	}
	return server.StartInstance()
}

// StartInstance starts another instance on the same database, clock and mailbox.
func (s Server) StartInstance() *Server {
	s.T.Helper()
	app, err := application.New(s.T.Context(), s.Options)
	require.NoError(s.T, err)
	listener := httptest.NewServer(app.Handler)
	s.T.Cleanup(func() {
		listener.Close()
		require.NoError(s.T, app.Close())
	})
	s.URL, s.Handler, s.Service = listener.URL, app.Handler, app.Service
	return &s
}
