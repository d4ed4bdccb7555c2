import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FamilyPassenger, FamilyRide } from '../../../core/api.generated';
import {
  AppText,
  Avatar,
  Card,
  Chip,
  Column,
  Row,
} from '../../../shared/components';
import { useFormatter, useToday } from '../../../shared/hooks';
import { radii, tones, useColors } from '../../../shared/theme';
import { getLastEventAt, getRideState } from '../domain/ride-state';
import {
  describeRideDetail,
  describeStatus,
  getStateLabel,
  rideAppearances,
} from '../ride-text';
import { useFormatDay } from '../use-format-day.hook';
import { RideEstimate } from './ride-estimate.component';

interface StatusCardProps {
  passenger: FamilyPassenger;
  /** Undefined on a day without a trip. */
  ride: FamilyRide | undefined;
  centreName: string;
  now: number;
  action: ReactNode;
}

export function StatusCard({
  passenger,
  ride,
  centreName,
  now,
  action,
}: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = ride ? rideAppearances[getRideState(ride)].tone : 'neutral';
  const ringColor =
    colors[tone === 'neutral' ? 'borderStrong' : tones[tone].text];
  const detail = ride && describeRideDetail(ride, t);
  return (
    <Card>
      <Column gap="sm" style={styles.summary}>
        <View style={[styles.ring, { borderColor: ringColor }]}>
          <Avatar
            name={passenger.name}
            photoUrl={passenger.photoUrl}
            size={84}
          />
        </View>
        <AppText role="heading" aria-live="polite" variant="title" isCentered>
          {describeStatus(passenger, centreName, t)}
        </AppText>
        {ride && <RideChip ride={ride} />}
        {!!detail && (
          <AppText color="textSecondary" isCentered>
            {detail}
          </AppText>
        )}
      </Column>
      {ride && <RideEstimate ride={ride} now={now} />}
      {action}
    </Card>
  );
}

function RideChip({ ride }: { ride: FamilyRide }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatDay = useFormatDay();
  const today = useToday();
  const state = getStateLabel(ride, t);
  const eventAt = getLastEventAt(ride);
  const label = eventAt
    ? t('family.stateAt', { state, time: formatTime(eventAt) })
    : state;
  return (
    <Row>
      <Chip
        {...rideAppearances[getRideState(ride)]}
        label={ride.date < today ? `${label} · ${formatDay(ride.date)}` : label}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  ring: { padding: 2, borderWidth: 3, borderRadius: radii.round },
});
