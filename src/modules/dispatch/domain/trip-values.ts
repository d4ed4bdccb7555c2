import moment from 'moment-timezone';
import type {
  Route,
  Trip,
  TripCreation,
  TripUpdate,
  User,
} from '../../../core/api.generated';
import {
  DATE_FORMAT,
  DEFAULT_START_TIMES,
  getDateInTimezone,
  getInstant,
} from '../../../shared/domain/calendar';

/** An id is empty until it is chosen. */
export type TripValues = Omit<TripCreation, 'id'>;

const START_STEP_MINUTES = 15;

const EDITABLE_FIELDS = ['driverId', 'date', 'plannedStart'] as const;

/** The only driver, or the route's usual one. `drivers` are those who can be given a trip. */
export function getDefaultDriverId(
  route: Route | undefined,
  drivers: User[],
): string {
  const driver =
    drivers.length === 1
      ? drivers[0]
      : drivers.find(({ id }) => id === route?.schedule?.driverId);
  return driver?.id ?? '';
}

/** The route's usual start, or the next quarter hour if that start has passed today. */
export function getDefaultStart(
  route: Pick<Route, 'type' | 'schedule'> | undefined,
  date: string,
  now: number,
  timezone: string,
): string {
  const usualStart =
    route?.schedule?.plannedStart ??
    DEFAULT_START_TIMES[route?.type ?? 'morning'];
  if (
    date !== getDateInTimezone(now, timezone) ||
    getInstant(date, usualStart, timezone) > now
  ) {
    return usualStart;
  }
  const start = moment.tz(now, timezone);
  start.add(
    START_STEP_MINUTES - (start.minutes() % START_STEP_MINUTES),
    'minutes',
  );
  return start.format(DATE_FORMAT) === date ? start.format('HH:mm') : '23:59';
}

export function getTripValues(trip: Trip): TripValues {
  const { routeId = '', date, plannedStart } = trip;
  return {
    routeId,
    driverId: trip.needsDriver ? '' : trip.driverId,
    date,
    plannedStart,
  };
}

/** Holds only what differs, so that a save never undoes another coordinator's change to another field. */
export function getTripUpdate(
  original: TripUpdate,
  values: TripValues,
): TripUpdate {
  return Object.fromEntries(
    EDITABLE_FIELDS.filter(field => values[field] !== original[field]).map(
      field => [field, values[field]],
    ),
  );
}
