import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openStop, pressButton } from '../../dev/jest/driver-steps';

async function restartWithUnreadableQueue() {
  const harness = await openStop();
  await harness.device.goOffline();
  await pressButton('Scan cards');
  await harness.device.holdUpCard(harness.run.passengers[0].qrToken);
  const storedState = await AsyncStorage.getItem('persist:daylift');
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('database is locked'));
  await harness.restartApp();
  await harness.advanceTime(1000);
  return { ...harness, storedState };
}

test('a failed read at launch leaves the stored state unchanged', async () => {
  const { storedState } = await restartWithUnreadableQueue();

  expect(screen.getByText('Daylift could not open its records')).toBeVisible();
  expect(await AsyncStorage.getItem('persist:daylift')).toBe(storedState);
});

test('Retry after a failed read sends the stored queue', async () => {
  const { device, expectEvents } = await restartWithUnreadableQueue();
  await device.goOnline();

  await pressButton('Retry');

  await expectEvents([{ action: 'pickup', passengerName: 'Margaret Ellis' }]);
});
