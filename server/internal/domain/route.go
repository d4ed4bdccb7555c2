package domain

import (
	"time"

	"github.com/google/uuid"
)

// Coordinates is a WGS 84 point in degrees.
type Coordinates struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// Place is an address with its coordinates.
type Place struct {
	Address string  `json:"address"`
	Lat     float64 `json:"lat"`
	Lng     float64 `json:"lng"`
}

// Stop is one location of a route or trip. Its order is its index in the list.
// PassengerIDs is empty for the centre, which serves every passenger.
type Stop struct {
	Place
	ID                   uuid.UUID   `json:"id"`
	Label                string      `json:"label"`
	Kind                 StopKind    `json:"kind"`
	PassengerIDs         []uuid.UUID `json:"passengerIds"`
	PlannedOffsetMinutes int         `json:"plannedOffsetMinutes"`
}

// Schedule says when a route repeats and who usually drives it.
type Schedule struct {
	Weekdays     []Weekday `json:"weekdays"`
	PlannedStart TimeOfDay `json:"plannedStart"`
	DriverID     uuid.UUID `json:"driverId"`
}

// Route is an ordered list of stops, from which trips are created.
type Route struct {
	OrgID     uuid.UUID `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	Name      string
	Type      RouteType
	Stops     List[Stop]
	Schedule  *Schedule `gorm:"serializer:json"`
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}
