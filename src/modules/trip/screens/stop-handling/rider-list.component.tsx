import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../core/api.generated';
import { CardList, EmptyState } from '../../../../shared/components';
import { TripBanners } from '../../components/trip-banners.component';
import { findServableStop } from '../../../../shared/domain/itinerary';
import { listRiders } from '../../../../shared/domain/rider';
import { RiderCard } from './rider-card.component';
import type { StopSheet } from './stop-handling.view-model';

interface RiderListProps {
  trip: Trip;
  stopKey: string;
  onOpenSheet: (sheet: StopSheet) => void;
}

export const RiderList = memo(function StopRiders({
  trip,
  stopKey,
  onOpenSheet,
}: RiderListProps): ReactElement {
  const { t } = useTranslation();
  const stop = findServableStop(trip, stopKey);
  const items = stop
    ? listRiders(trip, stop.statuses).map(rider => ({ stop, rider }))
    : [];
  return (
    <CardList
      layout="separate"
      items={items}
      getKey={({ rider }) => rider.id}
      header={<TripBanners trip={trip} />}
      placeholder={
        <EmptyState
          icon="bus-outline"
          title={t('trip.stop.empty')}
          message={t('trip.stop.emptyHint')}
        />
      }
      renderItem={item => (
        <RiderCard {...item} trip={trip} onOpenSheet={onOpenSheet} />
      )}
    />
  );
});
