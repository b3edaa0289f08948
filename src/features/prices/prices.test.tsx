import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

const FLOUR_PRICE = {
  ingredientKey: 'ref:bread_flour',
  packAmount: 1,
  packUnit: 'kg',
  packG: 1000,
  packPriceMmk: 3000,
};
const EIGHT_INGREDIENTS = [
  'bread_flour',
  'whole_milk',
  'white_sugar',
  'unsalted_butter',
  'whole_egg',
  'whole_milk_powder',
  'salt',
  'instant_yeast',
];

async function renderDetail(lines, prices = []) {
  const app = await renderApp({
    prepare(user) {
      user.recipes.createRecipe(buildRecipe({ lines }));
      prices.forEach((price) => user.prices.savePrice(price));
    },
  });
  await pressText('Milk bread');
  return app;
}

function renderPrices() {
  return renderApp({ url: '/prices', prepare: (user) => user.prices.savePrice(FLOUR_PRICE) });
}

function expectBatchCost(text) {
  expect(within(screen.getByTestId('batch-cost')).getByText(text)).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

describe('from a recipe', () => {
  test('pricing 8 ingredients takes 9 taps', async () => {
    await renderDetail(EIGHT_INGREDIENTS.map((id) => buildLine(id, 100)));
    const press = jest.spyOn(fireEvent, 'press');

    await pressText('Prices missing: 8');
    for (let index = 0; index < EIGHT_INGREDIENTS.length; index++) {
      await typeText('Pack price', '1000');
      await pressButton(/^Save/);
    }

    expectBatchCost('800');
    expect(press).toHaveBeenCalledTimes(9);
  });

  test('changing the flour price takes 2 taps', async () => {
    await renderDetail([buildLine('bread_flour', 1000)], [FLOUR_PRICE]);
    const press = jest.spyOn(fireEvent, 'press');

    await pressButton(/^Price of Bread flour/);
    await typeText('Pack price', '185,000');
    await pressButton('Save');

    expectBatchCost('185,000');
    expect(press).toHaveBeenCalledTimes(2);
  });

  test('12 eggs of 50 g for 2,000 MMK make 1200 g cost 4,000 MMK', async () => {
    await renderDetail([buildLine('whole_egg', 1200)]);
    await pressButton(/^Price of Whole egg/);

    await typeText('Pack price', '2,000');
    await typeText('Pack size', '၁၂');
    await pressText('pcs');
    await typeText('Weight of one piece', '50');
    await pressButton('Save');

    expectBatchCost('4,000');
  });

  test('flour at 5,200 MMK per viss makes 500 g cost 1,592 MMK', async () => {
    await renderDetail([buildLine('bread_flour', 500)]);
    await pressButton(/^Price of Bread flour/);

    await typeText('Pack price', '5200');
    await pressText('viss');
    await pressButton('Save');

    expectBatchCost('1,592');
  });

  test('a price of 0 is a price', async () => {
    await renderDetail([buildLine('water', 600)]);
    await pressButton(/^Price of Water/);

    await typeText('Pack price', '0');
    await pressButton('Save');

    expect(screen.queryByText('price missing')).toBeNull();
  });

  test("a line with another cost source edits that source's price", async () => {
    await renderDetail(
      [buildLine('cake_flour', 500, { priceKey: 'ref:bread_flour' })],
      [FLOUR_PRICE],
    );

    await pressButton(/^Price of Cake flour/);

    expect(screen.getByLabelText('Pack price')).toHaveDisplayValue('3000');
  });

  test('an ambiguous price gets a message and stays in the field', async () => {
    await renderDetail([buildLine('salt', 20)]);
    await pressButton(/^Price of Salt/);

    await typeText('Pack price', '3,5');
    await pressButton('Save');

    expect(screen.getByText(/comma/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pack price')).toHaveDisplayValue('3,5');
  });
});

describe('the list', () => {
  test('an empty list offers to add a price', async () => {
    await renderApp({ url: '/prices' });

    await pressButton('Add a price');
    await pressText('Bread flour');
    await typeText('Pack price', '4200');
    await pressButton('Save');

    expect(screen.getByText('4,200 MMK for 1 kg')).toBeOnTheScreen();
  });

  test('a pack reopens as it was entered', async () => {
    await renderPrices();
    await pressText('Bread flour');
    await typeText('Pack size', '0.125');
    await pressButton('Save');
    await advanceTime(1000);

    await pressText('3,000 MMK for 0.125 kg');

    expect(screen.getByLabelText('Pack size')).toHaveDisplayValue('0.125');
  });

  test('search finds a price by its Burmese name', async () => {
    await renderPrices();

    await typeText('Search', 'ပေါင်မုန့်ဂျုံ');

    expect(screen.getByText('Bread flour')).toBeOnTheScreen();
  });

  test('the Undo toast lies above the add button', async () => {
    const prices = [FLOUR_PRICE, { ...FLOUR_PRICE, ingredientKey: 'ref:salt' }];
    await renderApp({ url: '/prices', prepare: (user) => prices.forEach(user.prices.savePrice) });
    await pressText('Bread flour');

    await pressButton('Remove this price');

    expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 166 });
  });

  test('without the add button, the Undo toast lies lower', async () => {
    await renderPrices();
    await pressText('Bread flour');

    await pressButton('Remove this price');

    expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 98 });
  });

  test('Undo restores a removed price', async () => {
    await renderPrices();
    await pressText('Bread flour');
    await pressButton('Remove this price');
    expect(screen.getByText('No prices yet')).toBeOnTheScreen();

    await pressText('Undo');

    expect(screen.getByText('3,000 MMK for 1 kg')).toBeOnTheScreen();
  });
});
