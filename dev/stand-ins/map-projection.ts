import type { Coordinates } from '../../src/core/api.generated';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  toPoint: (coordinates: Coordinates) => Point;
  toCoordinates: (point: Point) => Coordinates;
}

const EDGE_PADDING = 40;
/** About 700 m, so that a single point shows its neighbourhood. */
const MIN_SPAN_DEGREES = 0.006;

function measureRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: max - min };
}

/** An equirectangular projection that fits `focusPoints` into `size`. */
export function createProjection(
  focusPoints: Coordinates[],
  size: Size,
): Projection {
  const points = focusPoints.length > 0 ? focusPoints : [{ lat: 0, lng: 0 }];
  const lat = measureRange(points.map(point => point.lat));
  const lng = measureRange(points.map(point => point.lng));
  const lngFactor = Math.cos((lat.middle * Math.PI) / 180);
  const fitSpan = (length: number, span: number): number =>
    Math.max(length - 2 * EDGE_PADDING, 1) / Math.max(span, MIN_SPAN_DEGREES);
  const scale = Math.min(
    fitSpan(size.width, lng.span * lngFactor),
    fitSpan(size.height, lat.span),
  );

  return {
    toPoint: coordinates => ({
      x: size.width / 2 + (coordinates.lng - lng.middle) * lngFactor * scale,
      y: size.height / 2 - (coordinates.lat - lat.middle) * scale,
    }),
    toCoordinates: ({ x, y }) => ({
      lat: lat.middle - (y - size.height / 2) / scale,
      lng: lng.middle + (x - size.width / 2) / (lngFactor * scale),
    }),
  };
}
