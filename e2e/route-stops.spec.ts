import { readData, withId } from '../dev/api/client';
import { centre } from '../dev/api/sample-data';
import { createNorthRoadRoute, test } from './support/route-test';
import { expect } from './support/test';

const listLabels = (kilometres: number[]) =>
  kilometres.map(distance => `${distance} North Road`);

test("builds a route from passengers' homes, one stop an address", async ({
  editor,
  organisation,
}) => {
  const [margaret, harold] = await organisation.createPassengers(2);
  const { homeAddress, homeCoordinates } = margaret!;
  const rosa = await organisation.createPassenger({
    homeAddress,
    homeCoordinates,
  });
  await editor.startRoute('Hillside');
  await editor.addHomes([margaret!, harold!, rosa]);

  expect(await editor.saveRoute()).toMatchObject([
    {
      name: 'Hillside',
      stops: [
        {
          kind: 'pickup',
          address: homeAddress,
          passengerIds: [margaret!.id, rosa.id],
        },
        { kind: 'pickup', passengerIds: [harold!.id] },
        { kind: 'centre', ...centre },
      ],
    },
  ]);
});

test('asks for a pin for each home without coordinates', async ({
  editor,
  organisation,
  page,
}) => {
  const passengers = [
    await organisation.createPassenger({ homeCoordinates: undefined }),
    await organisation.createPassenger({ homeCoordinates: undefined }),
  ];
  await editor.startRoute('Hillside');
  await editor.addHomes(passengers);
  for (const { name } of passengers) {
    await expect(
      page.getByRole('heading', { name: `Home of ${name}` }),
    ).toBeVisible();
    await editor.pressButton('Place it on the map yourself');
    await page.getByRole('dialog').getByTestId('map').click();
    await editor.pressButton('Use this place');
  }

  await editor.expectStops(['48 Alder Street', '12 Birch Lane']);
});

test("saves a pinned home in the passenger's profile", async ({
  editor,
  organisation,
  page,
}) => {
  const passenger = await organisation.createPassenger({
    homeCoordinates: undefined,
  });
  await editor.startRoute('Hillside');
  await editor.addHomes([passenger]);
  await page.getByLabel('Address or coordinates').fill('42.36, -71.1');
  await editor.pressButton('Use these coordinates');
  await editor.pressButton('Use this place');

  await expect
    .poll(() =>
      readData(organisation.api.GET('/passengers/{id}', withId(passenger.id))),
    )
    .toMatchObject({
      homeAddress: passenger.homeAddress,
      homeCoordinates: { lat: 42.36, lng: -71.1 },
    });
});

test('closes the place picker after the user agrees to discard the address', async ({
  editor,
  page,
}) => {
  await editor.startRoute('Hillside');
  await editor.openPlacePicker();
  await page.getByLabel('Address the driver sees').fill('7 Chapel Close');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await editor.pressButton('Discard');

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('names the passengers whose homes were not placed', async ({
  editor,
  organisation,
  page,
}) => {
  const passenger = await organisation.createPassenger({
    homeCoordinates: undefined,
  });
  await editor.startRoute('Hillside');
  await editor.addHomes([passenger]);
  await expect(page.getByText('Home of Margaret Ellis')).toBeVisible();
  await editor.pressButton('Close');

  await expect(page.getByText(/Not added.*Margaret Ellis/)).toBeVisible();
});

test('moves a passenger to another stop', async ({
  editor,
  organisation,
  page,
}) => {
  const route = await createNorthRoadRoute(organisation, [2, 1]);
  await editor.openRoute(route);
  await editor.getStopRows().last().click();
  await editor.pressButton('Passengers');
  await page.getByRole('checkbox', { name: 'Margaret Ellis' }).click();
  await editor.pressButton('Done');

  const [saved] = await editor.saveRoute();
  expect(saved!.stops.map(stop => stop.passengerIds.length)).toEqual([0, 2, 0]);
});

test('removes a stop after confirming by name', async ({
  editor,
  organisation,
  page,
}) => {
  await editor.openRoute(await createNorthRoadRoute(organisation, [2, 1]));
  await editor.getStopRows().first().click();
  await editor.pressButton('Remove stop');
  await page
    .getByRole('dialog', { name: 'Remove 2 North Road?' })
    .getByRole('button', { name: 'Remove stop' })
    .click();

  await editor.expectStops(listLabels([1]));
});

test('saves a dragged order with its planned times', async ({
  editor,
  organisation,
}) => {
  await editor.openRoute(await createNorthRoadRoute(organisation, [1, 3, 2]));
  await editor.dragStop(0, 2);
  await editor.expectStops(listLabels([3, 2, 1]));

  const [saved] = await editor.saveRoute();
  expect(saved!.stops).toMatchObject([
    { address: '3 North Road', plannedOffsetMinutes: 0 },
    { address: '2 North Road', plannedOffsetMinutes: 2 },
    { address: '1 North Road', plannedOffsetMinutes: 7 },
    { kind: 'centre', plannedOffsetMinutes: 12 },
  ]);
});

test('moves a stop down with buttons, but not past the centre', async ({
  editor,
  organisation,
  page,
}) => {
  await editor.openRoute(await createNorthRoadRoute(organisation, [1, 3, 2]));
  await editor.getStopRows().first().click();
  await editor.pressButton('Move down');
  await expect(page.getByText('Stop 2 of 4')).toBeVisible();
  await editor.pressButton('Move down');

  await expect(page.getByRole('button', { name: 'Move down' })).toBeDisabled();
  await editor.expectStops(listLabels([3, 2, 1]));
});

test('optimises by nearest neighbour, and undoes it', async ({
  editor,
  organisation,
}) => {
  await editor.openRoute(
    await createNorthRoadRoute(organisation, [5, 2, 7, 4]),
  );
  await editor.pressButton('Optimise');
  await editor.expectStops(listLabels([5, 4, 2, 7]));

  await editor.pressButton('Undo');
  await editor.expectStops(listLabels([5, 2, 7, 4]));
});

test('offers a shorter order with the distance saved', async ({
  editor,
  organisation,
  page,
}) => {
  await editor.openRoute(
    await createNorthRoadRoute(organisation, [5, 2, 7, 4]),
  );
  await editor.pressButton('Optimise');
  await editor.pressButton(/Use a shorter order.*Saves 6\.0 km/);

  await editor.expectStops(listLabels([5, 7, 4, 2]));
  await expect(page.getByText('9.0 km · 27 min')).toBeVisible();
});

test('warns of a ride over the limit', async ({
  editor,
  organisation,
  page,
}) => {
  await editor.openRoute(await createNorthRoadRoute(organisation, [31]));

  await expect(page.getByText('Longest ride 1 h 2 min')).toBeVisible();
  await expect(page.getByText(/Your limit is 60 min/)).toBeVisible();
});

test('refuses a 101st stop', async ({ editor, organisation, page }) => {
  const stops = Array.from({ length: 100 }, (_, index) => ({
    ...centre,
    lat: centre.lat + (99 - index) / 1000,
    label: `${index} North Road`,
    kind: index === 99 ? ('centre' as const) : ('pickup' as const),
    passengerIds: [],
  }));
  await editor.openRoute(await organisation.createRoute([], { stops }));
  await editor.pressButton('Add stop');

  await expect(page.getByText('A route holds at most 100 stops')).toBeVisible();
});
