import { SaveError } from '@/state/records/errors';

import { useErrorToast } from './useErrorToast';

/**
 * Returns a function that runs a write to a record store and returns whether it succeeded. A
 * SaveError, such as a full disk, is shown to the user.
 */
export function useTrySave(): (save: () => void) => boolean {
  const showErrorToast = useErrorToast();

  return (save) => {
    try {
      save();
      return true;
    } catch (error) {
      if (!(error instanceof SaveError)) throw error;
      showErrorToast(error);
      return false;
    }
  };
}
