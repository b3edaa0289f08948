import { useTranslation } from 'react-i18next';

import { describeApiError } from '@/api/apiError';
import type { errors } from '@/i18n/en';

/** Returns the function that turns a failed request into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const code = describeApiError(error).code as keyof typeof errors;
    return t([`errors.${code}`, 'errors.unknown']);
  };
}
