import { screen } from '@testing-library/react-native';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressControl, pressText, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

/** Returns a function that saves the batch and returns the new recipe. */
async function openScaleMode(modeLabel, overrides) {
  const { user, getPathname } = await renderApp({
    prepare: ({ recipes }) => recipes.createRecipe(buildRecipe(overrides)),
  });
  await pressText('Milk bread');
  await pressButton('Scale');
  await pressControl('radio', modeLabel);
  return async () => {
    await pressButton('Save as new');
    return user.recipes.getRecipe(getPathname().split('/')[2]);
  };
}

describe('an ingredient on hand', () => {
  test('flour 100 g and water 60 g, scaled to 140 g of flour, need 84 g of water', async () => {
    const lines = [buildLine('bread_flour', 100), buildLine('water', 60)];
    const saveBatch = await openScaleMode('Ingredient on hand', { lines });

    await typeText('Amount on hand', '140');

    expect((await saveBatch()).lines).toMatchObject([{ weightG: 140 }, { weightG: 84 }]);
  });

  test('is shared among the lines that use it', async () => {
    const lines = [
      buildLine('bread_flour', 1000),
      buildLine('water', 400),
      buildLine('water', 200, { id: 'second' }),
    ];
    const saveBatch = await openScaleMode('Ingredient on hand', { lines });

    await pressControl('radio', 'Water');
    await typeText('Amount on hand', '300');

    expect((await saveBatch()).lines.map((line) => line.weightG)).toEqual([500, 200, 100]);
  });
});

describe('pieces of a baked weight', () => {
  test('allow for the saved baking loss', async () => {
    const saveBatch = await openScaleMode('Baked weight', { bakingLossPct: 12 });

    await typeText('Target pieces', '32');
    await typeText('Each, after baking', '88');

    expect(await saveBatch()).toMatchObject({
      yieldCount: 32,
      lines: [{ weightG: 2000 }, { weightG: 1200 }],
    });
  });

  test('give no batch while the baking loss is unknown', async () => {
    await openScaleMode('Baked weight');

    await typeText('Each, after baking', '80');

    expect(screen.getByTestId('scale-result')).toHaveTextContent(/—/);
  });

  test('use a typed baking loss when none is saved', async () => {
    await openScaleMode('Baked weight');

    await typeText('Each, after baking', '80');
    await typeText('Baking loss', '20');

    expect(screen.getByText('10 × 100 g each')).toBeOnTheScreen();
  });
});
