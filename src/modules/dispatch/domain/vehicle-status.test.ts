import { getVehicleStatus, listCurrentEtas } from './vehicle-status';

const at = '2027-01-11T13:00:00Z';
const stopEtas = [{ stopId: 'stop-1', eta: '2027-01-11T13:06:00Z' }];
const position = { lat: 0, lng: 0, at, receivedAt: at, stopEtas };

test.each([
  [-8, 0, 'onTime'],
  [4, 0, 'onTime'],
  [5, 120_000, 'late'],
  [0, 120_001, 'outdated'],
  [undefined, 0, 'noEstimate'],
])(
  'a delay of %s minutes in a position %s ms old is %s',
  (delayMinutes, ageMs, expected) => {
    expect(
      getVehicleStatus({ position, delayMinutes }, Date.parse(at) + ageMs),
    ).toBe(expected);
  },
);

test('a trip without a position is not on time', () => {
  expect(getVehicleStatus({}, Date.parse(at))).toBe('noPosition');
});

test.each([
  [120_000, stopEtas],
  [120_001, []],
])('a position %s ms old gives the ETAs %j', (ageMs, expected) => {
  expect(listCurrentEtas({ position }, Date.parse(at) + ageMs)).toEqual(
    expected,
  );
});
