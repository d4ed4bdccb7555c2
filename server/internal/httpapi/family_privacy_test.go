package httpapi_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

// collectFamilyReplies calls every GET operation of the API as the family member, with each of ids in the path.
// It omits an error's echo of the requested id, which the caller knew already.
func collectFamilyReplies(f *followedTrip, ids []uuid.UUID) (replies []string) {
	spec, err := openapi.GetSpec()
	require.NoError(f.T, err)
	pathParameter := regexp.MustCompile(`\{\w+\}`)
	for path, item := range spec.Paths.Map() {
		if item.Get == nil {
			continue
		}
		for _, id := range ids {
			response := f.family.Get(pathParameter.ReplaceAllString(path, id.String()))
			reply := string(response.Body)
			if response.Status >= http.StatusBadRequest {
				reply = strings.ReplaceAll(reply, id.String(), "")
			}
			replies = append(replies, reply)
			if !pathParameter.MatchString(path) {
				break
			}
		}
	}
	return replies
}

func TestFamilyReceivesNoPrivateData(t *testing.T) {
	t.Parallel()
	f := planFollowedTrip(t, openapi.RouteTypeAfternoon)
	margaretPath := "/passengers/" + f.margaret.ID.String()
	f.coordinator.Patch(margaretPath, apitest.JSON{"notes": "secret care note", "driverNote": "secret driver note", "handoverRequired": true}).RequireSuccess()
	f.coordinator.Put(margaretPath+"/nfc-uid", apitest.JSON{"nfcUid": "04A1B2C3D4E5F6"}).RequireSuccess()
	f.family.Patch("/users/me", apitest.JSON{"pushId": "phone"}).RequireSuccess()
	socket := f.family.OpenSocket("phone")
	located := func(fields apitest.JSON) apitest.JSON {
		fields["lat"], fields["lng"] = 42.3651, -71.1043
		return fields
	}
	steps := []func(){
		func() {
			f.driver.Post(f.getTripPath("/start"), apitest.JSON{"clientId": uuid.New(), "at": f.Clock.Now()}).RequireSuccess()
		},
		func() {
			f.recordEvent(f.margaret, "absent", located(apitest.JSON{"method": "manual", "absentReason": "other", "reason": "secret absence"}))
		},
		func() { f.recordEvent(f.harold, "pickup", located(apitest.JSON{})) },
		func() {
			f.recordEvent(f.margaret, "pickup", located(apitest.JSON{"method": "manual", "reason": "secret override"}))
		},
		func() { f.recordEvent(f.harold, "dropoff", located(apitest.JSON{"receivedBy": "Grace Okafor"})) },
		func() { f.sendPosition(2, 20*time.Minute) },
		func() {
			f.recordEvent(f.margaret, "handoverFailed", located(apitest.JSON{"method": "manual", "reason": "secret remark"}))
		},
		func() { f.coordinator.Post(f.getTripPath("/cancel"), nil).RequireSuccess() },
		func() {
			f.recordEvent(f.margaret, "dropoff", located(apitest.JSON{
				"method": "nfc", "credential": "04A1B2C3D4E5F6", "dropoffLocation": "The library", "reason": "secret detour", "receivedBy": "Fiona",
			}))
		},
	}

	var outputs []string
	for _, runStep := range steps {
		runStep()
		outputs = append(outputs, collectFamilyReplies(f, []uuid.UUID{f.harold.ID, f.margaret.ID, f.trip.ID, f.route.ID, f.family.User.OrgID})...)
	}
	require.Len(t, f.listNoticeKinds(), 7, "the trip must produce every kind of notice")
	mails := f.deliverFamilyMails()
	require.Len(t, mails, 7)
	encodedMails, err := json.Marshal(f.Mailbox.ListMails(f.family.User.Email))
	require.NoError(t, err)
	for range mails {
		socket.WaitForTopic(openapi.SocketTopicNotices)
	}
	socket.WaitForTopic(openapi.SocketTopicFamilyStatus)
	everything := strings.Join(append(append(outputs, socket.Received...), string(encodedMails)), "\n")

	forbiddenValues := []string{
		"Harold", "Okafor", f.harold.ID.String(), f.harold.QrToken, f.margaret.QrToken, "04A1B2C3D4E5F6", "secret",
		`"lat"`, `"lng"`, "42.3", "-71.1", "Alder Street", `"score"`, f.driver.User.Email, f.driver.User.Phone,
	}
	for _, stop := range f.route.Stops {
		forbiddenValues = append(forbiddenValues, stop.ID.String())
	}
	for _, value := range forbiddenValues {
		assert.NotContains(t, everything, value)
	}
}
