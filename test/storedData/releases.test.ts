// The JSON files never change: a failure here means that an update would damage a phone's data.
import { createAppRuntime } from '@/runtime/createAppRuntime';

import { loadRelease, readAppState, RELEASE_FILE_NAMES } from './storedData';

describe.each(RELEASE_FILE_NAMES)('the storage of %s', (fileName) => {
  async function openRelease() {
    const { services, expectedState } = await loadRelease(fileName);
    const runtime = createAppRuntime(services);
    const { fakeApi } = services;
    return { runtime, user: runtime.currentUser.getState(), fakeApi, expectedState };
  }

  test('opens whole', async () => {
    const { runtime, expectedState } = await openRelease();

    expect(await readAppState(runtime)).toMatchObject(expectedState);
  });

  test('stays signed in', async () => {
    const { user, fakeApi } = await openRelease();

    await user.tokens.getAccessToken();

    expect(fakeApi.getRequests('POST /auth/refresh')[0].body.refreshToken).toBe('stored-token');
  });

  test('pushes the changes that were waiting', async () => {
    const { user, fakeApi } = await openRelease();

    await user.sync.syncNow();

    expect([...fakeApi.sync.recipes.keys()].sort()).toEqual(['deleted', 'pending', 'rejected']);
    expect([...fakeApi.sync.prices.keys()]).toEqual(['custom:eggs']);
  });

  test('revalidates the reference data by its ETags', async () => {
    const { user, fakeApi } = await openRelease();

    await user.reference.refresh();

    expect(fakeApi.getRequests('GET /standards')[0].headers['If-None-Match']).toBe('W/"standards"');
  });
});
