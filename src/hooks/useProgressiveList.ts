import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` items in the first render, and all of them from an interruptible
 * background render on. It opens a long list quickly where the rows cannot be virtualised.
 */
export function useProgressiveList<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}
