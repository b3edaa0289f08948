import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function renderFailingApp() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let stateSpy;
  await renderApp({
    prepare(user) {
      stateSpy = jest.spyOn(user.recipes.records.state, 'getState').mockImplementation(() => {
        throw new Error('Simulated render error.');
      });
    },
  });
  return { repair: () => stateSpy.mockRestore() };
}

afterEach(() => jest.restoreAllMocks());

test('a render error shows the recovery screen', async () => {
  await renderFailingApp();

  expect(screen.getByText('Everything you saved is still on this phone.')).toBeOnTheScreen();
});

test('Reopen returns to the app', async () => {
  const { repair } = await renderFailingApp();
  repair();

  await pressButton('Reopen');

  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
});
