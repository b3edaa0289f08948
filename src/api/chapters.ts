import type { AxiosInstance } from 'axios';

import { createUnexpectedBodyError } from './apiError';
import type { Chapter, ChapterImage } from './types';

export async function fetchChapter(
  api: AxiosInstance,
  chapterId: string,
  signal?: AbortSignal,
): Promise<Chapter> {
  const path = `/chapters/${encodeURIComponent(chapterId)}`;
  const { data } = await api.get<Chapter | undefined>(path, { signal });
  if (data?.id !== chapterId) throw createUnexpectedBodyError(path);
  return data;
}

/** Rejects unless the whole image arrived. */
export async function fetchChapterImage(
  api: AxiosInstance,
  { path, byteCount }: ChapterImage,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await api.get<ArrayBuffer>(path, { responseType: 'arraybuffer', signal });
  if (data.byteLength !== byteCount) throw createUnexpectedBodyError(path);
  return new Uint8Array(data);
}
