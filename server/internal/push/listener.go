package push

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"daylift/server/internal/domain"
)

const reconnectDelay = time.Second

// listenForUpdates passes notifications to hub until ctx ends. It closes listening after the first LISTEN.
func listenForUpdates(ctx context.Context, databaseURL string, hub *Hub, log *slog.Logger, listening chan<- struct{}) {
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, databaseURL) },
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				log.Error("live update listener failed", "error", err)
			}
		},
	}
	listener.Handle(channelName, updateHandler{hub: hub, reportListening: sync.OnceFunc(func() { close(listening) })})
	// Listen reconnects after every failure, and returns only the error of ctx.
	_ = listener.Listen(ctx)
}

type updateHandler struct {
	hub             *Hub
	reportListening func()
}

func (h updateHandler) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	var update domain.LiveUpdate
	if err := json.Unmarshal([]byte(notification.Payload), &update); err != nil {
		return err
	}
	h.hub.DispatchUpdate(update)
	return nil
}

// HandleBacklog runs after each LISTEN. PostgreSQL keeps no notification for a listener that was away.
func (h updateHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.hub.RestartSockets()
	h.reportListening()
	return nil
}
