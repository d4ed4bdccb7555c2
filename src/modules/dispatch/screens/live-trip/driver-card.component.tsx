import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import {
  AppText,
  Avatar,
  Card,
  Column,
  IconButton,
  Row,
} from '../../../../shared/components';
import { useCallPhone, useFormatter } from '../../../../shared/hooks';
import {
  useDescribeLastSeen,
  VehicleStatusChip,
} from '../../components/vehicle-status.component';

export function DriverCard({
  trip,
  now,
}: {
  trip: Trip;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const callPhone = useCallPhone();
  const describeLastSeen = useDescribeLastSeen(now);
  const details = [
    trip.startedAt
      ? t('dispatch.trip.started', { time: formatTime(trip.startedAt) })
      : t(`common.routeType.${trip.type}`),
    trip.isOpen && describeLastSeen(trip),
    !trip.driverPhone && t('dispatch.trip.noPhone'),
  ];
  return (
    <Card>
      <Row>
        <Avatar name={trip.driverName} size={44} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">{trip.driverName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        {!!trip.driverPhone && (
          <IconButton
            icon="call"
            tone="primary"
            label={t('common.call', { name: trip.driverName })}
            onPress={() => callPhone(trip.driverPhone)}
          />
        )}
      </Row>
      <Row>
        <VehicleStatusChip trip={trip} now={now} />
      </Row>
    </Card>
  );
}
