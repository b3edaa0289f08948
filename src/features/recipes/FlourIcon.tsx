import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { Icon } from '@/ui/Icon';

export function FlourIcon(): ReactNode {
  const { t } = useTranslation();
  return <Icon icon={Wheat} size="small" tone="primary" label={t('recipes.flour')} />;
}
