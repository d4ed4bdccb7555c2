package httpapi

import (
	"context"
	"strings"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) GetCurrentUser(ctx context.Context, _ openapi.GetCurrentUserRequestObject) (openapi.GetCurrentUserResponseObject, error) {
	user, err := h.service.GetCurrentUser(ctx, getCaller(ctx))
	return openapi.GetCurrentUser200JSONResponse(toAPICurrentUser(user)), err
}

func (h *handlers) UpdateCurrentUser(ctx context.Context, request openapi.UpdateCurrentUserRequestObject) (openapi.UpdateCurrentUserResponseObject, error) {
	body := request.Body
	update := service.CurrentUserUpdate{
		DisplayName: body.DisplayName,
		Phone:       body.Phone,
		Language:    (*string)(body.Language),
		PushID:      convertNullable(body.PushID, strings.TrimSpace),
	}
	if settings := body.NoticeSettings; settings != nil {
		update.EmailEnabled = &settings.EmailEnabled
		update.DisabledNoticeKinds = convertOptionalEnums[domain.NoticeKind](&settings.DisabledKinds)
	}
	user, err := h.service.UpdateCurrentUser(ctx, getCaller(ctx), update)
	return openapi.UpdateCurrentUser200JSONResponse(toAPICurrentUser(user)), err
}

func (h *handlers) DeleteCurrentUser(ctx context.Context, _ openapi.DeleteCurrentUserRequestObject) (openapi.DeleteCurrentUserResponseObject, error) {
	return openapi.DeleteCurrentUser204Response{}, h.service.DeleteCurrentUser(ctx, getCaller(ctx))
}

func toAPICurrentUser(user service.CurrentUser) openapi.CurrentUser {
	organisation := user.Organisation
	return openapi.CurrentUser{
		ID:          user.ID,
		OrgID:       user.OrgID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        openapi.Role(user.Role),
		Phone:       user.Phone,
		Language:    openapi.Language(user.Language),
		PushID:      user.PushID,
		NoticeSettings: openapi.NoticeSettings{
			EmailEnabled:  user.EmailEnabled,
			DisabledKinds: convertEnums[openapi.NoticeKind](user.DisabledNoticeKinds),
		},
		Organisation: openapi.OrganisationSummary{
			ID: organisation.ID, Name: organisation.Name, Timezone: organisation.Timezone, Phone: organisation.Phone,
		},
		FaceMatchingAvailable: user.FaceMatchingAvailable,
	}
}
