import { TEST_USER_ID } from '@test/services/authRoutes';
import { createTestServices } from '@test/services/createTestServices';

import { createAppRuntime } from './createAppRuntime';

function refuseWrite() {
  throw new Error('The disk is full.');
}

/** Signs in, and then restarts the app. As in MMKV, `set` throws and `remove` does not. */
async function restartOnFullDisk() {
  const services = createTestServices();
  const { profile, issueTokens } = services.fakeApi.auth;
  await createAppRuntime(services).signIn({ ...issueTokens(), profile: { ...profile } });
  const openStorage = (storageId) => ({ ...services.openStorage(storageId), set: refuseWrite });
  return { services, runtime: createAppRuntime({ ...services, openStorage }) };
}

test('on a full disk a setting applies until the next start', async () => {
  const { runtime } = await restartOnFullDisk();

  runtime.settings.setState({ language: 'en' });

  expect(runtime.i18n.language).toBe('en');
});

test('on a full disk the access token is refreshed', async () => {
  const { runtime } = await restartOnFullDisk();

  await expect(runtime.currentUser.getState().tokens.getAccessToken()).resolves.toMatch(/^header/);
});

test('on a full disk the end of a session deletes the refresh token', async () => {
  const { runtime, services } = await restartOnFullDisk();

  await runtime.endSession('expired');

  expect(await services.secureStore.getItem(`refreshToken.${TEST_USER_ID}`)).toBeNull();
});
