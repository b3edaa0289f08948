import { roundHalfUp } from './rounding';

/** The latent heat of ice divided by the specific heat of water. */
const ICE_MELTING_EQUIVALENT_C = 80;
/** Hotter water damages the yeast that it touches. */
export const MAX_WATER_TEMP_C = 45;

export interface DoughTemperatures {
  targetC: number;
  roomC: number;
  flourC: number;
  /** The mixer's friction factor, which is on the scale of the summed temperatures. */
  frictionC: number;
  prefermentC?: number;
}

export type WaterPlan =
  | { status: 'add_ice'; iceG: number; tapWaterG: number }
  | { status: 'use_tap_water' | 'warm_water' | 'too_hot' | 'unreachable' };

/** In °C, to one decimal. A result below 0 can be reached only with ice. */
export function calculateWaterTemperature(temperatures: DoughTemperatures): number {
  const { targetC, roomC, flourC, frictionC, prefermentC } = temperatures;
  const factorCount = prefermentC === undefined ? 3 : 4;
  return roundHalfUp(factorCount * targetC - roomC - flourC - frictionC - (prefermentC ?? 0), 1);
}

/** The ice replaces an equal weight of `waterG`, and is rounded to a whole gram. */
export function planWater(requiredC: number, tapC: number, waterG: number): WaterPlan {
  if (requiredC > MAX_WATER_TEMP_C) return { status: 'too_hot' };
  if (requiredC > tapC) return { status: 'warm_water' };

  const iceShare = (tapC - requiredC) / (tapC + ICE_MELTING_EQUIVALENT_C);
  if (iceShare > 1) return { status: 'unreachable' };
  const iceG = Math.min(waterG, roundHalfUp(waterG * iceShare));
  if (iceG === 0) return { status: 'use_tap_water' };
  return { status: 'add_ice', iceG, tapWaterG: roundHalfUp(waterG - iceG, 1) };
}
