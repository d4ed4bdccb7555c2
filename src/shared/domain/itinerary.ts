import type { Stop, Trip } from '../../core/api.generated';
import { acceptsEvents } from './status-transition';
import {
  isFinalForAction,
  listRemainingStops,
  listStopProgress,
  type StopProgress,
} from './stop-progress';
import {
  listTripPassengers,
  type PassengerWithRecord,
} from './trip-passengers';

/** The stop that the driver chose as the next, or has arrived at. It exists on the phone only. */
export interface StopSelection {
  stopKey: string;
  hasArrived: boolean;
}

export interface Itinerary {
  stops: StopProgress[];
  /** In visiting order. */
  remainingStops: StopProgress[];
  /** The stop that the driver is at until Depart, and otherwise the next stop. */
  currentStop: StopProgress | undefined;
  hasArrived: boolean;
}

export function getItinerary(trip: Trip, selection?: StopSelection): Itinerary {
  const stops = listStopProgress(trip);
  const remainingStops = listRemainingStops(stops, selection?.stopKey);
  const arrivedStop = selection?.hasArrived
    ? stops.find(({ key }) => key === selection.stopKey)
    : undefined;
  return {
    stops,
    remainingStops,
    currentStop: arrivedStop ?? remainingStops[0],
    hasArrived: arrivedStop !== undefined,
  };
}

/** Returns undefined when a change made elsewhere has removed the stop or ended the trip. */
export function findServableStop(
  trip: Trip,
  stopKey: string,
): StopProgress | undefined {
  return acceptsEvents(trip)
    ? listStopProgress(trip).find(({ key }) => key === stopKey)
    : undefined;
}

/** One-based. */
export function getStopNumber(
  itinerary: Itinerary,
  stop: StopProgress,
): number {
  return itinerary.stops.indexOf(stop) + 1;
}

/** True for a stop that needs no visit, because none of its passengers travels. */
export function isSkipped({ statuses }: StopProgress): boolean {
  return statuses.every(({ status }) => status === 'Absent');
}

export function getStopName({ stop }: Pick<StopProgress, 'stop'>): string {
  return stop.label || stop.address;
}

/** The number of the stop's passengers whose status is final for it. */
export function countDone({ statuses, action }: StopProgress): number {
  return statuses.filter(({ status }) => isFinalForAction(status, action))
    .length;
}

export function findCentreStop(trip: Trip): Stop | undefined {
  return trip.stopSnapshot.find(({ kind }) => kind === 'centre');
}

/** The passengers of `stop` whose status is not final for it. */
export function listUnfinishedPassengers(
  trip: Trip,
  stop: StopProgress,
): PassengerWithRecord[] {
  return listTripPassengers(trip, stop.statuses).filter(
    ({ record }) => !isFinalForAction(record.status, stop.action),
  );
}
