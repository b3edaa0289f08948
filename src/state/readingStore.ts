import type { StoreApi } from 'zustand/vanilla';

import type { ReadingAnchor } from '@/lib/readingAnchor';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createBestEffortStore } from './persistedStore';

export interface ReadingPosition {
  anchor: ReadingAnchor;
  /** From 0 to 1. */
  progress: number;
  /** Stays true when the reader scrolls back. */
  hasReachedEnd: boolean;
}

export interface ReadingState {
  textScale: number;
  lastChapterId: string | null;
  positionsById: Readonly<Record<string, ReadingPosition>>;
}

export interface ReadingStore {
  state: StoreApi<ReadingState>;
  setTextScale(textScale: number): void;
  savePosition(chapterId: string, anchor: ReadingAnchor, progress: number): void;
}

export function createReadingStore(storage: KeyValueStorage): ReadingStore {
  const state = createBestEffortStore<ReadingState>(storage, 'book/reading', {
    textScale: 1,
    lastChapterId: null,
    positionsById: {},
  });

  return {
    state,
    setTextScale: (textScale) => state.setState({ textScale }),
    savePosition(chapterId, anchor, progress) {
      const { positionsById } = state.getState();
      const hasReachedEnd = progress === 1 || Boolean(positionsById[chapterId]?.hasReachedEnd);
      state.setState({
        lastChapterId: chapterId,
        positionsById: { ...positionsById, [chapterId]: { anchor, progress, hasReachedEnd } },
      });
    },
  };
}
