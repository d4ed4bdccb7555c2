package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) GetOrganisation(ctx context.Context, request openapi.GetOrganisationRequestObject) (openapi.GetOrganisationResponseObject, error) {
	organisation, err := h.service.GetOrganisation(ctx, getCaller(ctx), request.ID)
	return openapi.GetOrganisation200JSONResponse(toAPIOrganisation(organisation)), err
}

func (h *handlers) UpdateOrganisation(ctx context.Context, request openapi.UpdateOrganisationRequestObject) (openapi.UpdateOrganisationResponseObject, error) {
	body := request.Body
	organisation, err := h.service.UpdateOrganisation(ctx, getCaller(ctx), request.ID, service.OrganisationUpdate{
		Name:           body.Name,
		Timezone:       body.Timezone,
		Phone:          body.Phone,
		Centre:         (*domain.Place)(body.Centre),
		MaxRideMinutes: body.MaxRideMinutes,
		ClosureDates:   convertOptionalList(body.ClosureDates, toDomainDate),
	})
	return openapi.UpdateOrganisation200JSONResponse(toAPIOrganisation(organisation)), err
}

func toAPIOrganisation(organisation domain.Organisation) openapi.Organisation {
	return openapi.Organisation{
		ID:             organisation.ID,
		Name:           organisation.Name,
		Timezone:       organisation.Timezone,
		Phone:          organisation.Phone,
		Centre:         (*openapi.Place)(organisation.Centre),
		MaxRideMinutes: organisation.MaxRideMinutes,
		ClosureDates:   convertAll(organisation.ClosureDates, toAPIDate),
		CreatedAt:      organisation.CreatedAt.UTC(),
	}
}
