import { buildRecipeContent } from '@test/fixtures/records';

import { compareRecipes } from './recipeDiff';

const buildLine = (ingredientRefId, weightG, fields = {}) => ({
  id: crypto.randomUUID(),
  ingredientRefId,
  weightG,
  isFlour: false,
  ...fields,
});
const compareLines = (...versions) =>
  compareRecipes(versions.map((lines) => buildRecipeContent({ lines })));
const listDifferentLines = ({ lines }) =>
  lines.filter((line) => line.isDifferent).map(({ lines }) => lines.map((line) => line?.weightG));

it('finds a field that only the last version sets', () => {
  const recipes = [{}, {}, { sellingPricePerPieceMmk: 800 }].map(buildRecipeContent);

  expect(compareRecipes(recipes).differentFields).toEqual(['sellingPricePerPieceMmk']);
});

it('ignores line ids', () => {
  const comparison = compareLines([buildLine('salt', 18)], [buildLine('salt', 18)]);

  expect(listDifferentLines(comparison)).toEqual([]);
});

it('finds changed and added lines', () => {
  const comparison = compareLines(
    [buildLine('salt', 18), buildLine('water', 600)],
    [buildLine('milk', 50), buildLine('salt', 18), buildLine('water', 650)],
  );

  expect(listDifferentLines(comparison)).toEqual([
    [600, 650],
    [undefined, 50],
  ]);
});

it('does not count an added line as a changed order', () => {
  const lines = [buildLine('salt', 18), buildLine('water', 600)];

  expect(compareLines(lines, [buildLine('milk', 50), ...lines]).isLineOrderDifferent).toBe(false);
});

it('compares each use of a repeated ingredient', () => {
  const comparison = compareLines(
    [buildLine('water', 100), buildLine('water', 500)],
    [buildLine('water', 100), buildLine('water', 550)],
  );

  expect(listDifferentLines(comparison)).toEqual([[500, 550]]);
});

it('names the differing settings of a line', () => {
  const comparison = compareLines(
    [buildLine('rye', 100)],
    [buildLine('rye', 100, { isFlour: true })],
  );

  expect(comparison.lines[0].differentFields).toEqual(['isFlour']);
});

it('finds a changed order', () => {
  const lines = [buildLine('salt', 18), buildLine('water', 600)];

  expect(compareLines(lines, [...lines].reverse()).isLineOrderDifferent).toBe(true);
});

it('finds the method lines that all versions share', () => {
  const recipes = [{ method: 'Mix\nBake 20' }, { method: 'Mix\nBake 25' }].map(buildRecipeContent);

  expect([...compareRecipes(recipes).sharedMethodLines]).toEqual(['Mix']);
});
