import { fireEvent, screen } from '@testing-library/react-native';
import { waitForSignInCode } from '../../../dev/api/sign-in';
import { createAppHarness } from '../../../dev/jest/app-harness';

async function requestCode(email) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function typeCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

test('an invalid address is refused beside the field', async () => {
  const { renderApp } = await createAppHarness();
  await renderApp();

  await requestCode('ana@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Type an e-mail address/,
  );
});

test('a wrong code shows an error', async () => {
  const { organisation, renderApp } = await createAppHarness();
  await renderApp();
  await requestCode(organisation.coordinator.email);

  await typeCode('000000');

  expect(
    await screen.findByText('That code is wrong or has expired.'),
  ).toBeOnTheScreen();
});

test('a pasted code with a space signs in and stores the token in the keychain', async () => {
  const { organisation, server, device, renderApp } = await createAppHarness();
  const { email } = await organisation.createDriver();
  await renderApp();
  await requestCode(email);
  await screen.findByLabelText('Six-digit code');
  const code = await waitForSignInCode(server.backend, email);

  await typeCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  await screen.findByRole('button', { name: 'Settings' });
  expect((await device.getState()).token).toEqual(expect.any(String));
});

test('a new code can be requested after 30 seconds', async () => {
  const { server, renderApp, advanceTime } = await createAppHarness();
  await renderApp();
  await requestCode('ana@example.com');
  await screen.findByLabelText('Six-digit code');

  await advanceTime(31_000);
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText('A new code is on its way.');
  expect(await server.backend.listMail('ana@example.com')).toHaveLength(2);
});

test('a coordinator whose session is revoked returns to sign-in', async () => {
  const { organisation, server, renderApp } = await createAppHarness();
  server.failRequests('GET /users/me', 401, {
    code: 'unauthenticated',
    message: '',
  });

  await renderApp(organisation.coordinator);

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
