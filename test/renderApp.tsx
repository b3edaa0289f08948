import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/AppProviders';
import { createAppRuntime } from '@/runtime/createAppRuntime';

import { createTestServices } from './services/createTestServices';

/** Runs due timers and settles the promises that they start. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the real routes, by default in English for a signed-in user who accepted the
 * disclaimer. `prepare(user)` fills the user's stores before the first render. To restart the
 * app, call `unmount()` and render again with the same `services`.
 */
export async function renderApp({
  url = '/',
  services = createTestServices(),
  settings = {},
  isSignedIn = true,
  isDisclaimerAccepted = true,
  role = 'user',
  prepare = undefined,
} = {}) {
  const runtime = createAppRuntime(services);
  runtime.settings.setState({ language: 'en', ...settings });

  if (isSignedIn && !runtime.currentUser.getState()) {
    const { profile, issueTokens } = services.fakeApi.auth;
    profile.role = role;
    profile.disclaimerAcceptedAt = isDisclaimerAccepted ? '2027-01-01T00:00:00Z' : null;
    await runtime.signIn({ ...issueTokens(), profile: { ...profile } });
  }
  const user = runtime.currentUser.getState();
  await prepare?.(user);

  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  // The first step loads the fonts and mounts the routes; the second runs their idle tasks.
  await advanceTime();
  await advanceTime();
  return { services, runtime, user, getPathname: view.getPathname, unmount: view.unmount };
}
