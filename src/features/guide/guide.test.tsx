import { screen } from '@testing-library/react-native';

import { pressText, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

const PAGES = [
  { id: 'recipes', titleMy: 'ဖော်မြူလာ', bodyMy: 'ချိန်ပါ။', titleEn: 'Writing', bodyEn: 'Weigh it.' },
  { id: 'costs', titleMy: 'ဈေးနှုန်း', bodyMy: 'ထည့်ပါ။', titleEn: 'Costs', bodyEn: 'Add a price.' },
];

/** Downloads the guide, and then goes offline. */
function renderGuide(options) {
  const services = createTestServices();
  services.fakeApi.on('GET /guide', () => PAGES);
  async function downloadGuideAndGoOffline(user) {
    await user.reference.refresh();
    services.setOnline(false);
  }
  return renderApp({ services, prepare: downloadGuideAndGoOffline, ...options });
}

test('a page opens offline from the More tab', async () => {
  await renderGuide({ url: '/more' });

  await pressText('User guide');
  await pressText('Writing');

  expect(screen.getByText('Weigh it.')).toBeOnTheScreen();
});

test('a page follows the display language', async () => {
  await renderGuide({ url: '/guide/recipes', settings: { language: 'my' } });

  expect(screen.getByText('ချိန်ပါ။')).toBeOnTheScreen();
});

test('a page leads to the next one', async () => {
  await renderGuide({ url: '/guide/recipes' });

  await pressText('Costs');

  expect(screen.getByText('Add a price.')).toBeOnTheScreen();
});

test('search looks inside the pages', async () => {
  await renderGuide({ url: '/guide' });

  await typeText('Search', 'price');

  expect(screen.getByText('Costs')).toBeOnTheScreen();
  expect(screen.queryByText('Writing')).toBeNull();
});

test('offline before the first download, the guide shows the offline message', async () => {
  const services = createTestServices();
  services.setOnline(false);

  await renderApp({ services, url: '/guide' });

  expect(await screen.findByText('Offline — try again')).toBeOnTheScreen();
});

test('a link to a removed page leads to the list of pages', async () => {
  await renderGuide({ url: '/guide/removed' });

  await pressText('Show all pages');

  expect(screen.getByText('Writing')).toBeOnTheScreen();
});
