import { AppState, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import notifee from 'react-native-notify-kit';
import { createLocationTracker } from './location-tracker';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  default: { displayNotification: jest.fn(), stopForegroundService: jest.fn() },
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_LOCATION: 8 },
}));

const permissions = {
  getStatus: async () => 'requestable',
  requestPermission: jest.fn(),
};
const tracker = createLocationTracker(permissions);
const notification = { title: 'Trip in progress', body: 'Sharing' };
const coords = { latitude: 42.37, longitude: -71.1, accuracy: 8, speed: -1 };

async function startTracking(system) {
  jest.replaceProperty(Platform, 'OS', system);
  const onPosition = jest.fn();
  const stopTracking = tracker.startTracking({ notification, onPosition });
  await jest.advanceTimersByTimeAsync(0);
  const [reportPosition, reportError] = Geolocation.watchPosition.mock.lastCall;
  return { onPosition, stopTracking, reportPosition, reportError };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('an unknown speed becomes null and the time stamp becomes an integer', async () => {
  Geolocation.getCurrentPosition.mockImplementation(resolve =>
    resolve({ coords, timestamp: 1000.4 }),
  );

  expect(await tracker.getCurrentPosition()).toEqual({
    lat: 42.37,
    lng: -71.1,
    accuracyMetres: 8,
    speed: null,
    timestamp: 1000,
  });
});

test('a failed position request rejects with its message', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_resolve, reject) =>
    reject({ code: 3, message: 'timed out' }),
  );

  await expect(tracker.getCurrentPosition()).rejects.toThrow('timed out');
});

test('fixes that arrive every second are throttled', async () => {
  const { onPosition, reportPosition } = await startTracking('ios');

  [0, 1000, 2000, 3000].forEach(timestamp =>
    reportPosition({ coords, timestamp }),
  );

  expect(onPosition.mock.calls.map(([fix]) => fix.timestamp)).toEqual([
    0, 2000,
  ]);
});

test('iOS starts no foreground service', async () => {
  await startTracking('ios');

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('Android starts a location foreground service', async () => {
  await startTracking('android');

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    android: { asForegroundService: true, foregroundServiceTypes: [8] },
  });
});

test('Android requests the permission to show the notification', async () => {
  await startTracking('android');

  expect(permissions.requestPermission).toHaveBeenCalledWith('notifications');
});

test('the service does not start until the app is visible', async () => {
  AppState.currentState = 'background';
  await startTracking('android');
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;
  reportAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('the service stops only after its start has completed', async () => {
  notifee.displayNotification.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );
  const { stopTracking } = await startTracking('android');

  stopTracking();
  await jest.advanceTimersByTimeAsync(99);
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('a failed Android watch restarts without another dialog', async () => {
  const { reportError } = await startTracking('android');

  reportError({ code: 2 });
  await jest.runAllTimersAsync();

  const showsDialog = Geolocation.watchPosition.mock.calls.map(
    ([, , options]) => options.showLocationDialog,
  );
  expect(showsDialog).toEqual([true, false]);
});

test('stopping clears the watch and its pending restart', async () => {
  const { reportError, stopTracking } = await startTracking('android');
  reportError({ code: 2 });

  stopTracking();
  await jest.runAllTimersAsync();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});
