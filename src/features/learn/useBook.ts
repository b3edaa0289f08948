import { useStore } from 'zustand';

import type { ChapterSummary } from '@/api/types';
import { useChapterSummaries, type ReferenceDownload } from '@/hooks/useReferenceData';
import { useSettings, useUserRuntime } from '@/runtime/hooks';

export interface BookChapter extends ChapterSummary {
  /** Counts from 1. */
  chapterNumber: number;
  /** In the display language. */
  title: string;
  downloadStatus: 'missing' | 'current' | 'outdated';
}

/** Lists the server's chapters, then any downloaded chapter that the server has withdrawn. */
export function useBook(): ReferenceDownload & { chapters: BookChapter[] } {
  const { language } = useSettings();
  const { list, status, retry } = useChapterSummaries();
  const copies = useStore(useUserRuntime().chapterDownloads.state, (state) => state.copies);
  const withdrawnSummaries = Object.values(copies)
    .map((copy) => copy.summary)
    .filter((summary) => !list.some(({ id }) => id === summary.id));

  function getDownloadStatus({ id, version }: ChapterSummary): BookChapter['downloadStatus'] {
    const copy = copies[id];
    if (!copy) return 'missing';
    return copy.summary.version < version ? 'outdated' : 'current';
  }

  const chapters = [...list, ...withdrawnSummaries].map((summary, index) => ({
    ...summary,
    chapterNumber: index + 1,
    title: language === 'my' ? summary.titleMy : summary.titleEn,
    downloadStatus: getDownloadStatus(summary),
  }));
  return { chapters, status: chapters.length > 0 ? 'ready' : status, retry };
}
