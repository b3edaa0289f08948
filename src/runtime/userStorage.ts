import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';

export interface UserStorage extends KeyValueStorage {
  /** Deletes every value, and makes this handle ignore all later writes. */
  wipe(): void;
}

/** A download in flight or a toast's Undo can outlive the session, and must not write after it. */
export function openUserStorage(
  services: Pick<Services, 'openStorage'>,
  userId: string,
): UserStorage {
  const storage = services.openStorage(`user.${userId}`);
  let isWiped = false;

  function applyUnlessWiped(write: () => void): void {
    if (!isWiped) write();
  }

  return {
    getString: (key) => storage.getString(key),
    getAllKeys: () => storage.getAllKeys(),
    set: (key, value) => applyUnlessWiped(() => storage.set(key, value)),
    remove: (key) => applyUnlessWiped(() => storage.remove(key)),
    clearAll: () => applyUnlessWiped(() => storage.clearAll()),
    wipe() {
      isWiped = true;
      storage.clearAll();
    },
  };
}
