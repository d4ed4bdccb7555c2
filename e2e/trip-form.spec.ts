import { readData } from '../dev/api/client';
import {
  chooseOption,
  getButton,
  getVisibleText,
  pickValue,
} from './support/controls';
import { openBoardTrip } from './support/dispatch';
import { expect, test } from './support/test';

async function openNewTrip(phone, organisation) {
  await phone.openApp(organisation.coordinator);
  await getButton(phone.page, 'New trip').click();
}

async function createRouteAndDriver(organisation) {
  await organisation.createRoute(await organisation.createPassengers(2));
  return organisation.createDriver();
}

async function listTrips(organisation) {
  return (await readData(organisation.api.GET('/trips'))).items;
}

test("acceptance check 3: a trip that the coordinator assigns is on the driver's Today", async ({
  organisation,
  page,
  phone,
  openOtherPhone,
}) => {
  const driver = await createRouteAndDriver(organisation);
  await organisation.createDriver();
  await openNewTrip(phone, organisation);

  await chooseOption(page, 'Driver', driver.displayName);
  await pickValue(page, 'Start time', '11:45');
  await getButton(page, 'Create trip').click();
  await expect(getVisibleText(page, '3 stops · 2 passengers')).toBeVisible();

  const driverPhone = await openOtherPhone(driver);
  await expect(getButton(driverPhone.page, 'Northside')).toContainText(
    '11:45 · 3 stops',
  );
});

test("a route's schedule fills in the driver and start time", async ({
  organisation,
  page,
  phone,
}) => {
  await createRouteAndDriver(organisation);
  const driver = await organisation.createDriver();
  await organisation.createRoute(await organisation.createPassengers(1), {
    name: 'Hillside',
    schedule: { weekdays: ['mon'], plannedStart: '11:35', driverId: driver.id },
  });
  await openNewTrip(phone, organisation);

  await chooseOption(page, 'Route', 'Hillside');

  await expect(getButton(page, /^Driver$/)).toContainText(driver.displayName);
  await expect(getButton(page, 'Start time')).toContainText('11:35');
});

test('a usual start that has passed is offered only for a later date', async ({
  organisation,
  page,
  phone,
}) => {
  await createRouteAndDriver(organisation);
  await openNewTrip(phone, organisation);
  await expect(getButton(page, 'Start time')).toContainText(/(9|10):\d\d/);

  await pickValue(page, 'Date', organisation.getDate(1));

  await expect(getButton(page, 'Start time')).toContainText('8:00');
});

test('a double-booked driver and passengers are named', async ({
  organisation,
  page,
  phone,
}) => {
  await organisation.createTrip({ plannedStart: '11:00' });
  await openNewTrip(phone, organisation);

  await pickValue(page, 'Start time', '11:05');

  await expect(
    page.getByText('Daniel Reyes is on Northside at 11:00.'),
  ).toBeVisible();
  await expect(page.getByText('2 passengers are double-booked')).toBeVisible();
});

test('a missing driver and a past date get messages beside their fields', async ({
  organisation,
  page,
  phone,
}) => {
  await createRouteAndDriver(organisation);
  await organisation.createDriver();
  await openNewTrip(phone, organisation);

  await pickValue(page, 'Date', organisation.getDate(-1));
  await getButton(page, 'Create trip').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Choose who drives this trip.',
    'Choose today or a later date.',
  ]);
});

test('the form appears once its missing driver is invited', async ({
  organisation,
  page,
  phone,
}) => {
  await organisation.createRoute(await organisation.createPassengers(1));
  await openNewTrip(phone, organisation);
  await expect(page.getByText('A trip needs a driver')).toBeVisible();

  await getButton(page, 'Invite a driver').click();
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Ana Ruiz');
  await page
    .getByRole('textbox', { name: 'E-mail address' })
    .fill('ana@example.com');
  await getButton(page, 'Send invitation').click();

  await expect(getButton(page, /^Driver$/)).toContainText('Ana Ruiz');
});

test('a retry after a lost reply stores one trip, with the edited time', async ({
  organisation,
  page,
  phone,
}) => {
  await createRouteAndDriver(organisation);
  await openNewTrip(phone, organisation);
  await phone.loseReplies('POST /trips');
  await getButton(page, 'Create trip').click();
  await expect(page.getByText('Daylift could not be reached')).toBeVisible();
  await phone.restoreRequests();

  await pickValue(page, 'Start time', '12:10');
  await getButton(page, 'Create trip').click();

  await expect(getButton(page, 'Change driver or time')).toBeVisible();
  expect(await listTrips(organisation)).toMatchObject([
    { plannedStart: '12:10' },
  ]);
});

test("a Scheduled trip's driver and time are changed", async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const driver = await organisation.createDriver();
  await openBoardTrip(phone, organisation, run);

  await getButton(page, 'Change driver or time').click();
  await chooseOption(page, 'Driver', driver.displayName);
  await pickValue(page, 'Start time', '13:20');
  await getButton(page, 'Save').click();

  await expect(getButton(page, `Call ${driver.displayName}`)).toBeVisible();
  expect(await listTrips(organisation)).toMatchObject([
    { driverId: driver.id, plannedStart: '13:20' },
  ]);
});

test('a trip in progress is given to another driver', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const driver = await organisation.createDriver();
  await run.startTrip();
  await openBoardTrip(phone, organisation, run);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Change driver').click();
  await chooseOption(page, 'Driver', driver.displayName);
  await getButton(page, 'Save').click();

  await expect(getButton(page, `Call ${driver.displayName}`)).toBeVisible();
});
