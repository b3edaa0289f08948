import { useMutation } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { describeApiError } from '@/api/apiError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppRuntime, useUserRuntime } from '@/runtime/hooks';
import { ListRow } from '@/ui/ListRow';
import { useConfirm } from '@/ui/useConfirm';
import { useToast } from '@/ui/useToast';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const { currentUser, endSession } = useAppRuntime();
  const user = useUserRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  const deletion = useMutation({
    mutationFn: () => user.api.delete('/account'),
    // The phone is wiped only once the server has confirmed.
    async onSuccess() {
      // On a slow connection, another user can have signed in by now.
      if (currentUser.getState()?.userId === user.userId) await endSession('account_deleted');
      else user.wipe();
    },
    onError(error) {
      const { code } = describeApiError(error);
      // A repeat after a lost response gets this code, and the session has then ended already.
      if (code === 'account_deleted') return;
      const message = code === 'offline' ? t('sync.deleteAccount.offline') : getErrorMessage(error);
      showToast({ tone: 'danger', message });
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.deleteAccount.title'),
      message: t('sync.deleteAccount.message'),
      confirmLabel: t('sync.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ListRow
      icon={UserX}
      tone="danger"
      title={t(deletion.isPending ? 'sync.deleteAccount.pending' : 'sync.deleteAccount.row')}
      chevron={false}
      disabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
