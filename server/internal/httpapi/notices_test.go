package httpapi_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestPickupNotifiesOnlyLinkedFamily(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)

	f.ScanCard("pickup", f.Ana, nil).RequireSuccess()
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	notices := f.listNotices().Items
	require.Len(t, notices, 1)
	assert.Equal(t, openapi.NoticeKindPickedUp, notices[0].Kind)
	assert.Equal(t, "Ben Okafor", notices[0].PassengerName)
}

func TestReplayedEventSendsNoSecondNotice(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	fields := apitest.JSON{"clientId": uuid.New()}
	f.ScanCard("pickup", f.Ben, fields).RequireSuccess()

	var replays sync.WaitGroup
	for range 2 {
		replays.Go(func() { f.ScanCard("pickup", f.Ben, fields).RequireSuccess() })
	}
	replays.Wait()

	assert.Len(t, f.listNotices().Items, 1)
	assert.Len(t, f.deliverFamilyMails(), 1)
}

func TestLateSyncShowsTimeOfScan(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	scannedAt := apitest.StartTime.Add(6 * time.Minute)
	f.Clock.Advance(2 * time.Hour)

	f.ScanCard("pickup", f.Ben, apitest.JSON{"at": scannedAt}).RequireSuccess()

	assert.WithinDuration(t, scannedAt, f.listNotices().Items[0].At, 0)
	assert.WithinDuration(t, scannedAt, *f.getRide().PickupAt, 0)
	assert.Contains(t, f.deliverFamilyMails()[0].Paragraphs, "Recorded at 7:36 AM on 11 January.")
}

func TestDisabledKindCreatesNoNotice(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.saveNoticeSettings(true, "pickedUp")

	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	f.ScanCard("dropoff", f.Ben, nil).RequireSuccess()

	assert.Equal(t, []openapi.NoticeKind{"droppedOff"}, f.listNoticeKinds())
}

func TestUnlinkingHidesEarlierNotices(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	f.updateFamilyMember(apitest.JSON{"linkedPassengerIds": []uuid.UUID{f.Ana.ID}})

	assert.Equal(t, openapi.NoticeList{Items: []openapi.Notice{}}, f.listNotices())
}

func TestNoticesArePagedLatestFirst(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	f.Clock.Advance(time.Minute)
	f.ScanCard("dropoff", f.Ben, nil).RequireSuccess()

	firstPage := apitest.Decode[openapi.NoticeList](f.family.Get("/notices?limit=1"))
	lastPage := apitest.Decode[openapi.NoticeList](f.family.Get("/notices?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, openapi.NoticeKindDroppedOff, firstPage.Items[0].Kind)
	assert.Equal(t, openapi.NoticeKindPickedUp, lastPage.Items[0].Kind)
	assert.Nil(t, lastPage.NextCursor)
}

func TestMarkingNoticeReadLowersUnreadCount(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	f.ScanCard("dropoff", f.Ben, nil).RequireSuccess()

	f.family.Post("/notices/read", apitest.JSON{"noticeIds": []uuid.UUID{f.listNotices().Items[0].ID}}).RequireSuccess()

	notices := f.listNotices()
	assert.Equal(t, 1, notices.UnreadCount)
	assert.NotNil(t, notices.Items[0].ReadAt)
}

func TestMarkingEarlierNoticesReadLeavesLaterOneUnread(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.reportProgress(1, 0)
	f.Clock.Advance(time.Minute)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	seenNoticeID := f.listNotices().Items[0].ID
	f.Clock.Advance(time.Minute)
	f.ScanCard("dropoff", f.Ben, nil).RequireSuccess()

	f.family.Post("/notices/read", apitest.JSON{"noticeIds": []uuid.UUID{seenNoticeID}, "includeEarlier": true}).RequireSuccess()

	notices := f.listNotices()
	assert.Equal(t, 1, notices.UnreadCount)
	assert.Nil(t, notices.Items[0].ReadAt)
}

func TestAnotherReaderCannotMarkNoticeRead(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	sibling := f.Coordinator.CreateFamilyMember(f.Ben.ID)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()

	sibling.Post("/notices/read", apitest.JSON{"noticeIds": []uuid.UUID{f.listNotices().Items[0].ID}}).RequireSuccess()

	assert.Equal(t, 1, f.listNotices().UnreadCount)
}

func TestNoticesAreKeptForNinetyDays(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.ScanCard("pickup", f.Ben, nil).RequireSuccess()
	f.Clock.Advance(time.Hour)
	f.ScanCard("dropoff", f.Ben, nil).RequireSuccess()
	f.Clock.Advance(90 * 24 * time.Hour)

	require.NoError(t, f.Service.DeleteExpiredNotices(t.Context()))

	f.family = f.SignIn(f.family.User.Email, nil)
	assert.Equal(t, []openapi.NoticeKind{"droppedOff"}, f.listNoticeKinds())
}

func TestStopNextIsSentOnceWhenStopIsNext(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.reportProgress(0, 0)
	require.Empty(t, f.listNoticeKinds())

	f.reportProgress(1, 0)
	f.reportProgress(1, 0)

	assert.Equal(t, []openapi.NoticeKind{"stopNext"}, f.listNoticeKinds())
}

func TestStopNextIsNotSentForCentre(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeAfternoon)

	f.reportProgress(0, 0)

	assert.Empty(t, f.listNoticeKinds())
}

func TestRunningLateIsSentOnceAboveFifteenMinutes(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)

	for _, delayMinutes := range []time.Duration{15, 16, 25} {
		f.reportProgress(0, delayMinutes*time.Minute)
	}

	require.Equal(t, []openapi.NoticeKind{"runningLate"}, f.listNoticeKinds())
	assert.Equal(t, new(16), f.listNotices().Items[0].DelayMinutes)
}

func TestAbsentPassengerGetsNoProgressNotice(t *testing.T) {
	t.Parallel()
	f := startFollowedTrip(t, openapi.RouteTypeMorning)
	f.SendManualEvent("absent", f.Ben, apitest.JSON{"absentReason": "unwell"}).RequireSuccess()

	f.reportProgress(1, time.Hour)

	assert.Equal(t, []openapi.NoticeKind{"absent"}, f.listNoticeKinds())
}
