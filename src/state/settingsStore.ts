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

type UpdateResult = 'stored' | 'storage_full';

export interface SettingsStore extends StoreApi<Settings> {
  /** After `storage_full`, `changes` still apply until the app closes. */
  update(changes: Partial<Settings>): UpdateResult;
}

const DEFAULT_SETTINGS: Settings = {
  language: 'my',
  unitSystem: 'metric',
  digits: 'latin',
  theme: 'system',
};

export function createSettingsStore(deviceStorage: KeyValueStorage): SettingsStore {
  let result: UpdateResult;
  const state = createBestEffortStore(deviceStorage, 'settings', DEFAULT_SETTINGS, () => {
    result = 'storage_full';
  });

  return {
    ...state,
    update(changes) {
      result = 'stored';
      state.setState(changes);
      return result;
    },
  };
}
