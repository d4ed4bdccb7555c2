import type { StackScreens } from '../../navigation/route-params';
import { TripRecordScreen } from './screens/trip-record/trip-record.screen';

export type HistoryParamList = {
  TripRecord: { tripId: string };
};

export const historyScreens: StackScreens<HistoryParamList> = {
  TripRecord: TripRecordScreen,
};
