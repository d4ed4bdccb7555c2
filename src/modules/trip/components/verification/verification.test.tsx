import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createLocalFile } from '../../../../../dev/api/local-file';
import {
  chooseOption,
  openStop,
  pickUpEveryone,
  pressButton,
  waitForSheetToClose,
} from '../../../../../dev/jest/driver-steps';
import { lightColors } from '../../../../shared/theme';

const withFace = { face: createLocalFile('face.jpg', 'image/jpeg', 'face') };
const queryOverride = () =>
  screen.queryByRole('button', { name: 'Manual override' });

async function openVerification(scenario, stopIndex) {
  const harness = await openStop(scenario, stopIndex);
  await pressButton('Verify: Margaret Ellis');
  await screen.findByRole('radio', { name: 'QR' });
  return harness;
}

async function openFaceCheck() {
  const harness = await openVerification({ passengers: [withFace] });
  await chooseOption('Face');
  return harness;
}

describe('cards', () => {
  test("acceptance check 4: the passenger's own QR makes them Picked Up, in green, and tells the family", async () => {
    const { organisation, run, server, device } = await openVerification();
    const family = await organisation.createFamilyMember([run.passengers[0]]);

    await device.holdUpCard(run.passengers[0].qrToken);
    await waitForSheetToClose();

    expect(screen.getByText('Picked Up')).toHaveStyle({
      color: lightColors.success,
    });
    expect(server.state.notices).toMatchObject([
      { userId: family.id, notice: { kind: 'pickedUp' } },
    ]);
  });

  test('acceptance check 5: another passenger\'s QR gives "Wrong passenger" and changes no status', async () => {
    const { run, device, expectEvents } = await openVerification();

    await device.holdUpCard(run.passengers[1].qrToken);

    expect(await screen.findByText('Wrong passenger')).toBeVisible();
    await expectEvents([{ result: 'fail' }]);
    expect((await run.fetchTrip()).statuses).toMatchObject([
      { status: 'Pending' },
      { status: 'Pending' },
    ]);
  });

  test('acceptance check 7: the bound NFC card at drop-off gives Dropped Off with a time stamp', async () => {
    const { run, device } = await openVerification(
      { passengers: [{ nfcUid: '04A1B2C3' }], prepare: pickUpEveryone },
      1,
    );
    await chooseOption('NFC');

    await device.tapNfcCard('04A1B2C3');
    await waitForSheetToClose();

    expect(screen.getByText('Dropped Off')).toBeVisible();
    expect(screen.getByText('8:00 · NFC card')).toBeVisible();
    expect((await run.fetchTrip()).statuses).toMatchObject([
      {
        status: 'DroppedOff',
        dropoffAt: expect.stringContaining('2027-01-11T13:00'),
      },
    ]);
  });

  test.each([
    ['the right code', 0, 'success'],
    ['a wrong code', 1, 'fail'],
  ])('30 frames with %s give one event', async (_, passengerIndex, result) => {
    const { run, device, advanceTime, expectEvents } = await openVerification();

    await device.holdUpCard(run.passengers[passengerIndex].qrToken, 30);
    await advanceTime(2000);

    await expectEvents([{ result }]);
  });

  test('a scan shows its result while the server has not answered', async () => {
    const { run, server, device } = await openVerification();
    server.holdRequests('POST /trips/*/events');

    await device.holdUpCard(run.passengers[0].qrToken);

    expect((await device.getState()).haptics).toEqual(['success']);
  });

  test('a scan shows success only once it is on disk', async () => {
    const { run, device } = await openVerification();
    await device.goOffline();
    const finishers = [];
    const setItem = jest
      .spyOn(AsyncStorage, 'setItem')
      .mockImplementation(
        () => new Promise(resolve => finishers.push(resolve)),
      );

    await device.holdUpCard(run.passengers[0].qrToken);
    const hapticsBeforeWrite = (await device.getState()).haptics;
    await act(async () => finishers.forEach(finish => finish()));
    setItem.mockRestore();

    expect(hapticsBeforeWrite).toEqual([]);
    expect((await device.getState()).haptics).toEqual(['success']);
  });

  test.each(['failNfcRead', 'cancelNfcRead'])(
    '%s is no failed attempt',
    async interruption => {
      const { device, expectEvents } = await openVerification({
        passengers: [{ nfcUid: '04A1B2C3' }],
      });
      await chooseOption('NFC');

      await device[interruption]();
      await pressButton('Read again');
      await device.tapNfcCard('04A1B2C3');

      await expectEvents([{ result: 'success' }]);
    },
  );

  test('a phone without NFC hides the method', async () => {
    await openVerification({ device: { nfcAvailability: 'unsupported' } });

    await waitFor(() =>
      expect(
        screen.queryByRole('radio', { name: 'NFC' }),
      ).not.toBeOnTheScreen(),
    );
  });

  test('NFC that is switched off leads to its settings', async () => {
    const { device } = await openVerification({
      device: { nfcAvailability: 'disabled' },
    });

    await chooseOption('NFC');
    await pressButton('Open phone settings');

    expect((await device.getState()).openedSettings).toEqual(['nfc']);
  });
});

