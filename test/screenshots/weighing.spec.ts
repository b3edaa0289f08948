import { getWeightField, navigateBack, saveRecipe } from '../e2e/recipeSteps';
import { expect, test } from './fixtures';
import { signInWithSampleRecords } from './sampleRecords';

const FLOUR_NAMES = { en: 'Bread flour', my: 'ပေါင်မုန့်ဂျုံ' };

test('templates, method and weighing', async ({ page, t, device, capture }) => {
  await device.signIn();
  await page.getByRole('button', { name: t('templates.title') }).click();
  await page.getByTestId('template-card').first().waitFor();
  await capture('templates');
  await page.getByTestId('template-card').first().click();
  await page.getByRole('button', { name: t('templates.add') }).waitFor();
  await capture('templates-preview');

  await page.getByRole('button', { name: t('templates.add') }).click();
  await page.getByTestId('bakery-task-rows').scrollIntoViewIfNeeded();
  await capture('weighing-detail-rows');
  await page.getByText(t('weighing.summary')).click();
  const lines = page.getByTestId('weighing-line');
  await lines.nth(0).click();
  await lines.nth(1).click();
  await capture('weighing', { height: 1700 });
  for (const line of (await lines.all()).slice(2)) await line.click();
  await page.reload();
  await page.getByTestId('weighing-done').waitFor();
  await capture('weighing-done');
  await page.getByRole('button', { name: t('weighing.restart') }).click();
  await capture('weighing-restart');

  await page.goto(page.url().replace(/\/weigh.*/, ''));
  await page.getByText(t('method.read')).click();
  await capture('method');
  await page.getByRole('button', { name: t('method.edit') }).click();
  await page.getByLabel(t('method.label')).waitFor();
  await capture('method-editor');
});

test('a recipe that changed during weighing', async ({ page, t, device, language, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}/weigh`);
  await page.getByTestId('weighing-line').first().click();
  await page.goto(`/recipes/${breadId}/edit`);
  await getWeightField(page, t, FLOUR_NAMES[language]).fill('1100');
  await saveRecipe(page, t);

  await page.goto(`/recipes/${breadId}/weigh`);

  await expect(page.getByText(t('weighing.recipeChanged'))).toBeVisible();
  await capture('weighing-recipe-changed');
});

test('percent view and scale modes', async ({ page, t, device, language, capture }) => {
  const { breadId } = await signInWithSampleRecords(device, language);
  await page.goto(`/recipes/${breadId}/edit`);
  await page.getByRole('radio', { name: '%' }).click();
  await capture('recipes-editor-percent');

  await page.goto(`/recipes/${breadId}`);
  await page.getByRole('button', { name: t('scale.title'), exact: true }).click();
  await page.getByRole('radio', { name: t('scale.mode.ingredient') }).click();
  await page.getByLabel(t('scale.target.ingredient')).fill('1400');
  await capture('scale-ingredient');
  await page.getByRole('radio', { name: t('scale.mode.baked') }).click();
  await page.getByLabel(t('scale.target.baked')).fill('90');
  await page.getByRole('textbox', { name: t('estimates.bakingLoss.title') }).fill('12');
  await capture('scale-baked');
});

test('tools', async ({ page, t, device, capture }) => {
  await device.signIn({ path: '/more' });
  await page.getByText(t('tools.water.title')).click();
  await page.getByLabel(t('tools.water.field.water')).fill('620');
  await capture('tools-water');

  await navigateBack(page, t);
  await page.getByText(t('tools.yeast.title')).click();
  await page.getByLabel(t('tools.yeast.amount')).fill('30');
  await capture('tools-yeast');

  await navigateBack(page, t);
  await page.getByText(t('tools.weight.title')).click();
  await page.getByLabel(t('tools.weight.remainder')).fill('25');
  await capture('tools-weight');
});
