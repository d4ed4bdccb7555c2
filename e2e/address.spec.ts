import { createLocalFile } from '../dev/api/local-file';
import { centre } from '../dev/api/sample-data';
import { createNorthRoadRoute, test } from './support/route-test';
import { expect } from './support/test';

const SEARCH_LABEL = 'Address or coordinates';
const ADDRESS_LABEL = 'Address the driver sees';

const addressFile = createLocalFile(
  'town.csv',
  'text/csv',
  [
    'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE',
    '-71.11,42.37,12,Quarry Road,,Millford,,MA,02139',
    '-71.12,42.38,301,Mill Lane,,Millford,,MA,02139',
    ',,7,Chapel Close,,Millford,,MA,02139',
  ].join('\n'),
);

test('an imported address is found despite a typo', async ({
  editor,
  page,
  phone,
}) => {
  await editor.startRoute('Hillside');
  await phone.device.setState({ spreadsheet: addressFile });
  await editor.openPlacePicker();
  await page.getByLabel(SEARCH_LABEL).fill('12 Quary Road');
  await editor.pressButton('Import addresses');
  await editor.pressButton('Choose a file');
  await editor.pressButton('Done');
  await editor.openPlacePicker();
  await page.getByLabel(SEARCH_LABEL).fill('12 Quary Road');
  await editor.pressButton('12 Quarry Road');
  await editor.pressButton('Use this place');

  const [saved] = await editor.saveRoute();
  expect(saved!.stops[0]).toMatchObject({
    label: '12 Quarry Road',
    lat: 42.37,
    lng: -71.11,
  });
});

test('an import counts added and skipped rows', async ({
  editor,
  page,
  phone,
}) => {
  await editor.openRoutesTab();
  await phone.device.setState({ spreadsheet: addressFile });
  await editor.pressButton('Import addresses');
  await editor.pressButton('Choose a file');

  await expect(page.getByLabel('Added: 2')).toBeVisible();
  await expect(page.getByLabel('Skipped: 1')).toBeVisible();
});

test('an import names the missing columns', async ({ editor, page, phone }) => {
  await editor.openRoutesTab();
  const spreadsheet = createLocalFile(
    'town.csv',
    'text/csv',
    'NUMBER,STREET\n12,Quarry Road',
  );
  await phone.device.setState({ spreadsheet });
  await editor.pressButton('Import addresses');
  await editor.pressButton('Choose a file');

  await expect(page.getByRole('alert')).toContainText(/not found: .*LAT/i);
});

test('coordinates typed in Spanish keep their values and order', async ({
  editor,
  organisation,
  page,
  phone,
}) => {
  await organisation.createRoute([]);
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('tab', { name: 'Rutas' }).click();
  await editor.pressButton('Northside');
  await editor.pressButton('Añadir parada');
  await editor.pressButton('Otro lugar');
  await page.getByLabel('Dirección o coordenadas').fill('40.7128, -74.0060');
  await editor.pressButton('Usar estas coordenadas');
  await page.getByLabel('Dirección que ve el conductor').fill('City Hall');
  await editor.pressButton('Usar este lugar');
  await editor.pressButton('Guardar');

  await expect
    .poll(
      async () =>
        (await organisation.api.GET('/routes')).data?.items[0]?.stops[0],
    )
    .toMatchObject({ address: 'City Hall', lat: 40.7128, lng: -74.006 });
});

test('blank coordinates give an error, not a stop', async ({
  editor,
  page,
}) => {
  await editor.startRoute('Hillside');
  await editor.openPlacePicker();
  await page.getByLabel(ADDRESS_LABEL).fill('City Hall');
  await editor.pressButton('Use this place');

  await expect(page.getByRole('alert')).toContainText('Choose the place first');
  await editor.expectStops([]);
});

test('an unknown address is placed with a pin near the centre', async ({
  editor,
  page,
}) => {
  await editor.startRoute('Hillside');
  await editor.openPlacePicker();
  await page.getByLabel(SEARCH_LABEL).fill('9 Orchard Way');
  await editor.pressButton('Place it on the map yourself');
  await page.getByRole('dialog').getByTestId('map').click();
  await editor.pressButton('Use this place');

  const [saved] = await editor.saveRoute();
  expect(saved!.stops[0]).toMatchObject({
    address: '9 Orchard Way',
    lat: expect.closeTo(centre.lat, 3),
    lng: expect.closeTo(centre.lng, 3),
  });
});

test('another address does not keep the pin of the first', async ({
  editor,
  organisation,
  page,
}) => {
  await editor.openRoute(await createNorthRoadRoute(organisation, [2]));
  await editor.getStopRows().click();
  await editor.pressButton('Address and pin');
  await page.getByLabel(SEARCH_LABEL).fill('9 Orchard Way');
  await editor.pressButton('Place it on the map yourself');
  await editor.pressButton('Use this place');

  await expect(page.getByRole('alert')).toContainText('Choose the place first');
});

test('a stop can be the current position', async ({ editor, page, phone }) => {
  const position = { lat: 42.4, lng: -71.2 };
  await editor.startRoute('Hillside');
  await phone.device.moveVehicle(position);
  await editor.openPlacePicker();
  await editor.pressButton('My position');
  await expect(page.getByText('42.40000, -71.20000')).toBeVisible();
  await page.getByLabel(ADDRESS_LABEL).fill('Side gate');
  await editor.pressButton('Use this place');

  const [saved] = await editor.saveRoute();
  expect(saved!.stops[0]).toMatchObject(position);
});

test('a denied location permission is explained', async ({
  editor,
  page,
  phone,
}) => {
  await editor.startRoute('Hillside');
  await phone.device.setState({ acceptsPermissionPrompts: false });
  await editor.openPlacePicker();
  await editor.pressButton('My position');

  await expect(page.getByText('may not use your location')).toBeVisible();
});
