package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
)

func TestReadinessSucceedsWithDatabase(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient("")

	assert.Equal(t, http.StatusOK, client.Get("/readyz").Status)
}
