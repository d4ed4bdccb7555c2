package domain

import (
	"time"

	"github.com/google/uuid"
)

// maxPositionAge is how long the ETAs sent with a position stay valid.
const maxPositionAge = 2 * time.Minute

// DriverPosition is the latest position of an open trip.
type DriverPosition struct {
	OrgID  uuid.UUID `gorm:"primaryKey"`
	TripID uuid.UUID `gorm:"primaryKey"`
	Lat    float64
	Lng    float64
	Speed  *float64
	// StopEtas lists the remaining stops in visiting order.
	StopEtas   List[StopEta]
	At         time.Time
	ReceivedAt time.Time
}

// StopEta is the estimated time of arrival at a stop.
type StopEta struct {
	StopID uuid.UUID `json:"stopId"`
	Eta    time.Time `json:"eta"`
}

// WithReceivedAt returns the position as stored at receivedAt. When its time is corrected,
// its ETAs move by the same amount, because they come from the same wrong clock.
func (p DriverPosition) WithReceivedAt(receivedAt time.Time) DriverPosition {
	at := CorrectFutureTime(p.At, receivedAt)
	stopEtas := make(List[StopEta], len(p.StopEtas))
	for index, stopEta := range p.StopEtas {
		stopEtas[index] = StopEta{StopID: stopEta.StopID, Eta: at.Add(stopEta.Eta.Sub(p.At))}
	}
	p.At, p.ReceivedAt, p.StopEtas = at, receivedAt, stopEtas
	return p
}

// IsFresh reports whether the position's ETAs are valid at now.
func (p DriverPosition) IsFresh(now time.Time) bool {
	return now.Sub(p.ReceivedAt) <= maxPositionAge
}

// DelayMinutes returns the ETA of the next stop less its planned time, or nil without a valid ETA.
func (p DriverPosition) DelayMinutes(trip Trip, location *time.Location, now time.Time) *int {
	if !p.IsFresh(now) || len(p.StopEtas) == 0 {
		return nil
	}
	next := p.StopEtas[0]
	for _, stop := range trip.StopSnapshot {
		if stop.ID == next.StopID {
			return new(int(next.Eta.Sub(trip.PlannedTime(stop, location)).Minutes()))
		}
	}
	return nil
}
