package apitest

import (
	"github.com/google/uuid"

	"daylift/server/internal/openapi"
)

// TripFixture is a new organisation with one trip for Today, and the requests that its driver sends.
type TripFixture struct {
	Server      *Server
	Coordinator Account
	Driver      Account
	// Ana and Ben are the passengers of the first and second home stop.
	Ana, Ben openapi.Passenger
	Route    openapi.Route
	// Trip is the driver's copy from before the start. It is never refreshed, as on an offline phone.
	Trip openapi.Trip
}

// CreateScheduledTrip returns a fixture whose trip has not started.
func (s *Server) CreateScheduledTrip(routeType openapi.RouteType) TripFixture {
	coordinator := s.CreateOrganisation()
	fixture := TripFixture{Server: s, Coordinator: coordinator, Driver: coordinator.CreateDriver()}
	fixture.Ana = coordinator.CreatePassenger("Ana Ruiz", JSON{"contacts": []JSON{{"name": "Rosa Ruiz", "phone": "555 0199"}}})
	fixture.Ben = coordinator.CreatePassenger("Ben Okafor", nil)
	fixture.Route = coordinator.CreateRoute(routeType, fixture.Ana, fixture.Ben)
	fixture.Trip = coordinator.CreateTrip(fixture.Route, fixture.Driver)
	return fixture
}

// CreateStartedTrip returns a fixture whose trip is InProgress.
func (s *Server) CreateStartedTrip(routeType openapi.RouteType) TripFixture {
	fixture := s.CreateScheduledTrip(routeType)
	fixture.StartTrip(nil).RequireSuccess()
	return fixture
}

// BuildPath returns the trip's path followed by suffix.
func (f TripFixture) BuildPath(suffix string) string {
	return "/trips/" + f.Trip.ID.String() + suffix
}

// StartTrip sends Start with fields.
func (f TripFixture) StartTrip(fields JSON) Response {
	return f.Driver.Post(f.BuildPath("/start"), f.buildWrite(JSON{}, fields))
}

// EndTrip sends End with the vehicle check and fields.
func (f TripFixture) EndTrip(fields JSON) Response {
	return f.Driver.Post(f.BuildPath("/end"), f.buildWrite(JSON{"vehicleEmptyConfirmed": true}, fields))
}

// ScanCard sends a successful QR event with the passenger's own card, changed by fields.
func (f TripFixture) ScanCard(action openapi.EventAction, passenger openapi.Passenger, fields JSON) Response {
	return f.sendEvent(action, passenger, withFields(JSON{"method": "qr", "credential": passenger.QrToken}, fields))
}

// SendManualEvent sends a successful event with method manual and fields.
func (f TripFixture) SendManualEvent(action openapi.EventAction, passenger openapi.Passenger, fields JSON) Response {
	return f.sendEvent(action, passenger, withFields(JSON{"method": "manual"}, fields))
}

// SendPosition sends a position for the current time with fields.
func (f TripFixture) SendPosition(fields JSON) Response {
	return f.Driver.Post(f.BuildPath("/position"), withFields(JSON{"lat": 42.37, "lng": -71.1, "at": f.Server.Clock.Now()}, fields))
}

// GetTrip returns the trip as the coordinator sees it now.
func (f TripFixture) GetTrip() openapi.Trip {
	return Decode[openapi.Trip](f.Coordinator.Get(f.BuildPath("")))
}

// GetStatus returns the passenger's status on the trip, or the zero value when they are not on it.
func (f TripFixture) GetStatus(passenger openapi.Passenger) openapi.PassengerTripStatus {
	for _, status := range f.GetTrip().Statuses {
		if status.PassengerID == passenger.ID {
			return status
		}
	}
	return openapi.PassengerTripStatus{}
}

// ListEvents returns the trip's stored events.
func (f TripFixture) ListEvents() []openapi.VerificationEvent {
	return Decode[openapi.VerificationEventList](f.Coordinator.Get(f.BuildPath("/events"))).Items
}

// GetBoard returns the board of today.
func (f TripFixture) GetBoard() openapi.Board {
	return Decode[openapi.Board](f.Coordinator.Get("/board"))
}

func (f TripFixture) sendEvent(action openapi.EventAction, passenger openapi.Passenger, fields JSON) Response {
	event := JSON{"passengerId": passenger.ID, "action": action, "result": "success", "tripFetchedAt": f.Trip.FetchedAt}
	return f.Driver.Post(f.BuildPath("/events"), f.buildWrite(event, fields))
}

func (f TripFixture) buildWrite(body, fields JSON) JSON {
	body["clientId"], body["at"] = uuid.New(), f.Server.Clock.Now()
	return withFields(body, fields)
}
