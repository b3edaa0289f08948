import fc from 'fast-check';

import { buildRecipeContent, createStoreDependencies } from '@test/fixtures/records';
import { limitWrites } from '@test/services/faultyStorage';
import { createMemoryStorage } from '@test/services/memoryStorage';

import { createRecipeStore } from './recipeStore';
import { countUnsynced } from './records/countUnsynced';

const openStore = (storage = createMemoryStorage()) =>
  createRecipeStore(createStoreDependencies(storage));
const listNames = (store) => store.getSummaries().map((summary) => summary.name);

function createStorageWithRecipes(recipeCount, fields = {}) {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  const template = store.records.read(store.createRecipe(buildRecipeContent(fields)));
  const ids = Array.from({ length: recipeCount - 1 }, () => crypto.randomUUID());
  store.records.write(new Map(ids.map((id) => [id, template])));
  return storage;
}

describe('saving', () => {
  it('keeps the identity of the lines that it left equal', () => {
    const store = openStore();
    const id = store.createRecipe(buildRecipeContent());
    const { lines } = store.getRecipe(id);

    store.updateRecipe(id, { name: 'Renamed' });

    expect(store.getRecipe(id).lines).toBe(lines);
  });

  it('keeps a recipe across a restart', () => {
    const storage = createMemoryStorage();
    const id = openStore(storage).createRecipe(buildRecipeContent());

    expect(openStore(storage).getRecipe(id)).toMatchObject({
      name: 'Milk bread',
      syncState: 'local',
    });
  });

  it('lists the latest change first', () => {
    const store = openStore();
    const id = store.createRecipe(buildRecipeContent({ name: 'First' }));
    store.createRecipe(buildRecipeContent({ name: 'Second' }));

    store.updateRecipe(id, { yieldCount: 2 });

    expect(listNames(store)).toEqual(['First', 'Second']);
  });

  it('stores only content fields when a saved recipe is duplicated', () => {
    const store = openStore();
    const original = store.getRecipe(store.createRecipe(buildRecipeContent()));

    const copyId = store.createRecipe(original);

    expect(store.records.read(copyId).revisions[0].content).toEqual(buildRecipeContent());
  });

  it('clears a field that is updated to undefined', () => {
    const store = openStore();
    const id = store.createRecipe(buildRecipeContent({ bakingLossPct: 12 }));

    store.updateRecipe(id, { bakingLossPct: undefined });

    expect(store.getRecipe(id)).not.toHaveProperty('bakingLossPct');
  });

  it('keeps both revisions when the recipe changed while its form was open', () => {
    const store = openStore();
    const opened = store.getRecipe(store.createRecipe(buildRecipeContent()));
    store.updateRecipe(opened.id, { yieldCount: 20 });

    store.saveRecipe(opened, buildRecipeContent({ yieldCount: 30 }));

    const { revisions } = store.records.read(opened.id);
    expect(revisions.map(({ content }) => content.yieldCount)).toEqual([30, 20]);
  });

  it('hides a deleted recipe and queues its tombstone', () => {
    const store = openStore();

    store.deleteRecipe(store.createRecipe(buildRecipeContent()));

    expect(store.getSummaries()).toEqual([]);
    expect(countUnsynced(store.records.state.getState())).toBe(1);
  });

  it('refuses content that could not be read back', () => {
    expect(() => openStore().createRecipe(buildRecipeContent({ yieldCount: NaN }))).toThrow(
      TypeError,
    );
  });

  it('refuses recipe 10,001', () => {
    const store = openStore(createStorageWithRecipes(10_000));

    expect(() => store.createRecipe(buildRecipeContent())).toThrow(
      expect.objectContaining({ code: 'recipe_limit' }),
    );
  });

  it('edits a recipe at the limit', () => {
    const store = openStore(createStorageWithRecipes(10_000));
    const { id } = store.getSummaries()[0];

    store.updateRecipe(id, { name: 'Renamed' });

    expect(store.getRecipe(id).name).toBe('Renamed');
  });
});

