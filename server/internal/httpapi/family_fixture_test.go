package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/application"
	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// followedTrip is a trip that serves Ana and then Ben, whose family member is signed in.
type followedTrip struct {
	*apitest.Server
	apitest.TripFixture
	family apitest.Account
	// setupMailCount is the number of sign-in and invitation mails in the family member's mailbox.
	setupMailCount int
}

func planFollowedTrip(t *testing.T, routeType openapi.RouteType, configure ...func(*application.Options)) *followedTrip {
	t.Helper()
	server := apitest.StartServer(t, configure...)
	f := &followedTrip{Server: server, TripFixture: server.CreateScheduledTrip(routeType)}
	f.family = f.Coordinator.CreateFamilyMember(f.Ben.ID)
	f.setupMailCount = len(f.deliverFamilyMails())
	return f
}

func startFollowedTrip(t *testing.T, routeType openapi.RouteType, configure ...func(*application.Options)) *followedTrip {
	t.Helper()
	f := planFollowedTrip(t, routeType, configure...)
	f.StartTrip(nil).RequireSuccess()
	return f
}

// reportProgress reports the stops from nextStopIndex on, each delay behind its planned time.
func (f *followedTrip) reportProgress(nextStopIndex int, delay time.Duration) {
	f.T.Helper()
	var stopEtas []apitest.JSON
	for index := nextStopIndex; index < len(f.Route.Stops); index++ {
		plannedAt := apitest.StartTime.Add(time.Duration(index) * 10 * time.Minute)
		stopEtas = append(stopEtas, apitest.JSON{"stopId": f.Route.Stops[index].ID, "eta": plannedAt.Add(delay)})
	}
	f.Clock.Advance(time.Second)
	f.SendPosition(apitest.JSON{"stopEtas": stopEtas}).RequireSuccess()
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
	f.Coordinator.Patch("/users/"+f.family.User.ID.String(), fields).RequireSuccess()
}

func (f *followedTrip) saveNoticeSettings(isEmailEnabled bool, disabledKinds ...string) {
	settings := apitest.JSON{"emailEnabled": isEmailEnabled, "disabledKinds": append([]string{}, disabledKinds...)}
	f.family.Patch("/users/me", apitest.JSON{"noticeSettings": settings}).RequireSuccess()
}
