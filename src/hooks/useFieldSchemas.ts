import { useTranslation } from '@/i18n/useTranslation';

import { createFieldSchemas, type FieldSchemas } from './fieldSchemas';
import { useFormatter } from './useFormatter';

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return createFieldSchemas(t, formatter);
}
