package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestNoteIsListedWithItsAuthorAndPassenger(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")

	fixture.Coordinator.Post(fixture.BuildPath("/notes"), apitest.JSON{"passengerId": fixture.Ana.ID, "text": " Scanned at the wrong stop "}).RequireSuccess()

	note := listTripNotes(fixture)[0]
	require.Equal(t, []string{"Carla Diaz", "Ana Ruiz", "Scanned at the wrong stop"}, []string{note.AuthorName, *note.PassengerName, note.Text})
}

func TestRepeatedNoteIDReturnsTheStoredNote(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	noteID := uuid.New()
	fixture.Coordinator.Post(fixture.BuildPath("/notes"), apitest.JSON{"id": noteID, "text": "First"}).RequireSuccess()

	note := apitest.Decode[openapi.TripNote](fixture.Coordinator.Post(fixture.BuildPath("/notes"), apitest.JSON{"id": noteID, "text": "Second"}))

	require.Equal(t, "First", note.Text)
	require.Len(t, listTripNotes(fixture), 1)
}

func TestNoteAboutAnotherOrganisationsPassengerIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	passenger := fixture.Server.CreateOrganisation().CreatePassenger("Cora Lind", nil)

	fixture.Coordinator.Post(fixture.BuildPath("/notes"), apitest.JSON{"passengerId": passenger.ID, "text": "Late"}).RequireError(http.StatusNotFound, "not_found")
}
