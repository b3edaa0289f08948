import { buildRecipeContent, createStoreDependencies } from '@test/fixtures/records';
import { limitWrites } from '@test/services/faultyStorage';
import { createMemoryStorage } from '@test/services/memoryStorage';

import { keepAllVersions } from './recipeConflicts';
import { createRecipeStore } from './recipeStore';

const openStore = (storage) => createRecipeStore(createStoreDependencies(storage));
const nameCopy = (name, versionNumber) => `${name} ${versionNumber}`;

it('adds no second copy when saving all versions is repeated after a full disk', () => {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  const id = store.createRecipe(buildRecipeContent({ name: 'Old' }));
  store.saveRecipe({ id, revisionId: 'other' }, buildRecipeContent({ name: 'New' }));
  const conflict = { id, versions: store.records.read(id).revisions };
  const fillingStore = openStore(limitWrites(storage, 4));
  expect(() => keepAllVersions(fillingStore.records, conflict, nameCopy)).toThrow();

  const reopened = openStore(storage);
  keepAllVersions(reopened.records, conflict, nameCopy);

  expect(
    reopened
      .getSummaries()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['New', 'Old 2']);
});
