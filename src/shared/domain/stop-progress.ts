import type {
  PassengerStatus,
  PassengerTripStatus,
  Stop,
  Trip,
} from '../../core/api.generated';

export type StopAction = 'pickup' | 'dropoff';

export interface StopProgress {
  /** Unique within the trip. It is `stop.id` except on a deferred stop. */
  key: string;
  stop: Stop;
  action: StopAction;
  /** A second visit, listed last, for the passengers whose handover failed at `stop`. */
  isDeferred: boolean;
  /** One for each passenger of the stop. */
  statuses: PassengerTripStatus[];
  /** Also true for a stop with nobody to serve. */
  isFinal: boolean;
}

type TripRecords = Pick<Trip, 'type' | 'state' | 'stopSnapshot' | 'statuses'>;

export function isFinalForAction(
  status: PassengerStatus,
  action: StopAction,
): boolean {
  return action === 'pickup'
    ? status !== 'Pending'
    : status === 'DroppedOff' || status === 'Absent';
}

/** Returns the trip's stops in order, followed by its deferred stops. */
export function listStopProgress(trip: TripRecords): StopProgress[] {
  // A cancelled trip picks up nobody else.
  const statuses = trip.statuses.filter(
    ({ status }) => trip.state !== 'Cancelled' || status !== 'Pending',
  );
  const statusById = new Map(
    statuses.map(status => [status.passengerId, status]),
  );
  const plannedStops: StopProgress[] = [];
  const deferredStops: StopProgress[] = [];
  for (const stop of trip.stopSnapshot) {
    if (stop.kind === 'centre') {
      const action = trip.type === 'morning' ? 'dropoff' : 'pickup';
      plannedStops.push(createProgress(stop, action, statuses, false));
      continue;
    }
    const stopStatuses = stop.passengerIds.flatMap(
      passengerId => statusById.get(passengerId) ?? [],
    );
    const deferred = stopStatuses.filter(status => status.handoverFailedAt);
    const remaining = stopStatuses.filter(status => !status.handoverFailedAt);
    plannedStops.push(createProgress(stop, stop.kind, remaining, false));
    if (deferred.length > 0) {
      deferredStops.push(createProgress(stop, 'dropoff', deferred, true));
    }
  }
  return [...plannedStops, ...deferredStops];
}

/** Returns the stops that are not final, in visiting order: the first is the next stop. */
export function listRemainingStops(
  stops: StopProgress[],
  chosenKey?: string,
): StopProgress[] {
  const openStops = stops.filter(stop => !stop.isFinal);
  return [
    ...openStops.filter(stop => stop.key === chosenKey),
    ...openStops.filter(stop => stop.key !== chosenKey),
  ];
}

function createProgress(
  stop: Stop,
  action: StopAction,
  statuses: PassengerTripStatus[],
  isDeferred: boolean,
): StopProgress {
  return {
    key: isDeferred ? `${stop.id}-deferred` : stop.id,
    stop,
    action,
    isDeferred,
    statuses,
    isFinal: statuses.every(({ status }) => isFinalForAction(status, action)),
  };
}
