import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeContent } from '@/lib/recipe';
import { selectStorageType } from '@/lib/shelfLife';
import { Notice } from '@/ui/Notice';

/** Shown when the temperature is too high for the chosen storage type. */
export function WarmerRuleNotice({
  storageType,
  storageTempC,
}: Pick<RecipeContent, 'storageType' | 'storageTempC'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (storageType === undefined || storageTempC === undefined) return null;

  const appliedStorageType = selectStorageType(storageType, storageTempC);
  if (appliedStorageType === storageType) return null;

  const message = t('estimates.shelfLife.warmerRule', {
    temp: formatNumber(storageTempC, 1),
    chosen: t(`estimates.storage.types.${storageType}`),
    applied: t(`estimates.storage.types.${appliedStorageType}`),
  });
  return <Notice message={message} />;
}
