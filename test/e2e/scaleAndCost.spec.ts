import { expect, test } from './fixtures';
import { typeIntoFocusedField } from './keyboardSteps';
import { createRecipe, getRecipeCard, getRecipeLine, navigateBack } from './recipeSteps';

test.beforeEach(async ({ page, t, device }) => {
  await device.signIn();
  await createRecipe(page, t);
});

test('acceptance 2: scaling by 0.5 saves a new recipe and keeps the original', async ({
  page,
  t,
}) => {
  await page.getByRole('button', { name: 'Scale' }).click();
  await page.getByText('Factor', { exact: true }).click();
  await page.getByLabel('Scale factor').fill('0.5');

  await page.getByRole('button', { name: 'Save as new' }).click();

  await expect(getRecipeLine(page, 'Bread flour')).toContainText('500');
  await expect(getRecipeLine(page, 'Water')).toContainText('300');
  await navigateBack(page, t);
  await expect(getRecipeCard(page, 'Milk bread ×0.5')).toContainText('800');
  await expect(getRecipeCard(page, 'Milk bread')).toContainText('1,600');
});

test('acceptance 3: the cost per unit counts a missing price as 0', async ({ page }) => {
  await page.getByRole('button', { name: /^Price of Bread flour/ }).click();
  await page.getByLabel('Pack price').fill('3000');
  await page.getByLabel('Pack size').fill('1000');
  await page.getByRole('radio', { name: 'g', exact: true }).click();

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByTestId('batch-cost')).toContainText('3,000');
  await expect(page.getByTestId('cost-card').getByText('300', { exact: true })).toBeVisible();
  await expect(getRecipeLine(page, 'Water')).toContainText('price missing');
});

test('missing prices are entered from the keyboard alone', async ({ page }) => {
  await page.getByText('Prices missing: 2').click();

  for (const price of ['3000', '100']) {
    await typeIntoFocusedField(page.getByLabel('Pack price'), price);
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Pack size')).toBeFocused();
    await page.keyboard.press('Enter');
  }

  await expect(page.getByTestId('batch-cost')).toContainText('3,060');
});

test('the scale sheet opens with its target focused', async ({ page }) => {
  await page.getByRole('button', { name: 'Scale' }).click();

  await expect(page.getByLabel('Target pieces')).toBeFocused();
});
