import type { i18n as I18n } from 'i18next';

import { createFormatter, type Formatter } from '@/lib/format';
import { useAppRuntime, useSettings } from '@/runtime/hooks';
import type { Settings } from '@/state/settingsStore';

// A 200-line recipe mounts hundreds of callers, and translating the unit labels for each is slow.
const formattersBySettings = new Map<string, Formatter>();

function getFormatter(i18n: I18n, { language, digits, unitSystem }: Settings): Formatter {
  const key = `${language}:${digits}:${unitSystem}`;
  const formatter =
    formattersBySettings.get(key) ??
    createFormatter({
      digits,
      unitSystem,
      unitLabels: i18n.t('common.unit', { lng: language, returnObjects: true }),
    });
  formattersBySettings.set(key, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  return getFormatter(useAppRuntime().i18n, useSettings());
}
