import type { ReactNode } from 'react';

import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeLine } from '@/lib/recipe';
import { Notice } from '@/ui/Notice';

import { useEstimateTexts } from '../useEstimateTexts';

interface UncheckedLinesNoticeProps {
  lines: readonly RecipeLine[];
  onEditRecipe?: () => void;
}

/** Names the preservative lines that the limit check cannot count; absent without any. */
export function UncheckedLinesNotice({
  lines,
  onEditRecipe,
}: UncheckedLinesNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { describeUncheckedLines } = useEstimateTexts();
  const getNames = useIngredientNames();
  if (lines.length === 0) return null;

  return (
    <Notice
      testID="unchecked-preservatives"
      tone="warning"
      message={describeUncheckedLines(lines, (line) => getNames(line).name)}
      action={onEditRecipe && { label: t('estimates.editRecipe'), onPress: onEditRecipe }}
    />
  );
}
