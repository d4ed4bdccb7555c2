package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func (h *handlers) StartTrip(ctx context.Context, request openapi.StartTripRequestObject) (openapi.StartTripResponseObject, error) {
	action := domain.TripAction{ClientID: request.Body.ClientID, At: request.Body.At}
	trip, err := h.service.StartTrip(ctx, getCaller(ctx), request.ID, action)
	if err != nil {
		return nil, err
	}
	return openapi.StartTrip200JSONResponse(toAPITrip(trip)), nil
}

func (h *handlers) EndTrip(ctx context.Context, request openapi.EndTripRequestObject) (openapi.EndTripResponseObject, error) {
	action := domain.TripAction{ClientID: request.Body.ClientID, At: request.Body.At}
	trip, err := h.service.EndTrip(ctx, getCaller(ctx), request.ID, action, request.Body.VehicleEmptyConfirmed)
	if err != nil {
		return nil, err
	}
	return openapi.EndTrip200JSONResponse(toAPITrip(trip)), nil
}

func (h *handlers) RecordPosition(ctx context.Context, request openapi.RecordPositionRequestObject) (openapi.RecordPositionResponseObject, error) {
	body := request.Body
	err := h.service.RecordPosition(ctx, getCaller(ctx), domain.DriverPosition{
		TripID: request.ID,
		Lat:    body.Lat,
		Lng:    body.Lng,
		Speed:  body.Speed,
		At:     body.At,
		StopEtas: convertAll(valueOrZero(body.StopEtas), func(stopEta openapi.StopEta) domain.StopEta {
			return domain.StopEta{StopID: stopEta.StopID, Eta: stopEta.Eta}
		}),
	})
	return openapi.RecordPosition204Response{}, err
}

func (h *handlers) ClosePassengerRecord(ctx context.Context, request openapi.ClosePassengerRecordRequestObject) (openapi.ClosePassengerRecordResponseObject, error) {
	trip, err := h.service.ClosePassengerRecord(ctx, getCaller(ctx), request.ID, request.PassengerID, request.Body.Note)
	if err != nil {
		return nil, err
	}
	return openapi.ClosePassengerRecord200JSONResponse(toAPITrip(trip)), nil
}
