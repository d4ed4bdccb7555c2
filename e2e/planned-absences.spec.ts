import { readData, withId } from '../dev/api/client';
import { test } from './support/passengers';
import { expect } from './support/test';

test('plans an absence, which the list shows under Away today', async ({
  organisation,
  page,
  screens,
}) => {
  const passenger = await organisation.createPassenger();
  await organisation.createPassenger();
  await screens.openDetail(passenger);

  await screens.getRow('Plan an absence').click();
  await screens.pickDate('Last day away', organisation.getDate(5));
  await page.getByRole('radio', { name: 'Morning' }).click();
  await screens.getButton('Save').click();
  await screens.getButton('Back').click();
  await page.getByRole('radio', { name: 'Away today 1' }).click();

  await expect(screens.getRow(passenger.name)).toContainText(
    'Away mornings until',
  );
  await expect(screens.getRow('Harold Okafor')).toBeHidden();
  expect(
    (await screens.fetchPassenger(passenger)).plannedAbsences,
  ).toMatchObject([
    {
      startDate: organisation.getDate(),
      endDate: organisation.getDate(5),
      period: 'morning',
    },
  ]);
});

test('refuses a last day before the first', async ({
  organisation,
  screens,
}) => {
  await screens.openDetail(await organisation.createPassenger());

  await screens.getRow('Plan an absence').click();
  await screens.pickDate('First day away', organisation.getDate(5));
  await screens.pickDate('Last day away', organisation.getDate(2));
  await screens.getButton('Save').click();

  await expect(
    screens.getText('The last day cannot be before the first.'),
  ).toBeVisible();
});

test('keeps an edit that was made after a lost reply', async ({
  organisation,
  page,
  phone,
  screens,
}) => {
  const passenger = await organisation.createPassenger();
  await screens.openDetail(passenger);
  await screens.getRow('Plan an absence').click();
  await phone.loseReplies('POST /passengers/*/absences');
  await screens.getButton('Save').click();
  await expect(screens.getText('could not be reached')).toBeVisible();
  await phone.restoreRequests();

  await page.getByRole('radio', { name: 'Afternoon' }).click();
  await screens.getButton('Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(
    (await screens.fetchPassenger(passenger)).plannedAbsences,
  ).toMatchObject([{ period: 'afternoon' }]);
});

test('removes an absence', async ({ organisation, screens }) => {
  const passenger = await organisation.createPassenger();
  const date = organisation.getDate(1);
  await readData(
    organisation.api.POST('/passengers/{id}/absences', {
      ...withId(passenger.id),
      body: { startDate: date, endDate: date, period: 'both' },
    }),
  );
  await screens.openDetail(passenger);

  await screens.getRow('Remove the absence').click();
  await screens.getButton('Remove').click();

  await expect(screens.getRow('Remove the absence')).toBeHidden();
  expect((await screens.fetchPassenger(passenger)).plannedAbsences).toEqual([]);
});

test('a tap beside an edited absence asks before discarding it', async ({
  organisation,
  page,
  screens,
}) => {
  await screens.openDetail(await organisation.createPassenger());
  await screens.getRow('Plan an absence').click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  await page.getByLabel('Note (optional)').fill('Hospital stay');

  await page.getByRole('dialog').click({ position: { x: 200, y: 100 } });
  await screens.getButton('Keep editing').click();

  await expect(page.getByLabel('Note (optional)')).toBeInViewport();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Hospital stay');
});
