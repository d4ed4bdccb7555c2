import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TripSummary } from '../../../../core/api.generated';
import {
  AppText,
  Card,
  Column,
  ProgressBar,
  Row,
} from '../../../../shared/components';
import { getFirstName } from '../../../../shared/domain/person-name';
import { useFormatter, useToday } from '../../../../shared/hooks';
import {
  useDescribeLastSeen,
  VehicleStatusChip,
} from '../../components/vehicle-status.component';

interface OpenTripCardProps {
  trip: TripSummary;
  now: number;
  onPress: () => void;
}

export function OpenTripCard({
  trip,
  now,
  onPress,
}: OpenTripCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const describeLastSeen = useDescribeLastSeen(now);
  const { stopCount, finalStopCount } = trip;

  const describeProgress = (): string => {
    if (trip.state === 'Cancelled') {
      return t('dispatch.board.stillOnBoard', {
        count: trip.statusCounts.pickedUp,
      });
    }
    return finalStopCount < stopCount
      ? t('dispatch.board.stopPosition', {
          number: finalStopCount + 1,
          total: stopCount,
        })
      : t('dispatch.board.allStopsDone');
  };

  const details = [
    trip.date !== today && formatDate(trip.date, 'short'),
    getFirstName(trip.driverName),
    describeProgress(),
    describeLastSeen(trip),
  ];
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row gap="xs" isWrapping style={styles.heading}>
          <AppText variant="heading">{trip.name}</AppText>
          <VehicleStatusChip trip={trip} now={now} />
        </Row>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <ProgressBar
        fraction={finalStopCount / stopCount}
        label={describeProgress()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
