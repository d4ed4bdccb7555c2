package service

import (
	"context"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

// maxIDsPerUpdate keeps an encoded update under PostgreSQL's NOTIFY limit of 8,000 bytes.
const maxIDsPerUpdate = 100

// Publisher carries live updates to the sockets of every server instance.
type Publisher interface {
	// PublishUpdate must not block. Delivery is best effort, because every client also polls.
	PublishUpdate(update domain.LiveUpdate)
}

// AuthenticateSubscriber returns the user that token names, with the passengers whom they follow now.
func (s *Service) AuthenticateSubscriber(ctx context.Context, token string) (domain.Subscriber, error) {
	caller, err := s.Authenticate(ctx, token)
	subscriber := domain.Subscriber{Principal: caller}
	if err != nil || caller.Role != domain.RoleFamily {
		return subscriber, err
	}
	err = selectLinkedPassengerIDs(s.db(ctx), caller.OrgID, caller.UserID).Pluck("passenger_id", &subscriber.LinkedPassengerIDs).Error
	return subscriber, err
}

// publishTripChange tells the trip's drivers, the coordinators, the passengers' families and the recipients
// of notices to refetch. A caller that loaded trip without StopSnapshot names passengerIDs. It does not block.
func (s *Service) publishTripChange(trip domain.Trip, notices []domain.Notice, passengerIDs ...uuid.UUID) {
	s.publishNotices(trip.OrgID, notices)

	update := domain.LiveUpdate{
		OrgID: trip.OrgID, Kind: domain.UpdateTrip, TripID: &trip.ID, UserIDs: []uuid.UUID{trip.DriverID}, PassengerIDs: passengerIDs,
	}
	for _, former := range trip.FormerDrivers {
		update.UserIDs = append(update.UserIDs, former.DriverID)
	}
	for _, stop := range trip.StopSnapshot {
		update.PassengerIDs = append(update.PassengerIDs, stop.PassengerIDs...)
	}
	if len(update.UserIDs)+len(update.PassengerIDs) > maxIDsPerUpdate {
		s.publishPlanChange(trip.OrgID)
		return
	}
	s.deps.Publisher.PublishUpdate(update)
}

// publishNotices tells each reader of notices to refetch the list. It does not block.
func (s *Service) publishNotices(orgID uuid.UUID, notices []domain.Notice) {
	for _, notice := range notices {
		s.deps.Publisher.PublishUpdate(domain.LiveUpdate{
			OrgID: orgID, Kind: domain.UpdateNotice, UserIDs: []uuid.UUID{notice.UserID}, NoticeID: &notice.ID, PushID: notice.PushID,
		})
	}
}

// publishPlanChange tells everyone in the organisation to refetch trips or family status. It does not block.
func (s *Service) publishPlanChange(orgID uuid.UUID) {
	s.deps.Publisher.PublishUpdate(domain.LiveUpdate{OrgID: orgID, Kind: domain.UpdatePlan})
}

// publishAccessChange makes the user's sockets check their sessions again. It does not block.
func (s *Service) publishAccessChange(orgID, userID uuid.UUID) {
	s.deps.Publisher.PublishUpdate(domain.LiveUpdate{OrgID: orgID, Kind: domain.UpdateAccess, UserIDs: []uuid.UUID{userID}})
}
