import { classifyLink } from '@/lib/markdownLinks';
import { markdownParser, splitSections } from '@/lib/markdown';

import { expect, test } from './fixtures';

const MAX_BOOK_BYTES = 3_000_000;

function getDownloadButton(page, title) {
  return page.getByRole('button', { name: new RegExp(`^Download ${title},`) });
}

function getRemoveButton(page, title) {
  return page.getByRole('button', { name: `${title} is downloaded. Remove` });
}

async function expectImagesToLoad(page, imageCount) {
  const images = page.getByTestId('markdown-image').locator('img');
  await expect(images).toHaveCount(imageCount);
  for (const image of await images.all()) {
    // The browser loads an image only when it is near the viewport.
    await image.scrollIntoViewIfNeeded();
    await expect(image).toHaveJSProperty('naturalWidth', 1080);
  }
}

/** The distance from the top of the reader's viewport to the top of a block. */
async function getBlockOffset(page, blockKey) {
  const viewport = await page.getByTestId('reader-scroll').boundingBox();
  const block = await page.getByTestId(`block-${blockKey}`).boundingBox();
  return Math.abs(block.y - viewport.y);
}

async function expectBlockAtTop(page, blockKey) {
  await expect.poll(() => getBlockOffset(page, blockKey)).toBeLessThan(8);
}

async function scrollToBlock(page, blockKey) {
  await page.getByTestId(`block-${blockKey}`).evaluate((block) => block.scrollIntoView());
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(`"blockKey":"${blockKey}"`);
}

async function fetchChapters(api) {
  const summaries = await (await api.get('/chapters')).json();
  return Promise.all(summaries.map(async ({ id }) => (await api.get(`/chapters/${id}`)).json()));
}

function listAttributes(source, tokenType, attribute) {
  return markdownParser
    .parse(source, {})
    .flatMap((token) => token.children ?? [])
    .filter((token) => token.type === tokenType)
    .map((token) => token.attrGet(attribute));
}

test('acceptance 10: offline, a downloaded chapter opens with its images and another does not', async ({
  page,
  device,
  t,
}) => {
  async function expectOnlyFlourToOpen() {
    await page.getByTestId('chapter-flour').getByText('Flour', { exact: true }).click();
    await expect(page.getByTestId('block-gluten/0')).toContainText('ဂလူတင်');
    await expectImagesToLoad(page, 3);
    await page.getByRole('button', { name: t('common.back') }).click();

    await page.getByTestId('chapter-sugar').getByText('Sugar', { exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Offline — try again' })).toBeVisible();
    await page.getByRole('button', { name: t('common.back') }).click();
  }

  await device.signIn({ path: '/learn' });
  await getDownloadButton(page, 'Flour').click();
  await expect(getRemoveButton(page, 'Flour')).toBeVisible();
  await device.goOffline();

  await test.step('before a restart', expectOnlyFlourToOpen);
  await page.reload();
  await test.step('after a restart', expectOnlyFlourToOpen);
});

test('the whole book downloads in under 3 MB', async ({ page, device, t }) => {
  const responseSizes = [];
  page.on('requestfinished', (request) => {
    if (/\/(chapters|images)\//.test(request.url())) responseSizes.push(request.sizes());
  });
  await device.signIn({ path: '/learn' });

  await page.getByRole('button', { name: t('learn.downloads.title') }).click();
  await page.getByRole('button', { name: /^Download all/ }).click();
  await expect(page.getByText(/^On this phone: (\d+) of \1 chapters/)).toBeVisible();

  const sizes = await Promise.all(responseSizes);
  const byteCount = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(MAX_BOOK_BYTES);
});

test('a download that a restart interrupts does not count', async ({ page, device }) => {
  await device.signIn({ path: '/learn' });
  await page.route(`${device.apiUrl}/images/*`, () => undefined);
  const imageRequest = page.waitForRequest(`${device.apiUrl}/images/*`);
  await getDownloadButton(page, 'Flour').click();
  await imageRequest;

  await page.reload();

  await expect(getDownloadButton(page, 'Flour')).toBeVisible();
});

test('a section link opens the chapter at that section', async ({ page, device }) => {
  await device.signIn({ path: '/learn/shelf-life?section=storage' });

  await expectBlockAtTop(page, 'storage/0');
});

test('the reading position survives a restart', async ({ page, device }) => {
  await device.signIn({ path: '/learn/flour' });
  await scrollToBlock(page, 'gluten/2');

  await page.goto('/learn');
  await page.getByTestId('continue-reading').click();

  await expectBlockAtTop(page, 'gluten/2');
});

test('the reading position survives a change of text size', async ({ page, device, t }) => {
  await device.signIn({ path: '/learn/flour' });
  await scrollToBlock(page, 'worked-example/1');

  await page.getByRole('button', { name: t('learn.reader.textSize') }).click();
  await page.getByRole('button', { name: t('learn.reader.largerText') }).click({ clickCount: 2 });

  await expect(page.getByText('130%')).toBeVisible();
  await expectBlockAtTop(page, 'worked-example/1');
});

test('the contents open a section', async ({ page, device, t }) => {
  await device.signIn({ path: '/learn/flour' });
  const sectionTitle = await page.getByTestId('block-gluten/0').innerText();

  await page.getByRole('button', { name: t('learn.reader.contents') }).click();
  await page.getByRole('button', { name: sectionTitle, exact: true }).click();

  await expectBlockAtTop(page, 'gluten/0');
});

test('every image in the book resolves', async ({ device }) => {
  const { api } = await device.signIn({ path: null });
  const paths = (await fetchChapters(api)).flatMap(({ bodyMy }) =>
    listAttributes(bodyMy, 'image', 'src'),
  );

  const statuses = await Promise.all(paths.map(async (path) => (await api.get(path)).status()));

  expect(new Set(statuses)).toEqual(new Set([200]));
});

test('every link in the book and the guide can open, and names a section that exists', async ({
  device,
}) => {
  const { api } = await device.signIn({ path: null });
  const chapters = await fetchChapters(api);
  const guidePages = await (await api.get('/guide')).json();
  const bookTargets = chapters.flatMap(({ id, bodyMy }) => [
    `/learn/${id}`,
    ...splitSections(bodyMy).map(({ slug }) => `/learn/${id}?section=${slug}`),
  ]);
  const hrefs = [...chapters, ...guidePages].flatMap(({ bodyMy, bodyEn = '' }) =>
    listAttributes(`${bodyMy}\n\n${bodyEn}`, 'link_open', 'href'),
  );
  const bookHrefs = hrefs.filter((href) => href.startsWith('/learn/') && href !== '/learn/search');

  expect(hrefs.filter((href) => classifyLink(href) === 'blocked')).toEqual([]);
  expect(bookTargets).toEqual(expect.arrayContaining(bookHrefs));
});

test('no table of the book scrolls sideways on a 320 px screen', async ({ page, device }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const { api } = await device.signIn({ path: null });

  for (const { id } of await fetchChapters(api)) {
    await page.goto(`/learn/${id}`);
    const tables = page.getByTestId('markdown-table');
    await tables.first().waitFor();
    const overflowingTables = await tables.evaluateAll((elements) =>
      elements
        .filter((table) => table.scrollWidth > table.clientWidth)
        .map((table) => table.innerText),
    );
    expect.soft(overflowingTables, id).toEqual([]);
  }
});
