package apitest

import (
	"bytes"
	"encoding/csv"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/openapi"
)

// Plan is a TripFixture with a morning route and no trip yet.
type Plan struct {
	TripFixture
}

// CreatePlan starts a server with a Plan.
func CreatePlan(t testing.TB) *Plan {
	t.Helper()
	plan := &Plan{TripFixture{Server: StartServer(t)}}
	plan.Coordinator = plan.Server.CreateOrganisation()
	plan.Driver = plan.Coordinator.CreateDriver()
	plan.Ana = plan.Coordinator.CreatePassenger("Ana Ortiz", nil)
	plan.Ben = plan.Coordinator.CreatePassenger("Ben Clark", nil)
	plan.Route = plan.Coordinator.CreateRoute(openapi.RouteTypeMorning, plan.Ana, plan.Ben)
	return plan
}

// CreateTrip creates a trip of the plan's route and driver at 07:30 on date, which becomes the fixture's Trip.
func (p *Plan) CreateTrip(date string) openapi.Trip {
	body := JSON{"routeId": p.Route.ID, "driverId": p.Driver.User.ID, "date": date, "plannedStart": "07:30"}
	p.Trip = Decode[openapi.Trip](p.Coordinator.Post("/trips", body))
	return p.Trip
}

// SaveRoute sends the plan's route with fields replaced.
func (p *Plan) SaveRoute(fields JSON) Response {
	body := JSON{"name": p.Route.Name, "type": p.Route.Type, "stops": p.Route.Stops, "updatedAt": p.Route.UpdatedAt}
	if p.Route.Schedule != nil {
		body["schedule"] = p.Route.Schedule
	}
	return p.Coordinator.Put("/routes/"+p.Route.ID.String(), withFields(body, fields))
}

// EditRoute saves the plan's route with fields replaced, and keeps the result.
func (p *Plan) EditRoute(fields JSON) {
	p.Route = Decode[openapi.Route](p.SaveRoute(fields))
}

// RepeatRoute gives the plan's route a schedule on weekdays at plannedStart, with the plan's driver.
func (p *Plan) RepeatRoute(plannedStart string, weekdays ...string) {
	p.EditRoute(JSON{"schedule": JSON{"weekdays": weekdays, "plannedStart": plannedStart, "driverId": p.Driver.User.ID}})
}

// UpdateOrganisation patches the account's organisation with fields.
func (a Account) UpdateOrganisation(fields JSON) {
	a.Patch("/organisations/"+a.User.OrgID.String(), fields).RequireSuccess()
}

// GetTrip reads one trip.
func (c *Client) GetTrip(tripID uuid.UUID) openapi.Trip {
	return Decode[openapi.Trip](c.Get("/trips/" + tripID.String()))
}

// ListTrips returns up to 200 trips that match the query string, latest date first.
func (c *Client) ListTrips(query string) []openapi.TripSummary {
	return Decode[openapi.TripSummaryList](c.Get("/trips?limit=200&" + query)).Items
}

// GetTripOn reads the only trip on date.
func (c *Client) GetTripOn(date string) openapi.Trip {
	trips := c.ListTrips("date=" + date)
	require.Len(c.Server.T, trips, 1)
	return c.GetTrip(trips[0].ID)
}

// ListTripDates returns the date of each trip that matches the query string, earliest first.
func (c *Client) ListTripDates(query string) []string {
	dates := []string{}
	for _, trip := range slices.Backward(c.ListTrips(query)) {
		dates = append(dates, trip.Date.String())
	}
	return dates
}

// ListPassengerNames returns the names of the trip's passengers, in stop order.
func ListPassengerNames(trip openapi.Trip) []string {
	names := []string{}
	for _, passenger := range trip.Passengers {
		names = append(names, passenger.Name)
	}
	return names
}

// UpdateTripOn patches the only trip on date with fields.
func (a Account) UpdateTripOn(date string, fields JSON) {
	a.Patch("/trips/"+a.GetTripOn(date).ID.String(), fields).RequireSuccess()
}

// PlanAbsence records that passenger does not travel in period from startDate to endDate.
func (a Account) PlanAbsence(passenger openapi.Passenger, startDate, endDate, period string) Response {
	return a.Post("/passengers/"+passenger.ID.String()+"/absences", JSON{"startDate": startDate, "endDate": endDate, "period": period})
}

// ReadCSV returns the rows of a successful CSV reply, each by heading.
func ReadCSV(response Response) []map[string]string {
	response.t.Helper()
	content, hasByteOrderMark := bytes.CutPrefix(response.RequireSuccess().Body, []byte("\uFEFF"))
	require.True(response.t, hasByteOrderMark, "Excel needs the byte order mark to read UTF-8")
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(response.t, err)
	rows := make([]map[string]string, len(records)-1)
	for rowIndex, record := range records[1:] {
		rows[rowIndex] = map[string]string{}
		for columnIndex, heading := range records[0] {
			rows[rowIndex][heading] = record[columnIndex]
		}
	}
	return rows
}
