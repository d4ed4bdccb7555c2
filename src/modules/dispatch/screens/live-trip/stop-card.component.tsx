import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StopEta, Trip } from '../../../../core/api.generated';
import {
  AppText,
  Card,
  Icon,
  RideRow,
  Row,
  StopHeading,
  StopMarker,
  Touchable,
} from '../../../../shared/components';
import { getInstant } from '../../../../shared/domain/calendar';
import type { Itinerary } from '../../../../shared/domain/itinerary';
import {
  listTripPassengers,
  type PassengerWithRecord,
} from '../../../../shared/domain/trip-passengers';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { NO_ESTIMATE } from '../../../../shared/domain/travel-time';
import { useFormatter, useTimezone } from '../../../../shared/hooks';
import { createUseStyles, spacing } from '../../../../shared/theme';

interface StopCardProps {
  trip: Trip;
  itinerary: Itinerary;
  stop: StopProgress;
  etas: StopEta[];
  onPassengerPress: (passenger: PassengerWithRecord) => void;
}

/** Each passenger is listed at their home stop only, since the centre's list is everyone. */
export function StopCard({
  trip,
  itinerary,
  stop,
  etas,
  onPassengerPress,
}: StopCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const timezone = useTimezone();
  // `stop.statuses` would leave out those whom a cancelled trip has not picked up.
  const passengers = listTripPassengers(trip).filter(
    ({ id, record }) =>
      stop.stop.passengerIds.includes(id) &&
      !!record.handoverFailedAt === stop.isDeferred,
  );
  // A second visit shares its id with the first, and comes after it.
  const eta = etas
    .filter(({ stopId }) => stopId === stop.stop.id)
    .at(stop.isDeferred ? -1 : 0)?.eta;
  return (
    <Card
      style={[
        styles.card,
        trip.isOpen && stop === itinerary.currentStop && styles.current,
      ]}
    >
      <Row style={styles.heading}>
        <StopMarker itinerary={itinerary} stop={stop} />
        <StopHeading
          stop={stop}
          plannedStartTime={getInstant(trip.date, trip.plannedStart, timezone)}
        />
        {trip.isOpen && !stop.isFinal && (
          <View style={styles.eta}>
            <AppText variant="heading" color="primary">
              {eta ? formatTime(eta) : NO_ESTIMATE}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('dispatch.trip.eta')}
            </AppText>
          </View>
        )}
      </Row>
      {passengers.map(passenger => (
        <Touchable
          key={passenger.id}
          onPress={() => onPassengerPress(passenger)}
          style={styles.passenger}
        >
          <RideRow
            trip={trip}
            passenger={passenger}
            trailing={
              <Icon name="ellipsis-vertical" size={18} color="textMuted" />
            }
          />
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(colors => ({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.md },
  current: { borderColor: colors.primary },
  heading: { paddingVertical: spacing.md },
  eta: { alignItems: 'flex-end' },
  passenger: { borderTopWidth: 1, borderTopColor: colors.border },
}));
