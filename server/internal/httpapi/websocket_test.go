package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
	"daylift/server/internal/push"
)

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).NewClient("not a token").DialSocket("")

	assert.Equal(t, push.CloseUnauthenticated, socket.WaitForClose())
}

func TestPlainRequestToSocketPathIsRefused(t *testing.T) {
	t.Parallel()

	apitest.StartServer(t).NewClient("").Get("/websocket").RequireError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

func TestNoticeReachesRegisteredSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.family.Patch("/users/me", apitest.JSON{"pushId": "phone"}).RequireSuccess()
	socket := f.StartInstance().NewClient(f.family.Token).OpenSocket("phone")

	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	assert.Equal(t, &f.listNotices().Items[0].ID, socket.WaitForTopic(openapi.SocketTopicNotices).NoticeID)
}

func TestEventReachesCoordinatorAndDriverSockets(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	sockets := []*apitest.Socket{f.Coordinator.OpenSocket(""), f.Driver.OpenSocket("")}

	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	for _, socket := range sockets {
		// A message about the set-up, which names no trip, may still be in flight.
		var tripID *uuid.UUID
		for tripID == nil {
			tripID = socket.WaitForTopic(openapi.SocketTopicTrips).TripID
		}
		assert.Equal(t, f.Trip.ID, *tripID)
	}
}

func TestEventRefreshesStatusOfItsPassengersFamily(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	socket := f.family.OpenSocket("")

	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	socket.WaitForTopic(openapi.SocketTopicNotices)
	assert.Equal(t, openapi.SocketMessage{Topic: "familyStatus"}, socket.WaitForTopic(openapi.SocketTopicFamilyStatus))
}

func TestRevokedSessionClosesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	revocations := map[string]func(f *followedTrip){
		"sign-out":         func(f *followedTrip) { f.family.Post("/auth/logout", nil).RequireSuccess() },
		"deactivation":     func(f *followedTrip) { f.updateFamilyMember(apitest.JSON{"active": false}) },
		"account deletion": func(f *followedTrip) { f.family.Delete("/users/me").RequireSuccess() },
	}
	for name, revokeSession := range revocations {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := planFollowedTrip(t, openapi.RouteTypeMorning)
			socket := f.StartInstance().NewClient(f.family.Token).OpenSocket("")

			revokeSession(f)

			assert.Equal(t, push.CloseUnauthenticated, socket.WaitForClose())
		})
	}
}

func TestSocketsRestartAfterListenerReconnects(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.CreateOrganisation().OpenSocket("")
	connection, err := pgx.Connect(t.Context(), server.Options.Config.DatabaseURL)
	require.NoError(t, err)

	_, err = connection.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'")

	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))
	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}
