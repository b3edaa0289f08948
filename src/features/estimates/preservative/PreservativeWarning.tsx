import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useReferenceData } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { checkPreservatives, isViolation } from '@/lib/preservativeCheck';
import type { RecipeContent } from '@/lib/recipe';
import { useSettings } from '@/runtime/hooks';
import { Notice } from '@/ui/Notice';

import { describeViolations } from '../violationTexts';
import { UncheckedLinesNotice } from './UncheckedLinesNotice';

interface PreservativeWarningProps {
  recipe: RecipeContent;
  /** Shown when the app holds no limit for the recipe's preservative. */
  noLimitMessage?: string;
  onReview?: () => void;
  onEditRecipe?: () => void;
}

/** Shown only while the recipe's preservatives are over the limit, not permitted or unchecked. */
export function PreservativeWarning({
  recipe,
  noLimitMessage,
  onReview,
  onEditRecipe,
}: PreservativeWarningProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { language } = useSettings();
  const { data } = useReferenceData();
  if (!data) return null;

  const check = checkPreservatives(recipe, data);
  return (
    <>
      {isViolation(check.status) && (
        <Notice
          testID="preservative-warning"
          tone="danger"
          title={t(`estimates.preservative.status.${check.status}`)}
          message={describeViolations(check, t, formatter, language).join(' ')}
          action={onReview && { label: t('estimates.preservative.review'), onPress: onReview }}
        />
      )}
      <UncheckedLinesNotice lines={check.uncheckedLines} onEditRecipe={onEditRecipe} />
      {noLimitMessage && check.status === 'no_reference' && (
        <Notice tone="warning" message={noLimitMessage} />
      )}
    </>
  );
}
