import type { Packaging, RecipeContent, StorageType } from './recipe';
import type { ShelfLifeRule } from './referenceData';
import { roundDown } from './rounding';

export const MIN_STORAGE_TEMP_C = 0;
export const MAX_STORAGE_TEMP_C = 50;
const MAX_CHILLED_TEMP_C = 8;
const MAX_AIR_CONDITIONED_TEMP_C = 26;
/** Above this temperature the days are halved. */
export const HEAT_THRESHOLD_C = 35;

const ACIDIC_BELOW_PH = 5;
const HEAT_FACTOR = 0.5;
const PACKAGING_FACTORS: Record<Packaging, number> = { open: 0.7, bagged: 1, sealed: 1.2 };

export interface ShelfLifeInput extends Pick<
  RecipeContent,
  'productType' | 'storageType' | 'storageTempC' | 'packaging'
> {
  /** The displayed values: aW to two decimals, pH to one. */
  aw: number | null;
  ph: number | null;
  isAwPartial: boolean;
  hasPreservative: boolean;
}

export const SHELF_LIFE_FACTORS = ['aw', 'ph', 'preservative', 'packaging', 'heat'] as const;
export type ShelfLifeFactor = (typeof SHELF_LIFE_FACTORS)[number];

export interface AvailableShelfLife {
  status: 'ok';
  days: number;
  baseDays: number;
  /** A factor that does not apply is 1. */
  factors: Record<ShelfLifeFactor, number>;
  /** Warmer than the chosen storage type if the temperature is too high for that type. */
  appliedStorageType: StorageType;
}

export type ShelfLifeResult = AvailableShelfLife | { status: 'no_aw' | 'no_storage' | 'no_rule' };

export function selectStorageType(storageType: StorageType, tempC: number): StorageType {
  if (storageType === 'chilled' && tempC <= MAX_CHILLED_TEMP_C) return 'chilled';
  if (storageType !== 'ambient' && tempC <= MAX_AIR_CONDITIONED_TEMP_C) return 'air_conditioned';
  return 'ambient';
}

function selectAwFactor(rule: ShelfLifeRule, aw: number, isAwPartial: boolean): number {
  const lowestFactor = Math.min(...rule.awFactorTable.map(({ factor }) => factor));
  if (isAwPartial) return lowestFactor;
  return rule.awFactorTable.find(({ maxAw }) => maxAw >= aw)?.factor ?? lowestFactor;
}

export function estimateShelfLife(
  input: ShelfLifeInput,
  rules: readonly ShelfLifeRule[],
): ShelfLifeResult {
  const { productType, storageType, storageTempC, packaging, aw, ph } = input;
  if (aw === null) return { status: 'no_aw' };
  if (storageType === undefined || storageTempC === undefined || packaging === undefined) {
    return { status: 'no_storage' };
  }

  const appliedStorageType = selectStorageType(storageType, storageTempC);
  const rule = rules.find(
    (candidate) =>
      candidate.productType === productType && candidate.storageType === appliedStorageType,
  );
  if (!rule) return { status: 'no_rule' };

  const factors = {
    aw: selectAwFactor(rule, aw, input.isAwPartial),
    ph: ph !== null && ph < ACIDIC_BELOW_PH ? rule.phFactor : 1,
    preservative: input.hasPreservative ? rule.preservativeFactor : 1,
    packaging: PACKAGING_FACTORS[packaging],
    heat: storageTempC > HEAT_THRESHOLD_C ? HEAT_FACTOR : 1,
  };
  const exactDays = Object.values(factors).reduce((days, factor) => days * factor, rule.baseDays);
  const days = Math.max(roundDown(exactDays), 1);
  return { status: 'ok', days, baseDays: rule.baseDays, factors, appliedStorageType };
}
