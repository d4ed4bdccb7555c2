package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// socketBufferBytes fits one message. The default of 4 KB each way would double the memory of an idle socket.
const socketBufferBytes = 512

var upgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// The token travels in the greeting and not in a cookie, so a foreign page gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
	// OpenWebSocket replies with the API's error body instead.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// OpenWebSocket returns after the upgrade, which frees the request's buffers while the socket stays open.
func (h *handlers) OpenWebSocket(ctx context.Context, _ openapi.OpenWebSocketRequestObject) (openapi.OpenWebSocketResponseObject, error) {
	c := ctx.(*gin.Context)
	c.Status(http.StatusSwitchingProtocols)
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidRequest, "the request is not a valid WebSocket handshake")
	}
	h.hub.AcceptConnection(connection, h.service.AuthenticateSubscriber)
	return nil, nil
}
