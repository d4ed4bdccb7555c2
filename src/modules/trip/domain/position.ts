import type { Coordinates } from '../../../core/api.generated';
import type { PositionFix } from '../../../platform/location';
import { getDistanceMetres } from '../../../shared/domain/geometry';
import type { StopProgress } from '../../../shared/domain/stop-progress';
import { estimateTravelMinutes } from '../../../shared/domain/travel-time';

const ARRIVAL_RADIUS_METRES = 150;
const MAX_FIX_AGE_MS = 60_000;

export interface StopEstimate {
  /** Epoch milliseconds. */
  eta: number;
  minutes: number;
  /** In a straight line. */
  distanceMetres: number;
}

/** Returns `fix` unless it is too old to say where the vehicle is at `now`. */
export function getFreshFix(
  fix: PositionFix | null,
  now: number,
): PositionFix | null {
  return fix && now - fix.timestamp < MAX_FIX_AGE_MS ? fix : null;
}

export function isAtStop(
  fix: PositionFix | null,
  stop: Coordinates,
  now: number,
): boolean {
  const freshFix = getFreshFix(fix, now);
  return (
    freshFix !== null &&
    freshFix.accuracyMetres <= ARRIVAL_RADIUS_METRES &&
    getDistanceMetres(freshFix, stop) <= ARRIVAL_RADIUS_METRES
  );
}

/** Returns the estimates by stop key, in the order of `remainingStops`. */
export function estimateStops(
  origin: Coordinates,
  remainingStops: StopProgress[],
  departureTime: number,
): Map<string, StopEstimate> {
  const travelMinutes = estimateTravelMinutes(
    origin,
    remainingStops.map(({ stop }) => stop),
  );
  return new Map(
    remainingStops.map(({ key, stop }, index) => {
      const minutes = travelMinutes[index] ?? 0;
      const eta = departureTime + Math.round(minutes * 60_000);
      const distanceMetres = getDistanceMetres(origin, stop);
      return [key, { eta, minutes, distanceMetres }];
    }),
  );
}

/** Without an origin, Google Maps starts guidance from the phone's position. */
export function getDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)}%2C${lng.toFixed(6)}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`;
}
