import { createEstimateTexts } from '@/features/estimates/estimateTexts';
import type {
  DocumentContext,
  PrintDocument,
  PrintFact,
  PrintRow,
  PrintSection,
} from '@/features/print/printDocument';
import { createWarnings, formatCost, formatLineWeight } from '@/features/print/documentParts';
import type { BatchGroup } from '@/lib/batchSplit';
import { resolveIngredientNames } from '@/lib/ingredientName';
import { checkPreservatives } from '@/lib/preservativeCheck';
import type { PlannedRecipe, PlanTotals, ProductionPlan } from '@/lib/productionPlan';
import type { RecipeLine } from '@/lib/recipe';
import { calculateUnitWeight } from '@/lib/scaling';

import { getCheckedBatch } from './checkedBatch';
import { describePacks, formatPieces } from './planTexts';

function createLineRow(line: RecipeLine, context: DocumentContext): PrintRow {
  const { referenceData, language } = context;
  return {
    ...resolveIngredientNames(line, referenceData.ingredientsById, language),
    values: [formatLineWeight(line, context)],
  };
}

function createCostFacts(totals: PlanTotals, context: DocumentContext): PrintFact[] {
  const { t, formatter } = context;
  const facts: PrintFact[] = [
    { label: t('plan.usedCost'), value: formatCost(totals.usedCostMmk, context) },
    { label: t('plan.packCost'), value: formatCost(totals.packCostMmk, context) },
  ];
  if (totals.missingPriceCount > 0) {
    const value = formatter.formatNumber(totals.missingPriceCount);
    facts.push({ label: t('print.missingPrices'), value });
  }
  return facts;
}

function createShoppingSection(
  { shoppingList, totals }: ProductionPlan,
  context: DocumentContext,
  includeCosts: boolean,
): PrintSection {
  const { t, formatter } = context;
  const rows = shoppingList.map(({ line, purchase }) => {
    const row = createLineRow(line, context);
    row.values.push(purchase ? describePacks(purchase, t, formatter) : '');
    if (includeCosts) row.values.push(formatCost(purchase?.usedCostMmk ?? null, context));
    return row;
  });
  const columns: string[] = [t('print.ingredient'), t('print.weight'), t('plan.packs')];
  if (includeCosts) columns.push(t('print.cost'));

  return {
    heading: t('plan.tab.shopping'),
    table: { columns, rows },
    facts: includeCosts ? createCostFacts(totals, context) : undefined,
  };
}

function createBatchSection(
  { recipe, batchCount, weightG }: BatchGroup,
  context: DocumentContext,
): PrintSection {
  const { t, formatter, referenceData } = context;
  const dose = createEstimateTexts(t, formatter).describeDose(recipe, referenceData);
  const pieces = formatPieces(recipe.yieldCount, t, formatter);
  const facts: PrintFact[] = [
    { label: t('print.unitWeight'), value: formatter.formatWeight(calculateUnitWeight(recipe)) },
  ];
  if (dose) {
    facts.unshift({
      label: `${t('print.dose')}: ${dose.name}`,
      value: `${dose.weight} · ${dose.ppm}`,
    });
  }

  return {
    heading: `${recipe.name} · ${formatter.formatNumber(batchCount)} × ${pieces}`,
    // Half a table reads as a whole formula.
    avoidsPageBreak: true,
    table: {
      columns: [t('print.ingredient'), t('plan.weightPerBatch')],
      rows: recipe.lines.map((line) => createLineRow(line, context)),
      total: { name: t('plan.weightPerBatch'), values: [formatter.formatWeight(weightG)] },
    },
    facts,
  };
}

/** A recipe's batch sizes share one method, so it follows the last of their tables. */
function createRecipeSections(
  { name, groups }: PlannedRecipe,
  context: DocumentContext,
): PrintSection[] {
  const { t } = context;
  const sections = groups.map((group) => createBatchSection(group, context));
  const method = groups[0]?.recipe.method;
  if (!method) return sections;

  const isScaled = groups.some(({ factor }) => factor !== 1);
  const text = isScaled ? `${t('plan.unscaledMethod')}\n${method}` : method;
  return [...sections, { heading: `${name} · ${t('print.method')}`, text }];
}

function listWarnings(plannedRecipe: PlannedRecipe, context: DocumentContext): string[] {
  const { t, referenceData } = context;
  const { name, exceedsCapacity } = plannedRecipe;
  const batch = getCheckedBatch(plannedRecipe);
  const check = batch && checkPreservatives(batch, referenceData);
  const warnings = check ? createWarnings(check, context) : [];
  if (check?.status === 'no_reference') warnings.push(t('plan.noPreservativeLimit'));
  if (exceedsCapacity) warnings.push(t('plan.capacity.exceeded'));
  return warnings.map((warning) => `${name}: ${warning}`);
}

export function createPlanDocument(
  plan: ProductionPlan,
  context: DocumentContext,
  includeCosts: boolean,
): PrintDocument {
  const { t, formatter } = context;
  const { recipes, deletedEntries, totals } = plan;

  return {
    title: t('plan.title'),
    subtitle: recipes
      .map(({ name, pieceCount }) => `${name} ${formatPieces(pieceCount, t, formatter)}`)
      .join(' · '),
    headlineFacts: [
      { label: t('print.yield'), value: formatter.formatNumber(totals.pieceCount) },
      { label: t('plan.tab.batches'), value: formatter.formatNumber(totals.batchCount) },
      { label: t('print.totalWeight'), value: formatter.formatWeight(totals.weightG) },
    ],
    warnings: [
      ...recipes.flatMap((plannedRecipe) => listWarnings(plannedRecipe, context)),
      ...deletedEntries.map(({ name }) => t('plan.deletedRecipe', { name })),
    ],
    sections: [
      createShoppingSection(plan, context, includeCosts),
      ...recipes.flatMap((plannedRecipe) => createRecipeSections(plannedRecipe, context)),
    ],
  };
}
