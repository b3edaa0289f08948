import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { getAdapter, type AxiosAdapter } from 'axios';

import { createAuthorizedClient, createPublicClient } from '@/api/client';
import { createLiveUpdates } from '@/api/liveUpdates';
import { createTokenManager, type TokenPair } from '@/api/tokenManager';
import { openSocket } from '@/services/device/openSocket';
import type { Services } from '@/services/services';
import { createPriceStore } from '@/state/priceStore';
import { createRecipeStore } from '@/state/recipeStore';
import { createSyncEngine } from '@/sync/syncEngine';
import { createTestServices } from '@test/services/createTestServices';

// gunicorn closes an idle connection after 2 seconds, which would race with its reuse.
const httpAgent = new Agent({ keepAlive: false });

export const sendOverHttp: AxiosAdapter = (config) =>
  getAdapter('http')({ ...config, httpAgent, proxy: false });

/** In-memory storage with real HTTP and real sockets. */
export function createClientServices(apiBaseUrl: string) {
  const real = { httpAdapter: sendOverHttp, openSocket, now: Date.now, createId: randomUUID };
  return { ...createTestServices(), ...real, apiBaseUrl };
}

/** One run of the app's sync stack, composed as in createUserRuntime. Nothing is started. */
export function createClient(services: Services) {
  const storage = services.openStorage('user');
  const sessionEndReasons: string[] = [];
  const tokens = createTokenManager({
    ...services,
    userId: 'user',
    publicClient: createPublicClient(services),
    onRole: () => undefined,
    onSessionEnd: (reason) => sessionEndReasons.push(reason),
  });
  const api = createAuthorizedClient(services, tokens);
  const recipes = createRecipeStore({ ...services, storage });
  const prices = createPriceStore({ ...services, storage });
  const liveUpdates = createLiveUpdates(services, tokens);
  const stores = { recipes: recipes.records, prices: prices.records };
  const sync = createSyncEngine({ api, storage, stores, services, liveUpdates });
  return { api, tokens, recipes, prices, liveUpdates, sync, sessionEndReasons };
}

export async function signInClient(apiBaseUrl: string, tokenPair: TokenPair) {
  const client = createClient(createClientServices(apiBaseUrl));
  await client.tokens.setTokens(tokenPair);
  return client;
}
