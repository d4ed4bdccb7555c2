import { readData } from '../../dev/api/client';
import type { AlertKind } from '../../src/core/api.generated';
import { getButton, pickValue } from '../support/controls';
import {
  deactivateDriver,
  getInstantFromNow,
  reportPosition,
} from '../support/dispatch';
import { expect, test } from '../support/test';

test('loading, error and set-up', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.holdRequests('GET /board');
  await phone.openApp(organisation.coordinator);
  await expect(page.getByLabel(t('common.loading'))).toBeVisible();
  await captureScreen('loading');

  await phone.failRequests('GET /board');
  await phone.restartApp();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('error');

  await phone.restoreRequests();
  await phone.restartApp();
  await expect(page.getByText(t('dispatch.setup.title'))).toBeVisible();
  await captureScreen('setup');
});

test('a busy morning', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  const plannedStart = organisation.getTimeOfDay();
  const passengers = await organisation.createPassengers(9);
  const first = await organisation.createTrip({
    plannedStart,
    passengers: passengers.slice(0, 5),
  });
  const second = await organisation.createTrip({
    plannedStart,
    name: 'Riverside',
    passengers: passengers.slice(5),
  });
  await organisation.createTrip({
    type: 'afternoon',
    name: 'Riverside return',
    plannedStart: '15:30',
    driver: second.driver,
    passengers: second.passengers,
  });
  for (const [run, delayMinutes] of [
    [first, 0],
    [second, 9],
  ] as const) {
    await run.startTrip();
    await run.pickUp(run.getPassenger(0));
    await run.pickUp(run.getPassenger(1));
    await reportPosition(run, { delayMinutes, nextStopIndex: 3 });
  }
  await first.markAbsent(first.getPassenger(2), { absentReason: 'noAnswer' });
  await phone.openApp(organisation.coordinator);
  await expect(
    page.getByText(t('dispatch.board.needsAttention')),
  ).toBeVisible();
  await captureScreen('live');

  await getButton(page, t('common.expandMap')).click();
  await captureScreen('map');
  await getButton(page, t('common.close')).click();

  await getButton(page, first.getPassenger(2).name).click();
  await captureScreen('alert-sheet');
  await getButton(page, t('common.close')).click();

  await getButton(page, 'Riverside return').scrollIntoViewIfNeeded();
  await captureScreen('later');

  await phone.device.goOffline();
  await page.getByText(t('common.stale')).scrollIntoViewIfNeeded();
  await captureScreen('offline');
});

test('every alert', async ({ captureScreen, organisation, page, phone, t }) => {
  const run = await organisation.createTrip();
  await deactivateDriver(organisation, run);
  const kinds: AlertKind[] = [
    'nobodyHome',
    'cancelledOnBoard',
    'rideLimit',
    'noContact',
    'noAnswer',
    'notPickedUp',
    'notStarted',
    'refusedEvent',
    'runningLate',
  ];
  await phone.stubRequests('GET /board', {
    ...(await readData(organisation.api.GET('/board'))),
    alerts: kinds.map(kind => ({
      key: kind,
      kind,
      tripId: run.trip.id,
      tripName: run.trip.name,
      passengerName: run.getPassenger(0).name,
      at: getInstantFromNow(-5),
      minutes: kind === 'rideLimit' ? 65 : 18,
      contactName: run.trip.driverName,
      contactPhone: kind === 'refusedEvent' ? '' : run.trip.driverPhone,
    })),
  });
  await phone.openApp(organisation.coordinator);
  await expect(
    page.getByText(t('dispatch.board.needsAttention')),
  ).toBeVisible();
  await captureScreen('alerts');

  await getButton(
    page,
    t('dispatch.needsDriver.chip'),
  ).scrollIntoViewIfNeeded();
  await captureScreen('needs-driver');
});

test('other days', async ({ captureScreen, organisation, page, phone, t }) => {
  const run = await organisation.createTrip({ date: organisation.getDate(1) });
  await phone.openApp(organisation.coordinator);
  await expect(page.getByText(t('dispatch.board.emptyToday'))).toBeVisible();
  await captureScreen('empty');

  await pickValue(page, t('common.chooseDate'), run.trip.date);
  await expect(getButton(page, run.trip.name)).toBeVisible();
  await captureScreen('tomorrow');
});
