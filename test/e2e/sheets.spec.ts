import { buildRecipe } from '../fixtures/recipes';
import { expect, test } from './fixtures';
import { pushRecipes } from './support/serverRecords';

test.beforeEach(async ({ page, t, device }) => {
  const { api } = await device.signIn({ path: null });
  await pushRecipes(api, [buildRecipe()]);
  await page.goto('/');
  await page.getByTestId('recipe-card').click();
  await page.getByRole('button', { name: t('recipes.detail.menu') }).click();
});

/** Returns the title's position before the drag. */
async function dragTitle(page, offsetsY) {
  const title = page.getByRole('dialog').getByRole('heading');
  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.move(x, y + 5);
  await page.mouse.down();
  for (const offsetY of offsetsY) await page.mouse.move(x, y + 5 + offsetY, { steps: 10 });
  await page.mouse.up();
  return y;
}

test('dragging its header down closes a sheet', async ({ page }) => {
  await dragTitle(page, [150]);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet returns to its position after a reversed drag', async ({ page }) => {
  const initialY = await dragTitle(page, [150, 60]);

  const title = page.getByRole('dialog').getByRole('heading');
  await expect.poll(async () => (await title.boundingBox()).y).toBeCloseTo(initialY, -1);
});
