import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useApi } from '../../../core/api.context';
import { getPhotoQuery } from '../../../core/photo';
import { usePlatform } from '../../../platform/platform.context';
import { addDays } from '../../../shared/domain/calendar';
import type { RootState } from '../../../store/store';
import { cachePruned } from '../store/trip-cache.slice';
import { selectQueuedWrites, selectTrips } from '../store/trip.selectors';
import { useScheduleQuery } from '../trip.queries';

/**
 * Keeps today's and tomorrow's trips and photos on the phone, together with
 * the trips of `selectedDate`. Returns the query that loads `selectedDate`.
 */
export function useOfflineTrips(
  today: string,
  selectedDate: string,
): ReturnType<typeof useScheduleQuery> {
  const store = useStore<RootState>();
  const tomorrow = addDays(today, 1);
  const isOtherDate = selectedDate !== today && selectedDate !== tomorrow;
  const upcomingQuery = useScheduleQuery(today, tomorrow);
  const otherDateQuery = useScheduleQuery(
    selectedDate,
    selectedDate,
    isOtherDate,
  );
  usePhotoPrefetch(today, tomorrow, upcomingQuery.dataUpdatedAt);

  useEffect(() => {
    const dates = [today, tomorrow, selectedDate];
    const queuedWrites = selectQueuedWrites(store.getState());
    const tripIds = selectTrips(store.getState())
      .filter(
        trip =>
          trip.isOpen ||
          dates.includes(trip.date) ||
          queuedWrites.some(write => write.tripId === trip.id),
      )
      .map(trip => trip.id);
    store.dispatch(cachePruned({ dates, tripIds }));
  }, [store, today, tomorrow, selectedDate]);

  return isOtherDate ? otherDateQuery : upcomingQuery;
}

/** Runs after each refresh, at `refreshTime`, so that a failed download is tried again. */
function usePhotoPrefetch(
  today: string,
  tomorrow: string,
  refreshTime: number,
): void {
  const api = useApi();
  const store = useStore<RootState>();
  const queryClient = useQueryClient();
  const { photoCache } = usePlatform();

  useEffect(() => {
    let isCancelled = refreshTime === 0;
    const photoUrls = selectTrips(store.getState())
      .filter(
        trip => trip.isOpen || trip.date === today || trip.date === tomorrow,
      )
      .flatMap(trip => trip.passengers)
      .flatMap(passenger => passenger.photoUrl ?? []);
    // One at a time, so that photos never delay the queue's requests.
    const savePhotos = async (): Promise<void> => {
      for (const photoUrl of new Set(photoUrls)) {
        if (isCancelled) {
          return;
        }
        await queryClient.prefetchQuery(
          getPhotoQuery(api, photoCache, photoUrl, 'thumbnail'),
        );
      }
    };
    void savePhotos();
    return () => {
      isCancelled = true;
    };
  }, [api, store, queryClient, photoCache, today, tomorrow, refreshTime]);
}
