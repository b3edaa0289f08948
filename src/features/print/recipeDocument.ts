import { createEstimateTexts } from '@/features/estimates/estimateTexts';
import { createSellingSections } from '@/features/selling/sellingSection';
import { calculateExactBakersPercents } from '@/lib/bakersPercent';
import { calculateRecipeCost, type PricesByKey, type RecipeCost } from '@/lib/cost';
import { estimateRecipe, type RecipeEstimates } from '@/lib/estimates';
import { resolveIngredientNames } from '@/lib/ingredientName';
import { calculateTotalWeight, type RecipeContent } from '@/lib/recipe';
import { calculateUnitWeight, FACTOR_DECIMALS } from '@/lib/scaling';

import { createWarnings, formatCost, formatLineWeight } from './documentParts';
import type { DocumentContext, PrintDocument, PrintFact, PrintSection } from './printDocument';

export interface RecipeDocumentOptions {
  /** The factor by which `recipe` has already been scaled; it is only named. */
  scaleFactor?: number;
  /** Without prices the document has no costs. */
  pricesByKey?: PricesByKey;
}

function createIngredientSection(
  { lines }: RecipeContent,
  cost: RecipeCost | undefined,
  context: DocumentContext,
): PrintSection {
  const { t, formatter, language, referenceData } = context;
  const percents = calculateExactBakersPercents(lines);
  const rows = lines.map((line, index) => {
    const percent = percents?.[index];
    const values = [
      formatLineWeight(line, context),
      percent === undefined ? '—' : formatter.formatPercent(percent),
    ];
    if (cost) values.push(formatCost(cost.lineCostsMmk[index] ?? null, context));
    return { ...resolveIngredientNames(line, referenceData.ingredientsById, language), values };
  });

  const columns: string[] = [t('print.ingredient'), t('print.weight'), t('print.bakersPercent')];
  const totals = [formatter.formatWeight(calculateTotalWeight(lines)), ''];
  if (cost) {
    columns.push(t('print.cost'));
    totals.push(formatCost(cost.batchCostMmk, context));
  }
  return {
    heading: t('print.ingredients'),
    table: { columns, rows, total: { name: t('print.total'), values: totals } },
  };
}

function createDoseSections(recipe: RecipeContent, context: DocumentContext): PrintSection[] {
  const { t, formatter, referenceData } = context;
  const dose = createEstimateTexts(t, formatter).describeDose(recipe, referenceData);
  if (!dose) return [];
  const table = {
    columns: [t('estimates.preservative.type'), t('print.weight'), 'ppm'],
    rows: [{ name: dose.name, values: [dose.weight, dose.ppm] }],
  };
  return [{ heading: t('print.dose'), table }];
}

function createCostSection(cost: RecipeCost, context: DocumentContext): PrintSection {
  const { t, formatter } = context;
  const facts: PrintFact[] = [
    { label: t('print.batchCost'), value: formatCost(cost.batchCostMmk, context) },
    { label: t('print.unitCost'), value: formatCost(cost.unitCostMmk, context) },
  ];
  if (cost.missingPriceCount > 0) {
    const value = formatter.formatNumber(cost.missingPriceCount);
    facts.push({ label: t('print.missingPrices'), value });
  }
  return { heading: t('print.cost'), facts };
}

function createEstimateSection(
  recipe: RecipeContent,
  { waterActivity, ph, shelfLife, suggestions }: RecipeEstimates,
  { t, formatter, language, referenceData }: DocumentContext,
): PrintSection {
  const texts = createEstimateTexts(t, formatter);
  const unavailable = t('estimates.unavailable');
  const facts: PrintFact[] = [
    {
      label: 'aW',
      value:
        waterActivity.status === 'ok'
          ? `${texts.formatAw(waterActivity.aw)} · ${texts.describeBand(waterActivity)}`
          : unavailable,
    },
    { label: 'pH', value: ph === null ? unavailable : formatter.formatFixed(ph, 1) },
    {
      label: t('estimates.shelfLife.name'),
      value: shelfLife.status === 'ok' ? texts.formatDays(shelfLife.days) : unavailable,
    },
  ];

  const storage = texts.describeStorage(recipe);
  if (storage) {
    facts.push({
      label: t('estimates.storage.row'),
      value: `${storage.type} · ${storage.summary}`,
    });
  }
  if (recipe.bakingLossPct !== undefined) {
    const value = formatter.formatPercent(recipe.bakingLossPct);
    facts.push({ label: t('estimates.bakingLoss.title'), value });
  }

  // Staff must not apply the day count to a cream filling.
  const perishable = suggestions.find(({ kind }) => kind === 'perishable');
  const text =
    perishable &&
    texts.describeSuggestion(
      perishable,
      (line) => resolveIngredientNames(line, referenceData.ingredientsById, language).name,
    );
  return { heading: t('estimates.title'), facts, text };
}

export function createRecipeDocument(
  recipe: RecipeContent,
  context: DocumentContext,
  { scaleFactor, pricesByKey }: RecipeDocumentOptions = {},
): PrintDocument {
  const { t, formatter, referenceData } = context;
  const estimates = estimateRecipe(recipe, referenceData);
  const cost = pricesByKey && calculateRecipeCost(recipe, pricesByKey);

  const subtitleParts: string[] = [t(`common.productType.${recipe.productType}`)];
  if (scaleFactor !== undefined && scaleFactor !== 1) {
    subtitleParts.push(
      t('print.scaled', { factor: formatter.formatNumber(scaleFactor, FACTOR_DECIMALS) }),
    );
  }

  return {
    title: recipe.name,
    subtitle: subtitleParts.join(' · '),
    headlineFacts: [
      { label: t('print.yield'), value: formatter.formatNumber(recipe.yieldCount) },
      {
        label: t('print.totalWeight'),
        value: formatter.formatWeight(calculateTotalWeight(recipe.lines)),
      },
      { label: t('print.unitWeight'), value: formatter.formatWeight(calculateUnitWeight(recipe)) },
    ],
    warnings: createWarnings(estimates.preservatives, context),
    sections: [
      createIngredientSection(recipe, cost, context),
      ...createDoseSections(recipe, context),
      ...(recipe.method ? [{ heading: t('print.method'), text: recipe.method }] : []),
      ...(cost ? [createCostSection(cost, context)] : []),
      ...(pricesByKey ? createSellingSections(recipe, pricesByKey, context) : []),
      createEstimateSection(recipe, estimates, context),
    ],
  };
}
