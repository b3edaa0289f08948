/** Taps whose effect depends on focus, selection or hit testing, which screen tests lack. */
import { createReferenceRecipe } from '../fixtures/referenceRecipe';
import { expect, test } from './fixtures';
import { typeIntoFocusedField } from './keyboardSteps';
import { getRecipeLine } from './recipeSteps';
import { seedRecords } from './support/records';

const FLOUR_PRICE = {
  ingredientKey: 'ref:bread_flour',
  packAmount: 1,
  packUnit: 'kg',
  packG: 1000,
  packPriceMmk: 3000,
} as const;

test.beforeEach(async ({ page, device }) => {
  const { profile } = await device.signIn({ path: null });
  const recipe = createReferenceRecipe({ bread_flour: 1000, water: 600 }, { yieldCount: 12 });
  const [id] = await seedRecords(page, profile.id, { recipes: [recipe], prices: [FLOUR_PRICE] });
  await page.goto(`/recipes/${id}`);
});

test('a new flour price replaces the old one in 2 taps', async ({ page }) => {
  await page.getByRole('button', { name: /^Price of Bread flour/ }).tap();
  await typeIntoFocusedField(page.getByLabel('Pack price'), '3200');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(page.getByTestId('batch-cost').getByText('3,200', { exact: true })).toBeVisible();
});

test('12 pieces are scaled to 120 and saved in 2 taps', async ({ page }) => {
  await page.getByRole('button', { name: 'Scale' }).tap();
  await typeIntoFocusedField(page.getByLabel('Target pieces'), '120');
  await page.getByRole('button', { name: 'Save as new' }).tap();

  await expect(getRecipeLine(page, 'Bread flour')).toContainText('10,000');
});

test('a toast with an action lets a tap on its message through', async ({ page }) => {
  await page.getByRole('button', { name: /^Price of Bread flour/ }).tap();
  await page.getByRole('button', { name: 'Remove this price' }).tap();
  const message = page.getByTestId('toast').getByText(/Bread flour/);

  const isToastHit = await message.evaluate((element) => {
    const { x, y } = element.getBoundingClientRect();
    return Boolean(document.elementFromPoint(x + 1, y + 1)?.closest('[data-testid=toast]'));
  });

  expect(isToastHit).toBe(false);
});

test('the action of a toast takes a tap', async ({ page }) => {
  await page.getByRole('button', { name: /^Price of Bread flour/ }).tap();
  await page.getByRole('button', { name: 'Remove this price' }).tap();

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByTestId('batch-cost')).toContainText('3,000');
});
