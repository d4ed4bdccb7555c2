export { useDrivers, useOrganisation, useUsers } from './user.queries';
export { type UserParamList, userScreens } from './user.routes';
export { listUsers } from './user.repository';
