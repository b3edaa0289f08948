import type { RecipeContent, RecipeLine } from '@/lib/recipe';

export function buildLine(ingredientRefId: string, weightG: number, overrides = {}): RecipeLine {
  return {
    id: `line-${ingredientRefId}`,
    ingredientRefId,
    weightG,
    isFlour: ingredientRefId.endsWith('_flour'),
    ...overrides,
  };
}

/** Ten pieces of bread from 1000 g of flour and 600 g of water. */
export function buildRecipe(overrides: Partial<RecipeContent> = {}): RecipeContent {
  return {
    name: 'Milk bread',
    productType: 'bread_dough',
    yieldCount: 10,
    lines: [buildLine('bread_flour', 1000), buildLine('water', 600)],
    ...overrides,
  };
}
