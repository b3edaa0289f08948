import { describeApiError } from '@/api/apiError';
import type { errors } from '@/i18n/en';
import { useTranslation } from '@/i18n/useTranslation';
import { SaveError } from '@/state/records/errors';

/** Returns the function that turns a failed request or save into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof SaveError) return t(`errors.${error.code}`);
    const code = describeApiError(error).code as keyof typeof errors;
    return t([`errors.${code}`, 'errors.unknown']);
  };
}
