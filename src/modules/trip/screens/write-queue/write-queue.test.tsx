import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAppHarness } from '../../../../../dev/jest/app-harness';
import {
  chooseOption,
  openStop,
  pressButton,
  waitForSheetToClose,
} from '../../../../../dev/jest/driver-steps';

const EVENTS = 'POST /trips/*/events';
const bothPickups = [
  { passengerName: 'Margaret Ellis' },
  { passengerName: 'Harold Okafor' },
];

const openCentre = () => openStop({ type: 'afternoon' });

async function scanCards({ run, device }, count) {
  await pressButton('Scan cards');
  for (const { qrToken } of run.passengers.slice(0, count)) {
    await device.holdUpCard(qrToken);
  }
  await pressButton('Close');
}

async function signIn({ server }, account) {
  fireEvent.changeText(
    await screen.findByLabelText('E-mail address'),
    account.email,
  );
  await pressButton('Send me a code');
  const codeField = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(
    codeField,
    server.state.codesByEmail.get(account.email).code,
  );
}

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('E-mail address');
}

async function openRefusedStart() {
  const harness = await createAppHarness();
  const run = await harness.organisation.createTrip();
  harness.server.failRequests('POST /trips/*/start', 409, {
    code: 'trip_already_in_progress',
    message: 'refused',
  });
  await harness.renderApp(run.driver, { acceptsPermissionPrompts: false });
  await pressButton(/Northside/);
  await pressButton('Start trip');
  await pressButton('Arrived');
  await pressButton('Yes, I am here');
  await pressButton('Mark absent: Margaret Ellis');
  await chooseOption('Unwell');
  await pressButton('Confirm absence');
  await waitForSheetToClose();
  await pressButton(/1 not accepted/);
  return harness;
}

test('acceptance check 9: two offline scans show "2 queued" and then sync exactly once', async () => {
  const harness = await openCentre();
  await harness.device.goOffline();

  await scanCards(harness, 2);
  expect(await screen.findByText('2 queued')).toBeVisible();
  await harness.device.goOnline();
  await harness.advanceTime(30_000);

  await harness.expectEvents(bothPickups);
  expect(harness.server.listRequests(EVENTS)).toHaveLength(2);
  expect(screen.queryByText(/queued/)).not.toBeOnTheScreen();
});

test('a lost reply gives one event and one notice', async () => {
  const harness = await openCentre();
  await harness.organisation.createFamilyMember(harness.run.passengers);
  harness.server.loseReplies(EVENTS, 2);

  await scanCards(harness, 1);
  await harness.advanceTime(10_000);

  expect(harness.server.listRequests(EVENTS)).toHaveLength(3);
  expect(harness.server.state.events).toHaveLength(1);
  expect(harness.server.state.notices).toHaveLength(1);
});

test('a refused event is reported by name, and the next one syncs', async () => {
  const harness = await openCentre();
  harness.server.failRequests(
    EVENTS,
    400,
    { code: 'invalid_request', message: 'refused' },
    1,
  );

  await scanCards(harness, 2);

  expect(await screen.findByText('Pickup · Margaret Ellis')).toBeVisible();
  expect(screen.getByText('Margaret is still Pending')).toBeVisible();
  await harness.expectEvents([{ passengerName: 'Harold Okafor' }]);
});

