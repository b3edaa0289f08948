import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import {
  ASSUMED_BAKING_LOSS_PCT,
  calculateMaxDoseG,
  roundAgainstLimit,
  type PreservativeCheck,
} from '@/lib/preservativeCheck';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import type { Preservative, ReferenceData } from '@/lib/referenceData';
import { CODEX, findStandardEntry, getLimitPpm } from '@/lib/standardLookup';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { useEstimateTexts } from '../useEstimateTexts';

interface DoseDetailsProps {
  recipe: RecipeContent;
  preservative: Preservative;
  check: PreservativeCheck;
  data: ReferenceData;
  onUseMaxDose: (doseG: number) => void;
}

export function DoseDetails({
  recipe,
  preservative,
  check,
  data,
  onUseMaxDose,
}: DoseDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatWeight } = useFormatter();
  const { formatPpm } = useEstimateTexts();
  const { bakingLossPct, lines, productType } = recipe;
  const maxDoseG = calculateMaxDoseG(recipe, preservative, data);
  const codexLimitPpm = getLimitPpm(
    findStandardEntry(data.standards, CODEX, preservative, productType),
  );

  const isLossSaved = bakingLossPct !== undefined;
  const loss = formatPercent(bakingLossPct ?? ASSUMED_BAKING_LOSS_PCT);
  const acidBasis = isLossSaved
    ? t('estimates.preservative.afterLoss', { loss })
    : t('estimates.preservative.beforeBaking');

  return (
    <ListGroup testID="dose-details">
      {maxDoseG === 0 && <ListRow title={t('estimates.preservative.noRoom')} />}
      {maxDoseG !== null && maxDoseG > 0 && (
        <ListRow
          title={t('estimates.preservative.maxDose', { weight: formatWeight(maxDoseG, 'g') })}
          subtitle={isLossSaved ? undefined : t('estimates.preservative.assumedLoss', { loss })}
          trailing={
            <Button
              variant="accent"
              size="small"
              label={t('estimates.preservative.useMax')}
              onPress={() => onUseMaxDose(maxDoseG)}
            />
          }
        />
      )}
      {check.groups.map(({ group, acidPpm, limitPpm }) => (
        <ListRow
          key={group}
          title={t(`estimates.preservative.asAcid.${group}`)}
          subtitle={acidBasis}
          value={formatPpm(roundAgainstLimit(acidPpm, limitPpm))}
          valueTone="default"
        />
      ))}
      <ListRow
        title={t('estimates.preservative.batchWeight')}
        value={formatWeight(calculateTotalWeight(lines))}
        valueTone="default"
      />
      {codexLimitPpm !== null && (
        <ListRow
          title={t('estimates.preservative.codex')}
          subtitle={t('estimates.preservative.codexNote')}
          value={formatPpm(codexLimitPpm)}
          valueTone="default"
        />
      )}
    </ListGroup>
  );
}
