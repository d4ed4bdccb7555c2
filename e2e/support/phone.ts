import { expect, type Page, type Route } from '@playwright/test';
import type { Account } from '../../dev/api/account';
import { API_PATH } from '../../dev/api/backend';
import { describeInstallation } from '../../dev/api/installation';
import {
  internalError,
  matchesRequest,
  type RequestPattern,
} from '../../dev/api/request-pattern';
import { DEVICE_STORAGE_KEY } from '../../dev/preview/device-storage';
import { DeviceDriver } from '../../dev/stand-ins/device-driver';
import type { DeviceSetup } from '../../dev/stand-ins/device-state';

function createDeviceDriver(page: Page): DeviceDriver {
  return new DeviceDriver({
    getState: () => page.evaluate(() => window.deviceController.getState()),
    setState: changes =>
      page.evaluate(value => window.deviceController.setState(value), changes),
    sendInput: input =>
      page.evaluate(value => window.deviceController.sendInput(value), input),
    waitUntil: flag =>
      expect
        .poll(
          () =>
            page.evaluate(
              name => window.deviceController.getState()[name],
              flag,
            ),
          { message: `The device's ${flag} must become true` },
        )
        .toBe(true),
  });
}

/** One installation of the app: a page with its own storage. */
export class Phone {
  readonly device: DeviceDriver;

  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    private readonly baseSetup: DeviceSetup,
  ) {
    this.device = createDeviceDriver(page);
  }

  /** Opens a new installation, signed in as `account` or else signed out. */
  async openApp(account?: Account, setup: DeviceSetup = {}): Promise<void> {
    const { token, storageEntries } = await describeInstallation(
      await account?.getSession(),
    );
    const device = JSON.stringify({ ...this.baseSetup, token, ...setup });
    // The app must not run while its storage is replaced.
    await this.page.goto(new URL(`${API_PATH}/healthz`, this.appUrl).href);
    await this.page.evaluate(
      entries => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      },
      { ...storageEntries, [DEVICE_STORAGE_KEY]: device },
    );
    await this.page.goto(this.appUrl);
  }

  /** Kills the app and starts it again. It works offline too. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Leaves matching requests unanswered, which shows loading and saving states. */
  holdRequests(pattern: RequestPattern): Promise<void> {
    return this.interceptRequests(pattern, async () => {});
  }

  failRequests(
    pattern: RequestPattern,
    status = 500,
    error = internalError,
  ): Promise<void> {
    return this.stubRequests(pattern, error, status);
  }

  /** Lets the server apply matching requests, then drops the connection. */
  loseReplies(pattern: RequestPattern): Promise<void> {
    return this.interceptRequests(pattern, async route => {
      await route.fetch();
      await route.abort();
    });
  }

  /** Answers with `json`, for a state that the server reaches only with time. */
  stubRequests(
    pattern: RequestPattern,
    json: object,
    status = 200,
  ): Promise<void> {
    return this.interceptRequests(pattern, route =>
      route.fulfill({ status, json }),
    );
  }

  /** Lets later requests reach the server again. */
  restoreRequests(): Promise<void> {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<void> {
    await this.page.route(`**${API_PATH}/**`, route => {
      const request = route.request();
      const path = new URL(request.url()).pathname.slice(API_PATH.length);
      return matchesRequest(pattern, request.method(), path)
        ? handleRoute(route)
        : route.fallback();
    });
  }
}
