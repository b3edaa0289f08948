import { buildRecipeContent } from '@test/fixtures/records';

import { pickRecipeContent } from './recipeContent';

it.each([
  ['NUL', 'Knead\0 well', 'Knead\uFFFD well'],
  ['the first half of an emoji', 'Bake \uD83C', 'Bake \uFFFD'],
  ['the second half of an emoji', 'Bake \uDF5E', 'Bake \uFFFD'],
])('replaces %s, which the server would reject', (_name, method, expectedMethod) => {
  expect(pickRecipeContent(buildRecipeContent({ method })).method).toBe(expectedMethod);
});

it('keeps Burmese text and whole emoji', () => {
  expect(pickRecipeContent(buildRecipeContent({ name: 'မုန့် 🍞' })).name).toBe('မုန့် 🍞');
});
