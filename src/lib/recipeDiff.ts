import { getIngredientKey } from './ingredientKey';
import type { RecipeContent, RecipeLine } from './recipe';

/** One ingredient across the compared recipes. */
export interface LineComparison {
  key: string;
  /** The line in the first recipe that has it, which names the row. */
  firstLine: RecipeLine;
  /** By recipe; undefined where the recipe lacks the ingredient. */
  lines: (RecipeLine | undefined)[];
  /** The fields that differ among the recipes that have the line. */
  differentFields: (keyof RecipeLine)[];
  isDifferent: boolean;
}

export interface RecipeComparison {
  differentFields: Exclude<keyof RecipeContent, 'lines'>[];
  lines: LineComparison[];
  isLineOrderDifferent: boolean;
  /** The lines of `method` that every recipe has. */
  sharedMethodLines: ReadonlySet<string>;
}

function findDifferentFields<Item extends object>(items: readonly Item[]): (keyof Item)[] {
  const fields = new Set(items.flatMap((item) => Object.keys(item) as (keyof Item)[]));
  return [...fields].filter((field) => items.some((item) => item[field] !== items[0]?.[field]));
}

/** Two phones give the same added ingredient different line ids, so lines match by ingredient. */
function indexLines(lines: readonly RecipeLine[]): Map<string, RecipeLine> {
  const linesByKey = new Map<string, RecipeLine>();
  const occurrenceCounts = new Map<string, number>();
  for (const line of lines) {
    const ingredientKey = getIngredientKey(line);
    const occurrenceCount = (occurrenceCounts.get(ingredientKey) ?? 0) + 1;
    occurrenceCounts.set(ingredientKey, occurrenceCount);
    linesByKey.set(`${occurrenceCount}:${ingredientKey}`, line);
  }
  return linesByKey;
}

function compareLines(indexes: readonly Map<string, RecipeLine>[]): LineComparison[] {
  const comparisons = new Map<string, LineComparison>();
  for (const [key, firstLine] of indexes.flatMap((index) => [...index])) {
    if (comparisons.has(key)) continue;
    const lines = indexes.map((index) => index.get(key));
    const presentLines = lines.filter((line) => line !== undefined);
    const differentFields = findDifferentFields(presentLines).filter((field) => field !== 'id');
    const isDifferent = presentLines.length < lines.length || differentFields.length > 0;
    comparisons.set(key, { key, firstLine, lines, differentFields, isDifferent });
  }
  return [...comparisons.values()];
}

export function compareRecipes(recipes: readonly RecipeContent[]): RecipeComparison {
  const indexes = recipes.map((recipe) => indexLines(recipe.lines));
  const isSharedKey = (key: string): boolean => indexes.every((index) => index.has(key));
  const lineOrders = indexes.map((index) => [...index.keys()].filter(isSharedKey).join('\n'));
  const methods = recipes.map((recipe) => recipe.method?.split('\n') ?? []);

  return {
    differentFields: findDifferentFields(recipes).filter((field) => field !== 'lines'),
    lines: compareLines(indexes),
    isLineOrderDifferent: new Set(lineOrders).size > 1,
    sharedMethodLines: new Set(
      methods[0]?.filter((line) => methods.every((method) => method.includes(line))),
    ),
  };
}
