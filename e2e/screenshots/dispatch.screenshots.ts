import { getButton, pickValue } from '../support/controls';
import {
  getInstantFromNow,
  openBoardTrip,
  reportPosition,
} from '../support/dispatch';
import { expect, test } from '../support/test';

test('trip form', async ({ captureScreen, organisation, page, phone, t }) => {
  const openForm = async (expectedText: string) => {
    await phone.openApp(organisation.coordinator);
    await getButton(page, t('dispatch.form.newTitle')).click();
    await expect(page.getByText(expectedText)).toBeVisible();
  };
  await openForm(t('dispatch.form.noRoute.title'));
  await captureScreen('form-no-route');

  const route = await organisation.createRoute(
    await organisation.createPassengers(3),
  );
  await openForm(t('dispatch.form.noDriver.title'));
  await captureScreen('form-no-driver');

  const { driver } = await organisation.createTrip({
    route,
    plannedStart: '11:00',
  });
  await organisation.createTrip({
    name: 'Riverside return',
    type: 'afternoon',
  });
  await openForm(t('dispatch.form.create'));
  await getButton(page, t('dispatch.form.create')).click();
  await captureScreen('form-invalid');

  await page.getByLabel(t('dispatch.form.route'), { exact: true }).click();
  await captureScreen('form-routes');
  await page.getByRole('radio', { name: route.name }).click();
  await page.getByLabel(t('common.role.driver'), { exact: true }).click();
  await page.getByRole('radio', { name: driver.displayName }).click();
  await pickValue(page, t('dispatch.form.start'), '11:05');
  await page
    .getByText(t('dispatch.form.conflict.driver'))
    .scrollIntoViewIfNeeded();
  await captureScreen('form-conflicts');

  await phone.failRequests('POST /trips');
  await getButton(page, t('dispatch.form.create')).click();
  await expect(page.getByText(t('errors.internal_error'))).toBeVisible();
  await captureScreen('form-failed');

  await phone.holdRequests('POST /trips');
  await getButton(page, t('dispatch.form.create')).click();
  await captureScreen('form-saving');
});

test('Scheduled trip', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  const passenger = await organisation.createPassenger({
    contacts: [
      { name: 'Susan Ellis', relationship: 'Daughter', phone: '617 555 0199' },
    ],
  });
  const run = await organisation.createTrip({
    passengers: [passenger, await organisation.createPassenger()],
  });
  const otherRun = await organisation.createTrip({ name: 'Hillside' });
  const unmapped = await organisation.createPassenger({
    homeCoordinates: undefined,
  });
  const captureSheet = async (name: string, title: string) => {
    await expect(page.getByRole('dialog', { name: title })).toBeVisible();
    await captureScreen(name);
    await getButton(page, t('common.close')).click();
  };
  await openBoardTrip(phone, organisation, run);
  await expect(getButton(page, t('dispatch.trip.changePlan'))).toBeVisible();
  await captureScreen('scheduled');

  await getButton(page, t('common.moreActions')).click();
  await captureSheet('menu', run.trip.name);

  await getButton(page, passenger.name).click();
  await captureScreen('passenger-menu');
  await getButton(page, t('dispatch.passenger.move')).click();
  await expect(page.getByRole('radio', { name: 'Hillside' })).toBeVisible();
  await captureSheet('move', passenger.name);

  await getButton(page, passenger.name).click();
  await getButton(page, t('dispatch.passenger.remove')).click();
  await captureSheet(
    'remove',
    t('dispatch.passenger.removeQuestion', passenger),
  );

  await getButton(page, t('dispatch.passenger.add')).click();
  await expect(page.getByRole('radio', { name: unmapped.name })).toBeVisible();
  await captureScreen('add');
  await page.getByRole('radio', { name: unmapped.name }).click();
  await captureSheet('choose-stop', t('dispatch.passenger.chooseStop'));

  await getButton(page, t('dispatch.passenger.add')).click();
  await page
    .getByRole('radio', { name: otherRun.getPassenger(0).name })
    .click();
  await captureSheet('add-from-other-trip', 'Hillside');

  await getButton(page, t('dispatch.trip.changePlan')).click();
  await captureScreen('form-edit');
});

test('trip in progress', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  const run = await organisation.createTrip({
    plannedStart: organisation.getTimeOfDay(),
    passengers: await organisation.createPassengers(4),
  });
  await run.startTrip(getInstantFromNow(-10));
  await run.pickUp(run.getPassenger(0));
  await run.markAbsent(run.getPassenger(1));
  await reportPosition(run, { ageMinutes: 4, nextStopIndex: 2 });
  await openBoardTrip(phone, organisation, run);
  await expect(getButton(page, t('dispatch.trip.openRecord'))).toBeVisible();
  await captureScreen('outdated-position');

  await reportPosition(run, { delayMinutes: 8, nextStopIndex: 2 });
  await openBoardTrip(phone, organisation, run);
  await getButton(page, run.getPassenger(2).name).scrollIntoViewIfNeeded();
  await captureScreen('stops');

  await getButton(page, t('common.moreActions')).click();
  await getButton(page, t('dispatch.cancel.action')).click();
  await expect(getButton(page, t('dispatch.cancel.keep'))).toBeVisible();
  await captureScreen('cancel');
  await getButton(page, t('dispatch.cancel.action')).click();
  const banner = getButton(page, t('dispatch.trip.stillOnBoardHint'));
  await banner.scrollIntoViewIfNeeded();
  await captureScreen('cancelled');

  await banner.click();
  await getButton(page, t('dispatch.closure.action')).click();
  await captureScreen('close-record');
});
