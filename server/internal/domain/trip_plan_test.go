package domain_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daylift/server/internal/domain"
	"daylift/server/internal/propertytest"
)

// drawPlanRoute returns a valid route that serves some of passengers, on stops whose ids recur between draws.
func drawPlanRoute(t *rapid.T, routeType domain.RouteType, passengers []domain.Passenger) domain.Route {
	stops := make([]domain.Stop, rapid.IntRange(0, 3).Draw(t, "homeStopCount"))
	for index := range stops {
		stops[index] = domain.Stop{ID: uuid.UUID{1, byte(index)}, Kind: routeType.HomeStopKind(), Place: domain.Place{Lat: float64(index)}}
	}
	for _, passenger := range passengers {
		if index := rapid.IntRange(-1, len(stops)-1).Draw(t, "stopIndex"); index >= 0 {
			stops[index].PassengerIDs = append(stops[index].PassengerIDs, passenger.ID)
		}
	}
	centre := domain.Stop{ID: uuid.UUID{2}, Kind: domain.StopCentre}
	return domain.Route{Name: "Northside", Type: routeType, Stops: slices.Insert(stops, routeType.GetCentreIndex(len(stops)+1), centre)}
}

func TestOneDayChangesSurviveAnyRouteEdit(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		routeType := rapid.SampledFrom([]domain.RouteType{domain.RouteMorning, domain.RouteAfternoon}).Draw(t, "routeType")
		// Nobody attends by default, so the changes alone decide who rides.
		var attendance domain.Attendance
		passengers := make([]domain.Passenger, 4)
		for index := range passengers {
			passengers[index] = domain.Passenger{ID: uuid.UUID{3, byte(index)}, HomeCoordinates: &domain.Coordinates{Lat: float64(index)}}
		}
		route, trip := drawPlanRoute(t, routeType, passengers), domain.Trip{Date: "2027-01-11"}
		trip.FollowRoute(route, attendance, time.Time{})
		isExpected := map[uuid.UUID]bool{}

		t.Repeat(map[string]func(*rapid.T){
			"edit route": func(t *rapid.T) { route = drawPlanRoute(t, routeType, passengers) },
			"add passenger": func(t *rapid.T) {
				passenger := rapid.SampledFrom(passengers).Draw(t, "passenger")
				var stopID *uuid.UUID
				if stop := rapid.SampledFrom(trip.StopSnapshot).Draw(t, "stop"); stop.Kind != domain.StopCentre {
					stopID = &stop.ID
				}
				require.NoError(t, trip.AddPassenger(passenger, stopID, route, nil))
				isExpected[passenger.ID] = true
			},
			"remove passenger": func(t *rapid.T) {
				if passenger := rapid.SampledFrom(passengers).Draw(t, "passenger"); isExpected[passenger.ID] {
					require.NoError(t, trip.RemovePassenger(passenger.ID))
					isExpected[passenger.ID] = false
				}
			},
			"": func(t *rapid.T) {
				trip.FollowRoute(route, attendance, time.Time{})
				require.NoError(t, domain.Route{Name: trip.Name, Type: trip.Type, Stops: trip.StopSnapshot}.Validate())
				for _, passenger := range passengers {
					require.Equal(t, isExpected[passenger.ID], trip.HasPassenger(passenger.ID))
				}
			},
		})
	})
}
