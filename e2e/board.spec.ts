import { readData } from '../dev/api/client';
import { getButton, getVisibleText, pickValue } from './support/controls';
import {
  cancelTrip,
  deactivateDriver,
  getInstantFromNow,
  recordRefusedEvent,
  reportPosition,
} from './support/dispatch';
import { expect, test } from './support/test';

async function createUnansweredDoor(organisation) {
  const passenger = await organisation.createPassenger({
    contacts: [{ name: 'Susan Ellis', phone: '617 555 0199' }],
  });
  const run = await organisation.createTrip({ passengers: [passenger] });
  await run.startTrip();
  await run.markAbsent(passenger, { absentReason: 'noAnswer' });
}

test('each step of the set-up checklist opens its screen', async ({
  organisation,
  page,
  phone,
}) => {
  await phone.openApp(organisation.coordinator);
  await expect(page.getByText('1 of 5 steps done')).toBeVisible();

  for (const [step, heading] of [
    ["Set the centre's address", 'Organisation'],
    ['Continue set-up', 'Invite someone'],
    ['Add a passenger', 'New passenger'],
    ['Build a route', 'New route'],
    ['Plan a trip', 'New trip'],
  ]) {
    await getButton(page, step).click();
    await expect(
      page.getByRole('heading', { name: heading }).first(),
    ).toBeVisible();
    await phone.restartApp();
  }
});

test('the board counts who is where', async ({ organisation, page, phone }) => {
  const run = await organisation.createTrip({
    passengers: await organisation.createPassengers(4),
  });
  await run.startTrip();
  await run.markAbsent(run.getPassenger(0));
  await run.pickUp(run.getPassenger(1));
  await run.pickUp(run.getPassenger(2));
  await run.dropOff(run.getPassenger(2));

  await phone.openApp(organisation.coordinator);

  for (const label of ['At home', 'On board', 'At centre', 'Absent']) {
    await expect(page.getByLabel(`${label}: 1`)).toBeVisible();
  }
});

test('every driver is on the map with the age of their position', async ({
  organisation,
  page,
  phone,
}) => {
  for (const ageMinutes of [3, 20]) {
    const run = await organisation.createTrip();
    await run.startTrip(getInstantFromNow(-30));
    await reportPosition(run, { ageMinutes });
  }

  await phone.openApp(organisation.coordinator);

  await expect(page.getByLabel(/^Daniel Reyes · [34] min ago/)).toBeVisible();
  await expect(page.getByLabel(/ · 2[01] min ago/)).toBeVisible();
});

// The socket announces no positions, so only a poll can show this one.
test('polling shows the progress and lateness of a trip', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip({
    plannedStart: organisation.getTimeOfDay(),
  });
  await run.startTrip();
  await run.pickUp(run.getPassenger(0));
  await phone.openApp(organisation.coordinator);
  await expect(
    page.getByText('Daniel · stop 2 of 3 · no position yet'),
  ).toBeVisible();

  await reportPosition(run, { delayMinutes: 9, nextStopIndex: 1 });

  await expect(page.getByText(/^(9|1[01]) min late$/)).toBeVisible({
    timeout: 30_000,
  });
});

test('the board words each alert that the server raises', async ({
  organisation,
  page,
  phone,
}) => {
  await organisation.createTrip({
    plannedStart: organisation.getTimeOfDay(-20),
  });
  const late = await organisation.createTrip({
    type: 'afternoon',
    plannedStart: organisation.getTimeOfDay(),
  });
  await late.startTrip(getInstantFromNow(-80));
  await late.pickUp(late.getPassenger(0), { at: getInstantFromNow(-70) });
  await late.recordEvent(late.getPassenger(0), {
    action: 'handoverFailed',
    method: 'manual',
  });
  await reportPosition(late, { delayMinutes: 20 });
  const cancelled = await organisation.createTrip();
  await cancelled.startTrip();
  await cancelled.pickUp(cancelled.getPassenger(0));
  await cancelTrip(organisation, cancelled);
  const ended = await organisation.createTrip();
  await ended.startTrip();
  await recordRefusedEvent(ended, 0);
  await ended.endTrip();

  await phone.openApp(organisation.coordinator);

  for (const title of [
    /Not started, 2\d min overdue/,
    /Running 2\d min late/,
    `Nobody home for ${late.getPassenger(0).name}`,
    `${late.getPassenger(0).name} has been on board for 1 h`,
    `${cancelled.getPassenger(0).name} is on board a cancelled trip`,
    `${ended.getPassenger(1).name} was not picked up`,
    `A record for ${ended.getPassenger(0).name} was refused`,
  ]) {
    await expect(getButton(page, title)).toBeVisible();
  }
});

test("an alert's call button dials the passenger's contact", async ({
  organisation,
  page,
  phone,
}) => {
  await createUnansweredDoor(organisation);
  await phone.openApp(organisation.coordinator);

  await getButton(page, 'Call Susan Ellis').click();

  expect((await phone.device.getState()).openedUrls).toEqual([
    'tel:6175550199',
  ]);
});

test('an acknowledged alert leaves the board', async ({
  organisation,
  page,
  phone,
}) => {
  await createUnansweredDoor(organisation);
  await phone.openApp(organisation.coordinator);

  await getButton(page, "No answer at Margaret Ellis's door").click();
  await getButton(page, 'Acknowledge').click();

  await expect(page.getByText('Needs attention')).toBeHidden();
  await expect
    .poll(async () => (await readData(organisation.api.GET('/board'))).alerts)
    .toEqual([]);
});

test('an alert stays when its acknowledgement fails', async ({
  organisation,
  page,
  phone,
}) => {
  await createUnansweredDoor(organisation);
  await phone.failRequests('POST /trips/*/alert-acknowledgements');
  await phone.openApp(organisation.coordinator);

  await getButton(page, 'No answer at').click();
  await getButton(page, 'Acknowledge').click();

  await expect(page.getByText('Daylift had a problem')).toBeVisible();
  await expect(getButton(page, 'No answer at')).toBeVisible();
});

test("the date picker shows another day's trips", async ({
  organisation,
  page,
  phone,
}) => {
  const date = organisation.getDate(2);
  await organisation.createTrip({ date });
  await phone.openApp(organisation.coordinator);
  await expect(page.getByText('No trips today')).toBeVisible();

  await pickValue(page, 'Choose a date', date);

  await expect(getButton(page, 'Northside')).toContainText('Scheduled');
});

test("a deactivated driver's trip is pointed out until it is reassigned", async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const otherDriver = await organisation.createDriver();
  await deactivateDriver(organisation, run);
  await phone.openApp(organisation.coordinator);

  await getButton(page, 'Northside needs a driver').click();
  await getButton(page, /^Driver$/).click();
  await page.getByRole('radio', { name: otherDriver.displayName }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, otherDriver.displayName)).toBeVisible();
  await expect(getVisibleText(page, /needs a driver/i)).toBeHidden();
});
