import { useStore } from 'zustand';

import { useUserRuntime } from '@/runtime/hooks';

/** True while an empty list may only mean that the account's recipes have not arrived yet. */
export function useIsAwaitingFirstPull(): boolean {
  const { activity } = useUserRuntime().sync;
  return useStore(activity, (state) => !state.hasCompletedPull && !state.failure);
}
