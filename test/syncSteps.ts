import { buildRecipeContent } from './fixtures/records';
import { createErrorResponse } from './services/fakeApi';

export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createRecipes(user, count, fields = {}) {
  return Array.from({ length: count }, () => user.recipes.createRecipe(buildRecipeContent(fields)));
}

export function listSyncStates(user) {
  return user.recipes.getSummaries().map(({ syncState }) => syncState);
}

/** Returns a route handler that answers with this error. */
export function failWith(status, code, options?) {
  return () => createErrorResponse(status, code, options);
}
