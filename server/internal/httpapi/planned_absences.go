package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func (h *handlers) CreatePlannedAbsence(ctx context.Context, request openapi.CreatePlannedAbsenceRequestObject) (openapi.CreatePlannedAbsenceResponseObject, error) {
	passenger, err := h.service.CreatePlannedAbsence(ctx, getCaller(ctx), domain.PlannedAbsence{
		ID:          idOrNew(request.Body.ID),
		PassengerID: request.ID,
		StartDate:   toDomainDate(request.Body.StartDate),
		EndDate:     toDomainDate(request.Body.EndDate),
		Period:      domain.AbsencePeriod(request.Body.Period),
		Note:        valueOrZero(request.Body.Note),
	})
	return openapi.CreatePlannedAbsence201JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) DeletePlannedAbsence(ctx context.Context, request openapi.DeletePlannedAbsenceRequestObject) (openapi.DeletePlannedAbsenceResponseObject, error) {
	passenger, err := h.service.DeletePlannedAbsence(ctx, getCaller(ctx), request.ID, request.AbsenceID)
	return openapi.DeletePlannedAbsence200JSONResponse(toAPIPassenger(passenger)), err
}
