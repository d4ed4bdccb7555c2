package export

import (
	"cmp"
	"io"
	"slices"
	"strings"
	"time"

	"daylift/server/internal/domain"
)

var tripColumns = []string{
	"date", "route", "time", "record", "passenger", "stop", "method", "result", "score",
	"reason", "receivedBy", "latitude", "longitude", "flags", "author",
}

type timedRow struct {
	at    *time.Time
	cells row
}

// WriteTrip writes a trip's start, events, end and notes in order of time, and then each passenger for whom the driver recorded no outcome.
func WriteTrip(output io.Writer, reader domain.Principal, trip domain.TripHistory) error {
	s, err := startSheet(output, reader, tripColumns)
	if err != nil {
		return err
	}
	for _, cells := range slices.Concat(s.buildTimeline(trip), s.buildUnrecordedRows(trip)) {
		cells["date"], cells["route"] = string(trip.Date), trip.Name
		if err := s.writeRow(cells); err != nil {
			return err
		}
	}
	return s.finish()
}

func (s *sheet) buildTimeline(trip domain.TripHistory) []row {
	entries := []timedRow{{trip.StartedAt, row{"record": s.translate("record", "started")}}}
	for _, event := range trip.Events {
		entries = append(entries, timedRow{&event.At, s.buildEventRow(trip, event)})
	}
	entries = append(entries,
		timedRow{trip.VehicleCheckedAt, row{"record": s.translate("record", "vehicleChecked"), "author": trip.UserByID[trip.DriverID].DisplayName}},
		timedRow{trip.EndedAt, row{"record": s.translate("record", "ended")}},
		timedRow{trip.CancelledAt, row{"record": s.translate("record", "cancelled")}},
	)
	for _, note := range trip.Notes {
		cells := row{"record": s.translate("record", "note"), "reason": note.Text, "author": trip.UserByID[note.AuthorID].DisplayName}
		if note.PassengerID != nil {
			cells["passenger"] = trip.PassengerByID[*note.PassengerID].Name
		}
		entries = append(entries, timedRow{&note.CreatedAt, cells})
	}

	entries = slices.DeleteFunc(entries, func(entry timedRow) bool { return entry.at == nil })
	slices.SortStableFunc(entries, func(left, right timedRow) int { return left.at.Compare(*right.at) })
	rows := make([]row, len(entries))
	for index, entry := range entries {
		entry.cells["time"] = s.formatTime(entry.at)
		rows[index] = entry.cells
	}
	return rows
}

func (s *sheet) buildEventRow(trip domain.TripHistory, event domain.VerificationEvent) row {
	result := string(event.Result)
	if event.RefusalCode != nil {
		result = "refused"
	}
	flags := make([]string, len(event.Flags))
	for index, flag := range event.Flags {
		flags[index] = s.translate("flag", string(flag))
	}
	return row{
		"record":     s.translate("record", string(event.Action)),
		"passenger":  trip.PassengerByID[event.PassengerID].Name,
		"stop":       cmp.Or(formatText(event.DropoffLocation), formatStop(trip.FindStop(event.StopID))),
		"method":     s.formatMethod(&event.Method),
		"result":     s.translate("result", result),
		"score":      formatNumber(event.Score),
		"reason":     s.formatAbsence(event.AbsentReason, event.Reason),
		"receivedBy": formatText(event.ReceivedBy),
		"latitude":   formatNumber(event.Lat),
		"longitude":  formatNumber(event.Lng),
		"flags":      strings.Join(flags, " | "),
		"author":     trip.UserByID[event.DriverID].DisplayName,
	}
}

func (s *sheet) buildUnrecordedRows(trip domain.TripHistory) []row {
	var rows []row
	for _, status := range sortStatusesByStop(trip) {
		if status.Status == domain.StatusPending || status.IsAbsentFor(domain.AbsencePlanned) {
			rows = append(rows, row{
				"record":    s.translate("status", string(status.Status)),
				"passenger": trip.PassengerByID[status.PassengerID].Name,
				"stop":      formatStop(trip.FindHomeStop(status.PassengerID)),
				"reason":    s.formatAbsence(status.AbsentReason, nil),
			})
		}
	}
	return rows
}
