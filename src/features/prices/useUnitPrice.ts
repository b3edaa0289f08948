import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateLineCost, type PackPrice } from '@/lib/cost';
import { convertToGrams, SYSTEM_UNITS, type WeightUnit } from '@/lib/units';
import { useSettings } from '@/runtime/hooks';

interface UnitPrice {
  /** kg, lb or viss, by the units setting. */
  unit: WeightUnit;
  /** "MMK / kg" */
  unitLabel: string;
  formatUnitPrice: (price: PackPrice) => string;
}

/** The price per market unit, by which packs of different sizes compare. */
export function useUnitPrice(): UnitPrice {
  const { t } = useTranslation();
  const { formatKyat, unitLabels } = useFormatter();
  const unit = SYSTEM_UNITS[useSettings().unitSystem].large;

  return {
    unit,
    unitLabel: t('prices.perUnit', { unit: unitLabels[unit] }),
    formatUnitPrice: (price) => formatKyat(calculateLineCost(convertToGrams(1, unit), price)),
  };
}
