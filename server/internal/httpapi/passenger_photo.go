package httpapi

import (
	"bytes"
	"cmp"
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

// photoCacheControl makes a client revalidate, so that access is checked on every use.
const photoCacheControl = "private, no-cache"

func (h *handlers) ReplacePassengerPhoto(ctx context.Context, request openapi.ReplacePassengerPhotoRequestObject) (openapi.ReplacePassengerPhotoResponseObject, error) {
	form, err := readImageUpload(request.Body, "photo")
	if err != nil {
		return nil, err
	}
	passenger, err := h.service.ReplacePassengerPhoto(ctx, getCaller(ctx), request.ID, form.File)
	return openapi.ReplacePassengerPhoto200JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) GetPassengerPhoto(ctx context.Context, request openapi.GetPassengerPhotoRequestObject) (openapi.GetPassengerPhotoResponseObject, error) {
	size := cmp.Or(domain.PhotoSize(valueOrZero(request.Params.Size)), domain.PhotoFull)
	photo, err := h.service.GetPassengerPhoto(ctx, getCaller(ctx), request.ID, size, valueOrZero(request.Params.IfNoneMatch))
	if err != nil {
		return nil, err
	}
	if photo.Content == nil {
		return openapi.GetPassengerPhoto304Response{}, nil
	}
	return openapi.GetPassengerPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(photo.Content),
		ContentLength: int64(len(photo.Content)),
		Headers:       openapi.GetPassengerPhoto200ResponseHeaders{ETag: photo.ETag, CacheControl: photoCacheControl},
	}, nil
}
