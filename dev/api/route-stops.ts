import type {
  Passenger,
  RouteType,
  StopInput,
} from '../../src/core/api.generated';
import { centre } from './sample-data';

const MINUTES_PER_STOP = 6;

/** Passengers with the same address share a stop. The centre is last in the morning and first in the afternoon. */
export function buildStops(
  type: RouteType,
  passengers: Passenger[],
  centreName: string,
): StopInput[] {
  const homeStops = new Map<string, StopInput>();
  for (const { id, name, homeAddress, homeCoordinates } of passengers) {
    if (!homeCoordinates) {
      throw new Error(`Passenger "${name}" has no homeCoordinates`);
    }
    homeStops.set(homeAddress, {
      ...homeCoordinates,
      label: homeAddress,
      address: homeAddress,
      kind: type === 'morning' ? 'pickup' : 'dropoff',
      passengerIds: [...(homeStops.get(homeAddress)?.passengerIds ?? []), id],
    });
  }
  const centreStop: StopInput = {
    ...centre,
    label: centreName,
    kind: 'centre',
    passengerIds: [],
  };
  const stops =
    type === 'morning'
      ? [...homeStops.values(), centreStop]
      : [centreStop, ...homeStops.values()];
  return stops.map((stop, index) => ({
    ...stop,
    plannedOffsetMinutes: index * MINUTES_PER_STOP,
  }));
}
