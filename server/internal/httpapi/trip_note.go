package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) ListTripNotes(ctx context.Context, request openapi.ListTripNotesRequestObject) (openapi.ListTripNotesResponseObject, error) {
	notes, err := h.service.ListTripNotes(ctx, getCaller(ctx), request.ID)
	return openapi.ListTripNotes200JSONResponse{Items: convertAll(notes, toAPITripNote)}, err
}

func (h *handlers) CreateTripNote(ctx context.Context, request openapi.CreateTripNoteRequestObject) (openapi.CreateTripNoteResponseObject, error) {
	body := request.Body
	note, err := h.service.CreateTripNote(ctx, getCaller(ctx), domain.TripNote{
		ID: idOrNew(body.ID), TripID: request.ID, PassengerID: body.PassengerID, Text: body.Text,
	})
	return openapi.CreateTripNote201JSONResponse(toAPITripNote(note)), err
}

func toAPITripNote(note service.TripNoteView) openapi.TripNote {
	return openapi.TripNote{
		ID:            note.ID,
		PassengerID:   note.PassengerID,
		PassengerName: note.PassengerName,
		AuthorName:    note.AuthorName,
		Text:          note.Text,
		CreatedAt:     note.CreatedAt,
	}
}
