import { act, screen } from '@testing-library/react-native';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { buildPriceContent } from '@test/fixtures/records';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openRecipe(recipe = buildRecipe(), settings = {}) {
  const app = await renderApp({
    settings,
    prepare: ({ recipes, prices }) => {
      recipes.createRecipe(recipe);
      prices.savePrice(buildPriceContent({ ingredientKey: 'ref:bread_flour' }));
    },
  });
  await pressButton(new RegExp(recipe.name));
  return app;
}

function getLine(index) {
  return screen.getAllByTestId('recipe-line')[index];
}

function listRecipeNames({ user }) {
  return user.recipes.getSummaries().map((summary) => summary.name);
}

test("a line shows its weight, baker's percentage and cost", async () => {
  await openRecipe();

  expect(getLine(0)).toHaveTextContent('Bread flour1,000100.0%3,000');
});

test('the cost card shows the unit cost, the batch cost and the missing price count', async () => {
  await openRecipe();

  expect(screen.getByTestId('cost-card')).toHaveTextContent(
    'Cost per piece300MMKBatch3,000Prices missing: 1',
  );
});

test('a line without a price has a badge', async () => {
  await openRecipe();

  expect(getLine(1)).toHaveTextContent(/^Waterprice missing/);
});

test('the unit weight is rounded to 0.1 g', async () => {
  await openRecipe(buildRecipe({ yieldCount: 24 }));

  expect(screen.getByTestId('unit-weight')).toHaveTextContent(/^66\.7 g/);
});

test('a trace ingredient shows "<0.1%"', async () => {
  await openRecipe(
    buildRecipe({ lines: [buildLine('bread_flour', 1000), buildLine('salt', 0.2)] }),
  );

  expect(getLine(1)).toHaveTextContent(/<0\.1%/);
});

test('without a flour line the percentage is a dash, with a hint', async () => {
  await openRecipe(buildRecipe({ lines: [buildLine('water', 600)] }));

  expect(getLine(0)).toHaveTextContent(/—/);
  expect(screen.getByText(/mark at least one flour/)).toBeOnTheScreen();
});

test('figures follow the language, unit and digit settings', async () => {
  await openRecipe(buildRecipe(), { language: 'my', unitSystem: 'myanmar', digits: 'myanmar' });

  expect(screen.getByTestId('total-weight')).toHaveTextContent(/^၉၇\.၉၈ ကျပ်သား/);
});

test('Duplicate opens a copy and keeps the original', async () => {
  const app = await openRecipe();
  await pressButton('Recipe options');

  await pressButton('Duplicate');

  expect(screen.getByRole('heading', { name: 'Milk bread (copy)' })).toBeOnTheScreen();
  expect(listRecipeNames(app).sort()).toEqual(['Milk bread', 'Milk bread (copy)']);
});

test('a confirmed deletion returns to the empty list', async () => {
  await openRecipe();
  await pressButton('Recipe options');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
});

test('a deletion also removes the draft of the recipe', async () => {
  const { user } = await openRecipe();
  const baseRecipe = user.recipes.getRecipe(user.recipes.getSummaries()[0].id);
  act(() => user.recipeDrafts.setDraft(baseRecipe.id, { baseRecipe, values: { name: 'Bun' } }));
  await pressButton('Recipe options');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.queryByText('Not saved yet: Bun')).toBeNull();
});

test('an edit that arrives during the confirmation conflicts with the deletion', async () => {
  const { user } = await openRecipe();
  const [{ id }] = user.recipes.getSummaries();
  await pressButton('Recipe options');
  await pressButton('Delete');
  act(() => user.recipes.updateRecipe(id, { yieldCount: 24 }));

  await pressButton('Delete');

  expect(user.recipes.getRecipe(id)).toMatchObject({ yieldCount: 24, syncState: 'conflict' });
});

test('a cancelled deletion keeps the recipe', async () => {
  const app = await openRecipe();
  await pressButton('Recipe options');
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(listRecipeNames(app)).toEqual(['Milk bread']);
});

test.each(['/recipes/missing', '/recipes/missing/edit'])(
  '%s shows the not-found state',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('Recipe not found')).toBeOnTheScreen();
  },
);

test('a preservative line stays in grams when weights are in kyattha', async () => {
  const lines = [buildLine('bread_flour', 1000), buildLine('potassium_sorbate', 1.9)];

  await openRecipe(buildRecipe({ lines }), { unitSystem: 'myanmar' });

  expect(getLine(1)).toHaveTextContent(/1\.9 g/);
});
