import { buildRecipe } from '../fixtures/recipes';
import { expect, test } from './fixtures';
import { navigateBack } from './recipeSteps';
import { pushRecipes } from './support/serverRecords';

test('a covered recipe list mounts no further rows', async ({ page, t, device }) => {
  const { api } = await device.signIn({ path: null });
  await pushRecipes(
    api,
    Array.from({ length: 150 }, () => buildRecipe()),
  );
  await page.goto('/');
  const cards = page.getByTestId('recipe-card');

  await cards.first().click();
  await page.getByTestId('cost-card').waitFor();
  await navigateBack(page, t);

  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(30);
});

test('scrolling reaches the oldest of 450 recipes', async ({ page, device }) => {
  const { api } = await device.signIn({ path: null });
  await pushRecipes(api, [buildRecipe({ name: 'Oldest' })]);
  await pushRecipes(
    api,
    Array.from({ length: 449 }, () => buildRecipe()),
  );
  await page.goto('/');
  await page.getByTestId('recipe-card').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await page.getByText('Oldest').isVisible()).toBe(true);
  }).toPass({ timeout: 60_000 });
});
