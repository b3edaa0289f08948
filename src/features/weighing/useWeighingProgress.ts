import { useState } from 'react';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { isSameBatch, type WeighingBatch } from '@/state/weighingStore';
import { useToast } from '@/ui/useToast';

import type { WeighingItem } from './useWeighingItems';

interface WeighingProgress {
  checkedKeys: string[];
  /** The time of the last change, while the progress is as it was when the screen opened. */
  resumedFrom: number | undefined;
  /** An edit to the recipe has changed or removed a checked item. The next toggle resets it. */
  hasOutdatedItems: boolean;
  toggleItem: (itemKey: string) => void;
  clearProgress: () => void;
}

export function useWeighingProgress(batch: WeighingBatch, items: WeighingItem[]): WeighingProgress {
  const { t } = useTranslation();
  const { weighing } = useUserRuntime();
  const showToast = useToast();
  const progress = useStore(weighing.state, ({ batches }) =>
    batches.find((other) => isSameBatch(other, batch)),
  );
  const [initialProgress] = useState(progress);
  const checkedKeys = items
    .map((item) => item.key)
    .filter((key) => progress?.checkedItemKeys.includes(key));

  function saveCheckedKeys(keys: string[]): void {
    if (!weighing.saveProgress(batch, keys)) {
      showToast({ tone: 'danger', message: t('weighing.notStored') });
    }
  }

  function toggleItem(itemKey: string): void {
    const otherKeys = checkedKeys.filter((key) => key !== itemKey);
    saveCheckedKeys(checkedKeys.includes(itemKey) ? otherKeys : [...otherKeys, itemKey]);
  }

  const isResumed = progress === initialProgress && checkedKeys.length > 0;
  return {
    checkedKeys,
    hasOutdatedItems: checkedKeys.length < (progress?.checkedItemKeys.length ?? 0),
    resumedFrom: isResumed ? progress?.updatedAt : undefined,
    toggleItem,
    clearProgress: () => saveCheckedKeys([]),
  };
}
