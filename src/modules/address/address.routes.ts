import type { StackScreens } from '../../navigation/route-params';
import { AddressImportScreen } from './screens/address-import/address-import.screen';

export type AddressParamList = { AddressImport: undefined };

export const addressScreens: StackScreens<AddressParamList> = {
  AddressImport: AddressImportScreen,
};
