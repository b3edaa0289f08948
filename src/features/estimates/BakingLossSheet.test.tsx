import { screen } from '@testing-library/react-native';

import { createReferenceRecipe, LEAN_BREAD_G } from '@test/fixtures/referenceRecipe';
import { pressButton, typeText } from '@test/interactions';
import { openEstimateSheet, openRecipe } from '@test/openRecipe';

async function openSheet(overrides = {}) {
  const app = await openRecipe(createReferenceRecipe(LEAN_BREAD_G, overrides));
  await openEstimateSheet('Baking loss');
  return app;
}

async function typeWeights(doughText, bakedText) {
  await typeText('Dough weight per piece', doughText);
  await typeText('Baked weight per piece', bakedText);
}

test('the dough weight starts at the recipe’s unit weight', async () => {
  await openSheet();

  expect(screen.getByLabelText('Dough weight per piece')).toHaveDisplayValue('165');
});

test('the loss and the baked batch weight show while typing', async () => {
  await openSheet();

  await typeWeights('100', '88');

  expect(screen.getByTestId('baking-loss-result')).toHaveTextContent(/12\.0%.*1,452 g/);
});

test('saving stores the loss', async () => {
  const { getRecipe } = await openSheet();
  await typeWeights('100', '88');

  await pressButton('Save');

  expect(getRecipe().bakingLossPct).toBe(12);
});

test.each([
  ['101', 'The baked weight cannot be more than the dough weight'],
  ['0', 'Enter more than 0'],
])('a baked weight of %s is refused', async (bakedText, expectedMessage) => {
  const { getRecipe } = await openSheet();
  await typeWeights('100', bakedText);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getRecipe().bakingLossPct).toBeUndefined();
});

test('the saved loss can be removed', async () => {
  const { getRecipe } = await openSheet({ bakingLossPct: 12 });

  await pressButton('Remove the saved loss');

  expect(getRecipe().bakingLossPct).toBeUndefined();
});
