package main

import (
	"context"
	"log/slog"

	"github.com/robfig/cron/v3"

	"daylift/server/internal/service"
)

// job must be safe to run on several instances at once.
type job struct {
	name     string
	schedule string
	run      func(ctx context.Context) error
}

func listJobs(useCases *service.Service) []job {
	return []job{
		{"delete expired credentials", "@hourly", useCases.DeleteExpiredCredentials},
		{"deliver mail", "@every 1s", useCases.DeliverMail},
		{"create progress notices", "@every 10s", useCases.CreateProgressNotices},
		{"extend schedules", "@hourly", useCases.ExtendSchedules},
		{"delete expired notices", "@hourly", useCases.DeleteExpiredNotices},
		{"mail alerts", "@every 15s", useCases.MailAlerts},
		{"delete stale positions", "@every 1m", useCases.DeleteStalePositions},
		{"delete expired face matches", "@hourly", useCases.DeleteExpiredFaceMatches},
	}
}

func startJobs(ctx context.Context, useCases *service.Service, log *slog.Logger) (*cron.Cron, error) {
	cronLog := cron.PrintfLogger(slog.NewLogLogger(log.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLog), cron.Recover(cronLog)))
	for _, job := range listJobs(useCases) {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				log.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return nil, err
		}
	}
	scheduler.Start()
	return scheduler, nil
}
