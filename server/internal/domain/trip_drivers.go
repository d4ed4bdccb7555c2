package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// HasDriver reports whether driverID is the trip's present driver or a former one.
func (t Trip) HasDriver(driverID uuid.UUID) bool {
	return t.DriverID == driverID || slices.ContainsFunc(t.FormerDrivers, func(former FormerDriver) bool {
		return former.DriverID == driverID
	})
}

// WasDrivenBy reports whether driverID is the trip's present driver, or was replaced only after at.
func (t Trip) WasDrivenBy(driverID uuid.UUID, at time.Time) bool {
	return t.DriverID == driverID || slices.ContainsFunc(t.FormerDrivers, func(former FormerDriver) bool {
		return former.DriverID == driverID && at.Before(former.ReplacedAt)
	})
}
