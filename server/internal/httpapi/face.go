package httpapi

import (
	"cmp"
	"context"
	"unicode/utf8"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

const maxConsentNameLength = 200

func (h *handlers) EnrolFace(ctx context.Context, request openapi.EnrolFaceRequestObject) (openapi.EnrolFaceResponseObject, error) {
	form, err := readImageUpload(request.Body, "photo")
	if err != nil {
		return nil, err
	}
	consentGivenBy, err := form.parseText("consentGivenBy", maxConsentNameLength)
	if err != nil {
		return nil, err
	}
	passenger, err := h.service.EnrolFace(ctx, getCaller(ctx), request.ID, form.File, consentGivenBy)
	return openapi.EnrolFace200JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) RemoveFace(ctx context.Context, request openapi.RemoveFaceRequestObject) (openapi.RemoveFaceResponseObject, error) {
	passenger, err := h.service.RemoveFace(ctx, getCaller(ctx), request.ID)
	return openapi.RemoveFace200JSONResponse(toAPIPassenger(passenger)), err
}

func (h *handlers) MatchFace(ctx context.Context, request openapi.MatchFaceRequestObject) (openapi.MatchFaceResponseObject, error) {
	form, err := readImageUpload(request.Body, "frame")
	if err != nil {
		return nil, err
	}
	passengerID, passengerIDError := form.parseUUID("passengerId")
	clientID, clientIDError := form.parseUUID("clientId")
	if err := cmp.Or(passengerIDError, clientIDError); err != nil {
		return nil, err
	}
	match, err := h.service.MatchFace(ctx, getCaller(ctx), passengerID, clientID, form.File)
	return openapi.MatchFace200JSONResponse{Score: match.Score, FaceFound: match.FaceFound}, err
}

func (u upload) parseUUID(field string) (uuid.UUID, error) {
	id, err := uuid.Parse(u.Fields[field])
	if err != nil {
		return uuid.Nil, domain.Errorf(domain.CodeInvalidRequest, "%s is missing or not a UUID", field).WithField(field)
	}
	return id, nil
}

// parseText returns field unless it exceeds maxLength characters.
func (u upload) parseText(field string, maxLength int) (string, error) {
	text := u.Fields[field]
	if utf8.RuneCountInString(text) > maxLength {
		return "", domain.Errorf(domain.CodeLimitExceeded, "%s exceeds %d characters", field, maxLength).WithField(field).WithLimit(maxLength)
	}
	return text, nil
}
