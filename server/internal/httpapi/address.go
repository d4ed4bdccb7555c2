package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

const maxAddressFileBytes = 60 << 20

func (h *handlers) SearchAddresses(ctx context.Context, request openapi.SearchAddressesRequestObject) (openapi.SearchAddressesResponseObject, error) {
	places, err := h.service.SearchAddresses(ctx, getCaller(ctx), request.Params.Query)
	toAPIPlace := func(place domain.Place) openapi.Place { return openapi.Place(place) }
	return openapi.SearchAddresses200JSONResponse{Items: convertAll(places, toAPIPlace)}, err
}

func (h *handlers) ImportAddresses(ctx context.Context, request openapi.ImportAddressesRequestObject) (openapi.ImportAddressesResponseObject, error) {
	form, err := readUpload(request.Body, "file", maxAddressFileBytes)
	if err != nil {
		return nil, err
	}
	report, err := h.service.ImportAddresses(ctx, getCaller(ctx), form.File)
	return openapi.ImportAddresses200JSONResponse(report), err
}
