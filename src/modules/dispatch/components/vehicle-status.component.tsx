import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TripSummary } from '../../../core/api.generated';
import type { MapMarker } from '../../../platform/map';
import {
  AppText,
  Chip,
  Marker,
  TripStateChip,
} from '../../../shared/components';
import { getFirstName } from '../../../shared/domain/person-name';
import { useFormatter } from '../../../shared/hooks';
import { type ColorName, createUseStyles, radii } from '../../../shared/theme';
import { getVehicleStatus, type TrackedTrip } from '../domain/vehicle-status';

type Vehicle = TrackedTrip & Pick<TripSummary, 'id' | 'state' | 'driverName'>;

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

/** One marker for each of `trips` that has a position, labelled with its driver and age. */
export function useVehicleMarkers(trips: Vehicle[], now: number): MapMarker[] {
  const styles = useStyles();
  const { formatAge } = useFormatter();
  return trips.flatMap(trip => {
    if (!trip.position) {
      return [];
    }
    const age = formatAge(trip.position.at, now);
    const name = getFirstName(trip.driverName);
    const status = getVehicleStatus(trip, now);
    const color =
      status === 'late' || status === 'outdated' ? 'warning' : 'primary';
    return {
      key: [trip.id, color, name, age].join(),
      coordinates: trip.position,
      accessibilityLabel: `${trip.driverName} · ${age}`,
      icon: (
        <View style={styles.vehicle}>
          <MarkerLabel text={name} color={color} />
          <Marker content="bus" color={color} size={36} />
          <MarkerLabel text={age} color={color} />
        </View>
      ),
    };
  });
}

function MarkerLabel({
  text,
  color,
}: {
  text: string;
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="label"
      color={color}
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const useStyles = createUseStyles(colors => ({
  vehicle: { alignItems: 'center' },
  label: {
    paddingHorizontal: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    fontSize: 11,
  },
}));
