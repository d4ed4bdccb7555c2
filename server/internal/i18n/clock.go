package i18n

import (
	"strconv"
	"time"
)

// FormatClockTime returns the time of day in the location that instant carries, such as "8:16 AM".
func FormatClockTime(languageCode string, instant time.Time) string {
	return instant.Format(Translate(languageCode, "clock.timeLayout", nil))
}

// FormatDayAndMonth returns the date in the location that instant carries, such as "11 January".
func FormatDayAndMonth(languageCode string, instant time.Time) string {
	month := Translate(languageCode, "clock.months."+strconv.Itoa(int(instant.Month())), nil)
	return Translate(languageCode, "clock.dayAndMonth", Values{"Day": instant.Day(), "Month": month})
}
