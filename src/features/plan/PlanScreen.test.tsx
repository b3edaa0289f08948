import { act, screen } from '@testing-library/react-native';

import { buildKilogramPrice, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressControl, pressText, typeText } from '@test/interactions';
import { openRecipe } from '@test/openRecipe';
import { advanceTime, renderApp } from '@test/renderApp';
import { weighItems } from '@test/weighingSteps';

const OVER_LIMIT_DOSE = { preservativeId: 'sorbic_acid', preservativePpm: 1500 };

async function renderPlan({ fields = {}, pieceCount = 120, capacityG = 8000 } = {}) {
  let recipeId;
  const app = await renderApp({
    url: '/plan',
    prepare({ recipes, prices, plan }) {
      recipeId = recipes.createRecipe(buildRecipe(fields));
      prices.savePrice(buildKilogramPrice('bread_flour', 3000));
      plan.saveEntry({ recipeId, name: 'Milk bread', pieceCount });
      plan.setCapacity(capacityG);
    },
  });
  return { ...app, recipeId };
}

async function submitNumber(label, text) {
  await typeText(label, text);
  await pressButton('Done');
  await advanceTime(500);
}

async function shareText(services) {
  await pressText('Share as text');
  return services.printing.shareText.mock.lastCall[0];
}

test('a plan is started from the recipe list', async () => {
  await renderApp({ prepare: (user) => user.recipes.createRecipe(buildRecipe()) });
  await pressButton('Production plan');
  await pressButton('Add a recipe');
  await pressButton(/Milk bread/);

  await submitNumber('Pieces to make', '၁၂၀');

  expect(screen.getByTestId('plan-totals')).toHaveTextContent(/120pcsBatches: 1.*19.2 kg/);
});

test('adding a recipe from its detail opens the plan', async () => {
  const { getPathname } = await openRecipe();
  await pressText('Add to production plan');

  await submitNumber('Pieces to make', '120');

  expect(getPathname()).toBe('/plan');
});

test('without recipes the plan offers to create one', async () => {
  await renderApp({ url: '/plan' });

  expect(screen.getByText('A plan is made from your recipes. Create one first.')).toBeOnTheScreen();
});

test('the mixer capacity splits a recipe into batches', async () => {
  await renderPlan({ capacityG: null });
  await pressText('Mixer capacity');

  await submitNumber('Most dough or batter per batch', '8');

  expect(screen.getAllByText('6,400 g')).toHaveLength(3);
});

test('one piece is named in the singular', async () => {
  await renderPlan({ pieceCount: 1 });

  expect(screen.getByText('1 pc · to weigh')).toBeOnTheScreen();
});

test('a fractional piece count is refused', async () => {
  const { user } = await renderPlan();
  await pressButton('Change Milk bread, 120 pcs');

  await submitNumber('Pieces to make', '1.5');

  expect(user.plan.state.getState().entries[0].pieceCount).toBe(120);
});

test('a recipe over 100 times its yield lists its batches in a sheet', async () => {
  await renderPlan({ pieceCount: 5000 });

  await pressButton('Show all 100 batches');

  expect(screen.getByText('Batch 7')).toBeOnTheScreen();
});

test('a batch opens its weighing view', async () => {
  await renderPlan();

  await pressText('Batch 2');

  expect(screen.getByRole('checkbox', { name: 'Bread flour, 4,000 g' })).toBeOnTheScreen();
});

test('finishing the weighing marks only that batch as weighed', async () => {
  await renderPlan();
  await pressText('Batch 2');
  await weighItems('Bread flour', 'Water');

  await pressButton('Finish');

  expect(screen.getAllByText(/^40 pcs/).map(({ props }) => props.children)).toEqual([
    '40 pcs · to weigh',
    '40 pcs · weighed',
    '40 pcs · to weigh',
  ]);
});

describe('a weighed batch', () => {
  async function weighFirstBatch() {
    await renderPlan();
    await pressText('Batch 1');
    await weighItems('Bread flour', 'Water');
    await pressButton('Finish');
  }

  test('says so when it is opened again', async () => {
    await weighFirstBatch();

    await pressText('Batch 1');

    expect(screen.getByText('This batch has already been weighed.')).toBeOnTheScreen();
  });

  test('is not weighed after its recipe is removed and planned again', async () => {
    await weighFirstBatch();
    await pressButton('Change Milk bread, 120 pcs');
    await pressButton('Remove from the plan');
    await pressButton('Add a recipe');
    await pressButton(/Milk bread/);

    await submitNumber('Pieces to make', '120');

    expect(screen.getAllByText('40 pcs · to weigh')).toHaveLength(3);
  });
});

