import type { StoreApi } from 'zustand/vanilla';

import type { DigitScript, Language, UnitSystem } from '@/lib/preferences';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createBestEffortStore } from './persistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: Language;
  unitSystem: UnitSystem;
  digits: DigitScript;
  theme: (typeof THEME_PREFERENCES)[number];
}

export function createSettingsStore(deviceStorage: KeyValueStorage): StoreApi<Settings> {
  return createBestEffortStore<Settings>(deviceStorage, 'settings', {
    language: 'my',
    unitSystem: 'metric',
    digits: 'latin',
    theme: 'system',
  });
}
