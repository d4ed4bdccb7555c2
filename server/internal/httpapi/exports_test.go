package httpapi_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

const todayRidesPath = "/exports/rides?startDate=" + apitest.Today + "&endDate=" + apitest.Today

func TestRideRecordHoldsWholeRide(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeAfternoon)
	fixture.Coordinator.Patch("/passengers/"+fixture.Ana.ID.String(), apitest.JSON{"reference": "A-7"}).RequireSuccess()
	fixture.SendManualEvent(openapi.EventActionPickup, fixture.Ana, apitest.JSON{"reason": "No card"}).RequireSuccess()
	fixture.Server.Clock.Advance(25 * time.Minute)
	fixture.ScanCard(openapi.EventActionDropoff, fixture.Ana, apitest.JSON{"receivedBy": "Rosa Ruiz"}).RequireSuccess()
	fixture.EndTrip(nil).RequireSuccess()
	fixture.Coordinator.Post(fixture.BuildPath("/notes"), apitest.JSON{"passengerId": fixture.Ana.ID, "text": "Card reprinted"}).RequireSuccess()

	rows := apitest.ReadCSV(fixture.Coordinator.Get(todayRidesPath))

	assert.Equal(t, map[string]string{
		"Reference": "A-7", "Name": "Ana Ruiz", "Date": "2027-01-11", "Route": "Northside", "Direction": "Afternoon",
		"Trip": "Completed", "Driver": "Daniel Reyes", "Status": "Dropped off",
		"Pickup address": "1 Oak Street", "Pickup time": "2027-01-11T07:30:00-05:00", "Pickup method": "Manual",
		"Drop-off address": "1 Alder Street", "Drop-off time": "2027-01-11T07:55:00-05:00", "Drop-off method": "QR card",
		"Minutes on board": "25", "Overrides": "Pickup: No card", "Received by": "Rosa Ruiz", "Absence reason": "",
		"Vehicle checked empty": "2027-01-11T07:55:00-05:00", "Notes": "Carla Diaz: Card reprinted",
	}, rows[0])
	assert.Empty(t, rows[1]["Notes"])
}

func TestRideRecordGivesAbsenceReasonInCallersLanguage(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.SendManualEvent(openapi.EventActionAbsent, fixture.Ana, apitest.JSON{"absentReason": "other", "reason": "Dentista"}).RequireSuccess()
	fixture.Coordinator.Patch("/users/me", apitest.JSON{"language": "es"}).RequireSuccess()

	assert.Equal(t, "Otro: Dentista", apitest.ReadCSV(fixture.Coordinator.Get(todayRidesPath))[0]["Motivo de ausencia"])
}

func TestRideRecordsLeaveOutPlannedTripsAndOtherOrganisations(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	plan.CreateTrip("2027-01-12")
	plan.Server.CreateStartedTrip(openapi.RouteTypeMorning)

	assert.Empty(t, apitest.ReadCSV(plan.Coordinator.Get("/exports/rides?startDate=2027-01-01&endDate=2027-01-31")))
}

func TestRideExportAcceptsAtMost366Days(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	coordinator.Get("/exports/rides?startDate=2027-01-01&endDate=2028-01-01").RequireSuccess()
	refusal := coordinator.Get("/exports/rides?startDate=2027-01-01&endDate=2028-01-02").RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeLimitExceeded)

	assert.Equal(t, new(366), refusal.Limit)
}

func TestRideExportRefusesReversedRange(t *testing.T) {
	t.Parallel()
	coordinator := apitest.StartServer(t).CreateOrganisation()

	coordinator.Get("/exports/rides?startDate=2027-01-02&endDate=2027-01-01").RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidDateRange)
}

func TestFailedRideExportDoesNotArriveAsWholeFile(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	require.NoError(t, fixture.Server.OpenDatabase().Exec("DROP TABLE trip_notes").Error)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, fixture.Server.URL+todayRidesPath, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+fixture.Coordinator.Token)

	reply, err := http.DefaultClient.Do(request)
	if err == nil {
		_, err = io.ReadAll(reply.Body)
		_ = reply.Body.Close()
	}

	assert.Error(t, err)
}

func TestTripExportListsRecordsInOrder(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	for _, action := range []openapi.EventAction{openapi.EventActionDropoff, openapi.EventActionPickup, openapi.EventActionDropoff} {
		fixture.Server.Clock.Advance(time.Minute)
		fixture.ScanCard(action, fixture.Ana, nil)
	}
	fixture.EndTrip(nil).RequireSuccess()

	var actual [][]string
	for _, row := range apitest.ReadCSV(fixture.Coordinator.Get(fixture.BuildPath("/export"))) {
		actual = append(actual, []string{row["Record"], row["Passenger"], row["Result"]})
	}

	assert.Equal(t, [][]string{
		{"Trip started", "", ""},
		{"Drop-off", "Ana Ruiz", "Refused"},
		{"Pickup", "Ana Ruiz", "Accepted"},
		{"Drop-off", "Ana Ruiz", "Accepted"},
		{"Vehicle checked empty", "", ""},
		{"Trip ended", "", ""},
		{"Not picked up", "Ben Okafor", ""},
	}, actual)
}

func TestTripExportKeepsTextAsTextAndNumbersAsNumbers(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateStartedTrip(openapi.RouteTypeMorning)
	fixture.Coordinator.Patch("/passengers/"+fixture.Ana.ID.String(), apitest.JSON{"name": `Núñez, José "Pepe"`}).RequireSuccess()
	fixture.SendManualEvent(openapi.EventActionPickup, fixture.Ana, apitest.JSON{"reason": "=1+1", "lat": 40.7128, "lng": -74.006}).RequireSuccess()

	row := apitest.ReadCSV(fixture.Coordinator.Get(fixture.BuildPath("/export")))[1]

	assert.Equal(t, `Núñez, José "Pepe"`, row["Passenger"])
	assert.Equal(t, "'=1+1", row["Reason or note"])
	assert.Equal(t, "-74.006", row["Longitude"])
}
