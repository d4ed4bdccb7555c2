package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

// The two weeks from Monday 8 March 2027, in which New York's clocks go forward on Sunday 14 March.
const (
	vehicleCount           = 5
	passengersPerVehicle   = 12
	closureDate            = "2027-03-17"
	hospitalStartDate      = "2027-03-11"
	hospitalEndDate        = "2027-03-15"
	hospitalPassengerIndex = 7
)

var openDates = []string{"2027-03-08", "2027-03-09", "2027-03-10", "2027-03-11", "2027-03-12", "2027-03-15", "2027-03-16", "2027-03-18", "2027-03-19"}

var dailyRuns = []struct {
	routeType    openapi.RouteType
	direction    string
	plannedStart string
}{{openapi.RouteTypeMorning, "Morning", "08:00"}, {openapi.RouteTypeAfternoon, "Afternoon", "15:00"}}

// attendsMondaysOnly is true for two passengers in three, which keeps the test's event count low.
func attendsMondaysOnly(passengerIndex int) bool { return passengerIndex%3 != 1 }

func importCentrePassengers(coordinator apitest.Account) []openapi.Passenger {
	file := "Reference,Name,Days\n"
	for index := range vehicleCount * passengersPerVehicle {
		days := "Mon Tue Wed Thu Fri"
		if attendsMondaysOnly(index) {
			days = "Mon"
		}
		file += fmt.Sprintf("R%02d,José %02d,%s\n", index, index, days)
	}
	coordinator.UploadFile(http.MethodPost, "/passengers/import", "file", []byte(file), nil).RequireSuccess()
	return apitest.Decode[openapi.PassengerList](coordinator.Get("/passengers")).Items
}

func createRepeatingRoutes(coordinator apitest.Account, passengers []openapi.Passenger) (drivers []apitest.Account) {
	for vehiclePassengers := range slices.Chunk(passengers, passengersPerVehicle) {
		driver := coordinator.CreateDriver()
		for _, run := range dailyRuns {
			body := apitest.BuildRouteBody(run.routeType, vehiclePassengers...)
			body["name"] = fmt.Sprintf("Route %d", len(drivers))
			body["schedule"] = apitest.JSON{"weekdays": []string{"mon", "tue", "wed", "thu", "fri"}, "plannedStart": run.plannedStart, "driverId": driver.User.ID}
			coordinator.Post("/routes", body).RequireSuccess()
		}
		drivers = append(drivers, driver)
	}
	return drivers
}

// driveTrip picks up everyone who is expected at the planned start, and drops them off 30 minutes later.
func driveTrip(t *testing.T, driver apitest.Account, summary openapi.TripSummary, location *time.Location) {
	plannedStart, err := time.ParseInLocation("2006-01-02 15:04", summary.Date.String()+" "+summary.PlannedStart, location)
	require.NoError(t, err)
	driver.Server.Clock.Set(plannedStart)
	fixture := apitest.TripFixture{Server: driver.Server, Driver: driver, Trip: driver.GetTrip(summary.ID)}
	scanExpectedPassengers := func(action openapi.EventAction) {
		for _, passenger := range fixture.Trip.Passengers {
			if slices.ContainsFunc(fixture.Trip.Statuses, func(status openapi.PassengerTripStatus) bool {
				return status.PassengerID == passenger.ID && status.Status == openapi.PassengerStatusPending
			}) {
				fixture.ScanCard(action, openapi.Passenger{ID: passenger.ID, QrToken: *passenger.QrToken}, nil).RequireSuccess()
			}
		}
	}
	fixture.StartTrip(nil).RequireSuccess()
	scanExpectedPassengers(openapi.EventActionPickup)
	driver.Server.Clock.Advance(30 * time.Minute)
	scanExpectedPassengers(openapi.EventActionDropoff)
	fixture.EndTrip(nil).RequireSuccess()
}

func listExpectedTrips(state string, dates ...string) (trips []string) {
	for _, date := range dates {
		for _, run := range dailyRuns {
			for vehicleIndex := range vehicleCount {
				trips = append(trips, fmt.Sprintf("%s %s Route %d %s", date, run.plannedStart, vehicleIndex, state))
			}
		}
	}
	return trips
}

func listExpectedRides() (rides []string) {
	for _, date := range openDates {
		utcOffset := "-05:00"
		if date > "2027-03-14" {
			utcOffset = "-04:00"
		}
		for _, run := range dailyRuns {
			for index := range vehicleCount * passengersPerVehicle {
				if attendsMondaysOnly(index) && date != "2027-03-08" && date != "2027-03-15" {
					continue
				}
				outcome := fmt.Sprintf("Dropped off|%sT%s:00%s|30|", date, run.plannedStart, utcOffset)
				if index == hospitalPassengerIndex && hospitalStartDate <= date && date <= hospitalEndDate {
					outcome = "Absent|||Planned"
				}
				rides = append(rides, fmt.Sprintf("%s|%s|Route %d|R%02d|José %02d|%s", date, run.direction, index/passengersPerVehicle, index, index, outcome))
			}
		}
	}
	return rides
}

func TestTwoWeeksOfCentreGiveExactTripsAndRideRecords(t *testing.T) {
	t.Parallel()
	location, err := time.LoadLocation("America/New_York")
	require.NoError(t, err)
	firstMorning := time.Date(2027, time.March, 8, 5, 0, 0, 0, location)
	server := apitest.StartServer(t)
	server.Clock.Set(firstMorning)
	coordinator := server.CreateOrganisation()
	passengers := importCentrePassengers(coordinator)
	drivers := createRepeatingRoutes(coordinator, passengers)
	coordinator.UpdateOrganisation(apitest.JSON{"closureDates": []string{closureDate}})
	coordinator.PlanAbsence(passengers[hospitalPassengerIndex], hospitalStartDate, hospitalEndDate, "both").RequireSuccess()

	for dayOffset := range 14 {
		morning := firstMorning.AddDate(0, 0, dayOffset)
		server.Clock.Set(morning)
		require.NoError(t, server.Service.ExtendSchedules(t.Context()))
		for _, driver := range drivers {
			for _, trip := range driver.ListTrips("date=" + morning.Format(time.DateOnly)) {
				driveTrip(t, driver, trip, location)
			}
		}
	}

	var actualTrips, actualRides []string
	for _, trip := range coordinator.ListTrips("") {
		actualTrips = append(actualTrips, fmt.Sprintf("%s %s %s %s", trip.Date, trip.PlannedStart, trip.Name, trip.State))
	}
	for _, row := range apitest.ReadCSV(coordinator.Get("/exports/rides?startDate=2027-03-08&endDate=2027-03-21")) {
		actualRides = append(actualRides, strings.Join([]string{
			row["Date"], row["Direction"], row["Route"], row["Reference"], row["Name"], row["Status"], row["Pickup time"], row["Minutes on board"], row["Absence reason"],
		}, "|"))
	}
	futureDates := []string{"2027-03-22", "2027-03-23", "2027-03-24", "2027-03-25", "2027-03-26", "2027-03-29", "2027-03-30", "2027-03-31", "2027-04-01", "2027-04-02"}
	assert.ElementsMatch(t, slices.Concat(listExpectedTrips("Completed", openDates...), listExpectedTrips("Scheduled", futureDates...)), actualTrips)
	assert.ElementsMatch(t, listExpectedRides(), actualRides)
}
