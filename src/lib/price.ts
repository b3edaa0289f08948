import { WEIGHT_UNITS } from './units';

export const PACK_UNITS = [...WEIGHT_UNITS, 'piece'] as const;
export type PackUnit = (typeof PACK_UNITS)[number];

/** Everything that the user edits. */
export interface PriceContent {
  /** `ref:<ingredient id>` or `custom:<search key>`; unique per user. */
  ingredientKey: string;
  /** The name as typed; set only for a `custom:` key. */
  customName?: string;
  packG: number;
  packPriceMmk: number;
  /** The pack as entered, from which `packG` was computed. */
  packAmount: number;
  packUnit: PackUnit;
  gramsPerPiece?: number;
}

export interface IngredientPrice extends PriceContent {
  /** ISO 8601. */
  updatedAt: string;
}
