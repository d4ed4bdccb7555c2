import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useDispatch } from 'react-redux';
import { createApiClient } from '../../../core/api-client';
import { ApiContext } from '../../../core/api.context';
import { queryKeys } from '../../../core/query-keys';
import { usePlatform } from '../../../platform/platform.context';
import { TimezoneContext } from '../../../shared/i18n/timezone.context';
import { useAppSelector } from '../../../store/hooks';
import { getCurrentUser, revokeSession } from '../auth.repository';
import { SessionContext, type SessionValue } from '../session.context';
import { currentUserLoaded, signedOut } from '../store/session.slice';
import { useStoredToken } from '../use-stored-token.hook';

/** How soon a change of role or time zone reaches an app that stays in the foreground. */
const USER_REFRESH_INTERVAL_MS = 60_000;

interface SessionProviderProps {
  apiBaseUrl: string;
  children: ReactNode;
}

/** Provides the session, the API client that carries its token, and the organisation's time zone. */
export function SessionProvider({
  apiBaseUrl,
  children,
}: SessionProviderProps): ReactElement | null {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { device, files, photoCache } = usePlatform();
  const user = useAppSelector(state => state.session.user);
  const { token: storedToken, saveToken, deleteToken } = useStoredToken();
  const [rejectedToken, setRejectedToken] = useState<string>();
  const isTokenLoaded = storedToken !== undefined;
  // The iOS keychain outlives an uninstall, so a token counts only together with a stored user.
  const token =
    user && storedToken && storedToken !== rejectedToken ? storedToken : null;

  const connection = useMemo(() => {
    const onUnauthenticated = (): void =>
      setRejectedToken(previous => token ?? previous);
    return {
      baseUrl: apiBaseUrl,
      token,
      client: createApiClient({
        baseUrl: apiBaseUrl,
        token,
        onUnauthenticated,
      }),
    };
  }, [apiBaseUrl, token]);

  const eraseSession = useCallback(async () => {
    dispatch(signedOut());
    queryClient.clear();
    await Promise.all([
      deleteToken(),
      photoCache.clearPhotos(),
      files.deleteTemporaryFiles(),
    ]);
  }, [dispatch, queryClient, deleteToken, photoCache, files]);

  // Only a driver keeps the screens after the session ends, to finish the cached trip.
  const mustEraseSession =
    isTokenLoaded && user !== null && token === null && user.role !== 'driver';
  useEffect(() => {
    if (mustEraseSession) {
      void eraseSession();
    }
  }, [mustEraseSession, eraseSession]);

  const { data: loadedUser } = useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: () => getCurrentUser(connection.client),
    enabled: token !== null,
    refetchInterval: USER_REFRESH_INTERVAL_MS,
  });
  useEffect(() => {
    if (loadedUser && token) {
      dispatch(currentUserLoaded(loadedUser));
    }
  }, [loadedUser, token, dispatch]);

  const session = useMemo<SessionValue>(
    () => ({
      user,
      isAuthenticated: token !== null,
      signIn: async newToken => {
        const newUser = await getCurrentUser(
          createApiClient({ baseUrl: apiBaseUrl, token: newToken }),
        );
        if (newUser.id !== user?.id) {
          await eraseSession();
        }
        await saveToken(newToken);
        queryClient.setQueryData(queryKeys.currentUser, newUser);
        dispatch(currentUserLoaded(newUser));
      },
      signOut: async () => {
        // Sign-out works offline. The server's session then ends when it expires.
        revokeSession(connection.client).catch(() => undefined);
        await eraseSession();
      },
    }),
    [
      user,
      token,
      apiBaseUrl,
      connection,
      dispatch,
      queryClient,
      eraseSession,
      saveToken,
    ],
  );

  if (!isTokenLoaded) {
    return null;
  }
  return (
    <ApiContext value={connection}>
      <SessionContext value={session}>
        <TimezoneContext
          value={user?.organisation.timezone ?? device.getTimezone()}
        >
          {children}
        </TimezoneContext>
      </SessionContext>
    </ApiContext>
  );
}
