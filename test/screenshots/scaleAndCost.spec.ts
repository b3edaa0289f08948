import { test } from './fixtures';
import { signInWithSampleRecords } from './sampleRecords';

test('scale', async ({ page, t, device, language, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}`);
  await page.getByRole('button', { name: t('scale.title') }).click();
  await page.getByLabel(t('scale.target.count')).fill('120');
  await capture('scale');
  await page.getByLabel(t('scale.target.count')).fill('9000');
  await capture('scale-error');
});

test('prices', async ({ page, t, device, language, capture }) => {
  const { cakeId } = await signInWithSampleRecords(device, language);
  await page.goto('/prices');
  await page.getByTestId('price-card').first().waitFor();
  // The cards show fallback names until the ingredients are stored.
  await page.waitForFunction(() => Object.keys(localStorage).join().includes('ingredients/items'));
  await capture('prices');
  await page.getByRole('searchbox').fill('zzz');
  await capture('prices-no-results');
  await page.getByRole('searchbox').clear();
  await page.getByTestId('price-card').first().click();
  await capture('prices-sheet');
  await page.getByRole('radio', { name: t('common.unit.piece'), exact: true }).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('prices-sheet-error');
  await page.goto(`/recipes/${cakeId}`);
  await page.getByText(t('recipes.detail.missingPrices', { lineCount: '2' })).click();
  await capture('prices-missing');
});

test('no prices', async ({ page, t, device, capture }) => {
  await device.signIn({ path: '/prices' });
  await page.getByText(t('prices.emptyTitle')).waitFor();
  await capture('prices-empty');
  await page.getByRole('button', { name: t('prices.add') }).click();
  await capture('prices-picker');
});
