import { createUniqueEmail } from '../../dev/api/account';
import { readData, withId } from '../../dev/api/client';
import type { SeededOrganisation } from '../../dev/api/organisation';
import { drawPortrait } from '../../dev/demo/portraits';
import type { Passenger } from '../../src/core/api.generated';
import { loadDemoPhoto, test } from '../support/passengers';
import { expect } from '../support/test';

async function planAbsence(
  organisation: SeededOrganisation,
  { id }: Passenger,
): Promise<void> {
  const dates = {
    startDate: organisation.getDate(),
    endDate: organisation.getDate(7),
  };
  await readData(
    organisation.api.POST('/passengers/{id}/absences', {
      ...withId(id),
      body: { ...dates, period: 'both', note: 'Hospital stay' },
    }),
  );
}

async function createFullPassenger(
  organisation: SeededOrganisation,
): Promise<Passenger> {
  const email = createUniqueEmail('susan');
  const passenger = await organisation.createPassenger({
    reference: 'C-104',
    assistance: ['wheelchair', 'escort'],
    handoverRequired: true,
    attendanceDays: ['mon', 'wed', 'fri'],
    driverNote: 'Ramp at the side door. Ring twice.',
    notes: 'Type 2 diabetes. Prefers a seat near the front.',
    nfcUid: '04A1B2C3D4E580',
    face: await loadDemoPhoto('oneFace'),
    contacts: [
      {
        name: 'Susan Ellis',
        relationship: 'Daughter',
        phone: '617 555 0188',
        email,
      },
      { name: 'Tom Ellis', relationship: 'Son', email: 'tom@example.com' },
      { name: 'Ana Silva', relationship: 'Neighbour', phone: '617 555 0123' },
    ],
  });
  await organisation.createFamilyMember([passenger], { email });
  return passenger;
}

test('list and printing', async ({
  captureScreen,
  organisation,
  page,
  phone,
  screens,
  t,
}) => {
  const passenger = await createFullPassenger(organisation);
  const others = await organisation.createPassengers(5);
  await organisation.createRoute([passenger, ...others.slice(0, 4)]);
  await planAbsence(organisation, others[1]!);
  await organisation.createPassenger({ name: 'Mei 陈', photo: null });
  await screens.openList();
  await expect(page.getByLabel(t('passenger.list.search'))).toBeVisible();
  await captureScreen('list');

  await page.getByLabel(t('passenger.list.search')).fill('xyz');
  await captureScreen('list-no-match');

  await screens.getButton(t('passenger.printing.title')).click();
  await captureScreen('printing');
  await page.getByRole('checkbox').first().click();
  await screens.getButton(t('passenger.printing.share', { count: 7 })).click();
  await expect(screens.getButton(t('common.continue'))).toBeVisible();
  await captureScreen('printing-incomplete-name');

  await phone.holdRequests('GET /passengers');
  await screens.openList();
  await captureScreen('list-loading');

  await screens.openList({ isOnline: false });
  await captureScreen('list-offline');
});

test('new passenger', async ({ captureScreen, page, phone, screens, t }) => {
  await screens.openList({
    cameraPhoto: await drawPortrait(2),
    permissions: { camera: 'denied' },
    canOpenLibrary: false,
  });
  await expect(screens.getText(t('passenger.list.emptyTitle'))).toBeVisible();
  await captureScreen('list-empty');

  await screens.getButton(t('common.add')).click();
  await captureScreen('form-new');
  await screens.getButton(t('passenger.photo.choose')).click();
  await screens.getButton(t('common.save')).click();
  await captureScreen('form-errors');

  await screens.getButton(t('passenger.photo.take')).click();
  await captureScreen('camera-denied');
  await screens.getButton(t('common.close')).click();
  await phone.device.setState({
    permissions: { camera: 'granted' },
    canOpenLibrary: true,
  });
  await screens.getButton(t('passenger.photo.choose')).click();
  await screens.getButton(t('passenger.photo.take')).click();
  await captureScreen('camera');
  await screens.getButton(t('passenger.camera.capture')).click();

  await page.getByLabel(t('passenger.field.name')).fill('Rosa Marín');
  await phone.failRequests('PUT /passengers/*/photo');
  await screens.getButton(t('common.save')).click();
  await expect(
    screens.getText(t('passenger.photo.uploadFailed')),
  ).toBeVisible();
  await captureScreen('form-photo-failed');

  await phone.restoreRequests();
  await screens.getButton(t('common.save')).click();
  await expect(screens.getText(t('passenger.card.added'))).toBeVisible();
  await captureScreen('card-new');
  await screens.getButton(t('common.close')).click();
  await captureScreen('detail-new');
});

