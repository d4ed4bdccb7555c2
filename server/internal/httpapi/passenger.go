package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) ListPassengers(ctx context.Context, _ openapi.ListPassengersRequestObject) (openapi.ListPassengersResponseObject, error) {
	passengers, err := h.service.ListPassengers(ctx, getCaller(ctx))
	return openapi.ListPassengers200JSONResponse{Items: convertAll(passengers, toAPIPassenger)}, err
}

func (h *handlers) GetPassenger(ctx context.Context, request openapi.GetPassengerRequestObject) (openapi.GetPassengerResponseObject, error) {
	passenger, err := h.service.GetPassenger(ctx, getCaller(ctx), request.ID)
	return openapi.GetPassenger200JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) CreatePassenger(ctx context.Context, request openapi.CreatePassengerRequestObject) (openapi.CreatePassengerResponseObject, error) {
	body := request.Body
	passenger, err := h.service.CreatePassenger(ctx, getCaller(ctx), valueOrZero(body.ID), service.PassengerFields{
		Name:             &body.Name,
		Reference:        body.Reference,
		Notes:            body.Notes,
		DriverNote:       body.DriverNote,
		Assistance:       convertOptionalEnums[domain.Assistance](body.Assistance),
		HandoverRequired: body.HandoverRequired,
		HomeAddress:      body.HomeAddress,
		HomeCoordinates:  new((*domain.Coordinates)(body.HomeCoordinates)),
		Contacts:         convertOptionalList(body.Contacts, toDomainContact),
		AttendanceDays:   convertOptionalEnums[domain.Weekday](body.AttendanceDays),
	})
	return openapi.CreatePassenger201JSONResponse(toAPIPassenger(passenger)), err
}
