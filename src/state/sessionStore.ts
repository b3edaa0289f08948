import type { StoreApi } from 'zustand/vanilla';

import type { SessionEndReason } from '@/api/tokenManager';
import type { Profile } from '@/api/types';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createBestEffortStore } from './persistedStore';

export interface Session {
  /** Null while signed out. */
  profile: Profile | null;
  /** Why the previous session ended, unless the user signed out. */
  endReason: SessionEndReason | null;
}

export function createSessionStore(deviceStorage: KeyValueStorage): StoreApi<Session> {
  return createBestEffortStore<Session>(deviceStorage, 'session', {
    profile: null,
    endReason: null,
  });
}
