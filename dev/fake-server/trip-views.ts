import moment from 'moment-timezone';
import type {
  PassengerStatus,
  PassengerTripStatus,
  Trip,
  TripPassenger,
  TripSummary,
} from '../../src/core/api.generated';
import { listStopProgress } from '../../src/shared/domain/stop-progress';
import { findById, Refusal, type Call } from './operation';
import type { FakeState, StoredTrip } from './state';

export function getToday(state: FakeState): string {
  return moment
    .tz(state.organisation.timezone)
    .locale('en')
    .format('YYYY-MM-DD');
}

/** Finds the trip of the call's path. A driver reaches only their own. */
export function findTrip({ state, id, caller }: Call): StoredTrip {
  const trip = findById(state.trips, id);
  if (caller.role === 'driver' && trip.driverId !== caller.id) {
    throw new Refusal('forbidden');
  }
  return trip;
}

export function filterStatuses(
  trip: StoredTrip,
  status: PassengerStatus,
): PassengerTripStatus[] {
  return trip.statuses.filter(entry => entry.status === status);
}

export function isTripOpen(trip: StoredTrip): boolean {
  return (
    trip.state === 'InProgress' ||
    (trip.state === 'Cancelled' && filterStatuses(trip, 'PickedUp').length > 0)
  );
}

export function describeTrip(state: FakeState, trip: StoredTrip): Trip {
  const isOpen = isTripOpen(trip);
  const hasCredentials = isOpen || trip.state === 'Scheduled';
  const passengers = trip.statuses.map(({ passengerId }): TripPassenger => {
    const passenger = findById(state.passengers, passengerId);
    return {
      id: passenger.id,
      name: passenger.name,
      photoUrl: passenger.photoUrl,
      assistance: passenger.assistance,
      driverNote: passenger.driverNote,
      handoverRequired: passenger.handoverRequired,
      contacts: passenger.contacts,
      qrToken: hasCredentials ? passenger.qrToken : undefined,
      nfcUid: hasCredentials ? passenger.nfcUid : undefined,
      faceEnrolled: passenger.faceEnrolled,
      missedMorningTrip: false,
      addedForDay: false,
    };
  });
  return { ...trip, isOpen, passengers, fetchedAt: new Date().toISOString() };
}

export function summariseTrip(state: FakeState, trip: StoredTrip): TripSummary {
  return {
    id: trip.id,
    routeId: trip.routeId,
    name: trip.name,
    type: trip.type,
    driverId: trip.driverId,
    driverName: trip.driverName,
    driverPhone: trip.driverPhone,
    date: trip.date,
    plannedStart: trip.plannedStart,
    state: trip.state,
    startedAt: trip.startedAt,
    endedAt: trip.endedAt,
    position: trip.position,
    isOpen: isTripOpen(trip),
    stopCount: trip.stopSnapshot.length,
    finalStopCount: listStopProgress(trip).filter(stop => stop.isFinal).length,
    statusCounts: {
      pending: filterStatuses(trip, 'Pending').length,
      pickedUp: filterStatuses(trip, 'PickedUp').length,
      droppedOff: filterStatuses(trip, 'DroppedOff').length,
      absent: filterStatuses(trip, 'Absent').length,
    },
    flaggedEventCount: state.events.filter(
      event =>
        event.tripId === trip.id && (event.flags.length || event.refusalCode),
    ).length,
  };
}
