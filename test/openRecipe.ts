import { fireEvent, screen, within } from '@testing-library/react-native';

import { durationsMs } from '@/theme';

import { createReferenceRecipe, LEAN_BREAD_G } from './fixtures/referenceRecipe';
import { advanceTime, renderApp } from './renderApp';

/** Saves `recipe` and opens its detail screen from the list. */
export async function openRecipe(recipe = createReferenceRecipe(LEAN_BREAD_G), appOptions = {}) {
  let recipeId;
  const app = await renderApp({
    ...appOptions,
    prepare: (user) => {
      recipeId = user.recipes.createRecipe(recipe);
    },
  });
  fireEvent.press(screen.getByTestId('recipe-card'));
  await advanceTime(durationsMs.fade);
  return { ...app, recipeId, getRecipe: () => app.user.recipes.getRecipe(recipeId) };
}

/** Presses one of the rows below the estimate panel. */
export async function openEstimateSheet(rowTitle) {
  fireEvent.press(within(screen.getByTestId('estimate-inputs')).getByText(rowTitle));
  await advanceTime(durationsMs.fade);
}
