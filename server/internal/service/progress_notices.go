package service

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

type trackedTripRow struct {
	domain.Trip
	Position domain.DriverPosition `gorm:"embedded;embeddedPrefix:position_"`
}

type followedPassengerRow struct {
	domain.PassengerTripStatus
	SentKinds domain.List[domain.NoticeKind]
}

// CreateProgressNotices tells families that their stop is next or that the ride is late.
// It is a job, so that a position request stays one write.
func (s *Service) CreateProgressNotices(ctx context.Context) error {
	var organisations []domain.Organisation
	err := s.db(ctx).Select("id", "timezone").
		Find(&organisations, "id IN (SELECT org_id FROM driver_positions)").Error
	for _, organisation := range organisations {
		err = errors.Join(err, s.createOrganisationProgressNotices(ctx, organisation))
	}
	return err
}

func (s *Service) createOrganisationProgressNotices(ctx context.Context, organisation domain.Organisation) error {
	location, err := domain.LoadLocation(organisation.Timezone)
	if err != nil {
		return err
	}
	tripsByID, err := s.loadTrackedTrips(ctx, organisation.ID)
	if err != nil {
		return err
	}
	passengers, err := s.loadFollowedPassengers(ctx, organisation.ID)
	if err != nil {
		return err
	}
	for _, passenger := range passengers {
		trip := tripsByID[passenger.TripID]
		ride := domain.Ride{Trip: trip.Trip, Status: passenger.PassengerTripStatus, Position: &trip.Position}
		for _, content := range ride.ListProgressNotices(location, s.now()) {
			if slices.Contains(passenger.SentKinds, content.Kind) {
				continue
			}
			notices, err := s.createNotices(s.db(ctx), trip.Trip, content)
			if err != nil {
				return err
			}
			s.publishNotices(organisation.ID, notices)
		}
	}
	return nil
}

func (s *Service) loadTrackedTrips(ctx context.Context, orgID uuid.UUID) (map[uuid.UUID]trackedTripRow, error) {
	var trips []trackedTripRow
	err := s.db(ctx).Raw(`
		SELECT trips.org_id, trips.id, trips.type, trips.date, trips.planned_start, trips.state, trips.stop_snapshot,
			positions.stop_etas AS position_stop_etas, positions.received_at AS position_received_at
		FROM driver_positions positions
		JOIN trips ON trips.org_id = positions.org_id AND trips.id = positions.trip_id
		WHERE positions.org_id = ? AND trips.state = 'InProgress'`, orgID).Find(&trips).Error
	return indexByID(trips, func(trip trackedTripRow) uuid.UUID { return trip.ID }), err
}

// loadFollowedPassengers returns the passengers of tracked trips who have a stop ahead and a family member.
func (s *Service) loadFollowedPassengers(ctx context.Context, orgID uuid.UUID) ([]followedPassengerRow, error) {
	var passengers []followedPassengerRow
	err := s.db(ctx).Raw(`
		SELECT statuses.trip_id, statuses.passenger_id, statuses.status, statuses.handover_failed_at,
			to_jsonb(ARRAY(
				SELECT kind FROM notices
				WHERE org_id = statuses.org_id AND trip_id = statuses.trip_id AND passenger_id = statuses.passenger_id
			)) AS sent_kinds
		FROM driver_positions positions
		JOIN passenger_trip_statuses statuses ON statuses.org_id = positions.org_id AND statuses.trip_id = positions.trip_id
		WHERE positions.org_id = ? AND statuses.status IN ('Pending', 'PickedUp')
			AND EXISTS (SELECT FROM family_links WHERE org_id = statuses.org_id AND passenger_id = statuses.passenger_id)`,
		orgID).Find(&passengers).Error
	return passengers, err
}
