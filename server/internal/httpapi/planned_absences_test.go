package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daylift/server/internal/apitest"
	"daylift/server/internal/openapi"
)

func TestPlannedAbsenceMarksPassengerAbsentWithoutAlert(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)

	fixture.Coordinator.PlanAbsence(fixture.Ana, apitest.Today, apitest.Today, "morning").RequireSuccess()

	assert.Equal(t, openapi.PassengerStatusAbsent, fixture.GetStatus(fixture.Ana).Status)
	assert.Equal(t, new(openapi.AbsenceReasonPlanned), fixture.GetStatus(fixture.Ana).AbsentReason)
	assert.Empty(t, fixture.GetBoard().Alerts)
}

func TestFamilySeesPlannedAbsence(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	family := fixture.Coordinator.CreateFamilyMember(fixture.Ana.ID)

	fixture.Coordinator.PlanAbsence(fixture.Ana, apitest.Today, apitest.Today, "both").RequireSuccess()

	ride := apitest.Decode[openapi.FamilyStatus](family.Get("/family/status")).Passengers[0].Rides[0]
	assert.Equal(t, new(openapi.AbsenceReasonPlanned), ride.AbsentReason)
}

func TestAfternoonAbsenceLeavesMorningTripAlone(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)

	fixture.Coordinator.PlanAbsence(fixture.Ana, apitest.Today, apitest.Today, "afternoon").RequireSuccess()

	assert.Equal(t, openapi.PassengerStatusPending, fixture.GetStatus(fixture.Ana).Status)
}

func TestTripMovedOutOfAbsenceHasPassengerPending(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	fixture.Coordinator.PlanAbsence(fixture.Ana, apitest.Today, apitest.Today, "both").RequireSuccess()

	fixture.Coordinator.UpdateTripOn(apitest.Today, apitest.JSON{"date": "2027-01-12"})

	assert.Equal(t, openapi.PassengerStatusPending, fixture.GetStatus(fixture.Ana).Status)
}

func TestDeletedAbsenceMakesPassengerPendingAgain(t *testing.T) {
	t.Parallel()
	fixture := apitest.StartServer(t).CreateScheduledTrip(openapi.RouteTypeMorning)
	absence := apitest.Decode[openapi.Passenger](fixture.Coordinator.PlanAbsence(fixture.Ana, apitest.Today, "2027-01-20", "both")).PlannedAbsences[0]

	fixture.Coordinator.Delete("/passengers/" + fixture.Ana.ID.String() + "/absences/" + absence.ID.String()).RequireSuccess()

	assert.Equal(t, openapi.PassengerStatusPending, fixture.GetStatus(fixture.Ana).Status)
}

func TestRepeatedAbsenceIDCreatesOneAbsence(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)
	path := "/passengers/" + plan.Ana.ID.String() + "/absences"
	body := apitest.JSON{"id": uuid.New(), "startDate": apitest.Today, "endDate": apitest.Today, "period": "both"}
	plan.Coordinator.Post(path, body).RequireSuccess()

	assert.Len(t, apitest.Decode[openapi.Passenger](plan.Coordinator.Post(path, body)).PlannedAbsences, 1)
}

func TestAbsenceThatEndsBeforeItStartsIsRefused(t *testing.T) {
	t.Parallel()
	plan := apitest.CreatePlan(t)

	response := plan.Coordinator.PlanAbsence(plan.Ana, "2027-01-12", "2027-01-11", "both")

	response.RequireError(http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidDateRange)
}
