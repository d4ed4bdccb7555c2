package httpapi

import (
	"github.com/gin-gonic/gin"

	"daylift/server/internal/openapi"
)

// copyContext gives a handler a gin.Context of its own. Gin reuses the original for the next
// request, while database/sql can still be watching it for cancellation from another goroutine.
func copyContext(handle openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		copied := c.Copy()
		// Copy drops the writer, which the WebSocket upgrade needs.
		copied.Writer = c.Writer
		return handle(copied, request)
	}
}
