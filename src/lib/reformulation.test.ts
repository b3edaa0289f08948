import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { REFERENCE_DATA } from '@test/fixtures/referenceData';

import {
  applyWeights,
  calculateStepWeight,
  getLineKind,
  stepWeight,
  suggestIngredients,
} from './reformulation';

const { ingredientsById } = REFERENCE_DATA;

test.each([
  ['white_sugar', 'sugar'],
  ['honey', 'humectant'],
  ['whole_milk', 'liquid'],
  ['salt', 'salt'],
  ['bread_flour', null],
  ['instant_yeast', null],
])('the kind of %s is %s', (id, expectedKind) => {
  expect(getLineKind(buildLine(id, 100), ingredientsById)).toBe(expectedKind);
});

test('one ingredient is suggested for each kind that the recipe lacks', () => {
  const ingredients = ['whole_milk', 'white_sugar', 'brown_sugar', 'salt', 'glycerol'].map((id) =>
    ingredientsById.get(id),
  );

  const suggestions = suggestIngredients(buildRecipe().lines, ingredients, ingredientsById);

  expect(suggestions.map(({ id }) => id)).toEqual(['white_sugar', 'salt', 'glycerol']);
});

test('a step is a share of the total weight when there is no flour', () => {
  expect(calculateStepWeight('sugar', [buildLine('water', 500)])).toBe(10);
});

test.each([
  [14.5, 'up', 16.5],
  [16.5, 'down', 14.5],
  [0.5, 'down', 0],
  [0, 'up', 0.5],
  [15, 'down', 14.5],
])('from %d g, a step %s of 2 g around 14.5 g gives %d g', (weightG, direction, expectedG) => {
  expect(stepWeight(weightG, 14.5, 2, direction)).toBe(expectedG);
});

test('a small step on a large weight still moves', () => {
  expect(stepWeight(90_000.2, 90_000.1, 0.1, 'up')).toBe(90_000.3);
});

test('a line adjusted to 0 is left out', () => {
  expect(applyWeights(buildRecipe().lines, { 'line-water': 0 })).toEqual([
    buildLine('bread_flour', 1000),
  ]);
});
