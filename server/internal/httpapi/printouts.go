package httpapi

import (
	"bytes"
	"context"
	"strings"

	"github.com/google/uuid"

	"daylift/server/internal/openapi"
	"daylift/server/internal/pdf"
)

func (h *handlers) RenderCards(ctx context.Context, request openapi.RenderCardsRequestObject) (openapi.RenderCardsResponseObject, error) {
	printout, passengers, err := h.service.GetCardPrintout(ctx, getCaller(ctx), request.Body.PassengerIds)
	if err != nil {
		return nil, err
	}
	file, err := pdf.RenderCards(getCaller(ctx).Language, printout, passengers)
	return openapi.RenderCards200ApplicationPdfResponse{
		Body:          bytes.NewReader(file.Content),
		ContentLength: int64(len(file.Content)),
		Headers:       openapi.RenderCards200ResponseHeaders{IncompletePassengerIds: joinIDs(file.IncompletePassengerIDs)},
	}, err
}

func (h *handlers) RenderTripManifest(ctx context.Context, request openapi.RenderTripManifestRequestObject) (openapi.RenderTripManifestResponseObject, error) {
	printout, trip, err := h.service.GetManifestPrintout(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	file, err := pdf.RenderManifest(getCaller(ctx), printout, trip)
	return openapi.RenderTripManifest200ApplicationPdfResponse{
		Body:          bytes.NewReader(file.Content),
		ContentLength: int64(len(file.Content)),
		Headers:       openapi.RenderTripManifest200ResponseHeaders{IncompletePassengerIds: joinIDs(file.IncompletePassengerIDs)},
	}, err
}

func joinIDs(ids uuid.UUIDs) string {
	return strings.Join(ids.Strings(), ",")
}
