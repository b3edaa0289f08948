import { useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { useToast } from '@/ui/useToast';

/** Returns a list's pull-to-refresh props. `onRefresh` syncs now and reports a failure. */
export function useManualSync(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const { t } = useTranslation();
  const { sync } = useUserRuntime();
  const showToast = useToast();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await sync.syncNow();
    setRefreshing(false);
    const { failure } = sync.activity.getState();
    if (failure) showToast({ tone: 'danger', message: t(`sync.failure.${failure}`) });
  }

  return { refreshing, onRefresh };
}
