import type { KeyValueStorage } from '@/services/keyValueStorage';

export function createMemoryStorage(entries: Iterable<[string, string]> = []): KeyValueStorage {
  const values = new Map(entries);
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}
