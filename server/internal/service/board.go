package service

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daylift/server/internal/domain"
)

// Board is the state of an organisation's transport on one date.
type Board struct {
	Date   domain.Date
	Centre *domain.Place
	Counts map[domain.Whereabouts]int
	Alerts []AlertView
	Trips  []domain.TripSummary
	Setup  SetupProgress
}

// SetupProgress says which steps of the first-run checklist are done, apart from the centre.
type SetupProgress struct {
	HasDriver    bool
	HasPassenger bool
	HasRoute     bool
	HasTrip      bool
}

// GetBoard returns the board of date, or of today when date is nil. It includes open trips of any date.
func (s *Service) GetBoard(ctx context.Context, caller domain.Principal, date *domain.Date) (Board, error) {
	board := Board{Date: s.today(caller)}
	setIfPresent(&board.Date, date)
	err := s.db(ctx).Transaction(func(tx *gorm.DB) error {
		organisation, err := findOrganisation(tx, caller.OrgID)
		if err != nil {
			return err
		}
		trips, err := listBoardTrips(tx, caller, board.Date)
		if err != nil {
			return err
		}
		records, err := s.loadTripRecords(tx, caller, trips)
		if err != nil {
			return err
		}
		board.Centre, board.Counts = organisation.Centre, domain.CountWhereabouts(records, board.Date)
		for _, trip := range records {
			if trip.Date == board.Date || trip.IsOpen {
				board.Trips = append(board.Trips, trip.TripSummary)
			}
		}
		if board.Alerts, err = s.listOpenAlerts(tx, organisation, caller.Location, records); err != nil {
			return err
		}
		board.Setup, err = loadSetupProgress(tx, caller.OrgID)
		return err
	}, readSnapshot)
	return board, err
}

// listBoardTrips also returns older trips whose refused events arrived on date, so that a late sync raises its alert.
func listBoardTrips(db *gorm.DB, caller domain.Principal, date domain.Date) ([]domain.Trip, error) {
	getMidnight := func(date domain.Date) time.Time { return date.At("00:00", caller.Location) }
	var trips []domain.Trip
	// With UNION each part uses its index. With OR, PostgreSQL reads the organisation's whole history.
	err := db.Raw(`
		SELECT `+summaryTripColumns+` FROM trips WHERE org_id = @orgID AND id = ANY(ARRAY(
			SELECT id FROM trips WHERE org_id = @orgID AND date = @date
			UNION SELECT id FROM trips WHERE org_id = @orgID AND is_open
			UNION SELECT trip_id FROM verification_events
				WHERE org_id = @orgID AND refusal_code IS NOT NULL AND received_at >= @dayStart AND received_at < @dayEnd
		))
		ORDER BY date, planned_start, name, id`,
		map[string]any{"orgID": caller.OrgID, "date": date, "dayStart": getMidnight(date), "dayEnd": getMidnight(date.AddDays(1))},
	).Find(&trips).Error
	return trips, err
}

func loadSetupProgress(db *gorm.DB, orgID uuid.UUID) (SetupProgress, error) {
	var progress SetupProgress
	err := db.Raw(`
		SELECT EXISTS (SELECT FROM users WHERE org_id = @orgID AND role = 'driver' AND active) AS has_driver,
			EXISTS (SELECT FROM passengers WHERE org_id = @orgID AND active) AS has_passenger,
			EXISTS (SELECT FROM routes WHERE org_id = @orgID) AS has_route,
			EXISTS (SELECT FROM trips WHERE org_id = @orgID) AS has_trip`,
		map[string]any{"orgID": orgID}).Find(&progress).Error
	return progress, err
}
