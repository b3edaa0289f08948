import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { PriceContent } from '@/lib/price';
import type { RecipeContent } from '@/lib/recipe';
import { createPriceStore } from '@/state/priceStore';
import { createRecipeStore } from '@/state/recipeStore';

import { createMemoryStorage } from '../../services/memoryStorage';
import { seedLocalStorage, type Device } from './device';

/**
 * Stores records on the phone before the app's next start, as if they had been saved there.
 * Returns the recipe ids. The list shows the last recipe first.
 */
export async function seedRecords(
  page: Page,
  userId: string,
  { recipes = [], prices = [] }: { recipes?: RecipeContent[]; prices?: PriceContent[] },
) {
  const storage = createMemoryStorage();
  let nowMs = Date.now() - 60_000;
  const dependencies = { storage, now: () => (nowMs += 1), createId: randomUUID };
  const recipeIds = recipes.map(createRecipeStore(dependencies).createRecipe);
  prices.forEach(createPriceStore(dependencies).savePrice);

  const entries = storage
    .getAllKeys()
    .map((key) => [`user.${userId}\\${key}`, storage.getString(key)]);
  await seedLocalStorage(page, Object.fromEntries(entries));
  return recipeIds;
}

/** Signs in with one saved recipe, and opens its detail screen. */
export async function signInWithRecipe(device: Device, recipe: RecipeContent) {
  const { profile } = await device.signIn({ path: null });
  const [recipeId] = await seedRecords(device.page, profile.id, { recipes: [recipe] });
  await device.page.goto(`/recipes/${recipeId}`);
}
