import { buildPriceContent } from '@test/fixtures/records';
import { createTestServices } from '@test/services/createTestServices';
import { createErrorResponse } from '@test/services/fakeApi';
import { refuseDeviceWrites } from '@test/services/faultyStorage';

import { createAppRuntime } from './createAppRuntime';

async function createSignedInRuntime(services = createTestServices()) {
  const runtime = createAppRuntime(services);
  const { profile, issueTokens } = services.fakeApi.auth;
  await runtime.signIn({ ...issueTokens(), profile: { ...profile } });
  const user = runtime.currentUser.getState();
  user.storage.set('note', 'kept');
  return { runtime, user, services, fakeApi: services.fakeApi };
}

function refuseAccessTokens(fakeApi, refusalCount = Infinity) {
  let requestCount = 0;
  fakeApi.on('GET /profile', () =>
    ++requestCount <= refusalCount ? createErrorResponse(401, 'unauthorized') : 'accepted',
  );
}

async function failRefresh(response) {
  const context = await createSignedInRuntime();
  refuseAccessTokens(context.fakeApi);
  context.fakeApi.on('POST /auth/refresh', () => response);
  await expect(context.user.api.get('/profile')).rejects.toThrow();
  return context;
}

test('concurrent 401 responses share one refresh', async () => {
  const { user, fakeApi } = await createSignedInRuntime();
  refuseAccessTokens(fakeApi, 3);

  const responses = await Promise.all([1, 2, 3].map(() => user.api.get('/profile')));

  expect(responses.map(({ data }) => data)).toEqual(['accepted', 'accepted', 'accepted']);
  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a request is repeated only once', async () => {
  const { user, fakeApi } = await createSignedInRuntime();
  refuseAccessTokens(fakeApi);

  await expect(user.api.get('/profile')).rejects.toThrow();

  expect(fakeApi.getRequests('GET /profile')).toHaveLength(2);
});

test('a restart refreshes with the stored token', async () => {
  const { services, fakeApi } = await createSignedInRuntime();
  refuseAccessTokens(fakeApi, 0);

  await createAppRuntime(services).currentUser.getState().api.get('/profile');

  expect(fakeApi.getRequests('POST /auth/refresh')[0].body).toEqual({ refreshToken: 'refresh-1' });
});

test('a clock that is days ahead causes no refresh', async () => {
  const services = createTestServices();
  const { user, fakeApi } = await createSignedInRuntime({
    ...services,
    now: () => services.now() + 3 * 86_400_000,
  });
  refuseAccessTokens(fakeApi, 0);

  await user.api.get('/profile');

  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(0);
});

test('a 500 from the refresh endpoint keeps the user signed in', async () => {
  const { runtime } = await failRefresh(createErrorResponse(500, 'internal_error'));

  expect(runtime.currentUser.getState()).not.toBeNull();
});

test('a 401 from the refresh endpoint signs out and keeps the data', async () => {
  const { runtime, user } = await failRefresh(createErrorResponse(401, 'unauthorized'));

  expect(runtime.session.getState()).toEqual({ profile: null, endReason: 'expired' });
  expect(user.storage.getString('note')).toBe('kept');
});

test('account_deleted wipes the data', async () => {
  const { user } = await failRefresh(createErrorResponse(401, 'account_deleted'));

  expect(user.storage.getAllKeys()).toEqual([]);
});

test('a voluntary sign-out wipes the data', async () => {
  const { runtime, user } = await createSignedInRuntime();

  await runtime.endSession('signed_out');

  expect(user.storage.getAllKeys()).toEqual([]);
});

test('a write after the wipe is not stored', async () => {
  const { runtime, user } = await createSignedInRuntime();
  await runtime.endSession('account_deleted');

  user.prices.savePrice(buildPriceContent());

  expect(user.storage.getAllKeys()).toEqual([]);
});

test('reference data that arrives after the wipe is not stored', async () => {
  const { runtime, user, fakeApi } = await createSignedInRuntime();
  fakeApi.on('GET /ingredients', () => runtime.endSession('signed_out').then(() => []));

  await user.reference.refresh();

  expect(user.storage.getAllKeys()).toEqual([]);
});

test('the client of an ended session sends nothing', async () => {
  const { runtime, user, fakeApi } = await createSignedInRuntime();
  await runtime.endSession('expired');

  await expect(user.api.get('/profile')).rejects.toThrow('has ended');

  expect(fakeApi.getRequests('GET /profile')).toEqual([]);
});

test("another user does not see the previous user's data", async () => {
  const { runtime, fakeApi } = await createSignedInRuntime();
  await runtime.endSession('expired');

  await runtime.signIn({
    ...fakeApi.auth.issueTokens(),
    profile: { ...fakeApi.auth.profile, id: 'other-user' },
  });

  expect(runtime.currentUser.getState().storage.getString('note')).toBeUndefined();
});

test("a refresh response that is not the API's keeps the stored token", async () => {
  const { services, user } = await failRefresh('<html>Wi-Fi login</html>');

  expect(await services.secureStore.getItem(`refreshToken.${user.userId}`)).toBe('refresh-1');
});

describe('when storage and the secure store refuse writes', () => {
  function signInOnFullDisk() {
    const services = createTestServices();
    refuseDeviceWrites(services);
    return createSignedInRuntime(services);
  }

  test('a new session outlasts its first access token', async () => {
    const { user, fakeApi } = await signInOnFullDisk();
    refuseAccessTokens(fakeApi, 1);

    const response = await user.api.get('/profile');

    expect(response.data).toBe('accepted');
  });

  test('the disclaimer can be accepted', async () => {
    const { runtime } = await signInOnFullDisk();

    runtime.acceptDisclaimer();

    expect(runtime.session.getState().profile.disclaimerAcceptedAt).not.toBeNull();
  });

  test('each refresh sends the stored token, so that it stays valid for a restart', async () => {
    const { user, services, fakeApi } = await createSignedInRuntime();
    refuseDeviceWrites(services);

    for (let refreshCount = 0; refreshCount < 2; refreshCount++) {
      refuseAccessTokens(fakeApi, 1);
      await user.api.get('/profile');
    }

    const requests = fakeApi.getRequests('POST /auth/refresh');
    expect(requests.map(({ body }) => body.refreshToken)).toEqual(['refresh-1', 'refresh-1']);
  });

  test('a sign-out revokes the token', async () => {
    const { runtime, services } = await createSignedInRuntime();
    const post = jest.spyOn(runtime.publicApi, 'post');
    refuseDeviceWrites(services);

    await runtime.endSession('signed_out');

    expect(post).toHaveBeenCalledWith('/auth/sign-out', { refreshToken: 'refresh-1' });
  });
});
