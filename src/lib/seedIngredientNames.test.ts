import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import seedIngredientNames from './seedIngredientNames.json';

/** The first three columns: `id`, `nameEn`, which can be quoted, and `nameMy`. */
const ROW_START = /^(\w+),(?:"[^"]*"|[^,]*),([^,]*),/gm;

test('the bundled Burmese names equal those of the seed', () => {
  const csv = readFileSync(join(__dirname, '../../server/seed/ingredients.csv'), 'utf8');

  const [, ...rows] = [...csv.matchAll(ROW_START)].map(([, id, nameMy]) => [id, nameMy]);

  expect(seedIngredientNames).toEqual(Object.fromEntries(rows));
});
