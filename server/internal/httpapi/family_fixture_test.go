package httpapi_test

import (
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// followedTrip is a trip that serves Harold and then Margaret, whose family member is signed in.
type followedTrip struct {
	*apitest.Server
	coordinator, driver, family apitest.Account
	harold, margaret            openapi.Passenger
	route                       openapi.Route
	trip                        openapi.Trip
	// setupMailCount is the number of sign-in and invitation mails in the family member's mailbox.
	setupMailCount int
}

func planFollowedTrip(t *testing.T, routeType openapi.RouteType, configure ...func(*application.Options)) *followedTrip {
	t.Helper()
	f := &followedTrip{Server: apitest.StartServer(t, configure...)}
	f.coordinator = f.CreateOrganisation()
	f.driver = f.coordinator.CreateDriver()
	f.harold = f.coordinator.CreatePassenger("Harold Okafor", nil)
	f.margaret = f.coordinator.CreatePassenger("Margaret Ellis", nil)
	f.family = f.coordinator.CreateFamilyMember(f.margaret.ID)
	f.route = f.coordinator.CreateRoute(routeType, f.harold, f.margaret)
	f.trip = f.coordinator.CreateTrip(f.route, f.driver)
	f.setupMailCount = len(f.deliverFamilyMails())
	return f
}

func startFollowedTrip(t *testing.T, routeType openapi.RouteType, configure ...func(*application.Options)) *followedTrip {
	t.Helper()
	f := planFollowedTrip(t, routeType, configure...)
	f.driver.Post(f.getTripPath("/start"), apitest.JSON{"clientId": uuid.New(), "at": f.Clock.Now()}).RequireSuccess()
	return f
}

func (f *followedTrip) getTripPath(suffix string) string {
	return "/trips/" + f.trip.ID.String() + suffix
}

// recordEvent posts a successful QR scan, with fields replacing its defaults.
func (f *followedTrip) recordEvent(passenger openapi.Passenger, action string, fields apitest.JSON) {
	f.T.Helper()
	body := apitest.JSON{
		"clientId": uuid.New(), "passengerId": passenger.ID, "action": action,
		"method": "qr", "result": "success", "credential": passenger.QrToken, "at": f.Clock.Now(),
	}
	maps.Copy(body, fields)
	f.driver.Post(f.getTripPath("/events"), body).RequireSuccess()
}

// sendPosition reports the stops from nextStopIndex on, each delay behind its planned time.
func (f *followedTrip) sendPosition(nextStopIndex int, delay time.Duration) {
	f.T.Helper()
	var stopEtas []apitest.JSON
	for index := nextStopIndex; index < len(f.route.Stops); index++ {
		plannedAt := apitest.StartTime.Add(time.Duration(index) * 10 * time.Minute)
		stopEtas = append(stopEtas, apitest.JSON{"stopId": f.route.Stops[index].ID, "eta": plannedAt.Add(delay)})
	}
	f.Clock.Advance(time.Second)
	body := apitest.JSON{"lat": 42.3651, "lng": -71.1043, "at": f.Clock.Now(), "stopEtas": stopEtas}
	f.driver.Post(f.getTripPath("/position"), body).RequireSuccess()
	require.NoError(f.T, f.Service.CreateProgressNotices(f.T.Context()))
}

func (f *followedTrip) getFamilyStatus() openapi.FamilyStatus {
	return apitest.Decode[openapi.FamilyStatus](f.family.Get("/family/status"))
}

func (f *followedTrip) getRide() openapi.FamilyRide {
	f.T.Helper()
	rides := f.getFamilyStatus().Passengers[0].Rides
	require.Len(f.T, rides, 1)
	return rides[0]
}

func (f *followedTrip) listNotices() openapi.NoticeList {
	return apitest.Decode[openapi.NoticeList](f.family.Get("/notices"))
}

func (f *followedTrip) listNoticeKinds() (kinds []openapi.NoticeKind) {
	for _, notice := range f.listNotices().Items {
		kinds = append(kinds, notice.Kind)
	}
	return kinds
}

// deliverFamilyMails runs the outbox job and returns what the family member has received since the set-up.
func (f *followedTrip) deliverFamilyMails() []domain.Mail {
	require.NoError(f.T, f.Service.DeliverMail(f.T.Context()))
	return f.Mailbox.ListMails(f.family.User.Email)[f.setupMailCount:]
}

func (f *followedTrip) updateFamilyMember(fields apitest.JSON) {
	f.coordinator.Patch("/users/"+f.family.User.ID.String(), fields).RequireSuccess()
}

func (f *followedTrip) saveNoticeSettings(isEmailEnabled bool, disabledKinds ...string) {
	settings := apitest.JSON{"emailEnabled": isEmailEnabled, "disabledKinds": append([]string{}, disabledKinds...)}
	f.family.Patch("/users/me", apitest.JSON{"noticeSettings": settings}).RequireSuccess()
}
