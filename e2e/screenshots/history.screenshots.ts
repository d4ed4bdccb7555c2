import { chooseOption, getButton, pickValue } from '../support/controls';
import { recordRefusedEvent } from '../support/dispatch';
import { expect, test } from '../support/test';

test('list states', async ({ captureScreen, organisation, page, phone, t }) => {
  const openTab = async () => {
    await phone.openApp(organisation.coordinator);
    await page.getByRole('tab', { name: t('common.tabs.history') }).click();
  };
  const driver = await organisation.createDriver();
  await phone.holdRequests('GET /trips');
  await openTab();
  await captureScreen('loading');

  await phone.failRequests('GET /trips');
  await openTab();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('error');

  await phone.restoreRequests();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('history.list.emptyTitle'))).toBeVisible();
  await captureScreen('empty');

  await chooseOption(page, t('history.filter.driver'), driver.displayName);
  await expect(page.getByText(t('history.list.noMatchTitle'))).toBeVisible();
  await captureScreen('no-match');

  await getButton(page, t('history.filter.dates')).click();
  await pickValue(page, t('history.range.from'), organisation.getDate(1));
  await captureScreen('dates-invalid');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('history.export.title')).click();
  await captureScreen('export');
});

test('list and record', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  const run = await organisation.createTrip({
    passengers: await organisation.createPassengers(4),
  });
  for (const dayOffset of [-1, -2]) {
    const date = organisation.getDate(dayOffset);
    await (
      await organisation.createTrip({
        name: 'Hillside',
        type: 'afternoon',
        date,
      })
    ).completeTrip();
  }
  await run.startTrip();
  await run.pickUp(run.getPassenger(0), {
    result: 'fail',
    lat: run.trip.stopSnapshot[0].lat + 0.002,
  });
  await run.pickUp(run.getPassenger(0), {
    method: 'manual',
    reason: 'Card left indoors',
  });
  await run.pickUp(run.getPassenger(1), { lat: null, lng: null });
  await run.markAbsent(run.getPassenger(2));
  await recordRefusedEvent(run, 2);
  await run.dropOff(run.getPassenger(0));
  await run.dropOff(run.getPassenger(1), {
    dropoffLocation: 'Mount Auburn clinic',
    reason: 'Felt dizzy',
  });
  await run.endTrip();
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: t('common.tabs.history') }).click();
  await expect(getButton(page, 'Hillside')).toBeVisible();
  await captureScreen('list');

  await getButton(page, run.trip.name).click();
  await expect(getButton(page, t('history.note.add'))).toBeVisible();
  await captureScreen('record');

  await page
    .getByText(t('history.flag.otherLocation'))
    .scrollIntoViewIfNeeded();
  await captureScreen('record-events');

  await page
    .getByRole('button', { name: run.getPassenger(0).name })
    .first()
    .click();
  await captureScreen('event-map');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('history.note.add')).click();
  await page
    .getByRole('textbox')
    .fill('Her daughter rang to say that she would bring her in.');
  await captureScreen('note');
  await getButton(page, t('history.note.save')).click();
  await page
    .getByRole('heading', { name: t('history.record.notes'), exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen('record-note');
});
