import type { StackScreens } from '../../navigation/route-params';
import { withTrip } from './components/with-trip.component';
import { LiveNavigationScreen } from './screens/live-navigation/live-navigation.screen';
import { PassengerListScreen } from './screens/passenger-list/passenger-list.screen';
import { StopHandlingScreen } from './screens/stop-handling/stop-handling.screen';
import { TodayScreen } from './screens/today/today.screen';
import { TripDetailScreen } from './screens/trip-detail/trip-detail.screen';
import { TripSummaryScreen } from './screens/trip-summary/trip-summary.screen';
import { WriteQueueScreen } from './screens/write-queue/write-queue.screen';

export type TripParamList = {
  Today: undefined;
  TripDetail: { tripId: string };
  LiveNavigation: { tripId: string };
  StopHandling: { tripId: string; stopKey: string };
  TripPassengers: { tripId: string };
  TripSummary: { tripId: string };
  WriteQueue: undefined;
};

export const tripScreens: StackScreens<TripParamList> = {
  Today: TodayScreen,
  TripDetail: withTrip(TripDetailScreen),
  LiveNavigation: withTrip(LiveNavigationScreen),
  StopHandling: withTrip(StopHandlingScreen),
  TripPassengers: withTrip(PassengerListScreen),
  TripSummary: withTrip(TripSummaryScreen),
  WriteQueue: WriteQueueScreen,
};
