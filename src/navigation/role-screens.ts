import type { Role } from '../core/api.generated';
import { addressScreens } from '../modules/address';
import { dispatchScreens } from '../modules/dispatch';
import { historyScreens } from '../modules/history';
import { passengerScreens } from '../modules/passenger';
import { routeScreens } from '../modules/route';
import { SettingsScreen } from '../modules/settings';
import { tripScreens } from '../modules/trip';
import { userScreens } from '../modules/user';
import { CoordinatorNavigator } from './coordinator.navigator';
import { FamilyNavigator } from './family.navigator';
import type { RootStackParamList, StackScreens } from './route-params';

/** The screens that exist for each role. The first is its home. */
export const screensByRole: Record<
  Role,
  Partial<StackScreens<RootStackParamList>>
> = {
  driver: { ...tripScreens, Settings: SettingsScreen },
  coordinator: {
    CoordinatorHome: CoordinatorNavigator,
    ...addressScreens,
    ...dispatchScreens,
    ...historyScreens,
    ...passengerScreens,
    ...routeScreens,
    ...userScreens,
  },
  family: { FamilyHome: FamilyNavigator },
};
