/** Checks the seeded book and guide with the app's own parser and reader. */
import { classifyLink } from '@/lib/markdownLinks';
import { markdownParser, splitSections } from '@/lib/markdown';

import { expect, test } from './fixtures';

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
