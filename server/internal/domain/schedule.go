package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// ScheduleDayCount is how many days of repeating trips exist ahead, today included.
const ScheduleDayCount = 14

// RunsOn reports whether the route's schedule has a trip on date.
func (r Route) RunsOn(date Date, closureDates []Date) bool {
	return r.Schedule != nil && slices.Contains(r.Schedule.Weekdays, date.Weekday()) && !slices.Contains(closureDates, date)
}

// BuildRepeatingTrip returns the trip of the route's schedule for date, without its stops.
func (r Route) BuildRepeatingTrip(date Date) Trip {
	return Trip{
		OrgID:        r.OrgID,
		ID:           uuid.New(),
		RouteID:      &r.ID,
		DriverID:     r.Schedule.DriverID,
		Date:         date,
		ScheduleDate: &date,
		PlannedStart: r.Schedule.PlannedStart,
		State:        TripScheduled,
	}
}

// IsUnchangedRepeat reports whether a schedule created the trip and no coordinator has changed it.
func (t Trip) IsUnchangedRepeat() bool {
	return t.ScheduleDate != nil && *t.ScheduleDate == t.Date && !t.IsDriverChanged && !t.IsStartChanged && len(t.PassengerChanges) == 0
}

// FollowSchedule sets the driver and the planned start from schedule, except where a one-day change set them.
func (t *Trip) FollowSchedule(schedule Schedule, now time.Time) {
	if !t.IsDriverChanged {
		t.ReplaceDriver(schedule.DriverID, now)
	}
	if !t.IsStartChanged {
		t.PlannedStart = schedule.PlannedStart
	}
}

// IsOverdue reports whether the trip's planned start is before now.
func (t Trip) IsOverdue(location *time.Location, now time.Time) bool {
	return t.Date.At(t.PlannedStart, location).Before(now)
}

// IsDeletable reports whether a Scheduled trip can vanish without a trace. It cannot when an offline
// driver may run it from their phone's copy, or when a passenger was moved to it for the day.
func (t Trip) IsDeletable(today Date) bool {
	mayRunOffline := t.Date <= today || (t.IsDownloaded && t.Date == today.AddDays(1))
	return !mayRunOffline && len(t.PassengerChanges) == 0
}
