package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const requestIDHeader = "X-Request-Id"

// logRequests writes one line for each request. It logs the route pattern and
// not the URL, whose query can hold an address.
func logRequests(log *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMicroseconds", time.Since(startedAt).Microseconds()),
		}
		if err := c.Errors.Last(); err != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", err.Err))
		}
		log.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
