import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, TripStateChip } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import {
  getVehicleStatus,
  type TrackedTrip,
  type Vehicle,
} from '../domain/vehicle-status';

const appearances = {
  outdated: { icon: 'cloud-offline', tone: 'warning' },
  onTime: { icon: 'checkmark-circle', tone: 'success' },
  late: { icon: 'time', tone: 'warning' },
} as const;

/** The lateness of a trip in progress where it is known, and otherwise the trip's state. */
export function VehicleStatusChip({
  trip,
  now,
}: {
  trip: Vehicle;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const status = getVehicleStatus(trip, now);
  if (
    trip.state !== 'InProgress' ||
    status === 'noPosition' ||
    status === 'noEstimate'
  ) {
    return <TripStateChip state={trip.state} />;
  }
  return (
    <Chip
      {...appearances[status]}
      label={t(`dispatch.vehicle.${status}`, {
        duration: formatDuration(trip.delayMinutes ?? 0),
      })}
    />
  );
}

/** "seen 20 s ago", or that the phone has sent no position. */
export function useDescribeLastSeen(
  now: number,
): (trip: TrackedTrip) => string {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  return ({ position }) =>
    position
      ? t('dispatch.vehicle.seen', { age: formatAge(position.at, now) })
      : t('dispatch.vehicle.noPosition');
}
