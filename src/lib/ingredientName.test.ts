import { resolveIngredientNames } from './ingredientName';

const ingredientsById = new Map([['salt', { nameMy: 'ဆား', nameEn: 'Salt' }]]);

test.each([
  [{ ingredientRefId: 'salt' }, 'my', { name: 'ဆား', secondaryName: 'Salt' }],
  [{ ingredientRefId: 'salt' }, 'en', { name: 'Salt', secondaryName: 'ဆား' }],
  [{ customName: 'ရွှေဂျုံ' }, 'en', { name: 'ရွှေဂျုံ' }],
  [{ ingredientRefId: 'rye_flour' }, 'en', { name: 'rye flour' }],
  [{ ingredientRefId: 'rye_flour' }, 'my', { name: 'ရိုင်းဂျုံမှုန့် (Rye)' }],
  [{ ingredientRefId: 'oat_milk' }, 'my', { name: 'oat milk' }],
])('%j in language %s resolves to %j', (identity, language, expected) => {
  expect(resolveIngredientNames(identity, ingredientsById, language)).toEqual(expected);
});
