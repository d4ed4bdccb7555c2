import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { LocationTracker, PositionFix } from '../../location';
import type { Permissions } from '../../permissions';
import { startForegroundService } from './foreground-service';

const FIX_INTERVAL_MS = 3_000;
const MIN_FIX_INTERVAL_MS = 2_000;
const WATCH_RETRY_DELAY_MS = 10_000;

const commonOptions = {
  accuracy: { android: 'high', ios: 'best' },
  // The default of 100 m reports nothing while the vehicle waits.
  distanceFilter: 0,
  // Uses GPS alone when the user declines Google's improved accuracy.
  forceRequestLocation: true,
} as const;

function toPositionFix({ coords, timestamp }: GeoPosition): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMetres: coords.accuracy,
    // iOS reports an unknown speed as a negative number.
    speed: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    timestamp: Math.round(timestamp),
  };
}

function getCurrentPosition(): Promise<PositionFix> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      position => resolve(toPositionFix(position)),
      ({ code, message }) =>
        reject(new Error(`getCurrentPosition failed (${code}): ${message}`)),
      { ...commonOptions, timeout: 15_000, maximumAge: 10_000 },
    ),
  );
}

/** Returns the function that stops the watch. */
function watchPosition(onPosition: (fix: PositionFix) => void): () => void {
  let lastTimestamp = -Infinity;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let watchId = startWatch({ showLocationDialog: true });

  function startWatch(options: { showLocationDialog: boolean }): number {
    return Geolocation.watchPosition(reportPosition, scheduleRetry, {
      ...commonOptions,
      ...options,
      interval: FIX_INTERVAL_MS,
      fastestInterval: MIN_FIX_INTERVAL_MS,
      showsBackgroundLocationIndicator: true,
    });
  }

  // iOS ignores `interval` and reports every second.
  function reportPosition(position: GeoPosition): void {
    if (Math.abs(position.timestamp - lastTimestamp) >= MIN_FIX_INTERVAL_MS) {
      lastTimestamp = position.timestamp;
      onPosition(toPositionFix(position));
    }
  }

  // On Android, a watch that starts while location is switched off never reports. iOS resumes by itself.
  function scheduleRetry(): void {
    if (Platform.OS === 'android') {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => {
        Geolocation.clearWatch(watchId);
        watchId = startWatch({ showLocationDialog: false });
      }, WATCH_RETRY_DELAY_MS);
    }
  }

  return () => {
    clearTimeout(retryTimer);
    Geolocation.clearWatch(watchId);
  };
}

export function createLocationTracker(
  permissions: Permissions,
): LocationTracker {
  return {
    getCurrentPosition,
    startTracking: ({ notification, onPosition }) => {
      const stopWatch = watchPosition(onPosition);
      // On iOS, the `location` background mode keeps the app running during a watch.
      const stopService =
        Platform.OS === 'android'
          ? startForegroundService(notification, permissions)
          : null;
      return () => {
        stopWatch();
        stopService?.();
      };
    },
  };
}
