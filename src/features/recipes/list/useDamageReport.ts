import { useState } from 'react';
import { useStore } from 'zustand';

import { useUserRuntime } from '@/runtime/hooks';

const DISMISSED_COUNT_KEY = 'recipe-quarantine-dismissed-count';

interface DamageReport {
  /** Recipes that were quarantined since the user last dismissed the report. */
  damagedCount: number;
  dismissReport: () => void;
}

export function useDamageReport(): DamageReport {
  const { recipes, storage } = useUserRuntime();
  const quarantineCount = useStore(recipes.records.state, (state) => state.quarantineCount);
  const [dismissedCount, setDismissedCount] = useState(
    () => Number(storage.getString(DISMISSED_COUNT_KEY)) || 0,
  );

  function dismissReport(): void {
    setDismissedCount(quarantineCount);
    try {
      storage.set(DISMISSED_COUNT_KEY, String(quarantineCount));
    } catch {
      // On a full disk the report only reappears at the next start.
    }
  }

  return { damagedCount: Math.max(0, quarantineCount - dismissedCount), dismissReport };
}
