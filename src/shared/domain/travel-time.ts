import type { Coordinates } from '../../core/api.generated';
import { getDistanceMetres } from './geometry';

/** 30 km/h. */
const METRES_PER_MINUTE = 500;
const MINUTES_PER_STOP = 3;

/**
 * Returns the minutes from `origin` to each of `stops` in order: the path at
 * the average speed, plus a fixed time for each intervening stop.
 */
export function estimateTravelMinutes(
  origin: Coordinates,
  stops: Coordinates[],
): number[] {
  let pathMetres = 0;
  return stops.map((stop, index) => {
    pathMetres += getDistanceMetres(stops[index - 1] ?? origin, stop);
    return pathMetres / METRES_PER_MINUTE + index * MINUTES_PER_STOP;
  });
}
