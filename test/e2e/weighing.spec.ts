import { expect, test } from './fixtures';
import {
  confirmIngredients,
  getRecipeLine,
  getWeightField,
  saveRecipe,
  selectIngredients,
} from './recipeSteps';

test('a template is copied and scaled offline, and its ticks survive a restart', async ({
  page,
  device,
  t,
}) => {
  await device.signIn();
  await page.getByRole('button', { name: t('templates.title') }).click();
  await page.getByTestId('template-card').filter({ hasText: 'Milk bread' }).click();
  await expect(page.getByText('Bread flour')).toBeVisible();
  await device.goOffline();

  await page.getByRole('button', { name: t('templates.add') }).click();
  await page.getByRole('button', { name: t('scale.title'), exact: true }).click();
  await page.getByRole('radio', { name: t('scale.mode.ingredient') }).click();
  await page.getByLabel(t('scale.target.ingredient')).fill('1400');
  await page.getByRole('button', { name: t('scale.weigh') }).click();
  await page.getByRole('button', { name: t('weighing.check', { name: 'Bread flour' }) }).click();
  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Bread flour, 1,400 g' })).toBeChecked();
  await expect(page.getByTestId('weighing-next')).toContainText('840');
});

test('a formula typed as percentages syncs with its method', async ({
  page,
  device,
  phone,
  openDevice,
  t,
}) => {
  await device.signIn({ path: '/recipes/new', phone });
  await page.getByLabel(t('recipes.editor.name'), { exact: true }).fill('Poolish');
  await page.getByRole('button', { name: t('recipes.editor.addIngredients') }).click();
  await selectIngredients(page, t, ['Bread flour', 'Water', 'Salt']);
  await confirmIngredients(page);

  await page.getByRole('radio', { name: '%' }).click();
  await page.getByRole('radio', { name: t('recipes.percent.basis.dough') }).click();
  await page.getByLabel(t('recipes.percent.baseField.dough')).fill('402');
  await page.getByLabel(t('recipes.percent.percentOf', { name: 'Water' })).fill('100');
  await page.getByLabel(t('recipes.percent.percentOf', { name: 'Salt' })).fill('1');
  await page.getByRole('radio', { name: 'g', exact: true }).click();
  await expect(getWeightField(page, t, 'Salt')).toHaveValue('2');
  await page.getByRole('radio', { name: '%' }).click();
  await expect(page.getByLabel(t('recipes.percent.baseField.dough'))).toHaveValue('402');
  await page.getByLabel(t('method.label')).fill('1. Stir\n2. Leave overnight');
  await saveRecipe(page, t);

  const secondDevice = await openDevice();
  await secondDevice.signIn({ phone });
  await secondDevice.page.getByTestId('recipe-card').click();
  await expect(getRecipeLine(secondDevice.page, 'Water')).toContainText('200');
  await secondDevice.page.getByText(t('method.read')).click();
  await expect(secondDevice.page.getByTestId('method-steps')).toContainText('Leave overnight');
});
