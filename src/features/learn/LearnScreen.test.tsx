import { screen, within } from '@testing-library/react-native';

import { FLOUR_CHAPTER, YEAST_CHAPTER } from '@test/fixtures/chapters';
import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { addBookRoutes } from '@test/services/bookRoutes';
import { createTestServices } from '@test/services/createTestServices';

const FLOUR_DOWNLOADED = 'Flour is downloaded. Remove';

const downloadFlour = (user) => user.chapterDownloads.downloadChapters(['flour']);

function renderWithProgress(progress) {
  const anchor = { blockKey: 'gluten/0', fraction: 0 };
  return renderApp({
    url: '/learn',
    prepare: (user) => user.reading.savePosition('flour', anchor, progress),
  });
}

test('a chapter shows its size and downloads on a press', async () => {
  await renderApp({ url: '/learn' });

  await pressButton(/^Download Flour, 50\skB$/);

  expect(screen.getByRole('button', { name: FLOUR_DOWNLOADED })).toBeOnTheScreen();
});

test('the whole book downloads from one button', async () => {
  await renderApp({ url: '/learn' });

  await pressButton('Read offline');
  await pressButton(/^Download all \(80\skB\)$/);

  expect(screen.getByText('On this phone: 2 of 2 chapters, 80 kB')).toBeOnTheScreen();
});

test('a download attempted offline says so', async () => {
  const { services } = await renderApp({ url: '/learn' });
  services.setOnline(false);

  await pressButton(/^Download Flour/);

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
});

test('a chapter with a newer version offers an update', async () => {
  const services = createTestServices();
  await renderApp({
    url: '/learn',
    services,
    prepare: async (user) => {
      await downloadFlour(user);
      addBookRoutes(services.fakeApi.on, [{ ...FLOUR_CHAPTER, version: 2 }]);
    },
  });

  await pressButton(/^Update Flour/);

  expect(screen.getByRole('button', { name: FLOUR_DOWNLOADED })).toBeOnTheScreen();
});

test('a confirmed removal deletes the files', async () => {
  const { services } = await renderApp({ url: '/learn', prepare: downloadFlour });

  await pressButton(FLOUR_DOWNLOADED);
  await pressButton('Remove');

  expect(services.files.contentsByPath.size).toBe(0);
});

test('a wipe of the account deletes the files', async () => {
  const { services, user } = await renderApp({ url: '/about', prepare: downloadFlour });

  user.wipe();
  await advanceTime();

  expect(services.files.contentsByPath.size).toBe(0);
});

test('a downloaded chapter that the server withdrew stays listed', async () => {
  const services = createTestServices();
  services.fakeApi.on('GET /chapters', () => [YEAST_CHAPTER]);

  await renderApp({ url: '/learn', services, prepare: downloadFlour });

  expect(screen.getByRole('button', { name: FLOUR_DOWNLOADED })).toBeOnTheScreen();
});

test('a first visit offline offers a retry', async () => {
  const services = createTestServices();
  services.setOnline(false);

  await renderApp({ url: '/learn', services });

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
});

test('the card continues the chapter read last', async () => {
  await renderWithProgress(0.4);

  const card = within(screen.getByTestId('continue-reading'));
  expect(card.getByText('Continue reading')).toBeOnTheScreen();
  expect(card.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('after a finished chapter the card opens the next one', async () => {
  const { getPathname } = await renderWithProgress(1);

  await pressText('Next chapter');

  expect(getPathname()).toBe('/learn/yeast');
});

test('a search result opens its chapter', async () => {
  const { getPathname } = await renderApp({ url: '/learn/search', prepare: downloadFlour });

  await typeText('Search', 'ဂလူတင်');
  await pressText('Chapter 1 · Gluten');

  expect(getPathname()).toBe('/learn/flour');
});

test('search leaves out a chapter that is not downloaded, and says so', async () => {
  await renderApp({ url: '/learn/search', prepare: downloadFlour });

  await typeText('Search', 'hot weather');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  expect(screen.getByText('Search covers downloaded chapters only')).toBeOnTheScreen();
});
