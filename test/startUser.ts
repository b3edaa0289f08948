import { createAppRuntime } from '@/runtime/createAppRuntime';

import { createTestServices } from './services/createTestServices';

/** Signs in and starts the background work without rendering. It needs Jest's fake timers. */
export async function startUser(services = createTestServices()) {
  const runtime = createAppRuntime(services);
  const { profile, issueTokens } = services.fakeApi.auth;
  await runtime.signIn({ ...issueTokens(), profile: { ...profile } });
  const user = runtime.currentUser.getState();
  const stop = runtime.startUser(user);
  await jest.advanceTimersByTimeAsync(0);
  return { services, runtime, user, stop, fakeApi: services.fakeApi };
}
