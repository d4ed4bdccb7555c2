import type { Page } from '@playwright/test';
import { createNorthRoadRoute } from '../support/route-test';
import { expect, test } from '../support/test';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last().click();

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
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('route.list.emptyTitle'))).toBeVisible();
  await captureScreen('list-empty');

  await pressButton(page, t('route.list.add'));
  await expect(page.getByText(t('route.centreMissing.title'))).toBeVisible();
  await captureScreen('centre-missing');
});

test('new route', async ({ captureScreen, organisation, page, phone, t }) => {
  const passengers = await organisation.createPassengers(5);
  await organisation.createPassenger({ homeCoordinates: undefined });
  await organisation.createRoute(passengers.slice(3));
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: t('common.tabs.routes') }).click();
  await pressButton(page, t('route.new'));
  await captureScreen('details');
  await page.getByLabel(t('route.details.name')).fill('Hillside');

  await pressButton(page, t('common.continue'));
  await captureScreen('editor-empty');

  await pressButton(page, t('route.stop.add'));
  await captureScreen('stop-source');

  await pressButton(page, t('route.source.homes'));
  for (const { name } of passengers.slice(0, 2)) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen('homes');

  await pressButton(page, t('route.picker.add', { count: 2 }));
  await phone.holdRequests('POST /routes');
  await pressButton(page, t('common.save'));
  await captureScreen('editor-saving');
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

  await pressButton(page, route.name);
  await captureScreen('editor');

  await pressButton(page, passengers[2]!.name);
  await captureScreen('stop');

  await pressButton(page, t('common.tabs.passengers'));
  await captureScreen('stop-passengers');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.moreActions'));
  await captureScreen('menu');

  await pressButton(page, t('route.menu.delete'));
  await captureScreen('deletion');

  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('route.menu.createReturn'));
  await expect(page.getByText(t('route.schedule.explanation'))).toBeVisible();
  await captureScreen('schedule');

  await pressButton(page, t('common.done'));
  await phone.device.goOffline();
  await pressButton(page, t('common.save'));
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
  await pressButton(page, route.name);
  await pressButton(page, t('route.optimise.action'));
  await expect(page.getByText(t('route.optimise.offerTitle'))).toBeVisible();
  await captureScreen('optimised');

  await phone.failRequests('PUT /routes/*', 409, {
    code: 'stale_route',
    message: 'updatedAt is not that of the stored route',
  });
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('route.conflict.title'))).toBeVisible();
  await captureScreen('conflict');
});
