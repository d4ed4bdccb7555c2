import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  openRunningTrip,
  pressButton,
} from '../../../../../dev/jest/driver-steps';

async function openSummary(prepare) {
  const harness = await openRunningTrip({ prepare });
  await pressButton('More actions');
  await pressButton(/Counts, times and End trip/);
  return harness;
}

async function markEveryoneAbsent(run) {
  await Promise.all(run.passengers.map(passenger => run.markAbsent(passenger)));
}

const confirmEmptyVehicle = async () =>
  fireEvent.press(await screen.findByRole('checkbox'));

test('acceptance check 10: End trip is blocked, by name, while a passenger is Picked Up', async () => {
  const { server, advanceTime } = await openSummary(run =>
    run.pickUp(run.passengers[0]),
  );

  await pressButton('End trip');
  await advanceTime(1000);

  expect(screen.getByText('Still on board: Margaret Ellis.')).toBeVisible();
  expect(server.listRequests('POST /trips/*/end')).toEqual([]);
});

test('End trip needs the confirmation that the vehicle is empty', async () => {
  await openSummary(markEveryoneAbsent);

  await pressButton('End trip');

  expect(screen.getByText('Confirm that the vehicle is empty.')).toBeVisible();
});

test('a trip with nobody to serve ends, and tracking stops', async () => {
  const { run, device } = await openSummary(markEveryoneAbsent);

  await confirmEmptyVehicle();
  await pressButton('End trip');

  expect(await screen.findByText('Trip ended at 8:00')).toBeVisible();
  await waitFor(async () =>
    expect((await run.fetchTrip()).state).toBe('Completed'),
  );
  expect(await device.getState()).toMatchObject({
    isTracking: false,
    isKeptAwake: false,
  });
});

test('End trip names a Pending passenger, who then shows as "Not picked up"', async () => {
  await openSummary(run => run.markAbsent(run.passengers[0]));

  await confirmEmptyVehicle();
  await pressButton('End trip');
  await screen.findByText('End without Harold Okafor?');
  await pressButton('End anyway');

  expect(await screen.findByText('Not picked up')).toBeVisible();
});

test('a ride after the vehicle check needs a new check', async () => {
  const { run, advanceTime } = await openSummary(markEveryoneAbsent);
  await confirmEmptyVehicle();

  await run.pickUp(run.passengers[0]);
  await run.dropOff(run.passengers[0]);
  await advanceTime(10_000);

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a blocked End trip is announced to a screen reader', async () => {
  await openSummary(run => run.pickUp(run.passengers[0]));

  await pressButton('End trip');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Still on board: Margaret Ellis.',
  );
});
