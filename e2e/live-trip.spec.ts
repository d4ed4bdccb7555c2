import { getButton, getVisibleText } from './support/controls';
import {
  cancelTrip,
  getInstantFromNow,
  openBoardTrip,
  reportPosition,
  waitForSharedFile,
} from './support/dispatch';
import { expect, test } from './support/test';

async function createTripWithPickup(organisation) {
  const run = await organisation.createTrip();
  await run.startTrip(getInstantFromNow(-10));
  await run.pickUp(run.getPassenger(0));
  return run;
}

async function choosePassengerToAdd(page, passenger) {
  await getButton(page, 'Add a passenger').click();
  await page.getByRole('radio', { name: passenger.name }).click();
}

async function listPassengerNames(run) {
  return (await run.fetchTrip()).passengers.map(({ name }) => name);
}

test('a pickup shows while the trip is open', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createTripWithPickup(organisation);
  await openBoardTrip(phone, organisation, run);
  await expect(getButton(page, 'Harold Okafor')).toContainText('Pending');

  await run.pickUp(run.getPassenger(1));

  await expect(getButton(page, 'Harold Okafor')).toContainText('Picked Up');
});

test("the remaining stops show the driver's ETAs", async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createTripWithPickup(organisation);
  await reportPosition(run, { nextStopIndex: 1 });

  await openBoardTrip(phone, organisation, run);

  await expect(page.getByText(/^\d+:\d\dETA$/)).toHaveCount(2);
});

test('a position over 2 minutes old gives its age and no ETAs', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createTripWithPickup(organisation);
  await reportPosition(run, { nextStopIndex: 1, ageMinutes: 3 });

  await openBoardTrip(phone, organisation, run);

  await expect(page.getByText('—', { exact: true })).toHaveCount(2);
  await expect(
    getVisibleText(page, /Started .* seen [34] min ago/),
  ).toBeVisible();
});

test('the call button dials the driver', async ({
  organisation,
  page,
  phone,
}) => {
  await openBoardTrip(phone, organisation, await organisation.createTrip());

  await getButton(page, 'Call Daniel Reyes').click();

  expect((await phone.device.getState()).openedUrls).toEqual([
    'tel:+16175550142',
  ]);
});

test('cancelling names who is on board', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createTripWithPickup(organisation);
  await openBoardTrip(phone, organisation, run);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Cancel trip').click();
  await expect(
    page.getByText('Margaret Ellis is on board. The trip stays'),
  ).toBeVisible();
  await getButton(page, 'Cancel trip').click();

  await expect(
    getButton(page, 'Margaret Ellis is still on board'),
  ).toBeVisible();
  expect(await run.fetchTrip()).toMatchObject({
    state: 'Cancelled',
    isOpen: true,
  });
});

test('a cancelled trip lists who was not picked up', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createTripWithPickup(organisation);
  await cancelTrip(organisation, run);

  await openBoardTrip(phone, organisation, run);

  await expect(getButton(page, 'Harold Okafor')).toContainText('Not picked up');
});

test('a record on a cancelled trip is closed with a note', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createTripWithPickup(organisation);
  await cancelTrip(organisation, run);
  await openBoardTrip(phone, organisation, run);

  await getButton(page, 'Margaret Ellis is still on board').click();
  await page
    .getByRole('textbox', { name: 'Where are they now?' })
    .fill('Her son collected her.');
  await getButton(page, 'Close the record').click();

  await expect(getButton(page, 'Margaret Ellis')).toContainText('Dropped Off');
  await getButton(page, 'See the record').click();
  await expect(page.getByText('Her son collected her.')).toBeVisible();
});

test('a passenger is added for the day', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const passenger = await organisation.createPassenger();
  await openBoardTrip(phone, organisation, run);

  await choosePassengerToAdd(page, passenger);

  await expect(page.getByText('4 stops · 3 passengers')).toBeVisible();
});

test('a passenger without a home on the map joins a chosen stop', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const passenger = await organisation.createPassenger({
    homeCoordinates: undefined,
  });
  await openBoardTrip(phone, organisation, run);

  await choosePassengerToAdd(page, passenger);
  await page.getByRole('radio', { name: '12 Birch Lane' }).click();

  await expect(page.getByText('3 stops · 3 passengers')).toBeVisible();
});

test('adding a passenger of another trip moves them', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const otherRun = await organisation.createTrip({ name: 'Hillside' });
  await openBoardTrip(phone, organisation, otherRun);

  await choosePassengerToAdd(page, run.getPassenger(0));
  await getButton(page, 'Move to this trip').click();

  await expect(page.getByText('4 stops · 3 passengers')).toBeVisible();
  expect(await listPassengerNames(run)).toEqual(['Harold Okafor']);
});

test('a passenger is moved to another trip', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const otherRun = await organisation.createTrip({ name: 'Hillside' });
  await openBoardTrip(phone, organisation, run);

  await getButton(page, 'Margaret Ellis').click();
  await getButton(page, 'Move to another trip').click();
  await page.getByRole('radio', { name: 'Hillside' }).click();

  await expect(page.getByText('2 stops · 1 passenger')).toBeVisible();
  expect(await listPassengerNames(otherRun)).toContain('Margaret Ellis');
});

test('a passenger is taken off for the day', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  await openBoardTrip(phone, organisation, run);

  await getButton(page, 'Margaret Ellis').click();
  await getButton(page, 'Take off this trip').click();
  await expect(
    page.getByText('Take Margaret Ellis off this trip?'),
  ).toBeVisible();
  await getButton(page, 'Take off this trip').click();

  await expect(page.getByText('2 stops · 1 passenger')).toBeVisible();
});

test("the trip's list is shared as a PDF", async ({
  organisation,
  page,
  phone,
}) => {
  await openBoardTrip(phone, organisation, await organisation.createTrip());

  await getButton(page, 'More actions').click();
  await getButton(page, 'Print the list').click();

  const { name, text } = await waitForSharedFile(phone);
  expect(name).toMatch(/^Northside .*\.pdf$/);
  expect(text.slice(0, 5)).toBe('%PDF-');
});
