package logging_test

import (
	"fmt"
	"log/slog"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"daylift/server/internal/logging"
)

func logError(err error) string {
	var output strings.Builder
	logging.NewLogger(&output, slog.LevelInfo).Error("request", "error", fmt.Errorf("save passenger: %w", err))
	return output.String()
}

func TestValueInDatabaseErrorIsRedacted(t *testing.T) {
	actual := logError(&pgconn.PgError{Code: "22P02", Message: `invalid input syntax for type uuid: "Ana Ruiz"`})

	assert.NotContains(t, actual, "Ana Ruiz")
	assert.Contains(t, actual, "save passenger")
	assert.Contains(t, actual, "SQLSTATE 22P02")
}

func TestConstraintViolationKeepsItsNameButNotItsRow(t *testing.T) {
	actual := logError(&pgconn.PgError{Code: "23505", Message: "violates unique constraint users_email_key", Detail: "Key (email)=(ana@example.com)"})

	assert.Contains(t, actual, "users_email_key")
	assert.NotContains(t, actual, "ana@example.com")
}
