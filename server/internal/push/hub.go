// Package push delivers live updates to WebSocket clients, across server instances.
//
// A Broker carries each update to every instance through PostgreSQL, and each
// instance's Hub tells the sockets that it concerns what to refetch.
package push

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"daylift/server/internal/domain"
)

// Authenticator returns the user that token names. A *domain.Error means that the token is invalid or revoked.
type Authenticator func(ctx context.Context, token string) (domain.Subscriber, error)

// Timeouts bounds the time that a socket may stay silent.
type Timeouts struct {
	Greeting time.Duration
	Write    time.Duration
	// PingInterval is half of the time after which a socket without a pong is closed.
	PingInterval time.Duration
	// SessionCheckInterval bounds the life of a socket whose session expired, or whose access update was lost.
	SessionCheckInterval time.Duration
}

// DefaultTimeouts pings often enough for proxies that close a connection after 60 idle seconds.
var DefaultTimeouts = Timeouts{
	Greeting:             10 * time.Second,
	Write:                10 * time.Second,
	PingInterval:         30 * time.Second,
	SessionCheckInterval: 5 * time.Minute,
}

// Hub holds the sockets of one instance.
type Hub struct {
	log      *slog.Logger
	timeouts Timeouts
	ctx      context.Context
	cancel   context.CancelFunc
	sockets  sync.WaitGroup

	mutex                     sync.Mutex
	subscribersByOrganisation map[uuid.UUID]map[*socket]domain.Subscriber
}

// NewHub returns a Hub without sockets.
func NewHub(log *slog.Logger, timeouts Timeouts) *Hub {
	ctx, cancel := context.WithCancel(context.Background())
	return &Hub{
		log: log, timeouts: timeouts, ctx: ctx, cancel: cancel,
		subscribersByOrganisation: map[uuid.UUID]map[*socket]domain.Subscriber{},
	}
}

// AcceptConnection takes ownership of connection and serves it in the background.
func (h *Hub) AcceptConnection(connection *websocket.Conn, authenticate Authenticator) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.ctx.Err() != nil {
		_ = connection.Close()
		return
	}
	h.sockets.Go(newSocket(h, connection, authenticate).serve)
}

// DispatchUpdate queues a message for each socket that update concerns. It never waits for a socket.
func (h *Hub) DispatchUpdate(update domain.LiveUpdate) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for socket, subscriber := range h.subscribersByOrganisation[update.OrgID] {
		if update.Kind == domain.UpdateAccess && slices.Contains(update.UserIDs, subscriber.UserID) {
			socket.requestSessionCheck()
		} else if message := selectMessage(update, subscriber, socket.pushID); message != nil {
			socket.enqueueMessage(message)
		}
	}
}

// RestartSockets closes every subscribed socket, after updates may have been lost. The clients
// reconnect with jitter, which checks their sessions and spreads their refetches over time.
func (h *Hub) RestartSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByOrganisation {
		for socket := range subscribers {
			socket.close(websocket.CloseServiceRestart)
		}
	}
}

// Close closes every socket and waits for their goroutines.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.cancel()
	h.mutex.Unlock()
	h.sockets.Wait()
}

func (h *Hub) subscribeSocket(subscribed *socket, subscriber domain.Subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribersByOrganisation[subscriber.OrgID] == nil {
		h.subscribersByOrganisation[subscriber.OrgID] = map[*socket]domain.Subscriber{}
	}
	h.subscribersByOrganisation[subscriber.OrgID][subscribed] = subscriber
}

func (h *Hub) unsubscribeSocket(subscribed *socket, orgID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribersByOrganisation[orgID], subscribed)
	if len(h.subscribersByOrganisation[orgID]) == 0 {
		delete(h.subscribersByOrganisation, orgID)
	}
}
