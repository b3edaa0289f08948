import { router } from 'expo-router';

import type { WeighingBatch } from '@/state/weighingStore';

export function openWeighing({ recipeId, factor, pieceCount, batchKey }: WeighingBatch): void {
  const piecesQuery = pieceCount === undefined ? '' : `&pieces=${pieceCount}`;
  const batchQuery = batchKey === undefined ? '' : `&batch=${encodeURIComponent(batchKey)}`;
  router.push(
    `/recipes/${recipeId}/weigh?factor=${encodeURIComponent(factor)}${piecesQuery}${batchQuery}`,
  );
}
