import { createCsvFile, test } from '../support/passengers';
import { expect } from '../support/test';

test('import', async ({ captureScreen, organisation, phone, screens, t }) => {
  const passenger = await organisation.createPassenger();
  await screens.openList({
    spreadsheet: createCsvFile(['Reference,Days', 'C-104,Mon']),
  });
  await screens.getButton(t('passenger.import.title')).click();
  await captureScreen('introduction');

  await screens.getButton(t('passenger.import.choose')).click();
  await expect(
    screens.getText(t('passenger.import.error.missing_columns')),
  ).toBeVisible();
  await captureScreen('refused');

  await phone.device.setState({
    spreadsheet: createCsvFile([
      'Name;Assistance;Days;Allergies',
      `${passenger.name};walker;Mon, Wed;`,
      'José Núñez;;Mon-Fri;Nuts',
      'Walter Chen;;sometimes;',
      'Edith Brown;wheelchair;;',
    ]),
  });
  await screens.getButton(t('passenger.import.choose')).click();
  const importButton = screens.getButton(
    t('passenger.import.confirm', { count: 3 }),
  );
  await expect(importButton).toBeVisible();
  await captureScreen('preview');

  await importButton.click();
  await expect(screens.getButton(t('common.done'))).toBeVisible();
  await captureScreen('result');

  await screens.getButton(t('common.done')).click();
  await screens.getButton(t('passenger.import.title')).click();
  await phone.holdRequests('POST /passengers/import');
  await screens.getButton(t('passenger.import.choose')).click();
  await captureScreen('progress');
});
