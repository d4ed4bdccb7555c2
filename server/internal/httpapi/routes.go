package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func (h *handlers) ListRoutes(ctx context.Context, _ openapi.ListRoutesRequestObject) (openapi.ListRoutesResponseObject, error) {
	routes, err := h.service.ListRoutes(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListRoutes200JSONResponse{Items: convertAll(routes, toAPIRoute)}, nil
}

func (h *handlers) GetRoute(ctx context.Context, request openapi.GetRouteRequestObject) (openapi.GetRouteResponseObject, error) {
	route, err := h.service.GetRoute(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetRoute200JSONResponse(toAPIRoute(route)), nil
}

func (h *handlers) ListRouteStops(ctx context.Context, request openapi.ListRouteStopsRequestObject) (openapi.ListRouteStopsResponseObject, error) {
	route, err := h.service.GetRoute(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ListRouteStops200JSONResponse{Items: toAPIStops(route.Stops)}, nil
}

func (h *handlers) CreateRoute(ctx context.Context, request openapi.CreateRouteRequestObject) (openapi.CreateRouteResponseObject, error) {
	route, err := h.service.CreateRoute(ctx, getCaller(ctx), domain.Route{
		ID:       idOrNew(request.Body.ID),
		Name:     request.Body.Name,
		Type:     domain.RouteType(request.Body.Type),
		Stops:    convertAll(request.Body.Stops, toDomainStop),
		Schedule: toDomainSchedule(request.Body.Schedule),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateRoute201JSONResponse(toAPIRoute(route)), nil
}

func (h *handlers) ReplaceRoute(ctx context.Context, request openapi.ReplaceRouteRequestObject) (openapi.ReplaceRouteResponseObject, error) {
	route, err := h.service.ReplaceRoute(ctx, getCaller(ctx), domain.Route{
		ID:        request.ID,
		Name:      request.Body.Name,
		Type:      domain.RouteType(request.Body.Type),
		Stops:     convertAll(request.Body.Stops, toDomainStop),
		Schedule:  toDomainSchedule(request.Body.Schedule),
		UpdatedAt: request.Body.UpdatedAt,
	})
	if err != nil {
		return nil, err
	}
	return openapi.ReplaceRoute200JSONResponse(toAPIRoute(route)), nil
}

func (h *handlers) DeleteRoute(ctx context.Context, request openapi.DeleteRouteRequestObject) (openapi.DeleteRouteResponseObject, error) {
	if err := h.service.DeleteRoute(ctx, getCaller(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.DeleteRoute204Response{}, nil
}
