import type { Region } from 'react-native-maps';
import type { Coordinates } from '../../../core/api.generated';

/** Leaves room for the markers at the edges. */
const PADDING_FACTOR = 1.5;

/** About 450 m, so that a single point shows its surrounding streets. */
const MIN_SPAN_DEGREES = 0.004;

function getExtent(values: number[]): { centre: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    centre: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

export function getFocusRegion(points: Coordinates[]): Region | undefined {
  if (points.length === 0) {
    return undefined;
  }
  const latitudes = getExtent(points.map(point => point.lat));
  const longitudes = getExtent(points.map(point => point.lng));
  // MapKit throws on a span that exceeds the globe.
  return {
    latitude: latitudes.centre,
    longitude: longitudes.centre,
    latitudeDelta: Math.min(latitudes.span, 180),
    longitudeDelta: Math.min(longitudes.span, 360),
  };
}
