import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createBestEffortStore } from './persistedStore';

/** The accounts whose data is on this device: the signed-in one, and those whose session expired. */
export interface LocalAccountStore {
  /** `phone` is in E.164 form. */
  getUserId(phone: string): string | undefined;
  /** An undefined `userId` removes `phone` from the device. */
  setUserId(phone: string, userId: string | undefined): void;
}

export function createLocalAccountStore(deviceStorage: KeyValueStorage): LocalAccountStore {
  const state = createBestEffortStore<{ userIdsByPhone: Record<string, string | undefined> }>(
    deviceStorage,
    'local-accounts',
    { userIdsByPhone: {} },
  );

  return {
    getUserId: (phone) => state.getState().userIdsByPhone[phone],
    setUserId(phone, userId) {
      state.setState(({ userIdsByPhone }) => ({
        userIdsByPhone: { ...userIdsByPhone, [phone]: userId },
      }));
    },
  };
}
