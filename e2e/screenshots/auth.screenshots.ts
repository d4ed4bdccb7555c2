import { createUniqueEmail } from '../../dev/api/account';
import { waitForSignInCode } from '../../dev/api/sign-in';
import { expect, test } from '../support/test';

test('sign-up', async ({ backend, captureScreen, page, phone, t }) => {
  const email = createUniqueEmail('priya');
  await phone.openApp();
  const emailField = page.getByLabel(t('auth.signIn.email'));
  await expect(emailField).toBeVisible();
  await captureScreen('sign-in');

  await emailField.fill(email);
  await page.getByRole('button', { name: t('auth.signIn.send') }).click();
  await expect(page.getByText(t('auth.code.heading'))).toBeVisible();
  await captureScreen('code-entry');

  const code = await waitForSignInCode(backend, email);
  await page.getByLabel(t('auth.code.label')).fill(code);
  await expect(page.getByLabel(t('auth.organisation.name'))).toBeVisible();
  await captureScreen('organisation-creation');
});

test('sign-in without a network', async ({ captureScreen, page, phone, t }) => {
  await phone.openApp(undefined, { isOnline: false });
  await page.getByLabel(t('auth.signIn.email')).fill('priya@example.com');
  await page.getByRole('button', { name: t('auth.signIn.send') }).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen('sign-in-offline');
});
