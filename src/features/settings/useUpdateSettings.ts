import { useAppRuntime } from '@/runtime/hooks';
import type { Settings } from '@/state/settingsStore';
import { useToast } from '@/ui/useToast';

/** Returns the function that applies `changes`, and tells the user if they were not stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings, i18n } = useAppRuntime();
  const showToast = useToast();

  return (changes) => {
    if (settings.update(changes) === 'stored') return;
    // Unlike the `t` of this render, `i18n.t` already follows a changed language.
    showToast({ tone: 'danger', message: i18n.t('settings.notStored') });
  };
}
