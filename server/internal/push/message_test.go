package push

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func TestSelectMessage(t *testing.T) {
	userID, passengerID, tripID, noticeID := uuid.New(), uuid.New(), new(uuid.New()), new(uuid.New())
	ownIDs, otherIDs := []uuid.UUID{userID}, []uuid.UUID{uuid.New()}
	ownTrip := domain.LiveUpdate{Kind: domain.UpdateTrip, TripID: tripID, UserIDs: ownIDs, PassengerIDs: []uuid.UUID{passengerID}}
	otherTrip := domain.LiveUpdate{Kind: domain.UpdateTrip, TripID: tripID, UserIDs: otherIDs, PassengerIDs: otherIDs}
	plan := domain.LiveUpdate{Kind: domain.UpdatePlan}
	buildNotice := func(readerIDs []uuid.UUID, pushID string) domain.LiveUpdate {
		return domain.LiveUpdate{Kind: domain.UpdateNotice, UserIDs: readerIDs, NoticeID: noticeID, PushID: pushID}
	}
	tripMessage := &openapi.SocketMessage{Topic: "trips", TripID: tripID}

	cases := map[string]struct {
		role     domain.Role
		update   domain.LiveUpdate
		expected *openapi.SocketMessage
	}{
		"coordinator, any trip":          {domain.RoleCoordinator, otherTrip, tripMessage},
		"coordinator, a notice":          {domain.RoleCoordinator, buildNotice(otherIDs, "phone"), nil},
		"driver, own trip":               {domain.RoleDriver, ownTrip, tripMessage},
		"driver, another driver's trip":  {domain.RoleDriver, otherTrip, nil},
		"driver, plan":                   {domain.RoleDriver, plan, &openapi.SocketMessage{Topic: "trips"}},
		"family, linked passenger":       {domain.RoleFamily, ownTrip, &openapi.SocketMessage{Topic: "familyStatus"}},
		"family, other passengers":       {domain.RoleFamily, otherTrip, nil},
		"family, plan":                   {domain.RoleFamily, plan, &openapi.SocketMessage{Topic: "familyStatus"}},
		"family, registered device":      {domain.RoleFamily, buildNotice(ownIDs, "phone"), &openapi.SocketMessage{Topic: "notices", NoticeID: noticeID}},
		"family, unregistered device":    {domain.RoleFamily, buildNotice(ownIDs, "tablet"), &openapi.SocketMessage{Topic: "notices"}},
		"family, another user's push id": {domain.RoleFamily, buildNotice(otherIDs, "phone"), nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			subscriber := domain.Subscriber{
				Principal:          domain.Principal{UserID: userID, Role: testCase.role},
				LinkedPassengerIDs: []uuid.UUID{passengerID},
			}
			assert.Equal(t, testCase.expected, selectMessage(testCase.update, subscriber, "phone"))
		})
	}
}
