import type {
  PositionUpdate,
  Trip,
  TripEnd,
  TripStart,
} from '../../src/core/api.generated';
import { defineOperation, findById, Refusal, type Call } from './operation';
import {
  describeTrip,
  filterStatuses,
  findTrip,
  isTripOpen,
} from './trip-views';

function startTrip(call: Call<TripStart>): Trip {
  const { state, body, caller } = call;
  const trip = findTrip(call);
  if (
    trip.recordedClientIds.includes(body.clientId) ||
    trip.state === 'InProgress' ||
    trip.state === 'Cancelled'
  ) {
    return describeTrip(state, trip);
  }
  if (trip.state === 'Completed') {
    throw new Refusal('invalid_trip_state');
  }
  const runningTrip = state.trips.find(
    other => other.driverId === caller.id && other.state === 'InProgress',
  );
  if (runningTrip) {
    throw new Refusal('trip_already_in_progress');
  }
  trip.state = 'InProgress';
  trip.startedAt = body.at;
  trip.recordedClientIds.push(body.clientId);
  return describeTrip(state, trip);
}

function endTrip(call: Call<TripEnd>): Trip {
  const { state, body } = call;
  const trip = findTrip(call);
  if (
    trip.recordedClientIds.includes(body.clientId) ||
    trip.state === 'Cancelled'
  ) {
    return describeTrip(state, trip);
  }
  if (trip.state !== 'InProgress') {
    throw new Refusal('invalid_trip_state');
  }
  const names = filterStatuses(trip, 'PickedUp').map(
    ({ passengerId }) => findById(state.passengers, passengerId).name,
  );
  if (names.length > 0) {
    throw new Refusal('passengers_on_board', { names: names.sort() });
  }
  if (!body.vehicleEmptyConfirmed) {
    throw new Refusal('vehicle_check_required');
  }
  trip.state = 'Completed';
  trip.endedAt = body.at;
  trip.vehicleCheckedAt = body.at;
  trip.position = undefined;
  trip.recordedClientIds.push(body.clientId);
  return describeTrip(state, trip);
}

function recordPosition(call: Call<PositionUpdate>): void {
  const trip = findTrip(call);
  if (!isTripOpen(trip)) {
    throw new Refusal('invalid_trip_state');
  }
  if (
    trip.position &&
    Date.parse(call.body.at) < Date.parse(trip.position.at)
  ) {
    return;
  }
  const receivedAt = new Date().toISOString();
  trip.position = { stopEtas: [], ...call.body, receivedAt };
}

export const tripRunningOperations = [
  defineOperation('POST /trips/*/start', ['driver'], startTrip),
  defineOperation('POST /trips/*/end', ['driver'], endTrip),
  defineOperation('POST /trips/*/position', ['driver'], recordPosition, 204),
];
