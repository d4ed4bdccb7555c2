import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Coordinates } from '../../../core/api.generated';
import type { MapMarker } from '../../../platform/map';
import { usePlatform } from '../../../platform/platform.context';
import { useStopMarkers } from '../../../shared/components';
import type { Itinerary } from '../../../shared/domain/itinerary';
import { createUseStyles, radii } from '../../../shared/theme';
import { usePosition } from '../hooks/use-position.hook';

interface TripMapProps {
  itinerary: Itinerary;
  /** `route` shows every stop and does not move; `nextStop` follows the vehicle. */
  focus: 'route' | 'nextStop';
}

export function TripMap({ itinerary, focus }: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const { Map } = usePlatform();
  const styles = useStyles();
  const { fix } = usePosition();
  const { stops, remainingStops, currentStop } = itinerary;

  const stopMarkers = useStopMarkers(itinerary);
  const vehicleMarkers: MapMarker[] = fix
    ? [
        {
          key: 'vehicle',
          coordinates: fix,
          icon: (
            <View style={styles.halo}>
              <View style={styles.dot} />
            </View>
          ),
          accessibilityLabel: t('trip.map.vehicle'),
        },
      ]
    : [];

  const isFollowing = focus === 'nextStop';
  const origin = fix && isFollowing ? [fix] : [];
  const pathStops = isFollowing ? remainingStops : stops;
  const focusStops = isFollowing && currentStop ? [currentStop] : stops;
  return (
    <Map
      isInteractive={isFollowing}
      markers={[...stopMarkers, ...vehicleMarkers]}
      path={[...origin, ...pathStops.map(({ stop }) => stop)]}
      focusPoints={[
        ...origin.map(roundCoordinates),
        ...focusStops.map(({ stop }) => stop),
      ]}
    />
  );
}

/** To about 100 m, so that the map refits as the vehicle travels and not on every fix. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

const useStyles = createUseStyles(colors => ({
  halo: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: `${colors.focus}40`,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.focus,
  },
}));
