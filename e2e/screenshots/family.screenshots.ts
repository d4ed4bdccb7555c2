import {
  buildRidesByState,
  buildSampleDay,
  type SampleState,
} from '../../dev/api/sample-rides';
import { readData } from '../../dev/api/client';
import type { Notice } from '../../src/core/api.generated';
import { expect, test } from '../support/test';

test('status in every state', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
  timezoneId,
}) => {
  test.slow();
  const family = await organisation.createFamilyMember([
    await organisation.createPassenger(),
  ]);
  const status = await readData(
    (await family.getSession()).api.GET('/family/status'),
  );
  const buildDay = (dayOffset: number) =>
    buildSampleDay(organisation.getDate(dayOffset), timezoneId!);
  const upcomingRides = [1, 3]
    .map(buildDay)
    .flatMap(day => [day.morning, day.afternoon]);
  upcomingRides.push({ ...buildDay(4).morning, tripState: 'Cancelled' });
  await phone.openApp(family);

  for (const state of Object.keys(
    buildRidesByState(buildDay(0), Date.now()),
  ) as SampleState[]) {
    const rides = buildRidesByState(buildDay(0), Date.now())[state];
    const passengers = [{ ...status.passengers[0], rides, upcomingRides }];
    await phone.stubRequests('GET /family/status', { ...status, passengers });
    await phone.restartApp();
    await expect(page.getByText(t('family.comingDays.title'))).toBeVisible();
    await captureScreen(`status-${state}`);
  }
  await page
    .getByText(t('common.tripState.Cancelled'))
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('status-coming-days');
});

test('status of several passengers, then offline', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  const run = await organisation.createTrip();
  const family = await organisation.createFamilyMember(run.passengers);
  await run.startTrip();
  await run.pickUp(run.getPassenger(0));
  await phone.openApp(family);
  await page.getByRole('radio', { name: run.getPassenger(0).name }).click();
  await captureScreen('status-several');

  await phone.device.goOffline();
  await expect(page.getByText(t('common.stale'))).toBeVisible({
    timeout: 30_000,
  });
  await captureScreen('status-stale');
});

test('without content', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.openApp(await organisation.createFamilyMember([]));
  await expect(page.getByText(t('family.unlinked.title'))).toBeVisible();
  await captureScreen('status-unlinked');

  await page.getByRole('tab', { name: t('common.tabs.notices') }).click();
  await expect(page.getByText(t('family.notices.empty.title'))).toBeVisible();
  await captureScreen('notices-empty');

  await phone.failRequests('GET /family/status');
  await phone.restartApp();
  await expect(page.getByText(t('common.loadFailedTitle'))).toBeVisible();
  await captureScreen('status-error');

  await phone.holdRequests('GET /family/status');
  await phone.restartApp();
  await expect(page.getByRole('tablist')).toBeVisible();
  await captureScreen('status-loading');
});

test('notices', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
  timezoneId,
}) => {
  const passenger = await organisation.createPassenger();
  const buildNotice = (
    dayOffset: number,
    timeOfDay: string,
    fields: Partial<Notice>,
  ): Partial<Notice> => {
    const at = buildSampleDay(
      organisation.getDate(dayOffset),
      timezoneId!,
    ).getTime(timeOfDay);
    return {
      id: crypto.randomUUID(),
      passengerId: passenger.id,
      passengerName: passenger.name,
      tripType: timeOfDay < '12:00' ? 'morning' : 'afternoon',
      at,
      readAt: dayOffset < 0 ? at : undefined,
      ...fields,
    };
  };
  const items = [
    buildNotice(0, '08:52', { kind: 'droppedOff', dropoffPlace: 'centre' }),
    buildNotice(0, '08:16', { kind: 'pickedUp' }),
    buildNotice(0, '08:09', { kind: 'stopNext' }),
    buildNotice(-1, '16:41', {
      kind: 'droppedOff',
      dropoffPlace: 'home',
      receivedBy: 'Susan Ellis',
    }),
    buildNotice(-1, '16:25', { kind: 'nobodyHome' }),
    buildNotice(-1, '15:58', { kind: 'runningLate', delayMinutes: 18 }),
    buildNotice(-3, '08:17', { kind: 'absent' }),
    buildNotice(-3, '07:02', { kind: 'tripCancelled', tripType: 'afternoon' }),
  ];
  await phone.stubRequests('GET /notices', { items, unreadCount: 3 });
  const family = await organisation.createFamilyMember([passenger]);

  for (const notifications of ['granted', 'denied'] as const) {
    await phone.openApp(family, { permissions: { notifications } });
    await page.getByRole('tab', { name: t('common.tabs.notices') }).click();
    await expect(page.getByText(t('common.yesterday'))).toBeVisible();
    await captureScreen(`notices-${notifications}`);
  }
});
