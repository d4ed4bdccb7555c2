import type {
  DriverPosition,
  StopEta,
  TripSummary,
} from '../../../core/api.generated';
import { MAX_ETA_AGE_MS } from '../../../shared/domain/travel-time';

/** A shorter delay is within the error of the estimate. */
const MIN_LATE_MINUTES = 5;

export type TrackedTrip = Pick<TripSummary, 'position' | 'delayMinutes'>;

export type Vehicle = TrackedTrip &
  Pick<TripSummary, 'id' | 'state' | 'driverName'>;

type VehicleStatus =
  'noPosition' | 'outdated' | 'noEstimate' | 'onTime' | 'late';

function isCurrent(position: DriverPosition, now: number): boolean {
  return now - Date.parse(position.at) <= MAX_ETA_AGE_MS;
}

/** Takes `now` so that a copy which cannot be refetched stops claiming to be on time. */
export function getVehicleStatus(
  { position, delayMinutes }: TrackedTrip,
  now: number,
): VehicleStatus {
  if (!position) {
    return 'noPosition';
  }
  if (!isCurrent(position, now)) {
    return 'outdated';
  }
  if (delayMinutes === undefined) {
    return 'noEstimate';
  }
  return delayMinutes >= MIN_LATE_MINUTES ? 'late' : 'onTime';
}

/** The driver's ETAs in visiting order, or none once their position is outdated. */
export function listCurrentEtas(
  { position }: TrackedTrip,
  now: number,
): StopEta[] {
  return position && isCurrent(position, now) ? position.stopEtas : [];
}
