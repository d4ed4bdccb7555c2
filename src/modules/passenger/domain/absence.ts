import type { Passenger, PlannedAbsence } from '../../../core/api.generated';

/** Prefers an all-day absence where several cover `date`. */
export function findAbsenceOnDate(
  passenger: Pick<Passenger, 'plannedAbsences'>,
  date: string,
): PlannedAbsence | undefined {
  const absences = passenger.plannedAbsences.filter(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
  return absences.find(({ period }) => period === 'both') ?? absences[0];
}
