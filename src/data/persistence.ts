import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import type {KeyValueStorage} from '@/services/keyValueStorage';

/** Raise this with a redux-persist migration whenever the shape of a stored slice changes. */
const STORAGE_FORMAT_VERSION = 1;

export interface PersistedSlice<State> {
  reducer: Reducer<State>;
  /** Rejects if the stored state could not be read. */
  waitForRead(): Promise<unknown>;
  /** Rejects if the latest write failed. redux-persist's own `flush` resolves even then. */
  waitForWrite(): Promise<unknown>;
}

/** Stores a slice under a key of its own, so that no other slice can damage it. */
export function persistSlice<State>(
  slice: {name: string; reducer: Reducer<State>},
  storage: KeyValueStorage,
): PersistedSlice<State> {
  let read: Promise<string | null> = Promise.resolve(null);
  let write: Promise<void> = Promise.resolve();

  const guardedStorage: KeyValueStorage = {
    getItem(key) {
      read = storage.getItem(key);
      return read;
    },
    setItem(key, value) {
      // Writes run in order, and only after a successful read: after a failed one, redux-persist
      // would replace the stored state with the initial state.
      const writeValue = (): Promise<void> => read.then(() => storage.setItem(key, value));
      write = write.then(writeValue, writeValue);
      return write;
    },
    removeItem: key => storage.removeItem(key),
  };

  // With a timeout, a slow read would count as an empty one.
  const config = {
    key: slice.name,
    version: STORAGE_FORMAT_VERSION,
    storage: guardedStorage,
    timeout: 0,
  };
  return {
    reducer: persistReducer(config, slice.reducer) as Reducer<State>,
    waitForRead: () => read,
    waitForWrite: () => write,
  };
}

/** Treats an unreadable value as absent, for state that the server can supply again. */
export function ignoreReadFailures(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key).catch(() => null),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
