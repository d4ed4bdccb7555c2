import { v4 as createUuid } from 'uuid';
import type {
  Place,
  Route,
  RouteCreation,
  RouteSchedule,
  RouteType,
  StopInput,
} from '../../../core/api.generated';
import { DEFAULT_START_TIMES } from '../../../shared/domain/calendar';
import { createStop, type DraftStop } from './draft-stops';
import { planRoute } from './route-plan';

/** A route being edited. The centre is apart from the other stops, so no edit can displace it. */
export interface RouteDraft {
  id: string;
  /** That of the stored route which the draft started from. Absent for a new route. */
  updatedAt?: string;
  name: string;
  type: RouteType;
  centre: DraftStop;
  homeStops: DraftStop[];
  schedule?: RouteSchedule;
}

/** The API's limit for `plannedOffsetMinutes`. */
const MAX_OFFSET_MINUTES = 10_080;

export function createEmptyDraft(
  centre: Place,
  centreName: string,
): RouteDraft {
  return {
    id: createUuid(),
    name: '',
    type: 'morning',
    centre: { ...createStop(centre), label: centreName },
    homeStops: [],
  };
}

export function convertToDraft(route: Route): RouteDraft {
  const { id, updatedAt, name, type, stops, schedule } = route;
  return {
    id,
    updatedAt,
    name,
    type,
    centre: stops.find(stop => stop.kind === 'centre')!,
    homeStops: stops.filter(stop => stop.kind !== 'centre'),
    schedule,
  };
}

/** The same stops in reverse, on the same weekdays, in the other half of the day. */
export function createReturnDraft(outbound: Route, name: string): RouteDraft {
  const { centre, homeStops, schedule } = convertToDraft(outbound);
  const type = outbound.type === 'morning' ? 'afternoon' : 'morning';
  const copyStop = (stop: DraftStop): DraftStop => ({
    ...stop,
    id: createUuid(),
  });
  return {
    id: createUuid(),
    name,
    type,
    centre: copyStop(centre),
    homeStops: homeStops.map(copyStop).reverse(),
    schedule: schedule && {
      ...schedule,
      plannedStart: DEFAULT_START_TIMES[type],
    },
  };
}

/**
 * Lets `draft` replace `latest`. It takes the changes that were not edits to the
 * route: a moved centre, and the deletion of passengers not in `passengerIds`.
 */
export function rebaseDraft(
  draft: RouteDraft,
  latest: Route,
  passengerIds: string[],
): RouteDraft {
  const { updatedAt, centre } = convertToDraft(latest);
  const homeStops = draft.homeStops.map(stop => ({
    ...stop,
    passengerIds: stop.passengerIds.filter(id => passengerIds.includes(id)),
  }));
  return { ...draft, updatedAt, centre, homeStops };
}

/** Every stop in driving order. */
export function listStops({
  type,
  centre,
  homeStops,
}: RouteDraft): DraftStop[] {
  return type === 'morning' ? [...homeStops, centre] : [centre, ...homeStops];
}

export function convertToRequest(draft: RouteDraft): Omit<RouteCreation, 'id'> {
  const { name, type, schedule, centre } = draft;
  const draftStops = listStops(draft);
  const { offsetMinutes } = planRoute(draftStops, type);
  const homeKind = type === 'morning' ? 'pickup' : 'dropoff';
  const stops = draftStops.map(
    ({ id, label, address, lat, lng, passengerIds }, index): StopInput => ({
      id,
      label,
      address,
      lat,
      lng,
      kind: id === centre.id ? 'centre' : homeKind,
      passengerIds,
      plannedOffsetMinutes: Math.min(offsetMinutes[index]!, MAX_OFFSET_MINUTES),
    }),
  );
  return { name, type, stops, schedule };
}
