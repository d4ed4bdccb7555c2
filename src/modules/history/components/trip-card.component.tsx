import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripSummary } from '../../../core/api.generated';
import {
  AppText,
  Card,
  Chip,
  Column,
  Icon,
  IconBadge,
  routeTypeAppearances,
  Row,
  StatusChip,
  TripStateChip,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';

interface TripCardProps {
  trip: TripSummary;
  /** Further chips. */
  children?: ReactNode;
  onPress: () => void;
}

/** A trip with its state and whatever did not go to plan. */
export function TripCard({
  trip,
  children,
  onPress,
}: TripCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatter();
  const { pending, pickedUp, droppedOff, absent } = trip.statusCounts;
  const details = [
    formatTimeOfDay(trip.plannedStart),
    t('common.passengerCount', {
      count: pending + pickedUp + droppedOff + absent,
    }),
  ];
  return (
    <Card onPress={onPress}>
      <Row>
        <IconBadge {...routeTypeAppearances[trip.type]} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{trip.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {trip.driverName}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <Row gap="xs" isWrapping>
        <TripStateChip state={trip.state} />
        {absent > 0 && (
          <StatusChip
            status="Absent"
            label={t('history.card.absent', { count: absent })}
          />
        )}
        {trip.state === 'Completed' && pending > 0 && (
          <Chip
            icon="alert-circle"
            tone="danger"
            label={t('history.card.notPickedUp', { count: pending })}
          />
        )}
        {trip.flaggedEventCount > 0 && (
          <Chip
            icon="flag"
            tone="warning"
            label={t('history.card.flagged', { count: trip.flaggedEventCount })}
          />
        )}
        {children}
      </Row>
    </Card>
  );
}
