import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { useConfirm } from '@/ui/useConfirm';

interface DownloadActions {
  downloadChapters(chapterIds: string[]): void;
  cancelDownloads(chapterIds: string[]): void;
  /** Asks first, with `title` as the question. */
  removeChapters(chapterIds: string[], title: string): void;
}

/** The download store's actions, with a failure shown as a toast. */
export function useDownloadActions(): DownloadActions {
  const { t } = useTranslation();
  const { chapterDownloads } = useUserRuntime();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();

  async function confirmRemoval(chapterIds: string[], title: string): Promise<void> {
    const isConfirmed = await confirm({
      title,
      message: t('learn.downloads.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) chapterDownloads.removeChapters(chapterIds);
  }

  return {
    downloadChapters: (chapterIds) =>
      void chapterDownloads.downloadChapters(chapterIds).catch(showErrorToast),
    cancelDownloads: chapterDownloads.cancelDownloads,
    removeChapters: (chapterIds, title) =>
      void confirmRemoval(chapterIds, title).catch(showErrorToast),
  };
}
