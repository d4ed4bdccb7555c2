import { getButton } from '../support/controls';
import { createNorthRoadRoute } from '../support/route-test';
import { expect, test } from '../support/test';

test('list states', async ({
  captureScreen,
  createOrganisation,
  page,
  phone,
  t,
}) => {
  const organisation = await createOrganisation({ hasCentre: false });
  const openTab = async () => {
    await phone.openApp(organisation.coordinator);
    await page.getByRole('tab', { name: t('common.tabs.routes') }).click();
  };
  await phone.holdRequests('GET /routes');
  await openTab();
  await captureScreen('list-loading');

  await phone.restoreRequests();
  await phone.failRequests('GET /routes');
  await openTab();
  await expect(
    page.getByRole('button', { name: t('common.retry') }),
  ).toBeVisible();
  await captureScreen('list-error');

  await phone.restoreRequests();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('route.list.emptyTitle'))).toBeVisible();
  await captureScreen('list-empty');

  await getButton(page, t('route.list.add')).click();
  await expect(page.getByText(t('route.centreMissing.title'))).toBeVisible();
  await captureScreen('centre-missing');
});

test('new route', async ({ captureScreen, organisation, page, phone, t }) => {
  const passengers = await organisation.createPassengers(5);
  await organisation.createPassenger({ homeCoordinates: undefined });
  await organisation.createRoute(passengers.slice(3));
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: t('common.tabs.routes') }).click();
  await getButton(page, t('route.new')).click();
  await captureScreen('details');
  await page.getByLabel(t('route.details.name')).fill('Hillside');

  await getButton(page, t('common.continue')).click();
  await captureScreen('editor-empty');

  await getButton(page, t('route.stop.add')).click();
  await captureScreen('stop-source');

  await getButton(page, t('route.source.homes')).click();
  for (const { name } of passengers.slice(0, 2)) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen('homes');

  await getButton(page, t('route.picker.add', { count: 2 })).click();
  await phone.holdRequests('POST /routes');
  await getButton(page, t('common.save')).click();
  await captureScreen('editor-saving');
});

test('route of a new organisation', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.openApp(organisation.coordinator);
  await getButton(page, t('dispatch.setup.hasRoute.title')).click();
  await page.getByLabel(t('route.details.name')).fill('Hillside');
  await getButton(page, t('common.close')).click();
  await captureScreen('discard');

  await getButton(page, t('common.discard.cancel')).click();
  await getButton(page, t('common.continue')).click();
  await getButton(page, t('route.schedule.title')).click();
  await captureScreen('schedule-no-driver');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('route.stop.add')).click();
  await getButton(page, t('route.source.homes')).click();
  await captureScreen('homes-empty');
});

test('editor', async ({ captureScreen, organisation, page, phone, t }) => {
  const passengers = await organisation.createPassengers(4);
  const { homeAddress, homeCoordinates } = passengers[2]!;
  passengers.push(
    await organisation.createPassenger({ homeAddress, homeCoordinates }),
  );
  const driver = await organisation.createDriver();
  const route = await organisation.createRoute(passengers, {
    schedule: {
      weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'],
      plannedStart: '07:45',
      driverId: driver.id,
    },
  });
  await organisation.createRoute([...passengers].reverse(), {
    name: 'Valley',
    type: 'afternoon',
  });
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: t('common.tabs.routes') }).click();
  await expect(page.getByRole('button', { name: route.name })).toBeVisible();
  await captureScreen('list');

  await getButton(page, route.name).click();
  await captureScreen('editor');

  await getButton(page, passengers[2]!.name).click();
  await captureScreen('stop');

  await getButton(page, t('common.tabs.passengers')).click();
  await captureScreen('stop-passengers');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.moreActions')).click();
  await captureScreen('menu');

  await getButton(page, t('route.menu.delete')).click();
  await captureScreen('deletion');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.moreActions')).click();
  await getButton(page, t('route.menu.createReturn')).click();
  await expect(page.getByText(t('route.schedule.explanation'))).toBeVisible();
  await captureScreen('schedule');

  await getButton(page, t('common.done')).click();
  await phone.device.goOffline();
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();
  await captureScreen('return-offline');
});

test('optimisation and a stale save', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  const route = await createNorthRoadRoute(organisation, [10, 4, 14, 8]);
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: t('common.tabs.routes') }).click();
  await getButton(page, route.name).click();
  await getButton(page, t('route.optimise.action')).click();
  await expect(page.getByText(t('route.optimise.offerTitle'))).toBeVisible();
  await captureScreen('optimised');

  await phone.failRequests('PUT /routes/*', 409, {
    code: 'stale_route',
    message: 'updatedAt is not that of the stored route',
  });
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('route.conflict.title'))).toBeVisible();
  await captureScreen('conflict');
});
