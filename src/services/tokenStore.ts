import type {Session} from '@tramline/domain';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'com.tramline.tennis.session';

export interface TokenStore {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export const keychainTokenStore: TokenStore = {
  async readSession() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async writeSession(session) {
    const result = await setGenericPassword(session.profileId, JSON.stringify(session), {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`keychain refused the write to service ${KEYCHAIN_SERVICE}`);
    }
  },

  async clearSession() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
