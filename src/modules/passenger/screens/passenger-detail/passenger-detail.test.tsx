import { screen, waitFor } from '@testing-library/react-native';
import { readData } from '../../../../../dev/api/client';
import { createAppHarness } from '../../../../../dev/jest/app-harness';
import {
  openPassengerDetail,
  openPassengersTab,
  pressButton,
} from '../../../../../dev/jest/passenger-steps';

test('binds nothing when two taps give different UIDs', async () => {
  const { device, server } = await openPassengerDetail();
  await pressButton(/NFC card/);

  await device.tapNfcCard('08A1B2C3');
  await device.tapNfcCard('08D4E5F6');

  expect(
    await screen.findByText('The two taps did not match'),
  ).toBeOnTheScreen();
  expect(server.listRequests('PUT /passengers/*/nfc-uid')).toEqual([]);
});

test('reads again on Retry after a reader error', async () => {
  const { device } = await openPassengerDetail();
  await pressButton(/NFC card/);
  await device.failNfcRead();

  await pressButton('Retry');
  await device.tapNfcCard('04A1B2C3');
  await device.tapNfcCard('04A1B2C3');

  expect(await screen.findByText('Linked')).toBeOnTheScreen();
});

test('stops reading when the sheet is closed', async () => {
  const { device } = await openPassengerDetail();
  await pressButton(/NFC card/);
  await device.tapNfcCard('04A1B2C3');

  await pressButton('Close');

  await waitFor(async () =>
    expect((await device.getState()).isReadingNfc).toBe(false),
  );
});

test('starts reading once NFC has been switched on in the settings', async () => {
  const { device, setAppState } = await openPassengerDetail(
    {},
    { nfcAvailability: 'disabled' },
  );
  await pressButton(/NFC card/);
  await pressButton('Open phone settings');

  await setAppState('background');
  await device.setState({ nfcAvailability: 'enabled' });
  await setAppState('active');

  expect(await screen.findByText('Tap the card')).toBeOnTheScreen();
  expect((await device.getState()).openedSettings).toEqual(['nfc']);
});

test('hides NFC on a phone without it', async () => {
  const { advanceTime } = await openPassengerDetail(
    {},
    { nfcAvailability: 'unsupported' },
  );

  await advanceTime(1000);

  expect(screen.queryByText('NFC card')).toBeNull();
});

test('disables face enrolment, with the reason, when the server has no model', async () => {
  const harness = await createAppHarness();
  await harness.organisation.createPassenger();
  const user = await readData(harness.organisation.api.GET('/users/me'));
  harness.server.stubRequests('GET /users/me', {
    ...user,
    faceMatchingAvailable: false,
  });
  await openPassengersTab(harness);

  await pressButton(/^Margaret Ellis/);

  await screen.findByText('Not switched on for your Daylift server.');
  expect(screen.queryByRole('button', { name: /Face recognition/ })).toBeNull();
});

test('opens no camera until someone is named as giving consent', async () => {
  await openPassengerDetail();
  await pressButton(/Face recognition/);

  await pressButton('Consent given');

  await screen.findByText('Fill this in.');
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});
