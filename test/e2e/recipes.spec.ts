import { expect, test } from './fixtures';
import {
  confirmIngredients,
  createRecipe,
  enterRecipe,
  getRecipeCard,
  getRecipeLine,
  getWeightField,
  MILK_BREAD,
  navigateBack,
  selectIngredients,
} from './recipeSteps';

test("acceptance 1: a saved recipe is listed and shows baker's percentages", async ({
  page,
  device,
  t,
}) => {
  await device.signIn();
  await expect(page.getByText('No recipes yet')).toBeVisible();

  await createRecipe(page, t, MILK_BREAD);
  await navigateBack(page, t);
  await getRecipeCard(page, 'Milk bread').click();

  await expect(getRecipeLine(page, 'Water')).toContainText('60.0%');
});

test('"next" leads from the name through the piece count to the picker', async ({
  page,
  device,
}) => {
  await device.signIn({ path: '/recipes/new' });
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Pieces', { exact: true })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog', { name: 'Choose ingredients' })).toBeVisible();
});

test('the focus starts on the first added weight and moves down the column', async ({
  page,
  device,
  t,
}) => {
  await device.signIn({ path: '/recipes/new' });
  await page.getByRole('button', { name: 'Add ingredients' }).click();
  await selectIngredients(page, t, ['Bread flour', 'Water']);
  await confirmIngredients(page);
  await expect(getWeightField(page, t, 'Bread flour')).toBeFocused();

  await page.keyboard.press('Enter');

  await expect(getWeightField(page, t, 'Water')).toBeFocused();
});

test('an unsaved recipe is recovered after a restart', async ({ page, device, t }) => {
  await device.signIn();
  await enterRecipe(page, t, MILK_BREAD);

  await page.goto('/');
  await page.getByRole('button', { name: 'Continue editing' }).click();

  await expect(getWeightField(page, t, 'Water')).toHaveValue('600');
});

test.describe('in Burmese', () => {
  test.use({ language: 'my' });

  test('a recipe is found again after a restart with no network', async ({ page, device, t }) => {
    await device.signIn();
    await createRecipe(page, t, {
      name: 'နို့ပေါင်မုန့်',
      yieldCount: '၂၄',
      weightsByName: { ပေါင်မုန့်ဂျုံ: '၁ဝဝဝ', နွားနို့: '၅၅၀' },
    });

    await device.goOffline();
    await page.goto('/');
    await page.getByRole('searchbox').fill('ပေါင်မုန့်');
    await getRecipeCard(page, 'နို့ပေါင်မုန့်').click();

    await expect(getRecipeLine(page, 'နွားနို့')).toContainText('55.0%');
  });
});
