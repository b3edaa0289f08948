/** The loading and failed states of each screen that waits for the server. */
import { signInWithRecipe } from '../e2e/support/records';
import { createReferenceRecipe, POUND_CAKE_G } from '../fixtures/referenceRecipe';
import { expect, test } from './fixtures';
import { holdRequests, serveError } from './responses';

const ID = '00000000-0000-4000-8000-000000000000';

const SCREENS = [
  { name: 'learn', path: '/learn', apiPath: '/chapters' },
  { name: 'reader', path: '/learn/flour', apiPath: '/chapters/flour' },
  { name: 'standards', path: '/standards', apiPath: '/standards' },
  { name: 'guide', path: '/guide', apiPath: '/guide' },
  { name: 'suppliers', path: '/suppliers', apiPath: '/suppliers' },
  { name: 'supplier', path: `/suppliers/${ID}`, apiPath: '/suppliers' },
  { name: 'questions', path: '/questions', apiPath: '/questions' },
  { name: 'question', path: `/questions/${ID}`, apiPath: `/questions/${ID}` },
  { name: 'review-queue', path: '/editor/review', apiPath: '/review' },
  { name: 'review', path: `/editor/review/${ID}`, apiPath: `/review/${ID}` },
  { name: 'editor-list', path: '/editor/ingredients', apiPath: '/editor/ingredients' },
  { name: 'editor-form', path: '/editor/ingredients/honey', apiPath: '/editor/ingredients' },
];

for (const { name, path, apiPath } of SCREENS) {
  test(`${name}: loading, then a server error`, async ({ page, device, t, capture }) => {
    await holdRequests(device, apiPath);
    await device.signIn({ path, role: path.startsWith('/editor') ? 'editor' : 'user' });
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await capture(`${name}-loading`);

    await serveError(device, apiPath);
    await page.reload();
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
    await capture(`${name}-error`);
  });
}

test('the first download of recipes', async ({ page, device, t, capture }) => {
  await holdRequests(device, '/sync/pull');
  await device.signIn();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('recipes-list-loading');

  await serveError(device, '/sync/pull');
  await page.reload();
  await expect(page.getByText(t('sync.download.interrupted'))).toBeVisible();
  await capture('recipes-list-error');

  await page.getByTestId('sync-status').click();
  await expect(page.getByText(t('sync.summary.server.title'))).toBeVisible();
  await capture('sync-screen-error');
});

test('no reference data', async ({ page, device, t, capture }) => {
  const notice = page.getByText(t('reference.notDownloadedTitle')).last();
  device.setApiReachable(false);
  await signInWithRecipe(device, createReferenceRecipe(POUND_CAKE_G));
  await notice.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('estimates-no-reference');

  await page.goto(`${page.url()}/reformulate`);
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await capture('reformulate-no-reference');

  await page.goto('/standards');
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await capture('standards-offline');

  await page.goto('/recipes/new');
  await page.getByRole('button', { name: t('recipes.editor.addIngredients') }).click();
  await expect(notice).toBeVisible();
  await capture('recipes-picker-no-reference');

  await page.goto('/templates');
  await page.getByTestId('template-card').first().click();
  await expect(notice).toBeVisible();
  await capture('templates-no-reference');
});
