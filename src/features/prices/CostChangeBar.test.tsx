import { fireEvent, screen } from '@testing-library/react-native';

import { buildKilogramPrice, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

async function saveFlourPrice(priceText) {
  await renderApp({
    url: '/prices',
    prepare(user) {
      user.recipes.createRecipe(buildRecipe({ name: 'Buns' }));
      user.recipes.createRecipe(buildRecipe({ name: 'Loaves', yieldCount: 2 }));
      user.prices.savePrice(buildKilogramPrice('bread_flour', 3000));
    },
  });
  fireEvent.press(screen.getByTestId('price-card'));
  await advanceTime();
  await typeText('Pack price', priceText);
  await pressButton('Save');
  await advanceTime(500);
}

test('saving a price names the changed recipes without another tap', async () => {
  await saveFlourPrice('4000');

  expect(screen.getByText('MMK per piece: Loaves +500, Buns +100')).toBeOnTheScreen();
});

test('the list gives the cost before and after', async () => {
  await saveFlourPrice('2500');

  await pressText('Recipes with a new cost: 2');

  expect(screen.getByText('From 300 to 250 · batch -500')).toBeOnTheScreen();
});

test('saving the same price reports no change', async () => {
  await saveFlourPrice('3000');

  expect(screen.queryByTestId('cost-changes')).toBeNull();
});

test('the changes can be dismissed', async () => {
  await saveFlourPrice('4000');

  await pressButton('Hide the cost changes');

  expect(screen.queryByTestId('cost-changes')).toBeNull();
});
