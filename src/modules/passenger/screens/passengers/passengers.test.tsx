import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAppHarness } from '../../../../../dev/jest/app-harness';
import {
  openPassengersTab,
  pressButton,
} from '../../../../../dev/jest/passenger-steps';

test('acceptance check 1: a new organisation has no passengers and an Add button', async () => {
  await openPassengersTab(await createAppHarness({ hasCentre: false }));

  expect(await screen.findByText('No passengers yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
});

test('searches without case or accents', async () => {
  const harness = await createAppHarness();
  await harness.organisation.createPassengers(3);
  await openPassengersTab(harness);

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'MARIN');

  await waitFor(() => expect(screen.queryByText('Margaret Ellis')).toBeNull());
  expect(screen.getByText('Rosa Marín')).toBeOnTheScreen();
});

test('filters the passengers without a route', async () => {
  const harness = await createAppHarness();
  const passengers = await harness.organisation.createPassengers(3);
  await harness.organisation.createRoute(passengers.slice(0, 2));
  await openPassengersTab(harness);

  fireEvent.press(await screen.findByRole('radio', { name: 'No route 1' }));

  expect(screen.getByText('Rosa Marín')).toBeOnTheScreen();
  expect(screen.queryByText('Margaret Ellis')).toBeNull();
});

test('renders only a window of 1,000 passengers', async () => {
  const harness = await createAppHarness();
  const passenger = await harness.organisation.createPassenger();
  const items = Array.from({ length: 1000 }, (_, index) => ({
    ...passenger,
    id: `id-${index}`,
  }));
  harness.server.stubRequests('GET /passengers', { items });

  await openPassengersTab(harness);

  await screen.findByText('1000 active');
  expect(screen.getAllByText(passenger.name).length).toBeLessThan(50);
});

test('loads the list on Retry after a failure', async () => {
  const harness = await createAppHarness();
  await harness.organisation.createPassenger();
  harness.server.failRequests('GET /passengers');
  await openPassengersTab(harness);
  await screen.findByText('This did not load');

  harness.server.restoreRequests();
  await pressButton('Retry');

  expect(await screen.findByText('Margaret Ellis')).toBeOnTheScreen();
});
