import { useIsFocused } from '@react-navigation/native';
import {
  type ComponentType,
  type FunctionComponent,
  memo,
  useDeferredValue,
} from 'react';
import type { Trip } from '../../../core/api.generated';
import { useAppSelector } from '../../../store/hooks';
import { selectTrip } from '../store/trip.selectors';
import { MissingTrip } from './missing-trip.component';

/** Gives `TripScreen` the trip that its route names, which a coordinator can withdraw at any time. */
export function withTrip<Params extends { tripId: string }>(
  TripScreen: ComponentType<{ trip: Trip; params: Params }>,
): FunctionComponent<{ route: { params: Params } }> {
  const MemoisedScreen = memo(TripScreen);
  return function TripRoute({ route: { params } }) {
    const trip = useAppSelector(state => selectTrip(state, params.tripId));
    // A covered screen, such as the map, catches up after the visible one has shown a scan's result.
    const deferredTrip = useDeferredValue(trip);
    const shownTrip = useIsFocused() ? trip : deferredTrip;
    return shownTrip ? (
      <MemoisedScreen trip={shownTrip} params={params} />
    ) : (
      <MissingTrip />
    );
  };
}
