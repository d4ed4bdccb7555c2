import {
  chooseOption,
  getButton,
  getVisibleText,
  pickValue,
} from './support/controls';
import { recordRefusedEvent, waitForSharedFile } from './support/dispatch';
import { expect, test } from './support/test';

async function openHistory(phone, organisation) {
  await phone.openApp(organisation.coordinator);
  await phone.page.getByRole('tab', { name: 'History' }).click();
}

async function openRecord(phone, organisation) {
  await openHistory(phone, organisation);
  await getButton(phone.page, 'Northside').click();
}

async function createCompletedTrip(organisation, fields = {}) {
  const run = await organisation.createTrip(fields);
  await run.completeTrip();
  return run;
}

async function createStartedTrip(organisation) {
  const run = await organisation.createTrip();
  await run.startTrip();
  return run;
}

const getTripCards = page =>
  page.getByRole('button', { name: /\d passengers?/ });

test('History leaves out trips that are still to come', async ({
  organisation,
  page,
  phone,
}) => {
  await createCompletedTrip(organisation);
  await organisation.createTrip({ name: 'Hillside' });

  await openHistory(phone, organisation);

  await expect(getTripCards(page)).toHaveText([/Northside/]);
});

test.describe('filters', () => {
  test.beforeEach(async ({ organisation, phone, page }) => {
    await createCompletedTrip(organisation, { date: organisation.getDate(-3) });
    await createCompletedTrip(organisation, { name: 'Hillside' });
    await openHistory(phone, organisation);
    await expect(getTripCards(page)).toHaveCount(2);
  });

  test('by date', async ({ organisation, page }) => {
    await getButton(page, 'Dates').click();
    await pickValue(page, 'First day', organisation.getDate(-4));
    await pickValue(page, 'Last day', organisation.getDate(-3));
    await getButton(page, 'Show trips').click();

    await expect(getTripCards(page)).toHaveText([/Northside/]);
  });

  test('by driver', async ({ page }) => {
    await chooseOption(page, 'Driver', 'Daniel Reyes');

    await expect(getTripCards(page)).toHaveText([/Northside/]);
  });

  test('by passenger', async ({ page }) => {
    await chooseOption(page, 'Passenger', 'Rosa Marín');

    await expect(getTripCards(page)).toHaveText([/Hillside/]);
  });
});

test('scrolling loads the next page', async ({ organisation, page, phone }) => {
  const { route, driver } = await organisation.createTrip({
    date: organisation.getDate(-1),
  });
  await organisation.createTrip({
    name: 'Hillside',
    date: organisation.getDate(-2),
  });
  await Promise.all(
    Array.from({ length: 50 }, () =>
      organisation.createTrip({
        route,
        driver,
        date: organisation.getDate(-1),
      }),
    ),
  );
  await openHistory(phone, organisation);
  await getTripCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, 'Hillside')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('an override is flagged in History, with its reason', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createStartedTrip(organisation);
  await run.pickUp(run.getPassenger(0), {
    method: 'manual',
    reason: 'Card left indoors',
  });
  await openHistory(phone, organisation);
  await expect(getButton(page, 'Northside')).toContainText('1 flagged');

  await getButton(page, 'Northside').click();

  await expect(page.getByText('Manual override')).toBeVisible();
  await expect(page.getByText('Reason: Card left indoors')).toBeVisible();
});

test('a failed check shows its method and stop', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createStartedTrip(organisation);
  await run.pickUp(run.getPassenger(0), {
    result: 'fail',
    credential: 'another-card',
  });

  await openRecord(phone, organisation);

  await expect(page.getByText('Pickup check failed')).toBeVisible();
  await expect(page.getByText('QR code · 48 Alder Street')).toBeVisible();
});

test('a refused event is marked with its cause', async ({
  organisation,
  page,
  phone,
}) => {
  await recordRefusedEvent(await createStartedTrip(organisation), 0);

  await openRecord(phone, organisation);

  await expect(page.getByText('Drop-off refused')).toBeVisible();
  await expect(
    page.getByText("The passenger's status had already changed."),
  ).toBeVisible();
});

test('an ended trip shows its vehicle check and who was not picked up', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createStartedTrip(organisation);
  await run.markAbsent(run.getPassenger(0));
  await run.endTrip();

  await openRecord(phone, organisation);

  await expect(
    page.getByText(/Vehicle checked empty at \d+:\d\d/),
  ).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'Not picked upHarold Okafor',
  );
});

test("an event's place opens on a map", async ({
  organisation,
  page,
  phone,
}) => {
  const run = await createStartedTrip(organisation);
  await run.pickUp(run.getPassenger(0), {
    lat: run.trip.stopSnapshot[0].lat + 0.009,
  });
  await openRecord(phone, organisation);

  await getButton(page, 'Show on the map: Margaret Ellis').click();

  await expect(page.getByLabel('Where it was recorded')).toBeVisible();
  await expect(page.getByText('1.0 km from the stop')).toBeVisible();
});

test('a correction note is added for a passenger', async ({
  organisation,
  page,
  phone,
}) => {
  await createCompletedTrip(organisation);
  await openRecord(phone, organisation);

  await getButton(page, 'Add note').click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Boarded at the side door.');
  await chooseOption(page, 'About', 'Harold Okafor');
  await getButton(page, 'Save note').click();

  await expect(
    getVisibleText(page, 'Harold OkaforBoarded at the side door.'),
  ).toBeVisible();
});

test('closing a half-written note asks first', async ({
  organisation,
  page,
  phone,
}) => {
  await createCompletedTrip(organisation);
  await openRecord(phone, organisation);
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Half written');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'Half written',
  );
});

test("a trip's CSV goes to the share sheet", async ({
  organisation,
  page,
  phone,
}) => {
  await createCompletedTrip(organisation);
  await openRecord(phone, organisation);

  await getButton(page, 'Export CSV').click();

  const { name, text } = await waitForSharedFile(phone);
  expect(name).toMatch(/^Northside .*\.csv$/);
  expect(text).toContain('Margaret Ellis');
});

test('the ride records hold only the chosen dates', async ({
  organisation,
  page,
  phone,
}) => {
  await createCompletedTrip(organisation, { date: organisation.getDate(-7) });
  await createCompletedTrip(organisation, {
    name: 'Hillside',
    date: organisation.getDate(-6),
  });
  await openHistory(phone, organisation);

  await getButton(page, 'Export ride records').click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await getButton(page, 'Export CSV').click();

  const { text } = await waitForSharedFile(phone);
  expect(text.match(/Northside|Hillside/g)).toEqual(['Hillside', 'Hillside']);
});
