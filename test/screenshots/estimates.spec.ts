import type { RecipeContent } from '@/lib/recipe';

import { signInWithRecipe } from '../e2e/support/records';
import { createReferenceRecipe, LEAN_BREAD_G, POUND_CAKE_G } from '../fixtures/referenceRecipe';
import { expect, test } from './fixtures';

const STORAGE = { storageType: 'ambient', storageTempC: 30, packaging: 'bagged' } as const;

function createCake(language: string, overrides: Partial<RecipeContent> = {}) {
  const name = language === 'my' ? 'ထောပတ်ကိတ်' : 'Butter cake';
  return createReferenceRecipe(POUND_CAKE_G, { name, productType: 'butter_cake', ...overrides });
}

test('the estimate panel and its sheets', async ({ page, device, language, t, capture }) => {
  async function closeSheet() {
    await page.getByRole('button', { name: t('common.close') }).click();
  }
  async function openSheet(title: string) {
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
    await page.getByTestId('estimate-inputs').getByText(title, { exact: true }).click();
  }
  await signInWithRecipe(device, createCake(language, { ...STORAGE, bakingLossPct: 8 }));

  await page.getByTestId('estimate-panel').evaluate((panel) => panel.scrollIntoView());
  await capture('estimates-panel');

  await openSheet(t('estimates.explanation.title'));
  await capture('estimates-explanation', { height: 1500 });
  await closeSheet();

  await openSheet(t('estimates.storage.row'));
  await capture('estimates-storage');
  await closeSheet();

  await openSheet(t('estimates.bakingLoss.title'));
  await capture('estimates-baking-loss');
  await closeSheet();

  await openSheet(t('estimates.preservative.title'));
  await capture('estimates-preservative-empty');
  await page.getByLabel(t('estimates.preservative.grams'), { exact: true }).fill('3');
  await capture('estimates-preservative-over-limit');
  await page.getByRole('button', { name: t('estimates.preservative.useMax') }).click();
  await capture('estimates-preservative-maximum');
  await page.getByRole('button', { name: t('estimates.preservative.type'), exact: true }).click();
  await capture('estimates-preservative-types');
});

test('a recipe with warnings', async ({ page, device, capture }) => {
  const recipe = createReferenceRecipe(
    { ...LEAN_BREAD_G, salt: 35, whipping_cream: 100 },
    {
      ...STORAGE,
      storageType: 'chilled',
      preservativeId: 'potassium_sorbate',
      preservativePpm: 1500,
    },
  );
  recipe.lines.push({ id: 'custom', customName: 'Pandan', weightG: 200, isFlour: false });
  recipe.lines.push({ id: 'custom-preservative', customName: 'E282', weightG: 3, isFlour: false });
  await signInWithRecipe(device, recipe);

  await expect(page.getByTestId('preservative-warning')).toBeVisible();
  await capture('estimates-warnings', { height: 2100 });
});

test('unavailable estimates', async ({ page, device, capture }) => {
  const lines = [{ id: 'flour', customName: 'Flour', weightG: 1000, isFlour: true, waterPct: 0 }];
  await signInWithRecipe(device, createReferenceRecipe({}, { lines }));

  await page.getByTestId('estimate-panel').evaluate((panel) => panel.scrollIntoView());
  await capture('estimates-unavailable');
});

test('the standards reference', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/standards' });
  await expect(page.getByTestId('standard-row').first()).toBeVisible();
  await capture('standards');

  await page.getByRole('searchbox').fill('sorbate');
  await capture('standards-search');

  await page.getByRole('radio', { name: t('standards.allStandards') }).click();
  await capture('standards-all');

  await page.getByRole('searchbox').fill('polysorbates');
  await page.getByTestId('standard-row').filter({ hasText: 'Polysorbates' }).first().click();
  await capture('standards-entry');

  await page.goto('/standards');
  await page.getByRole('searchbox').fill('borax');
  await capture('standards-no-results');
});

test('the printout', async ({ page, device, language, t, capture }, { project }) => {
  const method =
    language === 'my'
      ? '၁။ ထောပတ်နှင့် သကြားကို ဖွေးလာသည်အထိ မွှေပါ။\n၂။ ကြက်ဥ၊ ဂျုံ ထည့်ပြီး 170 °C ဖြင့် ၄၅ မိနစ် ဖုတ်ပါ။'
      : '1. Cream the butter and sugar.\n2. Add the eggs and flour, and bake at 170 °C for 45 minutes.';
  const dose = { preservativeId: 'potassium_sorbate', preservativePpm: 1500 };
  await signInWithRecipe(device, createCake(language, { ...STORAGE, ...dose, method }));

  await page.getByRole('button', { name: t('print.title') }).click();
  await expect(page.getByText(t('print.sharePdf'))).toBeVisible();
  await capture('print-sheet');

  const popupEvent = page.waitForEvent('popup');
  await page.getByText(t('print.sharePdf')).click();
  const printout = await popupEvent;
  await printout.waitForLoadState();
  await printout.pdf({ path: `screenshots/${project.name}/printout.pdf`, preferCSSPageSize: true });
  await printout.setViewportSize({ width: 794, height: 1123 });
  await printout.screenshot({ path: `screenshots/${project.name}/printout.png`, fullPage: true });
});

test('a baking loss', async ({ page, device, language, t, capture }) => {
  await signInWithRecipe(device, createCake(language));
  await page.getByTestId('estimate-inputs').getByText(t('estimates.bakingLoss.title')).click();
  const fields = page.getByRole('dialog').getByRole('textbox');
  await fields.first().fill('100');
  await fields.last().fill('88');
  await capture('estimates-baking-loss-result');

  await fields.last().fill('120');
  await capture('estimates-baking-loss-error');
});

for (const [name, productType] of [
  ['no-reference', 'other'],
  ['not-permitted', 'cookie'],
] as const) {
  test(`a preservative: ${name}`, async ({ page, device, language, t, capture }) => {
    await signInWithRecipe(device, createCake(language, { productType }));
    await expect(page.getByTestId('estimate-panel')).toBeVisible();
    await page.getByTestId('estimate-inputs').getByText(t('estimates.preservative.title')).click();
    await page.getByLabel(t('estimates.preservative.grams'), { exact: true }).fill('1');
    await capture(`estimates-preservative-${name}`);
  });
}
