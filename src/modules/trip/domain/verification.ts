import type {
  EventCreation,
  PassengerStatus,
  Trip,
  TripPassenger,
} from '../../../core/api.generated';
import {
  canApplyEvent,
  getDropoffPlace,
} from '../../../shared/domain/status-transition';
import type { StopAction } from '../../../shared/domain/stop-progress';
import type { Rider } from '../../../shared/domain/rider';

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

export function getFailureCount({ record }: Rider, action: StopAction): number {
  return action === 'pickup'
    ? record.pickupFailureCount
    : record.dropoffFailureCount;
}

export function isReceiverRequired(
  trip: Trip,
  passenger: TripPassenger,
  draft: EventDraft,
): boolean {
  const stop = trip.stopSnapshot.find(({ id }) => id === draft.stopId);
  return (
    passenger.handoverRequired &&
    draft.action === 'dropoff' &&
    getDropoffPlace(draft, trip.type, stop?.kind) === 'home'
  );
}

export type CardIdentification =
  | { outcome: 'wrongPassenger' }
  | { outcome: 'accepted' | 'alreadyAccepted' | 'notOnBoard'; rider: Rider };

/** Finds whose card was scanned, among the `riders` of a stop. */
export function identifyCard(
  riders: Rider[],
  action: StopAction,
  method: CardMethod,
  credential: string,
): CardIdentification {
  const rider = riders.find(other => isOwnCard(other, method, credential));
  if (!rider) {
    return { outcome: 'wrongPassenger' };
  }
  const { status } = rider.record;
  if (canApplyEvent(status, action)) {
    return { outcome: 'accepted', rider };
  }
  const hasBoarded = status === 'PickedUp' || status === 'DroppedOff';
  return { outcome: hasBoarded ? 'alreadyAccepted' : 'notOnBoard', rider };
}
