import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildRidesByState,
  buildSampleDay,
  type SampleState,
} from '../../../../../dev/api/sample-rides';
import { createAppHarness } from '../../../../../dev/jest/app-harness';

async function renderState(state: SampleState) {
  const harness = await createAppHarness();
  const rides = buildRidesByState(
    buildSampleDay('2027-01-11', 'America/New_York'),
    Date.now(),
  )[state];
  const { morning, afternoon } = buildSampleDay(
    '2027-01-12',
    'America/New_York',
  );
  harness.server.stubRequests('GET /family/status', {
    date: '2027-01-11',
    centreName: 'Oak Day Centre',
    centrePhone: '617 555 0100',
    passengers: [
      {
        id: 'margaret',
        name: 'Margaret Ellis',
        rides,
        upcomingRides: [morning, afternoon],
      },
    ],
  });
  await harness.renderApp(await harness.organisation.createFamilyMember([]));
  await screen.findByText('Coming days');
  return harness;
}

test.each<[SampleState, string, string]>([
  ['noTrip', 'Margaret has no ride today', 'Pickup 8:15 · Home 16:05'],
  ['planned', 'Margaret goes to Oak Day Centre today', 'Pickup planned for'],
  [
    'driverOnWay',
    'The driver is on the way to Margaret',
    'Driver: Daniel · updated just now',
  ],
  ['onBoard', 'Margaret is on the way to Oak Day Centre', 'Picked Up at 8:16'],
  [
    'withoutPosition',
    'Margaret is on the way to Oak Day Centre',
    'Driver: Daniel · no live estimate',
  ],
  [
    'interrupted',
    'Margaret is on the way to Oak Day Centre',
    'Tracking is interrupted',
  ],
  ['atCentre', 'Margaret is at Oak Day Centre', 'Dropped Off at 8:52'],
  ['toHome', 'Margaret is on the way home', '16:08'],
  ['home', 'Margaret is home', 'Met by Susan Ellis'],
  [
    'elsewhere',
    'Margaret was dropped off at another place',
    'Mount Auburn clinic',
  ],
  ['absent', 'Margaret was marked absent', 'Reason: Unwell'],
  ['away', 'Margaret is not travelling today', 'Away'],
  [
    'nobodyHome',
    'Nobody was home, so Margaret is with the driver',
    'Nobody home at 16:09',
  ],
  ['notPickedUp', 'Margaret was not picked up', 'Not picked up'],
  ['cancelled', 'Margaret’s ride to Oak Day Centre is cancelled', 'Cancelled'],
  [
    'cancelledOnBoard',
    'The ride was cancelled and Margaret is with the driver',
    'Being arranged',
  ],
])('state %s reads "%s"', async (state, sentence, detail) => {
  await renderState(state);

  expect(screen.getByRole('heading', { name: sentence })).toBeOnTheScreen();
  expect(screen.getAllByText(detail)[0]).toBeOnTheScreen();
});

test('withdraws the ETA after two minutes without a connection', async () => {
  const { device, advanceTime } = await renderState('onBoard');
  await device.goOffline();

  await advanceTime(130_000);

  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.queryByText('8:52')).toBeNull();
});

test('Call the centre opens the dialler', async () => {
  const { device } = await renderState('nobodyHome');

  fireEvent.press(screen.getByRole('button', { name: 'Call the centre' }));

  expect((await device.getState()).openedUrls).toEqual(['tel:6175550100']);
});

test('acceptance check 12: a family account sees only its linked passenger and no editing controls', async () => {
  const { organisation, renderApp } = await createAppHarness();
  const run = await organisation.createTrip();
  const family = await organisation.createFamilyMember([run.getPassenger(0)]);
  await run.startTrip();
  await run.pickUp(run.getPassenger(0));
  await run.pickUp(run.getPassenger(1));

  await renderApp(family);

  expect(await screen.findByText(/^Margaret is on the way/)).toBeOnTheScreen();
  expect(screen.queryByText(/Harold/)).toBeNull();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Call the centre' }),
  ]);
  expect(screen.getAllByRole('tab')).toHaveLength(3);
});

test('selecting another linked passenger shows their day', async () => {
  const { organisation, renderApp } = await createAppHarness();
  const run = await organisation.createTrip();
  await run.startTrip();
  await run.markAbsent(run.getPassenger(1));
  await renderApp(await organisation.createFamilyMember(run.passengers));

  fireEvent.press(await screen.findByRole('radio', { name: /Harold Okafor/ }));

  expect(
    screen.getByRole('heading', { name: 'Harold was marked absent' }),
  ).toBeOnTheScreen();
});

test('says whom to ask when no passenger is linked', async () => {
  const { organisation, renderApp } = await createAppHarness();

  await renderApp(await organisation.createFamilyMember([]));

  expect(
    await screen.findByText(/^Ask Riverside Day Centre to link/),
  ).toBeOnTheScreen();
});

test('Retry loads the status after a failure', async () => {
  const { organisation, server, renderApp } = await createAppHarness();
  server.failRequests('GET /family/status');
  await renderApp(
    await organisation.createFamilyMember([
      await organisation.createPassenger(),
    ]),
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.restoreRequests();

  fireEvent.press(retryButton);

  expect(
    await screen.findByText('Margaret has no ride today'),
  ).toBeOnTheScreen();
});