test('a started batch reports a changed yield', async () => {
  const { user, recipeId } = await renderPlan({ capacityG: null });
  await pressText('Batch 1');
  await weighItems('Bread flour');
  await pressButton('Back');
  await act(async () => user.recipes.updateRecipe(recipeId, { yieldCount: 12 }));

  await pressText('Batch 1');

  expect(screen.getByText(/^The recipe changed after you weighed/)).toBeOnTheScreen();
});

test('a price entered from the shopping list names the changed recipes', async () => {
  await renderPlan();
  await pressControl('radio', 'Shopping list');
  await pressButton('Add the prices');
  await typeText('Pack price', '500');

  await pressButton('Save');
  await advanceTime(500);

  expect(screen.getByText('MMK per piece: Milk bread +30')).toBeOnTheScreen();
});

test('the printout has the dough weight per piece', async () => {
  const { services } = await renderPlan();
  await pressButton('Print or share');

  expect(await shareText(services)).toContain('Per piece: 160 g');
});

test('the shopping list gives the packs to buy', async () => {
  await renderPlan({ pieceCount: 25 });

  await pressControl('radio', 'Shopping list');

  expect(screen.getByText('Buy 3 × 1 kg for 9,000')).toBeOnTheScreen();
});

test('a dose over the limit is flagged', async () => {
  await renderPlan({ fields: OVER_LIMIT_DOSE });

  expect(screen.getByTestId('preservative-warning')).toBeOnTheScreen();
});

test('a deleted recipe is named', async () => {
  const { user, recipeId } = await renderPlan();

  await act(async () => user.recipes.deleteRecipe(recipeId));

  expect(screen.getByText(/^“Milk bread” was deleted/)).toBeOnTheScreen();
});

test('the printout has the batches and no costs by default', async () => {
  const { services } = await renderPlan();
  await pressButton('Print or share');

  const text = await shareText(services);

  expect(text).toContain('Milk bread · 3 × 40 pcs\n• Bread flour: 4,000 g');
  expect(text).not.toContain('MMK');
});

test('the printout has costs when they are chosen', async () => {
  const { services } = await renderPlan();
  await pressButton('Print or share');
  await pressText('Include costs');

  expect(await shareText(services)).toContain('Bread flour: 12 kg · 12 × 1 kg · 36,000 MMK');
});

test('the printout has the dose of each batch and its warning', async () => {
  const { services } = await renderPlan({ fields: OVER_LIMIT_DOSE });
  await pressButton('Print or share');

  expect(await shareText(services)).toMatch(/⚠ Milk bread: [^]*Sorbic acid: 9.6 g · 1,500 ppm/);
});

describe.each([
  [
    'a preservative typed as a custom line',
    {
      lines: [...buildRecipe().lines, { id: 'x', customName: 'E282', weightG: 3, isFlour: false }],
    },
    'Not checked against the limit: E282.',
  ],
  [
    'a dose in a product type without a limit',
    { productType: 'other', ...OVER_LIMIT_DOSE },
    'The preservative was not checked',
  ],
])('%s', (_name, fields, expectedText) => {
  test('is flagged on the screen', async () => {
    await renderPlan({ fields });

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  test('is flagged on the printout', async () => {
    const { services } = await renderPlan({ fields });
    await pressButton('Print or share');

    expect(await shareText(services)).toContain(`⚠ Milk bread: ${expectedText}`);
  });
});

describe('the printed method', () => {
  async function printPlan(pieceCount) {
    const { services } = await renderPlan({ fields: { method: 'Knead well.' }, pieceCount });
    await pressButton('Print or share');
    return shareText(services);
  }

  test('appears once for two batch sizes', async () => {
    expect((await printPlan(101)).match(/Knead well\./g)).toHaveLength(1);
  });

  test('of a scaled batch says that its amounts are not scaled', async () => {
    expect(await printPlan(120)).toContain('Weigh from the table.)\nKnead well.');
  });

  test('of a batch with the saved yield has no note', async () => {
    expect(await printPlan(10)).toContain('Milk bread · Method\nKnead well.');
  });
});
