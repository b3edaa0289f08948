import { buildRecipeContent, createStoreDependencies } from '@test/fixtures/records';
import { limitWrites } from '@test/services/faultyStorage';
import { createMemoryStorage } from '@test/services/memoryStorage';

import { keepAllVersions } from './recipeConflicts';
import { createRecipeStore } from './recipeStore';

const openStore = (storage) => createRecipeStore(createStoreDependencies(storage));
const nameCopy = (name, versionNumber) => `${name} ${versionNumber}`;
const listNames = (store) => store.getSummaries().map(({ name }) => name);

/** The disk fills up after the copy is saved, so the conflict remains. */
function interruptKeepAll() {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  const id = store.createRecipe(buildRecipeContent({ name: 'Old' }));
  store.saveRecipe({ id, revisionId: 'other' }, buildRecipeContent({ name: 'New' }));
  const conflict = { id, versions: store.records.read(id).revisions };
  const fillingStore = openStore(limitWrites(storage, 4));
  expect(() => keepAllVersions(fillingStore.records, conflict, nameCopy)).toThrow();
  return { store: openStore(storage), conflict };
}

it('adds no second copy when saving all versions is repeated after a full disk', () => {
  const { store, conflict } = interruptKeepAll();

  keepAllVersions(store.records, conflict, nameCopy);

  expect(listNames(store).sort()).toEqual(['New', 'Old 2']);
});

it('saves a version again whose earlier copy was deleted', () => {
  const { store, conflict } = interruptKeepAll();
  store.deleteRecipe(store.getSummaries().find(({ name }) => name === 'Old 2').id);

  keepAllVersions(store.records, conflict, nameCopy);

  expect(listNames(store).sort()).toEqual(['New', 'Old 2']);
});
