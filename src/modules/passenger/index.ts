export { useSaveHome } from './passenger.mutations';
export { usePassengers } from './passenger.queries';
export { type PassengerParamList, passengerScreens } from './passenger.routes';
export { PassengersScreen } from './screens/passengers/passengers.screen';
