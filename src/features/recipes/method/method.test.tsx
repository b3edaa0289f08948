import { screen } from '@testing-library/react-native';

import { openEditor } from '@test/editorSteps';
import { buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressText, typeText } from '@test/interactions';

test('a typed method is saved and can be read from the detail screen', async () => {
  await openEditor();

  await typeText('Method, optional', '1. Knead\n2. Bake');
  await pressButton('Save');
  await pressText('Method');

  expect(screen.getByTestId('method-steps')).toHaveTextContent('1Knead2Bake');
});

test('a blank method removes the saved one', async () => {
  const { getRecipe } = await openEditor(buildRecipe({ method: 'Knead' }));

  await typeText('Method, optional', ' ');
  await pressButton('Save');

  expect(getRecipe().method).toBeUndefined();
});

test('a method over 5,000 code points gets a message', async () => {
  await openEditor();

  await typeText('Method, optional', 'က'.repeat(5001));
  await pressButton('Save');

  expect(screen.getByText(/5,000/)).toBeOnTheScreen();
});
