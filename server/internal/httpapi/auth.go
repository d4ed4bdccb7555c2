package httpapi

import (
	"cmp"
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) RequestCode(ctx context.Context, request openapi.RequestCodeRequestObject) (openapi.RequestCodeResponseObject, error) {
	language := cmp.Or(string(valueOrZero(request.Body.Language)), domain.DefaultLanguage)
	return openapi.RequestCode202Response{}, h.service.RequestCode(ctx, request.Body.Email, language)
}

func (h *handlers) VerifyCode(ctx context.Context, request openapi.VerifyCodeRequestObject) (openapi.VerifyCodeResponseObject, error) {
	body := request.Body
	result, err := h.service.VerifyCode(ctx, service.CodeVerification{
		Email:           body.Email,
		Code:            body.Code,
		Language:        string(valueOrZero(body.Language)),
		OrgID:           body.OrgID,
		NewOrganisation: (*service.NewOrganisation)(body.NewOrganisation),
	})
	return openapi.VerifyCode200JSONResponse{Token: result.Token, Role: openapi.Role(result.Role)}, err
}

func (h *handlers) RevokeSession(ctx context.Context, _ openapi.RevokeSessionRequestObject) (openapi.RevokeSessionResponseObject, error) {
	return openapi.RevokeSession204Response{}, h.service.RevokeSession(ctx, getCaller(ctx))
}
