import { screen, waitFor } from '@testing-library/react-native';
import { createAppHarness } from '../../../../../dev/jest/app-harness';
import {
  chooseOption,
  openRunningTrip,
  openStop,
  pressButton,
} from '../../../../../dev/jest/driver-steps';

const METRES_PER_DEGREE = 111_195;
const firstHome = { lat: 42.3921, lng: -71.1312 };
const placeSouth = metres => ({
  ...firstHome,
  lat: firstHome.lat - metres / METRES_PER_DEGREE,
});

test('acceptance check 11: without location the trip runs, ETAs show "—" and Arrived asks', async () => {
  const { organisation, renderApp } = await createAppHarness();
  const run = await organisation.createTrip();
  await renderApp(run.driver, { acceptsPermissionPrompts: false });
  await pressButton(/Northside/);

  await pressButton('Start trip');

  expect(await screen.findByText('Stop 1 of 3')).toBeVisible();
  await waitFor(async () =>
    expect((await run.fetchTrip()).state).toBe('InProgress'),
  );
  expect(screen.getByText('—')).toBeVisible();
  await pressButton('Arrived');
  await pressButton('Yes, I am here');
  expect(await screen.findByText('Pickup · 0 of 1 done')).toBeVisible();
});

test('denied location leads to the system settings', async () => {
  const { device } = await openRunningTrip({
    device: { permissions: { location: 'denied' } },
  });

  await pressButton(/Location is off/);

  expect((await device.getState()).openedSettings).toEqual(['app']);
});

test('the next stop shows its ETA at 30 km/h and its distance', async () => {
  await openRunningTrip({ device: { position: placeSouth(2600) } });

  expect(await screen.findByText('5 min · 2.6 km')).toBeVisible();
  expect(screen.getByText('8:05')).toBeVisible();
});

test('Arrived opens the stop at once within 150 m', async () => {
  await openRunningTrip({ device: { position: placeSouth(140) } });

  await pressButton('Arrived');

  expect(await screen.findByText('Pickup · 0 of 1 done')).toBeVisible();
});

test.each([
  ['160 m away', placeSouth(160)],
  ['10 minutes old and 50 m away', { ...placeSouth(50), ageMs: 600_000 }],
  ['accurate to only 200 m', { ...placeSouth(50), accuracyMetres: 200 }],
])(
  'Arrived asks for confirmation with a fix that is %s',
  async (_, position) => {
    await openRunningTrip({ device: { position } });

    await pressButton('Arrived');

    expect(
      await screen.findByText('Are you at 48 Alder Street?'),
    ).toBeVisible();
  },
);

test("the Google Maps link holds the stop's coordinates, also in Spanish", async () => {
  const { device, restartApp } = await openRunningTrip({
    passengers: [{ homeCoordinates: { lat: 40.7128, lng: -74.006 } }],
  });
  await device.setState({ languageCodes: ['es'] });
  await restartApp();
  await pressButton('Continuar viaje');

  await pressButton('Navegar con Google Maps');

  expect((await device.getState()).openedUrls).toEqual([
    'https://www.google.com/maps/dir/?api=1&destination=40.712800%2C-74.006000&travelmode=driving&dir_action=navigate',
  ]);
});

test('the position is sent every 15 s with the ETAs, also in the background', async () => {
  const { run, server, advanceTime, setAppState } = await openRunningTrip();

  await setAppState('background');
  await advanceTime(31_000);

  const bodies = server
    .listRequests('POST /trips/*/position')
    .map(({ body }) => body);
  const times = bodies.map(({ at }) => Date.parse(at));
  expect(times.map(time => Math.round((time - times[0]) / 1000))).toEqual([
    0, 15, 30,
  ]);
  expect(bodies[0].stopEtas.map(({ stopId }) => stopId)).toEqual(
    run.trip.stopSnapshot.map(({ id }) => id),
  );
});

test('a speed and a longitude of 0 are sent', async () => {
  const { server } = await openRunningTrip({
    device: { position: { lat: 51.48, lng: 0, speed: 0 } },
  });

  await waitFor(() =>
    expect(server.listRequests('POST /trips/*/position')).toMatchObject([
      { body: { lng: 0, speed: 0 } },
    ]),
  );
});

test('an older fix does not replace a newer one', async () => {
  const { device } = await openRunningTrip({
    device: { position: placeSouth(1000) },
  });

  await device.moveVehicle({ ...placeSouth(3000), ageMs: 30_000 });

  expect(screen.getByText('2 min · 1.0 km')).toBeVisible();
});

test('the driver can make a later stop the next', async () => {
  await openRunningTrip();

  await pressButton('More actions');
  await pressButton(/All stops/);
  await pressButton('12 Birch Lane');
  await pressButton('Make this the next stop');

  expect(await screen.findByText('Stop 2 of 3')).toBeVisible();
});

test('the stop of an absent passenger is skipped', async () => {
  await openRunningTrip({ prepare: run => run.markAbsent(run.passengers[0]) });

  expect(screen.getByText('Stop 2 of 3')).toBeVisible();
});

test('a cold start without a network resumes at the stop that the driver was at', async () => {
  const { device, restartApp, advanceTime } = await openStop();
  await pressButton('Mark absent: Margaret Ellis');
  await chooseOption('Unwell');
  await pressButton('Confirm absence');
  await advanceTime(1);

  await device.goOffline();
  await restartApp();
  await pressButton('Continue trip');

  expect(await screen.findByText('Pickup · 1 of 1 done')).toBeVisible();
});

test('a cancelled trip leads only to the drop-off of those on board', async () => {
  const { server, advanceTime } = await openRunningTrip({
    prepare: run => run.pickUp(run.passengers[0]),
  });

  server.state.trips[0].state = 'Cancelled';
  await advanceTime(10_000);

  expect(
    screen.getByText('Still to drop off: Margaret Ellis. Pick up nobody else.'),
  ).toBeVisible();
  expect(screen.getByText('Stop 3 of 3')).toBeVisible();
});

test('a trip that is given to another driver closes, and tracking stops', async () => {
  const { organisation, server, device, advanceTime } = await openRunningTrip();

  server.state.trips[0].driverId = (await organisation.createDriver()).id;
  await advanceTime(10_000);

  expect(screen.getByText('This trip is no longer yours')).toBeVisible();
  expect(await device.getState()).toMatchObject({
    isTracking: false,
    isKeptAwake: false,
  });
});

test('directions stay available after an early Arrived', async () => {
  const { arriveAt, device } = await openRunningTrip();
  await arriveAt(0);
  await pressButton('Back');

  await pressButton('Navigate in Google Maps');

  expect((await device.getState()).openedUrls).toHaveLength(1);
});
