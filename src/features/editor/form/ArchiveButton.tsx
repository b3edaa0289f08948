import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import type { EditorCollection, EditorRecord } from '@/api/editor';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton } from '@/ui/IconButton';
import { useConfirm } from '@/ui/useConfirm';
import { useToast } from '@/ui/useToast';

import { useSetArchived } from '../useRecords';

interface ArchiveButtonProps {
  collection: EditorCollection;
  record: EditorRecord;
}

/** Archives an active record after a confirmation, and restores an archived one. */
export function ArchiveButton({ collection, record }: ArchiveButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const mutation = useSetArchived(collection, record.id);
  const isArchived = record.archivedAt !== null;

  function setArchived(shouldArchive: boolean): void {
    mutation.mutate(shouldArchive, {
      onSuccess: () =>
        showToast({ message: t(`editor.archive.${shouldArchive ? 'archived' : 'restored'}`) }),
      onError: showErrorToast,
    });
  }

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('editor.archive.confirmTitle'),
      message: t(`editor.collections.${collection}.archiveEffect`),
      confirmLabel: t('editor.archive.archive'),
      isDestructive: true,
    });
    if (isConfirmed) setArchived(true);
  }

  return (
    <IconButton
      icon={isArchived ? ArchiveRestore : Archive}
      label={t(isArchived ? 'editor.archive.restore' : 'editor.archive.archive')}
      disabled={mutation.isPending}
      onPress={isArchived ? () => setArchived(false) : confirmArchive}
    />
  );
}
