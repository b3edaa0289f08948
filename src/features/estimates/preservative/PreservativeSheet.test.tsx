import { act, screen } from '@testing-library/react-native';

import {
  createReferenceLines,
  createReferenceRecipe,
  TWO_KG_DOUGH_G,
} from '@test/fixtures/referenceRecipe';
import { pressButton, typeText } from '@test/interactions';
import { openEstimateSheet, openRecipe } from '@test/openRecipe';

const CAKE = { productType: 'butter_cake' };

function createDose(preservativeId, preservativePpm) {
  return { preservativeId, preservativePpm };
}

function openBatch(overrides) {
  return openRecipe(createReferenceRecipe(TWO_KG_DOUGH_G, overrides));
}

async function openSheet(overrides = CAKE) {
  const app = await openBatch(overrides);
  await openEstimateSheet('Preservative');
  return app;
}

function getResult() {
  return screen.getByTestId('dose-result');
}

describe('the Preservative sheet', () => {
  test('converts grams to ppm', async () => {
    await openSheet();

    await typeText('Grams', '1.5');

    expect(screen.getByLabelText('Target ppm')).toHaveDisplayValue('750');
    expect(getResult()).toHaveTextContent('Within the limit750ppmGB 2760-2024 limit: 1,000 ppm');
  });

  test('converts ppm to grams, rounded down', async () => {
    await openSheet();

    await typeText('Target ppm', '999');

    expect(screen.getByLabelText('Grams')).toHaveDisplayValue('1.99');
  });

  test('warns of a dose over the limit', async () => {
    await openSheet();

    await typeText('Grams', '3');

    expect(getResult()).toHaveTextContent(
      /Over the limit1,500ppm.*GB 2760-2024 limit of 1,000 ppm/,
    );
  });

  test('fills half of the bar for twice the limit', async () => {
    await openSheet();

    await typeText('Grams', '4');

    const bar = screen.getByRole('progressbar', { name: /within the limit/ });
    expect(bar).toHaveAccessibilityValue({ now: 50 });
  });

  test('vibrates once when the dose crosses the limit', async () => {
    const { services } = await openSheet();

    await typeText('Grams', '1');
    await typeText('Grams', '3');
    await typeText('Grams', '30');

    expect(services.haptics.notifyWarning).toHaveBeenCalledTimes(1);
  });

  test('saves the offered maximum', async () => {
    const { getRecipe } = await openSheet();

    await pressButton('Use this');
    await pressButton('Save');

    expect(getRecipe()).toMatchObject(createDose('potassium_sorbate', 1000));
  });

  test('keeps the exact saved dose when saved without typing', async () => {
    const { getRecipe } = await openSheet(createDose('sorbic_acid', 999.987654321));

    await pressButton('Save');

    expect(getRecipe().preservativePpm).toBe(999.987654321);
  });

  test('refuses an ambiguous amount', async () => {
    const { getRecipe } = await openSheet();
    await typeText('Grams', '1,5');

    await pressButton('Save');

    expect(screen.getByText(/The comma is unclear/)).toBeOnTheScreen();
    expect(getRecipe().preservativePpm).toBeUndefined();
  });

  test('says that a cookie permits none before an amount is typed', async () => {
    await openSheet({ productType: 'cookie' });

    expect(getResult()).toHaveTextContent(/Not permitted.*“Biscuits”/);
  });

  test('holds no reference value for the product type "other"', async () => {
    await openSheet({ productType: 'other' });

    expect(getResult()).toHaveTextContent(/No reference value held/);
  });

  test('removes the saved dose', async () => {
    const { getRecipe } = await openSheet(createDose('sorbic_acid', 800));

    await pressButton('Remove the dose');

    expect(getRecipe().preservativePpm).toBeUndefined();
  });

  test('keeps the typed amount during a visit to the standards', async () => {
    const { getPathname } = await openSheet();
    await typeText('Grams', '1.5');

    await pressButton('Standards reference');
    expect(getPathname()).toBe('/standards');
    await pressButton('Back');

    expect(screen.getByLabelText('Grams')).toHaveDisplayValue('1.5');
  });
});

describe('the recipe detail', () => {
  async function updateRecipe({ user, recipeId }, fields) {
    await act(async () => user.recipes.updateRecipe(recipeId, fields));
  }

  test('shows the saved dose in grams', async () => {
    await openBatch(createDose('calcium_propionate', 1500));

    expect(screen.getByTestId('dose-card')).toHaveTextContent(/Calcium propionate.*3 g/);
  });

  test('does not flag a dose at the limit', async () => {
    await openBatch(createDose('sorbic_acid', 1000));

    expect(screen.queryByTestId('preservative-warning')).toBeNull();
  });

  test('flags a dose that baking loss takes over the limit, with both figures', async () => {
    await openBatch({ ...createDose('sorbic_acid', 1000), bakingLossPct: 12 });

    expect(screen.getByTestId('preservative-warning')).toHaveTextContent(
      /1,000 ppm becomes 1,136 ppm as acid after baking/,
    );
  });

  test('rechecks the dose when the product type changes', async () => {
    const app = await openBatch(createDose('sorbic_acid', 800));

    await updateRecipe(app, { productType: 'cookie' });

    expect(screen.getByTestId('preservative-warning')).toHaveTextContent(/Not permitted/);
  });

  test('rechecks the dose when a preservative line is added', async () => {
    const app = await openBatch(createDose('sorbic_acid', 800));
    const lines = createReferenceLines({ bread_flour: 1250, water: 747, calcium_propionate: 3 });

    await updateRecipe(app, { lines });

    expect(screen.getByTestId('preservative-warning')).toHaveTextContent(/Together they use 140%/);
  });
});

describe('custom lines', () => {
  function createLines(customName) {
    const customLine = { id: 'custom', customName, weightG: 9, isFlour: false };
    return [...createReferenceLines(TWO_KG_DOUGH_G), customLine];
  }

  test('the detail names a custom preservative as unchecked', async () => {
    await openBatch({ lines: createLines('Sorbate') });

    expect(screen.getByTestId('unchecked-preservatives')).toHaveTextContent(
      /Not checked against the limit: Sorbate/,
    );
  });

  test('the sheet does not pass a dose beside a custom preservative', async () => {
    await openSheet({ lines: createLines('Sorbate'), ...createDose('sorbic_acid', 500) });

    expect(screen.getByTestId('dose-result')).toHaveTextContent(/Not fully checked/);
  });

  test('the sheet says that other custom ingredients are not counted', async () => {
    await openSheet({ lines: createLines('Bun mix') });

    expect(screen.getByText(/one of your own ingredients/)).toBeOnTheScreen();
  });
});
