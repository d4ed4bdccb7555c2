import type { LocationTracker, PositionFix } from '../../src/platform/location';
import type { DeviceController } from './device-controller';

const FIX_INTERVAL_MS = 5_000;

export function createLocationTracker(
  controller: DeviceController,
): LocationTracker {
  function measurePosition(): PositionFix | null {
    const { position, permissions } = controller.getState();
    if (!position || permissions.location !== 'granted') {
      return null;
    }
    return {
      lat: position.lat,
      lng: position.lng,
      accuracyMetres: position.accuracyMetres ?? 10,
      speed: position.speed ?? null,
      timestamp: Date.now() - (position.ageMs ?? 0),
    };
  }

  return {
    getCurrentPosition: async () => {
      const fix = measurePosition();
      if (!fix) {
        throw new Error('No position: no signal, or no location permission');
      }
      return fix;
    },
    startTracking: ({ onPosition }) => {
      function reportPosition(): void {
        const fix = measurePosition();
        if (fix) {
          onPosition(fix);
        }
      }
      const firstFixTimer = setTimeout(reportPosition, 0);
      const fixTimer = setInterval(reportPosition, FIX_INTERVAL_MS);
      const unsubscribe = controller.subscribeToState((state, previous) => {
        if (state.position !== previous.position) {
          reportPosition();
        }
      });
      controller.setState({ isTracking: true });

      return () => {
        clearTimeout(firstFixTimer);
        clearInterval(fixTimer);
        unsubscribe();
        controller.setState({ isTracking: false });
      };
    },
  };
}