describe('face', () => {
  test('acceptance check 6: a score of 0.6 fails, and the third failure offers an override with a reason', async () => {
    const { server, expectEvents } = await openFaceCheck();
    server.state.faceScore = 0.6;

    for (const attempt of [1, 2, 3]) {
      expect(queryOverride()).not.toBeOnTheScreen();
      await pressButton('Check face');
      await screen.findByText(new RegExp(`Attempt ${attempt} of 3`));
    }
    await pressButton('Manual override');
    expect(
      screen.getByRole('button', { name: 'Confirm pickup' }),
    ).toBeDisabled();
    await chooseOption('Card forgotten or lost');
    await pressButton('Confirm pickup');

    await expectEvents([
      ...Array(3).fill({ method: 'face', result: 'fail', score: 0.6 }),
      {
        method: 'manual',
        reason: 'Card forgotten or lost',
        flags: ['override'],
      },
    ]);
  });

  test('a score of exactly 0.80 passes', async () => {
    const { server, expectEvents } = await openFaceCheck();
    server.state.faceScore = 0.8;

    await pressButton('Check face');

    await expectEvents([{ method: 'face', result: 'success', score: 0.8 }]);
  });

  test('a frame without a face is a failed attempt with a hint', async () => {
    const { server, expectEvents } = await openFaceCheck();
    server.state.faceScore = 0;

    await pressButton('Check face');

    expect(await screen.findByText('No face found')).toBeVisible();
    await expectEvents([{ result: 'fail' }]);
  });

  test.each(['holdRequests', 'failRequests'])(
    '%s on the match needs a connection, counts no attempt and deletes the frame',
    async fault => {
      const { server, device, advanceTime, expectEvents } =
        await openFaceCheck();
      server[fault]('POST /faces/match');

      await pressButton('Check face');
      await advanceTime(16_000);

      expect(screen.getByText('Face needs connection')).toBeVisible();
      expect((await device.getState()).deletedFiles).toHaveLength(1);
      await expectEvents([]);
    },
  );

  test('without a reference the method is disabled and says why', async () => {
    await openVerification();

    expect(screen.getByRole('radio', { name: 'Face' })).toBeDisabled();
    expect(
      screen.getByText('No face is saved for this passenger'),
    ).toBeVisible();
  });
});

describe('override', () => {
  test('"No card" opens the face check while that is available', async () => {
    await openVerification({ passengers: [withFace] });

    await pressButton('No card');

    expect(
      await screen.findByRole('button', { name: 'Check face' }),
    ).toBeVisible();
    expect(queryOverride()).not.toBeOnTheScreen();
  });

  test('"No card" opens the override when face needs a connection', async () => {
    const { device } = await openVerification({ passengers: [withFace] });
    await device.goOffline();

    await pressButton('No card');

    expect(await screen.findByText('Is this Margaret Ellis?')).toBeVisible();
  });

  test('"No card" opens the override when the camera has failed', async () => {
    const { device } = await openVerification({ passengers: [withFace] });
    await waitFor(async () =>
      expect((await device.getState()).isScanning).toBe(true),
    );
    await device.failCamera();

    await pressButton('No card');

    expect(await screen.findByText('Is this Margaret Ellis?')).toBeVisible();
  });

  test('a denied camera disables QR and face, and leaves NFC and the override', async () => {
    await openVerification({
      passengers: [withFace],
      device: { permissions: { camera: 'denied' } },
    });

    expect(
      await screen.findByRole('button', { name: 'Manual override' }),
    ).toBeEnabled();
    expect(screen.getByRole('radio', { name: 'QR' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Face' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'NFC' })).toBeChecked();
  });

  test('failures count across methods and across a restart without a network', async () => {
    const { device, restartApp } = await openVerification();
    await device.goOffline();
    await device.holdUpCard('another card');
    await pressButton('Try again');
    await device.holdUpCard('another card');

    await restartApp();
    await pressButton('Continue trip');
    await pressButton('Verify: Margaret Ellis');
    await chooseOption('NFC');
    await device.tapNfcCard('04FFFFFF');

    expect(
      await screen.findByRole('button', { name: 'Manual override' }),
    ).toBeVisible();
  });
});
