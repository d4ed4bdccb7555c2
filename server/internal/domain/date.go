package domain

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date as YYYY-MM-DD, without a time zone. Dates order as strings do.
type Date string

// TimeOfDay is a wall-clock time as HH:mm.
type TimeOfDay string

// Weekday is a day of the week, from "mon" to "sun".
type Weekday string

// AllWeekdays is indexed by time.Weekday.
var AllWeekdays = []Weekday{"sun", "mon", "tue", "wed", "thu", "fri", "sat"}

// NewDate returns the date of instant in the location that instant carries.
func NewDate(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// Time returns midnight UTC of the date.
func (d Date) Time() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d))
	return midnight
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.Time().AddDate(0, 0, dayCount))
}

// Weekday returns the date's day of the week.
func (d Date) Weekday() Weekday {
	return AllWeekdays[d.Time().Weekday()]
}

// At returns the instant at which clocks in location show timeOfDay on the date.
func (d Date) At(timeOfDay TimeOfDay, location *time.Location) time.Time {
	instant, _ := time.ParseInLocation(time.DateOnly+" 15:04", string(d)+" "+string(timeOfDay), location)
	return instant.UTC()
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	midnight, isTime := value.(time.Time)
	if !isTime {
		return fmt.Errorf("scan Date: expected time.Time, received %T", value)
	}
	*d = NewDate(midnight)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}
