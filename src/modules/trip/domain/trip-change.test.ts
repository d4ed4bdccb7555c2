import { listTripChanges, mergeTripChanges } from './trip-change';

const margaret = {
  id: 'margaret',
  name: 'Margaret',
  assistance: [],
  driverNote: '',
};
const trip = {
  state: 'Scheduled',
  plannedStart: '08:00',
  stopSnapshot: [{ lat: 1, lng: 2 }],
  passengers: [margaret],
  statuses: [{ passengerId: 'margaret', status: 'Pending' }],
};
const markAbsent = absentReason => ({
  statuses: [{ passengerId: 'margaret', status: 'Absent', absentReason }],
});

test.each([
  [
    'added',
    { passengers: [margaret, { id: 'harold', name: 'Harold' }] },
    'Harold',
  ],
  ['removed', { passengers: [] }, 'Margaret'],
  ['absent', markAbsent('planned'), 'Margaret'],
  [
    'details',
    { passengers: [{ ...margaret, assistance: ['walker'] }] },
    'Margaret',
  ],
  ['stops', { stopSnapshot: [{ lat: 1, lng: 3 }] }, undefined],
  ['startTime', { plannedStart: '08:30' }, undefined],
])('finds a change of kind %s', (kind, edit, passengerName) => {
  expect(listTripChanges(trip, { ...trip, ...edit })).toEqual([
    { kind, passengerName },
  ]);
});

test("the driver's own record is no change", () => {
  expect(listTripChanges(trip, { ...trip, ...markAbsent('unwell') })).toEqual(
    [],
  );
});

test("a passenger's latest attendance change replaces the earlier one", () => {
  const details = { kind: 'details', passengerName: 'Rosa' };
  const returned = { kind: 'returned', passengerName: 'Rosa' };
  const absent = { kind: 'absent', passengerName: 'Rosa' };

  expect(mergeTripChanges([details, returned], [absent])).toEqual([
    details,
    absent,
  ]);
});
