import { expect, type Locator, type Page } from '@playwright/test';
import { readData } from '../../dev/api/client';
import type { SeededOrganisation } from '../../dev/api/organisation';
import type { Route } from '../../src/core/api.generated';
import type { Phone } from './phone';

/** The coordinator's steps in the English route editor and its place picker. */
export class RouteEditor {
  private readonly page: Page;

  constructor(
    private readonly phone: Phone,
    private readonly organisation: SeededOrganisation,
  ) {
    this.page = phone.page;
  }

  async openRoutesTab(): Promise<void> {
    await this.phone.openApp(this.organisation.coordinator);
    await this.page.getByRole('tab', { name: 'Routes' }).click();
  }

  async openRoute(route: Route): Promise<void> {
    await this.openRoutesTab();
    await this.pressButton(route.name);
    await expect(
      this.page.getByRole('button', { name: 'Add stop' }),
    ).toBeVisible();
  }

  async startRoute(name: string): Promise<void> {
    await this.openRoutesTab();
    await this.pressButton('New route');
    await this.page.getByLabel('Route name').fill(name);
    await this.pressButton('Continue');
  }

  async renameRoute(name: string): Promise<void> {
    await this.chooseMenuAction('Name and direction');
    await this.page.getByLabel('Route name').fill(name);
    await this.pressButton('Done');
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name }).click();
  }

  async chooseMenuAction(name: string): Promise<void> {
    await this.pressButton('More actions');
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  async addHomes(passengers: { name: string }[]): Promise<void> {
    await this.pressButton('Add stop');
    await this.pressButton("Passengers' homes");
    for (const { name } of passengers) {
      await this.page.getByRole('checkbox', { name }).click();
    }
    await this.pressButton(/Add \d+ passenger/);
  }

  async openPlacePicker(): Promise<void> {
    await this.pressButton('Add stop');
    await this.pressButton('Another place');
  }

  getStopRows(): Locator {
    return this.page.getByRole('button', { name: /^Stop \d+,/ });
  }

  /** `labels` are those of the home stops, in order. */
  async expectStops(labels: string[]): Promise<void> {
    await expect(this.getStopRows()).toContainText(labels);
    await expect(this.getStopRows()).toHaveCount(labels.length);
  }

  /** Drags a home stop by its handle until it lies over another. */
  async dragStop(fromIndex: number, toIndex: number): Promise<void> {
    const handles = this.page.getByTestId('drag-handle');
    await handles.nth(fromIndex).hover();
    const target = (await handles.nth(toIndex).boundingBox())!;
    await this.page.mouse.down();
    await expect
      .poll(async () => (await this.phone.device.getState()).haptics)
      .toContain('selection');
    await this.page.mouse.move(
      target.x + target.width / 2,
      target.y + target.height / 2,
      { steps: 25 },
    );
    await this.page.mouse.up();
  }

  async pressSave(): Promise<void> {
    await this.page.getByRole('button', { name: 'Save', exact: true }).click();
  }

  /** Saves, waits for the editor to close, and returns the stored routes. */
  async saveRoute(): Promise<Route[]> {
    await this.pressSave();
    return this.waitForRoutes();
  }

  async waitForRoutes(): Promise<Route[]> {
    await expect(
      this.page.getByRole('button', { name: 'New route' }),
    ).toBeVisible();
    return (await readData(this.organisation.api.GET('/routes'))).items;
  }
}
