import { router } from 'expo-router';

/** Pass a `batchKey` to keep separate progress for batches with the same `factor`. */
export function openWeighing(recipeId: string, factor: number, batchKey?: string): void {
  const batchQuery = batchKey === undefined ? '' : `&batch=${encodeURIComponent(batchKey)}`;
  router.push(`/recipes/${recipeId}/weigh?factor=${encodeURIComponent(factor)}${batchQuery}`);
}
