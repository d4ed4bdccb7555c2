import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { createAndroidNfcSession } from './android-session';
import { createIosNfcSession } from './ios-session';
import { createNfcReader } from './nfc-reader';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {},
  NfcAdapter: {},
  NfcEvents: {},
  NfcTech: {},
  NfcError: jest.requireActual('react-native-nfc-manager/src/NfcError'),
}));

const UID = '04A1B2C3';

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(NfcManager, {
    start: jest.fn(),
    isSupported: jest.fn().mockResolvedValue(true),
    isEnabled: jest.fn().mockResolvedValue(true),
    requestTechnology: jest.fn(),
    restartTechnologyRequestIOS: jest.fn(),
    setAlertMessageIOS: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
    getTag: jest.fn().mockResolvedValue({ id: UID }),
    registerTagEvent: jest.fn(),
    unregisterTagEvent: jest.fn(),
    setEventListener: jest.fn(),
  });
});

afterEach(() => jest.clearAllTimers());

test.each([
  [false, false, 'unsupported'],
  [true, false, 'disabled'],
  [true, true, 'enabled'],
])(
  'supported %s and enabled %s is %s',
  async (isSupported, isEnabled, expected) => {
    NfcManager.isSupported.mockResolvedValue(isSupported);
    NfcManager.isEnabled.mockResolvedValue(isEnabled);

    const reader = createNfcReader(createAndroidNfcSession());

    expect(await reader.getAvailability()).toBe(expected);
  },
);

describe('on iOS', () => {
  let reader;
  beforeEach(() => {
    reader = createNfcReader(createIosNfcSession());
  });

  async function readWithTimers() {
    const [uid] = await Promise.all([
      reader.readUid('prompt'),
      jest.runAllTimersAsync(),
    ]);
    return uid;
  }

  test('a read 200 ms after the previous session is retried while the reader is busy', async () => {
    await reader.readUid('prompt');
    await reader.cancelRead();
    await jest.advanceTimersByTimeAsync(200);
    NfcManager.requestTechnology.mockRejectedValueOnce(
      new NfcError.SystemBusy(),
    );

    expect(await readWithTimers()).toBe(UID);
    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(3);
  });

  test('a reader that stays busy is an error', async () => {
    NfcManager.requestTechnology.mockRejectedValue(new NfcError.SystemBusy());

    await expect(readWithTimers()).rejects.toBeInstanceOf(NfcError.SystemBusy);
  });

  test('cancelling between retries opens no further session', async () => {
    NfcManager.requestTechnology.mockRejectedValueOnce(
      new NfcError.SystemBusy(),
    );
    const read = reader.readUid('prompt');
    await jest.advanceTimersByTimeAsync(100);

    await reader.cancelRead();
    await jest.runAllTimersAsync();

    expect(await read).toBeNull();
    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
  });

  test.each(['UserCancel', 'Timeout'])('%s resolves to null', async name => {
    NfcManager.requestTechnology.mockRejectedValue(new NfcError[name]());

    expect(await reader.readUid('prompt')).toBeNull();
  });

  test('consecutive reads share one system sheet', async () => {
    await reader.readUid('first');
    void reader.cancelRead();
    await reader.readUid('second');

    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
    expect(NfcManager.setAlertMessageIOS).toHaveBeenCalledWith('second');
    expect(NfcManager.cancelTechnologyRequest).not.toHaveBeenCalled();
  });

  test('a session that expires during a series is reopened', async () => {
    await reader.readUid('prompt');
    NfcManager.restartTechnologyRequestIOS.mockRejectedValue(
      new NfcError.Timeout(),
    );

    expect(await readWithTimers()).toBe(UID);
    expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(2);
  });

  test('the system sheet closes when no read follows', async () => {
    await readWithTimers();

    expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  let reader;
  beforeEach(() => {
    reader = createNfcReader(createAndroidNfcSession());
  });

  async function readCard(id) {
    const read = reader.readUid('prompt');
    await jest.advanceTimersByTimeAsync(0);
    const [, reportTag] = NfcManager.setEventListener.mock.lastCall;
    reportTag({ id });
    return read;
  }

  test('consecutive cards are read in one reader mode', async () => {
    const firstUid = await readCard('0A0B');
    await reader.cancelRead();
    const secondUid = await readCard('0C0D');

    expect([firstUid, secondUid]).toEqual(['0A0B', '0C0D']);
    expect(NfcManager.registerTagEvent).toHaveBeenCalledTimes(1);
  });

  test('cancelling a pending read resolves it to null and leaves reader mode', async () => {
    const read = reader.readUid('prompt');
    await jest.advanceTimersByTimeAsync(0);

    await reader.cancelRead();

    expect(await read).toBeNull();
    expect(NfcManager.unregisterTagEvent).toHaveBeenCalledTimes(1);
  });

  test('a read that directly follows a cancelled one enables reader mode again', async () => {
    void reader.readUid('prompt');
    await jest.advanceTimersByTimeAsync(0);
    void reader.cancelRead();

    expect(await readCard(UID)).toBe(UID);
    expect(NfcManager.registerTagEvent).toHaveBeenCalledTimes(2);
  });
});
