export type DispatchParamList = {
  TripForm: { routeId?: string; date?: string } | undefined;
  LiveTrip: { tripId: string };
};
const EmptyScreen = (): null => null;
export const dispatchScreens = { TripForm: EmptyScreen, LiveTrip: EmptyScreen };
export const BoardScreen = EmptyScreen;
