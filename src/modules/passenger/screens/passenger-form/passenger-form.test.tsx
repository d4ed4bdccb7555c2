import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAppHarness } from '../../../../../dev/jest/app-harness';
import {
  openPassengerDetail,
  openPassengersTab,
  pressButton,
} from '../../../../../dev/jest/passenger-steps';
import type { DeviceSetup } from '../../../../../dev/stand-ins/device-state';

async function openNewForm(setup?: DeviceSetup) {
  const harness = await createAppHarness();
  await openPassengersTab(harness, setup);
  await pressButton('New passenger');
  await typeName('Rosa Marín');
  return harness;
}

async function typeName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Full name'), name);
}

async function chooseLibraryPhoto() {
  await pressButton('Choose photo');
  await screen.findByLabelText('Chosen photo');
}

test('shows the QR code of the stored token after saving only a name', async () => {
  const { server } = await openNewForm();

  await pressButton('Save');

  await screen.findByLabelText('QR code of Rosa Marín');
  const value = server.state.passengers[0]?.qrToken;
  expect(screen.UNSAFE_getByProps({ value })).toBeDefined();
});

test('refuses a blank name beside the field', async () => {
  const { server } = await openNewForm();

  await typeName('  ');
  await pressButton('Save');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(server.state.passengers).toEqual([]);
});

test('saves the photo on a retry after its upload failed, and creates nobody twice', async () => {
  const { server } = await openNewForm();
  await chooseLibraryPhoto();
  server.failRequests('PUT /passengers/*/photo');
  await pressButton('Save');
  await screen.findByText('Saved, except for the photo');

  server.restoreRequests();
  await pressButton('Save');

  await screen.findByLabelText('QR code of Rosa Marín');
  expect(server.state.passengers).toMatchObject([
    { photoUrl: expect.any(String) },
  ]);
});

test('keeps an edit that was made after the reply to a creation was lost', async () => {
  const { server, advanceTime } = await openNewForm();
  server.loseReplies('POST /passengers', 1);
  await pressButton('Save');
  await advanceTime(16_000);

  await typeName('Rosa Marín Vega');
  await pressButton('Save');

  await screen.findByLabelText('QR code of Rosa Marín Vega');
  expect(server.state.passengers).toMatchObject([{ name: 'Rosa Marín Vega' }]);
});

test('sends only the fields that changed', async () => {
  const { server } = await openPassengerDetail({ notes: 'Diabetic' });
  await pressButton('Edit');

  await typeName('Peggy Ellis');
  await pressButton('Save');

  await screen.findByText('Saved');
  const requests = server.listRequests('PATCH /passengers/*');
  expect(requests.map(request => request.body)).toEqual([
    { name: 'Peggy Ellis' },
  ]);
});

test('deletes the temporary photo when the form is discarded', async () => {
  const { device } = await openNewForm();
  await chooseLibraryPhoto();
  expect((await device.getState()).deletedFiles).toEqual([]);

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(async () =>
    expect((await device.getState()).deletedFiles).toHaveLength(1),
  );
});

test('deletes the capture when its crop is cancelled', async () => {
  const { device } = await openNewForm({ cancelsCrop: true });
  await pressButton('Use camera');
  await screen.findByTestId('photo-camera');

  await pressButton('Take photo');

  await waitFor(async () =>
    expect((await device.getState()).deletedFiles).toHaveLength(1),
  );
});

test('offers the settings when the camera is refused', async () => {
  const { device } = await openNewForm({ acceptsPermissionPrompts: false });

  await pressButton('Use camera');
  await pressButton('Open phone settings');

  expect((await device.getState()).openedSettings).toEqual(['app']);
});

test('offers the settings when the library is refused', async () => {
  const { device } = await openNewForm({ canOpenLibrary: false });

  await pressButton('Choose photo');
  await pressButton(/The photo could not be opened/);

  expect((await device.getState()).openedSettings).toEqual(['app']);
});
