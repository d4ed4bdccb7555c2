import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAppHarness } from '../../../../../dev/jest/app-harness';
import type { DeviceSetup } from '../../../../../dev/stand-ins/device-state';

const UNREAD_PICKUP = 'New: Margaret was picked up. 8:00 · Ride to the centre';

const getNoticesTab = () => screen.getByRole('tab', { name: /Notices/ });

async function openNoticesAfterPickup(setup?: DeviceSetup) {
  const harness = await createAppHarness();
  const run = await harness.organisation.createTrip();
  const family = await harness.organisation.createFamilyMember([
    run.getPassenger(0),
  ]);
  await run.startTrip();
  await run.pickUp(run.getPassenger(0));
  await harness.renderApp(family, setup);
  fireEvent.press(await waitFor(getNoticesTab));
  await screen.findByLabelText(UNREAD_PICKUP);
  return harness;
}

test('the tab counts unread notices', async () => {
  await openNoticesAfterPickup();

  await waitFor(() => expect(getNoticesTab()).toHaveTextContent(/1/));
});

test('leaving the list marks its notices as read', async () => {
  const { server } = await openNoticesAfterPickup();

  fireEvent.press(screen.getByRole('tab', { name: /Status/ }));

  await waitFor(() =>
    expect(server.state.notices[0]?.notice.readAt).toBeDefined(),
  );
  await waitFor(() => expect(getNoticesTab()).not.toHaveTextContent(/1/));
});

test('Mark all as read answers before the server does', async () => {
  const { server } = await openNoticesAfterPickup();
  server.holdRequests('POST /notices/read');

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  expect(
    await screen.findByLabelText(/^Margaret was picked up/),
  ).toBeOnTheScreen();
});

test('a notice stays unread when marking fails without a connection', async () => {
  const { device, advanceTime } = await openNoticesAfterPickup();
  await device.goOffline();

  fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));
  await advanceTime(1000);

  expect(screen.getByLabelText(UNREAD_PICKUP)).toBeOnTheScreen();
});

test('a refused permission offers the phone settings', async () => {
  const { device } = await openNoticesAfterPickup({
    permissions: { notifications: 'denied' },
  });

  fireEvent.press(
    screen.getByRole('button', { name: /Notifications are off/ }),
  );

  expect((await device.getState()).openedSettings).toHaveLength(1);
});
