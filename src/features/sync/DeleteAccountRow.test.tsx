import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRecipeContent } from '@test/fixtures/records';
import { advanceTime, renderApp } from '@test/renderApp';

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

async function openConfirmation() {
  const app = await renderApp({
    url: '/settings',
    prepare: (user) => user.recipes.createRecipe(buildRecipeContent()),
  });
  await press('Delete account');
  return app;
}

it('wipes the phone and signs out once the server has deleted the account', async () => {
  const { user, getPathname } = await openConfirmation();

  await press('Delete for good');

  expect(user.storage.getAllKeys()).toEqual([]);
  expect(getPathname()).toBe('/welcome');
});

it('sends nothing when cancelled', async () => {
  const { services } = await openConfirmation();

  await press('Cancel');

  expect(services.fakeApi.getRequests('DELETE /account')).toEqual([]);
});

it('deletes nothing offline, and says that a connection is needed', async () => {
  const { user, services } = await openConfirmation();
  act(() => services.setOnline(false));

  await press('Delete for good');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(user.storage.getAllKeys()).toContainEqual(expect.stringMatching(/^recipe\//));
});
