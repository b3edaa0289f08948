import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const FORMAT_VERSION = 1;

type PersistedStorage = Pick<KeyValueStorage, 'getString' | 'set' | 'remove'>;

/** A store whose whole state is one storage value, written on each `setState`. For small state. */
export function createPersistedStore<State extends object>(
  storage: PersistedStorage,
  key: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => ({
        getItem: (name) => storage.getString(name) ?? null,
        setItem: (name, value) => storage.set(name, value),
        removeItem: (name) => storage.remove(name),
      })),
    }),
  );
}

/** A persisted store whose `setState` never throws: on a full disk the state stays in memory. */
export function createBestEffortStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
  onWriteError?: () => void,
): StoreApi<State> {
  const lenientStorage: PersistedStorage = {
    getString: (name) => storage.getString(name),
    remove: (name) => storage.remove(name),
    set(name, value) {
      try {
        storage.set(name, value);
      } catch {
        // The next change writes the whole state again.
        onWriteError?.();
      }
    },
  };
  return createPersistedStore(lenientStorage, key, initialState);
}
