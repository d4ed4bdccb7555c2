import type {
  PassengerStatus,
  PassengerTripStatus,
  Trip,
  TripPassenger,
} from '../../core/api.generated';

/** A passenger together with their record on one trip. */
export interface Rider extends TripPassenger {
  record: PassengerTripStatus;
}

/** Returns the riders of `records`, in the order of the trip's stops. */
export function listRiders(trip: Trip, records = trip.statuses): Rider[] {
  const recordById = new Map(
    records.map(record => [record.passengerId, record]),
  );
  return trip.passengers.flatMap(passenger => {
    const record = recordById.get(passenger.id);
    return record ? { ...passenger, record } : [];
  });
}

export function findRider(trip: Trip, passengerId: string): Rider | undefined {
  return listRiders(trip).find(({ id }) => id === passengerId);
}

export function filterByStatus(
  riders: Rider[],
  status: PassengerStatus,
): Rider[] {
  return riders.filter(({ record }) => record.status === status);
}

export function countOnBoard(trip: Trip): number {
  return trip.statuses.filter(({ status }) => status === 'PickedUp').length;
}

export const PASSENGER_STATUSES: PassengerStatus[] = [
  'Pending',
  'PickedUp',
  'DroppedOff',
  'Absent',
];
