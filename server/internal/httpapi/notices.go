package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func (h *handlers) ListNotices(ctx context.Context, request openapi.ListNoticesRequestObject) (openapi.ListNoticesResponseObject, error) {
	pageRequest := domain.PageRequest{Cursor: valueOrZero(request.Params.Cursor), Limit: valueOrZero(request.Params.Limit)}
	page, err := h.service.ListNotices(ctx, getCaller(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListNotices200JSONResponse{
		Items:       convertAll(page.Items, toAPINotice),
		UnreadCount: int(page.UnreadCount),
		NextCursor:  toOptional(page.NextCursor),
	}, nil
}

func (h *handlers) MarkNoticesRead(ctx context.Context, request openapi.MarkNoticesReadRequestObject) (openapi.MarkNoticesReadResponseObject, error) {
	err := h.service.MarkNoticesRead(ctx, getCaller(ctx), request.Body.NoticeIds, valueOrZero(request.Body.IncludeEarlier))
	return openapi.MarkNoticesRead204Response{}, err
}

func toAPINotice(notice domain.Notice) openapi.Notice {
	return openapi.Notice{
		ID:              notice.ID,
		Kind:            openapi.NoticeKind(notice.Kind),
		PassengerID:     notice.PassengerID,
		PassengerName:   notice.PassengerName,
		TripType:        openapi.RouteType(notice.TripType),
		TripDate:        new(toAPIDate(notice.TripDate)),
		At:              notice.At,
		ReadAt:          notice.ReadAt,
		DropoffPlace:    (*openapi.DropoffPlace)(notice.DropoffPlace),
		DropoffLocation: notice.DropoffLocation,
		ReceivedBy:      notice.ReceivedBy,
		DelayMinutes:    notice.DelayMinutes,
	}
}
