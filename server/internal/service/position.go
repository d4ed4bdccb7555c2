package service

import (
	"context"

	"daylift/server/internal/domain"
)

// RecordPosition stores position unless the trip already has a newer one.
func (s *Service) RecordPosition(ctx context.Context, caller domain.Principal, position domain.DriverPosition) error {
	position = position.WithReceivedAt(s.now())
	// One statement checks the trip and writes. set_config applies to this statement's transaction only:
	// a position lost in a crash is replaced within seconds, so its commit does not wait for the disk.
	result := s.db(ctx).Exec(`
		INSERT INTO driver_positions (org_id, trip_id, lat, lng, speed, stop_etas, at, received_at)
		SELECT org_id, id, ?, ?, ?, ?, ?, ?
		FROM trips, set_config('synchronous_commit', 'off', true)
		WHERE org_id = ? AND id = ? AND driver_id = ? AND is_open
		ON CONFLICT (org_id, trip_id) DO UPDATE
		SET lat = excluded.lat, lng = excluded.lng, speed = excluded.speed,
			stop_etas = excluded.stop_etas, at = excluded.at, received_at = excluded.received_at
		WHERE driver_positions.at <= excluded.at`,
		position.Lat, position.Lng, position.Speed, position.StopEtas, position.At, position.ReceivedAt,
		caller.OrgID, position.TripID, caller.UserID)
	if result.Error != nil || result.RowsAffected > 0 {
		return result.Error
	}

	trip, err := findByID[domain.Trip](s.db(ctx), caller.OrgID, position.TripID)
	switch {
	case err != nil:
		return err
	case trip.DriverID != caller.UserID:
		return newUnassignedDriverError(trip.ID)
	case !trip.IsOpen:
		return domain.Errorf(domain.CodeInvalidTripState, "trip %s is not open and accepts no positions", trip.ID)
	default:
		return nil
	}
}

// DeleteStalePositions deletes the positions of closed trips. A position that races with End can leave one.
func (s *Service) DeleteStalePositions(ctx context.Context) error {
	return s.db(ctx).
		Where("NOT EXISTS (SELECT FROM trips WHERE trips.org_id = driver_positions.org_id AND trips.id = trip_id AND is_open)").
		Delete(&domain.DriverPosition{}).Error
}
