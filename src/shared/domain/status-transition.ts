import type {
  DropoffPlace,
  ErrorCode,
  EventAction,
  EventCreation,
  PassengerStatus,
  PassengerTripStatus,
  RouteType,
  StopKind,
  Trip,
} from '../../core/api.generated';

// The server implements the same rules. Both run its testdata/status-transitions.json.

const SOURCE_STATUSES: Record<EventAction, PassengerStatus[]> = {
  pickup: ['Pending', 'Absent'],
  dropoff: ['PickedUp'],
  absent: ['Pending'],
  handoverFailed: ['PickedUp'],
};

/** A cancelled trip still takes its drop-offs, and the pickup of a passenger who was already boarding. */
export function acceptsEvents({ state }: Trip): boolean {
  return state === 'InProgress' || state === 'Cancelled';
}

export function canApplyEvent(
  status: PassengerStatus,
  action: EventAction,
): boolean {
  return SOURCE_STATUSES[action].includes(status);
}

/** `stopKind` is undefined when the event names no stop of the trip. */
export function getDropoffPlace(
  event: Pick<EventCreation, 'dropoffLocation'>,
  routeType: RouteType,
  stopKind: StopKind | undefined,
): DropoffPlace {
  if (!isBlank(event.dropoffLocation)) {
    return 'other';
  }
  const isAtCentre = stopKind ? stopKind === 'centre' : routeType === 'morning';
  return isAtCentre ? 'centre' : 'home';
}

export function getDropoffPlaceOnTrip(
  trip: Trip,
  event: Pick<EventCreation, 'stopId' | 'dropoffLocation'>,
): DropoffPlace {
  const stop = trip.stopSnapshot.find(({ id }) => id === event.stopId);
  return getDropoffPlace(event, trip.type, stop?.kind);
}

/** Returns the code with which the server refuses `event`, or undefined when it applies. */
export function findRefusal(
  status: PassengerTripStatus,
  event: EventCreation,
  dropoffPlace: DropoffPlace,
  isHandoverRequired: boolean,
): ErrorCode | undefined {
  const isVerification = ['pickup', 'dropoff'].includes(event.action);
  if (event.result === 'fail') {
    return isVerification ? undefined : 'invalid_request';
  }
  // An offline driver may not have seen the planned absence. The two records agree.
  if (event.action === 'absent' && status.absentReason === 'planned') {
    return undefined;
  }
  if (!canApplyEvent(status.status, event.action)) {
    return 'invalid_transition';
  }
  const place = event.action === 'dropoff' ? dropoffPlace : undefined;
  const isReasonRequired =
    (isVerification && event.method === 'manual') ||
    place === 'other' ||
    (event.action === 'absent' && (event.absentReason ?? 'other') === 'other');
  if (isReasonRequired && isBlank(event.reason)) {
    return 'reason_required';
  }
  if (place === 'home' && isHandoverRequired && isBlank(event.receivedBy)) {
    return 'receiver_required';
  }
  return undefined;
}

/** Returns the status after `event`, or `status` itself when the action does not apply to it. */
export function applyEvent(
  status: PassengerTripStatus,
  event: EventCreation,
  dropoffPlace: DropoffPlace,
): PassengerTripStatus {
  if (event.result === 'fail') {
    return event.action === 'pickup'
      ? { ...status, pickupFailureCount: status.pickupFailureCount + 1 }
      : { ...status, dropoffFailureCount: status.dropoffFailureCount + 1 };
  }
  if (!canApplyEvent(status.status, event.action)) {
    return status;
  }
  switch (event.action) {
    case 'pickup':
      return {
        ...status,
        status: 'PickedUp',
        pickupAt: event.at,
        pickupMethod: event.method,
        absentAt: undefined,
        absentReason: undefined,
        absentNote: undefined,
      };
    case 'dropoff':
      return {
        ...status,
        status: 'DroppedOff',
        dropoffAt: event.at,
        dropoffMethod: event.method,
        dropoffPlace,
        dropoffLocation: event.dropoffLocation,
        receivedBy: event.receivedBy,
      };
    case 'absent':
      return {
        ...status,
        status: 'Absent',
        absentAt: event.at,
        absentReason: event.absentReason ?? 'other',
        absentNote: event.reason,
      };
    case 'handoverFailed':
      return { ...status, handoverFailedAt: event.at };
  }
}

function isBlank(text: string | undefined): boolean {
  return !text?.trim();
}
