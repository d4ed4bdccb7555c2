export { type AuthParamList, authScreens } from './auth.routes';
export { SessionProvider } from './components/session-provider.component';
export { useCurrentUser, useSession } from './session.context';
export {
  currentUserLoaded,
  sessionSlice,
  signedOut,
} from './store/session.slice';
