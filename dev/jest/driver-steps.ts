import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Stop, VerificationEvent } from '../../src/core/api.generated';
import type { PassengerFields, TripFields } from '../api/organisation';
import type { TripRun } from '../api/trip-run';
import type { DeviceSetup } from '../stand-ins/device-state';
import { type AppHarness, createAppHarness } from './app-harness';

interface DriverScenario {
  type?: TripFields['type'];
  /** Two passengers, each at their own home, by default. */
  passengers?: PassengerFields[];
  device?: DeviceSetup;
  /** Acts through the API, after the trip has started and before the app opens. */
  prepare?: (run: TripRun) => Promise<unknown>;
}

export interface DriverHarness extends AppHarness {
  run: TripRun;
  /** Moves the vehicle to the stop at `stopIndex` and presses Arrived. */
  arriveAt: (stopIndex: number) => Promise<void>;
  /** Waits until the server holds exactly these events. */
  expectEvents: (expected: Partial<VerificationEvent>[]) => Promise<void>;
}

/** Also runs the promises that the press starts, such as a confirmation's. */
async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    // The handler's promise is not returned: it may wait for a later press.
    fireEvent.press(control);
  });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  await pressControl('radio', name);
}

export function waitForSheetToClose(): Promise<void> {
  return waitFor(() =>
    expect(
      screen.queryByRole('button', { name: 'Close' }),
    ).not.toBeOnTheScreen(),
  );
}

/** Opens the app on the map of a trip that is in progress. */
export async function openRunningTrip({
  type,
  passengers = [{}, {}],
  device: setup,
  prepare,
}: DriverScenario = {}): Promise<DriverHarness> {
  const harness = await createAppHarness();
  const { organisation, device, server } = harness;
  const run = await organisation.createTrip({
    type,
    passengers: await Promise.all(
      passengers.map(fields => organisation.createPassenger(fields)),
    ),
  });
  await run.startTrip();
  await prepare?.(run);
  const preparedCount = server.state.events.length;
  await harness.renderApp(run.driver, {
    ...setup,
    permissions: {
      camera: 'granted',
      location: 'granted',
      ...setup?.permissions,
    },
  });
  await pressButton('Continue trip');
  await harness.advanceTime(1);

  return {
    ...harness,
    run,
    arriveAt: async stopIndex => {
      await device.moveVehicle(run.trip.stopSnapshot[stopIndex] as Stop);
      await pressButton('Arrived');
    },
    expectEvents: expected =>
      waitFor(() =>
        expect(server.state.events.slice(preparedCount)).toMatchObject(
          expected,
        ),
      ),
  };
}

/** Opens the app on the first stop that has somebody to serve. */
export async function openStop(
  scenario: DriverScenario = {},
  stopIndex = 0,
): Promise<DriverHarness> {
  const harness = await openRunningTrip(scenario);
  await harness.arriveAt(stopIndex);
  return harness;
}

export async function pickUpEveryone(run: TripRun): Promise<void> {
  for (const passenger of run.passengers) {
    await run.pickUp(passenger);
  }
}
