package domain

import (
	"time"

	"github.com/google/uuid"
)

// VerificationEvent is an append-only record of something that a driver did for a passenger.
type VerificationEvent struct {
	OrgID           uuid.UUID `gorm:"primaryKey"`
	ClientID        uuid.UUID `gorm:"primaryKey"`
	ID              uuid.UUID
	TripID          uuid.UUID
	PassengerID     uuid.UUID
	DriverID        uuid.UUID
	StopID          *uuid.UUID
	Action          Action
	Method          Method
	Result          Result
	Score           *float64
	Reason          *string
	AbsentReason    *AbsenceReason
	ReceivedBy      *string
	DropoffLocation *string
	Lat             *float64
	Lng             *float64
	At              time.Time
	ReceivedAt      time.Time
	Flags           List[EventFlag]
	// RefusalCode is set when the event was stored but not applied.
	RefusalCode *ErrorCode
}

// TripNote is a coordinator's correction to the record of a trip.
type TripNote struct {
	OrgID       uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID `gorm:"primaryKey"`
	TripID      uuid.UUID
	PassengerID *uuid.UUID
	AuthorID    uuid.UUID
	Text        string
	CreatedAt   time.Time
}
