import type { Role } from '../../core/api.generated';
import type { StackScreens } from '../../navigation/route-params';
import { OrganisationScreen } from './screens/organisation/organisation.screen';
import { PeopleScreen } from './screens/people/people.screen';
import { PersonFormScreen } from './screens/person-form/person-form.screen';

export type UserParamList = {
  People: undefined;
  /** `userId` edits a person. `role` preselects the role of a new one. */
  PersonForm: { userId?: string; role?: Role } | undefined;
  Organisation: undefined;
};

export const userScreens: StackScreens<UserParamList> = {
  People: PeopleScreen,
  PersonForm: PersonFormScreen,
  Organisation: OrganisationScreen,
};
