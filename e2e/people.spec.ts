import { createUniqueEmail } from '../dev/api/account';
import { readData, withId } from '../dev/api/client';
import { waitForSignInCode } from '../dev/api/sign-in';
import { pickValue } from './support/controls';
import { expect, test } from './support/test';

async function openSetting(page, name) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

async function fillInvitation(page, email) {
  await openSetting(page, /^People/);
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Ana Ruiz');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
}

async function findUser(organisation, email) {
  const { items } = await readData(organisation.api.GET('/users'));
  return items.find(user => user.email === email);
}

test('a family member is invited with a linked passenger', async ({
  organisation,
  page,
  phone,
  backend,
}) => {
  const passenger = await organisation.createPassenger();
  const email = createUniqueEmail('ana');
  await phone.openApp(organisation.coordinator);
  await fillInvitation(page, email);

  await page.getByRole('radio', { name: 'Family', exact: true }).click();
  await page.getByRole('button', { name: 'Linked passengers' }).click();
  await page.getByRole('checkbox', { name: passenger.name }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('button', { name: /Ana Ruiz/ })).toBeVisible();
  expect(await findUser(organisation, email)).toMatchObject({
    role: 'family',
    linkedPassengerIds: [passenger.id],
  });
  await expect.poll(() => backend.listMail(email)).toHaveLength(1);
});

test('an address in use is refused beside the field', async ({
  organisation,
  page,
  phone,
}) => {
  await phone.openApp(organisation.coordinator);
  await fillInvitation(page, organisation.coordinator.email.toUpperCase());

  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('alert')).toHaveText(/already has this address/);
});

test('an invitation that failed offline is sent by a retry', async ({
  organisation,
  page,
  phone,
}) => {
  await phone.openApp(organisation.coordinator);
  await fillInvitation(page, createUniqueEmail('ana'));
  await phone.device.goOffline();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('alert')).toHaveText(/could not be reached/);

  await phone.device.goOnline();
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('button', { name: /Ana Ruiz/ })).toHaveCount(1);
});

test('leaving an edited form asks first', async ({
  organisation,
  page,
  phone,
}) => {
  await phone.openApp(organisation.coordinator);
  await fillInvitation(page, 'ana@example.com');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(
    page.getByRole('textbox', { name: 'Name', exact: true }),
  ).toHaveValue('Ana Ruiz');
});

test('editing a person keeps a link that was made after the list loaded', async ({
  organisation,
  page,
  phone,
}) => {
  const passenger = await organisation.createPassenger();
  const family = await organisation.createFamilyMember([]);
  await phone.openApp(organisation.coordinator);
  await openSetting(page, /^People/);
  await expect(page.getByRole('button', { name: family.email })).toBeVisible();
  await readData(
    organisation.api.PATCH('/users/{id}', {
      ...withId(family.id),
      body: { linkedPassengerIds: [passenger.id] },
    }),
  );

  await page.getByRole('button', { name: family.email }).click();
  await expect(
    page.getByRole('button', { name: 'Linked passengers' }),
  ).toContainText(passenger.name);
  await page.getByLabel('Phone (optional)').fill('617 555 0142');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => findUser(organisation, family.email))
    .toMatchObject({
      phone: '617 555 0142',
      linkedPassengerIds: [passenger.id],
    });
});

test('a deactivated family member is signed out', async ({
  organisation,
  page,
  phone,
  openOtherPhone,
}) => {
  const family = await organisation.createFamilyMember([
    await organisation.createPassenger(),
  ]);
  const familyPhone = await openOtherPhone(family);
  await phone.openApp(organisation.coordinator);
  await openSetting(page, /^People/);

  await page.getByRole('button', { name: family.email }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Deactivate' })
    .click();

  await expect(page.getByRole('button', { name: /Deactivated/ })).toBeVisible();
  await familyPhone.restartApp();
  await expect(familyPhone.page.getByLabel('E-mail address')).toBeVisible();
});

test("the organisation's details are saved", async ({
  organisation,
  page,
  phone,
}) => {
  const closureDate = organisation.getDate(5);
  await phone.openApp(organisation.coordinator);
  await openSetting(page, /^Organisation/);

  await page.getByRole('textbox', { name: 'Name' }).fill('Oak Day Centre');
  await page.getByLabel('Centre phone').fill('617 555 0199');
  await page.getByLabel('Ride limit in minutes').fill('45');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('madrid');
  await page.getByRole('radio', { name: /Madrid/ }).click();
  await pickValue(page, 'Add a closed day', closureDate);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { orgId } = await readData(organisation.api.GET('/users/me'));
  expect(
    await readData(organisation.api.GET('/organisations/{id}', withId(orgId))),
  ).toMatchObject({
    name: 'Oak Day Centre',
    phone: '617 555 0199',
    maxRideMinutes: 45,
    timezone: 'Europe/Madrid',
    closureDates: [closureDate],
  });
});

test('an address in two organisations is asked to choose', async ({
  organisation,
  createOrganisation,
  page,
  phone,
  backend,
}) => {
  const { email } = await organisation.createDriver();
  const otherOrganisation = await createOrganisation();
  await readData(
    otherOrganisation.api.POST('/users', {
      body: { email, displayName: 'Daniel', role: 'family' },
    }),
  );
  await phone.openApp();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await page
    .getByLabel('Six-digit code')
    .fill(await waitForSignInCode(backend, email));
  await page.getByRole('button', { name: /Family/ }).click();

  await expect(page.getByRole('tab', { name: 'Notices' })).toBeVisible();
});

test('a family member deletes their account', async ({
  organisation,
  page,
  phone,
}) => {
  const family = await organisation.createFamilyMember([]);
  await phone.openApp(family);

  await openSetting(page, 'Delete my account');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete my account' })
    .click();

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await findUser(organisation, family.email)).toBeUndefined();
});

test('the only coordinator is told that deletion erases the organisation', async ({
  organisation,
  page,
  phone,
}) => {
  await phone.openApp(organisation.coordinator);

  await openSetting(page, 'Delete my account');

  await expect(page.getByRole('dialog')).toContainText('so it is erased too');
});
