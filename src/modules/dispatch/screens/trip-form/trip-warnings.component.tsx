import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../shared/components';
import { getInstant } from '../../../../shared/domain/calendar';
import { useFormatter, useNow, useTimezone } from '../../../../shared/hooks';
import { useOrganisation } from '../../../user';
import type { TripFormViewModel } from './trip-form.view-model';

interface TripWarningsProps {
  viewModel: TripFormViewModel;
  hasStarted: boolean;
}

/** What is doubtful about the trip in the form. None of it blocks a save. */
export function TripWarnings({
  viewModel: { values, conflicts, conflictQuery },
  hasStarted,
}: TripWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { formatList, formatTimeOfDay } = useFormatter();
  const { data: organisation } = useOrganisation();
  const timezone = useTimezone();
  const now = useNow(60_000);
  const isPast = getInstant(values.date, values.plannedStart, timezone) < now;

  return (
    <>
      {(['driver', 'passenger'] as const).map(kind => {
        const ofKind = conflicts.filter(conflict => conflict.kind === kind);
        const otherTrips = new Map(
          ofKind.map(conflict => [conflict.tripId, conflict]),
        );
        return [...otherTrips.values()].map(other => {
          const names = ofKind
            .filter(conflict => conflict.tripId === other.tripId)
            .map(conflict => conflict.personName);
          return (
            <Banner
              key={`${kind}-${other.tripId}`}
              tone="warning"
              title={t(`dispatch.form.conflict.${kind}`, {
                count: names.length,
              })}
              message={t('dispatch.form.conflict.message', {
                count: names.length,
                names: formatList(names),
                trip: other.tripName,
                time: formatTimeOfDay(other.plannedStart),
              })}
            />
          );
        });
      })}
      {!!conflictQuery.error && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t('dispatch.form.conflict.unknown')}
          onPress={conflictQuery.refetch}
        />
      )}
      {organisation?.closureDates.includes(values.date) && (
        <Banner
          tone="warning"
          icon="calendar"
          message={t('dispatch.form.closure')}
        />
      )}
      {isPast && !hasStarted && !!values.routeId && (
        <Banner
          tone="warning"
          icon="time"
          message={t('dispatch.form.pastStart')}
        />
      )}
    </>
  );
}
