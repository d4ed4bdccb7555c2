import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePlatform } from '../../../platform/platform.context';
import { Marker } from '../../../shared/components';
import { listStops, type RouteDraft } from '../domain/route-draft';

const WINDOW_HEIGHT_FRACTION = 0.25;

export function RouteMap({ draft }: { draft: RouteDraft }): ReactElement {
  const { Map } = usePlatform();
  const { height } = useWindowDimensions();
  const stops = listStops(draft);
  const path = stops.map(({ lat, lng }) => ({ lat, lng }));
  const markers = stops.map((stop, index) => ({
    key: `${stop.id}-${index}`,
    coordinates: { lat: stop.lat, lng: stop.lng },
    icon:
      stop === draft.centre ? (
        <Marker content="business" color="text" />
      ) : (
        <Marker content={index + 1} />
      ),
    accessibilityLabel: stop.label,
  }));
  return (
    // The list of stops says the same to a screen reader.
    <View
      aria-hidden
      style={[styles.map, { height: height * WINDOW_HEIGHT_FRACTION }]}
    >
      <Map
        markers={markers}
        path={path}
        focusPoints={path}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
