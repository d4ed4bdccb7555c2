import type { FamilyRide } from '../../../core/api.generated';
import { MAX_ETA_AGE_MS } from '../../../shared/domain/travel-time';

export type RideState =
  | 'planned'
  | 'driverOnWay'
  | 'onBoard'
  | 'nobodyHome'
  | 'cancelledOnBoard'
  | 'atCentre'
  | 'home'
  | 'elsewhere'
  | 'absent'
  | 'away'
  | 'notPickedUp'
  | 'cancelled';

const pendingStates = {
  Scheduled: 'planned',
  InProgress: 'driverOnWay',
  Completed: 'notPickedUp',
  Cancelled: 'cancelled',
} as const;

const droppedOffStates = {
  centre: 'atCentre',
  home: 'home',
  other: 'elsewhere',
} as const;

export function getRideState(ride: FamilyRide): RideState {
  switch (ride.status) {
    case 'Pending':
      return pendingStates[ride.tripState];
    case 'Absent':
      return ride.absentReason === 'planned' ? 'away' : 'absent';
    case 'DroppedOff':
      return droppedOffStates[ride.dropoffPlace ?? 'other'];
    case 'PickedUp':
      if (ride.handoverFailedAt) {
        return 'nobodyHome';
      }
      return ride.tripState === 'Cancelled' ? 'cancelledOnBoard' : 'onBoard';
  }
}

function hasState(ride: FamilyRide, ...states: RideState[]): boolean {
  return states.includes(getRideState(ride));
}

/** Whether the ride ended, or will not run, without the passenger on it. */
export function isMissed(ride: FamilyRide): boolean {
  return hasState(ride, 'absent', 'away', 'notPickedUp', 'cancelled');
}

/** Leaves out a missed ride when another trip in the same direction carries the passenger that day. */
export function omitReplacedRides(rides: FamilyRide[]): FamilyRide[] {
  const isReplaced = (ride: FamilyRide): boolean =>
    isMissed(ride) &&
    rides.some(
      other =>
        other.date === ride.date &&
        other.type === ride.type &&
        !isMissed(other),
    );
  return rides.filter(ride => !isReplaced(ride));
}

/** Returns the ride that says where the passenger is now. `rides` is in order of planned time. */
export function findCurrentRide(rides: FamilyRide[]): FamilyRide | undefined {
  const expectedRides = omitReplacedRides(rides).filter(
    ride => !hasState(ride, 'away'),
  );
  // A cancelled ride home is not the news while the passenger still waits for the morning ride.
  const hasOutcome = (ride: FamilyRide, index: number): boolean =>
    hasState(ride, 'cancelled')
      ? !expectedRides
          .slice(0, index)
          .some(earlier => hasState(earlier, 'planned', 'driverOnWay'))
      : !hasState(ride, 'planned');
  return (
    rides.find(ride => ride.status === 'PickedUp') ??
    expectedRides.filter(hasOutcome).at(-1) ??
    expectedRides[0] ??
    rides[0]
  );
}

/** The instant at which the ride reached its state, if the driver recorded one. */
export function getLastEventAt(ride: FamilyRide): string | undefined {
  return {
    Pending: undefined,
    Absent: ride.absentReason === 'planned' ? undefined : ride.absentAt,
    PickedUp: ride.handoverFailedAt ?? ride.pickupAt,
    DroppedOff: ride.dropoffAt,
  }[ride.status];
}

/** Compares only the phone's own times, so that a wrong clock cannot hide an ETA. */
export function expireEta(
  ride: FamilyRide,
  fetchedAt: number,
  now: number,
): FamilyRide {
  return now - fetchedAt > MAX_ETA_AGE_MS ? { ...ride, eta: undefined } : ride;
}

export function isTrackingInterrupted(
  { eta, positionUpdatedAt }: FamilyRide,
  now: number,
): boolean {
  return (
    !eta &&
    positionUpdatedAt !== undefined &&
    now - Date.parse(positionUpdatedAt) > MAX_ETA_AGE_MS
  );
}
