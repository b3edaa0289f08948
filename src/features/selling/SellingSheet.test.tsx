import { act, screen } from '@testing-library/react-native';

import { buildPrices, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressControl, pressText, typeText } from '@test/interactions';
import { openRecipe } from '@test/openRecipe';
import { advanceTime } from '@test/renderApp';

const COST_FIELDS = { packagingCostPerPieceMmk: 50, otherCostsPerBatchMmk: 1500 };
const SELLING_FIELDS = { ...COST_FIELDS, sellingPricePerPieceMmk: 800 };

async function openPricedRecipe(fields = {}, pricesMmk = { bread_flour: 3000, water: 0 }) {
  const app = await openRecipe(buildRecipe(fields));
  await act(async () =>
    buildPrices(pricesMmk).forEach((price) => app.user.prices.savePrice(price)),
  );
  return app;
}

async function openSheet(fields, pricesMmk) {
  const app = await openPricedRecipe(fields, pricesMmk);
  await pressText('Selling price');
  return app;
}

test('a selling price gives the profit and the margin', async () => {
  await openSheet(COST_FIELDS);

  await typeText('Selling price per piece', '800');

  expect(screen.getByTestId('profit-card')).toHaveTextContent(/Profit per piece300MMKMargin 37.5%/);
});

test('an ingredient without a price is named', async () => {
  await openSheet(COST_FIELDS, { bread_flour: 3000 });

  expect(screen.getByTestId('missing-prices')).toHaveTextContent(/^No price: Water/);
});

test('a price below the cost is named a loss', async () => {
  await openSheet(COST_FIELDS);

  await typeText('Selling price per piece', '400');

  expect(screen.getByTestId('profit-card')).toHaveTextContent(/Loss per piece100/);
});

test('a target margin gives the price that is saved', async () => {
  const { getRecipe } = await openSheet();
  await typeText('Packaging cost per piece', '၅၀');
  await typeText('Other costs per batch', '1,500');
  await pressControl('radio', 'My margin');
  await typeText('Target margin', '37.5');

  await pressButton('Save');

  expect(getRecipe()).toMatchObject(SELLING_FIELDS);
});

test('a target margin without any cost says why it gives no price', async () => {
  await openSheet({}, {});
  await pressControl('radio', 'My margin');

  await pressButton('Save');

  expect(screen.getByText(/^These costs give no price/)).toBeOnTheScreen();
});

test('an invalid cost is not saved', async () => {
  const { getRecipe } = await openSheet(SELLING_FIELDS);
  await typeText('Packaging cost per piece', 'abc');

  await pressButton('Save');

  expect(getRecipe()).toMatchObject(SELLING_FIELDS);
});

test('an emptied field is removed from the recipe', async () => {
  const { getRecipe } = await openSheet(SELLING_FIELDS);
  await typeText('Selling price per piece', '');

  await pressButton('Save');

  expect(getRecipe().sellingPricePerPieceMmk).toBeUndefined();
});

test('the chart gives each share of the full cost', async () => {
  await openSheet(COST_FIELDS);

  expect(screen.getByTestId('cost-chart')).toHaveTextContent(
    /Bread flour60.0%Packaging10.0%Other costs30.0%/,
  );
});

test('a margin on a cost with missing prices says so', async () => {
  await openPricedRecipe(SELLING_FIELDS, { bread_flour: 3000 });

  expect(screen.getByText('Margin at most 37.5%: prices missing')).toBeOnTheScreen();
});

test('the cost card keeps to the ingredient cost', async () => {
  await openPricedRecipe(SELLING_FIELDS);

  expect(screen.getByTestId('cost-card')).toHaveTextContent(/Cost per piece300MMK/);
});

describe('the printout', () => {
  async function shareText({ includeCosts }) {
    const { services } = await openPricedRecipe(SELLING_FIELDS);
    await pressButton('Print or share');
    if (includeCosts) await pressText('Include costs');
    await pressText('Share as text');
    await advanceTime();
    return services.printing.shareText.mock.lastCall[0];
  }

  test('has the selling fields when costs are chosen', async () => {
    expect(await shareText({ includeCosts: true })).toContain(
      [
        'Packaging cost per piece: 50 MMK',
        'Other costs per batch: 1,500 MMK',
        'Full cost per piece: 500 MMK',
        'Selling price per piece: 800 MMK',
        'Profit per piece: 300 MMK',
        'Margin 37.5%',
      ].join('\n'),
    );
  });

  test('has no selling field by default', async () => {
    expect(await shareText({ includeCosts: false })).not.toMatch(/MMK|Margin/);
  });
});
