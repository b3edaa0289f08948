import { seedRecords } from '../e2e/support/records';
import { createReferenceRecipe, POUND_CAKE_G } from '../fixtures/referenceRecipe';
import { test } from './fixtures';
import { signInWithSampleRecords } from './sampleRecords';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function submitNumber(page, t, label, text) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await pressButton(page, t('common.done'));
  await page.getByLabel(label, { exact: true }).waitFor({ state: 'detached' });
}

test('selling price', async ({ page, t, device, language, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}`);
  await page.getByTestId('selling-row').click();
  await page.getByLabel(t('selling.packagingCost')).fill('40');
  await page.getByLabel(t('selling.otherCosts')).fill('3000');
  await page.getByLabel(t('selling.price')).fill('1000');
  await capture('selling', { height: 1500 });
  await page.getByLabel(t('selling.price')).fill('600');
  await capture('selling-loss');
  await page.getByRole('radio', { name: t('selling.mode.margin') }).click();
  await capture('selling-margin');
  await pressButton(page, t('common.save'));
  await page.getByTestId('plan-row').scrollIntoViewIfNeeded();
  await capture('selling-row');

  await page.getByTestId('recipe-line').first().getByRole('button').click();
  await page.getByLabel(t('prices.packPrice')).fill('5400');
  await pressButton(page, t('common.save'));
  await page.getByTestId('cost-changes').waitFor();
  await capture('cost-changes');
  await page.getByTestId('cost-changes').getByRole('button').first().click();
  await capture('cost-changes-list');
});

test('production plan', async ({ page, t, device, language, capture }) => {
  await signInWithSampleRecords(device, language);
  await page.goto('/');
  await page.getByTestId('recipe-card').first().waitFor();
  await capture('plan-entry');
  await pressButton(page, t('plan.title'));
  await page.getByText(t('plan.emptyTitle')).waitFor();
  await capture('plan-empty');

  for (const [index, pieceCount] of ['120', '10'].entries()) {
    await pressButton(page, t('plan.addRecipe'));
    await capture('plan-picker');
    await page.getByTestId('plan-recipe-choice').nth(index).click();
    await submitNumber(page, t, t('plan.pieceCount'), pieceCount);
  }
  await page.getByTestId('mixer-capacity').click();
  await capture('plan-capacity');
  await submitNumber(page, t, t('plan.capacity.label'), '4');
  await capture('plan-batches', { height: 1200 });
  await pressButton(page, t('common.more'));
  await capture('plan-menu');
  await pressButton(page, t('plan.clear.label'));
  await capture('plan-clear');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('radio', { name: t('plan.tab.shopping') }).click();
  await capture('plan-shopping', { height: 1200 });
  await pressButton(page, t('prices.addMissing'));
  await page.getByLabel(t('prices.packPrice')).fill('1500');
  await pressButton(page, t('prices.saveAndNext'));
  await page.getByLabel(t('prices.packPrice')).fill('9000');
  await pressButton(page, t('common.save'));
  await page.getByTestId('cost-changes').waitFor();
  await capture('plan-cost-changes');
});

test('plan warnings and printout', async ({ page, t, device, language, capture }, { project }) => {
  const names = language === 'my' ? ['ထောပတ်ကိတ်', 'မင်္ဂလာဆောင် ကိတ်'] : ['Butter cake', 'Wedding cake'];
  const dose = { preservativeId: 'potassium_sorbate', preservativePpm: 1500 };
  const cakes = [
    { name: names[0], yieldCount: 4, ...dose },
    { name: names[1], yieldCount: 1 },
  ].map((fields) => createReferenceRecipe(POUND_CAKE_G, { productType: 'butter_cake', ...fields }));
  const { profile } = await device.signIn({ path: null });
  await seedRecords(page, profile.id, { recipes: cakes });
  await page.goto('/plan');
  for (const [index, pieceCount] of ['1', '5'].entries()) {
    await pressButton(page, t('plan.addRecipe'));
    await page.getByTestId('plan-recipe-choice').nth(index).click();
    await submitNumber(page, t, t('plan.pieceCount'), pieceCount);
  }
  await page.getByTestId('mixer-capacity').click();
  await submitNumber(page, t, t('plan.capacity.label'), '0.9');
  await capture('plan-warnings', { height: 1500 });

  await pressButton(page, t('print.title'));
  await capture('plan-print-sheet');
  const popupEvent = page.waitForEvent('popup');
  await page.getByText(t('print.sharePdf')).click();
  const printout = await popupEvent;
  await printout.waitForLoadState();
  await printout.pdf({ path: `screenshots/${project.name}/plan.pdf`, preferCSSPageSize: true });
});

test('an unchecked preservative in the plan', async ({ page, t, device, capture }) => {
  const cake = createReferenceRecipe(POUND_CAKE_G, { productType: 'butter_cake', yieldCount: 4 });
  cake.lines.push({ id: 'custom', customName: 'E282', weightG: 2, isFlour: false });
  const { profile } = await device.signIn({ path: null });
  await seedRecords(page, profile.id, { recipes: [cake] });
  await page.goto('/plan');
  await pressButton(page, t('plan.addRecipe'));
  await page.getByTestId('plan-recipe-choice').click();
  await submitNumber(page, t, t('plan.pieceCount'), '12');

  await page.getByTestId('unchecked-preservatives').scrollIntoViewIfNeeded();
  await capture('plan-unchecked-preservative');
});

test('many batches and a deleted recipe', async ({ page, t, device, language, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto('/plan');
  await pressButton(page, t('plan.addRecipe'));
  await page.getByTestId('plan-recipe-choice').first().click();
  await capture('plan-piece-count');
  await submitNumber(page, t, t('plan.pieceCount'), '240');
  await page.getByTestId('mixer-capacity').click();
  await submitNumber(page, t, t('plan.capacity.label'), '2');
  await pressButton(page, t('plan.allBatches', { batchCount: '10' }));
  await capture('plan-all-batches');

  await page.goto(`/recipes/${breadId}`);
  await pressButton(page, t('recipes.detail.menu'));
  await pressButton(page, t('common.delete'));
  await page.getByRole('button', { name: t('common.cancel') }).waitFor();
  await page
    .getByRole('button', { name: t('common.delete') })
    .last()
    .click();
  await page.getByTestId('recipe-card').first().waitFor();
  await capture('recipes-list-after-delete');
  await page.goto('/plan');
  await page.getByText(t('plan.remove')).waitFor();
  await capture('plan-deleted-recipe');
});

test('reformulate', async ({ page, t, device, language, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}/reformulate`);
  await page.getByTestId('weight-stepper').first().waitFor();
  await capture('reformulate-original', { height: 1300 });
  await pressButton(page, t('estimates.shelfLife.setStorage'));
  await pressButton(page, t('common.save'));
  await page.getByTestId('weight-stepper').nth(1).getByRole('button').nth(1).click();
  await submitNumber(page, t, t('print.weight'), '300');
  await capture('reformulate');
  await pressButton(page, t('reformulate.addIngredient'));
  await capture('reformulate-add-ingredient');
});
