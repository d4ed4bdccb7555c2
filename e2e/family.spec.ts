import type { Page } from '@playwright/test';
import { readData, withId } from '../dev/api/client';
import { expect, test } from './support/test';

/** Records the topics that the page's sockets receive. */
function recordSocketTopics(page: Page): string[] {
  const topics: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) =>
      topics.push(JSON.parse(String(payload)).topic),
    ),
  );
  return topics;
}

test('a pickup reaches the family by socket, notification, list and e-mail', async ({
  backend,
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  const family = await organisation.createFamilyMember([run.getPassenger(0)]);
  await run.startTrip();
  const topics = recordSocketTopics(page);
  await phone.openApp(family);
  await expect.poll(() => topics).toContain('ready');
  await expect
    .poll(async () => (await phone.device.getState()).pushId)
    .toBeTruthy();

  await run.pickUp(run.getPassenger(0));

  await expect(
    page.getByRole('heading', { name: /^Margaret is on the way/ }),
  ).toBeVisible();
  await expect
    .poll(() => topics)
    .toEqual(expect.arrayContaining(['notices', 'familyStatus']));
  await expect
    .poll(async () => (await phone.device.getState()).displayedNotices)
    .toMatchObject([{ title: 'Margaret was picked up' }]);
  await page.getByRole('tab', { name: /Notices/ }).click();
  await expect(page.getByLabel(/^New: Margaret was picked up/)).toBeVisible();
  await expect
    .poll(async () =>
      (await backend.listMail(family.email)).map(mail => mail.subject),
    )
    .toContain('Margaret Ellis was picked up');
});

test('the status catches up when the network returns', async ({
  organisation,
  page,
  phone,
}) => {
  const run = await organisation.createTrip();
  await phone.openApp(
    await organisation.createFamilyMember([run.getPassenger(0)]),
  );
  await expect(page.getByText('Pickup planned for')).toBeVisible();
  await phone.device.goOffline();
  await run.completeTrip();

  await phone.device.goOnline();

  await expect(
    page.getByRole('heading', { name: 'Margaret is at Riverside Day Centre' }),
  ).toBeVisible();
});

test('the date follows the language of the phone', async ({
  organisation,
  page,
  phone,
}) => {
  await phone.openApp(await organisation.createFamilyMember([]), {
    languageCodes: ['es'],
  });

  await expect(
    page.getByText(
      /^(lunes|martes|miércoles|jueves|viernes|sábado|domingo), /i,
    ),
  ).toBeVisible();
});

test('a deactivated family member is signed out', async ({
  organisation,
  page,
  phone,
}) => {
  const family = await organisation.createFamilyMember([
    await organisation.createPassenger(),
  ]);
  await phone.openApp(family);
  await expect(page.getByText('Margaret has no ride today')).toBeVisible();

  await readData(
    organisation.api.PATCH('/users/{id}', {
      ...withId(family.id),
      body: { active: false },
    }),
  );

  await expect(
    page.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();
});
