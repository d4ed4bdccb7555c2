import { expect, test } from '../support/driver-page';
import { readFace } from '../support/faces';

test('verification', async ({
  captureScreen,
  driver,
  organisation,
  phone,
  t,
}) => {
  const passenger = await organisation.createPassenger({
    face: await readFace('passenger'),
  });
  const { trip, driver: account } = await organisation.createTrip({
    passengers: [passenger],
  });
  await phone.openApp(account);
  await driver.startTrip(trip);
  await driver.arriveAt(trip.stopSnapshot[0]!);
  await driver.pressButton(`${t('trip.stop.verify')}: ${passenger.name}`);
  await captureScreen('qr');
  await phone.device.holdUpCard('another card');
  await captureScreen('wrong-passenger');

  await driver.chooseOption(t('verification.method.nfc'));
  await captureScreen('nfc');
  await phone.device.failNfcRead();
  await captureScreen('nfc-failed');

  await driver.chooseOption(t('verification.method.face'));
  await captureScreen('face');
  await driver.pressButton(t('verification.face.check'));
  await expect(driver.getText(t('verification.noFace.title'))).toBeVisible();
  await captureScreen('face-not-found');
  await phone.device.goOffline();
  await expect(driver.getText(t('verification.face.connection'))).toBeVisible();
  await captureScreen('face-offline');

  await driver.pressButton(t('verification.noCard'));
  await driver.chooseOption(t('verification.override.noCard'));
  await captureScreen('override');
  await driver.pressButton(t('verification.confirm.pickup'));
  await captureScreen('accepted');
});

test('verification without a camera or NFC', async ({
  captureScreen,
  driver,
  organisation,
  phone,
  t,
}) => {
  const run = await organisation.createTrip();
  await phone.openApp(run.driver, {
    permissions: { camera: 'denied' },
    nfcAvailability: 'disabled',
  });
  await driver.startTrip(run.trip);
  await driver.arriveAt(run.trip.stopSnapshot[0]!);
  await driver.pressButton(
    `${t('trip.stop.verify')}: ${run.getPassenger(0).name}`,
  );
  await expect(driver.getText(t('verification.nfc.disabled'))).toBeVisible();
  await captureScreen('camera-denied');
});
