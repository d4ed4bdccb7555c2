import { createUniqueEmail } from '../dev/api/account';
import { readData, withId } from '../dev/api/client';
import type { SeededOrganisation } from '../dev/api/organisation';
import type { Route } from '../src/core/api.generated';
import { createNorthRoadRoute, test } from './support/route-test';
import { expect } from './support/test';

function renameElsewhere(organisation: SeededOrganisation, route: Route) {
  const { type, stops, updatedAt } = route;
  const body = { name: 'Their name', type, stops, updatedAt };
  return readData(
    organisation.api.PUT('/routes/{id}', { ...withId(route.id), body }),
  );
}

test('leads to the organisation while the centre is missing', async ({
  createOrganisation,
  page,
  phone,
}) => {
  const organisation = await createOrganisation({ hasCentre: false });
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('button', { name: 'Add a route' }).click();
  await page.getByRole('button', { name: "Set the centre's address" }).click();

  await expect(
    page.getByRole('heading', { name: 'Organisation' }),
  ).toBeVisible();
});

test('a saved schedule creates trips for the usual driver', async ({
  editor,
  organisation,
  page,
}) => {
  const driver = await organisation.createDriver();
  await editor.openRoute(await createNorthRoadRoute(organisation, [2]));
  await editor.pressButton('Repeating trips');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await editor.pressButton('Start time');
  await page.getByTestId('picker-value').fill('07:45');
  await page.getByTestId('picker-confirm').click();
  await editor.pressButton('Usual driver');
  await page.getByRole('radio', { name: 'Daniel Reyes' }).click();
  await editor.pressButton('Done');
  await expect(page.getByText('7:49 · always last')).toBeVisible();
  await editor.saveRoute();

  const params = { query: { date: organisation.getDate(1) } };
  const trips = await readData(organisation.api.GET('/trips', { params }));
  expect(trips.items).toMatchObject([
    { driverId: driver.id, plannedStart: '07:45' },
  ]);
});

test('creates the return route in reverse order', async ({
  editor,
  organisation,
  page,
}) => {
  await editor.openRoute(await createNorthRoadRoute(organisation, [2, 1]));
  await editor.chooseMenuAction('Create return route');
  await expect(
    page.getByRole('heading', { name: 'Northside return' }),
  ).toBeVisible();

  expect(await editor.saveRoute()).toMatchObject([
    { name: 'Northside', type: 'morning' },
    {
      name: 'Northside return',
      type: 'afternoon',
      stops: [
        { kind: 'centre' },
        { kind: 'dropoff', address: '1 North Road' },
        { kind: 'dropoff', address: '2 North Road' },
      ],
    },
  ]);
});

test('saves a new route before planning a trip on it', async ({
  editor,
  organisation,
  page,
}) => {
  await organisation.createDriver();
  await editor.startRoute('Hillside');
  await editor.chooseMenuAction('Plan a trip on this route');

  await expect(
    page.getByRole('button', { name: 'Route', exact: true }),
  ).toContainText('Hillside');
});

test('a stale save keeps the edits, which can then be saved', async ({
  editor,
  organisation,
}) => {
  const route = await createNorthRoadRoute(organisation, [2]);
  await editor.openRoute(route);
  await editor.renameRoute('My name');
  await renameElsewhere(organisation, route);
  await editor.pressSave();
  await editor.pressButton('Save my version');

  expect(await editor.waitForRoutes()).toMatchObject([{ name: 'My name' }]);
});

test('a stale save can load the latest version instead', async ({
  editor,
  organisation,
  page,
}) => {
  const route = await createNorthRoadRoute(organisation, [2]);
  await editor.openRoute(route);
  await editor.renameRoute('My name');
  await renameElsewhere(organisation, route);
  await editor.pressSave();
  await editor.pressButton('Load the latest version');

  await expect(page.getByRole('heading', { name: 'Their name' })).toBeVisible();
});

test('saving over a stale route leaves out a deleted passenger', async ({
  editor,
  organisation,
}) => {
  const [deleted, kept] = await organisation.createPassengers(2);
  await editor.openRoute(await organisation.createRoute([deleted!, kept!]));
  await editor.renameRoute('My name');
  await organisation.api.DELETE('/passengers/{id}', withId(deleted!.id));
  await editor.pressSave();
  await editor.pressButton('Save my version');

  const [saved] = await editor.waitForRoutes();
  expect(saved!.stops.flatMap(stop => stop.passengerIds)).toEqual([kept!.id]);
});

test('a retry after a lost reply stores one route, with later edits', async ({
  editor,
  page,
  phone,
}) => {
  await editor.startRoute('Hillside');
  await phone.loseReplies('POST /routes');
  await editor.pressSave();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await phone.restoreRequests();
  await editor.renameRoute('Lakeside');

  expect(await editor.saveRoute()).toMatchObject([{ name: 'Lakeside' }]);
});

test('asks before leaving an edited route', async ({ editor, page }) => {
  await editor.startRoute('Hillside');
  await editor.pressButton('Back');

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('deletes a route after confirming by name', async ({
  editor,
  organisation,
  page,
}) => {
  await editor.openRoute(await createNorthRoadRoute(organisation, [2]));
  await editor.chooseMenuAction('Delete route');
  await page
    .getByRole('dialog', { name: 'Delete Northside?' })
    .getByRole('button', { name: 'Delete route' })
    .click();

  await expect(page.getByText('No routes yet')).toBeVisible();
});

test('keeps the draft while the first driver is invited from its schedule', async ({
  editor,
  page,
}) => {
  await editor.startRoute('Hillside');
  await editor.pressButton('Repeating trips');
  await editor.pressButton('Invite a driver');
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Ana Ruiz');
  await page.getByLabel('E-mail address').fill(createUniqueEmail('ana'));
  await editor.pressButton('Send invitation');

  await editor.pressButton('Repeating trips');
  await editor.pressButton('Usual driver');

  await expect(page.getByRole('radio', { name: 'Ana Ruiz' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Hillside' })).toBeVisible();
});

test('offers a new passenger when there is nobody to add', async ({
  editor,
  page,
}) => {
  await editor.startRoute('Hillside');
  await editor.pressButton('Add stop');
  await editor.pressButton("Passengers' homes");

  await editor.pressButton('New passenger');

  await expect(page.getByLabel('Full name')).toBeVisible();
});
