import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/format';
import { useSettings } from '@/runtime/hooks';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { digits, unitSystem } = useSettings();
  const unitLabels = t('common.unit', { returnObjects: true });
  return createFormatter({ digits, unitSystem, unitLabels });
}
