import { randomInt } from 'node:crypto';
import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '../../src/core/api.generated';
import { createI18n } from '../../src/shared/i18n/create-i18n';
import type { Account } from '../../dev/api/account';
import { createPreviewBackend, type Backend } from '../../dev/api/backend';
import {
  createOrganisation,
  type OrganisationOptions,
  type SeededOrganisation,
} from '../../dev/api/organisation';
import { longNames, shortNames } from '../../dev/api/sample-data';
import { drawPortrait } from '../../dev/demo/portraits';
import type { DeviceSetup } from '../../dev/stand-ins/device-state';
import { Phone } from './phone';
import { captureScreen } from './screenshot';
import { findMidMorningTimezone } from './timezone';

export interface HarnessOptions {
  language: Language;
  fontScale: number;
  hasLongNames: boolean;
  hasPortraits: boolean;
}

interface Fixtures {
  backend: Backend;
  createOrganisation: (
    options?: Partial<OrganisationOptions>,
  ) => Promise<SeededOrganisation>;
  /** A new organisation with a coordinator and a centre, and nothing else. */
  organisation: SeededOrganisation;
  createPhone: (page: Page) => Phone;
  /** The phone that `page` shows. */
  phone: Phone;
  /** Opens the app on a further phone, for a second person. */
  openOtherPhone: (account?: Account, setup?: DeviceSetup) => Promise<Phone>;
  captureScreen: (name: string) => Promise<void>;
  /** The app's text for a key, in the language of the run. */
  t: TFunction;
}

export const test = base.extend<HarnessOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  hasLongNames: [false, { option: true }],
  hasPortraits: [false, { option: true }],

  baseURL: process.env.PREVIEW_URL,
  timezoneId: findMidMorningTimezone(),

  // The server limits sign-ins for each client address, so each test is a
  // client of its own behind the preview's proxy, from the documentation range.
  extraHTTPHeaders: ({}, provide) =>
    provide({
      'X-Forwarded-For': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
    }),

  backend: ({ baseURL, extraHTTPHeaders }, provide) =>
    provide(createPreviewBackend(baseURL!, extraHTTPHeaders)),

  createOrganisation: (
    { backend, timezoneId, hasLongNames, hasPortraits },
    provide,
  ) =>
    provide(options =>
      createOrganisation(backend, {
        timezone: timezoneId!,
        names: hasLongNames ? longNames : shortNames,
        drawPortrait: hasPortraits ? drawPortrait : undefined,
        ...options,
      }),
    ),

  organisation: async ({ createOrganisation: create }, provide) =>
    provide(await create()),

  createPhone: async ({ baseURL, fontScale, language }, provide) => {
    const pageErrors: Error[] = [];
    const appUrl = `${baseURL}/?systemBars&fontScale=${fontScale}`;
    await provide(page => {
      page.on('pageerror', error => pageErrors.push(error));
      return new Phone(page, appUrl, { languageCodes: [language] });
    });
    expect(pageErrors.map(error => error.stack ?? error.message)).toEqual([]);
  },

  phone: ({ page, createPhone }, provide) => provide(createPhone(page)),

  openOtherPhone: async ({ browser, createPhone }, provide) => {
    const pages: Page[] = [];
    await provide(async (account, setup) => {
      const page = await browser.newPage();
      pages.push(page);
      const phone = createPhone(page);
      await phone.openApp(account, setup);
      return phone;
    });
    await Promise.all(pages.map(page => page.close()));
  },

  captureScreen: ({ page }, provide, testInfo) =>
    provide(name => captureScreen(page, testInfo, name)),

  t: ({ language }, provide) => provide(createI18n(language).t),
});

export { expect };
