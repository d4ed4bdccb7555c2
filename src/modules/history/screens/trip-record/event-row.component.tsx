import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  EventAction,
  Trip,
  VerificationEvent,
} from '../../../../core/api.generated';
import {
  AppText,
  Chip,
  Column,
  IconButton,
  type IconName,
  Row,
  statusAppearances,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { spacing, type Tone } from '../../../../shared/theme';

const actionAppearances: Record<EventAction, { icon: IconName; tone: Tone }> = {
  pickup: statusAppearances.PickedUp,
  dropoff: statusAppearances.DroppedOff,
  absent: statusAppearances.Absent,
  handoverFailed: { icon: 'warning', tone: 'warning' },
};

interface EventRowProps {
  trip: Trip;
  event: VerificationEvent;
  onShowPosition: () => void;
}

export function EventRow({
  trip,
  event,
  onShowPosition,
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const hasPosition = event.lat !== null && event.lng !== null;
  const isVerification =
    event.action === 'pickup' || event.action === 'dropoff';
  const details = [
    isVerification && t(`common.method.${event.method}`),
    event.score !== undefined &&
      t('history.event.score', { percent: Math.round(event.score * 100) }),
    event.absentReason && t(`common.absenceReason.${event.absentReason}`),
    event.dropoffLocation ?? event.stopLabel,
    event.receivedBy && t('common.ride.receivedBy', { name: event.receivedBy }),
    event.driverName !== trip.driverName &&
      t('history.event.recordedBy', { name: event.driverName }),
    !hasPosition && t('history.event.noPosition'),
  ];
  return (
    <Row style={styles.row}>
      <Column gap="xs" isFlexible>
        <AppText variant="bodyStrong">
          <AppText variant="bodyStrong" color="textSecondary">
            {formatTime(event.at)} ·{' '}
          </AppText>
          {event.passengerName}
        </AppText>
        <Row gap="xs" isWrapping>
          <ResultChip event={event} />
          {event.flags.map(flag => (
            <Chip
              key={flag}
              icon="flag"
              tone="warning"
              label={t(`history.flag.${flag}`)}
            />
          ))}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {!!event.reason && (
          <AppText>
            {t('history.event.reason', { reason: event.reason })}
          </AppText>
        )}
        {event.refusalCode && (
          <AppText color="danger">
            {t([`errors.${event.refusalCode}`, 'errors.unexpected'])}
          </AppText>
        )}
      </Column>
      {hasPosition && (
        <IconButton
          icon="location"
          tone="primary"
          label={t('history.event.showPlace', {
            name: event.passengerName,
            time: formatTime(event.at),
          })}
          onPress={onShowPosition}
        />
      )}
    </Row>
  );
}

function ResultChip({ event }: { event: VerificationEvent }): ReactElement {
  const { t } = useTranslation();
  const action = t(`common.action.${event.action}`);
  if (event.refusalCode) {
    return (
      <Chip
        icon="ban"
        tone="danger"
        label={t('history.event.refused', { action })}
      />
    );
  }
  if (event.result === 'fail') {
    return (
      <Chip
        icon="alert-circle"
        tone="danger"
        label={t('history.event.failed', { action })}
      />
    );
  }
  return (
    <Chip
      {...actionAppearances[event.action]}
      label={t(`history.event.applied.${event.action}`)}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
