import type { StackScreens } from '../../navigation/route-params';
import { LiveTripScreen } from './screens/live-trip/live-trip.screen';
import { TripFormScreen } from './screens/trip-form/trip-form.screen';

export type DispatchParamList = {
  /** `tripId` edits a trip. `routeId` and `date` preset a new one. */
  TripForm: { tripId?: string; routeId?: string; date?: string } | undefined;
  LiveTrip: { tripId: string };
};

export const dispatchScreens: StackScreens<DispatchParamList> = {
  TripForm: TripFormScreen,
  LiveTrip: LiveTripScreen,
};
