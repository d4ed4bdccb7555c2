package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
)

func TestEventSentToTwoInstancesAtOnceIsStoredAndNotifiedOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	family := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID)
	second := fixture
	second.Driver.Client = fixture.Server.StartInstance().NewClient(fixture.Driver.Token)
	fields := apitest.JSON{"clientId": uuid.New()}
	var requests sync.WaitGroup
	var firstResponse, secondResponse apitest.Response

	requests.Go(func() { firstResponse = fixture.ScanCard("pickup", fixture.Ana, fields) })
	requests.Go(func() { secondResponse = second.ScanCard("pickup", fixture.Ana, fields) })
	requests.Wait()

	require.JSONEq(t, string(firstResponse.RequireSuccess().Body), string(secondResponse.Body))
	require.Len(t, fixture.ListEvents(), 1)
	require.Equal(t, []string{"pickedUp"}, listNoticeKinds(family))
}

func TestReplayAfterTheEndReturnsTheStoredReceipt(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fields := apitest.JSON{"clientId": uuid.New(), "reason": "Card lost"}
	expected := fixture.SendManualEvent("pickup", fixture.Ana, fields).RequireSuccess()
	fixture.ScanCard("dropoff", fixture.Ana, nil).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()

	actual := fixture.SendManualEvent("pickup", fixture.Ana, fields)

	require.JSONEq(t, string(expected.Body), string(actual.Body))
}

func TestReplayOfARefusedEventStaysRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fields := apitest.JSON{"clientId": uuid.New()}
	fixture.ScanCard("dropoff", fixture.Ana, fields).RequireError(http.StatusConflict, "invalid_transition")
	fixture.ScanCard("pickup", fixture.Ana, nil).RequireSuccess()

	fixture.ScanCard("dropoff", fixture.Ana, fields).RequireError(http.StatusConflict, "invalid_transition")
}

func TestReplayedFailureCountsOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fields := apitest.JSON{"clientId": uuid.New(), "result": "fail"}

	fixture.ScanCard("pickup", fixture.Ana, fields).RequireSuccess()
	fixture.ScanCard("pickup", fixture.Ana, fields).RequireSuccess()

	require.Equal(t, 1, fixture.GetStatus(fixture.Ana).PickupFailureCount)
}

func TestClientIDOfAnotherEventIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fields := apitest.JSON{"clientId": uuid.New()}
	fixture.ScanCard("pickup", fixture.Ana, fields).RequireSuccess()

	fixture.ScanCard("pickup", fixture.Ben, fields).RequireError(http.StatusConflict, "client_id_in_use")
}
