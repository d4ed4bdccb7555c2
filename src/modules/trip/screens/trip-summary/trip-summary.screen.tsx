import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import {
  Banner,
  Button,
  CardList,
  EmptyState,
  RideRow,
  Screen,
  StatusCountRow,
} from '../../../../shared/components';
import { useFormatter } from '../../../../shared/hooks';
import { TripBanners } from '../../components/trip-banners.component';
import { useTripSummaryViewModel } from './trip-summary.view-model';
import { VehicleCheck } from './vehicle-check.component';

export function TripSummaryScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const model = useTripSummaryViewModel(trip);
  const { passengers, endBlockedReason, onBoardNames } = model;
  const openPassengerList = (): void =>
    navigation.navigate('TripPassengers', { tripId: trip.id });

  const renderFooter = (): ReactElement | null => {
    if (trip.state === 'InProgress') {
      return (
        <>
          {endBlockedReason === 'onBoard' && (
            <ScrollView style={styles.names}>
              <Banner
                tone="danger"
                title={t('errors.passengers_on_board', { names: onBoardNames })}
                message={t('trip.summary.dropOffFirst')}
                onPress={openPassengerList}
              />
            </ScrollView>
          )}
          {endBlockedReason === 'unchecked' && (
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
      <StatusCountRow passengers={passengers} />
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
        items={passengers}
        getKey={passenger => passenger.id}
        header={header}
        placeholder={
          <EmptyState icon="people-outline" title={t('trip.passengers.none')} />
        }
        renderItem={passenger => <RideRow trip={trip} passenger={passenger} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A full vehicle's names must not push End trip off the screen.
  names: { maxHeight: 200 },
});
