import type { AsyncKeyValueStorage, KeyValueStorage } from '@/services/storage';

export function createMemoryStorage(): KeyValueStorage & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    removeItem: (key) => void entries.delete(key),
  };
}

export interface AsyncMemoryStorage extends AsyncKeyValueStorage {
  entries: Map<string, string>;
  /** While locked, every call rejects, as a keychain's does before the first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createAsyncMemoryStorage(): AsyncMemoryStorage {
  const storage = createMemoryStorage();
  let isLocked = false;

  function getUnlockedStorage() {
    if (isLocked) throw new Error('Storage is locked');
    return storage;
  }

  return {
    entries: storage.entries,
    getItem: async (key) => getUnlockedStorage().getItem(key),
    setItem: async (key, value) => getUnlockedStorage().setItem(key, value),
    removeItem: async (key) => getUnlockedStorage().removeItem(key),
    setLocked(value) {
      isLocked = value;
    },
  };
}
