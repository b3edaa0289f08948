import { roundHalfUp } from './rounding';

/**
 * The pH of the weighted mean hydrogen-ion concentration, to one decimal. Returns null if no
 * component has a pH.
 */
export function estimatePh(
  components: readonly { weightG: number; ph: number | null }[],
): number | null {
  let weightedConcentration = 0;
  let totalG = 0;
  for (const { weightG, ph } of components) {
    if (ph === null) continue;
    weightedConcentration += weightG * 10 ** -ph;
    totalG += weightG;
  }
  return totalG === 0 ? null : roundHalfUp(Math.log10(totalG / weightedConcentration), 1);
}
