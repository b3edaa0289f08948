import { AxiosError } from 'axios';

import { createTestServices } from './createTestServices';

const countBytes = (text = '') => new TextEncoder().encode(text).length;

/**
 * Test services whose sync requests take the time that their bodies need at `link.bytesPerSecond`.
 * A request that exceeds its timeout fails as a plain network error. It needs Jest's fake timers.
 */
export function createSlowLinkServices() {
  const services = createTestServices();
  const link = { bytesPerSecond: Infinity };

  async function httpAdapter(config) {
    if (!config.url.startsWith('/sync/')) return services.httpAdapter(config);
    const deadline = Date.now() + config.timeout;

    async function transferBody(text) {
      const durationMs = (countBytes(text) / link.bytesPerSecond) * 1000;
      const remainingMs = deadline - Date.now();
      if (durationMs === 0) return;
      await new Promise((resolve) => setTimeout(resolve, Math.min(durationMs, remainingMs)));
      if (durationMs > remainingMs) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
    }

    await transferBody(config.data);
    const response = await services.httpAdapter(config);
    await transferBody(JSON.stringify(response.data));
    return response;
  }

  return { ...services, httpAdapter, link };
}
