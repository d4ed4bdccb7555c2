import type { Coordinates } from '../../core/api.generated';

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const halfLatDelta = ((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2;
  const halfLngDelta = ((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2;
  const haversine =
    Math.sin(halfLatDelta) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(halfLngDelta) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
