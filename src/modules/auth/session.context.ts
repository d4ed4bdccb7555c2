import { createContext, useContext } from 'react';
import type { CurrentUser } from '../../core/api.generated';

export interface SessionValue {
  user: CurrentUser | null;
  /** False with a user when a driver's session has expired. */
  isAuthenticated: boolean;
  signIn: (token: string) => Promise<void>;
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<SessionValue | null>(null);

export function useSession(): SessionValue {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionProvider');
  }
  return session;
}

/** For screens that exist only while somebody is signed in. */
export function useCurrentUser(): CurrentUser {
  const { user } = useSession();
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
