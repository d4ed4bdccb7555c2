package httpapi

import (
	"github.com/google/uuid"

	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
)

func toAPIRoute(route domain.Route) openapi.Route {
	converted := openapi.Route{
		ID:           route.ID,
		OrgID:        route.OrgID,
		Name:         route.Name,
		Type:         openapi.RouteType(route.Type),
		CentreStopID: route.Stops[route.Type.GetCentreIndex(len(route.Stops))].ID,
		Stops:        toAPIStops(route.Stops),
		UpdatedAt:    route.UpdatedAt,
	}
	if schedule := route.Schedule; schedule != nil {
		converted.Schedule = &openapi.RouteSchedule{
			Weekdays:     convertEnums[openapi.Weekday](schedule.Weekdays),
			PlannedStart: string(schedule.PlannedStart),
			DriverID:     schedule.DriverID,
		}
	}
	return converted
}

func toAPIStops(stops []domain.Stop) []openapi.Stop {
	converted := make([]openapi.Stop, len(stops))
	for index, stop := range stops {
		converted[index] = openapi.Stop{
			ID:                   stop.ID,
			Order:                index,
			Label:                stop.Label,
			Address:              stop.Address,
			Lat:                  stop.Lat,
			Lng:                  stop.Lng,
			Kind:                 openapi.StopKind(stop.Kind),
			PassengerIds:         append([]uuid.UUID{}, stop.PassengerIDs...),
			PlannedOffsetMinutes: stop.PlannedOffsetMinutes,
		}
	}
	return converted
}

func toDomainStop(stop openapi.StopInput) domain.Stop {
	return domain.Stop{
		ID:                   idOrNew(stop.ID),
		Place:                domain.Place{Address: stop.Address, Lat: stop.Lat, Lng: stop.Lng},
		Label:                stop.Label,
		Kind:                 domain.StopKind(stop.Kind),
		PassengerIDs:         stop.PassengerIds,
		PlannedOffsetMinutes: valueOrZero(stop.PlannedOffsetMinutes),
	}
}

func toDomainSchedule(schedule *openapi.RouteSchedule) *domain.Schedule {
	if schedule == nil {
		return nil
	}
	return &domain.Schedule{
		Weekdays:     convertEnums[domain.Weekday](schedule.Weekdays),
		PlannedStart: domain.TimeOfDay(schedule.PlannedStart),
		DriverID:     schedule.DriverID,
	}
}

// idOrNew returns the client's id, or a random one. It replaces the nil UUID too: GORM omits a zero
// primary key from an update's condition, which would then match every row of the organisation.
func idOrNew(id *uuid.UUID) uuid.UUID {
	if id == nil || *id == uuid.Nil {
		return uuid.New()
	}
	return *id
}
