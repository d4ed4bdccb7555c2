package httpapi

import (
	"context"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) ListUsers(ctx context.Context, _ openapi.ListUsersRequestObject) (openapi.ListUsersResponseObject, error) {
	users, err := h.service.ListUsers(ctx, getCaller(ctx))
	return openapi.ListUsers200JSONResponse{Items: convertAll(users, toAPIUser)}, err
}

func (h *handlers) CreateUser(ctx context.Context, request openapi.CreateUserRequestObject) (openapi.CreateUserResponseObject, error) {
	body := request.Body
	user, err := h.service.CreateUser(ctx, getCaller(ctx), service.UserCreation{
		ID:                 idOrNew(body.ID),
		Email:              body.Email,
		DisplayName:        body.DisplayName,
		Role:               domain.Role(body.Role),
		Phone:              valueOrZero(body.Phone),
		LinkedPassengerIDs: valueOrZero(body.LinkedPassengerIds),
	})
	return openapi.CreateUser201JSONResponse(toAPIUser(user)), err
}

func (h *handlers) UpdateUser(ctx context.Context, request openapi.UpdateUserRequestObject) (openapi.UpdateUserResponseObject, error) {
	body := request.Body
	user, err := h.service.UpdateUser(ctx, getCaller(ctx), request.ID, service.UserUpdate{
		Email:              body.Email,
		DisplayName:        body.DisplayName,
		Role:               (*domain.Role)(body.Role),
		Phone:              body.Phone,
		LinkedPassengerIDs: body.LinkedPassengerIds,
		Active:             body.Active,
	})
	return openapi.UpdateUser200JSONResponse(toAPIUser(user)), err
}

func (h *handlers) InviteFamilyMember(ctx context.Context, request openapi.InviteFamilyMemberRequestObject) (openapi.InviteFamilyMemberResponseObject, error) {
	body := request.Body
	invitation := service.FamilyInvitation{Email: body.Email, DisplayName: body.DisplayName, Phone: valueOrZero(body.Phone)}
	passenger, err := h.service.InviteFamilyMember(ctx, getCaller(ctx), request.ID, invitation)
	return openapi.InviteFamilyMember200JSONResponse(toAPIPassenger(passenger)), err
}

func toAPIUser(user service.UserView) openapi.User {
	return openapi.User{
		ID:                 user.ID,
		OrgID:              user.OrgID,
		Email:              user.Email,
		DisplayName:        user.DisplayName,
		Role:               openapi.Role(user.Role),
		Phone:              user.Phone,
		LinkedPassengerIds: append([]uuid.UUID{}, user.LinkedPassengerIDs...),
		Active:             user.Active,
	}
}
