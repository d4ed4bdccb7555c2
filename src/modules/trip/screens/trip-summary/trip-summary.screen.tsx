import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  CardList,
  Column,
  EmptyState,
  Row,
  Screen,
  StatRow,
  statusAppearances,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { spacing, tones } from '../../../../shared/theme';
import { RiderStatusChip } from '../../components/rider-profile.component';
import { TripBanners } from '../../components/trip-banners.component';
import {
  filterByStatus,
  PASSENGER_STATUSES,
  type Rider,
} from '../../domain/rider';
import { useDescribeRecord } from '../../hooks/use-describe-record.hook';
import { useTripSummaryViewModel } from './trip-summary.view-model';
import { VehicleCheck } from './vehicle-check.component';

export function TripSummaryScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const model = useTripSummaryViewModel(trip);
  const { riders, endObstacle, onBoardNames } = model;
  const openPassengerList = (): void =>
    navigation.navigate('TripPassengers', { tripId: trip.id });

  const renderFooter = (): ReactElement | null => {
    if (trip.state === 'InProgress') {
      return (
        <>
          {endObstacle === 'onBoard' && (
            <Banner
              tone="danger"
              title={t('errors.passengers_on_board', { names: onBoardNames })}
              message={t('trip.summary.dropOffFirst')}
              onPress={openPassengerList}
            />
          )}
          {endObstacle === 'unchecked' && (
            <Banner
              tone="danger"
              message={t('errors.vehicle_check_required')}
            />
          )}
          {!onBoardNames && (
            <VehicleCheck
              isChecked={model.isVehicleChecked}
              onPress={model.toggleVehicleCheck}
            />
          )}
          <Button
            label={t('trip.summary.end')}
            icon="flag"
            onPress={model.endTrip}
          />
        </>
      );
    }
    if (trip.isOpen) {
      return (
        <Button
          label={t('trip.passengers.title')}
          icon="people"
          onPress={openPassengerList}
        />
      );
    }
    return trip.state === 'Scheduled' ? null : (
      <Button
        label={t('trip.backToToday')}
        onPress={() => navigation.navigate('Today', undefined, { pop: true })}
      />
    );
  };

  const header = (
    <>
      <TripBanners trip={trip} />
      {trip.endedAt && (
        <Banner
          tone="success"
          title={t('trip.summary.ended', { time: formatTime(trip.endedAt) })}
          message={trip.vehicleCheckedAt && t('trip.summary.vehicleChecked')}
        />
      )}
      <StatRow
        stats={PASSENGER_STATUSES.map(status => ({
          label: t(`common.status.${status}`),
          value: filterByStatus(riders, status).length,
          color: tones[statusAppearances[status].tone].text,
        }))}
      />
    </>
  );

  return (
    <Screen
      title={t('trip.summary.title')}
      subtitle={
        trip.startedAt
          ? t('trip.summary.started', {
              name: trip.name,
              time: formatTime(trip.startedAt),
            })
          : trip.name
      }
      footer={renderFooter()}
    >
      <CardList
        items={riders}
        getKey={rider => rider.id}
        header={header}
        placeholder={
          <EmptyState icon="people-outline" title={t('trip.passengers.none')} />
        }
        renderItem={rider => <RideRow trip={trip} rider={rider} />}
      />
    </Screen>
  );
}

function RideRow({ trip, rider }: { trip: Trip; rider: Rider }): ReactElement {
  const ride = useDescribeRecord().describeRide(rider.record);
  return (
    <Row style={styles.row}>
      <Avatar name={rider.name} photoUrl={rider.photoUrl} size={40} />
      <Row gap="xs" isFlexible isWrapping>
        <Column gap="none" style={styles.text}>
          <AppText variant="bodyStrong">{rider.name}</AppText>
          {!!ride && (
            <AppText variant="caption" color="textSecondary">
              {ride}
            </AppText>
          )}
        </Column>
        <RiderStatusChip trip={trip} rider={rider} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  // The chip moves below the name when less than this width would be left.
  text: { flexGrow: 1, flexBasis: 120 },
});
