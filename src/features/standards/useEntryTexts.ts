import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { LIMIT_DECIMALS, type StandardEntry } from '@/lib/referenceData';
import { getCategoryName, getLimitPpm } from '@/lib/standardLookup';
import { useSettings } from '@/runtime/hooks';

export interface EntryTexts {
  category: string;
  insNumbers: string | undefined;
  /** The limit without its unit. */
  maxUseGPerKg: string;
  /** The limit in g/kg, or the status if the entry has no limit. */
  maxUse: string;
  maxUsePpm: string | undefined;
  basis: string | null;
  note: string | null;
}

/** A Burmese text that an editor has not supplied falls back to the English one. */
export function useEntryTexts(entry: StandardEntry): EntryTexts {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { language } = useSettings();
  const isBurmese = language === 'my';
  const limitPpm = getLimitPpm(entry);
  const maxUseGPerKg = formatNumber(entry.maxUseGPerKg ?? 0, LIMIT_DECIMALS);

  return {
    category: getCategoryName(entry, language),
    insNumbers: entry.insNumbers.length > 0 ? `INS ${entry.insNumbers.join(', ')}` : undefined,
    maxUseGPerKg,
    maxUse:
      entry.status === 'limit' ? `${maxUseGPerKg} g/kg` : t(`standards.status.${entry.status}`),
    maxUsePpm: limitPpm === null ? undefined : `${formatNumber(limitPpm, 1)} ppm`,
    basis: (isBurmese && entry.basisMy) || entry.basis,
    note: (isBurmese && entry.noteMy) || entry.note,
  };
}
