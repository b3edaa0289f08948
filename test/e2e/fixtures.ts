/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from its pattern. */
import { test as base, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/lib/preferences';
import type { Settings } from '@/state/settingsStore';

import { createDevice, type Device } from './support/device';
import { createPhone } from './support/server';

export { expect } from '@playwright/test';
export { readSignInCode } from './support/server';
export type { Device };

export interface AppOptions {
  language: Language;
  /** Overrides the app's default settings. The theme follows Playwright's `colorScheme`. */
  settings: Partial<Settings>;
}

interface AppFixtures {
  t: TFunction;
  /** A number that has no account yet. */
  phone: string;
  /** Controls `page`. */
  device: Device;
  /** Opens another phone, with empty storage. */
  openDevice(): Promise<Device>;
}

function createSettings({ language, settings }: AppOptions): Settings {
  return { language, unitSystem: 'metric', digits: 'latin', theme: 'system', ...settings };
}

export const test = base.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  settings: [{}, { option: true }],
  baseURL: ({}, provide) => provide(process.env.E2E_PREVIEW_URL),
  t: ({ language }, provide) => provide(createI18n(language).t),
  phone: ({}, provide) => provide(createPhone()),
  device: [
    async ({ page, language, settings }, provide) => {
      page.on('pageerror', (error) => console.error('Uncaught in the app:', error));
      await provide(await createDevice(page, createSettings({ language, settings })));
    },
    { auto: true },
  ],
  openDevice: async ({ browser, language, settings }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return createDevice(await context.newPage(), createSettings({ language, settings }));
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
