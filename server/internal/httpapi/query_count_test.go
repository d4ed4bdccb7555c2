package httpapi_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"daylift/server/internal/apitest"
	"daylift/server/internal/domain"
	"daylift/server/internal/openapi"
	"daylift/server/internal/service"
)

// queryCounter is a GORM logger, which GORM calls once for each statement.
type queryCounter struct {
	logger.Interface
	queryCount int
}

func (c *queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.queryCount++
}

// createBusyDay returns size trips of size passengers each, all of one driver and followed by one family member.
// The last trip is in progress with a position. Every passenger has an absence that raises an alert.
func createBusyDay(t *testing.T, size int) (apitest.TripFixture, apitest.Account) {
	server := apitest.StartServer(t)
	coordinator := server.CreateOrganisation()
	fixture := apitest.TripFixture{Server: server, Coordinator: coordinator, Driver: coordinator.CreateDriver()}
	passengers := createNumberedPassengers(coordinator, size)
	var passengerIDs []uuid.UUID
	for _, passenger := range passengers {
		passengerIDs = append(passengerIDs, passenger.ID)
	}
	fixture.Route = coordinator.CreateRoute(openapi.RouteTypeAfternoon, passengers...)
	for index := range size {
		if index > 0 {
			fixture.EndTrip(nil).RequireSuccess()
		}
		fixture.Trip = coordinator.CreateTrip(fixture.Route, fixture.Driver)
		fixture.StartTrip(nil).RequireSuccess()
		for _, passenger := range passengers {
			fixture.SendManualEvent(openapi.EventActionAbsent, passenger, apitest.JSON{"absentReason": domain.AbsenceNoAnswer}).RequireSuccess()
		}
	}
	fixture.SendPosition(nil).RequireSuccess()
	return fixture, coordinator.CreateFamilyMember(passengerIDs...)
}

// countReadQueries returns the number of statements of each polled read, by screen.
func countReadQueries(t *testing.T, fixture apitest.TripFixture, familyMember apitest.Account) map[string]int {
	ctx, counter := t.Context(), &queryCounter{Interface: logger.Discard}
	useCases := service.New(service.Dependencies{
		DB: fixture.Server.OpenDatabase().Session(&gorm.Session{Logger: counter}), Clock: fixture.Server.Clock.Now,
	})
	authenticate := func(account apitest.Account) domain.Principal {
		caller, err := fixture.Server.Service.Authenticate(ctx, account.Token)
		require.NoError(t, err)
		return caller
	}
	takeQueryCount := func(_ any, err error) int {
		require.NoError(t, err)
		queryCount := counter.queryCount
		counter.queryCount = 0
		return queryCount
	}
	driver, coordinator, today := authenticate(fixture.Driver), authenticate(fixture.Coordinator), new(domain.Date(apitest.Today))
	return map[string]int{
		"Today":         takeQueryCount(useCases.ListTrips(ctx, driver, domain.TripFilter{Date: today, IncludeOpen: true}, domain.PageRequest{})),
		"trip":          takeQueryCount(useCases.GetTrip(ctx, driver, fixture.Trip.ID)),
		"board":         takeQueryCount(useCases.GetBoard(ctx, coordinator, nil)),
		"family status": takeQueryCount(useCases.GetFamilyStatus(ctx, authenticate(familyMember))),
		"history page":  takeQueryCount(useCases.ListTrips(ctx, coordinator, domain.TripFilter{EndDate: today}, domain.PageRequest{})),
	}
}

func TestPolledReadsUseAConstantNumberOfQueries(t *testing.T) {
	t.Parallel()
	expected := map[string]int{"Today": 5, "trip": 8, "board": 11, "family status": 3, "history page": 5}
	for _, size := range []int{1, 4} {
		fixture, familyMember := createBusyDay(t, size)

		assert.Equal(t, expected, countReadQueries(t, fixture, familyMember), "%d trips of %[1]d passengers", size)
	}
}
