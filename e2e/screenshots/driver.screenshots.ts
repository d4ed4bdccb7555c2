import type { SeededOrganisation } from '../../dev/api/organisation';
import { readData, withId } from '../../dev/api/client';
import type { Passenger } from '../../src/core/api.generated';
import { expect, test } from '../support/driver-page';

const contacts = [
  { name: 'Susan Ellis', relationship: 'Daughter', phone: '+1 617 555 0171' },
  { name: 'Tom Ellis', relationship: 'Son', phone: '+1 617 555 0172' },
];

async function createPassengers(
  organisation: SeededOrganisation,
): Promise<Passenger[]> {
  const first = await organisation.createPassenger({
    assistance: ['wheelchair', 'escort'],
    driverNote: 'Ramp at the side door. Ring twice.',
    handoverRequired: true,
    contacts,
  });
  const { homeAddress, homeCoordinates } = first;
  const second = await organisation.createPassenger({
    assistance: ['walker'],
    homeAddress,
    homeCoordinates,
  });
  return [first, second, ...(await organisation.createPassengers(3))];
}

test('today without trips', async ({
  captureScreen,
  driver,
  organisation,
  phone,
  t,
}) => {
  const account = await organisation.createDriver();
  await phone.holdRequests('GET /trips');
  await phone.openApp(account);
  await expect(driver.getButton(t('common.chooseDate'))).toBeVisible();
  await captureScreen('today-loading');

  await phone.restoreRequests();
  await phone.openApp(account, { isOnline: false });
  await expect(driver.getText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen('today-offline');

  await phone.device.goOnline();
  await expect(driver.getText(t('trip.today.empty'))).toBeVisible();
  await captureScreen('today-empty');
});

test('morning trip', async ({
  captureScreen,
  driver,
  organisation,
  page,
  phone,
  t,
}) => {
  const passengers = await createPassengers(organisation);
  const run = await organisation.createTrip({
    passengers,
    plannedStart: organisation.getTimeOfDay(),
  });
  await organisation.createTrip({
    type: 'afternoon',
    driver: run.driver,
    passengers,
    plannedStart: '15:30',
  });
  const [first, second] = [run.getPassenger(0), run.getPassenger(1)];
  await phone.openApp(run.driver, { permissions: { location: 'granted' } });
  await expect(driver.getText(t('trip.today.saved'))).toBeVisible();
  await captureScreen('today');

  await driver.pressButton(t('common.routeType.morning'));
  await captureScreen('trip-detail');
  await driver.pressButton(t('trip.detail.start'));
  await captureScreen('live-navigation');
  await driver.pressButton(t('trip.callContact', { name: first.name }));
  await captureScreen('contacts');
  await driver.pressButton(t('common.close'));
  await driver.pressButton(t('trip.arrival.arrived'));
  await captureScreen('arrival-confirmation');
  await driver.pressButton(t('trip.arrival.confirm'));
  await captureScreen('stop-handling');

  await phone.device.goOffline();
  await driver.scanCards([second]);
  await captureScreen('scan-cards');
  await driver.pressButton(t('common.close'));
  await captureScreen('stop-handling-queued');
  await driver.pressButton(`${t('trip.absence.mark')}: ${first.name}`);
  await driver.chooseOption(t('common.absenceReason.unwell'));
  await captureScreen('absence');
  await driver.pressButton(t('trip.absence.confirm'));
  await captureScreen('stop-handling-final');
  await driver.pressButton(t('trip.queue.eventCount', { count: 2 }));
  await captureScreen('queue');
  await phone.device.goOnline();
  await expect(driver.getText(t('trip.queue.empty'))).toBeVisible();
  await captureScreen('queue-empty');

  await driver.pressButton(t('common.back'));
  await driver.departStop();
  await driver.pressButton(t('trip.passengers.title'));
  await captureScreen('passenger-list');
  await driver.pressButton(t('trip.passengers.actions', { name: second.name }));
  await captureScreen('passenger-actions');
  await driver.pressButton(t('trip.dropoff.elsewhere'));
  await expect(
    page.getByLabel(t('trip.dropoff.location'), { exact: true }),
  ).toBeVisible();
  await captureScreen('other-location');
  await driver.pressButton(t('common.close'));
  await driver.pressButton(t('common.back'));

  await driver.pressButton(t('common.moreActions'));
  await captureScreen('trip-menu');
  await driver.pressButton(t('trip.menu.stops'));
  await captureScreen('trip-detail-in-progress');
  await driver.pressButton(t('common.moreActions'));
  await driver.pressButton(t('trip.summary.title'));
  await driver.pressButton(t('trip.summary.end'));
  await captureScreen('trip-summary-blocked');
  await phone.restartApp();
  await expect(driver.getButton(t('trip.continue'))).toBeVisible();
  await captureScreen('today-in-progress');
});

test('afternoon trip', async ({
  captureScreen,
  driver,
  organisation,
  page,
  phone,
  t,
}) => {
  const passengers = (await createPassengers(organisation)).slice(0, 3);
  const morningRun = await organisation.createTrip({ passengers });
  const run = await organisation.createTrip({ type: 'afternoon', passengers });
  const [first, second, third] = [
    run.getPassenger(0),
    run.getPassenger(1),
    run.getPassenger(2),
  ];
  await morningRun.startTrip();
  await morningRun.markAbsent(second);
  await phone.openApp(run.driver);
  await driver.startTrip(run.trip);
  await captureScreen('live-navigation-centre');
  await driver.arriveAt(run.trip.stopSnapshot[0]!);
  await captureScreen('stop-handling-centre');
  await driver.scanCards([first, second]);
  await driver.pressButton(t('common.close'));
  await driver.pressButton(`${t('trip.absence.mark')}: ${third.name}`);
  await driver.chooseOption(t('common.absenceReason.otherTransport'));
  await driver.pressButton(t('trip.absence.confirm'));
  await driver.departStop();

  await driver.arriveAt(run.trip.stopSnapshot[1]!);
  await driver.pressButton(`${t('common.nobodyHome')}: ${first.name}`);
  await captureScreen('nobody-home');
  await driver.pressButton(t('trip.stop.nobodyHome.confirm'));
  await driver.scanCards([second]);
  await driver.departStop();
  await captureScreen('live-navigation-second-visit');
  await driver.pressButton(t('trip.arrival.arrived'));
  await captureScreen('stop-handling-second-visit');
  await driver.pressButton(t('trip.dropoff.atHome'));
  await phone.device.holdUpCard(first.qrToken!);
  await captureScreen('receiver');
  await driver.pressButton('Susan Ellis');
  await driver.departStop();
  await page.getByRole('checkbox').click();
  await captureScreen('trip-summary');
  await driver.pressButton(t('common.back'));
  await captureScreen('live-navigation-done');
  await driver.pressButton(t('trip.summary.title'));
  await driver.endTrip();
  await expect(driver.getButton(t('trip.backToToday'))).toBeVisible();
  await captureScreen('trip-summary-ended');
});

test('changes and refusals', async ({
  captureScreen,
  driver,
  organisation,
  phone,
  t,
}) => {
  const run = await organisation.createTrip();
  const path = withId(run.trip.id);
  await phone.openApp(run.driver, { permissions: { location: 'denied' } });
  await expect(driver.getText(t('trip.today.saved'))).toBeVisible();
  await readData(
    organisation.api.PATCH('/trips/{id}', {
      ...path,
      body: { plannedStart: '10:45' },
    }),
  );
  await phone.restartApp();
  await driver.pressButton(t('trip.change.chip'));
  await captureScreen('trip-detail-changed');
  await driver.pressButton(t('trip.dismiss'));

  await phone.failRequests('POST /trips/*/start', 409, {
    code: 'trip_already_in_progress',
    message: 'refused',
  });
  await driver.pressButton(t('trip.detail.start'));
  await expect(
    driver.getButton(t('trip.queue.refusedCount', { count: 1 })),
  ).toBeVisible();
  await captureScreen('live-navigation-no-location');
  await driver.pressButton(t('trip.queue.refusedCount', { count: 1 }));
  await captureScreen('queue-refused-start');
  await phone.restoreRequests();
  await driver.pressButton(t('common.retry'));
  await expect(driver.getText(t('trip.queue.empty'))).toBeVisible();
  await driver.pressButton(t('common.back'));

  await run.pickUp(run.getPassenger(0));
  await readData(organisation.api.POST('/trips/{id}/cancel', path));
  await phone.restartApp();
  await driver.pressButton(t('trip.continue'));
  await expect(driver.getText(t('trip.cancelled.title'))).toBeVisible();
  await captureScreen('live-navigation-cancelled');

  const { id: driverId } = await organisation.createDriver();
  await readData(
    organisation.api.PATCH('/trips/{id}', { ...path, body: { driverId } }),
  );
  await expect(driver.getText(t('trip.withdrawn.title'))).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen('trip-withdrawn');

  await phone.failRequests('GET /trips', 401, {
    code: 'unauthenticated',
    message: 'expired',
  });
  await phone.restartApp();
  await expect(driver.getButton(t('trip.queue.signInAgain'))).toBeVisible();
  await captureScreen('today-session-ended');
});

test('unreadable storage', async ({
  captureScreen,
  driver,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.openApp(await organisation.createDriver());
  await page.addInitScript(() => localStorage.setItem('persist:daylift', '{'));
  await phone.restartApp();
  await expect(driver.getText(t('common.storageFailure.title'))).toBeVisible();
  await captureScreen('storage-failure');
});
