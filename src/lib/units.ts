import type { UnitSystem } from './preferences';
import { removeBinaryError, roundDown, roundHalfUp } from './rounding';

export const WEIGHT_UNITS = ['g', 'kg', 'lb', 'oz', 'viss', 'kyattha'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const GRAMS_PER_UNIT: Record<WeightUnit, number> = {
  g: 1,
  kg: 1000,
  oz: 28.349523125,
  lb: 453.59237,
  kyattha: 16.32932532,
  viss: 1632.932532,
};

interface SystemUnits {
  small: WeightUnit;
  large: WeightUnit;
  /** Weights from this value up are displayed in the `large` unit. */
  largeThresholdG: number;
}

export const SYSTEM_UNITS: Record<UnitSystem, SystemUnits> = {
  // Bakery scales read in grams, so a batch stays in grams up to 10 kg.
  metric: { small: 'g', large: 'kg', largeThresholdG: 10_000 },
  imperial: { small: 'oz', large: 'lb', largeThresholdG: GRAMS_PER_UNIT.lb },
  myanmar: { small: 'kyattha', large: 'viss', largeThresholdG: GRAMS_PER_UNIT.viss },
};

export function convertToGrams(amount: number, unit: WeightUnit): number {
  return removeBinaryError(amount * GRAMS_PER_UNIT[unit]);
}

export function convertFromGrams(weightG: number, unit: WeightUnit): number {
  return removeBinaryError(weightG / GRAMS_PER_UNIT[unit]);
}

export function selectDisplayUnit(weightG: number, unitSystem: UnitSystem): WeightUnit {
  const { small, large, largeThresholdG } = SYSTEM_UNITS[unitSystem];
  return removeBinaryError(weightG) >= largeThresholdG ? large : small;
}

/** Splits a weight into whole `large` units and the rest, which is rounded to 0.01 `small`. */
export function splitWeight(
  weightG: number,
  large: WeightUnit,
  small: WeightUnit,
): { wholeCount: number; remainderG: number } {
  const smallCount = roundHalfUp(convertFromGrams(weightG, small), 2);
  const smallPerLarge = convertFromGrams(GRAMS_PER_UNIT[large], small);
  const wholeCount = roundDown(smallCount / smallPerLarge);
  const remainder = roundHalfUp(smallCount - wholeCount * smallPerLarge, 2);
  return { wholeCount, remainderG: convertToGrams(remainder, small) };
}
