import { listRemainingStops, listStopProgress } from './stop-progress';

/** Passenger `a` lives at stop `A`, and `b` at `B`. */
function listStops(type, records, state = 'InProgress') {
  const kind = type === 'morning' ? 'pickup' : 'dropoff';
  const homes = ['a', 'b'].map(id => ({
    id: id.toUpperCase(),
    kind,
    passengerIds: [id],
  }));
  const centre = { id: 'centre', kind: 'centre', passengerIds: [] };
  return listStopProgress({
    type,
    state,
    stopSnapshot: type === 'morning' ? [...homes, centre] : [centre, ...homes],
    statuses: Object.entries(records).map(([passengerId, record]) => ({
      passengerId,
      ...(typeof record === 'string' ? { status: record } : record),
    })),
  });
}

const listRemainingKeys = (stops, chosenKey) =>
  listRemainingStops(stops, chosenKey).map(({ key }) => key);

test.each([
  ['morning', 'Pending', 'Pending', ['A', 'B', 'centre']],
  ['morning', 'PickedUp', 'Pending', ['B', 'centre']],
  ['morning', 'PickedUp', 'Absent', ['centre']],
  ['morning', 'DroppedOff', 'Absent', []],
  ['afternoon', 'PickedUp', 'Pending', ['centre', 'A', 'B']],
  ['afternoon', 'Absent', 'PickedUp', ['B']],
  ['afternoon', 'DroppedOff', 'DroppedOff', []],
])(
  'on a %s trip with %s and %s, the remaining stops are %j',
  (type, a, b, expected) => {
    expect(listRemainingKeys(listStops(type, { a, b }))).toEqual(expected);
  },
);

test('a chosen stop comes first', () => {
  const stops = listStops('morning', { a: 'Pending', b: 'Pending' });

  expect(listRemainingKeys(stops, 'B')).toEqual(['B', 'A', 'centre']);
});

test('a failed handover moves the passenger to a last stop', () => {
  const deferred = {
    status: 'PickedUp',
    handoverFailedAt: '2027-01-11T21:00:00Z',
  };

  expect(
    listRemainingKeys(listStops('afternoon', { a: deferred, b: 'PickedUp' })),
  ).toEqual(['B', 'A-deferred']);
});

test('a cancelled trip keeps only the stops of those on board', () => {
  const stops = listStops(
    'afternoon',
    { a: 'Pending', b: 'PickedUp' },
    'Cancelled',
  );

  expect(listRemainingKeys(stops)).toEqual(['B']);
});
