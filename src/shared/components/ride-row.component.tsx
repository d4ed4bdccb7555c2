import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Trip } from '../../core/api.generated';
import {
  filterByStatus,
  PASSENGER_STATUSES,
  type PassengerWithRecord,
} from '../domain/trip-passengers';
import { useDescribeRecord } from '../hooks';
import { spacing, tones } from '../theme';
import { AppText } from './app-text.component';
import { Avatar } from './avatar.component';
import { Column, Row } from './layout.component';
import { StatRow } from './stat-row.component';
import { statusAppearances, StatusChip } from './status-chip.component';

interface PassengerProps {
  trip: Trip;
  passenger: PassengerWithRecord;
}

export function PassengerStatusChip({
  trip,
  passenger,
}: PassengerProps): ReactElement {
  const { t } = useTranslation();
  const { status } = passenger.record;
  const isTripOver = trip.state === 'Completed' || trip.state === 'Cancelled';
  return (
    <StatusChip
      status={status}
      label={
        status === 'Pending' && isTripOver ? t('common.notPickedUp') : undefined
      }
    />
  );
}

/** A passenger with the times and the status of their ride. */
export function RideRow({
  trip,
  passenger,
  trailing,
}: PassengerProps & { trailing?: ReactNode }): ReactElement {
  const ride = useDescribeRecord().describeRide(passenger.record);
  return (
    <Row style={styles.row}>
      <Avatar name={passenger.name} photoUrl={passenger.photoUrl} size={40} />
      <Row gap="xs" isFlexible isWrapping>
        <Column gap="none" style={styles.text}>
          <AppText variant="bodyStrong">{passenger.name}</AppText>
          {!!ride && (
            <AppText variant="caption" color="textSecondary">
              {ride}
            </AppText>
          )}
        </Column>
        <PassengerStatusChip trip={trip} passenger={passenger} />
      </Row>
      {trailing}
    </Row>
  );
}

export function StatusCountRow({
  passengers,
}: {
  passengers: PassengerWithRecord[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatRow
      stats={PASSENGER_STATUSES.map(status => ({
        label: t(`common.status.${status}`),
        value: filterByStatus(passengers, status).length,
        color: tones[statusAppearances[status].tone].text,
      }))}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  // The chip moves below a name that does not fit beside it.
  text: { flexGrow: 1, flexShrink: 1 },
});
