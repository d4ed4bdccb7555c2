package httpapi

import (
	"github.com/google/uuid"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func toAPITripSummary(trip domain.TripSummary) openapi.TripSummary {
	return openapi.TripSummary{
		ID:             trip.ID,
		RouteID:        trip.RouteID,
		Name:           trip.Name,
		Type:           openapi.RouteType(trip.Type),
		DriverID:       trip.DriverID,
		DriverName:     trip.Driver.DisplayName,
		DriverPhone:    trip.Driver.Phone,
		NeedsDriver:    new(trip.NeedsDriver()),
		Date:           toAPIDate(trip.Date),
		PlannedStart:   string(trip.PlannedStart),
		State:          openapi.TripState(trip.State),
		IsOpen:         trip.IsOpen,
		StartedAt:      trip.StartedAt,
		EndedAt:        trip.EndedAt,
		Position:       toAPIPosition(trip.Position),
		DelayMinutes:   trip.DelayMinutes,
		StopCount:      len(trip.StopSnapshot),
		FinalStopCount: trip.CountFinalStops(),
		StatusCounts: openapi.StatusCounts{
			Pending:    trip.CountStatus(domain.StatusPending),
			PickedUp:   trip.CountStatus(domain.StatusPickedUp),
			DroppedOff: trip.CountStatus(domain.StatusDroppedOff),
			Absent:     trip.CountStatus(domain.StatusAbsent),
		},
		FlaggedEventCount: trip.FlaggedEventCount,
	}
}

func toAPITrip(trip domain.TripDetail) openapi.Trip {
	return openapi.Trip{
		ID:                trip.ID,
		RouteID:           trip.RouteID,
		Name:              trip.Name,
		Type:              openapi.RouteType(trip.Type),
		DriverID:          trip.DriverID,
		DriverName:        trip.Driver.DisplayName,
		DriverPhone:       trip.Driver.Phone,
		NeedsDriver:       new(trip.NeedsDriver()),
		Date:              toAPIDate(trip.Date),
		PlannedStart:      string(trip.PlannedStart),
		State:             openapi.TripState(trip.State),
		IsOpen:            trip.IsOpen,
		StartedAt:         trip.StartedAt,
		EndedAt:           trip.EndedAt,
		CancelledAt:       trip.CancelledAt,
		VehicleCheckedAt:  trip.VehicleCheckedAt,
		Position:          toAPIPosition(trip.Position),
		DelayMinutes:      trip.DelayMinutes,
		StopSnapshot:      toAPIStops(trip.StopSnapshot),
		Passengers:        convertAll(trip.Passengers, toAPITripPassenger),
		Statuses:          convertAll(trip.Statuses, toAPIStatus),
		RecordedClientIds: append([]uuid.UUID{}, trip.RecordedClientIDs...),
		FetchedAt:         trip.FetchedAt,
	}
}

func toAPITripPassenger(passenger domain.TripPassenger) openapi.TripPassenger {
	return openapi.TripPassenger{
		ID:                passenger.ID,
		Name:              passenger.Name,
		PhotoURL:          toPhotoURL(passenger.Passenger),
		Assistance:        convertEnums[openapi.Assistance](passenger.Assistance),
		DriverNote:        passenger.DriverNote,
		HandoverRequired:  passenger.HandoverRequired,
		Contacts:          convertAll(passenger.Contacts, toAPITripContact),
		QrToken:           passenger.QRToken,
		NfcUID:            passenger.NFCUID,
		FaceEnrolled:      passenger.FaceConsentAt != nil,
		MissedMorningTrip: passenger.MissedMorningTrip,
		AddedForDay:       passenger.AddedForDay,
	}
}

// toAPITripContact omits the e-mail address, which a driver does not need.
func toAPITripContact(contact domain.Contact) openapi.Contact {
	return openapi.Contact{Name: contact.Name, Relationship: toOptional(contact.Relationship), Phone: toOptional(contact.Phone)}
}

func toAPIStatus(status domain.PassengerTripStatus) openapi.PassengerTripStatus {
	return openapi.PassengerTripStatus{
		TripID:              status.TripID,
		PassengerID:         status.PassengerID,
		Status:              openapi.PassengerStatus(status.Status),
		PickupAt:            status.PickupAt,
		PickupMethod:        (*openapi.VerificationMethod)(status.PickupMethod),
		DropoffAt:           status.DropoffAt,
		DropoffMethod:       (*openapi.VerificationMethod)(status.DropoffMethod),
		DropoffPlace:        (*openapi.DropoffPlace)(status.DropoffPlace),
		DropoffLocation:     status.DropoffLocation,
		ReceivedBy:          status.ReceivedBy,
		AbsentAt:            status.AbsentAt,
		AbsentReason:        (*openapi.AbsenceReason)(status.AbsentReason),
		AbsentNote:          status.AbsentNote,
		HandoverFailedAt:    status.HandoverFailedAt,
		PickupFailureCount:  status.PickupFailureCount,
		DropoffFailureCount: status.DropoffFailureCount,
	}
}

func toAPIPosition(position *domain.DriverPosition) *openapi.DriverPosition {
	if position == nil {
		return nil
	}
	return &openapi.DriverPosition{
		Lat:        position.Lat,
		Lng:        position.Lng,
		Speed:      position.Speed,
		At:         position.At,
		ReceivedAt: position.ReceivedAt,
		StopEtas: convertAll(position.StopEtas, func(stopEta domain.StopEta) openapi.StopEta {
			return openapi.StopEta{StopID: stopEta.StopID, Eta: stopEta.Eta}
		}),
	}
}
