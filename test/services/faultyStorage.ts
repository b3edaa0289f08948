import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Accepts `writeLimit` writes and then refuses every write, as if the process had been killed. */
export function limitWrites(storage: KeyValueStorage, writeLimit: number): KeyValueStorage {
  let writeCount = 0;
  function countWrite() {
    if (++writeCount > writeLimit) throw new Error(`writeLimit of ${writeLimit} exceeded`);
  }
  return {
    ...storage,
    set: (key, value) => (countWrite(), storage.set(key, value)),
    remove: (key) => (countWrite(), storage.remove(key)),
  };
}

/** Makes the settings, the session and the secure store refuse every further write. */
export function refuseDeviceWrites(services) {
  function refuseWrite() {
    throw new Error('No space left on device');
  }
  services.openStorage('device').set = refuseWrite;
  services.secureStore.setItem = async () => refuseWrite();
  services.secureStore.deleteItem = async () => refuseWrite();
}
