import { useTranslation } from '@/i18n/useTranslation';

const KNOWN_CODES = ['recipe_limit', 'price_limit', 'row_limit', 'payload_too_large'] as const;

/** Returns the function that explains a record's `rejectionCode`. */
export function useRejectionReason(): (rejectionCode: string | undefined) => string {
  const { t } = useTranslation();
  return (rejectionCode) => {
    const code = KNOWN_CODES.find((knownCode) => knownCode === rejectionCode);
    return code ? t(`errors.${code}`) : t('sync.invalidRecord');
  };
}
