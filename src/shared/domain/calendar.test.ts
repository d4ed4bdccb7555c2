import { addDays, getDateInTimezone, getInstant } from './calendar';

test('08:00 on 15 March in Sydney is on 15 March, though UTC is a day behind', () => {
  const instant = getInstant('2027-03-15', '08:00', 'Australia/Sydney');

  expect(getDateInTimezone(instant, 'Australia/Sydney')).toBe('2027-03-15');
});

test.each([
  ['2027-03-12', '2027-03-12T13:00:00.000Z'],
  ['2027-03-15', '2027-03-15T12:00:00.000Z'],
])('08:00 in New York on %s is %s', (date, expected) => {
  expect(
    new Date(getInstant(date, '08:00', 'America/New_York')).toISOString(),
  ).toBe(expected);
});

test('adding days crosses the end of a year', () => {
  expect(addDays('2027-12-30', 3)).toBe('2028-01-02');
});
