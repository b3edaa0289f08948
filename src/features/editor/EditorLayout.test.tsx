import { act, screen } from '@testing-library/react-native';

import { pressText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

test('More has no editor entry for a user', async () => {
  await renderApp({ url: '/more' });

  expect(screen.queryByText('Editor mode')).toBeNull();
});

test('an editor opens editor mode from More', async () => {
  await renderApp({ url: '/more', role: 'editor' });

  await pressText('Editor mode');

  expect(screen.getByText('Shelf-life rules')).toBeOnTheScreen();
});

test.each(['/editor', '/editor/standards', '/editor/chapters/flour', '/editor/suppliers/new'])(
  'the deep link %s sends a user to More',
  async (url) => {
    const { getPathname } = await renderApp({ url });

    expect(getPathname()).toBe('/more');
  },
);

test('editor mode closes when the role is revoked', async () => {
  const { services, getPathname } = await renderApp({ url: '/editor', role: 'editor' });

  services.fakeApi.auth.profile.role = 'user';
  act(() => {
    services.setForeground(false);
    services.setForeground(true);
  });
  await advanceTime();

  expect(getPathname()).toBe('/more');
});
