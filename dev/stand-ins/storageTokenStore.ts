import type {KeyValueStorage} from '@/services/keyValueStorage';
import type {TokenStore} from '@/services/tokenStore';

const SESSION_KEY = 'keychain';

export function createStorageTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    readSession: async () => JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null'),
    writeSession: session => storage.setItem(SESSION_KEY, JSON.stringify(session)),
    clearSession: () => storage.removeItem(SESSION_KEY),
  };
}
