import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import {
  isViolation,
  roundAgainstLimit,
  type PreservativeCheck,
  type PreservativeStatus,
} from '@/lib/preservativeCheck';
import type { Preservative, StandardEntry } from '@/lib/referenceData';
import { formatStandardName, getCategoryName, getLimitPpm } from '@/lib/standardLookup';
import { useSettings } from '@/runtime/hooks';
import { ProgressBar } from '@/ui/ProgressBar';
import { ResultCard } from '@/ui/ResultCard';
import { Text } from '@/ui/Text';
import { STATUS_ICONS } from '@/ui/tones';

import { describeViolations } from '../violationTexts';

const ICONS = {
  none: undefined,
  within_limit: STATUS_ICONS.success,
  incomplete: STATUS_ICONS.warning,
  no_reference: STATUS_ICONS.warning,
  over_limit: STATUS_ICONS.danger,
  not_permitted: STATUS_ICONS.danger,
} satisfies Record<PreservativeStatus, unknown>;

interface DoseResultCardProps {
  check: PreservativeCheck;
  preservative: Preservative;
  /** The standard's entry for `preservative`, which is shown before an amount is typed. */
  entry: StandardEntry | null;
}

export function DoseResultCard({ check, preservative, entry }: DoseResultCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { language } = useSettings();
  const limitPpm = getLimitPpm(entry);
  const ppm = check.groups.find(({ group }) => group === preservative.group)?.ppm ?? 0;

  function getStatus(): PreservativeStatus {
    if (entry?.status === 'not_permitted') return 'not_permitted';
    return check.status === 'none' && entry === null ? 'no_reference' : check.status;
  }

  function describeEntry(): string {
    if (!entry) return t('estimates.preservative.noReference');
    const standard = formatStandardName(entry);
    if (limitPpm !== null) {
      const limit = formatter.formatNumber(limitPpm);
      return t('estimates.preservative.limit', { standard, limit });
    }
    if (entry.status === 'gmp') return t('estimates.preservative.gmp', { standard });
    const category = getCategoryName(entry, language);
    const names = preservative.nameEn;
    return t('estimates.preservative.notPermitted', { standard, category, names });
  }

  const status = getStatus();
  const violations = describeViolations(check, t, formatter, language);

  return (
    <ResultCard
      testID="dose-result"
      fill={isViolation(status) ? 'danger' : 'accent'}
      icon={ICONS[status]}
      label={t(`estimates.preservative.status.${status}`)}
      value={formatter.formatNumber(roundAgainstLimit(ppm, limitPpm))}
      unit="ppm"
    >
      {limitPpm !== null && <LimitBar limitRatio={check.limitRatio} />}
      {violations.length > 0 ? (
        <Text variant="note" role="alert">
          {violations.join(' ')}
        </Text>
      ) : (
        <Text variant="note">{describeEntry()}</Text>
      )}
    </ResultCard>
  );
}

/** The track is the limit, or the dose when that is larger; its empty part is then the excess. */
function LimitBar({ limitRatio }: { limitRatio: number }): ReactNode {
  const { t } = useTranslation();
  return limitRatio > 1 ? (
    <ProgressBar progress={1 / limitRatio} label={t('estimates.preservative.shareWithinLimit')} />
  ) : (
    <ProgressBar progress={limitRatio} label={t('estimates.preservative.limitUsed')} />
  );
}
