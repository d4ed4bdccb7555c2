package domain

import (
	"time"

	"github.com/google/uuid"
)

// Passenger is a person who travels to the centre. An archived passenger has Active false and no credentials.
type Passenger struct {
	OrgID              uuid.UUID `gorm:"primaryKey"`
	ID                 uuid.UUID `gorm:"primaryKey"`
	Name               string
	Reference          string
	PhotoVersion       *string
	Notes              string
	DriverNote         string
	Assistance         List[Assistance]
	HandoverRequired   bool
	HomeAddress        string
	HomeCoordinates    *Coordinates `gorm:"serializer:json"`
	Contacts           List[Contact]
	AttendanceDays     List[Weekday]
	QRToken            *string    `gorm:"column:qr_token"`
	QRTokenChangedAt   *time.Time `gorm:"column:qr_token_changed_at"`
	NFCUID             *string    `gorm:"column:nfc_uid"`
	NFCUIDChangedAt    *time.Time `gorm:"column:nfc_uid_changed_at"`
	FaceConsentGivenBy *string
	// FaceConsentAt is set exactly while a reference face is enrolled.
	FaceConsentAt *time.Time
	// HandoverRequiredChangedAt lets a drop-off from an older offline copy of a trip go without a receiver.
	HandoverRequiredChangedAt *time.Time
	Active                    bool
}

// NewPassenger returns an active passenger who attends every day and has a new QR token.
func NewPassenger(orgID, id uuid.UUID) Passenger {
	return Passenger{OrgID: orgID, ID: id, AttendanceDays: WeekdaysFromMonday, QRToken: new(GenerateQRToken()), Active: true}
}

// Contact is a person to call about a passenger.
type Contact struct {
	Name         string `json:"name"`
	Relationship string `json:"relationship"`
	Phone        string `json:"phone"`
	Email        string `json:"email"`
}

// PlannedAbsence is an inclusive range of dates on which a passenger does not travel.
type PlannedAbsence struct {
	OrgID       uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID `gorm:"primaryKey"`
	PassengerID uuid.UUID
	StartDate   Date
	EndDate     Date
	Period      AbsencePeriod
	Note        string
}
