export type AddressParamList = { AddressImport: undefined };
const EmptyScreen = (): null => null;
export const addressScreens = { AddressImport: EmptyScreen };
