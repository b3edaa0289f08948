import { usePriceName } from '@/features/prices/usePriceName';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { usePreservatives } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeContent, RecipeLine } from '@/lib/recipe';
import type { LineComparison, RecipeComparison } from '@/lib/recipeDiff';

export interface VersionRow {
  key: string;
  label: string;
  /** Undefined when this version does not have the field or the ingredient. */
  value: string | undefined;
  details?: string[];
  isDifferent: boolean;
}

/** The method has its own section. A new RecipeContent field fails to compile until it is here. */
type RowField = Exclude<keyof RecipeContent, 'lines' | 'method'>;
type LineDetail = Exclude<keyof RecipeLine, 'id' | 'ingredientRefId' | 'customName' | 'weightG'>;

const DETAIL_DECIMALS = 3;

function formatIfSet<Value>(
  value: Value | undefined,
  format: (value: Value) => string,
): string | undefined {
  return value === undefined ? undefined : format(value);
}

function useFieldValues(recipe: RecipeContent): Record<RowField, string | undefined> {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const preservatives = usePreservatives().list;
  const formatAmount = (mmk: number): string => `${formatNumber(mmk, 2)} ${t('common.mmk')}`;

  return {
    name: recipe.name,
    productType: t(`common.productType.${recipe.productType}`),
    yieldCount: formatNumber(recipe.yieldCount),
    storageType: formatIfSet(recipe.storageType, (type) => t(`estimates.storage.types.${type}`)),
    storageTempC: formatIfSet(recipe.storageTempC, (tempC) => `${formatNumber(tempC, 1)} °C`),
    packaging: formatIfSet(recipe.packaging, (type) => t(`estimates.storage.packagings.${type}`)),
    bakingLossPct: formatIfSet(recipe.bakingLossPct, formatPercent),
    preservativeId: formatIfSet(
      recipe.preservativeId,
      (id) => preservatives.find((preservative) => preservative.id === id)?.nameEn ?? id,
    ),
    preservativePpm: formatIfSet(recipe.preservativePpm, (ppm) => `${formatNumber(ppm, 1)} ppm`),
    packagingCostPerPieceMmk: formatIfSet(recipe.packagingCostPerPieceMmk, formatAmount),
    otherCostsPerBatchMmk: formatIfSet(recipe.otherCostsPerBatchMmk, formatAmount),
    sellingPricePerPieceMmk: formatIfSet(recipe.sellingPricePerPieceMmk, formatAmount),
  };
}

/** Returns the function that describes those settings of a line that differ between versions. */
function useLineDetails(): (line: RecipeLine, comparison: LineComparison) => string[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const getPriceName = usePriceName();
  const formatValue = (value: number | undefined): string =>
    value === undefined ? t('sync.conflict.notSet') : formatNumber(value, DETAIL_DECIMALS);

  return (line, { differentFields }) => {
    const priceName = formatIfSet(line.priceKey, getPriceName);
    const details: Record<LineDetail, string> = {
      isFlour: t(line.isFlour ? 'recipes.line.isFlour' : 'sync.conflict.notFlour'),
      priceKey: `${t('recipes.line.costSource')}: ${priceName ?? t('recipes.line.ownPrice')}`,
      waterPct: `${t('recipes.custom.waterPct')} (%): ${formatValue(line.waterPct)}`,
      groverE: `${t('recipes.custom.groverE')}: ${formatValue(line.groverE)}`,
      ph: `${t('recipes.custom.ph')}: ${formatValue(line.ph)}`,
    };
    return Object.entries(details)
      .filter(([field]) => differentFields.includes(field as LineDetail))
      .map(([, text]) => text);
  };
}

/** Returns the rows of `recipe`, which is at `recipeIndex` among the compared recipes. */
export function useVersionRows(
  recipe: RecipeContent,
  recipeIndex: number,
  comparison: RecipeComparison,
): VersionRow[] {
  const { t } = useTranslation();
  const { formatWeight, inputUnit } = useFormatter();
  const getNames = useIngredientNames();
  const listDetails = useLineDetails();
  const fieldValues = Object.entries(useFieldValues(recipe)) as [RowField, string | undefined][];

  const fieldRows = fieldValues.map(([field, value]) => ({
    key: field,
    label: t(`sync.conflict.field.${field}`),
    value,
    isDifferent: comparison.differentFields.includes(field),
  }));
  const lineRows = comparison.lines.map((lineComparison) => {
    const line = lineComparison.lines[recipeIndex];
    return {
      key: lineComparison.key,
      label: getNames(line ?? lineComparison.firstLine).name,
      value: line ? formatWeight(line.weightG, inputUnit) : t('sync.conflict.notUsed'),
      details: line && listDetails(line, lineComparison),
      isDifferent: lineComparison.isDifferent,
    };
  });
  const orderRow = {
    key: 'lineOrder',
    label: t('sync.conflict.lineOrder'),
    value: '',
    details: [recipe.lines.map((line) => getNames(line).name).join(t('estimates.listSeparator'))],
    isDifferent: true,
  };

  const rows = [...fieldRows, ...lineRows, ...(comparison.isLineOrderDifferent ? [orderRow] : [])];
  return rows.filter((row) => row.isDifferent || row.value !== undefined);
}
