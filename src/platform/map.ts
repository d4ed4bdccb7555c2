import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../core/api.generated';

export interface MapMarker {
  /** Must change when `icon` changes: a native map draws each icon once. */
  key: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. */
  icon: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapProps {
  markers: MapMarker[];
  /** The points of the route line. */
  path?: Coordinates[];
  /** The map shows all of these points, and refits when their values change. */
  focusPoints: Coordinates[];
  /** False for a map inside a scrolling view. */
  isInteractive: boolean;
  onPress?: (coordinates: Coordinates) => void;
}

/** Fills its parent. */
export type MapComponent = ComponentType<MapProps>;
