import type { StoreApi } from 'zustand/vanilla';

import type { PlanEntry, PlanInput } from '@/lib/productionPlan';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createPersistedStore } from './persistedStore';
import { SaveError } from './records/errors';

export interface PlanState extends PlanInput {
  /** Increases on each restart, so that the batches of a new day get new keys. */
  runNumber: number;
  weighedBatchKeys: readonly string[];
}

/** Every action throws SaveError on a full disk, and then has changed nothing. */
export interface PlanStore {
  state: StoreApi<PlanState>;
  /** Appends `entry` with no batch weighed, even if an earlier entry had the same recipe. */
  addEntry(entry: PlanEntry): void;
  /** Replaces the entry with the same `recipeId`, or appends `entry`. */
  saveEntry(entry: PlanEntry): void;
  removeEntry(recipeId: string): void;
  setCapacity(capacityG: number | null): void;
  markWeighed(batchKey: string): void;
  /** Marks every batch as not weighed. */
  restart(): void;
  /** Removes every entry and keeps `capacityG`. */
  clear(): void;
}

/** The key includes `pieceCount`, so that a resized batch counts as not weighed. */
export function createBatchKey(
  runNumber: number,
  recipeId: string,
  index: number,
  pieceCount: number,
): string {
  return `${runNumber}_${recipeId}_${index}_${pieceCount}`;
}

export function createPlanStore(storage: KeyValueStorage): PlanStore {
  const state = createPersistedStore<PlanState>(storage, 'plan', {
    entries: [],
    capacityG: null,
    runNumber: 1,
    weighedBatchKeys: [],
  });

  function updatePlan(getChanges: (previous: PlanState) => Partial<PlanState>): void {
    const previous = state.getState();
    try {
      state.setState(getChanges(previous));
    } catch (cause) {
      restorePlan(previous);
      throw new SaveError('storage_full', 'Storage refused the plan write.', { cause });
    }
  }

  function restorePlan(previous: PlanState): void {
    try {
      state.setState(previous);
    } catch {
      // `setState` updates memory before it writes, and storage still holds `previous`.
    }
  }

  function startRun({ runNumber }: PlanState): Partial<PlanState> {
    return { runNumber: runNumber + 1, weighedBatchKeys: [] };
  }

  return {
    state,
    addEntry: (entry) =>
      updatePlan(({ entries, weighedBatchKeys }) => ({
        entries: [...entries.filter(({ recipeId }) => recipeId !== entry.recipeId), entry],
        weighedBatchKeys: weighedBatchKeys.filter((key) => !key.includes(`_${entry.recipeId}_`)),
      })),
    saveEntry: (entry) =>
      updatePlan(({ entries }) => {
        const isSameRecipe = (other: PlanEntry): boolean => other.recipeId === entry.recipeId;
        return {
          entries: entries.some(isSameRecipe)
            ? entries.map((other) => (isSameRecipe(other) ? entry : other))
            : [...entries, entry],
        };
      }),
    removeEntry: (recipeId) =>
      updatePlan(({ entries }) => ({
        entries: entries.filter((entry) => entry.recipeId !== recipeId),
      })),
    setCapacity: (capacityG) => updatePlan(() => ({ capacityG })),
    markWeighed: (batchKey) =>
      updatePlan(({ weighedBatchKeys }) => ({
        weighedBatchKeys: [...new Set([...weighedBatchKeys, batchKey])],
      })),
    restart: () => updatePlan(startRun),
    clear: () => updatePlan((previous) => ({ ...startRun(previous), entries: [] })),
  };
}
