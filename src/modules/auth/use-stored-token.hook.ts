import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform.context';

interface StoredToken {
  /** Undefined until the keychain has been read. */
  token: string | null | undefined;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export function useStoredToken(): StoredToken {
  const { tokenStore } = usePlatform();
  const [token, setToken] = useState<string | null>();

  useEffect(() => {
    tokenStore.readToken().then(setToken, () => setToken(null));
  }, [tokenStore]);

  const saveToken = useCallback(
    async (newToken: string) => {
      await tokenStore.saveToken(newToken);
      setToken(newToken);
    },
    [tokenStore],
  );
  const deleteToken = useCallback(() => {
    setToken(null);
    return tokenStore.deleteToken();
  }, [tokenStore]);

  return { token, saveToken, deleteToken };
}
