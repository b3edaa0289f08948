import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { fetchChapter } from '@/api/chapters';
import { useServices, useUserRuntime } from '@/runtime/hooks';
import type { ChapterContent } from '@/state/chapterDownloadStore';

/** Reads the downloaded copy if there is one, and otherwise asks the server. */
export function useChapterContent(chapterId: string): UseQueryResult<ChapterContent> {
  const { apiBaseUrl } = useServices();
  const { api, chapterDownloads } = useUserRuntime();
  const copy = useStore(chapterDownloads.state, (state) => state.copies[chapterId]);

  async function fetchContent(): Promise<ChapterContent> {
    const chapter = await fetchChapter(api, chapterId);
    const imageUris = chapter.images.map(({ path }) => [path, `${apiBaseUrl}${path}`]);
    return { chapter, imageUrisByPath: Object.fromEntries(imageUris) };
  }

  return useQuery({
    queryKey: ['chapters', chapterId, copy?.directoryName],
    queryFn: () => (copy ? chapterDownloads.readChapter(copy) : fetchContent()),
    // A copy never changes, so it is not read again when the app resumes.
    staleTime: copy ? 'static' : 0,
    // The text stays on screen when a download finishes during reading.
    placeholderData: keepPreviousData,
  });
}
