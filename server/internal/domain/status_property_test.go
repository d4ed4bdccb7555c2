package domain_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daylift/server/internal/domain"
	"daylift/server/internal/propertytest"
)

var firstEventTime = time.Date(2027, time.January, 11, 12, 30, 0, 0, time.UTC)

type transition struct {
	before, after domain.PassengerTripStatus
	event         domain.VerificationEvent
	refusal       *domain.Error
}

// checkTransitions calls check for each step of random event sequences that start from Pending.
func checkTransitions(t *testing.T, check func(t *rapid.T, step transition)) {
	texts := []*string{nil, new(" "), new("text")}
	propertytest.Check(t, func(t *rapid.T) {
		status := domain.PassengerTripStatus{Status: domain.StatusPending}
		for index := range rapid.IntRange(1, 30).Draw(t, "eventCount") {
			event := domain.VerificationEvent{
				Action:          drawOneOf(t, domain.ActionPickup, domain.ActionDropoff, domain.ActionAbsent, domain.ActionHandoverFailed),
				Method:          drawOneOf(t, domain.MethodQR, domain.MethodNFC, domain.MethodFace, domain.MethodManual),
				Result:          drawOneOf(t, domain.ResultSuccess, domain.ResultFail),
				AbsentReason:    drawOneOf(t, nil, new(domain.AbsenceNoAnswer), new(domain.AbsenceOther)),
				Reason:          drawOneOf(t, texts...),
				ReceivedBy:      drawOneOf(t, texts...),
				DropoffLocation: drawOneOf(t, texts...),
				At:              firstEventTime.Add(time.Duration(index) * time.Minute),
			}
			after, refusal := domain.ApplyEvent(status, event, domain.TransitionContext{
				RouteType:        drawOneOf(t, domain.RouteMorning, domain.RouteAfternoon),
				StopKind:         drawOneOf(t, "", domain.StopPickup, domain.StopDropoff, domain.StopCentre),
				HandoverRequired: drawOneOf(t, false, true),
			})
			check(t, transition{before: status, after: after, event: event, refusal: refusal})
			status = after
		}
	})
}

func drawOneOf[T any](t *rapid.T, values ...T) T {
	return rapid.SampledFrom(values).Draw(t, "value")
}

func TestStatusMovesOnlyAlongTheAllowedTransitions(t *testing.T) {
	allowed := map[domain.Status][]domain.Status{
		domain.StatusPending:    {domain.StatusPending, domain.StatusPickedUp, domain.StatusAbsent},
		domain.StatusAbsent:     {domain.StatusAbsent, domain.StatusPickedUp},
		domain.StatusPickedUp:   {domain.StatusPickedUp, domain.StatusDroppedOff},
		domain.StatusDroppedOff: {domain.StatusDroppedOff},
	}
	checkTransitions(t, func(t *rapid.T, step transition) {
		require.Contains(t, allowed[step.before.Status], step.after.Status)
	})
}

func TestRefusedEventChangesNothing(t *testing.T) {
	checkTransitions(t, func(t *rapid.T, step transition) {
		if step.refusal != nil {
			require.Equal(t, step.before, step.after)
		}
	})
}

func TestFailedVerificationChangesOnlyAFailureCount(t *testing.T) {
	checkTransitions(t, func(t *rapid.T, step transition) {
		if step.event.Result == domain.ResultFail {
			step.after.PickupFailureCount, step.after.DropoffFailureCount = step.before.PickupFailureCount, step.before.DropoffFailureCount
			require.Equal(t, step.before, step.after)
		}
	})
}

func TestEveryStatusHasExactlyItsOwnTimes(t *testing.T) {
	checkTransitions(t, func(t *rapid.T, step transition) {
		status := step.after
		require.Equal(t, status.Status == domain.StatusPickedUp || status.Status == domain.StatusDroppedOff, status.PickupAt != nil)
		require.Equal(t, status.Status == domain.StatusDroppedOff, status.DropoffAt != nil)
		require.Equal(t, status.Status == domain.StatusAbsent, status.AbsentAt != nil)
	})
}

func TestEveryStatusChangeProducesANotice(t *testing.T) {
	checkTransitions(t, func(t *rapid.T, step transition) {
		if step.before.Status != step.after.Status {
			require.NotNil(t, domain.DescribeChange(step.before, step.after, step.event))
		}
	})
}
