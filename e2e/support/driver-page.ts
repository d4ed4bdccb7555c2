import type { Locator } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Stop, Trip } from '../../src/core/api.generated';
import type { Phone } from './phone';
import { expect, test as base } from './test';

/** The driver's steps that several tests share. */
export class DriverPage {
  constructor(
    private readonly phone: Phone,
    private readonly t: TFunction,
  ) {}

  getButton(name: string): Locator {
    return this.phone.page.getByRole('button', { name });
  }

  getText(text: string): Locator {
    return this.phone.page.getByText(text).filter({ visible: true }).first();
  }

  pressButton(name: string): Promise<void> {
    return this.getButton(name).click();
  }

  chooseOption(name: string): Promise<void> {
    return this.phone.page.getByRole('radio', { name }).click();
  }

  async startTrip(trip: Trip): Promise<void> {
    await this.pressButton(
      `${trip.name} ${this.t(`common.routeType.${trip.type}`)}`,
    );
    await this.pressButton(this.t('trip.detail.start'));
  }

  async arriveAt(stop: Stop): Promise<void> {
    await expect
      .poll(async () => (await this.phone.device.getState()).isTracking)
      .toBe(true);
    await this.phone.device.moveVehicle(stop);
    await this.pressButton(this.t('trip.arrival.arrived'));
  }

  async scanCards(passengers: { qrToken?: string }[]): Promise<void> {
    await this.pressButton(this.t('trip.stop.scanCards'));
    for (const { qrToken = '' } of passengers) {
      await this.phone.device.holdUpCard(qrToken);
    }
  }

  async departStop(): Promise<void> {
    await this.waitForSheetToClose();
    await this.pressButton(this.t('trip.stop.depart'));
  }

  waitForSheetToClose(): Promise<void> {
    return expect(this.phone.page.getByRole('dialog')).toBeHidden();
  }

  async endTrip(): Promise<void> {
    await this.phone.page.getByRole('checkbox').click();
    await this.pressButton(this.t('trip.summary.end'));
  }
}

export const test = base.extend<{ driver: DriverPage }>({
  driver: ({ phone, t }, use) => use(new DriverPage(phone, t)),
});

export { expect };
