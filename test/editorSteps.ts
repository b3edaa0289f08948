import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRecipe } from './fixtures/recipes';
import { pressButton, pressControl, typeText } from './interactions';
import { advanceTime, renderApp } from './renderApp';

/** Saves `recipe`, and opens its editor above its detail screen. */
export async function openEditor(recipe = buildRecipe(), appOptions = {}) {
  const app = await renderApp(appOptions);
  const { recipes } = app.user;
  let recipeId;
  act(() => {
    recipeId = recipes.createRecipe(recipe);
    router.push(`/recipes/${recipeId}`);
  });
  await advanceTime();
  await pressButton('Edit');
  return { ...app, recipeId, getRecipe: () => recipes.getRecipe(recipeId) };
}

/** Picks reference ingredients by their English names, from the editor. */
export async function addIngredients(names) {
  await pressButton('Add ingredients');
  for (const name of names) await pressControl('checkbox', new RegExp(`^${name}`));
  await pressButton(`Add ${names.length} to the recipe`);
}

export async function typeWeight(name, text) {
  await typeText(`Weight of ${name}`, text);
}
