package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/openapi"
)

const socketReadTimeout = 30 * time.Second

// Socket is a client's live update connection.
type Socket struct {
	t          testing.TB
	Connection *websocket.Conn
	// Received holds every message read so far, as sent.
	Received []string
}

// DialSocket connects and sends the greeting, with a foreign Origin as React Native does.
func (c *Client) DialSocket(pushID string) *Socket {
	t := c.Server.T
	url := "ws" + strings.TrimPrefix(c.Server.URL, "http") + "/websocket"
	connection, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Origin": {"https://app.example"}, "Accept-Encoding": {"gzip"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(openapi.SocketGreeting{Token: c.Token, PushID: &pushID}))
	return &Socket{t: t, Connection: connection}
}

// OpenSocket returns once the server has confirmed the greeting.
func (c *Client) OpenSocket(pushID string) *Socket {
	socket := c.DialSocket(pushID)
	socket.WaitForTopic(openapi.SocketTopicReady)
	return socket
}

// WaitForTopic skips messages until one has topic.
func (s *Socket) WaitForTopic(topic openapi.SocketTopic) openapi.SocketMessage {
	s.t.Helper()
	for {
		message, err := s.readMessage()
		require.NoError(s.t, err)
		if message.Topic == topic {
			return message
		}
	}
}

// WaitForClose skips messages until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		if _, err := s.readMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

func (s *Socket) readMessage() (message openapi.SocketMessage, err error) {
	if err := s.Connection.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return message, err
	}
	_, content, err := s.Connection.ReadMessage()
	if err != nil {
		return message, err
	}
	s.Received = append(s.Received, string(content))
	return message, json.Unmarshal(content, &message)
}
