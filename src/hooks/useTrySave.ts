import { useTranslation } from 'react-i18next';

import { SaveError } from '@/state/records/errors';
import { useToast } from '@/ui/useToast';

/**
 * Returns a function that runs a write to a record store and returns whether it succeeded. A
 * SaveError, such as a full disk, is shown to the user.
 */
export function useTrySave(): (save: () => void) => boolean {
  const { t } = useTranslation();
  const showToast = useToast();

  return (save) => {
    try {
      save();
      return true;
    } catch (error) {
      if (!(error instanceof SaveError)) throw error;
      showToast({ tone: 'danger', message: t(`errors.${error.code}`) });
      return false;
    }
  };
}
