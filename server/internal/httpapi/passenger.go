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
	passenger, err := h.service.CreatePassenger(ctx, getCaller(ctx), idOrNew(body.ID), service.PassengerFields{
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

func (h *handlers) UpdatePassenger(ctx context.Context, request openapi.UpdatePassengerRequestObject) (openapi.UpdatePassengerResponseObject, error) {
	body := request.Body
	toDomainCoordinates := func(point openapi.Coordinates) domain.Coordinates { return domain.Coordinates(point) }
	passenger, err := h.service.UpdatePassenger(ctx, getCaller(ctx), request.ID, service.PassengerFields{
		Name:             body.Name,
		Reference:        body.Reference,
		Notes:            body.Notes,
		DriverNote:       body.DriverNote,
		Assistance:       convertOptionalEnums[domain.Assistance](body.Assistance),
		HandoverRequired: body.HandoverRequired,
		HomeAddress:      body.HomeAddress,
		HomeCoordinates:  convertNullable(body.HomeCoordinates, toDomainCoordinates),
		Contacts:         convertOptionalList(body.Contacts, toDomainContact),
		AttendanceDays:   convertOptionalEnums[domain.Weekday](body.AttendanceDays),
		Active:           body.Active,
	})
	return openapi.UpdatePassenger200JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) DeletePassenger(ctx context.Context, request openapi.DeletePassengerRequestObject) (openapi.DeletePassengerResponseObject, error) {
	return openapi.DeletePassenger204Response{}, h.service.DeletePassenger(ctx, getCaller(ctx), request.ID)
}

func (h *handlers) ReplaceQrToken(ctx context.Context, request openapi.ReplaceQrTokenRequestObject) (openapi.ReplaceQrTokenResponseObject, error) {
	passenger, err := h.service.ReplaceQRToken(ctx, getCaller(ctx), request.ID)
	return openapi.ReplaceQrToken200JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) BindNfcUID(ctx context.Context, request openapi.BindNfcUIDRequestObject) (openapi.BindNfcUIDResponseObject, error) {
	passenger, err := h.service.BindNFCUID(ctx, getCaller(ctx), request.ID, request.Body.NfcUID)
	return openapi.BindNfcUID200JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) UnbindNfcUID(ctx context.Context, request openapi.UnbindNfcUIDRequestObject) (openapi.UnbindNfcUIDResponseObject, error) {
	passenger, err := h.service.UnbindNFCUID(ctx, getCaller(ctx), request.ID)
	return openapi.UnbindNfcUID200JSONResponse(toAPIPassenger(passenger)), err
}
