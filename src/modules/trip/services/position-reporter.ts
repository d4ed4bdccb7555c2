import type { Store } from '@reduxjs/toolkit';
import type { PositionUpdate, StopEta } from '../../../core/api.generated';
import type { PositionFix } from '../../../platform/location';
import { getItinerary } from '../../../shared/domain/itinerary';
import type { StopProgress } from '../../../shared/domain/stop-progress';
import type { RootState } from '../../../store/store';
import { estimateStops, getFreshFix } from '../domain/position';
import {
  selectOpenTrips,
  selectQueuedWrites,
  selectStopSelection,
} from '../store/trip.selectors';

const REPORT_INTERVAL_MS = 15_000;

/**
 * Returns the function that reports a fix for each open trip. It throttles by
 * the fix's time stamp and reads the store directly, because timers and
 * renders stop while another app is in front.
 */
export function createPositionReporter(
  store: Store<RootState>,
  send: (tripId: string, position: PositionUpdate) => void,
): (fix: PositionFix) => void {
  const reportTimes = new Map<string, number>();
  return fix => {
    if (!getFreshFix(fix, Date.now())) {
      return;
    }
    const state = store.getState();
    for (const trip of selectOpenTrips(state)) {
      const elapsedMs = fix.timestamp - (reportTimes.get(trip.id) ?? -Infinity);
      // The server takes positions only once it has the Start.
      const isStartQueued = selectQueuedWrites(state).some(
        write => write.tripId === trip.id && write.kind === 'start',
      );
      if (elapsedMs < REPORT_INTERVAL_MS || isStartQueued) {
        continue;
      }
      reportTimes.set(trip.id, fix.timestamp);
      const selection = selectStopSelection(state, trip.id);
      send(trip.id, {
        lat: fix.lat,
        lng: fix.lng,
        speed: fix.speed ?? undefined,
        at: new Date(fix.timestamp).toISOString(),
        stopEtas: listStopEtas(
          fix,
          getItinerary(trip, selection).remainingStops,
        ),
      });
    }
  };
}

/** A stop that is also listed as deferred gets the ETA of its first visit. */
function listStopEtas(
  fix: PositionFix,
  remainingStops: StopProgress[],
): StopEta[] {
  const estimates = estimateStops(fix, remainingStops, fix.timestamp);
  const stopEtas = new Map<string, StopEta>();
  for (const { key, stop } of remainingStops) {
    const estimate = estimates.get(key);
    if (estimate && !stopEtas.has(stop.id)) {
      stopEtas.set(stop.id, {
        stopId: stop.id,
        eta: new Date(estimate.eta).toISOString(),
      });
    }
  }
  return [...stopEtas.values()];
}
