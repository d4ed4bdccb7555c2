import { screen } from '@testing-library/react-native';
import { createAppHarness } from '../../../dev/jest/app-harness';
import type { DeviceSetup } from '../../../dev/stand-ins/device-state';
import { POLLING_INTERVAL_MS } from '../../core/query-client';

const ON_BOARD_SENTENCE = /^Margaret is on the way/;

async function createFollowedTrip() {
  const harness = await createAppHarness();
  const run = await harness.organisation.createTrip();
  const family = await harness.organisation.createFamilyMember([
    run.getPassenger(0),
  ]);
  await run.startTrip();
  return {
    ...harness,
    pickUp: () => run.pickUp(run.getPassenger(0)),
    openApp: async (setup?: DeviceSetup) => {
      await harness.renderApp(family, setup);
      await harness.advanceTime(1000);
    },
    listDisplayedTitles: async () =>
      (await harness.device.getState()).displayedNotices.map(
        ({ title }) => title,
      ),
  };
}

test('a pickup changes the status before the next poll', async () => {
  const { openApp, pickUp } = await createFollowedTrip();
  await openApp();

  await pickUp();

  expect(await screen.findByText(ON_BOARD_SENTENCE)).toBeOnTheScreen();
});

test('a pickup shows a notification while the app is in the background', async () => {
  const { openApp, pickUp, setAppState, advanceTime, listDisplayedTitles } =
    await createFollowedTrip();
  await openApp();
  await setAppState('background');

  await pickUp();
  await advanceTime(1000);

  expect(await listDisplayedTitles()).toEqual(['Margaret was picked up']);
});

test('polling shows the notification when the socket is silent', async () => {
  const { openApp, pickUp, server, advanceTime, listDisplayedTitles } =
    await createFollowedTrip();
  await openApp();
  server.state.noticeListeners.clear();

  await pickUp();
  await advanceTime(POLLING_INTERVAL_MS + 1000);

  expect(await listDisplayedTitles()).toEqual(['Margaret was picked up']);
});

test('a notice from before the launch shows no notification', async () => {
  const { openApp, pickUp, listDisplayedTitles } = await createFollowedTrip();
  await pickUp();

  await openApp();

  expect(await listDisplayedTitles()).toEqual([]);
});

test('a refused permission leaves the screen polling', async () => {
  const { openApp, pickUp, server, advanceTime, listDisplayedTitles } =
    await createFollowedTrip();
  await openApp({ acceptsPermissionPrompts: false });
  server.state.noticeListeners.clear();

  await pickUp();
  await advanceTime(POLLING_INTERVAL_MS);

  expect(await screen.findByText(ON_BOARD_SENTENCE)).toBeOnTheScreen();
  expect(await listDisplayedTitles()).toEqual([]);
});

test('registers the push id with the server', async () => {
  const { openApp, server, device } = await createFollowedTrip();

  await openApp();

  const { pushId } = await device.getState();
  expect(
    server.listRequests('PATCH /users/me').map(({ body }) => body),
  ).toContainEqual({ pushId });
});
