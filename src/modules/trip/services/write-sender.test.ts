import fc from 'fast-check';
import { FAKE_API_URL } from '../../../../dev/fake-server/fake-server';
import { createAppHarness } from '../../../../dev/jest/app-harness';
import { createApiClient } from '../../../core/api-client';
import { loadAppStore } from '../../../store/store';
import { currentUserLoaded } from '../../auth';
import { tripLoaded } from '../store/trip-cache.slice';
import { selectQueuedWrites, selectTrip } from '../store/trip.selectors';
import { sendWrite } from '../trip.repository';
import { queueEnd, queueEvent, queueStart } from './write-recorder';
import { startWriteSender } from './write-sender';

const PASSENGER_COUNT = 3;
const WRITES = 'POST /trips/*/*';

const eventFields = [
  { action: 'pickup' },
  { action: 'dropoff' },
  { action: 'pickup', result: 'fail' },
  { action: 'absent', method: 'manual', absentReason: 'unwell' },
  { action: 'handoverFailed', method: 'manual' },
];

const createStep = (name, argument = fc.constant(undefined), weight = 1) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const stepsArbitrary = fc.array(
  fc.oneof(
    createStep(
      'recordEvent',
      fc.tuple(fc.nat(PASSENGER_COUNT - 1), fc.constantFrom(...eventFields)),
      10,
    ),
    createStep('endTrip'),
    createStep(
      'setNetwork',
      fc.constantFrom(
        'working',
        'down',
        'losingReplies',
        'duplicating',
        'hanging',
        'portal',
      ),
      3,
    ),
    createStep('advanceTime', fc.constantFrom(1, 3_000, 20_000), 4),
    createStep('requestCopy', undefined, 3),
    createStep('deliverCopy', fc.nat(), 3),
    createStep('restartApp', undefined, 2),
  ),
  { minLength: 20, maxLength: 60 },
);

/** The phone's queue and cache without React, against the fake server. */
class Simulation {
  /** The driver's view after their latest action, which nothing else may change. */
  expectedView;
  recordedClientIds = [];
  delayedCopies = [];

  async startTrip() {
    const { server, organisation } = await createAppHarness();
    const passengers = await organisation.createPassengers(PASSENGER_COUNT);
    this.server = server;
    this.run = await organisation.createTrip({ type: 'afternoon', passengers });
    const { token, api } = await this.run.driver.getSession();
    this.api = createApiClient({ baseUrl: FAKE_API_URL, token });
    await this.launchApp();
    this.store.dispatch(currentUserLoaded((await api.GET('/users/me')).data));
    this.store.dispatch(tripLoaded(await this.run.fetchTrip()));
    await this.saveAction(queueStart(this.store, this.run.trip.id));
  }

  async launchApp() {
    Object.assign(this, await loadAppStore());
    this.sender = startWriteSender({
      store: this.store,
      userId: this.run.driver.id,
      send: write => this.send(write),
      onRefused: () => {},
    });
  }

  async send(write) {
    const copyCount = this.network === 'duplicating' ? 2 : 1;
    await Promise.all(
      Array.from({ length: copyCount }, () => sendWrite(this.api, write)),
    );
  }

  getView() {
    const { state, statuses } = selectTrip(
      this.store.getState(),
      this.run.trip.id,
    );
    return { state, statuses };
  }

  async saveAction(isQueued) {
    if (isQueued) {
      this.recordedClientIds.push(
        selectQueuedWrites(this.store.getState()).at(-1).body.clientId,
      );
      this.expectedView = this.getView();
      await this.persistor.flush();
    }
  }

  recordEvent([passengerIndex, fields]) {
    const draft = this.run.buildEvent(
      this.run.passengers[passengerIndex],
      fields,
    );
    return this.saveAction(
      queueEvent(this.store, this.run.trip.id, draft, null),
    );
  }

  endTrip() {
    return this.saveAction(queueEnd(this.store, this.run.trip.id));
  }

  setNetwork(network) {
    const faults = {
      losingReplies: 'loseReplies',
      hanging: 'holdRequests',
      portal: 'showCaptivePortal',
    };
    this.network = network;
    this.server.isReachable = network !== 'down';
    this.server.restoreRequests();
    this.server[faults[network]]?.(WRITES);
  }

  advanceTime(durationMs) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  async requestCopy() {
    this.delayedCopies.push(await this.run.fetchTrip());
  }

  /** Replies to polls arrive late and in any order. */
  deliverCopy(index) {
    const [copy] = this.delayedCopies.splice(
      index % this.delayedCopies.length,
      1,
    );
    if (copy) {
      this.store.dispatch(tripLoaded(copy));
    }
  }

  /** A killed process saves nothing more. */
  async restartApp() {
    this.persistor.pause();
    this.sender.stop();
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    await this.launchApp();
  }

  async drainQueue() {
    this.setNetwork('working');
    await this.advanceTime(120_000);
    this.sender.stop();
  }
}

test('under any faults, the server ends with every write exactly once and the statuses that the driver saw', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const simulation = new Simulation();
      await simulation.startTrip();

      for (const [name, argument] of steps) {
        await simulation[name](argument);
        expect(simulation.getView()).toEqual(simulation.expectedView);
      }
      await simulation.drainQueue();

      const { state, statuses, recordedClientIds } =
        await simulation.run.fetchTrip();
      expect({ state, statuses }).toEqual(simulation.expectedView);
      expect(recordedClientIds).toEqual(simulation.recordedClientIds);
      expect(simulation.store.getState().writeQueue).toEqual({
        writes: [],
        refusedWrites: [],
      });
    }),
    { seed: 20270111, numRuns: 100 },
  );
});
