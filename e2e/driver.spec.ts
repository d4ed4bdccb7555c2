import { readData, withId } from '../dev/api/client';
import type { SeededOrganisation } from '../dev/api/organisation';
import type { Trip, VerificationEvent } from '../src/core/api.generated';
import { expect, test } from './support/driver-page';
import { readFace } from './support/faces';

async function listEvents(
  organisation: SeededOrganisation,
  trip: Trip,
): Promise<VerificationEvent[]> {
  const { items } = await readData(
    organisation.api.GET('/trips/{id}/events', withId(trip.id)),
  );
  return items;
}

const summariseEvent = (event: VerificationEvent): string =>
  [
    event.passengerName,
    event.action,
    event.method,
    event.absentReason,
    event.receivedBy,
    event.refusalCode,
  ]
    .filter(Boolean)
    .join(', ');

test('a morning and an afternoon trip run offline, with a reload, and leave the complete record', async ({
  driver,
  organisation,
  phone,
}) => {
  test.slow();
  const margaret = await organisation.createPassenger({
    handoverRequired: true,
    contacts: [{ name: 'Susan Ellis' }],
  });
  const harold = await organisation.createPassenger();
  const passengers = [margaret, harold];
  const morning = await organisation.createTrip({ passengers });
  const afternoon = await organisation.createTrip({
    type: 'afternoon',
    driver: morning.driver,
    passengers,
    plannedStart: '15:30',
  });
  const [margaretHome, haroldHome, morningCentre] = morning.trip.stopSnapshot;
  await phone.openApp(morning.driver);
  await expect(driver.getText('saved for offline use')).toBeVisible();
  await phone.device.goOffline();

  await driver.startTrip(morning.trip);
  await driver.arriveAt(margaretHome!);
  await driver.scanCards([margaret]);
  await driver.departStop();
  await driver.arriveAt(haroldHome!);
  await driver.pressButton('Mark absent: Harold Okafor');
  await driver.chooseOption('Other transport');
  await driver.pressButton('Confirm absence');
  await driver.waitForSheetToClose();

  await phone.restartApp();
  await driver.pressButton('Continue trip');
  await driver.departStop();
  await driver.arriveAt(morningCentre!);
  await driver.scanCards([margaret]);
  await driver.departStop();
  await driver.endTrip();
  await driver.pressButton('Back to today');

  await driver.startTrip(afternoon.trip);
  await driver.arriveAt(morningCentre!);
  await driver.scanCards([harold, margaret]);
  await driver.departStop();
  await driver.arriveAt(margaretHome!);
  await driver.scanCards([margaret]);
  await driver.pressButton('Susan Ellis');
  await driver.departStop();
  await driver.arriveAt(haroldHome!);
  await driver.scanCards([harold]);
  await driver.departStop();
  await driver.endTrip();
  await expect(driver.getButton('7 queued')).toBeVisible();
  const reconnectionTime = Date.now();

  await phone.device.goOnline();

  await expect
    .poll(async () => (await afternoon.fetchTrip()).state)
    .toBe('Completed');
  expect(await morning.fetchTrip()).toMatchObject({
    state: 'Completed',
    vehicleCheckedAt: expect.any(String),
  });
  const events = [
    ...(await listEvents(organisation, morning.trip)),
    ...(await listEvents(organisation, afternoon.trip)),
  ];
  expect(events.map(summariseEvent)).toEqual([
    'Margaret Ellis, pickup, qr',
    'Harold Okafor, absent, manual, otherTransport',
    'Margaret Ellis, dropoff, qr',
    'Harold Okafor, pickup, qr',
    'Margaret Ellis, pickup, qr',
    'Margaret Ellis, dropoff, qr, Susan Ellis',
    'Harold Okafor, dropoff, qr',
  ]);
  expect(events.filter(({ at }) => Date.parse(at) > reconnectionTime)).toEqual(
    [],
  );
});

test('the real face model rejects another person and accepts the passenger', async ({
  driver,
  organisation,
  phone,
}) => {
  const passenger = await organisation.createPassenger({
    face: await readFace('passenger'),
  });
  const { trip, driver: account } = await organisation.createTrip({
    passengers: [passenger],
  });
  await phone.openApp(account, { cameraPhoto: await readFace('otherPerson') });
  await driver.startTrip(trip);
  await driver.arriveAt(trip.stopSnapshot[0]!);
  await driver.pressButton('Verify: Margaret Ellis');
  await driver.pressButton('No card');

  await driver.pressButton('Check face');
  await expect(driver.getText('The face does not match')).toBeVisible();
  await phone.device.setState({
    cameraPhoto: await readFace('passengerOnAnotherDay'),
  });
  await driver.pressButton('Check face');

  await expect(driver.getText('Picked Up')).toBeVisible();
  await expect
    .poll(() => listEvents(organisation, trip))
    .toMatchObject([
      { method: 'face', result: 'fail' },
      { method: 'face', result: 'success' },
    ]);
});

test('a pickup made offline with a card that was then replaced is applied and flagged', async ({
  driver,
  organisation,
  phone,
}) => {
  const run = await organisation.createTrip();
  const passenger = run.getPassenger(0);
  await phone.openApp(run.driver);
  await driver.startTrip(run.trip);
  await driver.arriveAt(run.trip.stopSnapshot[0]!);
  await phone.device.goOffline();
  await readData(
    organisation.api.POST('/passengers/{id}/qr-token', withId(passenger.id)),
  );

  await driver.scanCards([passenger]);
  await phone.device.goOnline();

  await expect
    .poll(() => listEvents(organisation, run.trip))
    .toMatchObject([{ result: 'success', flags: ['cardReplaced'] }]);
});

test("a former driver's offline Start is held, and syncs with its events once the trip is reassigned to them", async ({
  driver,
  organisation,
  phone,
}) => {
  const run = await organisation.createTrip();
  const assignDriver = (driverId: string) =>
    readData(
      organisation.api.PATCH('/trips/{id}', {
        ...withId(run.trip.id),
        body: { driverId },
      }),
    );
  await phone.openApp(run.driver);
  await expect(driver.getText('saved for offline use')).toBeVisible();
  await phone.device.goOffline();
  await assignDriver((await organisation.createDriver()).id);
  await driver.startTrip(run.trip);
  await driver.arriveAt(run.trip.stopSnapshot[0]!);
  await driver.scanCards([run.getPassenger(0)]);
  await driver.waitForSheetToClose();

  await phone.device.goOnline();
  await expect(driver.getText('This trip is no longer yours')).toBeVisible();
  await driver.pressButton('1 not accepted');
  await expect(driver.getText('ask them to give it back to you')).toBeVisible();
  await assignDriver(run.driver.id);
  await driver.pressButton('Retry');

  await expect(driver.getText('Everything is sent')).toBeVisible();
  const events = await listEvents(organisation, run.trip);
  expect(events.map(summariseEvent)).toEqual(['Margaret Ellis, pickup, qr']);
});
