package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) UpdateTrip(ctx context.Context, request openapi.UpdateTripRequestObject) (openapi.UpdateTripResponseObject, error) {
	trip, err := h.service.UpdateTrip(ctx, getCaller(ctx), request.ID, service.TripUpdate{
		DriverID:     request.Body.DriverID,
		Date:         toOptionalDomainDate(request.Body.Date),
		PlannedStart: (*domain.TimeOfDay)(request.Body.PlannedStart),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTrip200JSONResponse(toAPITrip(trip)), nil
}

func (h *handlers) CancelTrip(ctx context.Context, request openapi.CancelTripRequestObject) (openapi.CancelTripResponseObject, error) {
	trip, err := h.service.CancelTrip(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelTrip200JSONResponse(toAPITrip(trip)), nil
}

func (h *handlers) AddTripPassenger(ctx context.Context, request openapi.AddTripPassengerRequestObject) (openapi.AddTripPassengerResponseObject, error) {
	trip, err := h.service.AddTripPassenger(ctx, getCaller(ctx), request.ID, service.TripPassengerAddition{
		PassengerID: request.PassengerID,
		StopID:      request.Body.StopID,
		FromTripID:  request.Body.FromTripID,
	})
	if err != nil {
		return nil, err
	}
	return openapi.AddTripPassenger200JSONResponse(toAPITrip(trip)), nil
}

func (h *handlers) RemoveTripPassenger(ctx context.Context, request openapi.RemoveTripPassengerRequestObject) (openapi.RemoveTripPassengerResponseObject, error) {
	trip, err := h.service.RemoveTripPassenger(ctx, getCaller(ctx), request.ID, request.PassengerID)
	if err != nil {
		return nil, err
	}
	return openapi.RemoveTripPassenger200JSONResponse(toAPITrip(trip)), nil
}

func (h *handlers) ListTripConflicts(ctx context.Context, request openapi.ListTripConflictsRequestObject) (openapi.ListTripConflictsResponseObject, error) {
	conflicts, err := h.service.ListTripConflicts(ctx, getCaller(ctx), domain.Trip{
		ID:           valueOrZero(request.Params.ExcludedTripID),
		RouteID:      &request.Params.RouteID,
		DriverID:     request.Params.DriverID,
		Date:         toDomainDate(request.Params.Date),
		PlannedStart: domain.TimeOfDay(request.Params.PlannedStart),
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListTripConflicts200JSONResponse{Items: convertAll(conflicts, toAPIConflict)}, nil
}

func toAPIConflict(conflict domain.TripConflict) openapi.TripConflict {
	return openapi.TripConflict{
		Kind:         openapi.TripConflictKind(conflict.Kind),
		PersonName:   conflict.PersonName,
		TripID:       conflict.Trip.ID,
		TripName:     conflict.Trip.Name,
		PlannedStart: string(conflict.Trip.PlannedStart),
	}
}
