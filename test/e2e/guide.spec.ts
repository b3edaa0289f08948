import { expect, test } from './fixtures';

test('a guide page opens offline after a restart', async ({ page, device, t }) => {
  const pageRow = page.getByRole('button', { name: 'Make a bigger or smaller batch' });
  await device.signIn({ path: '/guide' });
  await pageRow.waitFor();
  await device.goOffline();

  await page.goto('/more');
  await page.getByRole('button', { name: t('guide.title') }).click();
  await pageRow.click();

  await expect(page.getByText('2 doubles the recipe, and 0.5 halves it')).toBeVisible();
});
