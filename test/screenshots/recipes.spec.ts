import { confirmIngredients, getWeightField, navigateBack } from '../e2e/recipeSteps';
import { signInWithRecipe } from '../e2e/support/records';
import { createReferenceRecipe } from '../fixtures/referenceRecipe';
import { expect, test } from './fixtures';
import { signInWithSampleRecords } from './sampleRecords';

test('a first recipe', async ({ page, device, t, capture }) => {
  await device.signIn();
  await expect(page.getByText(t('recipes.list.emptyTitle'))).toBeVisible();
  await capture('recipes-list-empty');

  await page.getByRole('button', { name: t('recipes.list.create') }).click();
  await expect(page.getByText(t('recipes.editor.noLinesHint'))).toBeVisible();
  await capture('recipes-editor-empty');

  await page.getByRole('button', { name: t('recipes.editor.addIngredients') }).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
  await capture('recipes-picker');

  await page.getByRole('searchbox').fill('Pandan');
  await capture('recipes-picker-custom');

  await page
    .getByRole('button', { name: t('recipes.picker.addCustom', { name: 'Pandan' }) })
    .click();
  await confirmIngredients(page);
  await getWeightField(page, t, 'Pandan').fill('1,5');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('recipes-editor-errors');

  await page
    .getByRole('button', { name: t('recipes.editor.optionsOf', { name: 'Pandan' }) })
    .click();
  await capture('recipes-line-options');

  await page.getByRole('button', { name: t('recipes.custom.title') }).click();
  await capture('recipes-custom-ingredient');
});

test('saved recipes', async ({ page, device, language, t, capture }) => {
  await signInWithSampleRecords(device, language);
  await page.goto('/');
  await expect(page.getByTestId('recipe-card').first()).toContainText('aW');
  await capture('recipes-list');

  await page.getByRole('searchbox').fill('pizza');
  await capture('recipes-list-no-results');

  await page.getByRole('button', { name: t('recipes.list.showAll') }).click();
  await page.getByTestId('recipe-card').first().click();
  await expect(page.getByTestId('cost-card')).toBeVisible();
  await capture('recipes-detail', { height: 844 });

  await page.getByRole('button', { name: t('recipes.detail.menu') }).click();
  await capture('recipes-detail-menu');

  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture('recipes-detail-delete');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await expect(page.getByTestId('editor-line').first()).toBeVisible();
  await capture('recipes-editor', { height: 844 });

  await page.getByTestId('editor-line').first().getByRole('button').click();
  await page.getByRole('button', { name: t('recipes.line.costSource') }).click();
  await capture('recipes-cost-source');
});

test('a recovered draft', async ({ page, device, language, t, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}/edit`);
  await page.getByLabel(t('recipes.yieldCount'), { exact: true }).fill('30');

  await page.goto('/');
  await expect(page.getByText(t('recipes.list.continueDraft'))).toBeVisible();
  await capture('recipes-list-draft');

  await page.getByText(t('recipes.list.continueDraft')).click();
  await navigateBack(page, t);
  await capture('recipes-editor-discard');
});

test('a long name, large weights and no flour', async ({ page, device, language, t, capture }) => {
  const name =
    language === 'my'
      ? 'မင်္ဂလာဆောင် ကိတ်အတွက် ထောပတ်ခရင်မ် အချိုလျှော့ မိုးတွင်း ဖော်မြူလာ'
      : 'Less sweet buttercream for wedding cakes, in the rainy season';
  const weightsG = { unsalted_butter: 99_999.5, white_sugar: 60_000 };
  await signInWithRecipe(device, createReferenceRecipe(weightsG, { name, yieldCount: 10_000 }));
  await expect(page.getByTestId('estimate-panel')).toBeVisible();
  await capture('recipes-detail-long', { height: 1000 });

  await page.getByRole('button', { name: t('scale.title'), exact: true }).click();
  await page.getByLabel(t('scale.target.count')).fill('9000');
  await capture('scale-long', { height: 1000 });

  await page.goto(`${page.url()}/weigh`);
  await expect(page.getByTestId('weighing-next')).toBeVisible();
  await capture('weighing-long');

  await page.goto('/');
  await expect(page.getByTestId('recipe-card')).toContainText('aW');
  await capture('recipes-list-long');
});

test('a missing recipe', async ({ page, device, t, capture }) => {
  await device.signIn({ path: '/recipes/missing' });
  await expect(page.getByText(t('recipes.detail.notFoundTitle'))).toBeVisible();
  await capture('recipes-not-found');
});

test.describe('with viss and Myanmar digits', () => {
  test.use({ settings: { unitSystem: 'myanmar', digits: 'myanmar' } });

  test('a saved recipe', async ({ page, device, language, t, capture }) => {
    const { breadId } = await signInWithSampleRecords(device, language);
    await page.goto(`/recipes/${breadId}`);
    await expect(page.getByTestId('estimate-panel')).toBeVisible();
    await capture('recipes-detail-viss');

    await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
    await capture('recipes-editor-viss');
  });
});
