import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../../platform/map';
import { AppText, Marker } from '../../../shared/components';
import { getFirstName } from '../../../shared/domain/person-name';
import { useFormatter } from '../../../shared/hooks';
import { type ColorName, createUseStyles, radii } from '../../../shared/theme';
import { getVehicleStatus, type Vehicle } from '../domain/vehicle-status';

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
