import { act, screen } from '@testing-library/react-native';

import { buildRecipe } from '@test/fixtures/recipes';
import { buildPriceContent } from '@test/fixtures/records';
import { pressButton, pressControl, pressText, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function createTwoRecipes({ recipes }) {
  recipes.createRecipe(buildRecipe());
  recipes.createRecipe(buildRecipe({ name: 'ထောပတ်ကိတ်', productType: 'butter_cake' }));
}

async function restartApp({ services, unmount }) {
  unmount();
  return renderApp({ services });
}

test('the empty state opens the editor', async () => {
  const app = await renderApp();
  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();

  await pressButton('Create recipe');

  expect(app.getPathname()).toBe('/recipes/new');
});

test('a card shows the total weight and marks a cost with unpriced lines', async () => {
  await renderApp({
    prepare: ({ recipes, prices }) => {
      recipes.createRecipe(buildRecipe());
      prices.savePrice(buildPriceContent({ ingredientKey: 'ref:bread_flour' }));
    },
  });

  expect(screen.getByTestId('recipe-card')).toHaveTextContent(/1,600 g10 pcs300\+ MMK each/);
});

test('a recipe that changed while the list was covered is current after going back', async () => {
  const { user } = await renderApp({ prepare: createTwoRecipes });
  const { id } = user.recipes.getSummaries().find(({ name }) => name === 'Milk bread');
  await pressText('Milk bread');
  act(() => user.recipes.updateRecipe(id, { yieldCount: 24 }));

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Milk bread/ })).toHaveTextContent(/24 pcs/);
});

test('the disclaimer follows the cards, which show an aW estimate', async () => {
  await renderApp({ prepare: createTwoRecipes });

  expect(screen.getByText(/^Estimates are for education and planning only/)).toBeOnTheScreen();
});

test.each([
  ['MILK', /Milk bread/],
  ['ေထာပတ္', /ထောပတ်ကိတ်/],
])('the query %p leaves only the matching recipe', async (query, expectedText) => {
  await renderApp({ prepare: createTwoRecipes });

  await typeText('Search recipes', query);

  expect(screen.getByTestId('recipe-card')).toHaveTextContent(expectedText);
});

test('the product type filter leaves only recipes of that type', async () => {
  await renderApp({ prepare: createTwoRecipes });

  await pressControl('radio', 'Butter cake');

  expect(screen.getByTestId('recipe-card')).toHaveTextContent(/ထောပတ်ကိတ်/);
});

test('the no-results state clears the query and the filter', async () => {
  await renderApp({ prepare: createTwoRecipes });
  await pressControl('radio', 'Cookie');
  await typeText('Search recipes', 'pizza');

  await pressButton('Show all recipes');

  expect(screen.getAllByTestId('recipe-card')).toHaveLength(2);
});

describe('a truncated recipe', () => {
  async function restartWithTruncatedRecipe({ isOnline }) {
    const app = await renderApp({ prepare: createTwoRecipes });
    const { storage, recipes } = app.user;
    const { id } = recipes.getSummaries().find(({ name }) => name === 'Milk bread');
    act(() => app.services.setOnline(isOnline));
    storage.set(`recipe/${id}`, storage.getString(`recipe/${id}`).slice(0, 40));
    return restartApp(app);
  }

  test('is reported, and the others are listed', async () => {
    await restartWithTruncatedRecipe({ isOnline: false });

    expect(screen.getByText(/^Damaged recipes found on this phone: 1/)).toBeOnTheScreen();
    expect(screen.getByTestId('recipe-card')).toHaveTextContent(/ထောပတ်ကိတ်/);
  });

  test('is restored from the server', async () => {
    await restartWithTruncatedRecipe({ isOnline: true });

    expect(screen.getByText('Milk bread')).toBeOnTheScreen();
  });

  test('is not reported again after the report is closed', async () => {
    const app = await restartWithTruncatedRecipe({ isOnline: false });
    await pressButton('Close');

    await restartApp(app);

    expect(screen.queryByText(/^Damaged recipes/)).toBeNull();
  });
});

test('with 5,000 recipes only the visible rows are mounted and read', async () => {
  let getSummarizedRecipe;
  await renderApp({
    prepare: ({ recipes }) => {
      for (let index = 0; index < 5000; index++) {
        recipes.createRecipe(buildRecipe({ name: `Recipe ${index}` }));
      }
      getSummarizedRecipe = jest.spyOn(recipes, 'getSummarizedRecipe');
    },
  });

  expect(screen.getAllByTestId('recipe-card').length).toBeLessThan(20);
  expect(new Set(getSummarizedRecipe.mock.calls.map(([{ id }]) => id)).size).toBeLessThan(20);
});
