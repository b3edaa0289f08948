import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';
import type { Language } from '@/lib/preferences';
import {
  isViolation,
  roundAgainstLimit,
  type GroupCheck,
  type PreservativeCheck,
} from '@/lib/preservativeCheck';
import { formatStandardName, getCategoryName } from '@/lib/standardLookup';

function describeGroupViolation(
  group: GroupCheck,
  t: TFunction,
  { formatNumber }: Formatter,
  language: Language,
): string[] {
  const { entry, limitPpm } = group;
  if (!entry) return [];

  const standard = formatStandardName(entry);
  const names = group.preservatives.map(({ nameEn }) => nameEn).join(' + ');
  if (entry.status === 'not_permitted') {
    const category = getCategoryName(entry, language);
    return [t('estimates.preservative.notPermitted', { standard, names, category })];
  }
  if (limitPpm === null) return [];

  const ppm = roundAgainstLimit(group.ppm, limitPpm);
  const acidPpm = roundAgainstLimit(group.acidPpm, limitPpm);
  const values = {
    standard,
    names,
    ppm: formatNumber(ppm),
    acidPpm: formatNumber(acidPpm),
    limit: formatNumber(limitPpm),
  };
  if (ppm > limitPpm) return [t('estimates.preservative.overByWeight', values)];
  return acidPpm > limitPpm ? [t('estimates.preservative.overAsAcid', values)] : [];
}

/** At least one sentence if the check failed, otherwise none. */
export function describeViolations(
  check: PreservativeCheck,
  t: TFunction,
  formatter: Formatter,
  language: Language,
): string[] {
  if (!isViolation(check.status)) return [];

  const sentences = check.groups.flatMap((group) =>
    describeGroupViolation(group, t, formatter, language),
  );
  if (sentences.length > 0) return sentences;

  const entry = check.groups[0]?.entry;
  return [
    t('estimates.preservative.overCombined', {
      standard: entry ? formatStandardName(entry) : '',
      percent: formatter.formatNumber(roundAgainstLimit(check.limitRatio * 100, 100)),
    }),
  ];
}
