import { useFormatter } from '@/hooks/useFormatter';
import { useUnsyncedCount } from '@/hooks/useUnsyncedCount';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppRuntime } from '@/runtime/hooks';
import { useConfirm } from '@/ui/useConfirm';

/** Returns the function that asks for confirmation, then signs out and wipes this phone's copy. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { endSession } = useAppRuntime();
  const { formatNumber } = useFormatter();
  const unsyncedCount = useUnsyncedCount();
  const confirm = useConfirm();

  return async () => {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message:
        unsyncedCount > 0
          ? t('settings.signOutUnsynced', { changeCount: formatNumber(unsyncedCount) })
          : t('settings.signOutBody'),
      confirmLabel: t('settings.signOutConfirm'),
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await endSession('signed_out');
  };
}
