import type { AxiosInstance } from 'axios';
import { jwtDecode } from 'jwt-decode';

import type { SecureStore } from '@/services/services';

import { describeApiError } from './apiError';
import type { Profile } from './types';

const MAX_READ_FAILURE_COUNT = 5;

export type SessionEndReason = 'expired' | 'account_deleted';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface TokenManager {
  /** Refreshes first when needed; concurrent callers share one refresh request. */
  getAccessToken(): Promise<string>;
  /** Discards `accessToken`, which the server refused, unless it was already replaced. */
  invalidateAccessToken(accessToken: string): void;
  setTokens(tokens: TokenPair): Promise<void>;
  /** Deletes both tokens for good, and returns the refresh token so that it can be revoked. */
  clearTokens(): Promise<string | null>;
}

interface TokenManagerOptions {
  userId: string;
  publicClient: AxiosInstance;
  secureStore: SecureStore;
  now(): number;
  isOnline(): boolean;
  onRole(role: Profile['role']): void;
  onSessionEnd(reason: SessionEndReason): void;
}

export function createTokenManager(options: TokenManagerOptions): TokenManager {
  const { publicClient, secureStore, now } = options;
  const storageKey = `refreshToken.${options.userId}`;
  let access: { token: string; expiresAt: number } | null = null;
  /** The refresh token whose write failed. It is used only while the secure store has none. */
  let unsavedRefreshToken: string | null = null;
  let refreshInFlight: Promise<string> | null = null;
  let isCleared = false;
  let readFailureCount = 0;

  function assertNotCleared(): void {
    if (isCleared) throw new Error(`The session of user ${options.userId} has ended.`);
  }

  async function setTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    assertNotCleared();
    // Decoding comes first, so that a body that is not the API's never replaces the stored token.
    const { exp, role } = jwtDecode<{ exp: number; role: Profile['role'] }>(accessToken);
    try {
      await secureStore.setItem(storageKey, refreshToken);
    } catch {
      // The disk is full. A stored token stays valid for as long as its successor is unused.
      unsavedRefreshToken = refreshToken;
    }
    // A new token looks expired only when the phone's clock is ahead; a 401 then marks its expiry.
    access = { token: accessToken, expiresAt: exp * 1000 > now() ? exp * 1000 : Infinity };
    options.onRole(role);
  }

  /**
   * Android's keystore can fail briefly or for good. After repeated failures the token counts as
   * missing, so that a new sign-in restores sync. Offline, that would only lock the user out.
   */
  async function getRefreshToken(): Promise<string | null> {
    try {
      const refreshToken = await secureStore.getItem(storageKey);
      readFailureCount = 0;
      return refreshToken ?? unsavedRefreshToken;
    } catch (error) {
      if (++readFailureCount < MAX_READ_FAILURE_COUNT || !options.isOnline()) throw error;
      return unsavedRefreshToken;
    }
  }

  async function refreshTokens(): Promise<string> {
    const refreshToken = await getRefreshToken();
    assertNotCleared();
    if (refreshToken === null) {
      options.onSessionEnd('expired');
      throw new Error(`The secure store has no value for ${storageKey}.`);
    }
    try {
      const { data } = await publicClient.post<TokenPair>('/auth/refresh', { refreshToken });
      await setTokens(data);
      return data.accessToken;
    } catch (error) {
      const { status, code } = describeApiError(error);
      if (status === 401 && !isCleared) {
        options.onSessionEnd(code === 'account_deleted' ? 'account_deleted' : 'expired');
      }
      throw error;
    }
  }

  return {
    setTokens,
    async getAccessToken() {
      assertNotCleared();
      if (access && access.expiresAt > now()) return access.token;
      refreshInFlight ??= refreshTokens().finally(() => (refreshInFlight = null));
      return refreshInFlight;
    },
    invalidateAccessToken(accessToken) {
      if (access?.token === accessToken) access = null;
    },
    async clearTokens() {
      isCleared = true;
      const refreshToken = await getRefreshToken().catch(() => null);
      // If the disk refuses the deletion, the caller must still be able to revoke the token.
      await secureStore.deleteItem(storageKey).catch(() => undefined);
      return refreshToken;
    },
  };
}
