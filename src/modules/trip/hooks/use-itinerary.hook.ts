import { useMemo } from 'react';
import type { Trip } from '../../../core/api.generated';
import { getItinerary, type Itinerary } from '../../../shared/domain/itinerary';
import { useAppSelector } from '../../../store/hooks';
import { selectStopSelection } from '../store/trip.selectors';

export function useItinerary(trip: Trip): Itinerary {
  const selection = useAppSelector(state =>
    selectStopSelection(state, trip.id),
  );
  return useMemo(() => getItinerary(trip, selection), [trip, selection]);
}
