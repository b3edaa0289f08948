import { useToast } from '@/ui/useToast';

import { useErrorMessage } from './useErrorMessage';

/** Returns the function that shows a failed request or save as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  return (error) => showToast({ tone: 'danger', message: getErrorMessage(error) });
}
