package domain

import "github.com/google/uuid"

// UpdateKind is what a LiveUpdate reports.
type UpdateKind string

// Values of UpdateKind.
const (
	// UpdateTrip concerns the coordinators, the drivers in UserIDs and the families of PassengerIDs.
	UpdateTrip UpdateKind = "trip"
	// UpdatePlan concerns everyone in the organisation.
	UpdatePlan UpdateKind = "plan"
	// UpdateNotice concerns the reader in UserIDs.
	UpdateNotice UpdateKind = "notice"
	// UpdateAccess means that the sessions or links of UserIDs may have changed.
	UpdateAccess UpdateKind = "access"
)

// LiveUpdate is a committed change, as server instances tell each other. It holds only ids.
type LiveUpdate struct {
	OrgID        uuid.UUID   `json:"orgId"`
	Kind         UpdateKind  `json:"kind"`
	UserIDs      []uuid.UUID `json:"userIds,omitempty"`
	PassengerIDs []uuid.UUID `json:"passengerIds,omitempty"`
	TripID       *uuid.UUID  `json:"tripId,omitempty"`
	NoticeID     *uuid.UUID  `json:"noticeId,omitempty"`
	PushID       string      `json:"pushId,omitempty"`
}

// Subscriber is the user behind a socket.
type Subscriber struct {
	Principal
	LinkedPassengerIDs []uuid.UUID
}
