import { screen } from '@testing-library/react-native';

import { pressButton, pressText, typeText } from '@test/interactions';
import { openEstimateSheet, openRecipe } from '@test/openRecipe';

async function openSheet() {
  const app = await openRecipe();
  await openEstimateSheet('Storage');
  return app;
}

test('the days update before saving', async () => {
  await openSheet();

  await pressText('Chilled');

  expect(screen.getByTestId('storage-result')).toHaveTextContent('Shelf life4days');
});

test('a storage type does not replace a typed temperature', async () => {
  await openSheet();
  await typeText('Temperature', '12');

  await pressText('Chilled');

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('12');
});

test('saving stores the three fields, with Myanmar digits parsed', async () => {
  const { getRecipe } = await openSheet();
  await pressText('Air-conditioned');
  await typeText('Temperature', '၂၂');
  await pressText('Sealed');

  await pressButton('Save');

  expect(getRecipe()).toMatchObject({
    storageType: 'air_conditioned',
    storageTempC: 22,
    packaging: 'sealed',
  });
});

test('a temperature above 50 °C is refused', async () => {
  const { getRecipe } = await openSheet();
  await typeText('Temperature', '51');

  await pressButton('Save');

  expect(screen.getByText('Enter at most 50')).toBeOnTheScreen();
  expect(getRecipe().storageTempC).toBeUndefined();
});

test('a failed save is reported and keeps the input', async () => {
  const { user } = await openSheet();
  await typeText('Temperature', '28');
  jest.spyOn(user.storage, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await pressButton('Save');

  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('28');
});
