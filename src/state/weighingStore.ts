import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createPersistedStore } from './persistedStore';

const MAX_STORED_BATCHES = 50;

export interface WeighingBatch {
  recipeId: string;
  factor: number;
  /** Defaults to the yield times `factor`; scaling to a baked weight gives another count. */
  pieceCount?: number;
  /** Distinguishes batches that have the same `recipeId` and `factor`. */
  batchKey?: string;
}

export interface WeighingProgress extends WeighingBatch {
  checkedItemKeys: string[];
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
}

interface WeighingState {
  /** Latest first. */
  batches: WeighingProgress[];
}

export interface WeighingStore {
  state: StoreApi<WeighingState>;
  /** Empty `checkedItemKeys` remove the batch's progress. Returns false when storage is full. */
  saveProgress(batch: WeighingBatch, checkedItemKeys: string[]): boolean;
}

/** A batch with a `batchKey` keeps its identity when an edited yield changes its `factor`. */
export function isSameBatch(first: WeighingBatch, second: WeighingBatch): boolean {
  return (
    first.recipeId === second.recipeId &&
    first.batchKey === second.batchKey &&
    (first.batchKey !== undefined || first.factor === second.factor)
  );
}

export function createWeighingStore(storage: KeyValueStorage, now: () => number): WeighingStore {
  const state = createPersistedStore<WeighingState>(storage, 'weighing', { batches: [] });

  function saveProgress(batch: WeighingBatch, checkedItemKeys: string[]): boolean {
    const batches = state.getState().batches.filter((other) => !isSameBatch(other, batch));
    if (checkedItemKeys.length > 0) {
      batches.unshift({ ...batch, checkedItemKeys, updatedAt: now() });
    }
    try {
      state.setState({ batches: batches.slice(0, MAX_STORED_BATCHES) });
      return true;
    } catch {
      // The state in memory is already updated, so weighing continues.
      return false;
    }
  }

  return { state, saveProgress };
}
