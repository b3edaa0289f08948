import { SUPPLIERS } from '../fixtures/suppliers';
import { expect, test } from './fixtures';
import { serveJson } from './responses';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test('learn tab, downloads and search', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/learn' });
  await page.getByTestId('chapter-flour').waitFor();
  await capture('learn-new');

  await pressButton(page, t('learn.search.title'));
  await page.getByText(t('learn.search.noDownloads')).waitFor();
  await capture('learn-search-no-downloads');
  await pressButton(page, t('common.back'));

  await page.getByTestId('chapter-flour').getByRole('button').last().click();
  await expect(page.getByTestId('chapter-flour')).not.toContainText(/kB|%/);
  await page.goto('/learn/flour?section=gluten');
  await page.getByTestId('block-gluten/0').waitFor();
  await pressButton(page, t('common.back'));
  await page.goto('/learn');
  await page.route(`${device.apiUrl}/images/*`, () => undefined);
  await page.getByTestId('chapter-yeast').getByRole('button').last().click();
  await capture('learn-reading');
  await pressButton(page, t('learn.downloads.title'));
  await capture('learn-downloads');

  await page.goto('/learn');
  await page.getByTestId('chapter-flour').getByRole('button').last().click();
  await page.getByText(t('learn.downloads.removeMessage')).waitFor();
  await capture('learn-remove-download');

  await page.goto('/learn/search');
  await page.getByText(t('learn.search.promptTitle')).waitFor();
  await capture('learn-search-prompt');
  await page.getByRole('searchbox').fill('zzz');
  await capture('learn-search-no-results');
  await page.getByRole('searchbox').fill('ဂလူတင်');
  await page.getByTestId('search-result').first().waitFor();
  await capture('learn-search');
  await page.getByTestId('search-result').nth(2).click();
  await page.getByTestId('reader-scroll').waitFor();
  await capture('reader-search-result');

  await device.goOffline();
  await page.goto('/learn/sugar');
  await page.getByText(t('common.offline')).waitFor();
  await capture('reader-offline');
});

test('an outdated chapter', async ({ page, device, t, capture }) => {
  const { api } = await device.signIn({ path: '/learn' });
  const chapterCard = page.getByTestId('chapter-flour');
  await chapterCard.getByRole('button').last().click();
  await expect(chapterCard).not.toContainText(/kB|%/);
  const chapters: { version: number }[] = await (await api.get('/chapters')).json();
  const editedChapters = chapters.map((chapter) => ({ ...chapter, version: chapter.version + 1 }));
  await serveJson(device, '/chapters', editedChapters);

  await page.reload();

  await chapterCard.getByText(t('learn.downloads.newVersion')).scrollIntoViewIfNeeded();
  await capture('learn-outdated');
});

test('no chapters and no guide pages', async ({ page, device, t, capture }) => {
  await serveJson(device, '/chapters', []);
  await serveJson(device, '/guide', []);
  await device.signIn({ path: '/learn' });
  await page.getByText(t('learn.emptyTitle')).waitFor();
  await capture('learn-empty');

  await page.goto('/guide');
  await page.getByText(t('guide.empty')).waitFor();
  await capture('guide-empty');

  await page.goto('/guide/recipes');
  await page.getByText(t('guide.notFound')).waitFor();
  await capture('guide-not-found');
});

test('reader', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/learn/bakers-math?section=bakers-percent' });
  await page.getByTestId('reader-scroll').waitFor();
  await capture('reader-section', { height: 1500 });
  await pressButton(page, t('learn.reader.contents'));
  await capture('reader-contents');
  await pressButton(page, t('common.close'));
  await page.getByTestId('markdown-image').first().click();
  await pressButton(page, t('markdown.zoomIn'));
  await capture('reader-image');
  await pressButton(page, t('common.close'));
  await page.getByTestId('block-end').scrollIntoViewIfNeeded();
  await capture('reader-end');
  await pressButton(page, t('learn.reader.textSize'));
  await pressButton(page, t('learn.reader.largerText'));
  await capture('reader-text-size');
});

test('a diagram that fails to load', async ({ page, device, t, capture }) => {
  await page.route(`${device.apiUrl}/images/*`, (route) => route.abort());
  await device.signIn({ path: '/learn/flour' });

  await page.getByText(t('markdown.imageFailed')).first().scrollIntoViewIfNeeded();
  await capture('reader-image-error');
});

test('each chapter, its diagrams and its tables', async ({ page, device }, { project }) => {
  test.slow();
  const { api } = await device.signIn({ path: null });
  for (const { id } of await (await api.get('/chapters')).json()) {
    const pathPrefix = `screenshots/${project.name}/book/${id}`;
    await page.goto(`/learn/${id}`);
    await page.getByTestId('block-end').waitFor();
    await page.screenshot({ path: `${pathPrefix}.png` });
    for (const image of await page.getByTestId('markdown-image').locator('img').all()) {
      await image.scrollIntoViewIfNeeded();
      await image.evaluate((element) => element.decode());
    }
    for (const kind of ['image', 'table']) {
      for (const [index, element] of (await page.getByTestId(`markdown-${kind}`).all()).entries()) {
        await element.screenshot({ path: `${pathPrefix}-${kind}-${index + 1}.png` });
      }
    }
  }
});

test('practice', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/practice' });
  await page.getByTestId('exercise-question').waitFor();
  await capture('practice-question');
  await pressButton(page, t('practice.reveal'));
  await capture('practice-revealed');
  await page.getByRole('radio', { name: t('practice.topics.bakingLoss') }).click();
  await page.getByLabel(t('practice.yourAnswer')).fill('99');
  await pressButton(page, t('practice.check'));
  await page.getByTestId('exercise-working').waitFor();
  await capture('practice-working');
});

test('suppliers', async ({ page, device, t, capture }) => {
  await serveJson(device, '/suppliers', []);
  await device.signIn({ path: '/suppliers' });
  await page.getByText(t('suppliers.emptyTitle')).waitFor();
  await capture('suppliers-empty');

  await serveJson(device, '/suppliers', SUPPLIERS);
  await page.reload();
  await page.getByTestId('supplier-card').first().waitFor();
  await capture('suppliers-list');
  await page.getByRole('searchbox').fill('zzz');
  await capture('suppliers-no-results');
  await pressButton(page, t('suppliers.showAll'));
  await page.getByTestId('city-filter').click();
  await capture('suppliers-cities');
  await page.getByRole('radio', { name: SUPPLIERS[0].city }).click();
  await capture('suppliers-filtered');
  await page.getByTestId('supplier-card').first().click();
  await page.getByText(t('suppliers.products')).waitFor();
  await capture('suppliers-detail');
  await page.goto('/suppliers/missing');
  await page.getByText(t('suppliers.notFound')).waitFor();
  await capture('supplier-not-found');

  await page.unrouteAll();
  await device.goOffline();
  await page.goto('/suppliers');
  await page.getByText(t('common.offline')).waitFor();
  await capture('suppliers-offline');
});

test('user guide and about', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/guide' });
  await page.getByRole('searchbox').waitFor();
  await capture('guide-list');
  await page.getByRole('searchbox').fill('zzz');
  await capture('guide-no-results');
  await page.goto('/guide/recipes');
  await page.getByText(t('guide.nextPage')).waitFor();
  await capture('guide-page');

  await page.goto('/about');
  await page.getByText('GB 2760', { exact: true }).waitFor();
  await capture('about', { height: 1700 });
  await pressButton(page, t('about.licenses'));
  await page.getByText('axios').waitFor();
  await capture('about-licenses');
  await page.getByText('axios').click();
  await capture('about-license-text');
});
