import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { CardList, EmptyState } from '../../../../shared/components';
import { findServableStop } from '../../../../shared/domain/itinerary';
import { listTripPassengers } from '../../../../shared/domain/trip-passengers';
import { TripBanners } from '../../components/trip-banners.component';
import { PassengerCard } from './passenger-card.component';
import type { StopSheet } from './stop-handling.view-model';

interface StopPassengerListProps {
  trip: Trip;
  stopKey: string;
  onOpenSheet: (sheet: StopSheet) => void;
}

export const StopPassengerList = memo(function StopPassengers({
  trip,
  stopKey,
  onOpenSheet,
}: StopPassengerListProps): ReactElement {
  const { t } = useTranslation();
  const stop = findServableStop(trip, stopKey);
  const items = stop
    ? listTripPassengers(trip, stop.statuses).map(passenger => ({
        stop,
        passenger,
      }))
    : [];
  return (
    <CardList
      layout="separate"
      items={items}
      getKey={({ passenger }) => passenger.id}
      header={<TripBanners trip={trip} />}
      placeholder={
        <EmptyState
          icon="bus-outline"
          title={t('trip.stop.empty')}
          message={t('trip.stop.emptyHint')}
        />
      }
      renderItem={item => (
        <PassengerCard {...item} trip={trip} onOpenSheet={onOpenSheet} />
      )}
    />
  );
});
