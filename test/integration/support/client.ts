import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { getAdapter, type AxiosAdapter } from 'axios';

import { createAuthorizedClient, createPublicClient } from '@/api/client';
import { createLiveUpdates } from '@/api/liveUpdates';
import { createTokenManager, type TokenPair } from '@/api/tokenManager';
import { openSocket } from '@/services/device/openSocket';
import { createPriceStore } from '@/state/priceStore';
import { createRecipeStore } from '@/state/recipeStore';
import { createSyncEngine } from '@/sync/syncEngine';
import { createMemoryStorage } from '@test/services/memoryStorage';

// gunicorn closes an idle connection after 2 seconds, which would race with its reuse.
const httpAgent = new Agent({ keepAlive: false });

export const sendOverHttp: AxiosAdapter = (config) =>
  getAdapter('http')({ ...config, httpAgent, proxy: false });

/** Real HTTP and real sockets, with storage in memory and a network that never changes. */
export function createClientServices(apiBaseUrl: string) {
  const secrets = new Map<string, string>();
  const storage = createMemoryStorage();
  const subscribe = () => () => undefined;
  return {
    apiBaseUrl,
    httpAdapter: sendOverHttp,
    openSocket,
    now: Date.now,
    createId: (): string => randomUUID(),
    storage,
    secureStore: {
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
      deleteItem: async (key: string) => void secrets.delete(key),
    },
    network: { isOnline: () => true, subscribe },
    appState: { isForeground: () => true, subscribe },
  };
}

/** One run of the app's sync stack, composed as in createUserRuntime. Nothing is started. */
export function createClient(services: ReturnType<typeof createClientServices>) {
  const { storage } = services;
  const tokens = createTokenManager({
    ...services,
    userId: 'user',
    isOnline: () => true,
    publicClient: createPublicClient(services),
    onRole: () => undefined,
    onSessionEnd: () => undefined,
  });
  const api = createAuthorizedClient(services, tokens);
  const recipes = createRecipeStore(services);
  const prices = createPriceStore(services);
  const liveUpdates = createLiveUpdates(services, tokens);
  const stores = { recipes: recipes.records, prices: prices.records };
  const sync = createSyncEngine({ api, storage, stores, services, liveUpdates });
  return { api, tokens, recipes, prices, liveUpdates, sync };
}

export async function signInClient(apiBaseUrl: string, tokenPair: TokenPair) {
  const client = createClient(createClientServices(apiBaseUrl));
  await client.tokens.setTokens(tokenPair);
  return client;
}
