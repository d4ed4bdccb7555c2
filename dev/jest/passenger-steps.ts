import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Passenger } from '../../src/core/api.generated';
import type { PassengerFields } from '../api/organisation';
import type { DeviceSetup } from '../stand-ins/device-state';
import { type AppHarness, createAppHarness } from './app-harness';

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function openPassengersTab(
  { organisation, renderApp }: AppHarness,
  setup?: DeviceSetup,
): Promise<void> {
  await renderApp(organisation.coordinator, setup);
  fireEvent.press(await screen.findByRole('tab', { name: 'Passengers' }));
}

/** Creates Margaret Ellis and opens her detail screen. */
export async function openPassengerDetail(
  fields?: PassengerFields,
  setup?: DeviceSetup,
): Promise<AppHarness & { passenger: Passenger }> {
  const harness = await createAppHarness();
  const passenger = await harness.organisation.createPassenger(fields);
  await openPassengersTab(harness, setup);
  await pressButton(/^Margaret Ellis/);
  await screen.findByText('Identification');
  return { ...harness, passenger };
}
