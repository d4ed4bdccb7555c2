import type { PlannedAbsence } from '../../../core/api.generated';
import { findAbsenceOnDate } from './absence';

const morningAbsence: PlannedAbsence = {
  id: 'first',
  startDate: '2027-01-11',
  endDate: '2027-01-13',
  period: 'morning',
  note: '',
};

test.each([
  ['2027-01-10', undefined],
  ['2027-01-11', morningAbsence],
  ['2027-01-13', morningAbsence],
  ['2027-01-14', undefined],
])('includes both ends of the range: %s', (date, expected) => {
  expect(findAbsenceOnDate({ plannedAbsences: [morningAbsence] }, date)).toBe(
    expected,
  );
});

test('prefers an all-day absence', () => {
  const allDayAbsence: PlannedAbsence = { ...morningAbsence, period: 'both' };
  const plannedAbsences = [morningAbsence, allDayAbsence];

  expect(findAbsenceOnDate({ plannedAbsences }, '2027-01-12')).toBe(
    allDayAbsence,
  );
});
