package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daylift/server/internal/domain"
)

// FaceAnalyser finds the faces in an image file. It keeps nothing of content.
type FaceAnalyser interface {
	AnalyseReference(ctx context.Context, content []byte) (domain.FaceAnalysis, error)
	AnalyseFrame(ctx context.Context, content []byte) (domain.FaceAnalysis, error)
}

// EnrolFace makes the face in photo the passenger's reference, and records who consented.
func (s *Service) EnrolFace(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, photo []byte, consentGivenBy string) (PassengerView, error) {
	if err := s.checkFaceMatchingAvailable(); err != nil {
		return PassengerView{}, err
	}
	consentGivenBy, err := domain.NormalizeName("consentGivenBy", consentGivenBy)
	if err != nil {
		return PassengerView{}, err
	}
	analysis, err := s.deps.FaceAnalyser.AnalyseReference(ctx, photo)
	if err != nil {
		return PassengerView{}, err
	}
	if err := analysis.ValidateAsReference(); err != nil {
		return PassengerView{}, err
	}
	return s.changePassenger(ctx, caller, passengerID, func(tx *gorm.DB, passenger *domain.Passenger) error {
		passenger.FaceConsentGivenBy, passenger.FaceConsentAt = &consentGivenBy, new(s.now())
		reference := domain.FaceReference{OrgID: caller.OrgID, PassengerID: passengerID, Embedding: analysis.Embedding}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reference).Error
	})
}

// RemoveFace erases the passenger's reference and consent. It needs no FaceAnalyser.
func (s *Service) RemoveFace(ctx context.Context, caller domain.Principal, passengerID uuid.UUID) (PassengerView, error) {
	return s.changePassenger(ctx, caller, passengerID, eraseFace)
}

// eraseFace deletes the reference and clears the consent fields of passenger, which the caller then writes.
func eraseFace(tx *gorm.DB, passenger *domain.Passenger) error {
	passenger.FaceConsentGivenBy, passenger.FaceConsentAt = nil, nil
	return scopeToOrganisation(tx, passenger.OrgID).Delete(&domain.FaceReference{}, "passenger_id = ?", passenger.ID).Error
}

func (s *Service) checkFaceMatchingAvailable() error {
	if s.deps.FaceAnalyser == nil {
		return domain.Errorf(domain.CodeFaceUnavailable, "face matching is disabled, because FACE_MODEL_DIRECTORY is not set")
	}
	return nil
}
