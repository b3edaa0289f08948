import { createEstimateTexts } from '@/features/estimates/estimateTexts';
import { describeViolations } from '@/features/estimates/violationTexts';
import { formatMoney } from '@/features/prices/priceTexts';
import { resolveIngredientNames } from '@/lib/ingredientName';
import type { PreservativeCheck } from '@/lib/preservativeCheck';
import { isPreservativeLine } from '@/lib/preservativeLine';
import type { RecipeLine } from '@/lib/recipe';
import { roundPreservativeWeight } from '@/lib/scaling';

import type { DocumentContext } from './printDocument';

export function formatCost(amountMmk: number | null, { t, formatter }: DocumentContext): string {
  if (amountMmk === null) return t('print.priceMissing');
  return formatMoney(amountMmk, t, formatter);
}

/** A preservative is printed in grams and rounded down: other units round too coarsely. */
export function formatLineWeight(
  line: Pick<RecipeLine, 'ingredientRefId' | 'customName' | 'weightG'>,
  { formatter, referenceData }: DocumentContext,
): string {
  return isPreservativeLine(line, referenceData.ingredientsById)
    ? formatter.formatWeight(roundPreservativeWeight(line.weightG), 'g')
    : formatter.formatWeight(line.weightG);
}

export function createWarnings(
  check: PreservativeCheck,
  { t, formatter, language, referenceData }: DocumentContext,
): string[] {
  const violations = describeViolations(check, t, formatter, language);
  if (check.uncheckedLines.length === 0) return violations;
  const uncheckedText = createEstimateTexts(t, formatter).describeUncheckedLines(
    check.uncheckedLines,
    (line) => resolveIngredientNames(line, referenceData.ingredientsById, language).name,
  );
  return [...violations, uncheckedText];
}
