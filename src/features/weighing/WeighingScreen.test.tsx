import { act, screen } from '@testing-library/react-native';

import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressControl, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { weighItems } from '@test/weighingSteps';

import { openWeighing } from './openWeighing';

async function openBatch({ overrides, factor = 1, batchKey, settings } = {}) {
  let recipeId;
  const app = await renderApp({
    settings,
    prepare: ({ recipes }) => (recipeId = recipes.createRecipe(buildRecipe(overrides))),
  });
  await pressText('Milk bread');
  act(() => openWeighing({ recipeId, factor, batchKey }));
  await advanceTime();
  return { ...app, recipeId };
}

function listLabels(options) {
  return screen.queryAllByRole('checkbox', options).map((line) => line.props.accessibilityLabel);
}

afterEach(() => jest.restoreAllMocks());

test('an unscaled batch has the saved weights, unrounded', async () => {
  await openBatch({ overrides: { lines: [buildLine('instant_yeast', 1.25)] } });

  expect(listLabels()).toEqual(['Instant yeast, 1.25 g']);
});

test('the Scale sheet opens its batch', async () => {
  await renderApp({ prepare: ({ recipes }) => recipes.createRecipe(buildRecipe()) });
  await pressText('Milk bread');
  await pressButton('Scale');
  await typeText('Target pieces', '25');

  await pressButton('Weigh this batch');

  expect(listLabels()).toEqual(['Bread flour, 2,500 g', 'Water, 1,500 g']);
});

test('the preservative dose is the last item, scaled and in grams', async () => {
  await openBatch({
    overrides: { preservativeId: 'calcium_propionate', preservativePpm: 1001 },
    factor: 0.5,
    settings: { unitSystem: 'myanmar' },
  });

  expect(listLabels().at(-1)).toBe('Calcium propionate, 0.8 g');
});

test('the footer button checks the first unchecked item', async () => {
  await openBatch();

  await pressButton('Weighed: Bread flour');

  expect(screen.getByTestId('weighing-next')).toHaveTextContent(/600gWater/);
});

test('a second press unchecks an item', async () => {
  await openBatch();

  await pressControl('checkbox', /^Water/);
  await pressControl('checkbox', /^Water/);

  expect(screen.getByText('0 of 2 weighed')).toBeOnTheScreen();
});

test('a scaled batch resumes from the detail screen after a restart', async () => {
  const { services, unmount, recipeId } = await openBatch({ factor: 1 / 3 });
  await pressControl('checkbox', /^Water/);
  unmount();

  await renderApp({ services, url: `/recipes/${recipeId}` });
  await pressText('Weigh × 0.333');

  expect(listLabels({ checked: true })).toEqual(['Water, 200 g']);
});

test('batches with different keys have separate progress', async () => {
  const { recipeId } = await openBatch({ batchKey: 'first' });
  await pressControl('checkbox', /^Water/);
  await pressButton('Back');

  act(() => openWeighing({ recipeId, factor: 1, batchKey: 'second' }));
  await advanceTime();

  expect(screen.getByText('0 of 2 weighed')).toBeOnTheScreen();
});

test('an edited weight unchecks only its own line', async () => {
  const { user, recipeId } = await openBatch();
  await weighItems('Bread flour', 'Water');

  const lines = [buildLine('bread_flour', 1000), buildLine('water', 650)];
  act(() => user.recipes.updateRecipe(recipeId, { lines }));
  await advanceTime();

  expect(listLabels({ checked: true })).toEqual(['Bread flour, 1,000 g']);
});

test('an edit to a checked line is reported', async () => {
  const { user, recipeId } = await openBatch();
  await weighItems('Bread flour');

  act(() => user.recipes.updateRecipe(recipeId, { lines: [buildLine('bread_flour', 1100)] }));
  await advanceTime();

  expect(screen.getByText(/^The recipe changed after you weighed/)).toBeOnTheScreen();
});

test('a double tap on the footer button checks one item', async () => {
  await openBatch();

  await pressButton('Weighed: Bread flour');
  await pressButton('Weighed: Water');

  expect(screen.getByText('1 of 2 weighed')).toBeOnTheScreen();
});

test('a batch scaled to a baked weight shows its own dough weight per piece', async () => {
  const recipe = buildRecipe({ bakingLossPct: 10 });
  await renderApp({ prepare: ({ recipes }) => recipes.createRecipe(recipe) });
  await pressText('Milk bread');
  await pressButton('Scale');
  await pressControl('radio', 'Baked weight');
  await typeText('Each, after baking', '45');

  await pressButton('Weigh this batch');

  expect(screen.getByTestId('unit-weight')).toHaveTextContent(/50\s?g/);
});

test('Finish clears the progress for the next batch', async () => {
  await openBatch();
  await weighItems('Bread flour', 'Water');

  await pressButton('Finish');
  await pressText('Weigh');

  expect(screen.getByText('0 of 2 weighed')).toBeOnTheScreen();
});

test('full storage is reported, and the item stays checked', async () => {
  const { user } = await openBatch();
  jest.spyOn(user.storage, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await pressButton('Weighed: Bread flour');

  expect(screen.getByText(/The phone is full/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 weighed')).toBeOnTheScreen();
});

test('Finish keeps the checked items when full storage refuses the planned batch', async () => {
  const { user } = await openBatch({ batchKey: 'first' });
  await weighItems('Bread flour', 'Water');
  jest.spyOn(user.storage, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await pressButton('Finish');

  expect(listLabels({ checked: true })).toHaveLength(2);
});

test('the screen is kept awake only while the view is open', async () => {
  const { services } = await openBatch();
  expect(services.keepAwake.isActive()).toBe(true);

  await pressButton('Back');

  expect(services.keepAwake.isActive()).toBe(false);
});

test('the method is shown below the lines', async () => {
  await openBatch({ overrides: { method: '1. Knead well' } });

  expect(screen.getByText('Knead well')).toBeOnTheScreen();
});

test('an invalid factor shows no weights', async () => {
  await openBatch({ factor: -1 });

  expect(screen.getByText('Recipe not found')).toBeOnTheScreen();
});
