import { screen } from '@testing-library/react-native';
import { createAppHarness } from './app-harness';

test('opens signed out without an account', async () => {
  const { renderApp } = await createAppHarness();

  await renderApp();

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('stays signed in across a restart without a network', async () => {
  const { organisation, device, renderApp, restartApp } =
    await createAppHarness();
  await renderApp(organisation.coordinator);
  await screen.findByRole('tab', { name: /Passengers/ });

  await device.goOffline();
  await restartApp();

  expect(
    await screen.findByRole('tab', { name: /Passengers/ }),
  ).toBeOnTheScreen();
});
