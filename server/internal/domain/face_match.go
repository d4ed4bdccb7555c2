package domain

import (
	"time"

	"github.com/google/uuid"
)

// MinPassingFaceScore is the lowest score that verifies a passenger.
const MinPassingFaceScore = 0.80

// FaceMatch is the server's score for one frame. The event with the same ClientID takes its result from it.
type FaceMatch struct {
	OrgID       uuid.UUID `gorm:"primaryKey"`
	ClientID    uuid.UUID `gorm:"primaryKey"`
	PassengerID uuid.UUID
	DriverID    uuid.UUID
	Score       float64
	FaceFound   bool
	CreatedAt   time.Time
}
