import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStore } from '../token-store';

const service = 'daylift.session';

export const tokenStore: TokenStore = {
  readToken: async () => {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  saveToken: async token => {
    const result = await setGenericPassword('token', token, {
      service,
      // Positions upload while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${service}`);
    }
  },
  deleteToken: async () => {
    await resetGenericPassword({ service });
  },
};
