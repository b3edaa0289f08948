import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPriceContent, buildRecipeContent } from '@test/fixtures/records';
import { storeServerRecipe } from '@test/fixtures/serverRecipe';
import { pressText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';
import { createErrorResponse } from '@test/services/fakeApi';

const neverRespond = () => new Promise(() => {});
const addRecipe = (user) => user.recipes.createRecipe(buildRecipeContent());

function createServices(route, handler) {
  const services = createTestServices();
  services.fakeApi.on(route, handler);
  return services;
}

function createRejectingServices(code) {
  const results = [{ error: { code, message: code } }];
  return createServices('POST /sync/push', () => ({ recipes: results, prices: results }));
}

describe('the status line', () => {
  const getStatusLine = () => screen.getByTestId('sync-status');

  it('counts the synced recipes', async () => {
    await renderApp({ prepare: addRecipe });

    expect(getStatusLine()).toHaveTextContent('1 in all · synced');
  });

  it('says syncing while a change is on its way', async () => {
    await renderApp({
      services: createServices('POST /sync/push', neverRespond),
      prepare: addRecipe,
    });

    expect(getStatusLine()).toHaveTextContent('Syncing…');
    expect(screen.getByTestId('recipe-sync-state')).toHaveTextContent('Saved on this phone');
  });

  it('says offline as soon as the network goes', async () => {
    const { services } = await renderApp();

    act(() => services.setOnline(false));

    expect(getStatusLine()).toHaveTextContent('Offline · saved on this phone');
  });

  it('tells a failing server from a missing network', async () => {
    const respondWithOutage = () => createErrorResponse(503, 'service_unavailable');

    await renderApp({ services: createServices('GET /sync/pull', respondWithOutage) });

    expect(getStatusLine()).toHaveTextContent("Can't sync · saved on this phone");
  });

  it('leads to a conflict', async () => {
    const services = createTestServices();
    storeServerRecipe(services, 'bread', buildRecipeContent(), null);
    const { getPathname } = await renderApp({ services });

    await pressText('Needs a choice: 1');
    await pressText('Milk bread');

    expect(getPathname()).toBe('/recipes/bread/conflict');
  });
});

it('gives the reason on a rejected recipe', async () => {
  await renderApp({ services: createRejectingServices('recipe_limit'), prepare: addRecipe });

  await pressText('Milk bread');

  expect(screen.getByText(/limit of 10,000 recipes/)).toBeOnTheScreen();
});

it('gives the reason for a rejected price', async () => {
  await renderApp({
    url: '/sync',
    services: createRejectingServices('invalid_record'),
    prepare: (user) => user.prices.savePrice(buildPriceContent()),
  });

  expect(screen.getByRole('button', { name: /Price of Flour/ })).toHaveTextContent(
    /did not accept/,
  );
});

describe('pull to refresh', () => {
  async function pullToRefresh() {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();
  }

  it('shows a recipe from another phone', async () => {
    const { services } = await renderApp();
    storeServerRecipe(services, 'bread', buildRecipeContent());

    await pullToRefresh();

    expect(screen.getByText('Milk bread')).toBeOnTheScreen();
  });

  it('reports that there is no connection', async () => {
    const { services } = await renderApp();
    act(() => services.setOnline(false));

    await pullToRefresh();

    expect(
      screen.getByText('No connection. Your changes are safe on this phone.'),
    ).toBeOnTheScreen();
  });
});

describe('the first sync', () => {
  it('does not claim that there are no recipes before the server answers', async () => {
    await renderApp({ services: createServices('GET /sync/pull', neverRespond) });

    expect(screen.queryByText('No recipes yet')).toBeNull();
  });

  it('shows its progress', async () => {
    const services = createTestServices();
    storeServerRecipe(services, 'bread', buildRecipeContent());
    const recipes = [...services.fakeApi.sync.recipes.values()];
    services.fakeApi.on('GET /sync/pull', ({ query }) =>
      query.since ? neverRespond() : { recipes, prices: [], cursor: '0.1', remainingCount: 999 },
    );

    await renderApp({ services });

    expect(screen.getByText('1 of 1,000')).toBeOnTheScreen();
  });

  it('warns that recipes may be missing when it fails', async () => {
    const services = createTestServices();
    services.setOnline(false);

    await renderApp({ services });

    expect(screen.getByText(/may be missing until the first sync/)).toBeOnTheScreen();
  });
});
