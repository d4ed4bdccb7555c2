package domain

import "strings"

// TransitionContext is what the status rules need to know about the trip and the passenger.
type TransitionContext struct {
	RouteType RouteType
	// StopKind is empty when the event names no stop, or a stop that the trip no longer has.
	StopKind         StopKind
	HandoverRequired bool
}

// ApplyEvent returns the passenger's status after event, or status unchanged with the reason for refusing event.
// The app implements the same rules; both run testdata/status-transitions.json.
func ApplyEvent(status PassengerTripStatus, event VerificationEvent, context TransitionContext) (PassengerTripStatus, *Error) {
	switch {
	case event.Result == ResultFail:
		return applyFailure(status, event)
	case event.Action == ActionPickup:
		return applyPickup(status, event)
	case event.Action == ActionDropoff:
		return applyDropoff(status, event, context)
	case event.Action == ActionAbsent:
		return applyAbsence(status, event)
	default:
		return applyHandoverFailure(status, event)
	}
}

func applyFailure(status PassengerTripStatus, event VerificationEvent) (PassengerTripStatus, *Error) {
	switch event.Action {
	case ActionPickup:
		status.PickupFailureCount++
	case ActionDropoff:
		status.DropoffFailureCount++
	default:
		return status, Errorf(CodeInvalidRequest, "action %s cannot have result fail", event.Action).WithField("result")
	}
	return status, nil
}

func applyPickup(status PassengerTripStatus, event VerificationEvent) (PassengerTripStatus, *Error) {
	if status.Status != StatusPending && status.Status != StatusAbsent {
		return status, newTransitionError(status, event)
	}
	if event.Method == MethodManual && isBlank(event.Reason) {
		return status, newReasonError("a manual pickup")
	}
	status.Status, status.PickupAt, status.PickupMethod = StatusPickedUp, &event.At, &event.Method
	status.AbsentAt, status.AbsentReason, status.AbsentNote = nil, nil, nil
	return status, nil
}

func applyDropoff(status PassengerTripStatus, event VerificationEvent, context TransitionContext) (PassengerTripStatus, *Error) {
	place := getDropoffPlace(event, context)
	switch {
	case status.Status != StatusPickedUp:
		return status, newTransitionError(status, event)
	case event.Method == MethodManual && isBlank(event.Reason):
		return status, newReasonError("a manual drop-off")
	case place == DropoffOther && isBlank(event.Reason):
		return status, newReasonError("a drop-off with dropoffLocation")
	case place == DropoffHome && context.HandoverRequired && isBlank(event.ReceivedBy):
		return status, Errorf(CodeReceiverRequired, "a home drop-off with handoverRequired requires receivedBy").WithField("receivedBy")
	}
	status.Status, status.DropoffAt, status.DropoffMethod = StatusDroppedOff, &event.At, &event.Method
	status.DropoffPlace, status.DropoffLocation, status.ReceivedBy = &place, event.DropoffLocation, event.ReceivedBy
	return status, nil
}

func getDropoffPlace(event VerificationEvent, context TransitionContext) DropoffPlace {
	switch {
	case !isBlank(event.DropoffLocation):
		return DropoffOther
	case context.StopKind == StopCentre, context.StopKind == "" && context.RouteType == RouteMorning:
		return DropoffCentre
	default:
		return DropoffHome
	}
}

func applyAbsence(status PassengerTripStatus, event VerificationEvent) (PassengerTripStatus, *Error) {
	// An offline driver may not have seen the planned absence. The two records agree, so neither is refused.
	if status.IsAbsentFor(AbsencePlanned) {
		return status, nil
	}
	if status.Status != StatusPending {
		return status, newTransitionError(status, event)
	}
	reason := AbsenceOther
	if event.AbsentReason != nil {
		reason = *event.AbsentReason
	}
	if reason == AbsenceOther && isBlank(event.Reason) {
		return status, newReasonError("absentReason other")
	}
	status.Status, status.AbsentAt, status.AbsentReason, status.AbsentNote = StatusAbsent, &event.At, &reason, event.Reason
	return status, nil
}

func applyHandoverFailure(status PassengerTripStatus, event VerificationEvent) (PassengerTripStatus, *Error) {
	if status.Status != StatusPickedUp {
		return status, newTransitionError(status, event)
	}
	status.HandoverFailedAt = &event.At
	return status, nil
}

// IsAbsentFor reports whether the passenger is Absent with reason.
func (s PassengerTripStatus) IsAbsentFor(reason AbsenceReason) bool {
	return s.Status == StatusAbsent && s.AbsentReason != nil && *s.AbsentReason == reason
}

func newTransitionError(status PassengerTripStatus, event VerificationEvent) *Error {
	return Errorf(CodeInvalidTransition, "action %s does not apply to status %s", event.Action, status.Status)
}

func newReasonError(subject string) *Error {
	return Errorf(CodeReasonRequired, "%s requires reason", subject).WithField("reason")
}

func isBlank(text *string) bool {
	return text == nil || strings.TrimSpace(*text) == ""
}
