import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRecipe } from './fixtures/recipes';
import { advanceTime, renderApp } from './renderApp';
import { pressControl, typeText } from './screenSteps';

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
  await pressControl('Edit');
  return { ...app, recipeId, getRecipe: () => recipes.getRecipe(recipeId) };
}

/** Picks reference ingredients by their English names, from the editor. */
export async function addIngredients(names) {
  await pressControl('Add ingredients');
  for (const name of names) await pressControl(new RegExp(`^${name}`), 'checkbox');
  await pressControl(`Add ${names.length} to the recipe`);
}

export async function typeWeight(name, text) {
  await typeText(`Weight of ${name}`, text);
}
