package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// RecordEvent stores the caller's event and applies it. A refused event is stored too, and its refusal is
// returned as the error. A repeated ClientID changes nothing and returns what the first request returned.
func (s *Service) RecordEvent(ctx context.Context, caller domain.Principal, submission domain.EventSubmission) (domain.VerificationEvent, error) {
	event := &submission.Event
	event.OrgID, event.DriverID, event.ReceivedAt = caller.OrgID, caller.UserID, s.now()
	// A time-ordered id keeps events with equal times in their order of arrival.
	event.ID = uuid.Must(uuid.NewV7())
	event.At = domain.CorrectFutureTime(event.At, event.ReceivedAt)

	var eventContext domain.EventContext
	var outcome domain.EventOutcome
	var notices []domain.Notice
	var isReplay bool
	err := s.db(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if eventContext, err = lockEventContext(tx, caller, *event); err != nil {
			return err
		}
		outcome = domain.EvaluateEvent(submission, eventContext)
		// The insert is also the look-up of ClientID: after a conflict, the outcome is discarded.
		insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&outcome.Event)
		isReplay = insert.RowsAffected == 0
		if insert.Error != nil || isReplay || outcome.Refusal != nil {
			return insert.Error
		}
		notices, err = s.applyOutcome(tx, eventContext, outcome)
		return err
	})
	if err != nil {
		return domain.VerificationEvent{}, err
	}
	if isReplay {
		return findReplayedEvent(s.db(ctx), *event)
	}
	s.publishTripChange(eventContext.Trip, notices, event.PassengerID)
	if outcome.Refusal != nil {
		return domain.VerificationEvent{}, outcome.Refusal
	}
	return outcome.Event, nil
}

func findReplayedEvent(db *gorm.DB, replay domain.VerificationEvent) (domain.VerificationEvent, error) {
	var stored domain.VerificationEvent
	if err := scopeToOrganisation(db, replay.OrgID).Take(&stored, "client_id = ?", replay.ClientID).Error; err != nil {
		return stored, err
	}
	if stored.TripID != replay.TripID || stored.DriverID != replay.DriverID || stored.PassengerID != replay.PassengerID || stored.Action != replay.Action {
		return stored, domain.Errorf(domain.CodeClientIDInUse, "clientId %s belongs to another event", replay.ClientID).WithField("clientId")
	}
	if stored.RefusalCode != nil {
		return stored, domain.Errorf(*stored.RefusalCode, "the event with clientId %s was refused", replay.ClientID)
	}
	return stored, nil
}

func (s *Service) applyOutcome(tx *gorm.DB, eventContext domain.EventContext, outcome domain.EventOutcome) ([]domain.Notice, error) {
	trip, status := eventContext.Trip, outcome.Status
	var err error
	switch {
	case eventContext.Status != nil:
		err = updateStatus(tx, status)
	case status.Status == domain.StatusPickedUp:
		err = restorePassenger(tx, status)
	default:
		// A removed passenger who did not board stays off the trip.
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	if err := refreshCancelledTrip(tx, &trip); err != nil {
		return nil, err
	}
	content := domain.DescribeChange(eventContext.GetStatusOrPending(), status, outcome.Event)
	if content == nil {
		return nil, nil
	}
	return s.createNotices(tx, trip, *content)
}