describe('the summaries', () => {
  it('match those of a reopened store after any sequence of changes', () => {
    const change = fc.record({ index: fc.nat(9), nowMs: fc.nat(5), isDeletion: fc.boolean() });
    const property = fc.property(fc.array(change), (changes) => {
      const storage = createStorageWithRecipes(10);
      let currentMs = 0;
      const store = createRecipeStore({
        ...createStoreDependencies(storage),
        now: () => currentMs,
      });
      for (const { index, nowMs, isDeletion } of changes) {
        const id = store.getSummaries()[index]?.id;
        currentMs = nowMs;
        if (!id) store.createRecipe(buildRecipeContent());
        else if (isDeletion) store.deleteRecipe(id);
        else store.updateRecipe(id, { name: `Changed at ${nowMs}` });
      }

      expect(store.getSummaries()).toEqual(openStore(storage).getSummaries());
    });

    fc.assert(property, { seed: 1 });
  });

  it('keep the identity of a recipe that did not change', () => {
    const store = openStore(createStorageWithRecipes(2));
    const [changed, unchanged] = store.getSummaries();

    store.updateRecipe(changed.id, { name: 'Renamed' });

    expect(store.getSummaries()).toContain(unchanged);
  });
});

describe('storage faults', () => {
  it.each([0, 1])('changes nothing when the disk is full after %i writes', (writeLimit) => {
    const storage = createMemoryStorage();
    const id = openStore(storage).createRecipe(buildRecipeContent());
    const store = openStore(limitWrites(storage, writeLimit));

    expect(() => store.updateRecipe(id, { name: 'Renamed' })).toThrow(
      expect.objectContaining({ code: 'storage_full' }),
    );
    expect(listNames(store)).toEqual(['Milk bread']);
    expect(listNames(openStore(storage))).toEqual(['Milk bread']);
  });

  it.each([2, 3])('lists a saved recipe when killed after %i writes', (writeLimit) => {
    const storage = createMemoryStorage();
    const id = openStore(storage).createRecipe(buildRecipeContent());

    openStore(limitWrites(storage, writeLimit)).updateRecipe(id, { name: 'Renamed' });

    expect(listNames(openStore(storage))).toEqual(['Renamed']);
  });

  it('rebuilds a damaged index from the records', () => {
    const storage = createStorageWithRecipes(3);
    storage.set(
      storage.getAllKeys().find((key) => /index\/\d/.test(key)),
      '[["trunc',
    );

    expect(openStore(storage).getSummaries()).toHaveLength(3);
  });
});

describe('a truncated recipe', () => {
  function openStoreWithTruncatedRecipe() {
    const storage = createStorageWithRecipes(3);
    const { id } = openStore(storage).getSummaries()[0];
    storage.set(`recipe/${id}`, '{"schemaVersion":1,"revis');
    return { storage, id, store: openStore(storage) };
  }

  it('leaves the others readable', () => {
    const { store } = openStoreWithTruncatedRecipe();

    const names = store.getSummaries().map(({ id }) => store.getRecipe(id)?.name);

    expect(names).toEqual([undefined, 'Milk bread', 'Milk bread']);
  });

  it('is reported and leaves the list', async () => {
    const { store, id } = openStoreWithTruncatedRecipe();

    await store.getRecipe(id);

    expect(store.records.state.getState().quarantineCount).toBe(1);
    expect(store.getSummaries()).toHaveLength(2);
  });

  it('is kept when a save reuses its id', () => {
    const { store, storage, id } = openStoreWithTruncatedRecipe();

    store.saveRecipe({ id, revisionId: 'unknown' }, buildRecipeContent());

    expect(JSON.parse(storage.getString('recipe-quarantine/0')).value).toBe(
      '{"schemaVersion":1,"revis',
    );
  });
});

describe('with 5,000 recipes', () => {
  const lines = Array.from({ length: 8 }, () => ({
    id: crypto.randomUUID(),
    ingredientRefId: 'bread_flour',
    weightG: 125.5,
    isFlour: true,
  }));
  const storage = createStorageWithRecipes(5_000, { name: 'နို့ပေါင်မုန့် အချို', lines });

  afterEach(() => jest.restoreAllMocks());

  it('lists them without reading a record', () => {
    const getString = jest.spyOn(storage, 'getString');

    expect(openStore(storage).getSummaries()).toHaveLength(5_000);
    expect(getString).not.toHaveBeenCalledWith(expect.stringMatching(/^recipe\//));
  });

  it('writes one record and under 5 kB per save', () => {
    const store = openStore(storage);
    const { id } = store.getSummaries()[0];
    const set = jest.spyOn(storage, 'set');

    store.updateRecipe(id, { yieldCount: 12 });

    const writtenKeys = set.mock.calls.map(([key]) => key);
    expect(writtenKeys.filter((key) => key.startsWith('recipe/'))).toEqual([`recipe/${id}`]);
    expect(Buffer.byteLength(set.mock.calls.flat().join(''))).toBeLessThan(5_000);
  });
});
