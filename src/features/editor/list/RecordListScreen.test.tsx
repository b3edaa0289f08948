import { screen } from '@testing-library/react-native';

import { INGREDIENTS } from '@test/fixtures/referenceData';
import { pressButton, pressText, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { renderEditor } from '@test/renderEditor';
import { createTestServices } from '@test/services/createTestServices';
import { addEditorRoutes } from '@test/services/editorRoutes';

const FLOUR = { id: 'flour', titleMy: 'ဂျုံမှုန့်', titleEn: 'Flour' };
const SUGAR = { id: 'sugar', titleMy: 'သကြား', titleEn: 'Sugar' };

test('search matches an alias', async () => {
  await renderEditor('ingredients', INGREDIENTS);

  await typeText('Search', 'ဆူဂျီ');

  expect(screen.getByText('Semolina')).toBeOnTheScreen();
  expect(screen.queryByText('Bread flour')).toBeNull();
});

test('a search without a match says what to try', async () => {
  await renderEditor('chapters', [FLOUR]);

  await typeText('Search', 'zzz');

  expect(screen.getByText('Try a shorter word, or the other language.')).toBeOnTheScreen();
});

test('an archived record is listed apart from the published ones', async () => {
  await renderEditor('chapters', [FLOUR, { ...SUGAR, archivedAt: '2027-01-01T00:00:00Z' }]);

  await pressText('Archived · 1');

  expect(screen.getByText('Sugar')).toBeOnTheScreen();
  expect(screen.queryByText('Flour')).toBeNull();
});

test('an empty collection leads to the form for a new record', async () => {
  const { getPathname } = await renderEditor('suppliers', []);

  await pressButton('New supplier');

  expect(getPathname()).toBe('/editor/suppliers/new');
});

test('offline, the list offers a retry', async () => {
  const services = createTestServices();
  addEditorRoutes(services.fakeApi, 'chapters', [FLOUR]);
  services.setOnline(false);

  await renderApp({ url: '/editor/chapters', services, role: 'editor' });

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a moved chapter is saved in its new position', async () => {
  const { services } = await renderEditor('chapters', [FLOUR, SUGAR]);

  await pressButton('Change the order');
  await pressButton('Move Sugar up');
  await pressButton('Save');

  const [request] = services.fakeApi.getRequests('PUT /editor/chapters/order');
  expect(request.body).toEqual({ ids: ['sugar', 'flour'] });
});
