import { limitWrites } from '@test/services/faultyStorage';
import { createMemoryStorage } from '@test/services/memoryStorage';

import { createBatchKey, createPlanStore } from './planStore';
import { SaveError } from './records/errors';

const BREAD = { recipeId: 'bread', name: 'Milk bread', pieceCount: 120 };
const CAKE = { recipeId: 'cake', name: 'Butter cake', pieceCount: 8 };

test('the plan survives a restart of the app', () => {
  const storage = createMemoryStorage();
  createPlanStore(storage).saveEntry(BREAD);

  expect(createPlanStore(storage).state.getState().entries).toEqual([BREAD]);
});

test('saving a planned recipe replaces its entry at the same index', () => {
  const plan = createPlanStore(createMemoryStorage());

  [BREAD, CAKE, { ...BREAD, pieceCount: 60 }].forEach(plan.saveEntry);

  expect(plan.state.getState().entries.map(({ pieceCount }) => pieceCount)).toEqual([60, 8]);
});

test('clearing keeps the mixer capacity', () => {
  const plan = createPlanStore(createMemoryStorage());
  plan.saveEntry(BREAD);
  plan.setCapacity(8000);

  plan.clear();

  expect(plan.state.getState()).toMatchObject({ entries: [], capacityG: 8000 });
});

test('a write to a full disk throws SaveError and changes nothing', () => {
  const plan = createPlanStore(limitWrites(createMemoryStorage(), 0));

  expect(() => plan.saveEntry(BREAD)).toThrow(SaveError);
  expect(plan.state.getState().entries).toEqual([]);
});

test('adding a recipe clears only its own weighed batches', () => {
  const plan = createPlanStore(createMemoryStorage());
  plan.markWeighed(createBatchKey(1, 'bread', 0, 120));
  plan.markWeighed(createBatchKey(1, 'cake', 0, 8));

  plan.addEntry(BREAD);

  expect(plan.state.getState().weighedBatchKeys).toEqual(['1_cake_0_8']);
});
