package domain

import (
	"time"

	"github.com/google/uuid"
)

// Principal is the authenticated caller of a request.
type Principal struct {
	OrgID     uuid.UUID
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      Role
	Language  string
	// Location is the organisation's time zone.
	Location *time.Location
}

// Organisation is a transport provider or day centre. It owns every other record.
type Organisation struct {
	ID             uuid.UUID
	Name           string
	Timezone       string
	Phone          string
	Centre         *Place `gorm:"serializer:json"`
	MaxRideMinutes int
	ClosureDates   List[Date]
	CreatedAt      time.Time
}

// OrganisationChoice is one of the organisations that an e-mail address belongs to.
type OrganisationChoice struct {
	ID   uuid.UUID
	Name string
	Role Role
}

// User is one person's account in one organisation.
type User struct {
	OrgID               uuid.UUID `gorm:"primaryKey"`
	ID                  uuid.UUID `gorm:"primaryKey"`
	Email               string
	DisplayName         string
	Role                Role
	Phone               string
	Language            string
	EmailEnabled        bool
	DisabledNoticeKinds List[NoticeKind]
	PushID              *string
	Active              bool
	// Deleted marks a row without personal data, kept because trip records refer to it.
	Deleted bool
}

// SignInCode is the keyed hash of a code that was sent to Email.
type SignInCode struct {
	ID           int64
	Email        string
	CodeHash     []byte
	CreatedAt    time.Time
	FailureCount int
	Used         bool
}

// Session is one sign-in. Deleting it revokes its token.
type Session struct {
	OrgID     uuid.UUID `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// FamilyLink lets a family member follow a passenger.
type FamilyLink struct {
	OrgID       uuid.UUID `gorm:"primaryKey"`
	UserID      uuid.UUID `gorm:"primaryKey"`
	PassengerID uuid.UUID `gorm:"primaryKey"`
}
