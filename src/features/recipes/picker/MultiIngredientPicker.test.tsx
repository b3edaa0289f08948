import { screen } from '@testing-library/react-native';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressControl, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

async function openPicker(appOptions = {}) {
  await renderApp({ url: '/recipes/new', ...appOptions });
  await pressButton('Add ingredients');
}

function getFirstChoice() {
  return screen.getAllByRole('checkbox')[0];
}

test('an ingredient of a recent recipe is listed first, with both names', async () => {
  const recipe = buildRecipe({ lines: [buildLine('honey', 50)] });

  await openPicker({ prepare: ({ recipes }) => recipes.createRecipe(recipe) });

  expect(getFirstChoice()).toHaveTextContent('Honeyပျားရည်');
});

test('a custom ingredient of a recent recipe is offered again', async () => {
  const lines = [{ id: 'line', customName: 'Pandan', weightG: 10, isFlour: false }];

  await openPicker({ prepare: ({ recipes }) => recipes.createRecipe(buildRecipe({ lines })) });

  expect(getFirstChoice()).toHaveTextContent('PandanYour own ingredient');
});

test.each([
  ['an alias', 'maida', /^All-purpose flour/],
  ['an exact name before a partial match', 'ဂျုံမှုန့်', /^All-purpose flour/],
])('search finds %s', async (_description, query, expectedText) => {
  await openPicker();

  await typeText('Search ingredients', query);

  expect(getFirstChoice()).toHaveTextContent(expectedText);
});

test('lines are added in the order of selection', async () => {
  await openPicker();
  await pressControl('checkbox', /^Salt/);
  await pressControl('checkbox', /^Water/);

  await pressButton('Add 2 to the recipe');

  expect(screen.getAllByTestId('editor-line')[0]).toHaveTextContent(/^Salt/);
});

test('a custom name over 80 characters is refused with a message', async () => {
  await openPicker();

  await typeText('Search ingredients', 'x'.repeat(81));

  expect(screen.getByText('Use at most 80 characters (now 81)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add “/ })).toBeNull();
});

test('a custom ingredient can be added before the reference is downloaded', async () => {
  const services = createTestServices();
  services.setOnline(false);
  await openPicker({ services });

  await typeText('Search ingredients', 'ရွှေဂျုံ');
  await pressButton('Add “ရွှေဂျုံ”');
  await pressButton('Add 1 to the recipe');

  expect(screen.getByLabelText('Weight of ရွှေဂျုံ')).toBeOnTheScreen();
});
