import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openTool(title) {
  await renderApp({ url: '/more' });
  await pressButton(title);
}

describe('dough water temperature', () => {
  test('splits the water into ice and tap water', async () => {
    await openTool('Dough water temperature');

    await typeText('Water weight', '၆၂၀');

    expect(screen.getByTestId('water-result')).toHaveTextContent(/6°C135 g ice \+ 485 g water/);
  });

  test('shows no result while the optional preferment is invalid', async () => {
    await openTool('Dough water temperature');

    await typeText('Preferment, if you use one', '2x');

    expect(screen.getByTestId('water-result')).toHaveTextContent(/—/);
  });

  test('names the bound that a Fahrenheit reading exceeds', async () => {
    await openTool('Dough water temperature');

    await typeText('Room', '90');

    expect(screen.getByText(/50/)).toBeOnTheScreen();
  });
});

test('30 g of fresh yeast is 12 g of active dry yeast', async () => {
  await openTool('Yeast conversion');

  await typeText('Yeast in the recipe', '30');
  fireEvent.press(within(screen.getByLabelText('I have')).getByText('Active dry'));

  expect(screen.getByTestId('yeast-result')).toHaveTextContent(/Active dry yeast to use12g/);
});

describe('weight converter', () => {
  test('adds viss and kyattha', async () => {
    await openTool('Weight converter');

    await typeText('Plus', '25');

    expect(screen.getByTestId('weight-result')).toHaveTextContent(/2,041\.17g/);
  });

  test('writes kilograms as viss and kyattha, without the hidden remainder', async () => {
    await openTool('Weight converter');
    await typeText('Plus', '25');

    await pressControl('radio', 'kg');
    await typeText('Weight', '2');

    expect(screen.getByText('1 viss 22.48 kyattha')).toBeOnTheScreen();
  });
});
