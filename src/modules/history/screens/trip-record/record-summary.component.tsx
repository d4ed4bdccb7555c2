import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip, VerificationEvent } from '../../../../core/api.generated';
import {
  AppText,
  Avatar,
  Banner,
  Card,
  Chip,
  Column,
  Row,
  TripStateChip,
} from '../../../../shared/components';
import {
  filterByStatus,
  listTripPassengers,
} from '../../../../shared/domain/trip-passengers';
import { useFormatter } from '../../../../shared/hooks';

interface RecordSummaryProps {
  trip: Trip;
  events: VerificationEvent[];
}

export function RecordSummary({
  trip,
  events,
}: RecordSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatList, formatTime, formatTimeOfDay } = useFormatter();
  const times = (['startedAt', 'endedAt', 'cancelledAt'] as const).flatMap(
    field =>
      trip[field]
        ? t(`history.record.${field}`, { time: formatTime(trip[field]) })
        : [],
  );
  const pendingPassengers =
    trip.state === 'Completed'
      ? filterByStatus(listTripPassengers(trip), 'Pending')
      : [];
  const flaggedEvents = events.filter(
    ({ flags, refusalCode }) => flags.length > 0 || refusalCode,
  );
  return (
    <>
      <Card>
        <Row>
          <Avatar name={trip.driverName} size={44} />
          <Column gap="none" isFlexible>
            <AppText variant="heading">{trip.driverName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {[
                t('common.stop.planned', {
                  time: formatTimeOfDay(trip.plannedStart),
                }),
                ...times,
              ].join(' · ')}
            </AppText>
          </Column>
        </Row>
        <Row gap="xs" isWrapping>
          <TripStateChip state={trip.state} />
          {trip.vehicleCheckedAt && (
            <Chip
              icon="shield-checkmark"
              tone="success"
              label={t('history.record.vehicleChecked', {
                time: formatTime(trip.vehicleCheckedAt),
              })}
            />
          )}
          {trip.startedAt && !trip.isOpen && !trip.vehicleCheckedAt && (
            <Chip
              icon="shield-outline"
              tone="warning"
              label={t('history.record.vehicleNotChecked')}
            />
          )}
        </Row>
      </Card>
      {pendingPassengers.length > 0 && (
        <Banner
          tone="danger"
          title={t('common.notPickedUp')}
          message={formatList(pendingPassengers.map(({ name }) => name))}
        />
      )}
      {flaggedEvents.length > 0 && (
        <Banner
          tone="warning"
          icon="flag"
          title={t('history.record.flaggedEvents', {
            count: flaggedEvents.length,
          })}
          message={formatList([
            ...new Set(flaggedEvents.map(event => event.passengerName)),
          ])}
        />
      )}
    </>
  );
}
