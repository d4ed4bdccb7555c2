package domain

import (
	"time"

	"github.com/google/uuid"
)

// progressNoticeLifetime is how long "your stop is next" and "running late" stay true enough to send.
const progressNoticeLifetime = 30 * time.Minute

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
	OrgID    uuid.UUID
	ID       uuid.UUID
	UserID   uuid.UUID
	TripID   uuid.UUID
	TripType RouteType
	TripDate Date
	ReadAt   *time.Time
	// PassengerName is joined when a notice is read.
	PassengerName string `gorm:"->"`
	// PushID is the reader's registered device, joined when a notice is created.
	PushID string `gorm:"->"`
}

// IsObsolete reports whether the notice is a forecast that would mislead at now. A record of an event never is.
func (n NoticeContent) IsObsolete(now time.Time) bool {
	isForecast := n.Kind == NoticeStopNext || n.Kind == NoticeRunningLate
	return isForecast && now.Sub(n.At) > progressNoticeLifetime
}
