import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseOption,
  openRunningTrip,
  openStop,
  pickUpEveryone,
  pressButton,
  waitForSheetToClose,
} from '../../../../../dev/jest/driver-steps';

const getDepartButton = () => screen.getByRole('button', { name: 'Depart' });
const mustBeMet = {
  handoverRequired: true,
  contacts: [{ name: 'Susan Ellis' }],
};
const openAfternoonHome = passengers =>
  openStop({ type: 'afternoon', passengers, prepare: pickUpEveryone }, 1);

async function countTaps(steps) {
  const press = jest.spyOn(fireEvent, 'press');
  await steps();
  const tapCount = press.mock.calls.length;
  press.mockRestore();
  return tapCount;
}

async function serveStop({ arriveAt, device }, stopIndex, passengers) {
  await arriveAt(stopIndex);
  await pressButton('Scan cards');
  for (const { qrToken } of passengers) {
    await device.holdUpCard(qrToken);
  }
  await waitForSheetToClose();
  await pressButton('Depart');
}

test('acceptance check 8: an absence with a reason enables Depart', async () => {
  const { expectEvents } = await openStop();
  expect(getDepartButton()).toBeDisabled();

  await pressButton('Mark absent: Margaret Ellis');
  expect(
    await screen.findByRole('button', { name: 'Confirm absence' }),
  ).toBeDisabled();
  await chooseOption('No answer');
  await pressButton('Confirm absence');
  await waitForSheetToClose();

  expect(getDepartButton()).toBeEnabled();
  await expectEvents([{ action: 'absent', absentReason: 'noAnswer' }]);
});

test('the absence reason "Other" needs text', async () => {
  const { expectEvents } = await openStop();
  await pressButton('Mark absent: Margaret Ellis');

  await chooseOption('Other');
  expect(
    screen.getByRole('button', { name: 'Confirm absence' }),
  ).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Reason'), ' At the dentist ');
  await pressButton('Confirm absence');

  await expectEvents([{ absentReason: 'other', reason: 'At the dentist' }]);
});

test('a home stop with a card takes 3 taps', async () => {
  const harness = await openRunningTrip();

  const tapCount = await countTaps(() =>
    serveStop(harness, 0, [harness.run.passengers[0]]),
  );

  expect(tapCount).toBe(3);
  expect(await screen.findByText('Stop 2 of 3')).toBeVisible();
});

test('ten passengers at the centre take 3 taps', async () => {
  const harness = await openRunningTrip({
    passengers: Array(10).fill({}),
    prepare: pickUpEveryone,
  });

  const tapCount = await countTaps(() =>
    serveStop(harness, 10, harness.run.passengers),
  );

  expect(tapCount).toBe(3);
  await harness.expectEvents(
    Array(10).fill({ action: 'dropoff', result: 'success' }),
  );
});

test('Scan cards ignores a card that it has already accepted', async () => {
  const { run, device, advanceTime, expectEvents } = await openStop({
    type: 'afternoon',
  });
  await pressButton('Scan cards');
  await device.holdUpCard(run.passengers[0].qrToken, 30);

  await advanceTime(5000);
  await device.holdUpCard(run.passengers[0].qrToken, 30);

  await expectEvents([{ passengerName: 'Margaret Ellis' }]);
  expect((await device.getState()).haptics).toEqual(['success']);
});

test("Scan cards counts another stop's card against nobody", async () => {
  const { run, device, advanceTime, expectEvents } = await openStop();
  await pressButton('Scan cards');

  await device.holdUpCard(run.passengers[1].qrToken, 30);
  await advanceTime(1000);

  expect(screen.getByText('Wrong passenger')).toBeVisible();
  expect((await device.getState()).haptics).toEqual(['failure']);
  await expectEvents([]);
});

test('Scan cards reads one NFC card after another', async () => {
  const { device, expectEvents } = await openStop({
    type: 'afternoon',
    passengers: [{ nfcUid: '04A1B2C3' }, { nfcUid: '04D4E5F6' }],
  });
  await pressButton('Scan cards');
  await chooseOption('NFC');

  await device.tapNfcCard('04D4E5F6');
  await device.tapNfcCard('04A1B2C3');

  await expectEvents([
    { passengerName: 'Harold Okafor', method: 'nfc' },
    { passengerName: 'Margaret Ellis', method: 'nfc' },
  ]);
});

