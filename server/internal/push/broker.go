package push

import (
	"context"
	"database/sql"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"daylift/server/internal/domain"
)

const (
	channelName      = "live_updates"
	maxQueuedUpdates = 4096
	// batchInterval is the pause after each NOTIFY. A transaction that notifies takes a
	// database-wide lock at commit, so a burst of updates shares one.
	batchInterval = 10 * time.Millisecond
	notifyTimeout = 5 * time.Second
)

// Broker carries updates to the hubs of all instances with PostgreSQL's LISTEN and NOTIFY.
type Broker struct {
	pool       *sql.DB
	log        *slog.Logger
	updates    chan domain.LiveUpdate
	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// StartBroker publishes through pool and listens on a connection of its own to databaseURL.
// It returns once hub receives updates.
func StartBroker(ctx context.Context, pool *sql.DB, databaseURL string, hub *Hub, log *slog.Logger) (*Broker, error) {
	// The broker outlives ctx, so that the requests that drain at shutdown still publish.
	brokerContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	broker := &Broker{pool: pool, log: log, updates: make(chan domain.LiveUpdate, maxQueuedUpdates), cancel: cancel}
	listening := make(chan struct{})
	broker.goroutines.Go(func() { listenForUpdates(brokerContext, databaseURL, hub, log, listening) })
	broker.goroutines.Go(func() { broker.publishBatches(brokerContext) })
	select {
	case <-listening:
		return broker, nil
	case <-ctx.Done():
		broker.Close()
		return nil, ctx.Err()
	}
}

// PublishUpdate implements service.Publisher. It drops update when the queue is full.
func (b *Broker) PublishUpdate(update domain.LiveUpdate) {
	select {
	case b.updates <- update:
	default:
		b.log.Warn("live update dropped", "maxQueuedUpdates", maxQueuedUpdates)
	}
}

// Close publishes the queued updates and stops the broker.
func (b *Broker) Close() {
	b.cancel()
	b.goroutines.Wait()
}

func (b *Broker) publishBatches(ctx context.Context) {
	for ctx.Err() == nil || len(b.updates) > 0 {
		select {
		case first := <-b.updates:
			batch := []domain.LiveUpdate{first}
			for range len(b.updates) {
				batch = append(batch, <-b.updates)
			}
			if err := b.notifyInstances(context.WithoutCancel(ctx), batch); err != nil {
				b.log.Error("live updates not published", "updateCount", len(batch), "error", err)
			}
			time.Sleep(batchInterval)
		case <-ctx.Done():
		}
	}
}

// notifyInstances sends one notification for each update. PostgreSQL merges identical ones.
func (b *Broker) notifyInstances(ctx context.Context, batch []domain.LiveUpdate) error {
	ctx, cancel := context.WithTimeout(ctx, notifyTimeout)
	defer cancel()
	payloads, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	_, err = b.pool.ExecContext(ctx, "SELECT pg_notify($1, value::text) FROM json_array_elements($2)", channelName, payloads)
	return err
}
