import { createReferenceRecipe, TWO_KG_DOUGH_G } from '../fixtures/referenceRecipe';
import { expect, test } from './fixtures';
import { confirmIngredients, createRecipe, getWeightField, saveRecipe } from './recipeSteps';
import { signInWithRecipe } from './support/records';

const DANGER_FILL = 'rgb(198, 47, 38)';

test('acceptance 4: baking loss is shown and saved', async ({ page, device, t }) => {
  await device.signIn();
  await createRecipe(page, t);
  const lossRow = page.getByRole('button', { name: 'Baking loss' });

  await lossRow.click();
  await page.getByLabel('Dough weight per piece').fill('100');
  await page.getByLabel('Baked weight per piece').fill('88');
  await expect(page.getByTestId('baking-loss-result')).toContainText('12.0%');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(lossRow).toContainText('12.0%');

  await page.reload();
  await expect(lossRow).toContainText('12.0%');
});

test('acceptance 5: a dose over the limit gets a red warning', async ({ page, device }) => {
  await signInWithRecipe(device, createReferenceRecipe(TWO_KG_DOUGH_G));
  await expect(page.getByTestId('estimate-panel')).toBeVisible();
  await device.goOffline();

  await page.getByRole('button', { name: 'Preservative' }).click();
  await page.getByRole('button', { name: 'Type', exact: true }).click();
  await page.getByRole('radio', { name: 'Potassium sorbate' }).click();
  await page.getByLabel('Grams').fill('3');

  const result = page.getByTestId('dose-result');
  await expect(result).toContainText('Over the limit');
  await expect(result).toContainText('1,500 ppm is over the GB 2760-2024 limit of 1,000 ppm');
  await expect(result).toHaveCSS('background-color', DANGER_FILL);

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByTestId('preservative-warning')).toContainText('Over the limit');
});

test('acceptance 6: aW is unavailable without water', async ({ page, device, t }) => {
  const name = 'Dry flour';
  await device.signIn();
  await page.getByRole('button', { name: t('recipes.list.create') }).click();
  await page.getByLabel(t('recipes.editor.name'), { exact: true }).fill('Dry mix');
  await page.getByLabel(t('recipes.yieldCount'), { exact: true }).fill('1');
  await page.getByRole('button', { name: t('recipes.editor.addIngredients') }).click();
  await page.getByRole('searchbox', { name: t('recipes.picker.search') }).fill(name);
  await page.getByRole('button', { name: t('recipes.picker.addCustom', { name }) }).click();
  await confirmIngredients(page);
  await getWeightField(page, t, name).fill('1000');
  await page.getByRole('button', { name: t('recipes.editor.optionsOf', { name }) }).click();
  await page.getByRole('switch', { name: /flour/i }).click();
  await page.getByRole('button', { name: t('recipes.custom.title') }).click();
  await page.getByLabel(t('recipes.custom.waterPct')).fill('0');
  await page.getByRole('button', { name: t('common.done') }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);

  await saveRecipe(page, t);

  const panel = page.getByTestId('estimate-panel');
  await expect(panel).toContainText('aW unavailable');
  await expect(panel).toContainText('This recipe contains no water');
});

test('a printed recipe shows its name as typed, in embedded fonts', async ({ page, device }) => {
  const name = '<b>A & B</b> ပေါင်မုန့်';
  await signInWithRecipe(device, createReferenceRecipe(TWO_KG_DOUGH_G, { name }));
  await page.getByRole('button', { name: 'Print or share' }).click();

  const popupEvent = page.waitForEvent('popup');
  await page.getByText('Share as PDF').click();
  const printout = await popupEvent;

  await expect(printout.getByRole('heading', { level: 1 })).toHaveText(name);
  const loadedFamilies = await printout.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter((font) => font.status === 'loaded')
      .map((font) => font.family),
  );
  expect(loadedFamilies).toContain('Myanmar');
});

test('the standards stay available offline after a restart', async ({ page, device }) => {
  await device.signIn({ path: '/standards' });
  await expect(page.getByTestId('standard-row').first()).toBeVisible();
  await device.goOffline();
  await page.reload();

  await page.getByRole('searchbox').fill('INS 282');

  await expect(page.getByTestId('standard-row').first()).toContainText('2.5 g/kg');
});
