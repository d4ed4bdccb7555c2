import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the system status %s is %s', async (systemStatus, expected) => {
  check.mockResolvedValue(systemStatus);

  expect(await createPermissions().getStatus('camera')).toBe(expected);
});

test.each([
  ['denied', 'denied'],
  ['granted', 'granted'],
])(
  'after a refusal, the system status %s is %s',
  async (systemStatus, expected) => {
    const permissions = createPermissions();
    request.mockResolvedValue('blocked');
    await permissions.requestPermission('camera');

    check.mockResolvedValue(systemStatus);

    expect(await permissions.getStatus('camera')).toBe(expected);
  },
);

test('approximate location alone is a refusal', async () => {
  requestMultiple.mockResolvedValue({
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
  });

  expect(await createPermissions().requestPermission('location')).toBe(false);
});

test('a second prompt waits for the first', async () => {
  const permissions = createPermissions();
  request.mockReturnValue(new Promise(() => undefined));

  void permissions.requestPermission('camera');
  void permissions.requestPermission('location');
  await new Promise(setImmediate);

  expect(request).toHaveBeenCalledTimes(1);
  expect(requestMultiple).not.toHaveBeenCalled();
});
