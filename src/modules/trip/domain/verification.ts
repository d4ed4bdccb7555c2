import type {
  EventCreation,
  PassengerStatus,
  Trip,
  TripPassenger,
} from '../../../core/api.generated';
import {
  canApplyEvent,
  getDropoffPlaceOnTrip,
} from '../../../shared/domain/status-transition';
import type { StopAction } from '../../../shared/domain/stop-progress';
import type { PassengerWithRecord } from '../../../shared/domain/trip-passengers';

export const MAX_FAILURE_COUNT = 3;
export const MIN_PASSING_FACE_SCORE = 0.8;

export const RESULTING_STATUSES: Record<StopAction, PassengerStatus> = {
  pickup: 'PickedUp',
  dropoff: 'DroppedOff',
};

export type CardMethod = 'qr' | 'nfc';
export type CheckMethod = CardMethod | 'face';

/** What the driver decides about an event. The recorder adds the time and the position. */
export type EventDraft = Omit<
  EventCreation,
  'clientId' | 'at' | 'lat' | 'lng' | 'tripFetchedAt'
> & { clientId?: string };

/** The pickup or drop-off that a verification is for. */
export interface VerificationTarget extends Pick<
  EventCreation,
  'passengerId' | 'stopId' | 'dropoffLocation' | 'reason'
> {
  action: StopAction;
}

export function isOwnCard(
  passenger: TripPassenger,
  method: CardMethod,
  credential: string,
): boolean {
  return (
    credential === (method === 'qr' ? passenger.qrToken : passenger.nfcUid)
  );
}

export function getFailureCount(
  { record }: PassengerWithRecord,
  action: StopAction,
): number {
  return action === 'pickup'
    ? record.pickupFailureCount
    : record.dropoffFailureCount;
}

export function isReceiverRequired(
  trip: Trip,
  passenger: TripPassenger,
  draft: EventDraft,
): boolean {
  return (
    passenger.handoverRequired &&
    draft.action === 'dropoff' &&
    getDropoffPlaceOnTrip(trip, draft) === 'home'
  );
}

type CardIdentification =
  | { outcome: 'wrongPassenger' }
  | {
      outcome: 'accepted' | 'alreadyAccepted' | 'notOnBoard';
      passenger: PassengerWithRecord;
    };

/** Finds whose card was scanned, among the `passengers` of a stop. */
export function identifyCard(
  passengers: PassengerWithRecord[],
  action: StopAction,
  method: CardMethod,
  credential: string,
): CardIdentification {
  const passenger = passengers.find(other =>
    isOwnCard(other, method, credential),
  );
  if (!passenger) {
    return { outcome: 'wrongPassenger' };
  }
  const { status } = passenger.record;
  if (canApplyEvent(status, action)) {
    return { outcome: 'accepted', passenger };
  }
  const hasBoarded = status === 'PickedUp' || status === 'DroppedOff';
  return { outcome: hasBoarded ? 'alreadyAccepted' : 'notOnBoard', passenger };
}
