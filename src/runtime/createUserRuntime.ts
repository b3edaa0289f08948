import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createAuthorizedClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import type { TokenManager } from '@/api/tokenManager';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services, Unsubscribe } from '@/services/services';
import { subscribeToResume } from '@/services/subscribeToResume';
import { createPriceStore, type PriceStore } from '@/state/priceStore';
import { createRecipeStore, type RecipeStore } from '@/state/recipeStore';

/** The stores and clients of one signed-in user. */
export interface UserRuntime {
  userId: string;
  storage: KeyValueStorage;
  tokens: TokenManager;
  api: AxiosInstance;
  queryClient: QueryClient;
  recipes: RecipeStore;
  prices: PriceStore;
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
  const recordDependencies = { storage, now: services.now, createId: services.createId };
  const recipes = createRecipeStore(recordDependencies);
  const prices = createPriceStore(recordDependencies);

  return {
    userId,
    storage,
    tokens,
    api,
    queryClient,
    recipes,
    prices,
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
