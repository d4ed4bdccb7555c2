export interface PositionFix {
  lat: number;
  lng: number;
  accuracyMetres: number;
  /** Metres a second. */
  speed: number | null;
  /** Epoch milliseconds at which the fix was measured. */
  timestamp: number;
}

export interface TrackingOptions {
  /** The text of Android's foreground service notification. */
  notification: { title: string; body: string };
  onPosition: (fix: PositionFix) => void;
}

/** Both functions require the location permission. */
export interface LocationTracker {
  getCurrentPosition: () => Promise<PositionFix>;
  /**
   * Reports fixes every few seconds, also in the background, where timers do
   * not run. Returns the function that stops tracking.
   */
  startTracking: (options: TrackingOptions) => () => void;
}
