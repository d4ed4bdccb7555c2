import type { Trip, TripPassenger } from '../../../core/api.generated';

/** Something that a coordinator changed after the driver's phone first had the trip. */
export interface TripChange {
  kind:
    | 'added'
    | 'removed'
    | 'absent'
    | 'returned'
    | 'details'
    | 'stops'
    | 'startTime';
  passengerName?: string;
}

export function listTripChanges(previous: Trip, current: Trip): TripChange[] {
  if (current.state !== 'Scheduled' && !current.isOpen) {
    return [];
  }
  const removedPassengers = previous.passengers.filter(
    ({ id }) => !current.passengers.some(passenger => passenger.id === id),
  );
  const changes: TripChange[] = [
    ...current.passengers.flatMap(passenger => {
      const kind = getPassengerChangeKind(passenger, previous, current);
      return kind ? { kind, passengerName: passenger.name } : [];
    }),
    ...removedPassengers.map(({ name }) => ({
      kind: 'removed' as const,
      passengerName: name,
    })),
  ];
  if (serialiseStops(previous) !== serialiseStops(current)) {
    changes.push({ kind: 'stops' });
  }
  if (previous.plannedStart !== current.plannedStart) {
    changes.push({ kind: 'startTime' });
  }
  return changes;
}

/** Appends `newChanges`. Each replaces the earlier change of its subject, which it may contradict. */
export function mergeTripChanges(
  changes: TripChange[],
  newChanges: TripChange[],
): TripChange[] {
  const newSubjects = newChanges.map(getChangeSubject);
  return [
    ...changes.filter(
      change => !newSubjects.includes(getChangeSubject(change)),
    ),
    ...newChanges,
  ];
}

function getChangeSubject({ kind, passengerName }: TripChange): string {
  const isAttendance = ['added', 'removed', 'absent', 'returned'].includes(
    kind,
  );
  return `${isAttendance ? 'attendance' : kind}:${passengerName}`;
}

function getPassengerChangeKind(
  passenger: TripPassenger,
  previous: Trip,
  current: Trip,
): TripChange['kind'] | undefined {
  const previousPassenger = previous.passengers.find(
    ({ id }) => id === passenger.id,
  );
  if (!previousPassenger) {
    return 'added';
  }
  const [before, after] = [previous, current].map(trip =>
    trip.statuses.find(status => status.passengerId === passenger.id),
  );
  if (before?.status === 'Pending' && after?.absentReason === 'planned') {
    return 'absent';
  }
  if (before?.absentReason === 'planned' && after?.status === 'Pending') {
    return 'returned';
  }
  return serialiseCare(previousPassenger) === serialiseCare(passenger)
    ? undefined
    : 'details';
}

function serialiseCare(passenger: TripPassenger): string {
  const { driverNote, assistance, handoverRequired } = passenger;
  return JSON.stringify([driverNote, assistance, handoverRequired]);
}

function serialiseStops(trip: Trip): string {
  return JSON.stringify(trip.stopSnapshot.map(({ lat, lng }) => [lat, lng]));
}
