import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/lib/preferences';

import * as en from './en';
import * as my from './my';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, my: { translation: my } },
    initAsync: false,
    // Translations render as React Native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
