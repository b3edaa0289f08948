import { screen } from '@testing-library/react-native';

import { addIngredients, openEditor, typeWeight } from '@test/editorSteps';
import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressControl, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function getPercentField(name) {
  return screen.getByLabelText(`Baker’s percentage of ${name}`);
}

async function typePercent(name, text) {
  await typeText(`Baker’s percentage of ${name}`, text);
}

async function openPercentView(recipe) {
  const app = await openEditor(recipe);
  await pressControl('radio', '%');
  return { ...app, getWeights: () => app.getRecipe().lines.map((line) => line.weightG) };
}

test('100%, 100% and 1% with a dough weight of 402 g are 200 g, 200 g and 2 g', async () => {
  const { user } = await renderApp({ url: '/recipes/new' });
  await typeText('Name', 'Poolish');
  await addIngredients(['Bread flour', 'Water', 'Salt']);

  await pressControl('radio', '%');
  await pressControl('radio', 'Dough weight');
  await typeText('Total dough weight', '402');
  await typePercent('Water', '100');
  await typePercent('Salt', '1');
  await pressButton('Save');

  const { lines } = user.recipes.getRecipe(user.recipes.getSummaries()[0].id);
  expect(lines.map((line) => line.weightG)).toEqual([200, 200, 2]);
});

test('a flour weight gives each line its grams while typing', async () => {
  await openPercentView();

  await typeText('Total flour weight', '2,500');

  expect(screen.getByText('1,500 g')).toBeOnTheScreen();
});

test('the weight view shows the grams of a typed percentage', async () => {
  await openPercentView();
  await typePercent('Water', '၆၅');

  await pressControl('radio', 'g');

  expect(screen.getByLabelText('Weight of Water')).toHaveDisplayValue('650');
});

test('switching there and back leaves nothing to discard', async () => {
  const lines = [buildLine('bread_flour', 333), buildLine('salt', 1.234)];
  const { getPathname, recipeId } = await openPercentView(buildRecipe({ lines }));

  await pressControl('radio', 'g');
  await pressButton('Back');

  expect(getPathname()).toBe(`/recipes/${recipeId}`);
});

test('a typed percentage returns as typed although its weight is rounded', async () => {
  await openPercentView();
  await typeText('Total flour weight', '333');
  await typePercent('Water', '1.25');

  await pressControl('radio', 'g');
  await pressControl('radio', '%');

  expect(getPercentField('Water')).toHaveDisplayValue('1.25');
});

test('a weight edited between two visits gives a new percentage', async () => {
  await openPercentView();
  await pressControl('radio', 'g');

  await typeWeight('Water', '700');
  await pressControl('radio', '%');

  expect(getPercentField('Water')).toHaveDisplayValue('70');
});

test('the dough weight starts as the total of the lines', async () => {
  await openPercentView();

  await pressControl('radio', 'Dough weight');

  expect(screen.getByLabelText('Total dough weight')).toHaveDisplayValue('1600');
});

test('an invalid percentage keeps the view open with a message', async () => {
  await openPercentView();
  await typePercent('Water', '6,5');

  await pressControl('radio', 'g');

  expect(getPercentField('Water')).toHaveDisplayValue('6,5');
  expect(screen.getByText(/comma/)).toBeOnTheScreen();
});

test('an empty base weight is not saved', async () => {
  const { getWeights } = await openPercentView();

  await typeText('Total flour weight', '');
  await pressButton('Save');

  expect(screen.getByLabelText('Total flour weight')).toBeOnTheScreen();
  expect(getWeights()).toEqual([1000, 600]);
});

test('a line over the weight limit gets a message', async () => {
  await openPercentView();

  await typeText('Total flour weight', '150000');
  await pressButton('Save');

  expect(screen.getByText('This comes to more than 100 kg')).toBeOnTheScreen();
});

test('flours that do not add up to 100% are pointed out', async () => {
  await openPercentView();

  await typePercent('Bread flour', '90');

  expect(screen.getByText(/The flours add up to 90\.0%/)).toBeOnTheScreen();
});

test('a line added in the percent view takes a percentage', async () => {
  const { getWeights } = await openPercentView();

  await addIngredients(['Salt']);
  await typePercent('Salt', '1.8');
  await pressButton('Save');

  expect(getWeights()).toEqual([1000, 600, 18]);
});

test('weights without a flour stay in the weight view', async () => {
  await openPercentView(buildRecipe({ lines: [buildLine('water', 600)] }));

  expect(screen.getByLabelText('Weight of Water')).toHaveDisplayValue('600');
});

test('a draft reopens in the percent view', async () => {
  const { services, unmount, recipeId } = await openPercentView();
  await typePercent('Water', '65');
  unmount();

  await renderApp({ services, url: `/recipes/${recipeId}/edit` });

  expect(getPercentField('Water')).toHaveDisplayValue('65');
});

describe('Undo after switching the view', () => {
  async function removeWater() {
    await pressButton('Options for Water');
    await pressButton('Remove');
  }

  test('gives a line removed as a weight its percentage', async () => {
    await openEditor();
    await removeWater();
    await pressControl('radio', '%');

    await pressButton('Undo');

    expect(getPercentField('Water')).toHaveDisplayValue('60');
  });

  test('gives a line removed as a percentage its weight', async () => {
    await openPercentView();
    await typePercent('Water', '65');
    await removeWater();
    await pressControl('radio', 'kg');

    await pressButton('Undo');

    expect(screen.getByLabelText('Weight of Water')).toHaveDisplayValue('0.65');
  });

  test('keeps the ratio when the other lines grew to fill the dough weight', async () => {
    const { getWeights } = await openPercentView();
    await pressControl('radio', 'Dough weight');
    await removeWater();
    await pressControl('radio', 'g');

    await pressButton('Undo');
    await pressButton('Save');

    expect(getWeights()).toEqual([1600, 960]);
  });
});
