import type { Page } from '@playwright/test';

import { SUPPLIERS } from '../fixtures/suppliers';
import { expect, test } from './fixtures';
import { serveError, serveJson } from './responses';
import { signInWithSampleRecords } from './sampleRecords';

function rejectStorageWrites(page: Page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
}

test('a render error', async ({ page, device, t, capture }) => {
  // React throws when the child of a Text is an object.
  await serveJson(device, '/suppliers', [{ ...SUPPLIERS[0], name: { invalid: true } }]);
  await device.signIn({ path: '/suppliers' });

  await expect(page.getByText(t('shell.crash.body'))).toBeVisible();
  await capture('recovery');
});

test('a save to full storage', async ({ page, device, language, t, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}/edit`);
  await page.getByLabel(t('recipes.yieldCount'), { exact: true }).fill('30');
  await rejectStorageWrites(page);

  await page.getByRole('button', { name: t('common.save'), exact: true }).click();

  await expect(page.getByText(t('errors.storage_full'))).toBeVisible();
  await capture('recipes-editor-storage-full');
});

test('a setting on full storage', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/settings' });
  await page.getByText(t('settings.digits')).waitFor();
  await rejectStorageWrites(page);

  await page.getByRole('radio', { name: '၁ ၂ ၃' }).click();

  await expect(page.getByText(t('settings.notStored'))).toBeVisible();
  await capture('settings-storage-full');
});

test('a damaged recipe', async ({ page, device, language, t, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  device.setApiReachable(false);
  await page.addInitScript((recipeId) => {
    const keys = Object.keys(localStorage).filter((key) => key.endsWith(recipeId));
    keys.forEach((key) => localStorage.setItem(key, '{'));
  }, breadId);

  await page.goto(`/recipes/${breadId}`);
  await page.getByText(t('recipes.detail.notFoundTitle')).waitFor();
  await page.goto('/');

  await expect(page.getByText(t('recipes.list.damaged', { recipeCount: '1' }))).toBeVisible();
  await capture('recipes-list-damaged');
});

test('an expired session', async ({ page, device, t, capture }) => {
  await serveError(device, '/auth/refresh', 'unauthorized', 401);
  await device.signIn();

  await expect(page.getByText(t('auth.welcome.expired'))).toBeVisible();
  await capture('auth-session-expired');
});

test('a failed printout', async ({ page, device, language, t, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}`);
  await page.getByRole('button', { name: t('print.title'), exact: true }).click();
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('The print service is unavailable.');
    };
  });

  await page.getByText(t('print.sharePdf')).click();

  await expect(page.getByText(t('print.failed'))).toBeInViewport();
  await capture('print-failed');
});
