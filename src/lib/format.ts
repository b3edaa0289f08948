import dayjs, { type ConfigType } from 'dayjs';

import type { DigitScript, UnitSystem } from './preferences';
import { countDecimalsForTwoDigits, roundHalfUp } from './rounding';
import { toMyanmarDigits } from './text';
import { convertFromGrams, selectDisplayUnit, SYSTEM_UNITS, type WeightUnit } from './units';

export interface FormatterOptions {
  digits: DigitScript;
  unitSystem: UnitSystem;
  unitLabels: Record<WeightUnit, string>;
}

export interface WeightParts {
  value: string;
  unit: string;
}

export interface Formatter {
  /** The unit of weight fields: g, oz or kyattha. */
  inputUnit: WeightUnit;
  unitLabels: Record<WeightUnit, string>;
  /** Converts the digits of any text, such as a phone number. */
  formatDigits: (text: string) => string;
  /** "31/1/2027", in the phone's time zone. */
  formatDate: (time: ConfigType) => string;
  /** "31/1/2027 · 14:05", in the phone's time zone. */
  formatDateTime: (time: ConfigType) => string;
  /** Grouped, without trailing zeros: "1,500.5". */
  formatNumber: (value: number, maxDecimals?: number) => string;
  /** Grouped, with exactly `decimals` decimals: "0.90". */
  formatFixed: (value: number, decimals: number) => string;
  /** Whole kyat, without the currency name: "12,600". */
  formatKyat: (amountMmk: number) => string;
  /** "60.0%"; a positive value that rounds to zero is "<0.1%". */
  formatPercent: (percent: number) => string;
  /** "1,948 g". Without `unit`, the weight's size selects a unit of the unit system. */
  formatWeight: (weightG: number, unit?: WeightUnit) => string;
  formatWeightParts: (weightG: number, unit?: WeightUnit) => WeightParts;
  /** Ungrouped text for a field, which `parseNumber` reads back. */
  formatNumberInput: (value: number | undefined) => string;
  /** Ungrouped text for a weight field, in `unit` (by default `inputUnit`). */
  formatWeightInput: (weightG: number, unit?: WeightUnit) => string;
}

const DISPLAY_DECIMALS: Record<WeightUnit, number> = {
  g: 2,
  kg: 3,
  oz: 2,
  lb: 3,
  kyattha: 2,
  viss: 3,
};
const INPUT_DECIMALS: Record<WeightUnit, number> = {
  g: 4,
  kg: 7,
  oz: 3,
  lb: 4,
  kyattha: 3,
  viss: 5,
};
const NUMBER_INPUT_DECIMALS = 6;
const MAX_DECIMALS = 12;

function toFixedText(value: number, decimals: number): string {
  return roundHalfUp(value, decimals).toFixed(decimals);
}

function toTrimmedText(value: number, maxDecimals: number): string {
  const text = toFixedText(value, maxDecimals);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** Exceeds `maxDecimals` for a small `amount`, so that a weight never reads as 0. */
function toWeightText(amount: number, maxDecimals: number): string {
  const minDecimals = amount > 0 ? Math.min(countDecimalsForTwoDigits(amount), MAX_DECIMALS) : 0;
  return toTrimmedText(amount, Math.max(maxDecimals, minDecimals));
}

function groupThousands(text: string): string {
  return text.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

// Intl is avoided because its output on Hermes depends on the phone's locale data.
export function createFormatter({ digits, unitSystem, unitLabels }: FormatterOptions): Formatter {
  const inputUnit = SYSTEM_UNITS[unitSystem].small;

  function formatDigits(text: string): string {
    return digits === 'myanmar' ? toMyanmarDigits(text) : text;
  }

  function formatDate(time: ConfigType): string {
    return formatDigits(dayjs(time).format('D/M/YYYY'));
  }

  function formatDateTime(time: ConfigType): string {
    return formatDigits(dayjs(time).format('D/M/YYYY · HH:mm'));
  }

  function formatNumber(value: number, maxDecimals = 0): string {
    return formatDigits(groupThousands(toTrimmedText(value, maxDecimals)));
  }

  function formatFixed(value: number, decimals: number): string {
    return formatDigits(groupThousands(toFixedText(value, decimals)));
  }

  function formatKyat(amountMmk: number): string {
    return formatNumber(amountMmk);
  }

  function formatPercent(percent: number): string {
    const isTrace = percent > 0 && roundHalfUp(percent, 1) === 0;
    return isTrace ? formatDigits('<0.1%') : `${formatFixed(percent, 1)}%`;
  }

  function formatWeightParts(
    weightG: number,
    unit = selectDisplayUnit(weightG, unitSystem),
  ): WeightParts {
    const text = toWeightText(convertFromGrams(weightG, unit), DISPLAY_DECIMALS[unit]);
    return { value: formatDigits(groupThousands(text)), unit: unitLabels[unit] };
  }

  function formatWeight(weightG: number, unit?: WeightUnit): string {
    const parts = formatWeightParts(weightG, unit);
    return `${parts.value} ${parts.unit}`;
  }

  function formatNumberInput(value: number | undefined): string {
    return value === undefined ? '' : formatDigits(toTrimmedText(value, NUMBER_INPUT_DECIMALS));
  }

  function formatWeightInput(weightG: number, unit = inputUnit): string {
    return formatDigits(toWeightText(convertFromGrams(weightG, unit), INPUT_DECIMALS[unit]));
  }

  return {
    inputUnit,
    unitLabels,
    formatDigits,
    formatDate,
    formatDateTime,
    formatNumber,
    formatFixed,
    formatKyat,
    formatPercent,
    formatWeight,
    formatWeightParts,
    formatNumberInput,
    formatWeightInput,
  };
}
