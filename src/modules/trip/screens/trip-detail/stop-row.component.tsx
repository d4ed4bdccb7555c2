import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import {
  AppText,
  Chip,
  Column,
  Row,
  StatusChip,
  Touchable,
} from '../../../../shared/components';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { useFormatter } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { StopMarker } from '../../components/trip-map.component';
import { getStopName, isSkipped, type Itinerary } from '../../domain/itinerary';
import { NO_ESTIMATE, type StopEstimate } from '../../domain/position';
import {
  filterByStatus,
  listRiders,
  PASSENGER_STATUSES,
} from '../../domain/rider';

interface StopRowProps {
  trip: Trip;
  itinerary: Itinerary;
  stop: StopProgress;
  plannedStartTime: number;
  estimates: Map<string, StopEstimate> | undefined;
  onPress?: () => void;
}

export function StopRow({
  trip,
  itinerary,
  stop,
  plannedStartTime,
  estimates,
  onPress,
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDistance } = useFormatter();
  const estimate = estimates?.get(stop.key);
  const { address, plannedOffsetMinutes } = stop.stop;

  const getPlan = (): string => {
    if (stop.isDeferred) {
      return t('trip.stop.secondVisit');
    }
    return isSkipped(stop)
      ? t('trip.detail.skipped')
      : t('trip.detail.planned', {
          time: formatTime(plannedStartTime + plannedOffsetMinutes * 60_000),
        });
  };

  const content = (
    <Row style={styles.row}>
      <StopMarker itinerary={itinerary} stop={stop} />
      <Column gap="sm" isFlexible>
        <Row gap="sm" style={styles.heading}>
          <Column gap="none" isFlexible>
            <AppText variant="heading">{getStopName(stop)}</AppText>
            {address !== getStopName(stop) && !!address && (
              <AppText variant="caption" color="textSecondary">
                {address}
              </AppText>
            )}
            <AppText variant="caption" color="textSecondary">
              {getPlan()}
            </AppText>
          </Column>
          {estimates && !stop.isFinal && (
            <View style={styles.estimate}>
              <AppText variant="heading" color="primary">
                {estimate ? formatTime(estimate.eta) : NO_ESTIMATE}
              </AppText>
              {estimate && (
                <AppText variant="caption" color="textSecondary">
                  {formatDistance(estimate.distanceMetres)}
                </AppText>
              )}
            </View>
          )}
        </Row>
        <PassengerChips trip={trip} stop={stop} />
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** Names at a home stop; counts at the centre, whose list is everyone. A new position changes neither. */
const PassengerChips = memo(function PassengerChipList({
  trip,
  stop,
}: {
  trip: Trip;
  stop: StopProgress;
}) {
  const { t } = useTranslation();
  const riders = listRiders(trip, stop.statuses);
  if (stop.stop.kind !== 'centre') {
    return (
      <Row gap="xs" isWrapping>
        {riders.map(({ id, name, record: { status } }) => (
          <StatusChip
            key={id}
            status={status}
            label={`${name} · ${t(`common.status.${status}`)}`}
          />
        ))}
      </Row>
    );
  }
  const missedCount = filterByStatus(riders, 'Pending').filter(
    rider => rider.missedMorningTrip,
  ).length;
  return (
    <Row gap="xs" isWrapping>
      {PASSENGER_STATUSES.map(status => {
        const count = filterByStatus(riders, status).length;
        return (
          count > 0 && (
            <StatusChip
              key={status}
              status={status}
              label={`${t(`common.status.${status}`)} · ${count}`}
            />
          )
        );
      })}
      {missedCount > 0 && (
        <Chip
          icon="warning"
          tone="warning"
          label={`${t('trip.rider.missedMorningTrip')} · ${missedCount}`}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  heading: { alignItems: 'flex-start' },
  estimate: { alignItems: 'flex-end' },
});
