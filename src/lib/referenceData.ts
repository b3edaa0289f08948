import type { IngredientsById } from './ingredient';
import type { ProductType, StorageType } from './recipe';

export const PRESERVATIVE_GROUPS = ['sorbate', 'propionate'] as const;
export type PreservativeGroup = (typeof PRESERVATIVE_GROUPS)[number];

export interface Preservative {
  /** A reference ingredient with the same id is this preservative, entered as a recipe line. */
  id: string;
  nameEn: string;
  nameMy: string;
  insNumber: string;
  group: PreservativeGroup;
  /** Grams of the free acid per gram of this preservative. */
  acidFactor: number;
}

export const STANDARD_STATUSES = ['limit', 'gmp', 'not_permitted'] as const;
export type StandardStatus = (typeof STANDARD_STATUSES)[number];

export interface StandardEntry {
  id: string;
  /** For example `GB 2760` or `Codex GSFA (CXS 192-1995)`. */
  standard: string;
  /** The edition and its dates, for example `2024 (issued 2024-02-08, effective 2025-02-08)`. */
  sourceVersion: string;
  source: string;
  additive: string;
  insNumbers: string[];
  functionalClass: string | null;
  /** In the standard's own numbering; `07.0` covers all bakery products. */
  foodCategoryCode: string;
  foodCategory: string;
  foodCategoryMy: string;
  status: StandardStatus;
  /** Set if and only if `status` is `limit`. */
  maxUseGPerKg: number | null;
  /** What the limit is measured as, for example `as sorbic acid`. */
  basis: string | null;
  basisMy: string | null;
  note: string | null;
  noteMy: string | null;
}

export interface ShelfLifeRule {
  productType: ProductType;
  storageType: StorageType;
  baseDays: number;
  /** In ascending order of `maxAw`. */
  awFactorTable: { maxAw: number; factor: number }[];
  phFactor: number;
  preservativeFactor: number;
}

/** The server's tables from which a recipe's estimates are computed. */
export interface ReferenceData {
  ingredientsById: IngredientsById;
  preservatives: readonly Preservative[];
  standards: readonly StandardEntry[];
  shelfLifeRules: readonly ShelfLifeRule[];
}

/** Of a limit in g/kg. */
export const LIMIT_DECIMALS = 4;