test('a passenger who must be met is dropped off only with a receiver', async () => {
  const { run, device, expectEvents } = await openAfternoonHome([mustBeMet]);
  await pressButton('Scan cards');
  await device.holdUpCard(run.passengers[0].qrToken);
  await screen.findByText('Who is meeting Margaret?');
  await expectEvents([]);

  await pressButton('Susan Ellis');

  await expectEvents([{ action: 'dropoff', receivedBy: 'Susan Ellis' }]);
});

test('Nobody home frees Depart and lists the passenger as a last stop', async () => {
  const { expectEvents } = await openAfternoonHome([mustBeMet, {}]);

  await pressButton('Nobody home: Margaret Ellis');
  await pressButton('Keep on board');
  await expectEvents([{ action: 'handoverFailed' }]);
  await pressButton('Depart');

  expect(await screen.findByText('Stop 3 of 4')).toBeVisible();
  expect(screen.getByText('2 on board · Northside')).toBeVisible();
});

test('a deferred passenger can be dropped off at the centre, without a receiver', async () => {
  const { run, device, expectEvents } = await openRunningTrip({
    type: 'afternoon',
    passengers: [mustBeMet],
    prepare: async tripRun => {
      await pickUpEveryone(tripRun);
      await tripRun.recordEvent(tripRun.passengers[0], {
        action: 'handoverFailed',
        method: 'manual',
      });
    },
  });

  await pressButton('I am at the centre');
  await pressButton('Drop off at the centre: Margaret Ellis');
  await device.holdUpCard(run.passengers[0].qrToken);

  await expectEvents([
    {
      action: 'dropoff',
      stopId: run.trip.stopSnapshot[0].id,
      refusalCode: undefined,
    },
  ]);
});

test('the afternoon driver sees who did not come in that morning', async () => {
  const { run, server, advanceTime } = await openStop({ type: 'afternoon' });
  const trip = await run.fetchTrip();
  trip.passengers[1].missedMorningTrip = true;

  server.stubRequests('GET /trips/*', {
    ...trip,
    fetchedAt: '2027-01-11T13:01:00Z',
  });
  await advanceTime(10_000);

  expect(screen.getByText('Did not come in this morning')).toBeVisible();
});

test.each(['Scan cards', 'Verify: Margaret Ellis'])(
  'the sheet of "%s" replaces its success when the server refuses the event',
  async buttonName => {
    const { run, server, device } = await openStop();
    server.failRequests('POST /trips/*/events', 409, {
      code: 'wrong_passenger',
      message: 'refused',
    });
    await pressButton(buttonName);

    await device.holdUpCard(run.passengers[0].qrToken);

    expect(
      await screen.findByText('Not accepted: Margaret Ellis'),
    ).toBeVisible();
  },
);

test('Scan cards reports a refusal that arrives after the next card', async () => {
  const { run, server, device } = await openStop({
    type: 'afternoon',
    passengers: [{}, {}, {}],
  });
  await device.goOffline();
  await pressButton('Scan cards');
  await device.holdUpCard(run.passengers[0].qrToken);
  await device.holdUpCard(run.passengers[1].qrToken);
  server.failRequests(
    'POST /trips/*/events',
    409,
    { code: 'wrong_passenger', message: 'refused' },
    1,
  );

  await device.goOnline();

  expect(await screen.findByText('Not accepted: Margaret Ellis')).toBeVisible();
});

test('closing a sheet with a typed reason asks first', async () => {
  await openStop();
  await pressButton('Mark absent: Margaret Ellis');
  await chooseOption('Other');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'At the dentist');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
});

test('"Must be met" is shown at the home and not at the pickup', async () => {
  const { run, device, arriveAt } = await openStop({
    type: 'afternoon',
    passengers: [mustBeMet],
  });
  expect(screen.queryByText('Must be met')).not.toBeOnTheScreen();

  await pressButton('Scan cards');
  await device.holdUpCard(run.passengers[0].qrToken);
  await waitForSheetToClose();
  await pressButton('Depart');
  await arriveAt(1);

  expect(await screen.findByText('Must be met')).toBeVisible();
});
