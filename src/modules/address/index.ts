export { type AddressParamList, addressScreens } from './address.routes';
export { PlaceField } from './components/place-field.component';
export { PlacePicker } from './components/place-picker/place-picker.component';
