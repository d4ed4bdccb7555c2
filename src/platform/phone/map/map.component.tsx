import { type ReactElement, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline } from 'react-native-maps';
import type { Coordinates } from '../../../core/api.generated';
import { useColors } from '../../../shared/theme';
import type { MapProps } from '../../map';
import { getFocusRegion } from './focus-region';

const REFIT_DURATION_MS = 400;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Google Maps on Android and Apple Maps on iOS. */
export function PhoneMap(props: MapProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Android reads the colour scheme once, and keeps each marker as a bitmap.
  return <ThemedMap key={colorScheme} colorScheme={colorScheme} {...props} />;
}

function ThemedMap({
  colorScheme,
  markers,
  path = [],
  focusPoints,
  isInteractive,
  onPress,
}: MapProps & { colorScheme: 'light' | 'dark' }): ReactElement {
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = getFocusRegion(focusPoints);
  const [initialRegion] = useState(region);

  // Compares by value, so that a render does not undo the user's panning.
  const fittedRegion = useRef(initialRegion);
  useEffect(() => {
    if (isReady && region && !shallowEqual(region, fittedRegion.current)) {
      fittedRegion.current = region;
      mapRef.current?.animateToRegion(region, REFIT_DURATION_MS);
    }
  }, [isReady, region]);

  const reportPress = (event: {
    nativeEvent: { coordinate: LatLng };
  }): void => {
    const { latitude, longitude } = event.nativeEvent.coordinate;
    onPress?.({ lat: latitude, lng: longitude });
  };

  return (
    <MapView
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={reportPress}
      // Google Maps reports a press on a labelled place only here.
      onPoiClick={reportPress}
      style={StyleSheet.absoluteFill}
    >
      {path.length > 1 && (
        <Polyline
          coordinates={path.map(toLatLng)}
          strokeColor={colors.primary}
          strokeWidth={4}
        />
      )}
      {/* `tracksViewChanges` stays on: Android stops redrawing once an icon is laid out, and without it can draw an empty one. */}
      {markers.map((marker, index) => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.coordinates)}
          anchor={CENTRE_ANCHOR}
          zIndex={index}
          accessibilityLabel={marker.accessibilityLabel}
          stopPropagation
          onPress={() => marker.onPress?.()}
        >
          <View collapsable={false}>{marker.icon}</View>
        </Marker>
      ))}
    </MapView>
  );
}
