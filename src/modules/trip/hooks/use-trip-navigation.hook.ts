import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Itinerary } from '../../../shared/domain/itinerary';

interface TripNavigation {
  /** Opens the map, or the stop that the driver has arrived at. */
  resumeTrip: (itinerary?: Itinerary) => void;
  /** Opens the summary directly above Today, for a trip that has no stop to return to. */
  showFinalSummary: () => void;
}

export function useTripNavigation(tripId: string): TripNavigation {
  const navigation = useNavigation();

  const stackAboveToday = (routes: { name: string; params: object }[]): void =>
    navigation.dispatch(state =>
      CommonActions.reset({
        index: routes.length,
        routes: [...state.routes.slice(0, 1), ...routes].map(route => ({
          ...route,
          state: undefined,
        })),
      }),
    );

  return {
    resumeTrip: itinerary => {
      const stopKey = itinerary?.hasArrived && itinerary.currentStop?.key;
      stackAboveToday([
        { name: 'LiveNavigation', params: { tripId } },
        ...(stopKey
          ? [{ name: 'StopHandling', params: { tripId, stopKey } }]
          : []),
      ]);
    },
    showFinalSummary: () =>
      stackAboveToday([{ name: 'TripSummary', params: { tripId } }]),
  };
}
