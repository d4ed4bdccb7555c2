import { createUniqueEmail } from '../dev/api/account';
import { waitForSignInCode } from '../dev/api/sign-in';
import { DriverPage } from './support/driver-page';
import { expect, test } from './support/test';

const centre = { address: '1 Oak Street', lat: 42.36, lng: -71.1 };
const home = { address: '48 Alder Street', lat: 42.37, lng: -71.11 };

function pressButton(page, name) {
  const exact = typeof name === 'string';
  return page.getByRole('button', { name, exact }).last().click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function signIn(page, backend, email) {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send me a code');
  await fillField(
    page,
    'Six-digit code',
    await waitForSignInCode(backend, email),
  );
}

async function choosePlace(page, label, { address, lat, lng }) {
  await pressButton(page, label);
  await fillField(page, 'Address or coordinates', `${lat}, ${lng}`);
  await pressButton(page, /Use these coordinates/);
  await fillField(page, 'Address the driver sees', address);
  await pressButton(page, 'Use this place');
}

test('an empty organisation plans a trip, the driver completes it, and the family is told', async ({
  backend,
  openOtherPhone,
  page,
  phone,
  t,
}) => {
  const driverEmail = createUniqueEmail('driver');
  const familyEmail = createUniqueEmail('family');

  await test.step('the coordinator creates the organisation', async () => {
    await phone.openApp();
    await signIn(page, backend, createUniqueEmail('coordinator'));
    await fillField(page, 'Organisation name', 'Oak Day Centre');
    await fillField(page, 'Your name', 'Carla Diaz');
    await pressButton(page, 'Create organisation');
    await pressButton(page, /Set the centre's address/);
    await choosePlace(page, 'Centre address', centre);
    await pressButton(page, 'Save');
  });

  await test.step('invites a driver', async () => {
    await pressButton(page, /Invite a driver/);
    await fillField(page, 'Name', 'Daniel Reyes');
    await fillField(page, 'E-mail address', driverEmail);
    await pressButton(page, 'Send invitation');
  });

  const { qrToken } =
    await test.step('adds a passenger and invites her daughter', async () => {
      await pressButton(page, /Add a passenger/);
      await fillField(page, 'Full name', 'Margaret Ellis');
      await pressButton(page, 'Choose photo');
      await choosePlace(page, 'Home address', home);
      await pressButton(page, /Add a contact/);
      await fillField(page, 'Contact name', 'Susan Ellis');
      await fillField(page, 'E-mail address', familyEmail);
      const creation = page.waitForResponse(
        response =>
          response.request().method() === 'POST' &&
          response.url().endsWith('/passengers'),
      );
      await pressButton(page, 'Save');
      await expect(page.getByLabel('QR code of Margaret Ellis')).toBeVisible();
      await pressButton(page, 'Close');
      await pressButton(page, 'Invite Susan Ellis to follow rides');
      await pressButton(page, 'Send invitation');
      await expect(page.getByText('Has an account')).toBeVisible();
      await pressButton(page, 'Back');
      return (await creation).json();
    });

  await test.step('builds a route and assigns a trip', async () => {
    await pressButton(page, /Build a route/);
    await fillField(page, 'Route name', 'Northside');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Add stop');
    await pressButton(page, /Passengers' homes/);
    await page.getByRole('checkbox', { name: 'Margaret Ellis' }).click();
    await pressButton(page, 'Add 1 passenger');
    await pressButton(page, 'Save');
    await pressButton(page, /Plan a trip/);
    await pressButton(page, 'Create trip');
    await expect(
      page.getByText('Northside is assigned to Daniel Reyes'),
    ).toBeVisible();
  });

  const familyPhone = await openOtherPhone();
  await signIn(familyPhone.page, backend, familyEmail);
  const driverPhone = await openOtherPhone();
  await signIn(driverPhone.page, backend, driverEmail);
  const driver = new DriverPage(driverPhone, t);

  await test.step('the driver picks her up', async () => {
    await driver.startTrip({ name: 'Northside', type: 'morning' });
    await driver.arriveAt(home);
    await driver.scanCards([{ qrToken }]);
    await driver.departStop();
    await expect(
      familyPhone.page.getByRole('heading', {
        name: 'Margaret is on the way to Oak Day Centre',
      }),
    ).toBeVisible();
  });

  await test.step('drops her off and ends the trip', async () => {
    await driver.arriveAt(centre);
    await driver.scanCards([{ qrToken }]);
    await driver.departStop();
    await driver.endTrip();
  });

  await expect(
    page.getByText('Completed').filter({ visible: true }),
  ).toBeVisible();
  await expect(
    familyPhone.page.getByRole('heading', {
      name: 'Margaret is at Oak Day Centre',
    }),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await backend.listMail(familyEmail)).map(mail => mail.subject),
    )
    .toEqual(
      expect.arrayContaining([
        'Margaret Ellis was picked up',
        'Margaret Ellis is at Oak Day Centre',
      ]),
    );
});
