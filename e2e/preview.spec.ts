import { demoLogins } from '../dev/demo/logins';
import { seedDemoData } from '../dev/demo/seed';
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

test("the panel offers the cards of the demo driver's next trip", async ({
  backend,
  page,
}) => {
  await seedDemoData(backend);
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto('/');

  await page.getByRole('button', { name: demoLogins.driver }).click();

  await expect(
    page.getByRole('button', { name: 'Margaret Ellis' }),
  ).toBeVisible();
});
