import type {
  Route,
  RouteType,
  Trip,
  TripCreation,
  TripUpdate,
  User,
} from '../../../core/api.generated';

/** An id is empty until it is chosen. */
export type TripValues = Omit<TripCreation, 'id'>;

const USUAL_STARTS: Record<RouteType, string> = {
  morning: '08:00',
  afternoon: '15:30',
};

const EDITABLE_FIELDS = ['driverId', 'date', 'plannedStart'] as const;

/** The driver and start time of the route's schedule. `drivers` are those who can be given a trip. */
export function getRouteDefaults(
  route: Route | undefined,
  drivers: User[],
): Pick<TripValues, 'driverId' | 'plannedStart'> {
  const driver =
    drivers.length === 1
      ? drivers[0]
      : drivers.find(({ id }) => id === route?.schedule?.driverId);
  return {
    driverId: driver?.id ?? '',
    plannedStart:
      route?.schedule?.plannedStart ?? USUAL_STARTS[route?.type ?? 'morning'],
  };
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
