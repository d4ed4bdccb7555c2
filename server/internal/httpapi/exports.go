package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"daylift/server/internal/export"
	"daylift/server/internal/openapi"
)

func (h *handlers) ExportTrip(ctx context.Context, request openapi.ExportTripRequestObject) (openapi.ExportTripResponseObject, error) {
	trip, err := h.service.GetTripHistory(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	err = export.WriteTrip(&content, getCaller(ctx), trip)
	return openapi.ExportTrip200TextCsvResponse{Body: &content, ContentLength: int64(content.Len())}, err
}

func (h *handlers) ExportRides(ctx context.Context, request openapi.ExportRidesRequestObject) (openapi.ExportRidesResponseObject, error) {
	caller := getCaller(ctx)
	trips, err := h.service.StreamTripHistories(ctx, caller, toDomainDate(request.Params.StartDate), toDomainDate(request.Params.EndDate))
	if err != nil {
		return nil, err
	}
	return streamedRides(func(output io.Writer) error { return export.WriteRides(output, caller, trips) }), nil
}

// streamedRides writes the body while the rows are read.
type streamedRides func(output io.Writer) error

func (write streamedRides) VisitExportRidesResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/csv")
	if err := write(writer); err != nil {
		// The status is already sent. An expired deadline breaks the connection, so that a partial file cannot pass for a whole one.
		return errors.Join(err, http.NewResponseController(writer).SetWriteDeadline(time.Unix(1, 0)))
	}
	return nil
}
