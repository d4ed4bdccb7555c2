package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
)

const (
	// nextStopIndex puts each vehicle half way along its 13 stops, so a position carries 7 ETAs.
	nextStopIndex = 6
	// isoTimeLayout is the format of JavaScript's toISOString, which the app sends.
	isoTimeLayout = "2006-01-02T15:04:05.000Z"
)

func formatCurrentTime() string {
	return time.Now().UTC().Format(isoTimeLayout)
}

// buildPositionWorkload sends a newer position for each trip in turn.
func buildPositionWorkload(b *testing.B, trips []seededTrip) *workload {
	encodedEtas := make([][]byte, len(trips))
	for tripIndex, trip := range trips {
		var stopEtas []domain.StopEta
		for index, stop := range trip.Stops[nextStopIndex:] {
			eta := time.Now().Add(time.Duration(index+1) * 4 * time.Minute).UTC().Truncate(time.Millisecond)
			stopEtas = append(stopEtas, domain.StopEta{StopID: stop.ID, Eta: eta})
		}
		var err error
		encodedEtas[tripIndex], err = json.Marshal(stopEtas)
		require.NoError(b, err)
	}
	return &workload{buildRequest: func(index int) loadRequest {
		trip := &trips[index%len(trips)]
		return loadRequest{
			method: http.MethodPost, path: "/trips/" + trip.ID.String() + "/position", token: trip.DriverToken,
			body: fmt.Appendf(nil, `{"lat":42.3%06d,"lng":-71.1%06[1]d,"speed":8.25,"at":"%s","stopEtas":%s}`,
				index%1e6, formatCurrentTime(), encodedEtas[index%len(trips)]),
			expectedStatus: http.StatusNoContent,
		}
	}}
}

// buildEventWorkload picks up the first passenger of every trip by QR, drops them off, and continues with the second.
func buildEventWorkload(trips []seededTrip) *workload {
	tripFetchedAt := formatCurrentTime()
	return &workload{maxRequestCount: 2 * len(trips) * len(trips[0].QRTokens), buildRequest: func(index int) loadRequest {
		trip, passIndex := &trips[index%len(trips)], index/len(trips)
		homeStop, qrToken := trip.Stops[passIndex/2], trip.QRTokens[passIndex/2]
		action, stop := domain.ActionPickup, homeStop
		if passIndex%2 == 1 {
			action, stop = domain.ActionDropoff, trip.Stops[len(trip.Stops)-1]
		}
		return loadRequest{
			method: http.MethodPost, path: "/trips/" + trip.ID.String() + "/events", token: trip.DriverToken,
			body: fmt.Appendf(nil, `{"clientId":"%s","passengerId":"%s","stopId":"%s","action":"%s","method":"qr","result":"success",`+
				`"credential":"%s","lat":%v,"lng":%v,"at":"%s","tripFetchedAt":"%s"}`,
				uuid.New(), homeStop.PassengerIDs[0], stop.ID, action, qrToken, stop.Lat, stop.Lng, formatCurrentTime(), tripFetchedAt),
			expectedStatus: http.StatusOK, expectedText: `"result":"success"`, expectedTextCount: 1,
		}
	}}
}

// screen is one of the reads that the app polls. Its reply holds itemKey once for each of its itemCount items.
type screen struct {
	name      string
	itemKey   string
	itemCount int
	getTarget func(trip *seededTrip) (path, token string)
}

var screens = []screen{
	{"Today", `"stopCount"`, 1, func(trip *seededTrip) (string, string) {
		return fmt.Sprintf("/trips?startDate=%s&endDate=%s&includeOpen=true", trip.Date, trip.Date.AddDays(1)), trip.DriverToken
	}},
	{"Trip", `"qrToken"`, 12, func(trip *seededTrip) (string, string) { return "/trips/" + trip.ID.String(), trip.DriverToken }},
	{"Board", `"stopCount"`, 50, func(trip *seededTrip) (string, string) { return "/board", trip.CoordinatorToken }},
	{"Family status", `"driverName"`, 1, func(trip *seededTrip) (string, string) { return "/family/status", trip.FamilyToken }},
	{"History page", `"stopCount"`, 50, func(trip *seededTrip) (string, string) {
		return fmt.Sprintf("/trips?endDate=%s", trip.Date.AddDays(-1)), trip.CoordinatorToken
	}},
}

// buildWorkload reads the screen for each of trips in turn.
func (s screen) buildWorkload(trips []seededTrip) *workload {
	return &workload{buildRequest: func(index int) loadRequest {
		path, token := s.getTarget(&trips[index%len(trips)])
		return loadRequest{
			method: http.MethodGet, path: path, token: token,
			expectedStatus: http.StatusOK, expectedText: s.itemKey, expectedTextCount: s.itemCount,
		}
	}}
}
