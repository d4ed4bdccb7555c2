// Package application wires the server's parts together, for the command and for tests.
package application

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"daylift/server/internal/config"
	"daylift/server/internal/database"
	"daylift/server/internal/httpapi"
	"daylift/server/internal/photo"
	"daylift/server/internal/push"
	"daylift/server/internal/service"
)

// Options is what the command and the tests supply differently.
type Options struct {
	Config config.Config
	Log    *slog.Logger
	Clock  func() time.Time
	Mailer service.Mailer
	// FaceAnalyser is nil to disable face matching.
	FaceAnalyser service.FaceAnalyser
}

// Application is a migrated, wired server that does not listen yet.
type Application struct {
	Handler http.Handler
	Service *service.Service
	// Close releases the application's connections.
	Close func() error
}

// New connects to the database, migrates it and builds the HTTP handler.
func New(ctx context.Context, options Options) (*Application, error) {
	photos, err := photo.NewStore(options.Config.PhotoDirectory)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(options.Config.DatabaseURL, options.Config.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		return nil, err
	}

	hub := push.NewHub(options.Log, push.DefaultTimeouts)
	broker, err := push.StartBroker(ctx, pool, options.Config.DatabaseURL, hub, options.Log)
	if err != nil {
		return nil, err
	}
	closeConnections := func() error {
		broker.Close()
		hub.Close()
		return pool.Close()
	}

	useCases := service.New(service.Dependencies{
		DB:    db,
		Log:   options.Log,
		Clock: options.Clock,

		JWTSecret:     []byte(options.Config.JWTSecret),
		SignUpEnabled: options.Config.SignUpEnabled,

		Mailer:       options.Mailer,
		Photos:       photos,
		Publisher:    broker,
		FaceAnalyser: options.FaceAnalyser,
	})
	handler, err := httpapi.NewRouter(httpapi.Dependencies{
		Service:        useCases,
		Hub:            hub,
		Log:            options.Log,
		Clock:          options.Clock,
		TrustedProxies: options.Config.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	return &Application{Handler: handler, Service: useCases, Close: closeConnections}, nil
}
