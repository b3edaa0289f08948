import type { IngredientsById } from '@/lib/ingredient';
import type { Language } from '@/lib/preferences';
import type { ProductType, RecipeContent } from '@/lib/recipe';

interface TemplateText {
  name: string;
  summary: string;
  /** The steps name no weight, so they stay true when the recipe is scaled. */
  steps: string[];
}

export interface RecipeTemplate extends Record<Language, TemplateText> {
  id: string;
  productType: ProductType;
  yieldCount: number;
  /** By reference ingredient id, in line order. */
  weightsG: Record<string, number>;
}

export function createRecipeFromTemplate(
  template: RecipeTemplate,
  language: Language,
  ingredientsById: IngredientsById,
): RecipeContent {
  const { name, steps } = template[language];
  return {
    name,
    productType: template.productType,
    yieldCount: template.yieldCount,
    lines: Object.entries(template.weightsG).map(([ingredientRefId, weightG]) => ({
      id: ingredientRefId,
      ingredientRefId,
      weightG,
      isFlour: ingredientsById.get(ingredientRefId)?.category === 'flour',
    })),
    method: steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
  };
}
