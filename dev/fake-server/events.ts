import type {
  DropoffPlace,
  ErrorCode,
  EventCreation,
  EventFlag,
  EventReceipt,
  VerificationEvent,
} from '../../src/core/api.generated';
import {
  applyEvent,
  findRefusal,
  getDropoffPlace,
} from '../../src/shared/domain/status-transition';
import { createNotices } from './family';
import { defineOperation, findById, Refusal, type Call } from './operation';
import type { FakeState, StoredTrip } from './state';
import { findTrip } from './trip-views';

const PASSING_FACE_SCORE = 0.8;

function findDropoffPlace(
  trip: StoredTrip,
  event: EventCreation,
): DropoffPlace {
  const stop = trip.stopSnapshot.find(({ id }) => id === event.stopId);
  return getDropoffPlace(event, trip.type, stop?.kind);
}

function isOverride({ method, action }: EventCreation): boolean {
  return method === 'manual' && (action === 'pickup' || action === 'dropoff');
}

function findRefusalCode(
  state: FakeState,
  trip: StoredTrip,
  event: EventCreation,
): ErrorCode | undefined {
  const passenger = findById(state.passengers, event.passengerId);
  const status = trip.statuses.find(
    entry => entry.passengerId === passenger.id,
  );
  const { method, credential } = event;
  if (trip.state === 'Scheduled' || trip.state === 'Completed') {
    return 'invalid_trip_state';
  }
  if (!status) {
    return 'passenger_not_on_trip';
  }
  if (method === 'face' && !state.faceScoresByClientId.has(event.clientId)) {
    return 'face_match_missing';
  }
  const isWrongCard =
    (method === 'qr' && credential !== passenger.qrToken) ||
    (method === 'nfc' && credential !== passenger.nfcUid);
  if (isWrongCard && event.result === 'success') {
    return 'wrong_passenger';
  }
  const dropoffPlace = findDropoffPlace(trip, event);
  return findRefusal(status, event, dropoffPlace, passenger.handoverRequired);
}

function listFlags(trip: StoredTrip, event: EventCreation): EventFlag[] {
  const flags: (EventFlag | false)[] = [
    isOverride(event) && 'override',
    trip.state === 'Cancelled' && 'tripCancelled',
    Boolean(event.dropoffLocation) && 'otherLocation',
  ];
  return flags.filter(flag => flag !== false);
}

function storeEvent(call: Call<EventCreation>): VerificationEvent {
  const { state, body, caller } = call;
  const trip = findTrip(call);
  const score = state.faceScoresByClientId.get(body.clientId);
  const isLowScore = score !== undefined && score < PASSING_FACE_SCORE;
  const event: EventCreation = isLowScore ? { ...body, result: 'fail' } : body;
  const stored: VerificationEvent = {
    id: crypto.randomUUID(),
    clientId: event.clientId,
    tripId: trip.id,
    passengerId: event.passengerId,
    passengerName: findById(state.passengers, event.passengerId).name,
    driverName: caller.displayName,
    stopId: event.stopId,
    stopLabel: trip.stopSnapshot.find(({ id }) => id === event.stopId)?.label,
    action: event.action,
    method: event.method,
    result: event.result,
    score,
    reason: event.reason,
    absentReason: event.absentReason,
    receivedBy: event.receivedBy,
    dropoffLocation: event.dropoffLocation,
    lat: event.lat ?? null,
    lng: event.lng ?? null,
    at: event.at,
    receivedAt: new Date().toISOString(),
    flags: listFlags(trip, event),
    refusalCode: findRefusalCode(state, trip, event),
  };
  state.events.push(stored);
  trip.recordedClientIds.push(event.clientId);

  if (!stored.refusalCode) {
    const dropoffPlace = findDropoffPlace(trip, event);
    trip.statuses = trip.statuses.map(status =>
      status.passengerId === event.passengerId
        ? applyEvent(status, event, dropoffPlace)
        : status,
    );
    if (event.result === 'success') {
      createNotices(state, trip, stored, dropoffPlace);
    }
  }
  return stored;
}

function recordEvent(call: Call<EventCreation>): EventReceipt {
  const { id, clientId, result, score, flags, at, refusalCode } =
    call.state.events.find(event => event.clientId === call.body.clientId) ??
    storeEvent(call);
  if (refusalCode) {
    throw new Refusal(refusalCode);
  }
  return { id, clientId, result, score, flags, at };
}

export const eventOperations = [
  defineOperation('POST /trips/*/events', ['driver'], recordEvent),
  defineOperation('GET /trips/*/events', ['coordinator'], ({ state, id }) => ({
    items: state.events.filter(event => event.tripId === id),
  })),
];
