import type { StackScreens } from '../../navigation/route-params';
import { CodeEntryScreen } from './screens/code-entry/code-entry.screen';
import { OrganisationCreationScreen } from './screens/organisation-creation/organisation-creation.screen';
import { SignInScreen } from './screens/sign-in/sign-in.screen';

export type AuthParamList = {
  SignIn: undefined;
  CodeEntry: { email: string };
  OrganisationCreation: { email: string; code: string };
};

export const authScreens: StackScreens<AuthParamList> = {
  SignIn: SignInScreen,
  CodeEntry: CodeEntryScreen,
  OrganisationCreation: OrganisationCreationScreen,
};
