import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyRide } from '../../../core/api.generated';
import {
  AppText,
  Column,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { isMissed, omitReplacedRides } from '../domain/ride-state';
import { getStateLabel } from '../ride-text';
import { useFormatDay } from '../use-format-day.hook';

export function ComingDays({ rides }: { rides: FamilyRide[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatDay = useFormatDay();
  const dates = [...new Set(rides.map(ride => ride.date))];

  const describeRide = (ride: FamilyRide): string =>
    isMissed(ride)
      ? `${t(`family.ride.${ride.type}`)}: ${getStateLabel(ride, t)}`
      : t(`family.comingDays.${ride.type}`, {
          time: formatTime(
            ride.type === 'morning'
              ? ride.plannedPickupAt
              : ride.plannedDropoffAt,
          ),
        });
  const describeDate = (date: string): string =>
    omitReplacedRides(rides.filter(ride => ride.date === date))
      .map(describeRide)
      .join(' · ');

  return (
    <Column gap="sm">
      <SectionHeader title={t('family.comingDays.title')} />
      {dates.length === 0 ? (
        <AppText color="textSecondary">{t('family.comingDays.empty')}</AppText>
      ) : (
        <ListGroup>
          {dates.map(date => (
            <ListRow
              key={date}
              icon="calendar-outline"
              title={formatDay(date)}
              subtitle={describeDate(date)}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
