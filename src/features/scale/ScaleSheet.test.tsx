import { fireEvent, screen } from '@testing-library/react-native';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

async function renderDetail(overrides = {}, settings = {}) {
  const { user } = await renderApp({
    settings,
    prepare: ({ recipes }) => recipes.createRecipe(buildRecipe(overrides)),
  });
  await pressText('Milk bread');
  return () => user.recipes.getSummaries().map(({ id }) => user.recipes.getRecipe(id));
}

async function renderSheet(overrides, settings) {
  const getRecipes = await renderDetail(overrides, settings);
  await pressButton('Scale');
  return getRecipes;
}

async function scaleByFactor(text) {
  await pressText('Factor');
  await typeText('Scale factor', text);
}

afterEach(() => jest.restoreAllMocks());

test('scaling 12 pieces to 120 and saving takes 2 taps', async () => {
  const getRecipes = await renderDetail({ yieldCount: 12 });
  const press = jest.spyOn(fireEvent, 'press');

  await pressButton('Scale');
  await typeText('Target pieces', '120');
  await pressButton('Save as new');

  expect(getRecipes()).toContainEqual(
    expect.objectContaining({ name: 'Milk bread ×10', yieldCount: 120 }),
  );
  expect(press).toHaveBeenCalledTimes(2);
});

test('24 pieces scaled to 23 need 958.3 g of flour', async () => {
  await renderSheet({ yieldCount: 24 });

  await typeText('Target pieces', '၂၃');

  expect(screen.getByText('958.3 g')).toBeOnTheScreen();
});

test('a total weight shows the resulting pieces and unit weight', async () => {
  await renderSheet();

  await pressText('Weight');
  await typeText('Target total weight', '4,000');

  expect(screen.getByText('25 × 160 g each')).toBeOnTheScreen();
});

test('a total weight is read in the display unit', async () => {
  await renderSheet({ lines: [buildLine('bread_flour', 453.59237)] }, { unitSystem: 'imperial' });

  await pressText('Weight');
  await typeText('Target total weight', '32');

  expect(screen.getByText('× 2')).toBeOnTheScreen();
});

test('0.12 g of yeast at factor 0.25 is saved as 0.03 g', async () => {
  const getRecipes = await renderSheet({ lines: [buildLine('instant_yeast', 0.12)] });

  await scaleByFactor('0.25');
  await pressButton('Save as new');

  expect(
    getRecipes()
      .map(({ lines }) => lines[0].weightG)
      .sort(),
  ).toEqual([0.03, 0.12]);
});

test('a factor above 100 names the range', async () => {
  await renderSheet();

  await scaleByFactor('101');

  expect(screen.getByText('Choose between 0.01 and 100 times the recipe.')).toBeOnTheScreen();
});

test('a fractional piece count gets a message', async () => {
  await renderSheet();

  await typeText('Target pieces', '2.5');

  expect(screen.getByText(/whole number/)).toBeOnTheScreen();
});

test('a batch past the line weight bound is shown and not saved', async () => {
  const getRecipes = await renderSheet({ lines: [buildLine('bread_flour', 2000)] });
  await scaleByFactor('60');

  await pressButton('Save as new');

  expect(screen.getByText('120,000 g')).toBeOnTheScreen();
  expect(getRecipes()).toHaveLength(1);
});

test('a double tap on "Save as new" saves one recipe', async () => {
  const getRecipes = await renderSheet();
  const button = screen.getByRole('button', { name: 'Save as new' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(getRecipes()).toHaveLength(2);
});

test('a preservative line stays in grams when weights are in kyattha', async () => {
  const lines = [buildLine('bread_flour', 1000), buildLine('potassium_sorbate', 3.8)];
  await renderSheet({ lines }, { unitSystem: 'myanmar' });

  await scaleByFactor('0.5');

  expect(screen.getAllByTestId('scaled-line')[1]).toHaveTextContent(/1\.9 g/);
});
