import { act, fireEvent, screen } from '@testing-library/react-native';

import { INGREDIENTS } from '@test/fixtures/referenceData';
import { createReferenceRecipe, LEAN_BREAD_G, POUND_CAKE_G } from '@test/fixtures/referenceRecipe';
import { pressButton, pressText } from '@test/interactions';
import { openEstimateSheet, openRecipe } from '@test/openRecipe';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

const STORAGE = { storageType: 'ambient', storageTempC: 30, packaging: 'bagged' };

function createCake(overrides = {}) {
  return createReferenceRecipe(POUND_CAKE_G, {
    productType: 'butter_cake',
    ...STORAGE,
    ...overrides,
  });
}

function createCustomLine(values) {
  return { id: 'custom', customName: 'Pandan', weightG: 200, isFlour: false, ...values };
}

function getPanel() {
  return screen.getByTestId('estimate-panel');
}

test('the panel shows aW with its band, and aW after baking', async () => {
  await openRecipe(createCake({ bakingLossPct: 8 }));

  expect(getPanel()).toHaveTextContent(/0\.91aW0\.86 after bakingMedium/);
});

test('the panel shows pH and shelf life', async () => {
  await openRecipe(createCake());

  expect(getPanel()).toHaveTextContent(/6\.3pH3 daysShelf life/);
});

test('the panel carries the disclaimer', async () => {
  await openRecipe();

  expect(getPanel()).toHaveTextContent(/for education and planning only/);
});

test('figures follow the Burmese digit setting', async () => {
  await openRecipe(createCake(), { settings: { language: 'my', digits: 'myanmar' } });

  expect(screen.getByTestId('shelf-life')).toHaveTextContent(/၃ ရက်/);
});

test('a recipe without water gives the reason and opens the editor', async () => {
  const lines = [createCustomLine({ waterPct: 0, ph: 6 })];
  const { getPathname, recipeId } = await openRecipe(createReferenceRecipe({}, { lines }));
  expect(getPanel()).toHaveTextContent(/aW unavailableThis recipe contains no water/);

  await pressText('Edit the ingredients');

  expect(getPathname()).toBe(`/recipes/${recipeId}/edit`);
});

test('an excluded ingredient is named and marks the figure as partial', async () => {
  const cake = createCake();
  await openRecipe({ ...cake, lines: [...cake.lines, createCustomLine()] });

  expect(getPanel()).toHaveTextContent(/Medium · Partial.*not known: Pandan/);
});

test('a missing storage setting offers the Storage sheet', async () => {
  await openRecipe();

  await pressText('Set storage');

  expect(screen.getByTestId('storage-result')).toBeOnTheScreen();
});

test('chilled storage at 30 °C says that the ambient rule applies', async () => {
  await openRecipe(createCake({ storageType: 'chilled' }));

  expect(getPanel()).toHaveTextContent(
    /too warm to count as “Chilled”, so the days are for “Ambient”/,
  );
});

test('a suggestion names the recipe’s figure and opens its chapter', async () => {
  const { getPathname } = await openRecipe(createReferenceRecipe({ ...LEAN_BREAD_G, salt: 30 }));
  expect(getPanel()).toHaveTextContent(/Salt is 3\.0% of the flour; 1\.2–2\.5% is usual/);

  fireEvent.press(screen.getAllByText('Read why')[1]);
  await advanceTime();

  expect(getPathname()).toBe('/learn/ingredient-functions');
});

test('suggestions beyond the second appear on request', async () => {
  await openRecipe(createReferenceRecipe({ bread_flour: 1000, water: 600 }));

  await pressButton('More suggestions (1)');

  expect(screen.getAllByText('Read why')).toHaveLength(3);
});

test('the explanation shows the shelf-life factors', async () => {
  await openRecipe(createCake({ packaging: 'open' }));

  await openEstimateSheet('How is this calculated?');

  expect(screen.getByTestId('shelf-life-factors')).toHaveTextContent(
    /Base daysAmbient3 days.*Packaging× 0\.7.*Shelf life2 days/,
  );
});

test('before the first download the panel offers a retry and claims no missing limit', async () => {
  const services = createTestServices();
  services.setOnline(false);

  await openRecipe(createCake({ preservativeId: 'sorbic_acid', preservativePpm: 5000 }), {
    services,
  });

  expect(screen.getAllByText('Reference data is not downloaded yet')[0]).toBeOnTheScreen();
  expect(screen.queryByText(/no reference value/i)).toBeNull();
});

test('the list’s aW indicator follows a change to the reference data', async () => {
  const { services, user } = await renderApp({
    prepare: ({ recipes }) => recipes.createRecipe(createCake()),
  });
  expect(screen.getByTestId('recipe-card')).toHaveTextContent(/aW 0\.91 · Medium/);
  services.fakeApi.on('GET /ingredients', () =>
    INGREDIENTS.map((row) => (row.id === 'white_sugar' ? { ...row, groverE: 0 } : row)),
  );

  await act(() => user.reference.refresh());

  expect(screen.getByTestId('recipe-card')).toHaveTextContent(/aW 1\.00 · High/);
});
