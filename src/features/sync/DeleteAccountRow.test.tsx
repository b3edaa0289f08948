import { act, screen } from '@testing-library/react-native';

import { buildRecipeContent } from '@test/fixtures/records';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

async function openConfirmation() {
  const app = await renderApp({
    url: '/settings',
    prepare: (user) => user.recipes.createRecipe(buildRecipeContent()),
  });
  await pressButton('Delete account');
  return app;
}

it('wipes the phone and signs out once the server has deleted the account', async () => {
  const { user, getPathname } = await openConfirmation();

  await pressButton('Delete for good');

  expect(user.storage.getAllKeys()).toEqual([]);
  expect(getPathname()).toBe('/welcome');
});

it('sends nothing when cancelled', async () => {
  const { services } = await openConfirmation();

  await pressButton('Cancel');

  expect(services.fakeApi.getRequests('DELETE /account')).toEqual([]);
});

it('deletes nothing offline, and says that a connection is needed', async () => {
  const { user, services } = await openConfirmation();
  act(() => services.setOnline(false));

  await pressButton('Delete for good');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(user.storage.getAllKeys()).toContainEqual(expect.stringMatching(/^recipe\//));
});

it('keeps the data of another user who signs in before the response arrives', async () => {
  const { runtime, services } = await openConfirmation();
  const { auth, on } = services.fakeApi;
  let respond;
  on('DELETE /account', () => new Promise((resolve) => (respond = resolve)));
  await pressButton('Delete for good');
  await act(() => runtime.endSession('expired'));
  const profile = { ...auth.profile, id: 'other-user', phone: '+959790000002' };
  await act(() => runtime.signIn({ ...auth.issueTokens(), profile }));
  const otherUser = runtime.currentUser.getState();
  otherUser.storage.set('note', 'kept');

  respond();
  await advanceTime(100);

  expect(otherUser.storage.getString('note')).toBe('kept');
});
