import { createTestServices } from '@test/services/createTestServices';

import { createAppRuntime } from './createAppRuntime';

async function restartWithUnreadableToken({ isOnline = true } = {}) {
  const services = createTestServices();
  const { profile, issueTokens } = services.fakeApi.auth;
  await createAppRuntime(services).signIn({ ...issueTokens(), profile: { ...profile } });
  const secureStore = {
    ...services.secureStore,
    getItem: () => Promise.reject(new Error('Could not decrypt the value.')),
    deleteItem: jest.fn(async () => undefined),
  };
  const network = { ...services.network, isOnline: () => isOnline };
  const runtime = createAppRuntime({ ...services, secureStore, network });
  return { runtime, secureStore, user: runtime.currentUser.getState() };
}

async function failRequests(user, requestCount) {
  for (let index = 0; index < requestCount; index++) {
    await expect(user.api.get('/profile')).rejects.toThrow();
  }
}

test('four failed reads of the token keep the user signed in', async () => {
  const { runtime, user } = await restartWithUnreadableToken();

  await failRequests(user, 4);

  expect(runtime.currentUser.getState()).toBe(user);
});

test('the fifth failed read asks for a new sign-in and keeps the data', async () => {
  const { runtime, user } = await restartWithUnreadableToken();
  user.storage.set('note', 'kept');

  await failRequests(user, 5);

  expect(runtime.session.getState().endReason).toBe('expired');
  expect(user.storage.getString('note')).toBe('kept');
});

test('offline, failed reads never end the session', async () => {
  const { runtime, user } = await restartWithUnreadableToken({ isOnline: false });

  await failRequests(user, 10);

  expect(runtime.currentUser.getState()).toBe(user);
});

test('signing out deletes a token that cannot be read', async () => {
  const { runtime, user, secureStore } = await restartWithUnreadableToken();

  await runtime.endSession('signed_out');

  expect(secureStore.deleteItem).toHaveBeenCalledWith(`refreshToken.${user.userId}`);
});
