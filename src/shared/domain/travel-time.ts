import type { Coordinates } from '../../core/api.generated';
import { getDistanceMetres } from './geometry';

/** Shown in place of an ETA that is unknown. */
export const NO_ESTIMATE = '—';

/** Others see a driver's ETAs for this long after the position that carried them. */
export const MAX_ETA_AGE_MS = 2 * 60_000;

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