test('detail and editing', async ({
  captureScreen,
  organisation,
  page,
  screens,
  t,
}) => {
  const passenger = await createFullPassenger(organisation);
  await organisation.createRoute([passenger]);
  await planAbsence(organisation, passenger);
  await screens.openDetail(passenger);
  await captureScreen('detail');

  for (const [name, title] of [
    ['card', t('passenger.card.title')],
    ['nfc-menu', t('common.method.nfc')],
    ['face-menu', t('passenger.face.title')],
    ['absence-form', t('passenger.absence.add')],
    [
      'invitation',
      t('passenger.invitation.inviteNamed', { name: 'Tom Ellis' }),
    ],
    ['deletion', t('passenger.deletion.action')],
  ] as const) {
    await screens.getRow(title).click();
    await captureScreen(name);
    await screens.getButton(t('common.close')).click();
  }
  await captureScreen('detail-end');
  await screens
    .getText(t('passenger.section.absences'))
    .evaluate(header => header.scrollIntoView());
  await captureScreen('detail-absences');

  await screens.getButton(t('common.edit')).click();
  await captureScreen('form-edit');
  await screens
    .getText(t('passenger.section.contacts'))
    .evaluate(header => header.scrollIntoView());
  await captureScreen('form-contacts');
  await page
    .getByLabel(t('passenger.field.reference'))
    .scrollIntoViewIfNeeded();
  await captureScreen('form-notes');
});

test('NFC binding', async ({
  captureScreen,
  organisation,
  phone,
  screens,
  t,
}) => {
  await screens.openDetail(await organisation.createPassenger(), {
    nfcAvailability: 'disabled',
  });
  await screens.getRow(t('common.method.nfc')).click();
  await captureScreen('nfc-off');
  await screens.getButton(t('common.close')).click();

  await phone.device.setState({ nfcAvailability: 'enabled' });
  await screens.getRow(t('common.method.nfc')).click();
  await captureScreen('nfc-first-tap');
  await phone.device.tapNfcCard('08A1B2C3');
  await captureScreen('nfc-second-tap');
  await phone.device.tapNfcCard('08D4E5F6');
  await captureScreen('nfc-mismatch');
});

test('face enrolment', async ({
  captureScreen,
  organisation,
  page,
  phone,
  screens,
  t,
}) => {
  const passenger = await organisation.createPassenger({
    contacts: [{ name: 'Susan Ellis' }],
  });
  await screens.openDetail(passenger, { cameraPhoto: await drawPortrait(0) });
  await screens.getRow(t('passenger.face.title')).click();
  await captureScreen('face-consent');

  await page.getByRole('radio', { name: 'Susan Ellis' }).click();
  await screens.getButton(t('passenger.consent.confirm')).click();
  await captureScreen('face-capture');

  await phone.device.setState({ cameraPhoto: await loadDemoPhoto('noFace') });
  await screens.getButton(t('passenger.camera.capture')).click();
  await expect(screens.getText(t('errors.no_face'))).toBeVisible();
  await captureScreen('face-refused');

  await phone.device.failCamera();
  await captureScreen('camera-failed');
});

test('a passenger who is deleted elsewhere', async ({
  captureScreen,
  organisation,
  screens,
  t,
}) => {
  const passenger = await organisation.createPassenger();
  await screens.openList();
  await expect(screens.getRow(passenger.name)).toBeVisible();
  await organisation.api.DELETE('/passengers/{id}', withId(passenger.id));

  await screens.getRow(passenger.name).click();

  await expect(
    screens.getText(t('passenger.detail.missingTitle')),
  ).toBeVisible();
  await captureScreen('detail-deleted');
});
