import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildRecipeContent } from '@test/fixtures/records';
import { storeServerRecipe } from '@test/fixtures/serverRecipe';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

const TWELVE_PIECES = buildRecipeContent({ yieldCount: 12 });
const TWENTY_PIECES = buildRecipeContent({ yieldCount: 20 });

async function renderConflict(contents, url = '/recipes/bread/conflict') {
  const services = createTestServices();
  storeServerRecipe(services, 'bread', ...contents);
  return renderApp({ services, url });
}

async function pressButtonAt(name, index = 0) {
  fireEvent.press(screen.getAllByRole('button', { name })[index]);
  await advanceTime(500);
}

const getDifferentRows = (versionIndex) =>
  within(screen.getAllByTestId('version-card')[versionIndex]).getAllByTestId('different-row');
const listRecipes = ({ recipes }) =>
  recipes.getSummaries().map(({ id }) => {
    const { name, yieldCount, syncState } = recipes.getRecipe(id);
    return [name, yieldCount, syncState];
  });

it('opens from the recipe', async () => {
  const { getPathname } = await renderConflict([TWELVE_PIECES, TWENTY_PIECES], '/recipes/bread');

  await pressButtonAt('Compare versions');

  expect(getPathname()).toBe('/recipes/bread/conflict');
});

it('shows the time of each version', async () => {
  await renderConflict([TWELVE_PIECES, TWENTY_PIECES]);

  expect(screen.getByText('9/1/2027 · 14:30')).toBeOnTheScreen();
  expect(screen.getByText('8/1/2027 · 14:30')).toBeOnTheScreen();
});

it.each([
  [{ name: 'Toast' }, 'NameToast'],
  [{ productType: 'cookie' }, 'Product typeCookie'],
  [{ yieldCount: 24 }, 'Pieces24'],
  [{ storageType: 'chilled' }, 'StorageChilled'],
  [{ storageTempC: 4 }, 'Temperature4 °C'],
  [{ packaging: 'sealed' }, 'PackagingSealed'],
  [{ bakingLossPct: 12 }, 'Baking loss12.0%'],
  [{ preservativeId: 'sorbic_acid' }, 'PreservativeSorbic acid'],
  [{ preservativePpm: 900 }, 'Preservative dose900 ppm'],
  [{ method: 'Knead well' }, 'MethodKnead well'],
  [{ packagingCostPerPieceMmk: 50 }, 'Packaging cost per piece50 MMK'],
  [{ otherCostsPerBatchMmk: 1500 }, 'Other costs per batch1,500 MMK'],
  [{ sellingPricePerPieceMmk: 800 }, 'Selling price per piece800 MMK'],
  [{ lines: buildRecipeContent().lines.slice(0, 1) }, 'WaterNot used'],
  [{ lines: buildRecipeContent().lines.reverse() }, 'Order of ingredientsWater, Flour'],
])('marks only the difference %j', async (fields, expectedText) => {
  await renderConflict([buildRecipeContent(), buildRecipeContent(fields)]);

  expect(getDifferentRows(1)).toHaveLength(1);
  expect(getDifferentRows(1)[0]).toHaveTextContent(expectedText);
});

it('describes a line whose weight is equal but whose flour flag is not', async () => {
  const lines = buildRecipeContent().lines.map((line) => ({ ...line, isFlour: false }));

  await renderConflict([buildRecipeContent(), buildRecipeContent({ lines })]);

  expect(getDifferentRows(1)[0]).toHaveTextContent('Flour1,000 gDoes not count as flour');
});

it('keeps the chosen version after confirmation', async () => {
  const { user } = await renderConflict([TWELVE_PIECES, TWENTY_PIECES]);

  await pressButtonAt('Keep this version', 1);
  await pressButtonAt('Yes, keep it');

  expect(listRecipes(user)).toEqual([['Milk bread', 20, 'synced']]);
});

it('saves three versions as three recipes', async () => {
  const { user } = await renderConflict([TWELVE_PIECES, TWENTY_PIECES, buildRecipeContent()]);

  await pressButtonAt('Save all as separate recipes');

  expect(listRecipes(user).sort()).toEqual([
    ['Milk bread (Version 2)', 20, 'synced'],
    ['Milk bread (Version 3)', 10, 'synced'],
    ['Milk bread', 12, 'synced'],
  ]);
});

it('keeps a version that arrives while the confirmation is open', async () => {
  const { user } = await renderConflict([TWELVE_PIECES, TWENTY_PIECES]);
  await pressButtonAt('Keep this version', 1);

  await act(async () =>
    user.recipes.saveRecipe({ id: 'bread', revisionId: 'earlier' }, buildRecipeContent()),
  );
  await pressButtonAt('Yes, keep it');

  const { revisions } = user.recipes.records.read('bread');
  expect(revisions.map(({ content }) => content.yieldCount)).toEqual([20, 10]);
});

it('keeps an edit against a later deletion', async () => {
  const { user } = await renderConflict([null, TWELVE_PIECES]);

  await pressButtonAt('Keep this version');

  expect(listRecipes(user)).toEqual([['Milk bread', 12, 'synced']]);
});

it('accepts the deletion after confirmation', async () => {
  const { user } = await renderConflict([null, TWELVE_PIECES]);

  await pressButtonAt('Delete the recipe');
  await pressButtonAt('Delete');

  expect(listRecipes(user)).toEqual([]);
});

it('says so when another phone has already chosen', async () => {
  await renderConflict([TWELVE_PIECES]);

  expect(screen.getByText('Nothing to choose')).toBeOnTheScreen();
});
