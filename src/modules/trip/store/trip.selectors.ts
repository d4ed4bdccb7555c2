import { createSelector } from '@reduxjs/toolkit';
import type { Trip } from '../../../core/api.generated';
import type { StopSelection } from '../../../shared/domain/itinerary';
import type { RootState } from '../../../store/store';
import { applyWrites, type TripWrite } from '../domain/trip-write';

const selectUserId = (state: RootState): string | undefined =>
  state.session.user?.id;

const filterByUser = (writes: TripWrite[], userId?: string): TripWrite[] =>
  writes.filter(write => write.userId === userId);

/** The signed-in user's unsent writes, oldest first. */
export const selectQueuedWrites = createSelector(
  [(state: RootState) => state.writeQueue.writes, selectUserId],
  filterByUser,
);

export const selectRefusedWrites = createSelector(
  [(state: RootState) => state.writeQueue.refusedWrites, selectUserId],
  filterByUser,
);

/** The cached trips as the driver sees them, in the order of their planned start. */
export const selectTrips = createSelector(
  [
    (state: RootState) => state.tripCache.trips,
    (state: RootState) => state.tripCache.sentWrites,
    selectQueuedWrites,
  ],
  (trips, sentWrites, queuedWrites) =>
    Object.values(trips)
      .map(({ copy }) => applyWrites(copy, [...sentWrites, ...queuedWrites]))
      .sort(
        (first, second) =>
          first.date.localeCompare(second.date) ||
          first.plannedStart.localeCompare(second.plannedStart),
      ),
);

export const selectOpenTrips = createSelector([selectTrips], trips =>
  trips.filter(trip => trip.isOpen),
);

export function selectTrip(state: RootState, tripId: string): Trip | undefined {
  return selectTrips(state).find(trip => trip.id === tripId);
}

export function selectStopSelection(
  state: RootState,
  tripId: string,
): StopSelection | undefined {
  return state.tripCache.trips[tripId]?.stopSelection;
}
