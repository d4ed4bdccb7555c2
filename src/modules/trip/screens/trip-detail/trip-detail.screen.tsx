import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../../../core/api.generated';
import {
  ActionSheet,
  AppText,
  Banner,
  Button,
  CardList,
  Row,
  Screen,
  TripStateChip,
} from '../../../../shared/components';
import { getStopName } from '../../../../shared/domain/itinerary';
import type { StopProgress } from '../../../../shared/domain/stop-progress';
import { useFormatter } from '../../../../shared/hooks';
import { radii } from '../../../../shared/theme';
import { PermissionBanner } from '../../components/permission-banner.component';
import { TripActions } from '../../components/trip-actions.component';
import { TripBanners } from '../../components/trip-banners.component';
import { TripMap } from '../../components/trip-map.component';
import { useOpenDirections } from '../../hooks/use-open-directions.hook';
import { useRefreshTrips } from '../../trip.queries';
import { StopRow } from './stop-row.component';
import { useTripDetailViewModel } from './trip-detail.view-model';

export function TripDetailScreen({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTimeOfDay } = useFormatter();
  const openDirections = useOpenDirections();
  const refreshTrips = useRefreshTrips();
  const model = useTripDetailViewModel(trip);
  const { itinerary, estimates } = model;
  const [selectedStop, setSelectedStop] = useState<StopProgress>();
  const isScheduled = trip.state === 'Scheduled';

  const renderFooter = (): ReactElement => {
    if (isScheduled) {
      return (
        <Button
          label={t('trip.detail.start')}
          icon="play"
          disabledReason={model.startDisabledReason}
          onPress={model.startTrip}
        />
      );
    }
    return trip.isOpen ? (
      <Button
        label={t('trip.continue')}
        icon="arrow-forward"
        onPress={model.resumeTrip}
      />
    ) : (
      <Button
        label={t('trip.summary.title')}
        icon="flag"
        onPress={() => navigation.navigate('TripSummary', { tripId: trip.id })}
      />
    );
  };

  const header = (
    <>
      <TripBanners trip={trip} />
      {trip.isOpen && <PermissionBanner name="location" />}
      {isScheduled && itinerary.remainingStops.length === 0 && (
        <Banner message={t('trip.detail.nobodyTravels')} />
      )}
      <View style={styles.map}>
        <TripMap itinerary={itinerary} focus="route" />
      </View>
      <Row gap="sm" isWrapping style={styles.counts}>
        <AppText variant="bodyStrong" color="textSecondary">
          {t('common.stopCount', { count: trip.stopSnapshot.length })} ·{' '}
          {t('common.passengerCount', { count: trip.passengers.length })}
        </AppText>
        <TripStateChip state={trip.state} />
      </Row>
    </>
  );

  return (
    <Screen
      title={trip.name}
      subtitle={`${formatDate(trip.date, 'short')} · ${formatTimeOfDay(trip.plannedStart)}`}
      actions={<TripActions trip={trip} />}
      footer={renderFooter()}
    >
      <CardList
        items={itinerary.stops}
        getKey={stop => stop.key}
        header={header}
        onRefresh={refreshTrips}
        renderItem={stop => (
          <StopRow
            trip={trip}
            itinerary={itinerary}
            stop={stop}
            plannedStartTime={model.plannedStartTime}
            estimates={estimates}
            onPress={
              trip.isOpen && !stop.isFinal
                ? () => setSelectedStop(stop)
                : undefined
            }
          />
        )}
      />
      {selectedStop && (
        <ActionSheet
          title={getStopName(selectedStop)}
          subtitle={selectedStop.stop.address}
          actions={[
            {
              title: t('trip.detail.goNext'),
              icon: 'arrow-forward-circle',
              onPress: () => model.selectNextStop(selectedStop),
            },
            {
              title: t('trip.navigation.navigate'),
              icon: 'navigate',
              onPress: () => openDirections(selectedStop.stop),
            },
          ]}
          onClose={() => setSelectedStop(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: radii.card },
  counts: { justifyContent: 'space-between' },
});
