import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAppHarness } from '../../../../../dev/jest/app-harness';

async function openFamilySettings() {
  const harness = await createAppHarness();
  const passenger = await harness.organisation.createPassenger();
  await harness.renderApp(
    await harness.organisation.createFamilyMember([passenger]),
  );
  fireEvent.press(await screen.findByRole('tab', { name: /Settings/ }));
  return harness;
}

test("the app follows the phone's language by default", async () => {
  const { renderApp } = await createAppHarness();

  await renderApp(undefined, { languageCodes: ['ca', 'es', 'en'] });

  expect(await screen.findByLabelText('Correo electrónico')).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const { restartApp, advanceTime } = await openFamilySettings();
  fireEvent.press(await screen.findByRole('radio', { name: /Español/ }));
  await advanceTime(500);

  await restartApp();

  expect(await screen.findByRole('tab', { name: /Ajustes/ })).toBeOnTheScreen();
});

test('the chosen language is sent to the server', async () => {
  const { server } = await openFamilySettings();

  fireEvent.press(await screen.findByRole('radio', { name: /Español/ }));

  await waitFor(() =>
    expect(
      server.listRequests('PATCH /users/me').map(request => request.body),
    ).toContainEqual({ language: 'es' }),
  );
});

test('a notice toggle moves back when its request fails', async () => {
  const { server } = await openFamilySettings();
  server.failRequests('PATCH /users/me');

  fireEvent.press(await screen.findByRole('switch', { name: /Running late/ }));

  await screen.findByText(/Daylift had a problem/);
  expect(
    await screen.findByRole('switch', { name: /Running late/, checked: true }),
  ).toBeOnTheScreen();
});

test('signing out without a network erases the token', async () => {
  const { device } = await openFamilySettings();
  await device.goOffline();

  fireEvent.press(await screen.findByRole('button', { name: /Sign out/ }));
  await screen.findByText('Sign out of Daylift?');
  fireEvent.press(screen.getAllByRole('button', { name: /Sign out/ }).at(-1));

  await screen.findByLabelText('E-mail address');
  expect((await device.getState()).token).toBeNull();
});
