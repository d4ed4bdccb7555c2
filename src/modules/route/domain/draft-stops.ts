import { v4 as createUuid } from 'uuid';
import type {
  Coordinates,
  Passenger,
  Place,
} from '../../../core/api.generated';
import { getDistanceMetres } from '../../../shared/domain/geometry';
import { normaliseText } from '../../../shared/domain/search';
import { maxLengths } from '../../../shared/i18n/field-rules';

export interface DraftStop extends Place {
  id: string;
  label: string;
  passengerIds: string[];
}

type PassengerHome = Pick<Passenger, 'id' | 'homeAddress' | 'homeCoordinates'>;

/** The API's limit, which counts the centre. */
export const MAX_STOP_COUNT = 100;

/** Equal addresses further apart than this are in different towns. */
const MAX_SHARED_STOP_METRES = 150;

/** Shortens "12 Quarry Road, Leeds" to its street. An address of another form, such as "Flat 2, ...", stays whole. */
function createLabel(address: string): string {
  const numberAndStreet = /^\d[^\s,]*\s+[^,]+/.exec(address)?.[0];
  return (numberAndStreet ?? address).slice(0, maxLengths.name);
}

export function createStop(place: Place): DraftStop {
  return relocateStop({ id: createUuid(), passengerIds: [] }, place);
}

export function relocateStop(
  { id, passengerIds }: Pick<DraftStop, 'id' | 'passengerIds'>,
  { address, lat, lng }: Place,
): DraftStop {
  return { id, label: createLabel(address), address, lat, lng, passengerIds };
}

export function moveStop(
  stops: DraftStop[],
  fromIndex: number,
  toIndex: number,
): DraftStop[] {
  const moved = [...stops];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}

/** Gives the stop exactly `passengerIds`. They leave any other stop: a passenger has one a route. */
export function assignPassengers(
  stops: DraftStop[],
  stopId: string,
  passengerIds: string[],
): DraftStop[] {
  return stops.map(stop => ({
    ...stop,
    passengerIds:
      stop.id === stopId
        ? passengerIds
        : stop.passengerIds.filter(id => !passengerIds.includes(id)),
  }));
}

const normaliseAddress = (address: string): string =>
  normaliseText(address)
    .replace(/[\s,.]+/g, ' ')
    .trim();

function findStopAt(
  stops: DraftStop[],
  address: string,
  coordinates: Coordinates | undefined,
): DraftStop | undefined {
  const normalised = normaliseAddress(address);
  return stops.find(
    stop =>
      (!coordinates ||
        getDistanceMetres(stop, coordinates) <= MAX_SHARED_STOP_METRES) &&
      normaliseAddress(stop.address) === normalised,
  );
}

/**
 * Puts each passenger on the stop at their home, which is appended if it is new.
 * `unlocated` lists those whose home is neither a stop nor a complete place.
 */
export function addHomes<Person extends PassengerHome>(
  initialStops: DraftStop[],
  passengers: Person[],
): { stops: DraftStop[]; unlocated: Person[] } {
  let stops = initialStops;
  const unlocated: Person[] = [];
  for (const passenger of passengers) {
    const { id, homeAddress: address, homeCoordinates } = passenger;
    let stop = findStopAt(stops, address, homeCoordinates);
    if (!stop && address && homeCoordinates) {
      stop = createStop({ address, ...homeCoordinates });
      stops = [...stops, stop];
    }
    if (stop) {
      stops = assignPassengers(stops, stop.id, [...stop.passengerIds, id]);
    } else {
      unlocated.push(passenger);
    }
  }
  return { stops, unlocated };
}
