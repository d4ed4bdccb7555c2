import { createLocalFile } from '../../dev/api/local-file';
import { expect, test } from '../support/test';

test('place picker', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  const route = await organisation.createRoute(
    await organisation.createPassengers(3),
  );
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: t('common.tabs.routes') }).click();
  await pressButton(route.name);
  await pressButton(t('route.stop.add'));
  await pressButton(t('route.source.place'));
  await captureScreen('picker-empty');

  await pressButton(t('address.picker.confirm'));
  await captureScreen('picker-invalid');

  const searchField = page.getByLabel(t('address.picker.search'));
  await searchField.fill('9 Orchard Way');
  await expect(page.getByText(t('address.search.noMatchTitle'))).toBeVisible();
  await captureScreen('picker-no-match');

  await searchField.fill('142.3, -71.1');
  await captureScreen('picker-out-of-range');

  await searchField.fill('42.3, -71.1');
  await captureScreen('picker-coordinates');

  await searchField.fill('48 Alder');
  const match = page
    .getByRole('dialog')
    .getByRole('button', { name: '48 Alder Street' });
  await expect(match).toBeVisible();
  await captureScreen('picker-matches');

  await match.click();
  await captureScreen('picker-pin');

  await phone.device.goOffline();
  await searchField.fill('12 Birch');
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();
  await captureScreen('picker-offline');
});

test('import', async ({ captureScreen, organisation, page, phone, t }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  const spreadsheet = createLocalFile(
    'millford.csv',
    'text/csv',
    'LON,LAT,NUMBER,STREET\n-71.11,42.37,12,Quarry Road\n,,7,Chapel Close',
  );
  await phone.openApp(organisation.coordinator, { spreadsheet });
  await page.getByRole('tab', { name: t('common.tabs.routes') }).click();
  await pressButton(t('address.import.title'));
  await captureScreen('import');

  await phone.failRequests('POST /addresses/import');
  await pressButton(t('address.import.choose'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('import-error');

  await phone.restoreRequests();
  await pressButton(t('address.import.choose'));
  await expect(page.getByText(t('address.import.done'))).toBeVisible();
  await captureScreen('import-result');

  await phone.holdRequests('POST /addresses/import');
  await pressButton(t('address.import.chooseAnother'));
  await expect(page.getByText(t('address.import.sending'))).toBeVisible();
  await captureScreen('import-progress');
});
