import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../platform/platform.context';
import { Marker } from '../../../shared/components';
import { listStops, type RouteDraft } from '../domain/route-draft';

const MARKER_SIZE = 28;

export function RouteMap({ draft }: { draft: RouteDraft }): ReactElement {
  const { Map } = usePlatform();
  const stops = listStops(draft);
  const path = stops.map(({ lat, lng }) => ({ lat, lng }));
  const markers = stops.map((stop, index) => ({
    key: `${stop.id}-${index}`,
    coordinates: { lat: stop.lat, lng: stop.lng },
    icon:
      stop === draft.centre ? (
        <Marker content="business" color="text" size={MARKER_SIZE} />
      ) : (
        <Marker content={index + 1} size={MARKER_SIZE} />
      ),
    accessibilityLabel: stop.label,
  }));
  return (
    // The list of stops says the same to a screen reader.
    <View aria-hidden style={styles.map}>
      <Map
        markers={markers}
        path={path}
        focusPoints={path}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 200, overflow: 'hidden' } });
