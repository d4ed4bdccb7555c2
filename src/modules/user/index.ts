import type { Role } from '../../core/api.generated';
export { useDrivers, useOrganisation, useUsers } from './user.queries';
export type UserParamList = {
  People: undefined;
  PersonForm: { userId?: string; role?: Role } | undefined;
  Organisation: undefined;
};
const EmptyScreen = (): null => null;
export const userScreens = {
  People: EmptyScreen,
  PersonForm: EmptyScreen,
  Organisation: EmptyScreen,
};
