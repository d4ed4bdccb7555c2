import type { Store } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { EventCreation, Trip } from '../../../core/api.generated';
import type { PositionFix } from '../../../platform/location';
import {
  acceptsEvents,
  findRefusal,
  getDropoffPlaceOnTrip,
} from '../../../shared/domain/status-transition';
import {
  countOnBoard,
  findTripPassenger,
} from '../../../shared/domain/trip-passengers';
import type { RootState } from '../../../store/store';
import { getFreshFix } from '../domain/position';
import type { WriteRequest } from '../domain/trip-write';
import type { EventDraft } from '../domain/verification';
import { selectTrip, selectTrips } from '../store/trip.selectors';
import { writeQueued } from '../store/write-queue.slice';

// Each function reads the store's current state, and returns false without a
// write where the server would refuse one. A double tap therefore records once.

export function queueStart(store: Store<RootState>, tripId: string): boolean {
  const trip = selectTrip(store.getState(), tripId);
  const isAnyInProgress = selectTrips(store.getState()).some(
    ({ state }) => state === 'InProgress',
  );
  if (trip?.state !== 'Scheduled' || isAnyInProgress) {
    return false;
  }
  queueWrite(store, trip, { kind: 'start', body: createWriteMetadata() });
  return true;
}

export function queueEnd(store: Store<RootState>, tripId: string): boolean {
  const trip = selectTrip(store.getState(), tripId);
  if (trip?.state !== 'InProgress' || countOnBoard(trip) > 0) {
    return false;
  }
  const body = { ...createWriteMetadata(), vehicleEmptyConfirmed: true };
  queueWrite(store, trip, { kind: 'end', body });
  return true;
}

export function queueEvent(
  store: Store<RootState>,
  tripId: string,
  draft: EventDraft,
  fix: PositionFix | null,
): boolean {
  const trip = selectTrip(store.getState(), tripId);
  const passenger = trip && findTripPassenger(trip, draft.passengerId);
  if (!passenger || !acceptsEvents(trip)) {
    return false;
  }
  const freshFix = getFreshFix(fix, Date.now());
  const metadata = createWriteMetadata();
  const body: EventCreation = {
    ...draft,
    clientId: draft.clientId ?? metadata.clientId,
    at: metadata.at,
    lat: freshFix?.lat ?? null,
    lng: freshFix?.lng ?? null,
    tripFetchedAt: trip.fetchedAt,
  };
  const place = getDropoffPlaceOnTrip(trip, body);
  if (findRefusal(passenger.record, body, place, passenger.handoverRequired)) {
    return false;
  }
  queueWrite(store, trip, {
    kind: 'event',
    body,
    passengerName: passenger.name,
  });
  return true;
}

function createWriteMetadata(): { clientId: string; at: string } {
  return { clientId: createUuid(), at: new Date().toISOString() };
}

function queueWrite(
  store: Store<RootState>,
  trip: Trip,
  request: WriteRequest,
): void {
  store.dispatch(
    writeQueued({
      ...request,
      userId: trip.driverId,
      tripId: trip.id,
      tripName: trip.name,
    }),
  );
}
