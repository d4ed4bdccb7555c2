import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import type { TrackingOptions } from '../../location';
import type { Permissions } from '../../permissions';
import { getAndroidOptions } from '../android-notification';

// Starting takes longer than stopping, so an unordered stop could leave the service running.
let lastOperation: Promise<unknown> = Promise.resolve();

function enqueueOperation(operation: () => Promise<unknown>): void {
  lastOperation = lastOperation.then(operation).catch(console.warn);
}

/** The service also runs without the permission, but Android then hides its notification. */
async function requestNotifications(permissions: Permissions): Promise<void> {
  if ((await permissions.getStatus('notifications')) === 'requestable') {
    await permissions.requestPermission('notifications');
  }
}

/**
 * Keeps location updates, timers and the network running while another Android
 * app is in front. Returns the function that stops the service.
 */
export function startForegroundService(
  notification: TrackingOptions['notification'],
  permissions: Permissions,
): () => void {
  // Android throws when a location service starts in the background. A repeated start only updates the notification.
  async function startIfVisible(): Promise<void> {
    if (AppState.currentState !== 'active') {
      return;
    }
    await notifee.displayNotification({
      id: 'tracking',
      ...notification,
      android: {
        ...getAndroidOptions('tracking'),
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        ],
        autoCancel: false,
        ongoing: true,
      },
    });
  }

  enqueueOperation(startIfVisible);
  enqueueOperation(() => requestNotifications(permissions));
  const subscription = AppState.addEventListener('change', () =>
    enqueueOperation(startIfVisible),
  );
  return () => {
    subscription.remove();
    enqueueOperation(() => notifee.stopForegroundService());
  };
}
