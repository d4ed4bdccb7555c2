import { loadDemoPhoto, test } from './support/passengers';
import { expect } from './support/test';

const NFC_UID = '04A1B2C3D4E580';
/** "%PDF-" in base64. */
const PDF_SIGNATURE = /^JVBERi/;

test('shares the card as a PDF', async ({ organisation, phone, screens }) => {
  await screens.openDetail(await organisation.createPassenger());

  await screens.getRow('QR card').click();
  await screens.getButton('Print or share').click();

  await expect
    .poll(async () => (await phone.device.getState()).sharedFiles)
    .toMatchObject([
      {
        name: 'Daylift card for Margaret Ellis.pdf',
        mimeType: 'application/pdf',
        base64Content: expect.stringMatching(PDF_SIGNATURE),
      },
    ]);
});

test('shares one PDF for the chosen passengers', async ({
  organisation,
  page,
  phone,
  screens,
}) => {
  const passengers = await organisation.createPassengers(3);
  await screens.openList();
  await screens.getButton('Print cards').click();

  await page.getByRole('checkbox', { name: 'Choose all 3' }).click();
  await page.getByRole('checkbox', { name: 'Harold Okafor' }).click();
  const request = page.waitForRequest('**/passengers/cards');
  await screens.getButton('Print or share 2 cards').click();

  expect((await request).postDataJSON()).toEqual({
    passengerIds: [passengers[0]?.id, passengers[2]?.id],
  });
  await expect
    .poll(async () => (await phone.device.getState()).sharedFiles)
    .toHaveLength(1);
});

test('names a passenger whose name does not print whole', async ({
  organisation,
  phone,
  screens,
}) => {
  await screens.openDetail(
    await organisation.createPassenger({ name: 'Mei 陈' }),
  );

  await screens.getRow('QR card').click();
  await screens.getButton('Print or share').click();

  await expect(screens.getText('cannot be printed for Mei 陈')).toBeVisible();
  await screens.getButton('Continue').click();
  await expect
    .poll(async () => (await phone.device.getState()).sharedFiles)
    .toHaveLength(1);
});

test('replaces a lost card', async ({ organisation, page, screens }) => {
  const passenger = await organisation.createPassenger();
  await screens.openDetail(passenger);
  await screens.getRow('QR card').click();
  const qrPath = page.getByLabel('QR code of Margaret Ellis').locator('path');
  const lostPath = await qrPath.getAttribute('d');

  await screens.getButton('Replace a lost card').click();
  await screens.getButton('Replace card').click();

  await expect(qrPath).not.toHaveAttribute('d', String(lostPath));
  expect((await screens.fetchPassenger(passenger)).qrToken).not.toBe(
    passenger.qrToken,
  );
});

test('binds an NFC card with two taps', async ({
  organisation,
  phone,
  screens,
}) => {
  const passenger = await organisation.createPassenger();
  await screens.openDetail(passenger);

  await screens.getRow('NFC card').click();
  await phone.device.tapNfcCard(NFC_UID);
  await phone.device.tapNfcCard(NFC_UID);

  await expect(screens.getRow('NFC card Linked')).toBeVisible();
  expect((await screens.fetchPassenger(passenger)).nfcUid).toBe(NFC_UID);
});

test('names the holder of an NFC card that is in use', async ({
  organisation,
  phone,
  screens,
}) => {
  await organisation.createPassenger({ nfcUid: NFC_UID });
  await screens.openDetail(await organisation.createPassenger());

  await screens.getRow('NFC card').click();
  await phone.device.tapNfcCard(NFC_UID);
  await phone.device.tapNfcCard(NFC_UID);

  await expect(
    screens.getText('This card belongs to Margaret Ellis.'),
  ).toBeVisible();
});

test('unbinds an NFC card', async ({ organisation, screens }) => {
  const passenger = await organisation.createPassenger({ nfcUid: NFC_UID });
  await screens.openDetail(passenger);

  await screens.getRow('NFC card').click();
  await screens.getRow('Remove the NFC card').click();
  await screens.getButton('Remove').click();

  await expect(screens.getText('None linked')).toBeVisible();
  expect((await screens.fetchPassenger(passenger)).nfcUid).toBeUndefined();
});

test.describe('face enrolment', () => {
  test.beforeEach(async ({ organisation, page, screens }) => {
    await screens.openDetail(await organisation.createPassenger());
    await screens.getRow('Face recognition').click();
    await page.getByLabel('Who gave consent?').fill('Susan Ellis');
    await screens.getButton('Consent given').click();
  });

  test('stores the face with who consented, and deletes the capture', async ({
    phone,
    screens,
  }) => {
    await phone.device.setState({
      cameraPhoto: await loadDemoPhoto('oneFace'),
    });

    await screens.getButton('Take photo').click();

    await expect(screens.getRow('Consent from Susan Ellis')).toBeVisible();
    expect(await screens.fetchPassengers()).toMatchObject([
      { faceEnrolled: true },
    ]);
    expect((await phone.device.getState()).deletedFiles).toHaveLength(1);
  });

  const refusals = [
    { region: 'noFace', width: 640, expected: 'Face the camera in good light' },
    {
      region: 'severalFaces',
      width: 1280,
      expected: 'only the passenger in view',
    },
    { region: 'oneFace', width: 90, expected: 'Move closer' },
  ] as const;
  for (const { region, width, expected } of refusals) {
    test(`refuses ${region} at ${width} px and says how to retake`, async ({
      phone,
      screens,
    }) => {
      await phone.device.setState({
        cameraPhoto: await loadDemoPhoto(region, width),
      });

      await screens.getButton('Take photo').click();

      await expect(screens.getText(expected)).toBeVisible();
      await expect(screens.getButton('Take it again')).toBeEnabled();
    });
  }
});

test('removes an enrolled face', async ({ organisation, screens }) => {
  const passenger = await organisation.createPassenger({
    face: await loadDemoPhoto('oneFace'),
  });
  await screens.openDetail(passenger);

  await screens.getRow('Face recognition').click();
  await screens.getRow('Remove face data').click();
  await screens.getButton('Remove').click();

  await expect(screens.getText('Not set up')).toBeVisible();
  expect((await screens.fetchPassenger(passenger)).faceEnrolled).toBe(false);
});
