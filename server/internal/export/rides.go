package export

import (
	"cmp"
	"io"
	"iter"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

var rideColumns = []string{
	"reference", "name", "date", "route", "direction", "tripState", "driver", "status",
	"pickupAddress", "pickupTime", "pickupMethod", "dropoffAddress", "dropoffTime", "dropoffMethod",
	"minutesOnBoard", "overrides", "receivedBy", "absenceReason", "vehicleCheck", "notes",
}

// WriteRides writes one row for each passenger of each trip, as trips yields them.
func WriteRides(output io.Writer, reader domain.Principal, trips iter.Seq2[domain.TripHistory, error]) error {
	s, err := startSheet(output, reader, rideColumns)
	if err != nil {
		return err
	}
	for trip, err := range trips {
		if err != nil {
			return err
		}
		for _, status := range sortStatusesByStop(trip) {
			if err := s.writeRow(s.buildRideRow(trip, status)); err != nil {
				return err
			}
		}
	}
	return s.finish()
}

func sortStatusesByStop(trip domain.TripHistory) []domain.PassengerTripStatus {
	passengerIDs := domain.ListPassengerIDs(trip.StopSnapshot)
	return slices.SortedFunc(slices.Values(trip.Statuses), func(left, right domain.PassengerTripStatus) int {
		return slices.Index(passengerIDs, left.PassengerID) - slices.Index(passengerIDs, right.PassengerID)
	})
}

func (s *sheet) buildRideRow(trip domain.TripHistory, status domain.PassengerTripStatus) row {
	passenger := trip.PassengerByID[status.PassengerID]
	var driverNames, overrides []string
	for _, event := range trip.Events {
		if event.PassengerID != passenger.ID || event.RefusalCode != nil || event.Result != domain.ResultSuccess {
			continue
		}
		driverNames = append(driverNames, trip.UserByID[event.DriverID].DisplayName)
		if slices.Contains(event.Flags, domain.FlagOverride) {
			overrides = append(overrides, joinNonEmpty(": ", s.translate("record", string(event.Action)), formatText(event.Reason)))
		}
	}
	pickupAddress, dropoffAddress := getRideAddresses(trip.Trip, status)
	return row{
		"reference":      passenger.Reference,
		"name":           passenger.Name,
		"date":           string(trip.Date),
		"route":          trip.Name,
		"direction":      s.translate("direction", string(trip.Type)),
		"tripState":      s.translate("tripState", string(trip.State)),
		"driver":         cmp.Or(strings.Join(slices.Compact(driverNames), " | "), trip.UserByID[trip.DriverID].DisplayName),
		"status":         s.translate("status", string(status.Status)),
		"pickupAddress":  pickupAddress,
		"pickupTime":     s.formatTime(status.PickupAt),
		"pickupMethod":   s.formatMethod(status.PickupMethod),
		"dropoffAddress": dropoffAddress,
		"dropoffTime":    s.formatTime(status.DropoffAt),
		"dropoffMethod":  s.formatMethod(status.DropoffMethod),
		"minutesOnBoard": formatMinutesOnBoard(status),
		"overrides":      strings.Join(overrides, " | "),
		"receivedBy":     formatText(status.ReceivedBy),
		"absenceReason":  s.formatAbsence(status.AbsentReason, status.AbsentNote),
		"vehicleCheck":   s.formatTime(trip.VehicleCheckedAt),
		"notes":          formatPassengerNotes(trip, passenger.ID),
	}
}

// getRideAddresses returns the planned addresses, with the actual drop-off location once there is one.
func getRideAddresses(trip domain.Trip, status domain.PassengerTripStatus) (pickup, dropoff string) {
	home, centre := formatStop(trip.FindHomeStop(status.PassengerID)), formatStop(new(trip.GetCentreStop()))
	pickup, dropoff = home, centre
	if trip.Type == domain.RouteAfternoon {
		pickup, dropoff = centre, home
	}
	if status.DropoffPlace == nil {
		return pickup, dropoff
	}
	switch *status.DropoffPlace {
	case domain.DropoffHome:
		return pickup, home
	case domain.DropoffCentre:
		return pickup, centre
	default:
		return pickup, formatText(status.DropoffLocation)
	}
}

func formatMinutesOnBoard(status domain.PassengerTripStatus) string {
	if status.PickupAt == nil || status.DropoffAt == nil {
		return ""
	}
	return strconv.Itoa(int(status.DropoffAt.Sub(*status.PickupAt).Round(time.Minute).Minutes()))
}

// formatPassengerNotes joins the notes on passengerID and those on the whole trip.
func formatPassengerNotes(trip domain.TripHistory, passengerID uuid.UUID) string {
	var notes []string
	for _, note := range trip.Notes {
		if note.PassengerID == nil || *note.PassengerID == passengerID {
			notes = append(notes, trip.UserByID[note.AuthorID].DisplayName+": "+note.Text)
		}
	}
	return strings.Join(notes, " | ")
}
