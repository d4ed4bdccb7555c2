package domain_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
)

func loadLocation(t *testing.T, timezone string) *time.Location {
	location, err := domain.LoadLocation(timezone)
	require.NoError(t, err)
	return location
}

func TestNewDateUsesLocationOfInstant(t *testing.T) {
	instant := time.Date(2027, time.March, 15, 8, 0, 0, 0, loadLocation(t, "Australia/Sydney"))

	assert.Equal(t, domain.Date("2027-03-15"), domain.NewDate(instant))
}

func TestAtKeepsWallClockAcrossDaylightSavingChange(t *testing.T) {
	newYork := loadLocation(t, "America/New_York")

	assert.Equal(t, time.Date(2027, time.March, 12, 13, 0, 0, 0, time.UTC), domain.Date("2027-03-12").At("08:00", newYork))
	assert.Equal(t, time.Date(2027, time.March, 15, 12, 0, 0, 0, time.UTC), domain.Date("2027-03-15").At("08:00", newYork))
}

func TestAddDaysCrossesLeapDayAndYear(t *testing.T) {
	assert.Equal(t, domain.Date("2028-03-01"), domain.Date("2028-02-28").AddDays(2))
	assert.Equal(t, domain.Date("2026-12-31"), domain.Date("2027-01-01").AddDays(-1))
}

func TestWeekdayNamesEachDay(t *testing.T) {
	for dayCount, expected := range domain.WeekdaysFromMonday {
		assert.Equal(t, expected, domain.Date("2027-01-11").AddDays(dayCount).Weekday())
	}
}

func TestDateScanAcceptsOnlyTime(t *testing.T) {
	var actual domain.Date

	require.Error(t, actual.Scan(nil))
	require.NoError(t, actual.Scan(time.Date(2027, time.January, 11, 0, 0, 0, 0, time.UTC)))
	assert.Equal(t, domain.Date("2027-01-11"), actual)
}
