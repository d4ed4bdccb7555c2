package main

import (
	"net/http"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/openapi"
)

// writesBetweenFaults gives three faults in the 88 writes of 4 trips with 10 passengers.
const writesBetweenFaults = 25

// sendUntilAnswered repeats write after a connection failure or 503, as the phone's queue does.
func sendUntilAnswered(process *serverProcess, write driverWrite) (status int) {
	for deadline := time.Now().Add(waitTimeout); time.Now().Before(deadline) && process.T.Context().Err() == nil; time.Sleep(pollInterval) {
		if status = write.send(process); status != 0 && status != http.StatusServiceUnavailable {
			break
		}
	}
	return status
}

// runTripsWithFaults drives all trips at once, and calls injectFault while writes are in flight.
// An acknowledged write is never sent again, so losing one leaves a record missing.
func (f *fleet) runTripsWithFaults(injectFault func(faultIndex int)) {
	statuses := make(chan int)
	var drivers sync.WaitGroup
	for _, trip := range f.trips {
		drivers.Go(func() {
			for _, write := range trip.buildQueue() {
				statuses <- sendUntilAnswered(f.process, write)
			}
		})
	}
	go func() { drivers.Wait(); close(statuses) }()
	writeCount := 0
	for status := range statuses {
		assert.Equal(f.t, http.StatusOK, status)
		if writeCount++; writeCount%writesBetweenFaults == 0 {
			injectFault(writeCount/writesBetweenFaults - 1)
		}
	}
}

func TestKilledServerLosesAndRepeatsNoWrite(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 4, 10)

	f.runTripsWithFaults(func(int) {
		f.process.kill()
		f.process.start()
	})

	f.assertTripsRanOnce()
}

func TestDatabaseRestartLosesAndRepeatsNoWrite(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	f := startFleet(t, 4, 10, useCluster(cluster))

	f.runTripsWithFaults(func(faultIndex int) {
		cluster.stop([]string{"immediate", "fast", "immediate"}[faultIndex])
		cluster.start()
	})

	f.assertTripsRanOnce()
}

func TestDatabaseOutageGives503UntilTheServerReconnects(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	f := startFleet(t, 1, 1, useCluster(cluster))
	formerSocket := f.coordinator.OpenSocket("phone")

	cluster.stop("immediate")

	f.coordinator.Get("/board").RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	f.coordinator.Get("/readyz").RequireError(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	f.coordinator.Get("/healthz").RequireSuccess()

	cluster.start()

	assert.Equal(t, websocket.CloseServiceRestart, formerSocket.WaitForClose())
	waitUntil(t, "the server is ready", func() bool { return f.coordinator.Get("/readyz").Status == http.StatusOK })
	socket := f.coordinator.OpenSocket("phone")
	f.requireAccepted(f.trips[0].buildStart())
	assert.Equal(t, &f.trips[0].ID, socket.WaitForTopic(openapi.SocketTopicTrips).TripID)
}

func TestSIGTERMDrainsRequestsBeforeExit(t *testing.T) {
	t.Parallel()
	f := startFleet(t, 1, 1)
	f.coordinator.OpenSocket("phone")
	lockHolder, observer := f.coordinator.Server.OpenDatabase().Begin(), f.coordinator.Server.OpenDatabase()
	require.NoError(t, lockHolder.Exec("SELECT FROM trips FOR UPDATE").Error)
	status := make(chan int, 1)
	go func() { status <- f.trips[0].buildStart().send(f.process) }()
	waitUntil(t, "the request waits for the lock", func() bool {
		return observer.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
	})

	require.NoError(t, f.process.command.Process.Signal(syscall.SIGTERM))
	waitUntil(t, "the listener closes", func() bool { return !f.process.isListening() })
	require.NoError(t, lockHolder.Rollback().Error)

	assert.Equal(t, http.StatusOK, <-status)
	assert.NoError(t, f.process.command.Wait())
}
