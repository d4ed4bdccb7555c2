import { expect, test } from '../support/test';

async function openSetting(page, t, rowKey) {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t(rowKey) }).click();
}

test('settings of a coordinator', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.openApp(organisation.coordinator);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await captureScreen('coordinator');

  await page
    .getByRole('button', { name: t('settings.deleteAccount.label') })
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('account-deletion');
});

test('settings of a family member', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.openApp(await organisation.createFamilyMember([]));
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await captureScreen('family');
});

test('people', async ({ captureScreen, organisation, page, phone, t }) => {
  const family = await organisation.createFamilyMember(
    (await organisation.createPassengers(3)).slice(0, 1),
  );
  await organisation.createDriver();
  await phone.openApp(organisation.coordinator);
  await openSetting(page, t, 'settings.centre.peopleHint');
  const familyRow = page.getByRole('button', { name: family.email });
  await expect(familyRow).toBeVisible();
  await captureScreen('people');

  await familyRow.click();
  await captureScreen('person');

  await page.getByRole('button', { name: t('user.person.passengers') }).click();
  await captureScreen('person-passengers');
});

test('people while loading', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.holdRequests('GET /users');
  await phone.openApp(organisation.coordinator);
  await openSetting(page, t, 'settings.centre.peopleHint');
  await captureScreen('people-loading');
});

test('people without a network', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.openApp(organisation.coordinator, { isOnline: false });
  await openSetting(page, t, 'settings.centre.peopleHint');
  await captureScreen('people-offline');

  await page.getByRole('button', { name: t('user.people.invite') }).click();
  await page
    .getByRole('button', { name: t('user.person.sendInvitation') })
    .click();
  await captureScreen('invitation-invalid');
});

test('organisation', async ({
  captureScreen,
  organisation,
  page,
  phone,
  t,
}) => {
  await phone.openApp(organisation.coordinator);
  await openSetting(page, t, 'settings.centre.organisationHint');
  const timezoneField = page.getByRole('button', {
    name: t('common.timezone.label'),
  });
  await expect(timezoneField).toBeVisible();
  await captureScreen('organisation');

  await timezoneField.click();
  await captureScreen('organisation-timezone');
});
