import { AxiosError } from 'axios';

import { limitWrites } from '@test/services/faultyStorage';

import { createClient, createClientServices, sendOverHttp } from '../support/client';
import { resignToken } from '../support/tokens';

const DAY_MS = 86_400_000;

/**
 * A phone whose requests wait in `exchanges` until the simulation delivers or drops them.
 * Its storage outlives `restart`; its memory and its requests in flight do not.
 */
export async function createSimulatedDevice({ apiUrl, tokenPair, random, address, clock }) {
  const services = { ...createClientServices(apiUrl), createId: random.drawId };
  // In the background the engine starts no retry, so only the simulation starts a sync.
  services.appState.isForeground = () => false;
  const disk = services.storage;
  let storage = disk;
  let clockOffsetMs = 0;
  let stopEngine;

  const device = {
    client: undefined,
    exchanges: [],
    sentPushes: [],
    openedRecipe: undefined,
    hasCrashed: false,
    restart,
    skewClock: () => (clockOffsetMs = (random.drawInteger(21) - 10) * DAY_MS),
    crashAfterWrites: (writeCount) => (storage = limitWrites(disk, writeCount)),
    stop: () => stopEngine?.(),
  };

  function holdRequest(config) {
    // Each device has its own flood limit, as it would behind a proxy.
    config.headers.set('X-Forwarded-For', address);
    return new Promise((resolve, reject) => {
      let response;
      device.exchanges.push({
        isDelivered: () => response !== undefined,
        async deliverRequest({ isTokenExpired = false } = {}) {
          const headers = config.headers.concat();
          const token = headers.Authorization?.replace('Bearer ', '');
          if (token && isTokenExpired) headers.Authorization = `Bearer ${resignToken(token, 1)}`;
          if (config.url === '/sync/push') device.sentPushes.push(config);
          response = sendOverHttp({ ...config, headers });
          await response.catch(assertExpectedError);
        },
        deliverResponse: () => response.then(resolve, reject),
        drop() {
          // A request that the phone gave up on can still reach the server later.
          if (config.url === '/sync/push') device.sentPushes.push(config);
          reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
        },
      });
    });
  }

  function applyWrite(operation) {
    try {
      operation();
    } catch (error) {
      device.hasCrashed = true;
      throw error;
    }
  }

  function restart() {
    stopEngine?.();
    Object.assign(device, { exchanges: [], hasCrashed: false });
    storage = disk;
    const crashingStorage = {
      ...disk,
      set: (key, value) => applyWrite(() => storage.set(key, value)),
      remove: (key) => applyWrite(() => storage.remove(key)),
    };
    const now = () => clock.nowMs + clockOffsetMs;
    device.client = createClient({
      ...services,
      httpAdapter: holdRequest,
      storage: crashingStorage,
      now,
    });
    stopEngine = device.client.sync.start();
  }

  await createClient(services).tokens.setTokens(tokenPair);
  device.skewClock();
  restart();
  return device;
}

/** The only error that the simulated faults may cause on the server is the expired token's 401. */
export function assertExpectedError(error) {
  if (error.response?.status !== 401) throw error;
}
