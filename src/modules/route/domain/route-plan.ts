import type { Coordinates, RouteType } from '../../../core/api.generated';
import { getPathMetres } from '../../../shared/domain/stop-order';
import { estimateTravelMinutes } from '../../../shared/domain/travel-time';

export interface RoutePlan {
  metres: number;
  /** Whole minutes from the start, for each stop. */
  offsetMinutes: number[];
  totalMinutes: number;
  /** Zero for a route without passengers. */
  longestRideMinutes: number;
}

/** `stops` is in driving order and includes the centre. */
export function planRoute(
  stops: (Coordinates & { passengerIds: string[] })[],
  routeType: RouteType,
): RoutePlan {
  const [origin, ...laterStops] = stops;
  const offsetMinutes = origin
    ? [0, ...estimateTravelMinutes(origin, laterStops).map(Math.round)]
    : [];
  const totalMinutes = offsetMinutes.at(-1) ?? 0;
  const rideMinutes = offsetMinutes
    .filter((_, index) => stops[index]?.passengerIds.length)
    .map(offset => (routeType === 'morning' ? totalMinutes - offset : offset));
  return {
    metres: getPathMetres(stops),
    offsetMinutes,
    totalMinutes,
    longestRideMinutes: Math.max(0, ...rideMinutes),
  };
}
