import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';
import type { Passenger } from '../../src/core/api.generated';
import type { LocalFile } from '../../src/platform/files';
import { readData, withId } from '../../dev/api/client';
import { createLocalFile } from '../../dev/api/local-file';
import type { SeededOrganisation } from '../../dev/api/organisation';
import { projectDirectory } from '../../dev/stack/paths';
import type { DeviceSetup } from '../../dev/stand-ins/device-state';
import { getVisibleText, pickValue } from './controls';
import { test as base } from './test';

/** Regions of the face model's demo photos. They are model-labelled. */
const demoRegions = {
  oneFace: {
    fileName: 'sample3.jpg',
    left: 1000,
    top: 100,
    width: 360,
    height: 480,
  },
  noFace: { fileName: 'sample3.jpg', left: 0, top: 0, width: 360, height: 480 },
  severalFaces: {
    fileName: 'sample6.jpg',
    left: 0,
    top: 0,
    width: 1920,
    height: 1280,
  },
};

export async function loadDemoPhoto(
  regionName: keyof typeof demoRegions,
  width = 640,
): Promise<LocalFile> {
  const { fileName, ...region } = demoRegions[regionName];
  const path = join(
    projectDirectory,
    'node_modules/@vladmandic/face-api/demo',
    fileName,
  );
  const content = await sharp(path)
    .extract(region)
    .resize(width)
    .jpeg()
    .toBuffer();
  return createLocalFile(fileName, 'image/jpeg', content);
}

export function createCsvFile(lines: string[]): LocalFile {
  return createLocalFile('passengers.csv', 'text/csv', lines.join('\r\n'));
}

/** The coordinator's steps in the passenger screens, in the language of the run. */
class PassengerScreens {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly organisation: SeededOrganisation,
    private readonly openApp: (setup?: DeviceSetup) => Promise<void>,
  ) {}

  /** The frontmost button with this exact name: a sheet comes after the screen behind it. */
  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** The row whose text holds `title`. */
  getRow(title: string): Locator {
    return this.page.getByRole('button', { name: title });
  }

  getText(text: string): Locator {
    return getVisibleText(this.page, text);
  }

  async openList(setup?: DeviceSetup): Promise<void> {
    await this.openApp(setup);
    await this.page
      .getByRole('tab', { name: this.t('common.tabs.passengers') })
      .click();
  }

  async openDetail(passenger: Passenger, setup?: DeviceSetup): Promise<void> {
    await this.openList(setup);
    await this.getRow(passenger.name).click();
  }

  pickDate(label: string, date: string): Promise<void> {
    return pickValue(this.page, label, date);
  }

  fetchPassenger({ id }: Passenger): Promise<Passenger> {
    return readData(this.organisation.api.GET('/passengers/{id}', withId(id)));
  }

  async fetchPassengers(): Promise<Passenger[]> {
    return (await readData(this.organisation.api.GET('/passengers'))).items;
  }
}

export const test = base.extend<{ screens: PassengerScreens }>({
  screens: ({ organisation, page, phone, t }, use) =>
    use(
      new PassengerScreens(page, t, organisation, setup =>
        phone.openApp(organisation.coordinator, setup),
      ),
    ),
});
