package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
)

func TestOlderPositionNeverReplacesANewerOne(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.Server.Clock.Advance(time.Minute)
	newerTime := apitest.StartTime.Add(30 * time.Second)
	fixture.SendPosition(apitest.JSON{"at": newerTime}).RequireSuccess()

	fixture.SendPosition(apitest.JSON{"at": apitest.StartTime}).RequireSuccess()

	require.WithinDuration(t, newerTime, fixture.GetTrip().Position.At, 0)
}

func TestNewerPositionWithZeroSpeedAndLongitudeIsStored(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.SendPosition(apitest.JSON{"speed": 8}).RequireSuccess()
	fixture.Server.Clock.Advance(15 * time.Second)

	fixture.SendPosition(apitest.JSON{"lng": 0, "speed": 0}).RequireSuccess()

	position := fixture.GetTrip().Position
	require.Zero(t, position.Lng)
	require.Zero(t, *position.Speed)
}

func TestPositionFromAClockInTheFutureIsCorrectedWithItsEtas(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	phoneTime := apitest.StartTime.Add(time.Hour)
	stopEtas := []apitest.JSON{{"stopId": fixture.Trip.StopSnapshot[0].ID, "eta": phoneTime.Add(5 * time.Minute)}}

	fixture.SendPosition(apitest.JSON{"at": phoneTime, "stopEtas": stopEtas}).RequireSuccess()

	position := fixture.GetTrip().Position
	require.WithinDuration(t, apitest.StartTime, position.At, 0)
	require.WithinDuration(t, apitest.StartTime.Add(5*time.Minute), position.StopEtas[0].Eta, 0)
}

func TestPositionIsRefusedUnlessTheTripIsOpen(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip("morning")

	fixture.SendPosition(nil).RequireError(http.StatusConflict, "invalid_trip_state")
	fixture.StartTrip(nil).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()
	fixture.SendPosition(nil).RequireError(http.StatusConflict, "invalid_trip_state")
}

func TestEndDeletesThePosition(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	fixture.SendPosition(nil).RequireSuccess()

	fixture.EndTrip(nil).RequireSuccess()

	require.Zero(t, countPositions(t, fixture))
}

func TestCleanupDeletesOnlyThePositionsOfClosedTrips(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	closed := fixture.Server.CreateStartedTrip("morning")
	fixture.SendPosition(nil).RequireSuccess()
	closed.SendPosition(nil).RequireSuccess()
	require.NoError(t, fixture.Server.OpenDatabase().Exec("UPDATE trips SET is_open = false WHERE id = ?", closed.Trip.ID).Error)

	require.NoError(t, fixture.Server.Service.DeleteStalePositions(t.Context()))

	require.Equal(t, 1, countPositions(t, fixture))
	require.NotNil(t, fixture.GetTrip().Position)
}

func countPositions(t *testing.T, fixture apitest.TripFixture) (rowCount int) {
	require.NoError(t, fixture.Server.OpenDatabase().Raw("SELECT count(*) FROM driver_positions").Scan(&rowCount).Error)
	return rowCount
}

func TestPositionIgnoresAFieldNameInAnotherCase(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip("morning")
	body := json.RawMessage(`{"lat": 42.37, "lng": -71.1, "at": "2027-01-11T12:30:00Z", "LAT": 999}`)

	fixture.Driver.Post(fixture.BuildPath("/position"), body).RequireSuccess()

	assert.InDelta(t, 42.37, fixture.GetTrip().Position.Lat, 0)
}
