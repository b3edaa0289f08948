import { calculateDoseG, calculatePpm } from './preservativeDose';
import { isPreservativeLine } from './preservativeLine';
import { calculateTotalWeight, type RecipeContent, type RecipeLine } from './recipe';
import {
  PRESERVATIVE_GROUPS,
  type Preservative,
  type PreservativeGroup,
  type ReferenceData,
  type StandardEntry,
} from './referenceData';
import { removeBinaryError, roundHalfUp } from './rounding';
import { findStandardEntry, GB_2760, getLimitPpm } from './standardLookup';
import { sumBy } from './sumBy';

export const ASSUMED_BAKING_LOSS_PCT = 15;

export type PreservativeInput = Pick<
  RecipeContent,
  'productType' | 'lines' | 'bakingLossPct' | 'preservativeId' | 'preservativePpm'
>;

interface Dose {
  preservative: Preservative;
  ppm: number;
}

/** All sorbates or all propionates of a recipe: the saved dose and the lines together. */
export interface GroupCheck {
  group: PreservativeGroup;
  preservatives: Preservative[];
  /** As weighed, in the unbaked batch; unrounded. */
  ppm: number;
  /** As free acid, in the product after the saved baking loss; unrounded. */
  acidPpm: number;
  entry: StandardEntry | null;
  limitPpm: number | null;
}

export type PreservativeStatus =
  'none' | 'within_limit' | 'incomplete' | 'no_reference' | 'over_limit' | 'not_permitted';

export interface PreservativeCheck {
  status: PreservativeStatus;
  groups: GroupCheck[];
  /** The sum of dose ÷ limit over the groups, by `ppm` or by `acidPpm`, whichever is larger. */
  limitRatio: number;
  /** Preservative lines with no acid factor or limit, such as custom ones. No group counts them. */
  uncheckedLines: RecipeLine[];
}

function findPreservative(id: string | undefined, data: ReferenceData): Preservative | undefined {
  return data.preservatives.find((preservative) => preservative.id === id);
}

function collectDoses(recipe: PreservativeInput, data: ReferenceData): Dose[] {
  const totalG = calculateTotalWeight(recipe.lines);
  const amounts = recipe.lines.map((line) => ({
    id: line.ingredientRefId,
    ppm: calculatePpm(line.weightG, totalG),
  }));
  amounts.push({ id: recipe.preservativeId, ppm: recipe.preservativePpm ?? 0 });
  return amounts.flatMap(({ id, ppm }) => {
    const preservative = findPreservative(id, data);
    return preservative && ppm > 0 ? [{ preservative, ppm }] : [];
  });
}

function hasUnknownDose(recipe: PreservativeInput, data: ReferenceData): boolean {
  return (recipe.preservativePpm ?? 0) > 0 && !findPreservative(recipe.preservativeId, data);
}

function findUncheckedLines(lines: readonly RecipeLine[], data: ReferenceData): RecipeLine[] {
  return lines.filter(
    (line) =>
      isPreservativeLine(line, data.ingredientsById) &&
      !findPreservative(line.ingredientRefId, data),
  );
}

function calculateAcidMultiplier(preservative: Preservative, bakingLossPct: number): number {
  return preservative.acidFactor / (1 - bakingLossPct / 100);
}

function checkGroups(recipe: PreservativeInput, data: ReferenceData): GroupCheck[] {
  const { productType, bakingLossPct = 0 } = recipe;
  const allDoses = collectDoses(recipe, data);
  return PRESERVATIVE_GROUPS.flatMap((group) => {
    const doses = allDoses.filter(({ preservative }) => preservative.group === group);
    const preservatives = [...new Set(doses.map(({ preservative }) => preservative))];
    const [representative] = preservatives;
    if (!representative) return [];

    const entry = findStandardEntry(data.standards, GB_2760, representative, productType);
    return {
      group,
      preservatives,
      ppm: sumBy(doses, ({ ppm }) => ppm),
      acidPpm: sumBy(
        doses,
        ({ preservative, ppm }) => ppm * calculateAcidMultiplier(preservative, bakingLossPct),
      ),
      entry,
      limitPpm: getLimitPpm(entry),
    };
  });
}

function sumLimitRatios(groups: readonly GroupCheck[], basis: 'ppm' | 'acidPpm'): number {
  return removeBinaryError(
    sumBy(groups, (group) => (group.limitPpm === null ? 0 : group[basis] / group.limitPpm)),
  );
}

/** Checks the saved dose and the preservative lines of a recipe against GB 2760. */
export function checkPreservatives(
  recipe: PreservativeInput,
  data: ReferenceData,
): PreservativeCheck {
  const groups = checkGroups(recipe, data);
  const limitRatio = Math.max(sumLimitRatios(groups, 'ppm'), sumLimitRatios(groups, 'acidPpm'));
  const uncheckedLines = findUncheckedLines(recipe.lines, data);

  function getStatus(): PreservativeStatus {
    if (groups.some(({ entry }) => entry?.status === 'not_permitted')) return 'not_permitted';
    if (limitRatio > 1) return 'over_limit';
    if (groups.some(({ entry }) => entry === null)) return 'no_reference';
    if (hasUnknownDose(recipe, data)) return 'no_reference';
    if (uncheckedLines.length > 0) return 'incomplete';
    return groups.length > 0 ? 'within_limit' : 'none';
  }
  return { status: getStatus(), groups, limitRatio, uncheckedLines };
}

export function isViolation(status: PreservativeStatus): status is 'over_limit' | 'not_permitted' {
  return status === 'over_limit' || status === 'not_permitted';
}

/**
 * The largest dose of `preservative` that passes the check beside the recipe's preservative lines.
 * Returns null if the standard holds no numeric limit for it in this product, or if a preservative
 * line cannot be checked.
 */
export function calculateMaxDoseG(
  recipe: PreservativeInput,
  preservative: Preservative,
  data: ReferenceData,
): number | null {
  const { productType, lines, bakingLossPct = ASSUMED_BAKING_LOSS_PCT } = recipe;
  const entry = findStandardEntry(data.standards, GB_2760, preservative, productType);
  const limitPpm = getLimitPpm(entry);
  if (limitPpm === null || findUncheckedLines(lines, data).length > 0) return null;

  const lineGroups = checkGroups({ productType, lines, bakingLossPct }, data);
  const maxPpmByWeight = limitPpm * (1 - sumLimitRatios(lineGroups, 'ppm'));
  const maxPpmByAcid =
    (limitPpm * (1 - sumLimitRatios(lineGroups, 'acidPpm'))) /
    calculateAcidMultiplier(preservative, bakingLossPct);
  const maxPpm = Math.max(Math.min(maxPpmByWeight, maxPpmByAcid), 0);
  return calculateDoseG(maxPpm, calculateTotalWeight(lines));
}

/** Rounds to a whole number for display. A value just over `limit` never reads as equal to it. */
export function roundAgainstLimit(value: number, limit: number | null): number {
  const roundedValue = roundHalfUp(value);
  const hidesExcess =
    limit !== null && roundedValue <= limit && removeBinaryError(value / limit) > 1;
  return hidesExcess ? roundedValue + 1 : roundedValue;
}
