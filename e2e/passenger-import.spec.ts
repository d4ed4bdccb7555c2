import { createCsvFile, test } from './support/passengers';
import { expect } from './support/test';

const spreadsheet = createCsvFile([
  'Name;Assistance;Days',
  'Margaret Ellis;walker;',
  'José Núñez;;Mon-Fri',
  'Walter Chen;;sometimes',
]);

test('previews new, changed and faulty rows, and writes nothing', async ({
  organisation,
  screens,
}) => {
  const passenger = await organisation.createPassenger();
  await screens.openList({ spreadsheet });

  await screens.getButton('Import passengers').click();
  await screens.getButton('Choose a file').click();

  await expect(screens.getText('Row 2 · Changed: assistance')).toBeVisible();
  await expect(screens.getText('Row 3 · New')).toBeVisible();
  await expect(screens.getText('Row 4 · Faulty')).toContainText(
    '"sometimes" was not understood as days',
  );
  expect(await screens.fetchPassengers()).toEqual([passenger]);
});

test('imports the valid rows, which the list then shows', async ({
  screens,
}) => {
  await screens.openList({ spreadsheet });
  await screens.getButton('Import a spreadsheet').click();
  await screens.getButton('Choose a file').click();

  await screens.getButton('Import 2 passengers').click();
  await expect(screens.getText('1 faulty row was skipped')).toBeVisible();
  await screens.getButton('Done').click();

  await expect(screens.getRow('José Núñez')).toContainText('Mon to Fri');
  await expect(screens.getText('2 active')).toBeVisible();
});

test('says how to correct a file without a name column', async ({
  screens,
}) => {
  await screens.openList({
    spreadsheet: createCsvFile(['Reference,Days', 'C-104,Mon']),
  });

  await screens.getButton('Import passengers').click();
  await screens.getButton('Choose a file').click();

  await expect(screens.getText('No column of names was found')).toBeVisible();
});

test('renders only a window of a 5,000-row preview', async ({
  page,
  screens,
}) => {
  const names = Array.from(
    { length: 5000 },
    (_, index) => `Passenger ${index}`,
  );
  await screens.openList({ spreadsheet: createCsvFile(['Name', ...names]) });

  await screens.getButton('Import passengers').click();
  await screens.getButton('Choose a file').click();

  await expect(screens.getButton('Import 5000 passengers')).toBeVisible();
  expect(await page.getByText(/^Row \d+/).count()).toBeLessThan(200);
});

test('shares the template', async ({ phone, screens }) => {
  await screens.openList();

  await screens.getButton('Import passengers').click();
  await screens.getButton('Share the template').click();

  await expect
    .poll(async () => (await phone.device.getState()).sharedFiles)
    .toMatchObject([
      { name: 'Daylift passenger template.csv', mimeType: 'text/csv' },
    ]);
});
