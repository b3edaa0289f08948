import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildPrices } from '@test/fixtures/recipes';
import { createReferenceRecipe, LEAN_BREAD_G, POUND_CAKE_G } from '@test/fixtures/referenceRecipe';
import { pressButton, pressText, typeText } from '@test/interactions';
import { openRecipe } from '@test/openRecipe';
import { advanceTime } from '@test/renderApp';

const CAKE = createReferenceRecipe(POUND_CAKE_G, {
  name: 'Pound cake',
  productType: 'butter_cake',
  storageType: 'ambient',
  storageTempC: 30,
  packaging: 'bagged',
});
const PRICES = buildPrices({ cake_flour: 4000, white_sugar: 5000 });

async function openReformulation(recipe = CAKE) {
  const app = await openRecipe(recipe);
  await act(async () => PRICES.forEach((price) => app.user.prices.savePrice(price)));
  await pressButton('Reformulate');
  return app;
}

async function typeWeight(name, text) {
  await pressButton(new RegExp(`^${name}, .*Type a weight`));
  await typeText('Weight', text);
  await pressButton('Done');
  await advanceTime(500);
}

async function saveAsNew() {
  await pressButton('Save as new');
  await advanceTime(500);
}

function readFigure(testID) {
  return within(screen.getByTestId(testID)).getByText(/^[\d.,]+$/).props.children;
}

test('a step changes the cost at once, beside the original', async () => {
  await openReformulation();

  await pressButton('More White sugar');

  expect(screen.getByTestId('adjusted-cost')).toHaveTextContent(/455MMK or morewas 450/);
});

test('more sugar lowers aW', async () => {
  await openReformulation();
  const originalAw = Number(readFigure('adjusted-aw'));

  await typeWeight('White sugar', '700');

  expect(Number(readFigure('adjusted-aw'))).toBeLessThan(originalAw);
});

test('a reformulated recipe shows the same figures after it is saved', async () => {
  await openReformulation();
  await typeWeight('White sugar', '690.55');
  await pressButton('Less Salt');
  await pressButton('Try another ingredient');
  await pressText('Glycerol');
  await advanceTime(500);
  await pressButton('More Glycerol');
  const [aw, days, cost] = ['adjusted-aw', 'adjusted-days', 'adjusted-cost'].map(readFigure);

  await saveAsNew();

  expect(screen.getByText('Pound cake (adjusted)')).toBeOnTheScreen();
  expect(screen.getByTestId('estimate-panel')).toHaveTextContent(new RegExp(`${aw}aW`));
  expect(screen.getByTestId('shelf-life')).toHaveTextContent(new RegExp(`^${days} day`));
  expect(within(screen.getByTestId('cost-card')).getByText(cost)).toBeOnTheScreen();
});

test('saving leaves the original unchanged', async () => {
  const { getRecipe } = await openReformulation();
  await pressButton('More White sugar');

  await saveAsNew();

  expect(getRecipe().lines).toEqual(CAKE.lines);
});

test('a hint appears when the formula leaves its usual range', async () => {
  await openReformulation(createReferenceRecipe(LEAN_BREAD_G));

  await typeWeight('Salt', '30');

  expect(screen.getByText('Outside the usual range: salt')).toBeOnTheScreen();
});

test('resetting returns to the original', async () => {
  await openReformulation();
  await pressButton('More White sugar');

  await pressButton('Back to the original');

  expect(screen.getByRole('button', { name: 'Save as new' })).toBeDisabled();
});

test('leaving with changes asks first', async () => {
  await openReformulation();
  await pressButton('More White sugar');

  await pressButton('Back');

  expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
});

test('the disclaimer is shown', async () => {
  await openReformulation();

  expect(screen.getByText(/^Estimates are for education and planning only/)).toBeOnTheScreen();
});

test('a double tap on Save as new makes one copy', async () => {
  const { user } = await openReformulation();
  await pressButton('More White sugar');
  const saveButton = screen.getByRole('button', { name: 'Save as new' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(user.recipes.getSummaries()).toHaveLength(2);
});
