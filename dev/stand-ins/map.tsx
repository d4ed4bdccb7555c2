import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useColorScheme, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import type { MapMarker, MapProps } from '../../src/platform/map';
import { MapBackdrop, mapPalettes } from './map-backdrop';
import { createProjection, type Point, type Size } from './map-projection';

const MARKER_BOX_SIZE = 200;
/** Used until the first layout, which never comes in Jest. */
const initialSize: Size = { width: 390, height: 300 };

function Marker({
  marker,
  point,
}: {
  marker: MapMarker;
  point: Point;
}): ReactElement {
  return (
    <View style={[styles.markerBox, { left: point.x, top: point.y }]}>
      <Pressable
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        onPress={marker.onPress}
      >
        {marker.icon}
      </Pressable>
    </View>
  );
}

/** Draws the markers and the route line to scale. It does not pan or zoom. */
export function StandInMap(props: MapProps): ReactElement {
  const [size, setSize] = useState(initialSize);
  const palette = mapPalettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const projection = createProjection(props.focusPoints, size);
  const routePoints = (props.path ?? []).map(projection.toPoint);

  return (
    <View
      style={[styles.map, { backgroundColor: palette.land }]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height}>
        <MapBackdrop palette={palette} />
        <Polyline
          points={routePoints.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.route}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View
        testID="map"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => props.onPress !== undefined}
        onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
          props.onPress?.(
            projection.toCoordinates({ x: locationX, y: locationY }),
          )
        }
      />
      {props.markers.map(marker => (
        <Marker
          key={marker.key}
          marker={marker}
          point={projection.toPoint(marker.coordinates)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // A box larger than any icon centres the icon without measuring it.
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
