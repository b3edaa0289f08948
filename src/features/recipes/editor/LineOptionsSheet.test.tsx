import { screen } from '@testing-library/react-native';

import { openEditor, typeWeight } from '@test/editorSteps';
import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { buildPriceContent } from '@test/fixtures/records';
import { pressButton, pressControl, typeText } from '@test/interactions';

const customLine = { id: 'custom', customName: 'Pandan', weightG: 10, isFlour: false };

async function closeSheetAndSave() {
  await pressButton('Close');
  await pressButton('Save');
}

async function openCustomValues(line = customLine) {
  const app = await openEditor(buildRecipe({ lines: [line] }));
  await pressButton('Options for Pandan');
  await pressButton(/^Name and values/);
  return app;
}

test('a moved line keeps the weight that was typed', async () => {
  const { getRecipe } = await openEditor();
  await typeWeight('Water', '650');
  await pressButton('Options for Water');

  await pressButton('Move up');
  await closeSheetAndSave();

  expect(getRecipe().lines).toEqual([buildLine('water', 650), buildLine('bread_flour', 1000)]);
});

test('a removed line is not saved', async () => {
  const { getRecipe } = await openEditor();
  await pressButton('Options for Bread flour');

  await pressButton('Remove');
  await pressButton('Save');

  expect(getRecipe().lines).toEqual([buildLine('water', 600)]);
});

test('Undo restores a removed line at its index', async () => {
  const { getRecipe } = await openEditor();
  await typeWeight('Bread flour', '900');
  await pressButton('Options for Bread flour');
  await pressButton('Remove');

  await pressButton('Undo');
  await pressButton('Save');

  expect(getRecipe().lines).toEqual([buildLine('bread_flour', 900), buildLine('water', 600)]);
});

test('the flour switch changes the percentages', async () => {
  await openEditor();
  await pressButton('Options for Water');

  await pressControl('switch', /^Counts as flour/);
  await pressButton('Close');

  expect(screen.getAllByTestId('editor-line')[0]).toHaveTextContent(/62\.5%/);
});

test('a line can take its cost from another price', async () => {
  await openEditor(buildRecipe(), {
    prepare: ({ prices }) => prices.savePrice(buildPriceContent()),
  });
  await pressButton('Options for Bread flour');
  await pressButton(/^Cost source/);

  await pressControl('radio', /^Flour/);
  await closeSheetAndSave();

  expect(screen.getByTestId('batch-cost')).toHaveTextContent(/3,000/);
});

test('a cost source shows its pack as the price list does', async () => {
  await openEditor(buildRecipe(), {
    prepare: ({ prices }) => prices.savePrice(buildPriceContent()),
  });
  await pressButton('Options for Bread flour');

  await pressButton(/^Cost source/);

  expect(screen.getByText('3,000 MMK for 1 kg')).toBeOnTheScreen();
});

test('changing the ingredient keeps only the id and the weight', async () => {
  const line = { ...customLine, waterPct: 80, priceKey: 'ref:water' };
  const { getRecipe } = await openEditor(buildRecipe({ lines: [line] }));
  await pressButton('Options for Pandan');
  await pressButton('Change ingredient');

  await pressButton('Bread flour');
  await closeSheetAndSave();

  expect(getRecipe().lines).toEqual([buildLine('bread_flour', 10, { id: 'custom' })]);
});

describe('the values of a custom ingredient', () => {
  test('accept a water content of 0', async () => {
    const { getRecipe } = await openCustomValues();

    await typeText('Water content', '0');
    await pressButton('Done');
    await closeSheetAndSave();

    expect(getRecipe().lines).toEqual([{ ...customLine, waterPct: 0 }]);
  });

  test('can be cleared', async () => {
    const { getRecipe } = await openCustomValues({ ...customLine, ph: 6 });

    await typeText('pH', '');
    await pressButton('Done');
    await closeSheetAndSave();

    expect(getRecipe().lines).toEqual([customLine]);
  });

  test('can be copied from a reference ingredient', async () => {
    const { getRecipe } = await openCustomValues();
    await pressButton('Copy from a similar ingredient');

    await pressButton('Bread flour');
    await pressButton('Done');
    await closeSheetAndSave();

    expect(getRecipe().lines).toEqual([
      { ...customLine, waterPct: 13.36, groverE: 0.228, ph: 6.1 },
    ]);
  });

  test('need a water content beside a sugar equivalent', async () => {
    await openCustomValues();

    await typeText('Sugar equivalent (E)', '1');
    await pressButton('Done');

    expect(screen.getByText(/Enter the water content too/)).toBeOnTheScreen();
  });
});
