import { screen } from '@testing-library/react-native';

import { openEditor, typeWeight } from '@test/editorSteps';
import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { buildPriceContent } from '@test/fixtures/records';
import { pressControl, typeText } from '@test/screenSteps';

const customLine = { id: 'custom', customName: 'Pandan', weightG: 10, isFlour: false };

async function closeSheetAndSave() {
  await pressControl('Close');
  await pressControl('Save');
}

async function openCustomValues(line = customLine) {
  const app = await openEditor(buildRecipe({ lines: [line] }));
  await pressControl('Options for Pandan');
  await pressControl(/^Name and values/);
  return app;
}

test('a moved line keeps the weight that was typed', async () => {
  const { getRecipe } = await openEditor();
  await typeWeight('Water', '650');
  await pressControl('Options for Water');

  await pressControl('Move up');
  await closeSheetAndSave();

  expect(getRecipe().lines).toEqual([buildLine('water', 650), buildLine('bread_flour', 1000)]);
});

test('a removed line is not saved', async () => {
  const { getRecipe } = await openEditor();
  await pressControl('Options for Bread flour');

  await pressControl('Remove');
  await pressControl('Save');

  expect(getRecipe().lines).toEqual([buildLine('water', 600)]);
});

test('Undo restores a removed line at its index', async () => {
  const { getRecipe } = await openEditor();
  await typeWeight('Bread flour', '900');
  await pressControl('Options for Bread flour');
  await pressControl('Remove');

  await pressControl('Undo');
  await pressControl('Save');

  expect(getRecipe().lines).toEqual([buildLine('bread_flour', 900), buildLine('water', 600)]);
});

test('the flour switch changes the percentages', async () => {
  await openEditor();
  await pressControl('Options for Water');

  await pressControl(/^Counts as flour/, 'switch');
  await pressControl('Close');

  expect(screen.getAllByTestId('editor-line')[0]).toHaveTextContent(/62\.5%/);
});

test('a line can take its cost from another price', async () => {
  await openEditor(buildRecipe(), {
    prepare: ({ prices }) => prices.savePrice(buildPriceContent()),
  });
  await pressControl('Options for Bread flour');
  await pressControl(/^Cost source/);

  await pressControl(/^Flour/, 'radio');
  await closeSheetAndSave();

  expect(screen.getByTestId('batch-cost')).toHaveTextContent(/3,000/);
});

test('changing the ingredient keeps only the id and the weight', async () => {
  const line = { ...customLine, waterPct: 80, priceKey: 'ref:water' };
  const { getRecipe } = await openEditor(buildRecipe({ lines: [line] }));
  await pressControl('Options for Pandan');
  await pressControl('Change ingredient');

  await pressControl('Bread flour');
  await closeSheetAndSave();

  expect(getRecipe().lines).toEqual([buildLine('bread_flour', 10, { id: 'custom' })]);
});

describe('the values of a custom ingredient', () => {
  test('accept a water content of 0', async () => {
    const { getRecipe } = await openCustomValues();

    await typeText('Water content', '0');
    await pressControl('Done');
    await closeSheetAndSave();

    expect(getRecipe().lines).toEqual([{ ...customLine, waterPct: 0 }]);
  });

  test('can be cleared', async () => {
    const { getRecipe } = await openCustomValues({ ...customLine, ph: 6 });

    await typeText('pH', '');
    await pressControl('Done');
    await closeSheetAndSave();

    expect(getRecipe().lines).toEqual([customLine]);
  });

  test('can be copied from a reference ingredient', async () => {
    const { getRecipe } = await openCustomValues();
    await pressControl('Copy from a similar ingredient');

    await pressControl('Bread flour');
    await pressControl('Done');
    await closeSheetAndSave();

    expect(getRecipe().lines).toEqual([
      { ...customLine, waterPct: 13.36, groverE: 0.228, ph: 6.1 },
    ]);
  });

  test('need a water content beside a sugar equivalent', async () => {
    await openCustomValues();

    await typeText('Sugar equivalent (E)', '1');
    await pressControl('Done');

    expect(screen.getByText(/Enter the water content too/)).toBeOnTheScreen();
  });
});
