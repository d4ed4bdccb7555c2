package push

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// CloseUnauthenticated is the close code for a session that is invalid or revoked.
const CloseUnauthenticated = 4401

const (
	maxGreetingBytes  = 2048
	maxQueuedMessages = 64
	closeFrameTimeout = time.Second
)

// socket is one client. The goroutine that runs serve writes; a second one reads control frames.
type socket struct {
	hub          *Hub
	connection   *websocket.Conn
	authenticate Authenticator
	token        string
	pushID       string
	orgID        uuid.UUID

	messages      chan *openapi.SocketMessage
	sessionChecks chan struct{}
	// ctx ends when the socket must close. Its cause holds the close code.
	ctx    context.Context
	cancel context.CancelCauseFunc
}

func newSocket(hub *Hub, connection *websocket.Conn, authenticate Authenticator) *socket {
	ctx, cancel := context.WithCancelCause(hub.ctx)
	return &socket{
		hub: hub, connection: connection, authenticate: authenticate, ctx: ctx, cancel: cancel,
		messages: make(chan *openapi.SocketMessage, maxQueuedMessages), sessionChecks: make(chan struct{}, 1),
	}
}

func (s *socket) serve() {
	// Closing the connection from another goroutine also interrupts a blocked read or write.
	disconnected := make(chan struct{})
	context.AfterFunc(s.ctx, func() {
		defer close(disconnected)
		s.disconnect()
	})
	defer func() {
		s.hub.unsubscribeSocket(s, s.orgID)
		<-disconnected
	}()

	if err := s.readGreeting(); err != nil {
		s.close(websocket.ClosePolicyViolation)
		return
	}
	if s.checkSession(); s.ctx.Err() != nil {
		return
	}
	s.hub.sockets.Go(s.readControlFrames)
	err := s.writeMessage(&openapi.SocketMessage{Topic: openapi.SocketTopicReady})
	if err == nil {
		s.writeUntilClosed()
	}
	s.close(websocket.CloseGoingAway)
}

func (s *socket) readGreeting() error {
	s.connection.SetReadLimit(maxGreetingBytes)
	if err := s.connection.SetReadDeadline(time.Now().Add(s.hub.timeouts.Greeting)); err != nil {
		return err
	}
	var greeting openapi.SocketGreeting
	if err := s.connection.ReadJSON(&greeting); err != nil {
		return err
	}
	s.token = greeting.Token
	if greeting.PushID != nil {
		s.pushID = *greeting.PushID
	}
	return nil
}

// checkSession subscribes the socket with the user's present role and links, or closes it.
func (s *socket) checkSession() {
	subscriber, err := s.authenticate(s.ctx, s.token)
	if _, isRefusal := errors.AsType[*domain.Error](err); isRefusal {
		s.close(CloseUnauthenticated)
		return
	}
	if err != nil {
		if s.ctx.Err() == nil {
			s.hub.log.Error("socket session check failed", "error", err)
		}
		s.close(websocket.CloseTryAgainLater)
		return
	}
	s.orgID = subscriber.OrgID
	s.hub.subscribeSocket(s, subscriber)
}

// readControlFrames ends at the first error or data message, since a client sends only its greeting.
func (s *socket) readControlFrames() {
	extendDeadline := func(string) error {
		return s.connection.SetReadDeadline(time.Now().Add(2 * s.hub.timeouts.PingInterval))
	}
	s.connection.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		_, _, _ = s.connection.NextReader()
	}
	s.close(websocket.ClosePolicyViolation)
}

func (s *socket) writeUntilClosed() {
	pings, periodicChecks := time.Tick(s.hub.timeouts.PingInterval), time.Tick(s.hub.timeouts.SessionCheckInterval)
	var err error
	for err == nil && s.ctx.Err() == nil {
		select {
		case message := <-s.messages:
			err = s.writeMessage(message)
		case <-pings:
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(s.hub.timeouts.Write))
		case <-s.sessionChecks:
			s.checkSession()
		case <-periodicChecks:
			s.checkSession()
		case <-s.ctx.Done():
		}
	}
}

func (s *socket) writeMessage(message *openapi.SocketMessage) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(s.hub.timeouts.Write)); err != nil {
		return err
	}
	return s.connection.WriteJSON(message)
}

// enqueueMessage closes a socket whose queue is full. Its client refetches everything when it reconnects.
func (s *socket) enqueueMessage(message *openapi.SocketMessage) {
	select {
	case s.messages <- message:
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

func (s *socket) requestSessionCheck() {
	select {
	case s.sessionChecks <- struct{}{}:
	default: // A check is pending already.
	}
}

// close does not block. The first code wins.
func (s *socket) close(code int) {
	s.cancel(&websocket.CloseError{Code: code})
}

func (s *socket) disconnect() {
	code := websocket.CloseGoingAway
	if closeError, hasCode := errors.AsType[*websocket.CloseError](context.Cause(s.ctx)); hasCode {
		code = closeError.Code
	}
	// The peer may be gone already, so neither error is actionable.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeFrameTimeout))
	_ = s.connection.Close()
}
