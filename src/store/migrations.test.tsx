import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createAppHarness } from '../../dev/jest/app-harness';
import { pressButton } from '../../dev/jest/driver-steps';
import version1State from './testdata/state-version-1.json';

// Phones hold this state. When its shape changes, add a migration and leave the file as it is.

async function launchWithState(state) {
  const harness = await createAppHarness();
  await harness.renderApp(undefined, {
    isOnline: false,
    token: 'stored-token',
  });
  // redux-persist serialises each slice, and then the whole state.
  const slices = Object.entries(state).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  await AsyncStorage.setItem(
    'persist:daylift',
    JSON.stringify(Object.fromEntries(slices)),
  );
  await harness.restartApp();
  return harness;
}

test('a version 1 state resumes its trip', async () => {
  await launchWithState(version1State);

  await pressButton('Continue trip');

  expect(await screen.findByText('7:52 · QR code')).toBeVisible();
});

test("a version 1 state's queue is sent unchanged", async () => {
  const { server, device } = await launchWithState(version1State);
  server.failRequests('GET /users/me');

  await device.goOnline();

  await waitFor(() =>
    expect(server.listRequests('POST /trips/*/events')[0].body).toEqual(
      version1State.writeQueue.writes[0].body,
    ),
  );
});
