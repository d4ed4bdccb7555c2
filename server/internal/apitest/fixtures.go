package apitest

import (
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/openapi"
)

// Today is the date of StartTime in the time zone of test organisations.
const Today = "2027-01-11"

// Account is a signed-in user.
type Account struct {
	*Client
	User openapi.CurrentUser
}

// RequestCode asks for a sign-in code and returns it once it is in the mailbox.
func (s *Server) RequestCode(email string) string {
	listCodes := func() (codes []string) {
		for _, mail := range s.Mailbox.ListMails(email) {
			if mail.Highlight != "" {
				codes = append(codes, mail.Highlight)
			}
		}
		return codes
	}
	previousCount := len(listCodes())
	s.NewClient("").Post("/auth/request", JSON{"email": email}).RequireSuccess()
	require.Eventually(s.T, func() bool { return len(listCodes()) > previousCount }, 10*time.Second, time.Millisecond)
	return listCodes()[previousCount]
}

// SignIn signs in as email, adding fields to the verification request.
func (s *Server) SignIn(email string, fields JSON) Account {
	body := withFields(JSON{"email": email, "code": s.RequestCode(email)}, fields)
	client := s.NewClient(Decode[openapi.Session](s.NewClient("").Post("/auth/verify", body)).Token)
	return Account{Client: client, User: Decode[openapi.CurrentUser](client.Get("/users/me"))}
}

// CreateOrganisation returns the coordinator of a new, empty organisation.
func (s *Server) CreateOrganisation() Account {
	return s.SignIn(generateEmail(), JSON{
		"newOrganisation": JSON{"name": "Oak Day Centre", "timezone": "America/New_York", "displayName": "Carla Diaz"},
	})
}

// CreateDriver invites a driver and signs them in.
func (a Account) CreateDriver() Account {
	return a.CreateUser(JSON{"role": "driver", "displayName": "Daniel Reyes", "phone": "555 0100"})
}

// CreateFamilyMember invites a family member linked to passengerIDs and signs them in.
func (a Account) CreateFamilyMember(passengerIDs ...uuid.UUID) Account {
	return a.CreateUser(JSON{"role": "family", "displayName": "Fiona Ellis", "linkedPassengerIds": append([]uuid.UUID{}, passengerIDs...)})
}

// CreateUser invites a user with fields and signs them in.
func (a Account) CreateUser(fields JSON) Account {
	user := Decode[openapi.User](a.Post("/users", withFields(JSON{"email": generateEmail()}, fields)))
	return a.Server.SignIn(user.Email, nil)
}

// CreatePassenger creates a passenger with name and fields.
func (a Account) CreatePassenger(name string, fields JSON) openapi.Passenger {
	return Decode[openapi.Passenger](a.Post("/passengers", withFields(JSON{"name": name}, fields)))
}

// BuildRouteBody returns a route with the centre and one stop for each passenger, 10 minutes apart.
func BuildRouteBody(routeType openapi.RouteType, passengers ...openapi.Passenger) JSON {
	centre := JSON{"label": "Oak Day Centre", "address": "1 Oak Street", "lat": 42.36, "lng": -71.1, "kind": "centre", "passengerIds": []uuid.UUID{}}
	stops, homeKind := []JSON{}, "pickup"
	if routeType == openapi.RouteTypeAfternoon {
		stops, homeKind = []JSON{centre}, "dropoff"
	}
	for index, passenger := range passengers {
		address := fmt.Sprintf("%d Alder Street", index+1)
		stops = append(stops, JSON{
			"label": address, "address": address, "lat": 42.37 + float64(index)/100, "lng": -71.1,
			"kind": homeKind, "passengerIds": []uuid.UUID{passenger.ID},
		})
	}
	if routeType == openapi.RouteTypeMorning {
		stops = append(stops, centre)
	}
	for index, stop := range stops {
		stop["plannedOffsetMinutes"] = index * 10
	}
	return JSON{"name": "Northside", "type": routeType, "stops": stops}
}

// CreateRoute saves the route of BuildRouteBody.
func (a Account) CreateRoute(routeType openapi.RouteType, passengers ...openapi.Passenger) openapi.Route {
	return Decode[openapi.Route](a.Post("/routes", BuildRouteBody(routeType, passengers...)))
}

// CreateTrip assigns route to driver for Today, starting at StartTime.
func (a Account) CreateTrip(route openapi.Route, driver Account) openapi.Trip {
	return Decode[openapi.Trip](a.Post("/trips", JSON{"routeId": route.ID, "driverId": driver.User.ID, "date": Today, "plannedStart": "07:30"}))
}

func generateEmail() string {
	return uuid.NewString() + "@example.com"
}

func withFields(defaults, fields JSON) JSON {
	maps.Copy(defaults, fields)
	return defaults
}
