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
