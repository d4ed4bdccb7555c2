import type {
  PassengerStatus,
  PassengerTripStatus,
  Trip,
  TripPassenger,
} from '../../core/api.generated';

/** A passenger together with their record on one trip. */
export interface PassengerWithRecord extends TripPassenger {
  record: PassengerTripStatus;
}

/** Returns the passengers that have one of `records`, in the order of the trip's stops. */
export function listTripPassengers(
  trip: Trip,
  records = trip.statuses,
): PassengerWithRecord[] {
  const recordById = new Map(
    records.map(record => [record.passengerId, record]),
  );
  return trip.passengers.flatMap(passenger => {
    const record = recordById.get(passenger.id);
    return record ? { ...passenger, record } : [];
  });
}

export function findTripPassenger(
  trip: Trip,
  passengerId: string,
): PassengerWithRecord | undefined {
  return listTripPassengers(trip).find(({ id }) => id === passengerId);
}

export function filterByStatus(
  passengers: PassengerWithRecord[],
  status: PassengerStatus,
): PassengerWithRecord[] {
  return passengers.filter(({ record }) => record.status === status);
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
