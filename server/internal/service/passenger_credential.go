package service

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// ReplaceQRToken gives the passenger a new QR token, which invalidates their printed card.
func (s *Service) ReplaceQRToken(ctx context.Context, caller domain.Principal, passengerID uuid.UUID) (PassengerView, error) {
	return s.changePassenger(ctx, caller, passengerID, func(_ *gorm.DB, passenger *domain.Passenger) error {
		passenger.SetQRToken(new(domain.GenerateQRToken()), s.now())
		return nil
	})
}

// BindNFCUID makes nfcUID the passenger's NFC card. The refusal of a card in use names its holder.
func (s *Service) BindNFCUID(ctx context.Context, caller domain.Principal, passengerID uuid.UUID, nfcUID string) (PassengerView, error) {
	nfcUID, err := domain.NormalizeNFCUID(nfcUID)
	if err != nil {
		return PassengerView{}, err
	}
	view, err := s.changePassenger(ctx, caller, passengerID, func(_ *gorm.DB, passenger *domain.Passenger) error {
		passenger.SetNFCUID(&nfcUID, s.now())
		return nil
	})
	if !violatesConstraint(err, "passengers_nfc_uid_unique") {
		return view, err
	}
	var names []string
	err = scopeToOrganisation(s.db(ctx), caller.OrgID).Model(&domain.Passenger{}).Where("nfc_uid = ?", nfcUID).Pluck("name", &names).Error
	if err != nil {
		return view, err
	}
	return view, domain.Errorf(domain.CodeNFCUIDInUse, "nfcUid is bound to another passenger").WithField("nfcUid").WithNames(names)
}

// UnbindNFCUID removes the passenger's NFC card.
func (s *Service) UnbindNFCUID(ctx context.Context, caller domain.Principal, passengerID uuid.UUID) (PassengerView, error) {
	return s.changePassenger(ctx, caller, passengerID, func(_ *gorm.DB, passenger *domain.Passenger) error {
		passenger.SetNFCUID(nil, s.now())
		return nil
	})
}
