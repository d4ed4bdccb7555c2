package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daylift/server/internal/domain"
)

const upcomingDayCount = 7

// FamilyStatus is what a family member follows.
type FamilyStatus struct {
	Date         domain.Date
	Organisation domain.Organisation
	Passengers   []FamilyPassenger
}

// FamilyPassenger is a linked passenger with their rides in order of time.
type FamilyPassenger struct {
	// Passenger holds only ID, Name and PhotoVersion.
	Passenger domain.Passenger
	// Rides are today's, and any that continue from an earlier day.
	Rides         []FamilyRide
	UpcomingRides []FamilyRide
}

// FamilyRide is a ride with the times that a family member sees.
type FamilyRide struct {
	domain.Ride
	DriverName       string
	PlannedPickupAt  time.Time
	PlannedDropoffAt time.Time
	Eta              *time.Time
}

type familyRideRow struct {
	domain.PassengerTripStatus
	Type               domain.RouteType
	Date               domain.Date
	PlannedStart       domain.TimeOfDay
	State              domain.TripState
	StopSnapshot       domain.List[domain.Stop]
	DriverName         string
	StopEtas           domain.List[domain.StopEta]
	PositionReceivedAt *time.Time
}

// familyRidesSQL includes an earlier day's ride while the passenger is on board, and yesterday's
// while it runs past midnight. A trip that the driver merely forgot to end says nothing about today.
// The array of current trips keeps PostgreSQL from reading the passenger's whole history.
const familyRidesSQL = `
	SELECT statuses.*, trips.type, trips.date, trips.planned_start, trips.state, trips.stop_snapshot,
		users.display_name AS driver_name,
		coalesce(positions.stop_etas, '[]') AS stop_etas, positions.received_at AS position_received_at
	FROM trips
	JOIN passenger_trip_statuses statuses ON statuses.org_id = trips.org_id AND statuses.trip_id = trips.id
	JOIN users ON users.org_id = trips.org_id AND users.id = trips.driver_id
	LEFT JOIN driver_positions positions ON positions.org_id = trips.org_id AND positions.trip_id = trips.id
	WHERE trips.org_id = @orgID AND statuses.passenger_id = ANY (@passengerIDs)
		AND statuses.trip_id = ANY (ARRAY(
			SELECT id FROM trips WHERE org_id = @orgID AND date BETWEEN @yesterday AND @lastDate
			UNION SELECT id FROM trips WHERE org_id = @orgID AND is_open
		))
		AND (trips.date >= @today OR statuses.status = 'PickedUp' OR statuses.dropoff_at >= @midnight
			OR (trips.date = @yesterday AND trips.state = 'InProgress' AND statuses.status = 'Pending'))
	ORDER BY trips.date, trips.planned_start, trips.id`

// GetFamilyStatus returns the caller's linked passengers by name, in three queries.
func (s *Service) GetFamilyStatus(ctx context.Context, caller domain.Principal) (FamilyStatus, error) {
	db, today := s.db(ctx), s.today(caller)
	organisation, err := findOrganisation(db, caller.OrgID)
	if err != nil {
		return FamilyStatus{}, err
	}
	var passengers []domain.Passenger
	err = scopeToOrganisation(db, caller.OrgID).Select("id", "name", "photo_version").Order("name, id").
		Find(&passengers, "id IN (?)", selectLinkedPassengerIDs(db, caller.OrgID, caller.UserID)).Error
	if err != nil {
		return FamilyStatus{}, err
	}

	status := FamilyStatus{Date: today, Organisation: organisation, Passengers: make([]FamilyPassenger, len(passengers))}
	passengerIDs := make([]uuid.UUID, len(passengers))
	passengersByID := map[uuid.UUID]*FamilyPassenger{}
	for index, passenger := range passengers {
		status.Passengers[index].Passenger = passenger
		passengerIDs[index], passengersByID[passenger.ID] = passenger.ID, &status.Passengers[index]
	}

	var rows []familyRideRow
	err = db.Raw(familyRidesSQL, map[string]any{
		"orgID": caller.OrgID, "passengerIDs": idArray(passengerIDs), "midnight": today.At("00:00", caller.Location),
		"yesterday": today.AddDays(-1), "today": today, "lastDate": today.AddDays(upcomingDayCount),
	}).Find(&rows).Error
	for _, row := range rows {
		passenger, ride := passengersByID[row.PassengerID], toFamilyRide(row, caller.Location, s.now())
		if row.Date > today {
			passenger.UpcomingRides = append(passenger.UpcomingRides, ride)
		} else {
			passenger.Rides = append(passenger.Rides, ride)
		}
	}
	return status, err
}

func toFamilyRide(row familyRideRow, location *time.Location, now time.Time) FamilyRide {
	ride := domain.Ride{
		Status: row.PassengerTripStatus,
		Trip: domain.Trip{
			ID: row.TripID, Type: row.Type, Date: row.Date, PlannedStart: row.PlannedStart, State: row.State, StopSnapshot: row.StopSnapshot,
		},
	}
	if row.PositionReceivedAt != nil {
		ride.Position = &domain.DriverPosition{StopEtas: row.StopEtas, ReceivedAt: *row.PositionReceivedAt}
	}
	pickup, dropoff := ride.FindStops()
	_, eta := ride.FindEta(now)
	return FamilyRide{
		Ride:             ride,
		DriverName:       row.DriverName,
		PlannedPickupAt:  ride.Trip.PlannedTime(pickup, location),
		PlannedDropoffAt: ride.Trip.PlannedTime(dropoff, location),
		Eta:              eta,
	}
}
