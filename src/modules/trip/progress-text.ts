import type { TFunction } from 'i18next';
import type { Trip } from '../../core/api.generated';
import {
  countDone,
  getStopNumber,
  type Itinerary,
} from '../../shared/domain/itinerary';
import type { StopProgress } from '../../shared/domain/stop-progress';
import { countOnBoard } from '../../shared/domain/trip-passengers';

/** "Pickup · 1 of 2 done". */
export function describeStopProgress(stop: StopProgress, t: TFunction): string {
  return t('trip.stop.progress', {
    action: t(`common.action.${stop.action}`),
    doneCount: countDone(stop),
    totalCount: stop.statuses.length,
  });
}

/** "2 on board · Northside". The count comes first because an app bar truncates a long name. */
export function describeOccupancy(trip: Trip, t: TFunction): string {
  return `${t('trip.onBoard', { count: countOnBoard(trip) })} · ${trip.name}`;
}

/** "Stop 3 of 7", or that no stop remains. */
export function describeTripProgress(
  itinerary: Itinerary,
  t: TFunction,
): string {
  const { currentStop, stops } = itinerary;
  return currentStop
    ? t('trip.stopPosition', {
        number: getStopNumber(itinerary, currentStop),
        total: stops.length,
      })
    : t('trip.noStopsLeft');
}
