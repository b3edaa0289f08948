import { createContext } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}

/** Returns a function that asks whether to discard a changed form. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('ui.discardTitle'),
      message: t('ui.discardMessage'),
      confirmLabel: t('ui.discard'),
      cancelLabel: t('ui.keepEditing'),
      isDestructive: true,
    });
}
