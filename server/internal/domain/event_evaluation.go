package domain

import (
	"strings"
	"time"
)

// maxClockSkew is how far ahead of the server a phone's clock is still trusted.
const maxClockSkew = 2 * time.Minute

// CorrectFutureTime returns at, or receivedAt when at is more than maxClockSkew after it.
func CorrectFutureTime(at, receivedAt time.Time) time.Time {
	if at.Sub(receivedAt) > maxClockSkew {
		return receivedAt
	}
	return at.UTC().Truncate(time.Microsecond)
}

// EventSubmission is an event as a driver sent it, with the fields that are checked but never stored.
type EventSubmission struct {
	Event      VerificationEvent
	Credential string
	// TripFetchedAt is when the server produced the copy of the trip that the driver acted on.
	TripFetchedAt *time.Time
}

// EventContext is the server's records at the time that an event arrives.
type EventContext struct {
	Trip      Trip
	Passenger Passenger
	// Status is nil when the passenger is not on the trip.
	Status *PassengerTripStatus
	// FaceScore is the score of the server's match with the event's ClientID, if there is one.
	FaceScore *float64
}

// EventOutcome is the event to store and its effect.
type EventOutcome struct {
	Event VerificationEvent
	// Status is the passenger's status after the event. It is meaningful only when Refusal is nil.
	Status  PassengerTripStatus
	Refusal *Error
}

// EvaluateEvent decides whether submission applies. A change that a coordinator made while the
// driver was offline adds a flag instead of a refusal, because the event has already happened.
func EvaluateEvent(submission EventSubmission, context EventContext) EventOutcome {
	event := submission.Event
	event.Flags = listFlags(submission, context)
	if event.Method == MethodFace && context.FaceScore != nil {
		event.Score, event.Result = context.FaceScore, ResultFail
		if *context.FaceScore >= MinPassingFaceScore {
			event.Result = ResultSuccess
		}
	}

	outcome := EventOutcome{Event: event, Refusal: findRefusal(submission, context)}
	if outcome.Refusal == nil {
		passenger := context.Passenger
		outcome.Status, outcome.Refusal = ApplyEvent(context.GetStatusOrPending(), event, TransitionContext{
			RouteType:        context.Trip.Type,
			StopKind:         context.Trip.getStopKind(event.StopID),
			HandoverRequired: passenger.HandoverRequired && !submission.isOlderThan(passenger.HandoverRequiredChangedAt),
		})
	}
	if outcome.Refusal != nil {
		outcome.Event.RefusalCode = &outcome.Refusal.Code
	}
	return outcome
}

// GetStatusOrPending returns the stored status, or a Pending one for a passenger who is not on the trip.
func (c EventContext) GetStatusOrPending() PassengerTripStatus {
	if c.Status != nil {
		return *c.Status
	}
	return PassengerTripStatus{OrgID: c.Trip.OrgID, TripID: c.Trip.ID, PassengerID: c.Passenger.ID, Status: StatusPending}
}

func findRefusal(submission EventSubmission, context EventContext) *Error {
	event, trip := submission.Event, context.Trip
	switch {
	case !trip.WasDrivenBy(event.DriverID, event.At):
		return Errorf(CodeForbidden, "the driver was replaced on trip %s before the event", trip.ID)
	case trip.State == TripScheduled || trip.State == TripCompleted:
		return Errorf(CodeInvalidTripState, "a trip in state %s accepts no events", trip.State)
	case context.Status == nil && !isPassengerRemoved(submission, context):
		return Errorf(CodePassengerNotOnTrip, "passenger %s is not on trip %s", event.PassengerID, trip.ID)
	case event.Method == MethodFace && context.FaceScore == nil:
		return Errorf(CodeFaceMatchMissing, "no face match of this driver and passenger has clientId %s", event.ClientID)
	case isCardMismatched(submission, context.Passenger) && !isCardReplaced(submission, context.Passenger):
		return Errorf(CodeWrongPassenger, "credential does not belong to passenger %s", event.PassengerID)
	default:
		return nil
	}
}

func listFlags(submission EventSubmission, context EventContext) List[EventFlag] {
	event := submission.Event
	flags := List[EventFlag]{}
	if event.isSuccessfulVerification() && event.Method == MethodManual {
		flags = append(flags, FlagOverride)
	}
	if isCardMismatched(submission, context.Passenger) && isCardReplaced(submission, context.Passenger) {
		flags = append(flags, FlagCardReplaced)
	}
	if isPassengerRemoved(submission, context) {
		flags = append(flags, FlagPassengerRemoved)
	}
	if context.Trip.State == TripCancelled {
		flags = append(flags, FlagTripCancelled)
	}
	if event.DriverID != context.Trip.DriverID {
		flags = append(flags, FlagFormerDriver)
	}
	if event.Action == ActionDropoff && !isBlank(event.DropoffLocation) {
		flags = append(flags, FlagOtherLocation)
	}
	return flags
}

func isPassengerRemoved(submission EventSubmission, context EventContext) bool {
	if context.Status != nil {
		return !context.Passenger.Active
	}
	removal, wasRemoved := context.Trip.findRemoval(context.Passenger.ID)
	return wasRemoved && submission.isOlderThan(&removal.RemovedAt)
}

// isCardMismatched is false for an archived passenger, whose credentials are erased and cannot be compared.
func isCardMismatched(submission EventSubmission, passenger Passenger) bool {
	if !submission.Event.isSuccessfulVerification() || !passenger.Active {
		return false
	}
	switch submission.Event.Method {
	case MethodQR:
		return passenger.QRToken == nil || *passenger.QRToken != submission.Credential
	case MethodNFC:
		return passenger.NFCUID == nil || !strings.EqualFold(*passenger.NFCUID, submission.Credential)
	default:
		return false
	}
}

func isCardReplaced(submission EventSubmission, passenger Passenger) bool {
	changedAt := passenger.QRTokenChangedAt
	if submission.Event.Method == MethodNFC {
		changedAt = passenger.NFCUIDChangedAt
	}
	return submission.Credential != "" && submission.isOlderThan(changedAt)
}

// isOlderThan reports whether the driver's copy of the trip was fetched before changedAt.
func (s EventSubmission) isOlderThan(changedAt *time.Time) bool {
	return s.TripFetchedAt != nil && changedAt != nil && s.TripFetchedAt.Before(*changedAt)
}

func (e VerificationEvent) isSuccessfulVerification() bool {
	return e.Result == ResultSuccess && (e.Action == ActionPickup || e.Action == ActionDropoff)
}

// DescribeChange returns what the family is told when a status goes from previous to current, or nil for nothing.
func DescribeChange(previous, current PassengerTripStatus, event VerificationEvent) *NoticeContent {
	content := &NoticeContent{PassengerID: current.PassengerID, At: event.At}
	switch {
	case event.Action == ActionHandoverFailed && previous.HandoverFailedAt == nil:
		content.Kind = NoticeNobodyHome
	case current.Status == previous.Status:
		return nil
	case current.Status == StatusPickedUp:
		content.Kind = NoticePickedUp
	case current.Status == StatusAbsent:
		content.Kind = NoticeAbsent
	default:
		content.Kind = NoticeDroppedOff
		content.DropoffPlace, content.DropoffLocation, content.ReceivedBy = current.DropoffPlace, current.DropoffLocation, current.ReceivedBy
	}
	return content
}
