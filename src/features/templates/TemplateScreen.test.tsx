import { listRecipes } from '@test/fixtures/records';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

async function previewFromEmptyList() {
  const app = await renderApp();
  await pressButton('Start from a classic');
  await pressText('Sweet bun');
  return app;
}

test('previewing a template saves nothing', async () => {
  const app = await previewFromEmptyList();

  expect(listRecipes(app)).toEqual([]);
});

test('a template is copied offline', async () => {
  const app = await previewFromEmptyList();
  act(() => app.services.setOnline(false));

  await pressButton('Add to my recipes');

  expect(listRecipes(app)).toMatchObject([{ name: 'Sweet bun', yieldCount: 32 }]);
});

test('a double tap makes one copy', async () => {
  const app = await previewFromEmptyList();
  const addButton = screen.getByRole('button', { name: 'Add to my recipes' });

  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await advanceTime();

  expect(listRecipes(app)).toHaveLength(1);
});

test('Back from the copy leads to the recipe list', async () => {
  const app = await previewFromEmptyList();
  await pressButton('Add to my recipes');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('the copy has its name and method in the display language', async () => {
  const app = await renderApp({ url: '/templates/naan', settings: { language: 'my' } });

  await pressButton('ကိုယ့်စာရင်းထဲ ထည့်ရန်');

  expect(listRecipes(app)).toMatchObject([
    { name: 'နံပြား', method: expect.stringMatching(/^1\. အားလုံးကို/) },
  ]);
});

test('the editor of a new recipe links to the templates when recipes exist', async () => {
  const app = await renderApp({ prepare: ({ recipes }) => recipes.createRecipe(buildRecipe()) });

  await pressButton('Create recipe');
  await pressButton('Start from a classic');

  expect(app.getPathname()).toBe('/templates');
});

test('a template cannot be added before the ingredients are downloaded', async () => {
  const services = createTestServices();
  services.setOnline(false);

  await renderApp({ url: '/templates/naan', services });

  expect(screen.queryByRole('button', { name: 'Add to my recipes' })).toBeNull();
});
