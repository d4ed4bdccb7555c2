package httpapi

import (
	"context"
	"strings"

	"github.com/oapi-codegen/nullable"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) RecordEvent(ctx context.Context, request openapi.RecordEventRequestObject) (openapi.RecordEventResponseObject, error) {
	body := request.Body
	event, err := h.service.RecordEvent(ctx, getCaller(ctx), domain.EventSubmission{
		Credential:    valueOrZero(body.Credential),
		TripFetchedAt: body.TripFetchedAt,
		Event: domain.VerificationEvent{
			ClientID:        body.ClientID,
			TripID:          request.ID,
			PassengerID:     body.PassengerID,
			StopID:          body.StopID,
			Action:          domain.Action(body.Action),
			Method:          domain.Method(body.Method),
			Result:          domain.Result(body.Result),
			Reason:          trimOptionalText(body.Reason),
			AbsentReason:    (*domain.AbsenceReason)(body.AbsentReason),
			ReceivedBy:      trimOptionalText(body.ReceivedBy),
			DropoffLocation: trimOptionalText(body.DropoffLocation),
			Lat:             toDomainDegrees(body.Lat),
			Lng:             toDomainDegrees(body.Lng),
			At:              body.At,
		},
	})
	if err != nil {
		return nil, err
	}
	return openapi.RecordEvent200JSONResponse{
		ID:       event.ID,
		ClientID: event.ClientID,
		Result:   openapi.VerificationResult(event.Result),
		Score:    event.Score,
		Flags:    convertEnums[openapi.EventFlag](event.Flags),
		At:       event.At.UTC(),
	}, nil
}

func (h *handlers) ListEvents(ctx context.Context, request openapi.ListEventsRequestObject) (openapi.ListEventsResponseObject, error) {
	events, err := h.service.ListEvents(ctx, getCaller(ctx), request.ID)
	return openapi.ListEvents200JSONResponse{Items: convertAll(events, toAPIEvent)}, err
}

func toAPIEvent(event service.EventView) openapi.VerificationEvent {
	return openapi.VerificationEvent{
		ID:              event.ID,
		ClientID:        event.ClientID,
		TripID:          event.TripID,
		PassengerID:     event.PassengerID,
		PassengerName:   event.PassengerName,
		DriverName:      event.DriverName,
		StopID:          event.StopID,
		StopLabel:       event.StopLabel,
		Action:          openapi.EventAction(event.Action),
		Method:          openapi.VerificationMethod(event.Method),
		Result:          openapi.VerificationResult(event.Result),
		Score:           event.Score,
		Reason:          event.Reason,
		AbsentReason:    (*openapi.AbsenceReason)(event.AbsentReason),
		ReceivedBy:      event.ReceivedBy,
		DropoffLocation: event.DropoffLocation,
		Lat:             toAPIDegrees(event.Lat),
		Lng:             toAPIDegrees(event.Lng),
		At:              event.At,
		ReceivedAt:      event.ReceivedAt,
		Flags:           convertEnums[openapi.EventFlag](event.Flags),
		RefusalCode:     (*openapi.ErrorCode)(event.RefusalCode),
	}
}

// trimOptionalText returns nil for blank text.
func trimOptionalText(text *string) *string {
	return toOptional(strings.TrimSpace(valueOrZero(text)))
}

func toDomainDegrees(degrees nullable.Nullable[float64]) *float64 {
	if !degrees.IsSpecified() || degrees.IsNull() {
		return nil
	}
	return new(degrees.MustGet())
}

func toAPIDegrees(degrees *float64) nullable.Nullable[float64] {
	if degrees == nil {
		return nullable.NewNullNullable[float64]()
	}
	return nullable.NewNullableWithValue(*degrees)
}
