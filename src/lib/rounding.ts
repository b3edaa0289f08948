// Twelve significant digits absorb binary floating-point error (62.99999999999999 becomes 63)
// and exceed the precision of any weight or price in the app.
const SIGNIFICANT_DIGITS = 12;

export function removeBinaryError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

export function roundHalfUp(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.round(removeBinaryError(value * scale)) / scale;
}

export function roundDown(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.floor(removeBinaryError(value * scale)) / scale;
}

export function roundUp(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.ceil(removeBinaryError(value * scale)) / scale;
}

/** Returns the decimal count that keeps two significant digits of a positive `value`. */
export function countDecimalsForTwoDigits(value: number): number {
  return Math.max(0, 1 - Math.floor(Math.log10(value)));
}
