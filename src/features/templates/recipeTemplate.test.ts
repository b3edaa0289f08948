import { estimateRecipe } from '@/lib/estimates';
import { REFERENCE_DATA } from '@test/fixtures/referenceData';

import { RECIPE_TEMPLATES } from './catalog/templates';
import { createRecipeFromTemplate } from './recipeTemplate';

const { ingredientsById } = REFERENCE_DATA;

function listNumbers(step) {
  return (step.match(/\d+/g) ?? []).sort();
}

describe.each(RECIPE_TEMPLATES)('$id', (template) => {
  const recipe = createRecipeFromTemplate(template, 'en', ingredientsById);

  test('uses only reference ingredients', () => {
    expect(Object.keys(template.weightsG).filter((id) => !ingredientsById.has(id))).toEqual([]);
  });

  test('starts with a flour line', () => {
    expect(recipe.lines[0].isFlour).toBe(true);
  });

  test('is inside the usual ranges of its product type', () => {
    expect(estimateRecipe(recipe, REFERENCE_DATA).rangeDeviations).toEqual([]);
  });

  test('gives the same figures in each step in both languages', () => {
    expect(template.my.steps.map(listNumbers)).toEqual(template.en.steps.map(listNumbers));
  });

  test('has a method without weights, which scaling would make wrong', () => {
    expect(recipe.method).not.toMatch(/\d k?g\b/);
  });
});
