package service

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// MatchFace scores the largest face in frame against the passenger's reference, and stores the
// score for the event with the same clientID. A repeated clientID returns the first score.
func (s *Service) MatchFace(ctx context.Context, caller domain.Principal, passengerID, clientID uuid.UUID, frame []byte) (domain.FaceMatch, error) {
	if err := s.checkFaceMatchingAvailable(); err != nil {
		return domain.FaceMatch{}, err
	}
	if err := s.checkDriverCarriesPassenger(s.db(ctx), caller, passengerID); err != nil {
		return domain.FaceMatch{}, err
	}
	reference, err := findFaceReference(s.db(ctx), caller.OrgID, passengerID)
	if err != nil {
		return domain.FaceMatch{}, err
	}
	analysis, err := s.deps.FaceAnalyser.AnalyseFrame(ctx, frame)
	if err != nil {
		return domain.FaceMatch{}, err
	}
	return storeFaceMatch(s.db(ctx), domain.FaceMatch{
		OrgID:       caller.OrgID,
		ClientID:    clientID,
		PassengerID: passengerID,
		DriverID:    caller.UserID,
		Score:       domain.ScoreFaces(reference.Embedding, analysis.Embedding),
		FaceFound:   analysis.FaceCount > 0,
		CreatedAt:   s.now(),
	})
}

// checkDriverCarriesPassenger returns an error unless passengerID is on an open trip of the caller.
// Today's Scheduled trips count too, because their Start may still be in the phone's queue.
func (s *Service) checkDriverCarriesPassenger(db *gorm.DB, caller domain.Principal, passengerID uuid.UUID) error {
	if _, err := findByID[domain.Passenger](db, caller.OrgID, passengerID); err != nil {
		return err
	}
	var tripCount int64
	err := scopeToOrganisation(db, caller.OrgID).Model(&domain.Trip{}).
		Joins("JOIN passenger_trip_statuses AS statuses ON statuses.org_id = trips.org_id AND statuses.trip_id = trips.id").
		Where("driver_id = ? AND passenger_id = ?", caller.UserID, passengerID).
		Where("is_open OR (state = ? AND date = ?)", domain.TripScheduled, s.today(caller)).
		Count(&tripCount).Error
	if err == nil && tripCount == 0 {
		return domain.Errorf(domain.CodeForbidden, "passenger %s is not on a current trip of the caller", passengerID)
	}
	return err
}

func findFaceReference(db *gorm.DB, orgID, passengerID uuid.UUID) (reference domain.FaceReference, err error) {
	err = scopeToOrganisation(db, orgID).Take(&reference, "passenger_id = ?", passengerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return reference, domain.Errorf(domain.CodeFaceNotEnrolled, "passenger %s has no reference face", passengerID)
	}
	return reference, err
}

// storeFaceMatch inserts match unless its ClientID is taken, and returns the stored row.
func storeFaceMatch(db *gorm.DB, match domain.FaceMatch) (domain.FaceMatch, error) {
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&match).Error; err != nil {
		return domain.FaceMatch{}, err
	}
	var stored domain.FaceMatch
	if err := scopeToOrganisation(db, match.OrgID).Take(&stored, "client_id = ?", match.ClientID).Error; err != nil {
		return domain.FaceMatch{}, err
	}
	if stored.PassengerID != match.PassengerID || stored.DriverID != match.DriverID {
		return domain.FaceMatch{}, domain.Errorf(domain.CodeClientIDInUse, "clientId %s belongs to a match of another passenger or driver", match.ClientID)
	}
	return stored, nil
}
