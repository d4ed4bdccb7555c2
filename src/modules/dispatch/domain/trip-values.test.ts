import { getInstant } from '../../../shared/domain/calendar';
import { getDefaultStart } from './trip-values';

const timezone = 'America/New_York';
const today = '2027-01-11';

test.each([
  ['07:10', today, '08:00'],
  ['08:00', today, '08:15'],
  ['09:52', today, '10:00'],
  ['23:50', today, '23:59'],
  ['09:52', '2027-01-12', '08:00'],
])('at %s, a morning trip on %s starts at %s', (timeOfDay, date, expected) => {
  const now = getInstant(today, timeOfDay, timezone);

  expect(getDefaultStart({ type: 'morning' }, date, now, timezone)).toBe(
    expected,
  );
});
