import { buildRecipe } from '@test/fixtures/recipes';

import { mergeEdits } from './mergeEdits';

const baseRecipe = { ...buildRecipe(), id: 'recipe', revisionId: 'base' };

function buildCurrentRecipe(changes) {
  return { ...baseRecipe, ...changes, revisionId: 'current' };
}

test('a field that the editor does not own keeps its current value', () => {
  const currentRecipe = buildCurrentRecipe({ bakingLossPct: 12 });

  const merged = mergeEdits(baseRecipe, currentRecipe, buildRecipe({ name: 'Bun' }));

  expect(merged.content).toMatchObject({ name: 'Bun', bakingLossPct: 12 });
});

test('changes to different fields merge into the current revision', () => {
  const currentRecipe = buildCurrentRecipe({ yieldCount: 24 });

  const merged = mergeEdits(baseRecipe, currentRecipe, buildRecipe({ name: 'Bun' }));

  expect(merged).toMatchObject({
    replacedRecipe: { revisionId: 'current' },
    content: { name: 'Bun', yieldCount: 24 },
  });
});

test('different changes to one field leave the current revision in place', () => {
  const currentRecipe = buildCurrentRecipe({ name: 'Loaf' });

  const merged = mergeEdits(baseRecipe, currentRecipe, buildRecipe({ name: 'Bun' }));

  expect(merged.replacedRecipe.revisionId).toBe('base');
});

test('equal changes to one field replace the current revision', () => {
  const currentRecipe = buildCurrentRecipe({ name: 'Bun' });

  const merged = mergeEdits(baseRecipe, currentRecipe, buildRecipe({ name: 'Bun' }));

  expect(merged.replacedRecipe.revisionId).toBe('current');
});

test('edits to a deleted recipe are applied to the base revision', () => {
  const merged = mergeEdits(baseRecipe, undefined, buildRecipe({ name: 'Bun' }));

  expect(merged).toMatchObject({
    replacedRecipe: { revisionId: 'base' },
    content: { name: 'Bun' },
  });
});
