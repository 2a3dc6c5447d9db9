import type {Services} from '@/services';
import {createHttpTransport} from '@/services/apiTransport';
import type {Connectivity} from '@/services/connectivity';
import type {KeyValueStorage} from '@/services/keyValueStorage';
import {createFakePushService} from '../stand-ins/fakePushService';
import {createStorageTokenStore} from '../stand-ins/storageTokenStore';
import {browserPhotoPicker} from './browserPhotoPicker';

const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, {signal: controller.signal});
    window.addEventListener('offline', reportState, {signal: controller.signal});
    reportState();
    return () => controller.abort();
  },
};

export const browserServices: Services = {
  transport: createHttpTransport('/api'),
  apiImages: {
    buildSource: (path, accessToken) => ({uri: `/api${path}?accessToken=${accessToken}`}),
  },
  connectivity,
  storage,
  tokenStore: createStorageTokenStore(storage),
  photoPicker: browserPhotoPicker,
  push: createFakePushService(),
  sharing: {shareText: text => navigator.clipboard.writeText(text)},
};
