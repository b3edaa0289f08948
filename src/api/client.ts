import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { Services } from '@/services/services';

import { describeApiError } from './apiError';
import type { TokenManager } from './tokenManager';

const REQUEST_TIMEOUT_MS = 30_000;
/** A photo of 300 kB takes over a minute on a 2G connection. */
export const PHOTO_TIMEOUT_MS = 120_000;

type HttpServices = Pick<Services, 'apiBaseUrl' | 'httpAdapter'>;

export function createPublicClient({ apiBaseUrl, httpAdapter }: HttpServices): AxiosInstance {
  return create({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });
}

/** Sends the access token. After a 401 it refreshes the token and repeats the request once. */
export function createAuthorizedClient(
  services: HttpServices,
  tokens: TokenManager,
): AxiosInstance {
  const client = createPublicClient(services);
  const retryClient = createPublicClient(services);

  client.interceptors.request.use(async (config) => {
    config.headers.Authorization = `Bearer ${await tokens.getAccessToken()}`;
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || describeApiError(error).status !== 401) throw error;
    const authorization = error.config?.headers.Authorization;
    // Without the header, the failed request was the refresh that precedes a request.
    if (!error.config || typeof authorization !== 'string') throw error;

    tokens.invalidateAccessToken(authorization.replace('Bearer ', ''));
    error.config.headers.Authorization = `Bearer ${await tokens.getAccessToken()}`;
    return retryClient.request(error.config);
  });

  return client;
}
