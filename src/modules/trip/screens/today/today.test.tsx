import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLocalFile } from '../../../../../dev/api/local-file';
import { createAppHarness } from '../../../../../dev/jest/app-harness';
import {
  chooseOption,
  pressButton,
} from '../../../../../dev/jest/driver-steps';

test("acceptance check 3: Today lists the driver's trip with 3 stops", async () => {
  const { organisation, renderApp } = await createAppHarness();
  const run = await organisation.createTrip();
  await organisation.createTrip({ name: 'Southside' });

  await renderApp(run.driver);

  expect(
    await screen.findByText('Morning pickup · 8:15 · 3 stops'),
  ).toBeVisible();
  expect(screen.getByText('Northside')).toBeVisible();
  expect(screen.queryByText('Southside')).not.toBeOnTheScreen();
});

test('a driver without trips reads "No trips assigned"', async () => {
  const { organisation, renderApp } = await createAppHarness();

  await renderApp(await organisation.createDriver());

  expect(await screen.findByText('No trips assigned')).toBeVisible();
});

test('a first launch without a network does not claim that there are no trips', async () => {
  const { organisation, renderApp } = await createAppHarness();
  const run = await organisation.createTrip();

  await renderApp(run.driver, { isOnline: false });

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.queryByText('No trips assigned')).not.toBeOnTheScreen();
});

test('the date picker shows the trips of a later date', async () => {
  const { organisation, renderApp } = await createAppHarness();
  const run = await organisation.createTrip({ date: '2027-02-03' });
  await renderApp(run.driver);

  await pressButton('Choose a date');
  fireEvent.changeText(screen.getByTestId('picker-value'), '2027-02-03');
  fireEvent.press(screen.getByTestId('picker-confirm'));

  expect(await screen.findByText('Northside')).toBeVisible();
});

test("tomorrow's trip and photos are saved for offline use", async () => {
  const { organisation, device, renderApp, restartApp } =
    await createAppHarness();
  const photo = createLocalFile('photo.jpg', 'image/jpeg', 'portrait');
  const passengers = [await organisation.createPassenger({ photo })];
  const run = await organisation.createTrip({
    passengers,
    date: organisation.getDate(1),
  });
  await renderApp(run.driver);
  await waitFor(async () =>
    expect(Object.keys((await device.getState()).cachedPhotos)).toHaveLength(1),
  );

  await device.goOffline();
  await restartApp();
  await chooseOption('Tuesday 12 January');

  expect(await screen.findByText('Northside')).toBeVisible();
});

test("Start is not offered before the trip's date", async () => {
  const { organisation, renderApp } = await createAppHarness();
  const run = await organisation.createTrip({ date: organisation.getDate(1) });
  await renderApp(run.driver);

  await chooseOption('Tuesday 12 January');
  await pressButton(/Northside/);

  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  expect(
    screen.getByText('This trip can only start on Tuesday 12 January.'),
  ).toBeVisible();
});

test('a trip left open yesterday is on top, and must end before the next starts', async () => {
  const { organisation, renderApp } = await createAppHarness();
  const oldRun = await organisation.createTrip({
    name: 'Southside',
    date: organisation.getDate(-1),
  });
  await oldRun.startTrip();
  await organisation.createTrip({ driver: oldRun.driver });
  await renderApp(oldRun.driver);
  expect(
    await screen.findByText(/Still open from Sunday 10 January/),
  ).toBeVisible();

  await pressButton(/Northside/);

  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  expect(screen.getByText('End Southside first.')).toBeVisible();
});

test("a coordinator's change is pointed out", async () => {
  const { organisation, server, renderApp, advanceTime } =
    await createAppHarness();
  const run = await organisation.createTrip();
  await renderApp(run.driver);
  await pressButton(/Northside/);

  server.state.passengers[0].driverNote = 'Use the side door';
  await advanceTime(60_000);

  expect(
    screen.getByText('The needs or the note of Margaret Ellis changed.'),
  ).toBeVisible();
});
