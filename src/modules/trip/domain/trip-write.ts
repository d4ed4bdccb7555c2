import type {
  ErrorCode,
  EventCreation,
  Trip,
  TripEnd,
  TripStart,
} from '../../../core/api.generated';
import {
  applyEvent,
  getDropoffPlaceOnTrip,
} from '../../../shared/domain/status-transition';

export type WriteRequest =
  | { kind: 'start'; body: TripStart }
  | { kind: 'end'; body: TripEnd }
  | { kind: 'event'; body: EventCreation; passengerName: string };

/** It carries the names that describe it, because the queue outlives the cached trip. */
export type TripWrite = WriteRequest & {
  userId: string;
  tripId: string;
  tripName: string;
  /** True once an attempt to send the queue has failed with this write in it. */
  isDelayed?: boolean;
  refusalCode?: ErrorCode;
};

/** Returns what the driver sees: the server's `copy` with the `writes` that it does not reflect yet. */
export function applyWrites(copy: Trip, writes: TripWrite[]): Trip {
  const recordedClientIds = new Set(copy.recordedClientIds);
  const trip = writes
    .filter(
      write =>
        write.tripId === copy.id && !recordedClientIds.has(write.body.clientId),
    )
    .reduce(applyWrite, copy);
  const isOpen =
    trip.state === 'InProgress' ||
    (trip.state === 'Cancelled' &&
      trip.statuses.some(({ status }) => status === 'PickedUp'));
  return isOpen === trip.isOpen ? trip : { ...trip, isOpen };
}

function applyWrite(trip: Trip, write: TripWrite): Trip {
  const { at } = write.body;
  switch (write.kind) {
    case 'start':
      return trip.state === 'Scheduled'
        ? { ...trip, state: 'InProgress', startedAt: at }
        : trip;
    case 'end':
      return trip.state === 'InProgress'
        ? { ...trip, state: 'Completed', endedAt: at, vehicleCheckedAt: at }
        : trip;
    case 'event': {
      const event = write.body;
      const dropoffPlace = getDropoffPlaceOnTrip(trip, event);
      return {
        ...trip,
        statuses: trip.statuses.map(status =>
          status.passengerId === event.passengerId
            ? applyEvent(status, event, dropoffPlace)
            : status,
        ),
      };
    }
  }
}

/** A scanned card's value is kept only until the server has answered. */
export function removeCredential(write: TripWrite): TripWrite {
  return write.kind === 'event'
    ? { ...write, body: { ...write.body, credential: undefined } }
    : write;
}

/** Returns the oldest write that may be sent. A refused Start holds back its whole trip. */
export function findNextWrite(writes: TripWrite[]): TripWrite | undefined {
  const heldTripIds = writes
    .filter(write => write.refusalCode)
    .map(write => write.tripId);
  return writes.find(write => !heldTripIds.includes(write.tripId));
}

/**
 * Replies can overtake each other. The server reads `fetchedAt` before the
 * records, so the append-only `recordedClientIds` decide first.
 */
export function isOlderCopy(copy: Trip, other: Trip): boolean {
  const countDifference =
    copy.recordedClientIds.length - other.recordedClientIds.length;
  return countDifference === 0
    ? Date.parse(copy.fetchedAt) < Date.parse(other.fetchedAt)
    : countDifference < 0;
}
