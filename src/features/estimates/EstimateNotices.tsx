import type { ReactNode } from 'react';

import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeEstimates } from '@/lib/estimates';
import { Notice } from '@/ui/Notice';

import { useEstimateTexts } from './useEstimateTexts';

interface EstimateNoticesProps {
  estimates: RecipeEstimates;
  onEditRecipe: () => void;
  onOpenStorage: () => void;
}

/** The reason for each unavailable or incomplete figure, with the action that fixes it. */
export function EstimateNotices({
  estimates: { waterActivity, ph, shelfLife },
  onEditRecipe,
  onOpenStorage,
}: EstimateNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { joinLineNames } = useEstimateTexts();
  const getNames = useIngredientNames();
  const names = joinLineNames(waterActivity.excludedLines, (line) => getNames(line).name);
  const editAction = { label: t('estimates.editRecipe'), onPress: onEditRecipe };
  const storageAction = { label: t('estimates.shelfLife.setStorage'), onPress: onOpenStorage };

  return (
    <>
      {waterActivity.status !== 'ok' && (
        <Notice
          title={t('estimates.aw.unavailable')}
          message={t(`estimates.aw.${waterActivity.status}`, { names })}
          action={editAction}
        />
      )}
      {waterActivity.status === 'ok' && waterActivity.excludedLines.length > 0 && (
        <Notice
          message={t('estimates.aw.excluded', { names })}
          action={{ label: t('estimates.aw.addValues'), onPress: onEditRecipe }}
        />
      )}
      {ph === null && (
        <Notice
          title={t('estimates.ph.unavailable')}
          message={t('estimates.ph.no_values')}
          action={editAction}
        />
      )}
      {shelfLife.status !== 'ok' && (
        <Notice
          title={t('estimates.shelfLife.unavailable')}
          message={t(`estimates.shelfLife.${shelfLife.status}`)}
          action={shelfLife.status === 'no_aw' ? undefined : storageAction}
        />
      )}
    </>
  );
}
