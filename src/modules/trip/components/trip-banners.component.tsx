import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import type { Trip } from '../../../core/api.generated';
import { Banner, IconButton } from '../../../shared/components';
import {
  filterByStatus,
  listTripPassengers,
} from '../../../shared/domain/trip-passengers';
import { useFormatter } from '../../../shared/hooks';
import { useAppSelector } from '../../../store/hooks';
import { changesRead } from '../store/trip-cache.slice';
import { QueueBanner } from './queue-banner.component';

/** What the driver must know on any screen of a trip. */
export function TripBanners({ trip }: { trip: Trip }): ReactElement {
  return (
    <>
      <QueueBanner />
      {trip.state === 'Cancelled' ? (
        <CancellationBanner trip={trip} />
      ) : (
        <ChangesBanner trip={trip} />
      )}
    </>
  );
}

function CancellationBanner({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const names = filterByStatus(listTripPassengers(trip), 'PickedUp').map(
    ({ name }) => name,
  );
  return (
    <Banner
      tone="danger"
      icon="close-circle"
      title={t('trip.cancelled.title')}
      message={
        trip.isOpen
          ? t('trip.cancelled.onBoard', { names: formatList(names) })
          : t('trip.cancelled.empty')
      }
    />
  );
}

function ChangesBanner({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTimeOfDay } = useFormatter();
  const changes = useAppSelector(
    state => state.tripCache.trips[trip.id]?.unreadChanges,
  );
  if (!changes?.length || trip.state === 'Completed') {
    return null;
  }
  const sentences = changes.map(({ kind, passengerName }) =>
    t(`trip.change.${kind}`, {
      name: passengerName,
      time: formatTimeOfDay(trip.plannedStart),
    }),
  );
  return (
    <Banner
      tone="primary"
      icon="create-outline"
      title={t('trip.change.title')}
      message={sentences.join('\n')}
      trailing={
        <IconButton
          icon="close"
          label={t('trip.dismiss')}
          onPress={() => dispatch(changesRead(trip.id))}
        />
      }
    />
  );
}
