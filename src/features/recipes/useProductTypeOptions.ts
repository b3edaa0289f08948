import { useTranslation } from '@/i18n/useTranslation';
import { PRODUCT_TYPES, type ProductType } from '@/lib/recipe';
import type { ChipOption } from '@/ui/ChipGroup';

export function useProductTypeOptions(): ChipOption<ProductType>[] {
  const { t } = useTranslation();
  return PRODUCT_TYPES.map((value) => ({ value, label: t(`common.productType.${value}`) }));
}
