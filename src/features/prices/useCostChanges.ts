import { useEffect, useState } from 'react';

import { usePrices } from '@/hooks/usePrices';
import type { PricesByKey } from '@/lib/cost';
import type { CostChange } from '@/lib/priceImpact';
import { useUserRuntime } from '@/runtime/hooks';

import { scanCostChanges } from './scanCostChanges';

interface CostChanges {
  /** Empty until a scan finds a change. */
  changes: CostChange[];
  /** Starts comparing the current prices with `previousPrices`; for PriceSheet's `onSaved`. */
  comparePrices: (previousPrices: PricesByKey) => void;
  dismissChanges: () => void;
}

/** The scan runs after the save has rendered, so the recipe count does not slow the save. */
export function useCostChanges(): CostChanges {
  const { recipes } = useUserRuntime();
  const prices = usePrices();
  const [previousPrices, setPreviousPrices] = useState<PricesByKey | null>(null);
  const [scan, setScan] = useState<{ previousPrices: PricesByKey; changes: CostChange[] }>();

  useEffect(() => {
    if (!previousPrices) return undefined;
    const controller = new AbortController();
    void scanCostChanges(recipes, previousPrices, prices, controller.signal).then((changes) => {
      if (changes) setScan({ previousPrices, changes });
    });
    return () => controller.abort();
  }, [recipes, previousPrices, prices]);

  return {
    changes: scan?.previousPrices === previousPrices ? scan.changes : [],
    comparePrices: setPreviousPrices,
    dismissChanges: () => setPreviousPrices(null),
  };
}
