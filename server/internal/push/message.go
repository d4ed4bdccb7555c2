package push

import (
	"slices"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// selectMessage returns what update means to a socket of subscriber, or nil when it is none of their concern.
func selectMessage(update domain.LiveUpdate, subscriber domain.Subscriber, socketPushID string) *openapi.SocketMessage {
	isNamed := slices.Contains(update.UserIDs, subscriber.UserID)
	if subscriber.Role != domain.RoleFamily {
		seesTrip := isNamed || subscriber.Role == domain.RoleCoordinator
		if update.Kind == domain.UpdatePlan || (update.Kind == domain.UpdateTrip && seesTrip) {
			return &openapi.SocketMessage{Topic: openapi.SocketTopicTrips, TripID: update.TripID}
		}
		return nil
	}

	isLinked := func(passengerID uuid.UUID) bool { return slices.Contains(subscriber.LinkedPassengerIDs, passengerID) }
	switch {
	case update.Kind == domain.UpdatePlan, slices.ContainsFunc(update.PassengerIDs, isLinked):
		return &openapi.SocketMessage{Topic: openapi.SocketTopicFamilyStatus}
	case update.Kind != domain.UpdateNotice || !isNamed:
		return nil
	case update.PushID != "" && update.PushID == socketPushID:
		return &openapi.SocketMessage{Topic: openapi.SocketTopicNotices, NoticeID: update.NoticeID}
	default:
		return &openapi.SocketMessage{Topic: openapi.SocketTopicNotices}
	}
}
