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
	linkedPath := "/passengers/" + f.Ben.ID.String()
	f.Coordinator.Patch(linkedPath, apitest.JSON{"notes": "secret care note", "driverNote": "secret driver note", "handoverRequired": true}).RequireSuccess()
	f.Coordinator.Put(linkedPath+"/nfc-uid", apitest.JSON{"nfcUid": "04A1B2C3D4E5F6"}).RequireSuccess()
	f.family.Patch("/users/me", apitest.JSON{"pushId": "phone"}).RequireSuccess()
	socket := f.family.OpenSocket("phone")
	located := func(fields apitest.JSON) apitest.JSON {
		fields["lat"], fields["lng"] = 42.3651, -71.1043
		return fields
	}
	steps := []func(){
		func() {
			f.StartTrip(nil).RequireSuccess()
		},
		func() {
			f.SendManualEvent("absent", f.Ben, located(apitest.JSON{"absentReason": "other", "reason": "secret absence"})).RequireSuccess()
		},
		func() { f.ScanCard("pickup", f.Ana, located(apitest.JSON{})).RequireSuccess() },
		func() {
			f.SendManualEvent("pickup", f.Ben, located(apitest.JSON{"reason": "secret override"})).RequireSuccess()
		},
		func() {
			f.ScanCard("dropoff", f.Ana, located(apitest.JSON{"receivedBy": "Rosa Ruiz"})).RequireSuccess()
		},
		func() { f.reportProgress(2, 20*time.Minute) },
		func() {
			f.SendManualEvent("handoverFailed", f.Ben, located(apitest.JSON{"reason": "secret remark"})).RequireSuccess()
		},
		func() { f.Coordinator.Post(f.BuildPath("/cancel"), nil).RequireSuccess() },
		func() {
			f.ScanCard("dropoff", f.Ben, located(apitest.JSON{
				"method": "nfc", "credential": "04A1B2C3D4E5F6", "dropoffLocation": "The library", "reason": "secret detour", "receivedBy": "Fiona",
			})).RequireSuccess()
		},
	}

	var outputs []string
	for _, runStep := range steps {
		runStep()
		outputs = append(outputs, collectFamilyReplies(f, []uuid.UUID{f.Ana.ID, f.Ben.ID, f.Trip.ID, f.Route.ID, f.family.User.OrgID})...)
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
		"Ana", "Ruiz", "555 0199", f.Ana.ID.String(), f.Ana.QrToken, f.Ben.QrToken, "04A1B2C3D4E5F6", "secret",
		`"lat"`, `"lng"`, "42.3", "-71.1", "Alder Street", `"score"`, f.Driver.User.Email, f.Driver.User.Phone,
	}
	for _, stop := range f.Route.Stops {
		forbiddenValues = append(forbiddenValues, stop.ID.String())
	}
	for _, value := range forbiddenValues {
		assert.NotContains(t, everything, value)
	}
}
