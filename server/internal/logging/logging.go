// Package logging builds the server's structured logger.
package logging

import (
	"errors"
	"io"
	"log/slog"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// valueFreeErrorClasses are the SQLSTATE classes whose messages name only connections, schema
// objects and server resources. The message of another class can quote a query parameter.
var valueFreeErrorClasses = []string{"08", "23", "25", "28", "3D", "40", "53", "55", "57", "58"}

// NewLogger returns a logger that writes one JSON object a line to output, from level upwards.
// Pass an error as the attribute's value, not its text, so that the logger can redact it.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactDatabaseError}))
}

func redactDatabaseError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() != slog.KindAny {
		return attribute
	}
	err, _ := attribute.Value.Any().(error)
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	if !isPgError || slices.Contains(valueFreeErrorClasses, pgError.Code[:2]) {
		return attribute
	}
	return slog.String(attribute.Key, strings.ReplaceAll(err.Error(), pgError.Message, "<redacted> in "+pgError.Routine))
}
