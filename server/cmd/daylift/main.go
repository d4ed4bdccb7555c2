// Command daylift runs the Daylift server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"daylift/server/internal/application"
	"daylift/server/internal/config"
	"daylift/server/internal/face"
	"daylift/server/internal/logging"
	"daylift/server/internal/mail"
)

func main() {
	log := logging.NewLogger(os.Stdout, slog.LevelInfo)
	if err := runServer(log); err != nil {
		log.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(log *slog.Logger) error {
	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stopSignals()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	mailer, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return err
	}
	options := application.Options{Config: settings, Log: log, Clock: time.Now, Mailer: mailer}
	if settings.FaceModelDirectory != "" {
		model, err := face.LoadModel(settings.FaceModelDirectory)
		if err != nil {
			return fmt.Errorf("FACE_MODEL_DIRECTORY: %w", err)
		}
		options.FaceAnalyser = face.NewAnalyser(model)
	}
	app, err := application.New(ctx, options)
	if err != nil {
		return err
	}
	scheduler, err := startJobs(ctx, app.Service, log)
	if err != nil {
		return err
	}
	serveError := serveHTTP(ctx, settings.HTTPAddress, app.Handler, log)
	<-scheduler.Stop().Done()
	return errors.Join(serveError, app.Close())
}
