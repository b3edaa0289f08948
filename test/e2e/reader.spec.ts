import { expect, test } from './fixtures';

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
