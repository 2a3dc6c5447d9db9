import type {KeyValueStorage} from '@/services/keyValueStorage';

/** Android stores a larger value, and then cannot read it. */
const MAX_READABLE_LENGTH = 2_000_000;

export function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    async getItem(key) {
      const value = valuesByKey.get(key) ?? null;
      if (value && value.length > MAX_READABLE_LENGTH) {
        throw new Error(`value of key ${key} exceeds ${MAX_READABLE_LENGTH} characters`);
      }
      return value;
    },
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}
