import type { Coordinates, RouteType } from '../../core/api.generated';
import { getDistanceMetres } from './geometry';
import { searchShortPath } from './path-search';

export function getPathMetres(stops: Coordinates[]): number {
  return stops.reduce(
    (metres, stop, index) =>
      metres + getDistanceMetres(stops[index - 1] ?? stop, stop),
    0,
  );
}

/**
 * Orders `stops` by nearest neighbour from the first. A morning route also
 * keeps its last stop, the centre. Of equally near stops, the earlier wins.
 */
export function optimiseStopOrder<Stop extends Coordinates>(
  stops: Stop[],
  routeType: RouteType,
): Stop[] {
  const unvisited = stops.slice(1);
  const fixedEnd = routeType === 'morning' ? unvisited.splice(-1) : [];
  const ordered = stops.slice(0, 1);
  while (unvisited.length > 0) {
    const current = ordered.at(-1)!;
    const metres = unvisited.map(stop => getDistanceMetres(current, stop));
    const nearestIndex = metres.indexOf(Math.min(...metres));
    ordered.push(...unvisited.splice(nearestIndex, 1));
  }
  return [...ordered, ...fixedEnd];
}

/**
 * Returns an order no longer than that of `stops`, with the ends that
 * `optimiseStopOrder` fixes. The same input always gives the same order.
 */
export function shortenStopOrder<Stop extends Coordinates>(
  stops: Stop[],
  routeType: RouteType,
): Stop[] {
  const distances = stops.map(from =>
    stops.map(to => getDistanceMetres(from, to)),
  );
  if (routeType === 'afternoon') {
    // The search fixes both ends. An end at no distance from any stop leaves the real one free.
    distances.forEach(row => row.push(0));
    distances.push(new Array(stops.length + 1).fill(0));
  }
  return searchShortPath(distances).flatMap(index => stops[index] ?? []);
}
