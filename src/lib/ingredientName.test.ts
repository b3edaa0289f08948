import { resolveIngredientNames } from './ingredientName';

const ingredientsById = new Map([['salt', { nameMy: 'ဆား', nameEn: 'Salt' }]]);

test.each([
  [{ ingredientRefId: 'salt' }, 'my', { name: 'ဆား', secondaryName: 'Salt' }],
  [{ ingredientRefId: 'salt' }, 'en', { name: 'Salt', secondaryName: 'ဆား' }],
  [{ customName: 'ရွှေဂျုံ' }, 'en', { name: 'ရွှေဂျုံ' }],
  [{ ingredientRefId: 'rye_flour' }, 'my', { name: 'rye flour' }],
])('%j in language %s resolves to %j', (identity, language, expected) => {
  expect(resolveIngredientNames(identity, ingredientsById, language)).toEqual(expected);
});
