import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export interface RecipeInput {
  name: string;
  yieldCount?: string;
  /** The text to type for each reference ingredient, by its name in the display language. */
  weightsByName: Record<string, string>;
}

export const MILK_BREAD: RecipeInput = {
  name: 'Milk bread',
  yieldCount: '10',
  weightsByName: { 'Bread flour': '1000', Water: '600' },
};

export function getWeightField(page: Page, t: TFunction, name: string) {
  return page.getByLabel(t('recipes.editor.weightOf', { name }), { exact: true });
}

/** The row of the detail screen's table. */
export function getRecipeLine(page: Page, name: string) {
  return page.getByTestId('recipe-line').filter({ hasText: name, visible: true });
}

export function getRecipeCard(page: Page, name: string) {
  return page.getByTestId('recipe-card').filter({ has: page.getByText(name, { exact: true }) });
}

/** Starts and ends in the open ingredient picker. */
export async function selectIngredients(page: Page, t: TFunction, names: string[]) {
  for (const name of names) {
    await page.getByRole('searchbox', { name: t('recipes.picker.search') }).fill(name);
    await page.getByRole('checkbox').getByText(name, { exact: true }).first().click();
  }
}

export async function confirmIngredients(page: Page) {
  await page.getByTestId('confirm-ingredients').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Starts on the recipe list, and ends in the filled editor. */
export async function enterRecipe(page: Page, t: TFunction, recipe: RecipeInput) {
  await page.getByRole('button', { name: t('recipes.list.create') }).click();
  await page.getByLabel(t('recipes.editor.name'), { exact: true }).fill(recipe.name);
  await page.getByLabel(t('recipes.yieldCount'), { exact: true }).fill(recipe.yieldCount ?? '1');
  await page.getByRole('button', { name: t('recipes.editor.addIngredients') }).click();
  await selectIngredients(page, t, Object.keys(recipe.weightsByName));
  await confirmIngredients(page);
  for (const [name, weightText] of Object.entries(recipe.weightsByName)) {
    await getWeightField(page, t, name).fill(weightText);
  }
}

/** Starts in the editor, and ends on the recipe's detail screen. */
export async function saveRecipe(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByTestId('cost-card')).toBeVisible();
}

/** Starts on the recipe list, and ends on the new recipe's detail screen. */
export async function createRecipe(page: Page, t: TFunction, recipe = MILK_BREAD) {
  await enterRecipe(page, t, recipe);
  await saveRecipe(page, t);
}

/** Starts and ends on the recipe's detail screen. */
export async function editWeight(page: Page, t: TFunction, name: string, weightText: string) {
  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await getWeightField(page, t, name).fill(weightText);
  await saveRecipe(page, t);
}

export async function navigateBack(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
}
