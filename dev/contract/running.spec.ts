import { readData, withForm, withId } from '../api/client';
import { drawPortrait } from '../demo/portraits';
import { describeContract, describeRefusal, expect } from './contract-test';

async function startTrip(organisation) {
  const passenger = await organisation.createPassenger();
  const run = await organisation.createTrip({ passengers: [passenger] });
  await run.startTrip();
  return { run, passenger };
}

const refusedEvents = [
  {
    name: 'a wrong card',
    fields: { credential: 'other' },
    expected: /409.*wrong_passenger/,
  },
  {
    name: 'a drop-off before the pickup',
    fields: { action: 'dropoff' },
    expected: /409.*invalid_transition/,
  },
  {
    name: 'an override without a reason',
    fields: { method: 'manual' },
    expected: /422.*reason_required/,
  },
  {
    name: 'a face event without a match',
    fields: { method: 'face' },
    expected: /409.*face_match_missing/,
  },
];

describeContract(test => {
  test('a pickup by QR sets the status', async ({ organisation }) => {
    const { run, passenger } = await startTrip(organisation);

    await run.pickUp(passenger);

    expect((await run.fetchTrip()).statuses).toMatchObject([
      { status: 'PickedUp', pickupMethod: 'qr', pickupAt: expect.any(String) },
    ]);
  });

  for (const { name, fields, expected } of refusedEvents) {
    test(`${name} is refused`, async ({ organisation }) => {
      const { run, passenger } = await startTrip(organisation);

      await expect(run.recordEvent(passenger, fields)).rejects.toThrow(
        expected,
      );
    });
  }

  test('a failed verification is counted', async ({ organisation }) => {
    const { run, passenger } = await startTrip(organisation);

    await run.pickUp(passenger, { result: 'fail', credential: 'other' });

    expect((await run.fetchTrip()).statuses).toMatchObject([
      { status: 'Pending', pickupFailureCount: 1 },
    ]);
  });

  test('an override is flagged', async ({ organisation }) => {
    const { run, passenger } = await startTrip(organisation);

    const receipt = await run.pickUp(passenger, {
      method: 'manual',
      reason: 'No card',
    });

    expect(receipt.flags).toEqual(['override']);
  });

  test('a repeated clientId writes one event', async ({ organisation }) => {
    const { run, passenger } = await startTrip(organisation);
    const clientId = crypto.randomUUID();

    await run.pickUp(passenger, { clientId });
    const { id } = await run.pickUp(passenger, { clientId });

    const { items } = await readData(
      organisation.api.GET('/trips/{id}/events', withId(run.trip.id)),
    );
    expect(items).toMatchObject([{ id, clientId }]);
  });

  test('a trip names the events that it reflects', async ({ organisation }) => {
    const { run, passenger } = await startTrip(organisation);

    const { clientId } = await run.pickUp(passenger);

    expect((await run.fetchTrip()).recordedClientIds).toContain(clientId);
  });

  test('a driver runs one trip at a time', async ({ organisation }) => {
    const { run } = await startTrip(organisation);
    const secondRun = await organisation.createTrip({ driver: run.driver });

    await expect(secondRun.startTrip()).rejects.toThrow(
      /409.*trip_already_in_progress/,
    );
  });

  test('a trip cannot end with someone on board', async ({ organisation }) => {
    const { run, passenger } = await startTrip(organisation);
    await run.pickUp(passenger);

    await expect(run.endTrip()).rejects.toThrow(/409.*passengers_on_board/);
  });

  test('an afternoon trip ends with everyone at home', async ({
    organisation,
  }) => {
    const run = await organisation.createTrip({ type: 'afternoon' });

    const actual = await run.completeTrip();

    expect(actual).toMatchObject({
      state: 'Completed',
      isOpen: false,
      statuses: [{ dropoffPlace: 'home' }, { dropoffPlace: 'home' }],
    });
  });

  test('a cancelled trip stays open with someone on board', async ({
    organisation,
  }) => {
    const { run, passenger } = await startTrip(organisation);
    await run.pickUp(passenger);

    const actual = await readData(
      organisation.api.POST('/trips/{id}/cancel', withId(run.trip.id)),
    );

    expect(actual).toMatchObject({ state: 'Cancelled', isOpen: true });
  });

  test('an older position does not replace a newer one', async ({
    organisation,
  }) => {
    const { run } = await startTrip(organisation);
    const at = new Date(Date.now() - 30_000).toISOString();

    await run.sendPosition({ lat: 42.38, lng: -71.12 });
    await run.sendPosition({ lat: 1, lng: 1, at });

    expect((await run.fetchTrip()).position).toMatchObject({
      lat: 42.38,
      lng: -71.12,
    });
  });

  test('a face match needs an enrolled face', async ({ organisation }) => {
    const { run, passenger } = await startTrip(organisation);
    const { api } = await run.driver.getSession();
    const form = await withForm({
      passengerId: passenger.id,
      clientId: crypto.randomUUID(),
      frame: await drawPortrait(0),
    });

    expect(await describeRefusal(api.POST('/faces/match', form))).toBe(
      '409 face_not_enrolled',
    );
  });
});
