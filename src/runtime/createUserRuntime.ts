import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createAuthorizedClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import type { TokenManager } from '@/api/tokenManager';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services, Unsubscribe } from '@/services/services';
import { subscribeToResume } from '@/services/subscribeToResume';

/** The stores and clients of one signed-in user. */
export interface UserRuntime {
  userId: string;
  storage: KeyValueStorage;
  tokens: TokenManager;
  api: AxiosInstance;
  queryClient: QueryClient;
  /** Starts the background work, and returns the function that stops it. */
  start(): Unsubscribe;
  /** Deletes everything that this phone holds for the user. */
  wipe(): void;
}

export function createUserRuntime(
  services: Services,
  userId: string,
  tokens: TokenManager,
): UserRuntime {
  const storage = services.openStorage(`user.${userId}`);
  const api = createAuthorizedClient(services, tokens);
  const queryClient = createQueryClient();

  return {
    userId,
    storage,
    tokens,
    api,
    queryClient,
    start() {
      const stopFunctions = [
        subscribeToResume(services, () => void queryClient.invalidateQueries()),
        () => queryClient.clear(),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
    wipe() {
      storage.clearAll();
    },
  };
}
