package domain

// Role decides which operations a user may call.
type Role string

// Values of Role.
const (
	RoleDriver      Role = "driver"
	RoleCoordinator Role = "coordinator"
	RoleFamily      Role = "family"
)

// Assistance is a kind of help that a passenger needs.
type Assistance string

// Values of Assistance.
const (
	AssistanceWheelchair Assistance = "wheelchair"
	AssistanceWalker     Assistance = "walker"
	AssistanceEscort     Assistance = "escort"
)

// RouteType is the direction of a route.
type RouteType string

// Values of RouteType.
const (
	RouteMorning   RouteType = "morning"
	RouteAfternoon RouteType = "afternoon"
)

// StopKind is the function of a stop on its route.
type StopKind string

// Values of StopKind.
const (
	StopPickup  StopKind = "pickup"
	StopDropoff StopKind = "dropoff"
	StopCentre  StopKind = "centre"
)

// TripState is the life cycle state of a trip.
type TripState string

// Values of TripState.
const (
	TripScheduled  TripState = "Scheduled"
	TripInProgress TripState = "InProgress"
	TripCompleted  TripState = "Completed"
	TripCancelled  TripState = "Cancelled"
)

// Status is the state of one passenger on one trip.
type Status string

// Values of Status.
const (
	StatusPending    Status = "Pending"
	StatusPickedUp   Status = "PickedUp"
	StatusDroppedOff Status = "DroppedOff"
	StatusAbsent     Status = "Absent"
)

// Action is what an event records.
type Action string

// Values of Action.
const (
	ActionPickup         Action = "pickup"
	ActionDropoff        Action = "dropoff"
	ActionAbsent         Action = "absent"
	ActionHandoverFailed Action = "handoverFailed"
)

// Method is how a passenger was identified.
type Method string

// Values of Method.
const (
	MethodQR     Method = "qr"
	MethodFace   Method = "face"
	MethodNFC    Method = "nfc"
	MethodManual Method = "manual"
)

// Result is the outcome of a verification.
type Result string

// Values of Result.
const (
	ResultSuccess Result = "success"
	ResultFail    Result = "fail"
)

// AbsenceReason is why a passenger did not travel.
type AbsenceReason string

// Values of AbsenceReason.
const (
	AbsenceNoAnswer       AbsenceReason = "noAnswer"
	AbsenceUnwell         AbsenceReason = "unwell"
	AbsenceDeclined       AbsenceReason = "declined"
	AbsenceOtherTransport AbsenceReason = "otherTransport"
	AbsenceInHospital     AbsenceReason = "inHospital"
	AbsenceOther          AbsenceReason = "other"
	AbsencePlanned        AbsenceReason = "planned"
)

// AbsencePeriod is the part of the day that a planned absence covers.
type AbsencePeriod string

// Values of AbsencePeriod.
const (
	PeriodMorning   AbsencePeriod = "morning"
	PeriodAfternoon AbsencePeriod = "afternoon"
	PeriodBoth      AbsencePeriod = "both"
)

// EventFlag marks an event for review by a coordinator.
type EventFlag string

// Values of EventFlag.
const (
	FlagOverride         EventFlag = "override"
	FlagCardReplaced     EventFlag = "cardReplaced"
	FlagPassengerRemoved EventFlag = "passengerRemoved"
	FlagTripCancelled    EventFlag = "tripCancelled"
	FlagFormerDriver     EventFlag = "formerDriver"
	FlagOtherLocation    EventFlag = "otherLocation"
)

// DropoffPlace is the kind of location where a passenger left the vehicle.
type DropoffPlace string

// Values of DropoffPlace.
const (
	DropoffHome   DropoffPlace = "home"
	DropoffCentre DropoffPlace = "centre"
	DropoffOther  DropoffPlace = "other"
)

// NoticeKind is what a notice tells a family member.
type NoticeKind string

// Values of NoticeKind.
const (
	NoticePickedUp      NoticeKind = "pickedUp"
	NoticeDroppedOff    NoticeKind = "droppedOff"
	NoticeAbsent        NoticeKind = "absent"
	NoticeNobodyHome    NoticeKind = "nobodyHome"
	NoticeTripCancelled NoticeKind = "tripCancelled"
	NoticeStopNext      NoticeKind = "stopNext"
	NoticeRunningLate   NoticeKind = "runningLate"
)

// AlertKind is a condition that needs the attention of a coordinator.
type AlertKind string

// Values of AlertKind.
const (
	AlertNotStarted       AlertKind = "notStarted"
	AlertNoContact        AlertKind = "noContact"
	AlertRunningLate      AlertKind = "runningLate"
	AlertNoAnswer         AlertKind = "noAnswer"
	AlertNobodyHome       AlertKind = "nobodyHome"
	AlertRideLimit        AlertKind = "rideLimit"
	AlertCancelledOnBoard AlertKind = "cancelledOnBoard"
	AlertNotPickedUp      AlertKind = "notPickedUp"
	AlertRefusedEvent     AlertKind = "refusedEvent"
)
