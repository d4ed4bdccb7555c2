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
  StopHeading,
  StopMarker,
  Touchable,
} from '../../../../shared/components';
import type { Itinerary } from '../../../../shared/domain/itinerary';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { NO_ESTIMATE } from '../../../../shared/domain/travel-time';
import {
  filterByStatus,
  listTripPassengers,
  PASSENGER_STATUSES,
} from '../../../../shared/domain/trip-passengers';
import { useFormatter } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import type { StopEstimate } from '../../domain/position';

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
  const { formatTime, formatDistance } = useFormatter();
  const estimate = estimates?.get(stop.key);

  const content = (
    <Row style={styles.row}>
      <StopMarker itinerary={itinerary} stop={stop} />
      <Column gap="sm" isFlexible>
        <Row gap="sm" style={styles.heading}>
          <StopHeading stop={stop} plannedStartTime={plannedStartTime} />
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
  const passengers = listTripPassengers(trip, stop.statuses);
  if (stop.stop.kind !== 'centre') {
    return (
      <Row gap="xs" isWrapping>
        {passengers.map(({ id, name, record: { status } }) => (
          <StatusChip
            key={id}
            status={status}
            label={`${name} · ${t(`common.status.${status}`)}`}
          />
        ))}
      </Row>
    );
  }
  const missedCount = filterByStatus(passengers, 'Pending').filter(
    passenger => passenger.missedMorningTrip,
  ).length;
  return (
    <Row gap="xs" isWrapping>
      {PASSENGER_STATUSES.map(status => {
        const count = filterByStatus(passengers, status).length;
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
          label={`${t('trip.passenger.missedMorningTrip')} · ${missedCount}`}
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
