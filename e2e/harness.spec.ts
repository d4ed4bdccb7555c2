import { expect, test } from './support/test';

test('a restart without a network keeps the session', async ({
  organisation,
  page,
  phone,
}) => {
  await phone.openApp(organisation.coordinator);
  await expect(page.getByRole('tab', { name: 'Passengers' })).toBeVisible();

  await phone.device.goOffline();
  await phone.restartApp();

  await expect(page.getByRole('tab', { name: 'Passengers' })).toBeVisible();
});
