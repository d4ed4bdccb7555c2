import { createUniqueEmail } from '../dev/api/account';
import { test } from './support/passengers';
import { expect } from './support/test';

test('acceptance check 2: a passenger is saved with a photo and a unique QR token', async ({
  organisation,
  page,
  screens,
}) => {
  const other = await organisation.createPassenger();
  await screens.openList();

  await screens.getButton('New passenger').click();
  await page.getByLabel('Full name').fill('Rosa Marín');
  await screens.getButton('Use camera').click();
  await screens.getButton('Take photo').click();
  await screens.getButton('Save').click();

  await expect(page.getByLabel('QR code of Rosa Marín')).toBeVisible();
  const [, saved] = await screens.fetchPassengers();
  expect(saved).toMatchObject({
    name: 'Rosa Marín',
    photoUrl: expect.any(String),
    qrToken: expect.stringMatching(/.{22}/),
  });
  expect(saved?.qrToken).not.toBe(other.qrToken);
});

test('saves every field of the form', async ({ page, screens }) => {
  await screens.openList();
  await screens.getButton('Add').click();

  await page.getByLabel('Full name').fill('Rosa Marín');
  await screens.getButton('Choose photo').click();
  await screens.getButton('Home address').click();
  await page.getByLabel('Address or coordinates').fill('42.36, -71.10');
  await screens.getRow('Use these coordinates').click();
  await page.getByLabel('Address the driver sees').fill('7 Chapel Close');
  await screens.getButton('Use this place').click();
  for (const name of ['Sat', 'Sun', 'Walker']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('switch', { name: 'Must be met' }).click();
  await screens.getButton('Add a contact').click();
  await page.getByLabel('Contact name').fill('Lucía Marín');
  await page.getByLabel('Phone').fill('617 555 0188');
  await page.getByLabel('Note for the driver').fill('Ring twice');
  await page.getByLabel('Care notes').fill('Diabetic');
  await page.getByLabel('Reference').fill('C-104');
  await screens.getButton('Save').click();

  await expect(page.getByLabel('QR code of Rosa Marín')).toBeVisible();
  expect(await screens.fetchPassengers()).toMatchObject([
    {
      photoUrl: expect.any(String),
      homeAddress: '7 Chapel Close',
      homeCoordinates: { lat: 42.36, lng: -71.1 },
      attendanceDays: ['mon', 'tue', 'wed', 'thu', 'fri'],
      assistance: ['walker'],
      handoverRequired: true,
      contacts: [{ name: 'Lucía Marín', phone: '617 555 0188' }],
      driverNote: 'Ring twice',
      notes: 'Diabetic',
      reference: 'C-104',
    },
  ]);
});

test('saves cleared values as empty, false and absent', async ({
  organisation,
  page,
  screens,
}) => {
  const passenger = await organisation.createPassenger({
    notes: 'Diabetic',
    assistance: ['walker'],
    handoverRequired: true,
  });
  await screens.openDetail(passenger);
  await screens.getButton('Edit').click();

  await page.getByLabel('Care notes').clear();
  await page.getByRole('checkbox', { name: 'Walker' }).click();
  await page.getByRole('switch', { name: 'Must be met' }).click();
  await screens.getButton('Home address').click();
  await screens.getButton('Remove address').click();
  await screens.getButton('Save').click();

  await expect(screens.getText('No address yet')).toBeVisible();
  const actual = await screens.fetchPassenger(passenger);
  expect(actual).toMatchObject({
    notes: '',
    assistance: [],
    handoverRequired: false,
    homeAddress: '',
  });
  expect(actual.homeCoordinates).toBeUndefined();
});

test('shows a reference that is in use beside its field', async ({
  organisation,
  page,
  screens,
}) => {
  await organisation.createPassenger({ reference: 'C-104' });
  await screens.openList();
  await screens.getButton('New passenger').click();

  await page.getByLabel('Full name').fill('Rosa Marín');
  await page.getByLabel('Reference').fill('C-104');
  await screens.getButton('Save').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Another passenger already has this reference.',
  );
  await expect(page.getByLabel('Full name')).toHaveValue('Rosa Marín');
});

test('archives a deleted passenger who has ridden', async ({
  organisation,
  screens,
}) => {
  const passenger = await organisation.createPassenger();
  await (
    await organisation.createTrip({ passengers: [passenger] })
  ).completeTrip();
  await screens.openDetail(passenger);

  await screens.getButton('Delete passenger').click();
  await expect(screens.getText('Delete Margaret Ellis?')).toBeVisible();
  await screens.getButton('Delete').click();

  await expect(screens.getText('No passengers yet')).toBeVisible();
  expect(await screens.fetchPassenger(passenger)).toMatchObject({
    active: false,
  });
});

test('refuses to delete a passenger who is on board', async ({
  organisation,
  screens,
}) => {
  const passenger = await organisation.createPassenger();
  const run = await organisation.createTrip({ passengers: [passenger] });
  await run.startTrip();
  await run.pickUp(passenger);
  await screens.openDetail(passenger);

  await screens.getButton('Delete passenger').click();
  await screens.getButton('Delete').click();

  await expect(screens.getText('This passenger is on board')).toBeVisible();
  expect(await screens.fetchPassengers()).toHaveLength(1);
});

test('invites a contact, who then has an account', async ({
  backend,
  organisation,
  screens,
}) => {
  const email = createUniqueEmail('susan');
  const passenger = await organisation.createPassenger({
    contacts: [{ name: 'Susan Ellis', email }],
  });
  await screens.openDetail(passenger);

  await screens.getButton('Invite Susan Ellis to follow rides').click();
  await screens.getButton('Send invitation').click();

  await expect(screens.getText('Has an account')).toBeVisible();
  await expect.poll(() => backend.listMail(email)).toHaveLength(1);
});

test('opens an empty form for the next passenger after saving', async ({
  page,
  screens,
}) => {
  await screens.openList();
  await screens.getButton('Add').click();
  await page.getByLabel('Full name').fill('Rosa Marín');
  await screens.getButton('Save').click();

  await screens.getButton('Add another passenger').click();
  await expect(page.getByLabel('Full name')).toHaveValue('');
  await page.getByLabel('Full name').fill('Walter Chen');
  await screens.getButton('Save').click();

  await expect(page.getByLabel('QR code of Walter Chen')).toBeVisible();
  expect(await screens.fetchPassengers()).toHaveLength(2);
});

test('says that a new home address does not move the stop', async ({
  organisation,
  page,
  screens,
}) => {
  const passenger = await organisation.createPassenger();
  await organisation.createRoute([passenger]);
  await screens.openDetail(passenger);
  await screens.getButton('Edit').click();

  await screens.getButton('Home address').click();
  await page.getByLabel('Address the driver sees').fill('7 Chapel Close');
  await screens.getButton('Use this place').click();

  await expect(
    screens.getText('Their stop on Northside does not move'),
  ).toBeVisible();
});
