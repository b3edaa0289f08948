import type { Page } from '@playwright/test';

import type { Settings } from '@/state/settingsStore';

import { startApiProxy } from './network';
import { createPhone, signInThroughApi, type AccountOptions } from './server';

const OFFLINE_KEY = 'e2e.isOffline';

/** The preview's MMKV and zustand's persist middleware store a value in this form. */
function createStoreEntry(key: string, state: object) {
  return { [`device\\${key}`]: JSON.stringify({ state, version: 1 }) };
}

/** Writes `entries` before the app's next start only, since the app changes them afterwards. */
export function seedLocalStorage(page: Page, entries: Record<string, string>) {
  return page.addInitScript(
    ({ marker, values }) => {
      if (window !== window.top || !location.host || localStorage.getItem(marker)) return;
      localStorage.setItem(marker, 'done');
      Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { marker: `e2e.seed.${crypto.randomUUID()}`, values: entries },
  );
}

export interface SignInOptions extends Partial<Omit<AccountOptions, 'language'>> {
  /** The route to open, or null to open none, so that data can be created first. */
  path?: string | null;
}

/** Makes `page` a phone with its own storage and its own connection to the API. */
export async function createDevice(page: Page, settings: Settings) {
  const proxy = await startApiProxy(process.env.E2E_API_URL!);
  page.once('close', proxy.close);
  await seedLocalStorage(page, createStoreEntry('settings', settings));
  await page.addInitScript(
    ({ apiUrl, offlineKey }) => {
      Object.assign(globalThis, { MONTSAYA_API_URL: apiUrl });
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.getItem(offlineKey) !== 'true',
      });
    },
    { apiUrl: proxy.url, offlineKey: OFFLINE_KEY },
  );

  async function setOnline(isOnline: boolean) {
    proxy.setConnected(isOnline);
    await page.evaluate(
      ({ offlineKey, isOffline }) => {
        localStorage.setItem(offlineKey, String(isOffline));
        window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
      },
      { offlineKey: OFFLINE_KEY, isOffline: !isOnline },
    );
  }

  /** Signs in without the sign-in screens: by default, as a new baker who accepted the disclaimer. */
  async function signIn({ path = '/', phone = createPhone(), ...options }: SignInOptions = {}) {
    const { api, profile, refreshToken } = await signInThroughApi({
      role: 'user',
      hasAcceptedDisclaimer: true,
      ...options,
      phone,
      language: settings.language,
    });
    await seedLocalStorage(page, {
      ...createStoreEntry('session', { profile, endReason: null }),
      [`refreshToken.${profile.id}`]: refreshToken,
    });
    if (path !== null) await page.goto(path);
    return { phone, profile, api };
  }

  return {
    page,
    /** The API's address as this device sees it, for `page.route`. */
    apiUrl: proxy.url,
    signIn,
    /** Airplane mode. It lasts across reloads. */
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** The phone has a network, but the server does not answer. */
    setApiReachable: proxy.setConnected,
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
