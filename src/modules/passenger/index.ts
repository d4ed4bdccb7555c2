export { usePassengers } from './passenger.queries';
export type PassengerParamList = {
  PassengerDetail: { passengerId: string };
  PassengerForm: { passengerId?: string } | undefined;
};
const EmptyScreen = (): null => null;
export const passengerScreens = {
  PassengerDetail: EmptyScreen,
  PassengerForm: EmptyScreen,
};
export const PassengersScreen = EmptyScreen;
