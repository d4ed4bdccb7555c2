import { STORE_VERSION } from '../../src/store/migrations';
import { readData } from './client';
import type { ApiSession } from './sign-in';

/** What a phone stores after a sign-in. */
export interface Installation {
  token: string | null;
  /** AsyncStorage's entries, which are localStorage's in a browser. */
  storageEntries: Record<string, string>;
}

/** Without `session`, describes a new installation. */
export async function describeInstallation(
  session?: ApiSession,
): Promise<Installation> {
  if (!session) {
    return { token: null, storageEntries: {} };
  }
  const user = await readData(session.api.GET('/users/me'));
  // redux-persist serialises each slice, and then the whole state.
  const persistedState = JSON.stringify({
    session: JSON.stringify({ user }),
    _persist: JSON.stringify({ version: STORE_VERSION, rehydrated: true }),
  });
  return {
    token: session.token,
    storageEntries: { 'persist:daylift': persistedState },
  };
}
