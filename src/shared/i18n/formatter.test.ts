import { createI18n } from './create-i18n';
import { createFormatter } from './formatter';

function buildFormatter({
  language = 'en',
  timezone = 'America/New_York',
  uses24HourClock = true,
} = {}) {
  return createFormatter({
    t: createI18n(language).t,
    language,
    timezone,
    uses24HourClock,
  });
}

test("an instant is shown in the organisation's time zone", () => {
  expect(
    buildFormatter({ timezone: 'Australia/Sydney' }).formatTime(
      '2027-03-14T21:00:00Z',
    ),
  ).toBe('8:00');
});

test('a time follows the 12 hour setting', () => {
  expect(
    buildFormatter({ uses24HourClock: false }).formatTimeOfDay('15:30'),
  ).toBe('3:30\u00a0pm');
});

test.each([
  ['en', 'Monday 11 January'],
  ['es', 'lunes, 11 de enero'],
])('a date in %s is %s', (language, expected) => {
  expect(buildFormatter({ language }).formatDate('2027-01-11')).toBe(expected);
});

test.each([
  ['en', '1.4 km'],
  ['es', '1,4 km'],
])('a distance in %s is %s', (language, expected) => {
  expect(buildFormatter({ language }).formatDistance(1440)).toBe(expected);
});

test.each([
  [-30, 'just now'],
  [20, '20 s ago'],
  [180, '3 min ago'],
  [3900, '1 h 5 min ago'],
])('an age of %d seconds is %s', (seconds, expected) => {
  expect(buildFormatter().formatAge(0, seconds * 1000)).toBe(expected);
});

test.each([
  [['fri', 'mon'], 'Mon Fri'],
  [['mon', 'tue', 'wed', 'thu', 'fri'], 'Mon to Fri'],
])('the weekdays %j are %s', (weekdays, expected) => {
  expect(buildFormatter().formatWeekdays(weekdays)).toBe(expected);
});
