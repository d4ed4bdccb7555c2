package domain_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daylift/server/internal/domain"
)

func TestCountWhereaboutsCombinesTheMorningAndAfternoonTrips(t *testing.T) {
	pending := domain.PassengerTripStatus{Status: domain.StatusPending}
	onBoard := domain.PassengerTripStatus{Status: domain.StatusPickedUp}
	unwell := domain.PassengerTripStatus{Status: domain.StatusAbsent, AbsentReason: new(domain.AbsenceUnwell)}
	planned := domain.PassengerTripStatus{Status: domain.StatusAbsent, AbsentReason: new(domain.AbsencePlanned)}
	dropOffAt := func(place domain.DropoffPlace) domain.PassengerTripStatus {
		return domain.PassengerTripStatus{Status: domain.StatusDroppedOff, DropoffPlace: &place}
	}
	cases := map[string]struct {
		morning, afternoon domain.PassengerTripStatus
		expected           domain.Whereabouts
	}{
		"before the first pickup":         {pending, pending, domain.WhereaboutsHome},
		"between the trips":               {dropOffAt(domain.DropoffCentre), pending, domain.WhereaboutsCentre},
		"planned afternoon absence":       {dropOffAt(domain.DropoffCentre), planned, domain.WhereaboutsCentre},
		"absent in the morning":           {unwell, pending, domain.WhereaboutsAbsent},
		"boards after a morning absence":  {planned, onBoard, domain.WhereaboutsOnBoard},
		"morning drop-off never recorded": {onBoard, unwell, domain.WhereaboutsOnBoard},
		"taken elsewhere in the morning":  {dropOffAt(domain.DropoffOther), pending, domain.WhereaboutsAbsent},
		"home again":                      {dropOffAt(domain.DropoffCentre), dropOffAt(domain.DropoffHome), domain.WhereaboutsHome},
		"returned to the centre":          {dropOffAt(domain.DropoffCentre), dropOffAt(domain.DropoffCentre), domain.WhereaboutsCentre},
	}
	const date = "2027-01-11"
	buildRecords := func(routeType domain.RouteType, status domain.PassengerTripStatus) domain.TripRecords {
		trip := domain.Trip{Type: routeType, Date: date}
		return domain.TripRecords{TripSummary: domain.TripSummary{Trip: trip, Statuses: []domain.PassengerTripStatus{status}}}
	}

	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			trips := []domain.TripRecords{buildRecords(domain.RouteMorning, testCase.morning), buildRecords(domain.RouteAfternoon, testCase.afternoon)}

			require.Equal(t, map[domain.Whereabouts]int{testCase.expected: 1}, domain.CountWhereabouts(trips, date))
		})
	}
}
