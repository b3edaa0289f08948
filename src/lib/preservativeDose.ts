import { roundPreservativeWeight } from './scaling';

const PARTS_PER_MILLION = 1_000_000;
export const MAX_DOSE_PPM = PARTS_PER_MILLION;

/** Unrounded. `totalG` is the sum of the recipe's lines, without the dose. */
export function calculatePpm(doseG: number, totalG: number): number {
  return (doseG / totalG) * PARTS_PER_MILLION;
}

/** Rounds down to 0.01 g, so that the weighed dose never exceeds `ppm`. */
export function calculateDoseG(ppm: number, totalG: number): number {
  return roundPreservativeWeight((ppm * totalG) / PARTS_PER_MILLION);
}
