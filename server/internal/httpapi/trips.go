package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func (h *handlers) ListTrips(ctx context.Context, request openapi.ListTripsRequestObject) (openapi.ListTripsResponseObject, error) {
	parameters := request.Params
	filter := domain.TripFilter{
		Date:        toOptionalDomainDate(parameters.Date),
		StartDate:   toOptionalDomainDate(parameters.StartDate),
		EndDate:     toOptionalDomainDate(parameters.EndDate),
		State:       (*domain.TripState)(parameters.State),
		DriverID:    parameters.DriverID,
		PassengerID: parameters.PassengerID,
		IncludeOpen: valueOrZero(parameters.IncludeOpen),
	}
	page, err := h.service.ListTrips(ctx, getCaller(ctx), filter, domain.PageRequest{Cursor: valueOrZero(parameters.Cursor), Limit: valueOrZero(parameters.Limit)})
	if err != nil {
		return nil, err
	}
	return openapi.ListTrips200JSONResponse{Items: convertAll(page.Items, toAPITripSummary), NextCursor: toOptional(page.NextCursor)}, nil
}

func (h *handlers) GetTrip(ctx context.Context, request openapi.GetTripRequestObject) (openapi.GetTripResponseObject, error) {
	trip, err := h.service.GetTrip(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTrip200JSONResponse(toAPITrip(trip)), nil
}

func (h *handlers) ListTripStatuses(ctx context.Context, request openapi.ListTripStatusesRequestObject) (openapi.ListTripStatusesResponseObject, error) {
	trip, err := h.service.GetTrip(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListTripStatuses200JSONResponse{Items: convertAll(trip.Statuses, toAPIStatus)}, nil
}

func (h *handlers) CreateTrip(ctx context.Context, request openapi.CreateTripRequestObject) (openapi.CreateTripResponseObject, error) {
	trip, err := h.service.CreateTrip(ctx, getCaller(ctx), domain.Trip{
		ID:           idOrNew(request.Body.ID),
		RouteID:      &request.Body.RouteID,
		DriverID:     request.Body.DriverID,
		Date:         toDomainDate(request.Body.Date),
		PlannedStart: domain.TimeOfDay(request.Body.PlannedStart),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateTrip201JSONResponse(toAPITrip(trip)), nil
}

func toOptionalDomainDate(date *types.Date) *domain.Date {
	if date == nil {
		return nil
	}
	return new(toDomainDate(*date))
}
