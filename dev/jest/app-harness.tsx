import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import {
  act,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';
import { App } from '../../src/app';
import type { Account } from '../api/account';
import { describeInstallation } from '../api/installation';
import {
  createOrganisation,
  type OrganisationOptions,
  type SeededOrganisation,
} from '../api/organisation';
import { FAKE_API_URL, FakeServer } from '../fake-server/fake-server';
import { FakeSocket } from '../fake-server/fake-socket';
import { DeviceController } from '../stand-ins/device-controller';
import { DeviceDriver } from '../stand-ins/device-driver';
import type { DeviceSetup } from '../stand-ins/device-state';
import { createStandInPlatform } from '../stand-ins/platform';
import { connectAppState, connectNetInfo } from './system-events';

/** A Monday, 08:00 in New York. */
const START_TIME = new Date('2027-01-11T13:00:00Z');
const TIMEZONE = 'America/New_York';
const TIME_STEP_MS = 250;
const nodeFetch = fetch;

// In fake time, and shorter than the polling interval, so that no poll hides a missing update.
configure({ asyncUtilTimeout: 5_000 });

export interface AppHarness {
  server: FakeServer;
  organisation: SeededOrganisation;
  device: DeviceDriver;
  /** Starts the app, signed in as `account` or else signed out. */
  renderApp: (account?: Account, setup?: DeviceSetup) => Promise<void>;
  /** Kills the app and starts it again with the same storage. */
  restartApp: () => Promise<void>;
  /** Runs the timers and the requests of the next `durationMs`. */
  advanceTime: (durationMs: number) => Promise<void>;
  setAppState: (status: AppStateStatus) => Promise<void>;
}

async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    const stepMs = Math.min(TIME_STEP_MS, durationMs - elapsedMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

function connectServer(server: FakeServer, controller: DeviceController): void {
  Object.assign(globalThis, {
    fetch: (input: Request | string, options?: RequestInit) =>
      String(input).startsWith('data:')
        ? nodeFetch(input)
        : server.fetch(input, options),
    WebSocket: class extends FakeSocket {
      constructor() {
        super(server);
      }
    },
  });
  controller.subscribeToState(state => {
    server.isReachable = state.isOnline;
  });
}

function createDeviceDriver(controller: DeviceController): DeviceDriver {
  return new DeviceDriver({
    getState: async () => controller.getState(),
    setState: changes => act(async () => controller.setState(changes)),
    sendInput: input => act(async () => controller.sendInput(input)),
    waitUntil: flag =>
      waitFor(() => expect(controller.getState()).toHaveProperty(flag, true)),
  });
}

/** Creates a new phone, a fake server with one organisation, and fake timers. */
export async function createAppHarness(
  options: Partial<OrganisationOptions> = {},
): Promise<AppHarness> {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  await AsyncStorage.clear();
  // The manager is global, so an earlier test may have left it in the background.
  focusManager.setFocused(undefined);
  const server = new FakeServer();
  const controller = new DeviceController({ timezone: TIMEZONE });
  connectServer(server, controller);
  connectNetInfo(controller);
  const emitAppState = connectAppState();

  async function mountApp(): Promise<void> {
    const platform = createStandInPlatform(controller);
    render(<App platform={platform} apiBaseUrl={FAKE_API_URL} />);
    await advanceTime(1);
  }

  return {
    server,
    organisation: await createOrganisation(server.backend, {
      timezone: TIMEZONE,
      ...options,
    }),
    device: createDeviceDriver(controller),
    renderApp: async (account, setup) => {
      const { token, storageEntries } = await describeInstallation(
        await account?.getSession(),
      );
      await AsyncStorage.setMany(storageEntries);
      controller.setState({ token, ...setup });
      await mountApp();
    },
    restartApp: async () => {
      screen.unmount();
      // A killed process runs none of its pending timers.
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      await mountApp();
    },
    advanceTime,
    setAppState: status => act(async () => emitAppState(status)),
  };
}
