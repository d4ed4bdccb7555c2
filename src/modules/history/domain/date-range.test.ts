import { findRangeError, getPresetRange } from './date-range';

test.each([
  ['today', '2027-01-11', '2027-01-11', '2027-01-11'],
  ['lastSevenDays', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-11', '2027-01-01', '2027-01-11'],
  ['lastMonth', '2027-01-11', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
])('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});

test.each([
  ['2028-01-01', '2028-01-01', undefined],
  ['2028-01-01', '2028-12-31', undefined],
  ['2028-01-01', '2029-01-01', 'tooLong'],
  ['2028-01-02', '2028-01-01', 'reversed'],
])('%s to %s with a 366-day limit gives %s', (startDate, endDate, expected) => {
  expect(findRangeError({ startDate, endDate }, 366)).toBe(expected);
});
