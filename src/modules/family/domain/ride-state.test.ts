import { buildSampleDay } from '../../../../dev/api/sample-rides';
import type { FamilyRide } from '../../../core/api.generated';
import { findCurrentRide } from './ride-state';

const { morning, afternoon } = buildSampleDay('2027-01-11', 'America/New_York');
const cancelled = { tripState: 'Cancelled' } as const;
const started = { tripState: 'InProgress' } as const;
const done = { tripState: 'Completed', status: 'DroppedOff' } as const;
const away = { status: 'Absent', absentReason: 'planned' } as const;
const onBoard = { ...started, status: 'PickedUp' } as const;

test.each<[string, FamilyRide[], number]>([
  [
    'the morning ride before a cancelled ride home',
    [morning, { ...afternoon, ...cancelled }],
    0,
  ],
  [
    'a cancelled ride home once at the centre',
    [
      { ...morning, ...done },
      { ...afternoon, ...cancelled },
    ],
    1,
  ],
  [
    'the replacement of a cancelled ride',
    [{ ...morning, ...cancelled }, morning],
    1,
  ],
  [
    'the arrival at the centre before an afternoon away',
    [
      { ...morning, ...done },
      { ...afternoon, ...away },
    ],
    0,
  ],
  [
    'the ride home after a morning away',
    [{ ...morning, ...away }, afternoon],
    1,
  ],
  [
    'the arrival home after a morning trip that was never ended',
    [
      { ...morning, ...started },
      { ...afternoon, ...done },
    ],
    1,
  ],
  [
    'a ride with the passenger on board before a later one that started',
    [
      { ...morning, ...onBoard },
      { ...afternoon, ...started },
    ],
    0,
  ],
])('the current ride is %s', (_name, rides, expectedIndex) => {
  expect(findCurrentRide(rides)).toBe(rides[expectedIndex]);
});
