package push

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

const testTimeout = 20 * time.Second

var (
	coordinator = domain.Subscriber{Principal: domain.Principal{OrgID: uuid.New(), UserID: uuid.New(), Role: domain.RoleCoordinator}}
	planUpdate  = domain.LiveUpdate{OrgID: coordinator.OrgID, Kind: domain.UpdatePlan}
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

type hubFixture struct {
	*Hub
	t   *testing.T
	url string
	// authenticationError is returned by the authenticator when set.
	authenticationError atomic.Pointer[error]
}

func startHub(t *testing.T, configure func(*Timeouts)) *hubFixture {
	timeouts := Timeouts{Greeting: time.Hour, Write: time.Hour, PingInterval: time.Hour, SessionCheckInterval: time.Hour}
	if configure != nil {
		configure(&timeouts)
	}
	fixture := &hubFixture{Hub: NewHub(slog.New(slog.DiscardHandler), timeouts), t: t}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		connection, err := (&websocket.Upgrader{}).Upgrade(writer, request, nil)
		if assert.NoError(t, err) {
			fixture.AcceptConnection(connection, fixture.authenticate)
		}
	}))
	t.Cleanup(server.Close)
	t.Cleanup(fixture.Close)
	fixture.url = "ws" + strings.TrimPrefix(server.URL, "http")
	return fixture
}

func (f *hubFixture) authenticate(context.Context, string) (domain.Subscriber, error) {
	if err := f.authenticationError.Load(); err != nil {
		return domain.Subscriber{}, *err
	}
	return coordinator, nil
}

func (f *hubFixture) dialSocket() *websocket.Conn {
	connection, response, err := websocket.DefaultDialer.Dial(f.url, nil)
	require.NoError(f.t, err)
	require.NoError(f.t, response.Body.Close())
	f.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(f.t, connection.SetReadDeadline(time.Now().Add(testTimeout)))
	return connection
}

func (f *hubFixture) openSocket() *websocket.Conn {
	connection := f.dialSocket()
	require.NoError(f.t, connection.WriteJSON(openapi.SocketGreeting{Token: "token"}))
	require.Equal(f.t, openapi.SocketTopicReady, f.readTopic(connection))
	return connection
}

func (f *hubFixture) readTopic(connection *websocket.Conn) openapi.SocketTopic {
	var message openapi.SocketMessage
	require.NoError(f.t, connection.ReadJSON(&message))
	return message.Topic
}

func (f *hubFixture) readCloseCode(connection *websocket.Conn) int {
	_, _, err := connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(f.t, err, &closeError)
	return closeError.Code
}

func (f *hubFixture) countSockets() int {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return len(f.subscribersByOrganisation[coordinator.OrgID])
}

func TestSocketWithoutGreetingIsClosed(t *testing.T) {
	hub := startHub(t, func(timeouts *Timeouts) { timeouts.Greeting = time.Millisecond })

	assert.Equal(t, websocket.ClosePolicyViolation, hub.readCloseCode(hub.dialSocket()))
}

func TestOversizedGreetingIsRefused(t *testing.T) {
	hub := startHub(t, nil)
	connection := hub.dialSocket()

	require.NoError(t, connection.WriteJSON(openapi.SocketGreeting{Token: strings.Repeat("x", maxGreetingBytes)}))

	assert.Equal(t, websocket.CloseMessageTooBig, hub.readCloseCode(connection))
}

func TestSecondClientMessageClosesSocket(t *testing.T) {
	hub := startHub(t, nil)
	connection := hub.openSocket()

	require.NoError(t, connection.WriteJSON(openapi.SocketGreeting{Token: "another token"}))

	assert.Equal(t, websocket.ClosePolicyViolation, hub.readCloseCode(connection))
}

func TestDatabaseFailureIsNotReportedAsRevocation(t *testing.T) {
	hub := startHub(t, nil)
	hub.authenticationError.Store(new(errors.New("connection refused")))
	connection := hub.dialSocket()

	require.NoError(t, connection.WriteJSON(openapi.SocketGreeting{Token: "token"}))

	assert.Equal(t, websocket.CloseTryAgainLater, hub.readCloseCode(connection))
}

func TestExpiredSessionClosesSocketWithoutAccessUpdate(t *testing.T) {
	hub := startHub(t, func(timeouts *Timeouts) { timeouts.SessionCheckInterval = time.Millisecond })
	connection := hub.openSocket()

	hub.authenticationError.Store(new(error(domain.Errorf(domain.CodeUnauthenticated, "expired"))))

	assert.Equal(t, CloseUnauthenticated, hub.readCloseCode(connection))
}

func TestSocketWithoutPongIsRemoved(t *testing.T) {
	hub := startHub(t, func(timeouts *Timeouts) { timeouts.PingInterval = 200 * time.Millisecond })

	// A client answers pings only while it reads.
	hub.openSocket()

	assert.Eventually(t, func() bool { return hub.countSockets() == 0 }, testTimeout, time.Millisecond)
}

func TestSlowSocketIsRemovedWhileAnotherGetsEveryMessage(t *testing.T) {
	hub := startHub(t, nil)
	hub.openSocket()
	readingConnection := hub.openSocket()
	require.NoError(t, readingConnection.SetReadDeadline(time.Now().Add(5*testTimeout)))
	tripUpdate := domain.LiveUpdate{OrgID: coordinator.OrgID, Kind: domain.UpdateTrip, TripID: new(uuid.New())}

	for hub.countSockets() == 2 {
		for range maxQueuedMessages / 2 {
			hub.DispatchUpdate(tripUpdate)
		}
		for range maxQueuedMessages / 2 {
			require.Equal(t, openapi.SocketTopicTrips, hub.readTopic(readingConnection))
		}
	}

	hub.DispatchUpdate(planUpdate)
	assert.Equal(t, openapi.SocketTopicTrips, hub.readTopic(readingConnection))
}

func TestShutdownClosesSockets(t *testing.T) {
	hub := startHub(t, nil)
	connection := hub.openSocket()

	hub.Close()

	assert.Equal(t, websocket.CloseGoingAway, hub.readCloseCode(connection))
}
