import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchChapter, fetchChapterImage } from '@/api/chapters';
import type { Chapter, ChapterImage, ChapterSummary } from '@/api/types';
import { sumBy } from '@/lib/sumBy';
import type { FileStore } from '@/services/fileStore';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { SaveError } from './records/errors';

/** A complete download. Each one has a directory of its own, which is never written to again. */
export interface ChapterCopy {
  directoryName: string;
  summary: ChapterSummary;
}

export interface ChapterDownloads {
  copies: Readonly<Record<string, ChapterCopy>>;
  /** From 0 to 1, for each chapter that is queued or downloading. */
  progressById: Readonly<Record<string, number>>;
}

export interface ChapterContent {
  chapter: Chapter;
  imageUrisByPath: Record<string, string>;
}

export interface ChapterDownloadStore {
  state: StoreApi<ChapterDownloads>;
  /** Downloads in order. The first failure rejects and cancels the remaining `chapterIds`. */
  downloadChapters(chapterIds: readonly string[]): Promise<void>;
  cancelDownloads(chapterIds: readonly string[]): void;
  removeChapters(chapterIds: readonly string[]): void;
  /** Rejects for a damaged copy and removes it, so that the chapter can be downloaded again. */
  readChapter(copy: ChapterCopy): Promise<ChapterContent>;
  /** Deletes the files of downloads that a killed process left unfinished. */
  deleteUnusedFiles(): Promise<void>;
  wipe(): void;
}

interface Dependencies {
  api: AxiosInstance;
  storage: KeyValueStorage;
  files: FileStore;
  rootDirectory: string;
  createId: () => string;
}

const INDEX_KEY = 'book/v1/copies';
const CHAPTER_FILE_NAME = 'chapter.json';

function readIndex(storage: KeyValueStorage): ChapterDownloads['copies'] {
  try {
    return { ...JSON.parse(storage.getString(INDEX_KEY) ?? '{}') };
  } catch {
    return {};
  }
}

function omitKeys<Value>(
  record: Readonly<Record<string, Value>>,
  keys: readonly string[],
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

function getImageFileName({ id, mediaType }: ChapterImage): string {
  return `${id}.${mediaType.replace('image/', '')}`;
}

function throwStorageFull(cause: unknown): never {
  throw new SaveError('storage_full', 'A chapter could not be written.', { cause });
}

export function createChapterDownloadStore(dependencies: Dependencies): ChapterDownloadStore {
  const { api, storage, files, rootDirectory, createId } = dependencies;
  const state = createStore<ChapterDownloads>(() => ({
    copies: readIndex(storage),
    progressById: {},
  }));
  const controllersById = new Map<string, AbortController>();
  let queue = Promise.resolve();

  /** Runs `task` alone, and then deletes every directory that the index does not name. */
  function enqueueTask(task?: () => Promise<void>): Promise<void> {
    const result = queue.then(task).finally(() => deleteUnusedDirectories().catch(() => undefined));
    queue = result.catch(() => undefined);
    return result;
  }

  async function deleteUnusedDirectories(): Promise<void> {
    const usedNames = Object.values(state.getState().copies).map((copy) => copy.directoryName);
    for (const name of await files.listDirectory(rootDirectory)) {
      if (!usedNames.includes(name)) await files.deleteDirectory(`${rootDirectory}/${name}`);
    }
  }

  /** This single atomic write is what makes a download count, or replaces an earlier copy. */
  function writeIndex(copies: ChapterDownloads['copies']): void {
    try {
      storage.set(INDEX_KEY, JSON.stringify(copies));
    } catch (error) {
      throwStorageFull(error);
    }
    state.setState({ copies });
  }

  function setProgress(chapterId: string, progress: number): void {
    state.setState({ progressById: { ...state.getState().progressById, [chapterId]: progress } });
  }

  async function downloadChapter(chapterId: string, signal: AbortSignal): Promise<void> {
    const chapter = await fetchChapter(api, chapterId, signal);
    const { bodyMy, images, ...summary } = chapter;
    const directoryName = createId();
    const writeFile = (name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> =>
      files.writeFile(`${rootDirectory}/${directoryName}/${name}`, content).catch(throwStorageFull);

    await writeFile(CHAPTER_FILE_NAME, JSON.stringify(chapter));
    let remainingBytes = sumBy(images, (image) => image.byteCount);
    for (const image of images) {
      if (signal.aborted) return;
      setProgress(chapterId, 1 - remainingBytes / summary.downloadBytes);
      await writeFile(getImageFileName(image), await fetchChapterImage(api, image, signal));
      remainingBytes -= image.byteCount;
    }
    if (signal.aborted) return;
    writeIndex({ ...state.getState().copies, [chapterId]: { directoryName, summary } });
  }

  function cancelDownloads(chapterIds: readonly string[]): void {
    for (const chapterId of chapterIds) {
      controllersById.get(chapterId)?.abort();
      controllersById.delete(chapterId);
    }
    state.setState({ progressById: omitKeys(state.getState().progressById, chapterIds) });
  }

  async function downloadChapters(chapterIds: readonly string[]): Promise<void> {
    const newIds = chapterIds.filter((chapterId) => !controllersById.has(chapterId));
    const downloads = newIds.map((chapterId) => {
      const controller = new AbortController();
      controllersById.set(chapterId, controller);
      setProgress(chapterId, 0);

      return enqueueTask(async () => {
        try {
          await downloadChapter(chapterId, controller.signal);
        } catch (error) {
          if (controller.signal.aborted) return;
          cancelDownloads(newIds);
          throw error;
        }
        if (!controller.signal.aborted) cancelDownloads([chapterId]);
      });
    });
    await Promise.all(downloads);
  }

  function removeChapters(chapterIds: readonly string[]): void {
    cancelDownloads(chapterIds);
    writeIndex(omitKeys(state.getState().copies, chapterIds));
    void enqueueTask();
  }

  async function readChapter({ directoryName, summary }: ChapterCopy): Promise<ChapterContent> {
    const directory = `${rootDirectory}/${directoryName}`;
    try {
      const chapter: Chapter = JSON.parse(
        await files.readText(`${directory}/${CHAPTER_FILE_NAME}`),
      );
      const imageUrisByPath: Record<string, string> = {};
      for (const image of chapter.images) {
        imageUrisByPath[image.path] = await files.getUri(`${directory}/${getImageFileName(image)}`);
      }
      return { chapter, imageUrisByPath };
    } catch (error) {
      const isCurrentCopy = state.getState().copies[summary.id]?.directoryName === directoryName;
      if (isCurrentCopy) removeChapters([summary.id]);
      throw error;
    }
  }

  return {
    state,
    downloadChapters,
    cancelDownloads,
    removeChapters,
    readChapter,
    deleteUnusedFiles: () => enqueueTask(),
    wipe() {
      cancelDownloads([...controllersById.keys()]);
      storage.remove(INDEX_KEY);
      state.setState({ copies: {} });
      void enqueueTask();
    },
  };
}
