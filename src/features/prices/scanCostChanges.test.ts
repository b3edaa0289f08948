import { buildLine, buildPrices, buildRecipe } from '@test/fixtures/recipes';

import { SCAN_CHUNK_SIZE, scanCostChanges } from './scanCostChanges';

const PREVIOUS_PRICES = buildPrices({ bread_flour: 3000 });
const PRICES = buildPrices({ bread_flour: 4000 });

function createStore(recipes) {
  return {
    getSummaries: () => recipes.map((_, index) => ({ id: index })),
    getRecipe: jest.fn((index) => recipes[index]),
  };
}

function startScan(store, { signal } = new AbortController()) {
  return scanCostChanges(store, PREVIOUS_PRICES, PRICES, signal);
}

test('lists the changed recipes, largest change per piece first', async () => {
  const store = createStore([
    buildRecipe({ name: 'Buns' }),
    buildRecipe({ name: 'Cake', lines: [buildLine('cake_flour', 500)] }),
    buildRecipe({ name: 'Loaves', yieldCount: 2 }),
  ]);

  expect(await startScan(store)).toMatchObject([
    { name: 'Loaves', previousUnitCostMmk: 1500, unitCostMmk: 2000, batchChangeMmk: 1000 },
    { name: 'Buns', previousUnitCostMmk: 300, unitCostMmk: 400, batchChangeMmk: 1000 },
  ]);
});

test('gives the new margin of a recipe with a selling price', async () => {
  const [change] = await startScan(createStore([buildRecipe({ sellingPricePerPieceMmk: 800 })]));

  expect(change.marginPct).toBe(50);
});

test('reads one chunk of 5,000 recipes before it can be aborted', async () => {
  const store = createStore(new Array(5000).fill(buildRecipe()));
  const controller = new AbortController();

  const scan = startScan(store, controller);
  controller.abort();

  expect(await scan).toBeNull();
  expect(store.getRecipe).toHaveBeenCalledTimes(SCAN_CHUNK_SIZE);
});
