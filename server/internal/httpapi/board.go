package httpapi

import (
	"context"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

func (h *handlers) GetBoard(ctx context.Context, request openapi.GetBoardRequestObject) (openapi.GetBoardResponseObject, error) {
	var date *domain.Date
	if request.Params.Date != nil {
		date = new(toDomainDate(*request.Params.Date))
	}
	board, err := h.service.GetBoard(ctx, getCaller(ctx), date)
	if err != nil {
		return nil, err
	}
	return openapi.GetBoard200JSONResponse{
		Date:   toAPIDate(board.Date),
		Centre: (*openapi.Place)(board.Centre),
		Counts: openapi.BoardCounts{
			AtHome:   board.Counts[domain.WhereaboutsHome],
			OnBoard:  board.Counts[domain.WhereaboutsOnBoard],
			AtCentre: board.Counts[domain.WhereaboutsCentre],
			Absent:   board.Counts[domain.WhereaboutsAbsent],
		},
		Alerts: convertAll(board.Alerts, toAPIAlert),
		Trips:  convertAll(board.Trips, toAPITripSummary),
		Setup: openapi.SetupProgress{
			HasCentre:    board.Centre != nil,
			HasDriver:    board.Setup.HasDriver,
			HasPassenger: board.Setup.HasPassenger,
			HasRoute:     board.Setup.HasRoute,
			HasTrip:      board.Setup.HasTrip,
		},
	}, nil
}

func (h *handlers) AcknowledgeAlert(ctx context.Context, request openapi.AcknowledgeAlertRequestObject) (openapi.AcknowledgeAlertResponseObject, error) {
	return openapi.AcknowledgeAlert204Response{}, h.service.AcknowledgeAlert(ctx, getCaller(ctx), request.ID, request.Body.Key)
}

func toAPIAlert(alert service.AlertView) openapi.Alert {
	return openapi.Alert{
		Key:           alert.Key,
		Kind:          openapi.AlertKind(alert.Kind),
		TripID:        alert.Trip.ID,
		TripName:      alert.Trip.Name,
		PassengerID:   alert.PassengerID,
		PassengerName: toOptional(alert.PassengerName),
		At:            alert.At,
		Minutes:       alert.Minutes,
		ContactName:   toOptional(alert.Contact.Name),
		ContactPhone:  toOptional(alert.Contact.Phone),
	}
}
