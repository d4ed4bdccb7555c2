export type HistoryParamList = { TripRecord: { tripId: string } };
const EmptyScreen = (): null => null;
export const historyScreens = { TripRecord: EmptyScreen };
export const HistoryScreen = EmptyScreen;
