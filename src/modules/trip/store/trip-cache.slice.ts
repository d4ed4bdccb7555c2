import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Trip } from '../../../core/api.generated';
import type { StopSelection } from '../../../shared/domain/itinerary';
import { signedOut } from '../../auth';
import {
  listTripChanges,
  mergeTripChanges,
  type TripChange,
} from '../domain/trip-change';
import {
  isOlderCopy,
  removeCredential,
  type TripWrite,
} from '../domain/trip-write';
import type { CardMethod } from '../domain/verification';
import { writeSent } from './write-queue.slice';

interface CachedTrip {
  /** The latest copy from the server. */
  copy: Trip;
  unreadChanges: TripChange[];
  stopSelection?: StopSelection;
}

interface TripCacheState {
  trips: Record<string, CachedTrip>;
  /** The dates whose trips are all in `trips`. */
  loadedDates: string[];
  /** Accepted by the server, but not yet in a copy. Without them a slow poll would revert a status. */
  sentWrites: TripWrite[];
  /** Trips that were taken from this driver, until the driver has read of it. */
  withdrawnTrips: { id: string; name: string }[];
  /** The scanner opens with the method that was used last. */
  cardMethod: CardMethod;
}

const initialState: TripCacheState = {
  trips: {},
  loadedDates: [],
  sentWrites: [],
  withdrawnTrips: [],
  cardMethod: 'qr',
};

export const tripCacheSlice = createSlice({
  name: 'tripCache',
  initialState,
  reducers: {
    tripLoaded: (state, { payload: copy }: PayloadAction<Trip>) => {
      const cached = state.trips[copy.id];
      if (!cached) {
        state.trips[copy.id] = { copy, unreadChanges: [] };
        state.withdrawnTrips = state.withdrawnTrips.filter(
          ({ id }) => id !== copy.id,
        );
      } else if (isOlderCopy(copy, cached.copy)) {
        return;
      } else {
        const changes = listTripChanges(current(cached.copy), copy);
        if (changes.length > 0) {
          cached.unreadChanges = mergeTripChanges(
            cached.unreadChanges,
            changes,
          );
        }
        cached.copy = copy;
      }
      state.sentWrites = state.sentWrites.filter(
        write => !copy.recordedClientIds.includes(write.body.clientId),
      );
    },
    tripWithdrawn: (state, { payload: tripId }: PayloadAction<string>) => {
      const copy = state.trips[tripId]?.copy;
      if (copy) {
        state.withdrawnTrips.push({ id: tripId, name: copy.name });
        delete state.trips[tripId];
      }
    },
    datesLoaded: (state, { payload: dates }: PayloadAction<string[]>) => {
      state.loadedDates.push(
        ...dates.filter(date => !state.loadedDates.includes(date)),
      );
    },
    /** Keeps only the given dates and trips. */
    cachePruned: (
      state,
      { payload }: PayloadAction<{ dates: string[]; tripIds: string[] }>,
    ) => {
      const { dates, tripIds } = payload;
      state.loadedDates = state.loadedDates.filter(date =>
        dates.includes(date),
      );
      state.sentWrites = state.sentWrites.filter(write =>
        tripIds.includes(write.tripId),
      );
      state.trips = Object.fromEntries(
        Object.entries(state.trips).filter(([id]) => tripIds.includes(id)),
      );
    },
    stopSelected: (
      state,
      { payload }: PayloadAction<{ tripId: string; selection?: StopSelection }>,
    ) => {
      const cached = state.trips[payload.tripId];
      if (cached) {
        cached.stopSelection = payload.selection;
      }
    },
    changesRead: (state, { payload: tripId }: PayloadAction<string>) => {
      const cached = state.trips[tripId];
      if (cached) {
        cached.unreadChanges = [];
      }
    },
    withdrawalsRead: state => {
      state.withdrawnTrips = [];
    },
    cardMethodSelected: (state, { payload }: PayloadAction<CardMethod>) => {
      state.cardMethod = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeSent, (state, { payload: write }) => {
        // A sender that was replaced during a request can report the same write again.
        const isKnown = state.sentWrites.some(
          ({ body }) => body.clientId === write.body.clientId,
        );
        if (!isKnown) {
          state.sentWrites.push(removeCredential(write));
        }
      })
      .addCase(signedOut, () => initialState),
});

export const {
  cachePruned,
  cardMethodSelected,
  changesRead,
  datesLoaded,
  stopSelected,
  tripLoaded,
  tripWithdrawn,
  withdrawalsRead,
} = tripCacheSlice.actions;
