package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func (h *handlers) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h *handlers) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	if err := h.service.CheckDatabase(ctx); err != nil {
		return nil, domain.Errorf(domain.CodeServiceUnavailable, "the database does not answer")
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}
