import type {
  Board,
  Trip,
  TripCreation,
  TripSummaryList,
  TripUpdate,
} from '../../src/core/api.generated';
import {
  defineOperation,
  findById,
  insertOnce,
  Refusal,
  type Call,
} from './operation';
import type { FakeState, StoredTrip } from './state';
import {
  describeTrip,
  findTrip,
  getToday,
  isTripOpen,
  summariseTrip,
} from './trip-views';

function describeDriver(
  state: FakeState,
  driverId: string,
): Pick<Trip, 'driverId' | 'driverName' | 'driverPhone'> {
  const driver = findById(state.users, driverId);
  return {
    driverId,
    driverName: driver.displayName,
    driverPhone: driver.phone,
  };
}

function createTrip({ state, body }: Call<TripCreation>): Trip {
  const route = findById(state.routes, body.routeId);
  const id = body.id ?? crypto.randomUUID();
  const trip = insertOnce<StoredTrip>(state.trips, {
    ...body,
    ...describeDriver(state, body.driverId),
    id,
    name: route.name,
    type: route.type,
    state: 'Scheduled',
    stopSnapshot: route.stops,
    statuses: route.stops
      .flatMap(stop => stop.passengerIds)
      .map(passengerId => ({
        tripId: id,
        passengerId,
        status: 'Pending',
        pickupFailureCount: 0,
        dropoffFailureCount: 0,
      })),
    recordedClientIds: [],
  });
  return describeTrip(state, trip);
}

function updateTrip(call: Call<TripUpdate>): Trip {
  const trip = Object.assign(findTrip(call), call.body);
  Object.assign(trip, describeDriver(call.state, trip.driverId));
  return describeTrip(call.state, trip);
}

function cancelTrip(call: Call): Trip {
  const trip = findTrip(call);
  if (trip.state === 'Completed') {
    throw new Refusal('invalid_trip_state');
  }
  trip.state = 'Cancelled';
  trip.cancelledAt = new Date().toISOString();
  return describeTrip(call.state, trip);
}

function listTrips({ state, caller, query }: Call): TripSummaryList {
  const date = query.get('date');
  const driverId = caller.role === 'driver' ? caller.id : query.get('driverId');
  const passengerId = query.get('passengerId');
  const isInPeriod = (trip: StoredTrip): boolean =>
    trip.date >= (date ?? query.get('startDate') ?? trip.date) &&
    trip.date <= (date ?? query.get('endDate') ?? trip.date);
  const includesOpen = query.get('includeOpen') === 'true';

  const items = state.trips
    .filter(trip => isInPeriod(trip) || (includesOpen && isTripOpen(trip)))
    .filter(trip => trip.driverId === (driverId ?? trip.driverId))
    .filter(trip => trip.state === (query.get('state') ?? trip.state))
    .filter(
      trip =>
        !passengerId ||
        trip.statuses.some(status => status.passengerId === passengerId),
    )
    .sort(
      (first, second) =>
        second.date.localeCompare(first.date) ||
        first.plannedStart.localeCompare(second.plannedStart),
    )
    .map(trip => summariseTrip(state, trip));
  return { items };
}

/** Lists trips only. Counts and alerts are tested against the Go server. */
function getBoard(call: Call): Board {
  const { state } = call;
  const date = call.query.get('date') ?? getToday(state);
  const query = new URLSearchParams({ date, includeOpen: 'true' });
  return {
    date,
    centre: state.organisation.centre,
    counts: { atHome: 0, onBoard: 0, atCentre: 0, absent: 0 },
    alerts: [],
    trips: listTrips({ ...call, query }).items,
    setup: {
      hasCentre: state.organisation.centre !== undefined,
      hasDriver: state.users.some(user => user.role === 'driver'),
      hasPassenger: state.passengers.length > 0,
      hasRoute: state.routes.length > 0,
      hasTrip: state.trips.length > 0,
    },
  };
}

export const tripPlanningOperations = [
  defineOperation('POST /trips', ['coordinator'], createTrip, 201),
  defineOperation('GET /trips', ['coordinator', 'driver'], listTrips),
  defineOperation('GET /trips/*', ['coordinator', 'driver'], call =>
    describeTrip(call.state, findTrip(call)),
  ),
  defineOperation('GET /trips/*/statuses', ['coordinator', 'driver'], call => ({
    items: findTrip(call).statuses,
  })),
  defineOperation('PATCH /trips/*', ['coordinator'], updateTrip),
  defineOperation('POST /trips/*/cancel', ['coordinator'], cancelTrip),
  defineOperation('GET /board', ['coordinator'], getBoard),
];
