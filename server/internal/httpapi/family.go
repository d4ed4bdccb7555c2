package httpapi

import (
	"context"

	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) GetFamilyStatus(ctx context.Context, _ openapi.GetFamilyStatusRequestObject) (openapi.GetFamilyStatusResponseObject, error) {
	status, err := h.service.GetFamilyStatus(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetFamilyStatus200JSONResponse{
		Date:        toAPIDate(status.Date),
		CentreName:  status.Organisation.Name,
		CentrePhone: status.Organisation.Phone,
		Passengers:  convertAll(status.Passengers, toAPIFamilyPassenger),
	}, nil
}

func toAPIFamilyPassenger(linked service.FamilyPassenger) openapi.FamilyPassenger {
	return openapi.FamilyPassenger{
		ID:            linked.Passenger.ID,
		Name:          linked.Passenger.Name,
		PhotoURL:      toPhotoURL(linked.Passenger),
		Rides:         convertAll(linked.Rides, toAPIFamilyRide),
		UpcomingRides: convertAll(linked.UpcomingRides, toAPIFamilyRide),
	}
}

func toAPIFamilyRide(ride service.FamilyRide) openapi.FamilyRide {
	status := ride.Status
	converted := openapi.FamilyRide{
		TripID:           ride.Trip.ID,
		Type:             openapi.RouteType(ride.Trip.Type),
		Date:             toAPIDate(ride.Trip.Date),
		TripState:        openapi.TripState(ride.Trip.State),
		Status:           openapi.PassengerStatus(status.Status),
		DriverName:       ride.DriverName,
		PlannedPickupAt:  ride.PlannedPickupAt,
		PlannedDropoffAt: ride.PlannedDropoffAt,
		PickupAt:         status.PickupAt,
		PickupMethod:     (*openapi.VerificationMethod)(status.PickupMethod),
		DropoffAt:        status.DropoffAt,
		DropoffMethod:    (*openapi.VerificationMethod)(status.DropoffMethod),
		DropoffPlace:     (*openapi.DropoffPlace)(status.DropoffPlace),
		DropoffLocation:  status.DropoffLocation,
		ReceivedBy:       status.ReceivedBy,
		AbsentAt:         status.AbsentAt,
		AbsentReason:     (*openapi.AbsenceReason)(status.AbsentReason),
		HandoverFailedAt: status.HandoverFailedAt,
		Eta:              ride.Eta,
	}
	if ride.Position != nil {
		converted.PositionUpdatedAt = &ride.Position.ReceivedAt
	}
	return converted
}
