package domain

import (
	"time"

	"github.com/google/uuid"
)

// NoticeContent is what happened to a passenger, apart from who is told.
type NoticeContent struct {
	PassengerID uuid.UUID
	Kind        NoticeKind
	// At is the time of the event, not of its arrival at the server.
	At              time.Time
	DropoffPlace    *DropoffPlace
	DropoffLocation *string
	ReceivedBy      *string
	DelayMinutes    *int
}

// Notice tells one family member what happened to a linked passenger.
type Notice struct {
	NoticeContent
	OrgID  uuid.UUID `gorm:"primaryKey"`
	ID     uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID
	TripID uuid.UUID
}