test('a refusal is shown until the driver acknowledges it', async () => {
  const harness = await openCentre();
  harness.server.failRequests(EVENTS, 409, {
    code: 'invalid_transition',
    message: 'refused',
  });
  await scanCards(harness, 1);
  await harness.advanceTime(1000);

  await harness.restartApp();
  await pressButton(/1 not accepted/);
  await pressButton('Understood');

  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('a server that never answers gives a timeout, then "1 queued"', async () => {
  const harness = await openCentre();
  harness.server.holdRequests(EVENTS);

  await scanCards(harness, 1);
  await harness.advanceTime(15_500);

  expect(screen.getByText('1 queued')).toBeVisible();
});

test.each([200, 403])(
  'an HTML page with status %i leaves the event queued',
  async status => {
    const harness = await openCentre();
    harness.server.showCaptivePortal(EVENTS, status);

    await scanCards(harness, 1);

    expect(await screen.findByText('1 queued')).toBeVisible();
  },
);

test('a return to the foreground retries at once', async () => {
  const harness = await openCentre();
  harness.server.failRequests(EVENTS);
  await scanCards(harness, 1);
  await harness.setAppState('background');
  await harness.advanceTime(20_000);
  harness.server.restoreRequests();

  await harness.setAppState('active');
  await harness.advanceTime(1);

  expect(harness.server.state.events).toHaveLength(1);
});

test("an event survives a kill right after its scan, and keeps the scan's time", async () => {
  const { run, device, restartApp, expectEvents } = await openCentre();
  await device.goOffline();
  await pressButton('Scan cards');
  await device.holdUpCard(run.passengers[0].qrToken);
  const scanTime = new Date().toISOString();

  jest.setSystemTime(Date.now() + 3_600_000);
  await restartApp();
  await device.goOnline();

  await expectEvents([{ at: scanTime }]);
});

test("one driver's queue is not sent as another, and syncs when they return", async () => {
  const harness = await openCentre();
  const otherDriver = await harness.organisation.createDriver();
  harness.server.failRequests(EVENTS);
  await scanCards(harness, 2);
  await harness.restartApp();
  await signOut();
  harness.server.restoreRequests();

  await signIn(harness, otherDriver);
  await screen.findByText('No trips assigned');
  await harness.advanceTime(5000);
  await harness.expectEvents([]);
  await signOut();
  await signIn(harness, harness.run.driver);

  await harness.expectEvents(bothPickups);
});

test("sign-out erases the cached trip, and a sent card's value with it", async () => {
  const harness = await openCentre();
  await scanCards(harness, 1);
  await harness.restartApp();

  await signOut();
  await harness.advanceTime(1000);

  const storedState = await AsyncStorage.getItem('persist:daylift');
  expect(storedState).not.toContain(harness.run.passengers[0].qrToken);
  expect(storedState).not.toContain('Margaret');
});

test('an expired session pauses the queue, and a new sign-in sends it', async () => {
  const harness = await openCentre();
  harness.server.state.userIdsByToken.delete(
    (await harness.device.getState()).token,
  );
  await scanCards(harness, 2);
  expect(await screen.findByText('2 queued')).toBeVisible();

  await pressButton(/Sign in again/);
  await signIn(harness, harness.run.driver);

  await harness.expectEvents(bothPickups);
});

test('with only a Start waiting, the banner names it', async () => {
  const { organisation, device, renderApp } = await createAppHarness();
  const run = await organisation.createTrip();
  await renderApp(run.driver);
  await pressButton(/Northside/);
  await device.goOffline();

  await pressButton('Start trip');

  expect(await screen.findByText('Trip start queued')).toBeVisible();
});

test("a refused Start holds the trip's events until a retry succeeds", async () => {
  const { server } = await openRefusedStart();
  expect(server.listRequests(EVENTS)).toEqual([]);

  server.restoreRequests();
  await pressButton('Retry');

  await waitFor(() =>
    expect(server.state.events).toMatchObject([
      { action: 'absent', refusalCode: undefined },
    ]),
  );
});

test('giving up a refused Start hands its events to the server, which stores them as refused', async () => {
  const { server } = await openRefusedStart();

  await pressButton('Give up this start');
  await pressButton('Give up');

  await waitFor(() =>
    expect(server.state.events).toMatchObject([
      { refusalCode: 'invalid_trip_state' },
    ]),
  );
});

test('a full disk gives a warning, and the event is still sent', async () => {
  const harness = await openCentre();
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const setItem = jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await scanCards(harness, 1);

  expect(
    await screen.findByText(/This phone could not save that/),
  ).toBeOnTheScreen();
  await harness.expectEvents([{ action: 'pickup' }]);
  setItem.mockRestore();
  consoleError.mockRestore();
});
