import type { ReactNode } from 'react';

import { useIngredients } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { resolveComposition } from '@/lib/composition';
import type { RecipeLine } from '@/lib/recipe';
import { assessWaterActivity } from '@/lib/waterActivity';
import { Badge } from '@/ui/Badge';
import { STATUS_ICONS } from '@/ui/tones';

import { BAND_TONES } from './bandTones';
import { useEstimateTexts } from './useEstimateTexts';

/** The aW indicator of a list card. It is absent until the ingredients are downloaded. */
export function WaterActivityBadge({ lines }: { lines: readonly RecipeLine[] }): ReactNode {
  const { t } = useTranslation();
  const { describeBand, formatAw } = useEstimateTexts();
  const ingredients = useIngredients();
  if (ingredients.status !== 'ready') return null;

  const result = assessWaterActivity(resolveComposition(lines, ingredients.byId));
  if (result.status !== 'ok') return <Badge label={t('estimates.aw.unavailable')} />;

  const tone = BAND_TONES[result.band];
  const label = `aW ${formatAw(result.aw)} · ${describeBand(result)}`;
  return <Badge tone={tone} icon={STATUS_ICONS[tone]} label={label} />;
}
