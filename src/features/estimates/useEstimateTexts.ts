import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';

import { createEstimateTexts, type EstimateTexts } from './estimateTexts';

export function useEstimateTexts(): EstimateTexts {
  const { t } = useTranslation();
  return createEstimateTexts(t, useFormatter());
}
