import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressText } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';
import { refuseDeviceWrites } from '@test/services/faultyStorage';

test('the unit system changes the example weight', async () => {
  await renderApp({ url: '/settings' });

  await pressText('viss, kyattha');

  expect(screen.getByText(/shows as 1\.53\d* viss/)).toBeOnTheScreen();
});

test('Myanmar digits apply to numbers', async () => {
  await renderApp({ url: '/settings' });

  await pressText('၁ ၂ ၃');

  expect(screen.getByText(/shows as ၂/)).toBeOnTheScreen();
});

test('the theme survives a restart', async () => {
  const { services, unmount } = await renderApp({ url: '/settings' });
  await pressText('Dark');
  unmount();

  const { runtime } = await renderApp({ services });

  expect(runtime.settings.getState().theme).toBe('dark');
});

test('the dark theme gives the system navigation bar light buttons', async () => {
  await renderApp({ url: '/settings' });

  await pressText('Dark');

  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
});

describe('on a full disk', () => {
  async function renderOnFullDisk() {
    const app = await renderApp({ url: '/settings' });
    refuseDeviceWrites(app.services);
    return app;
  }

  test('a changed setting is reported as not stored', async () => {
    await renderOnFullDisk();

    await pressText('Dark');

    expect(screen.getByText(/^The phone is full, so this setting/)).toBeOnTheScreen();
  });

  test('a changed language is reported in that language', async () => {
    await renderOnFullDisk();

    await pressText('မြန်မာ');

    expect(screen.getByText(/^ဖုန်းနေရာ ပြည့်နေသဖြင့် ဆက်တင်ကို/)).toBeOnTheScreen();
  });
});

test('a stored setting shows no warning', async () => {
  await renderApp({ url: '/settings' });

  await pressText('Dark');

  expect(screen.queryByText(/^The phone is full/)).toBeNull();
});

test('the language is saved on the profile', async () => {
  const { services } = await renderApp({ url: '/settings' });

  await pressText('မြန်မာ');

  expect(services.fakeApi.auth.profile.language).toBe('my');
});

test('the disclaimer can be reopened', async () => {
  await renderApp({ url: '/settings' });

  await pressText('Disclaimer');

  expect(screen.getByText('No guarantee')).toBeOnTheScreen();
});

test('signing out opens the welcome screen', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });

  await pressText('Sign out');
  await pressButton('Yes, sign out');

  expect(getPathname()).toBe('/welcome');
});

test('signing out warns about unsynced changes', async () => {
  const services = createTestServices();
  services.setOnline(false);
  await renderApp({
    url: '/settings',
    services,
    prepare: (user) => user.recipes.createRecipe(buildRecipe()),
  });

  await pressText('Sign out');

  expect(screen.getByText(/Changes not synced yet: 1\./)).toBeOnTheScreen();
});
