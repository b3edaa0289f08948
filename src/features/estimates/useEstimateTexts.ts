import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

import { createEstimateTexts, type EstimateTexts } from './estimateTexts';

export function useEstimateTexts(): EstimateTexts {
  const { t } = useTranslation();
  return createEstimateTexts(t, useFormatter());
}
