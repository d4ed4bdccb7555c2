import notifee from 'react-native-notify-kit';

/** Call outside React: Android can run these tasks without an activity. */
export function registerBackgroundTasks(): void {
  // The service stops when this promise settles, so only stopForegroundService ends it.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  // The library requires a handler. A press opens the app natively.
  notifee.onBackgroundEvent(async () => undefined);
}
