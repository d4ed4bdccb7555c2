package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/config"
	"daylift/server/internal/openapi"
)

// fleet is an organisation with scheduled trips for the current date, whose clients call a server process.
type fleet struct {
	t           *testing.T
	settings    config.Config
	process     *serverProcess
	log         *apitest.LogBuffer
	coordinator apitest.Account
	trips       []fleetTrip
}

type fleetTrip struct {
	openapi.Trip
	driver apitest.Account
	// family is linked to all of the trip's passengers.
	family apitest.Account
}

// driverWrite is one entry of a phone's queue.
type driverWrite struct {
	token, path string
	body        apitest.JSON
}

func useCluster(cluster *postgresCluster) func(*application.Options) {
	return func(options *application.Options) { options.Config.DatabaseURL = cluster.buildURL("postgres") }
}

// startFleet seeds through an instance inside the test, whose mailbox holds the sign-in codes.
func startFleet(t *testing.T, tripCount, passengerCount int, configure ...func(*application.Options)) *fleet {
	seed := apitest.StartServer(t, configure...)
	seed.Clock.Set(time.Now())
	f := &fleet{t: t, settings: seed.Options.Config, coordinator: seed.CreateOrganisation()}
	for range tripCount {
		passengers, passengerIDs := make([]openapi.Passenger, passengerCount), make([]uuid.UUID, passengerCount)
		for index := range passengers {
			passengers[index] = f.coordinator.CreatePassenger("Margaret Ellis", nil)
			passengerIDs[index] = passengers[index].ID
		}
		driver := f.coordinator.CreateDriver()
		trip := createCurrentTrip(f.coordinator, driver, passengers)
		f.trips = append(f.trips, fleetTrip{Trip: trip, driver: driver, family: f.coordinator.CreateFamilyMember(passengerIDs...)})
	}
	require.NoError(t, seed.Service.DeliverMail(t.Context()))
	f.process, f.log = startTestProcess(t, f.settings)
	seed.URL = f.process.URL
	return f
}

// createCurrentTrip creates a morning trip on the date of the coordinator's server.
func createCurrentTrip(coordinator, driver apitest.Account, passengers []openapi.Passenger) openapi.Trip {
	location, err := time.LoadLocation(coordinator.User.Organisation.Timezone)
	require.NoError(coordinator.Server.T, err)
	return apitest.Decode[openapi.Trip](coordinator.Post("/trips", apitest.JSON{
		"routeId": coordinator.CreateRoute(openapi.RouteTypeMorning, passengers...).ID, "driverId": driver.User.ID,
		"date": coordinator.Server.Clock.Now().In(location).Format(time.DateOnly), "plannedStart": "07:30",
	}))
}

func (trip fleetTrip) buildWrite(pathSuffix string, body apitest.JSON) driverWrite {
	body["clientId"], body["at"] = uuid.New(), time.Now()
	return driverWrite{token: trip.driver.Token, path: "/trips/" + trip.ID.String() + pathSuffix, body: body}
}

func (trip fleetTrip) buildStart() driverWrite { return trip.buildWrite("/start", apitest.JSON{}) }

func (trip fleetTrip) buildEnd() driverWrite {
	return trip.buildWrite("/end", apitest.JSON{"vehicleEmptyConfirmed": true})
}

func (trip fleetTrip) buildScan(action string, passengerIndex int) driverWrite {
	passenger := trip.Passengers[passengerIndex]
	return trip.buildWrite("/events", apitest.JSON{
		"passengerId": passenger.ID, "action": action, "method": "qr", "result": "success", "credential": passenger.QrToken,
	})
}

// buildQueue returns Start, every pickup, every drop-off and End.
func (trip fleetTrip) buildQueue() []driverWrite {
	queue := []driverWrite{trip.buildStart()}
	for _, action := range []string{"pickup", "dropoff"} {
		for index := range trip.Passengers {
			queue = append(queue, trip.buildScan(action, index))
		}
	}
	return append(queue, trip.buildEnd())
}

// send returns the reply's status, or 0 when the connection fails.
func (w driverWrite) send(process *serverProcess) int {
	content, encodingError := json.Marshal(w.body)
	request, err := http.NewRequestWithContext(process.T.Context(), http.MethodPost, process.URL+w.path, bytes.NewReader(content))
	if err := errors.Join(encodingError, err); err != nil {
		// send also runs outside the test's goroutine, where require must not be called.
		process.T.Error(err)
		return 0
	}
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + w.token}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	_, _ = io.Copy(io.Discard, response.Body)
	_ = response.Body.Close()
	return response.StatusCode
}

func (f *fleet) requireAccepted(writes ...driverWrite) {
	for _, write := range writes {
		require.Equal(f.t, http.StatusOK, write.send(f.process), write.path)
	}
}

func (f *fleet) listEvents(trip fleetTrip) []openapi.VerificationEvent {
	return apitest.Decode[openapi.VerificationEventList](f.coordinator.Get("/trips/" + trip.ID.String() + "/events")).Items
}

func (trip fleetTrip) countNotices(kinds ...openapi.NoticeKind) (count int) {
	for _, notice := range apitest.Decode[openapi.NoticeList](trip.family.Get("/notices?limit=200")).Items {
		if slices.Contains(kinds, notice.Kind) {
			count++
		}
	}
	return count
}

// assertTripsRanOnce checks that each trip has exactly the records of one buildQueue.
func (f *fleet) assertTripsRanOnce() {
	for _, trip := range f.trips {
		actual := f.coordinator.GetTrip(trip.ID)
		assert.Equal(f.t, openapi.TripStateCompleted, actual.State)
		for _, status := range actual.Statuses {
			assert.EqualValues(f.t, "DroppedOff", status.Status)
		}
		assert.Len(f.t, f.listEvents(trip), 2*len(trip.Passengers))
		assert.Equal(f.t, 2*len(trip.Passengers), trip.countNotices(openapi.NoticeKindPickedUp, openapi.NoticeKindDroppedOff))
	}
}
